import {
  createCustomCycle,
  createDeviation,
  createRotation,
} from '../../../preview/scenarios/builders';
import { createSchedulePlan } from '../../../test/support/planFixtures';
import { resolveDate, resolveNights, resolveRange } from '../../../test/support/resolveRange';
import { countNights } from '../totals/countNights';

const deviations = [createDeviation('2027-01-05', '2027-01-07', 'B')];

test('a deviation sets the effective parent of both of its ends', () => {
  expect(resolveNights(createSchedulePlan(), '2027-01-04', '2027-01-08', deviations)).toBe('ABBBA');
});

test('a deviation keeps the planned parent', () => {
  expect(resolveDate(createSchedulePlan(), '2027-01-06', deviations)).toMatchObject({
    plannedParent: 'A',
    effectiveParent: 'B',
    isDeviation: true,
  });
});

test('a date on which the actual parent is the planned one is no deviation', () => {
  const plan = createSchedulePlan({
    rotations: [createRotation(createCustomCycle('AB', '2027-01-05'))],
  });
  const days = resolveRange(plan, '2027-01-05', '2027-01-07', deviations);
  expect(days.map((day) => day.isDeviation)).toEqual([true, false, true]);
});

test('a date outside every deviation is no deviation', () => {
  expect(resolveDate(createSchedulePlan(), '2027-01-08', deviations).isDeviation).toBe(false);
});

test('a handover is a change of effective parent', () => {
  const days = resolveRange(createSchedulePlan(), '2027-01-04', '2027-01-09', deviations);
  expect(days.filter((day) => day.isHandover).map((day) => day.date)).toEqual([
    '2027-01-05',
    '2027-01-08',
  ]);
});

test('a handover at either end of a deviation is not a planned one', () => {
  const plan = createSchedulePlan({
    rotations: [createRotation(createCustomCycle('AAAAAAABBBBBBB', '2027-01-04'))],
  });
  const days = resolveRange(plan, '2027-01-05', '2027-01-12', deviations);
  expect(days.filter((day) => day.isPlannedHandover).map((day) => day.date)).toEqual([
    '2027-01-11',
  ]);
});

test('a deviation that ends before the range makes its first date a handover', () => {
  expect(resolveDate(createSchedulePlan(), '2027-01-08', deviations).isHandover).toBe(true);
});

test('a change to or from no parent is no handover', () => {
  const days = resolveRange(
    createSchedulePlan({ rotations: [] }),
    '2027-01-04',
    '2027-01-09',
    deviations,
  );
  expect(days.filter((day) => day.isHandover)).toEqual([]);
});

test('a rotation version from September leaves the totals of January unchanged', () => {
  const laterRotation = createRotation(createCustomCycle('B'), { validFrom: '2027-09-01' });
  const plan = createSchedulePlan({
    rotations: [createRotation(createCustomCycle('A')), laterRotation],
  });
  const days = resolveRange(plan, '2027-01-01', '2027-01-31', [
    createDeviation('2027-01-05', '2027-01-05', 'B'),
  ]);
  expect(countNights(days)).toEqual({ planned: { A: 31, B: 0 }, effective: { A: 30, B: 1 } });
});
