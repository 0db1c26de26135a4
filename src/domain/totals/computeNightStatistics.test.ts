import {
  createCustomCycle,
  createCustomHoliday,
  createDeviation,
  createPeriod,
} from '../../../preview/scenarios/builders';
import { createCyclePlan, createSchedulePlan } from '../../../test/support/planFixtures';
import { resolveRange } from '../../../test/support/resolveRange';
import { computeNightStatistics } from './computeNightStatistics';

/** B has the Friday and Saturday nights from 8 and 22 January, and from 5 and 19 February 2027. */
const plan = createCyclePlan(createCustomCycle('AAAABBA AAAAAAA'));

function computeJanuary(januaryPlan, deviations = []) {
  return computeNightStatistics(resolveRange(januaryPlan, '2027-01-01', '2027-01-31', deviations));
}

test('counts Friday and Saturday as weekend nights', () => {
  expect(computeJanuary(plan).weekendNights).toEqual({ A: 6, B: 4 });
});

test('credits a holiday night to its effective parent', () => {
  const holidays = [
    createCustomHoliday('Break', [], [createPeriod('2026-12-28', '2027-01-03', 'B')]),
  ];
  const deviations = [createDeviation('2027-01-03', '2027-01-03', 'A')];
  expect(computeJanuary({ ...plan, holidays }, deviations).holidayNights).toEqual({ A: 1, B: 2 });
});

test('counts handovers by the receiving parent', () => {
  expect(
    computeJanuary(plan, [createDeviation('2027-01-31', '2027-01-31', 'B')]).handovers,
  ).toEqual({
    A: 2,
    B: 3,
  });
});

test('finds the earliest longest stay of each parent', () => {
  expect(computeJanuary(plan).longestStays).toEqual({
    A: { parent: 'A', startDate: '2027-01-10', endDate: '2027-01-21', nightCount: 12 },
    B: { parent: 'B', startDate: '2027-01-08', endDate: '2027-01-09', nightCount: 2 },
  });
});

test('has no longest stay for a parent without nights', () => {
  expect(computeJanuary(createSchedulePlan()).longestStays.B).toBeNull();
});

test.each([
  ['2027-01-01', '2027-02-28', { A: 25.5, B: 4 }],
  ['2027-01-02', '2027-02-28', null],
  ['2027-01-01', '2027-02-27', null],
])('nights per month from %s to %s are %j', (startDate, endDate, expectedNights) => {
  expect(computeNightStatistics(resolveRange(plan, startDate, endDate)).nightsPerMonth).toEqual(
    expectedNights,
  );
});

test('a single night is a longest stay', () => {
  const deviations = [createDeviation('2027-01-08', '2027-01-08', 'B')];
  expect(computeJanuary(createSchedulePlan(), deviations).longestStays.B.nightCount).toBe(1);
});

test('counts a range of one Friday as a weekend night', () => {
  const days = resolveRange(plan, '2027-01-08', '2027-01-08');
  expect(computeNightStatistics(days).weekendNights).toEqual({ A: 0, B: 1 });
});

test('counts no holiday night on dates without a plan', () => {
  expect(computeJanuary(createSchedulePlan({ rotations: [] })).holidayNights).toEqual({
    A: 0,
    B: 0,
  });
});

test('has no nights per month for an empty range', () => {
  expect(computeNightStatistics([]).nightsPerMonth).toBeNull();
});
