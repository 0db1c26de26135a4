import {
  createCustomCycle,
  createCustomHoliday,
  createDeviation,
  createPeriod,
  createRotation,
  createVisitRule,
} from '../../../preview/scenarios/builders';
import { createSchedulePlan } from '../../../test/support/planFixtures';
import { resolveDate, resolveNights, resolveRange } from '../../../test/support/resolveRange';

function listVisitDates(plan, startDate, endDate, deviations = []) {
  const days = resolveRange(plan, startDate, endDate, deviations);
  return days.filter((day) => day.visits.length > 0).map((day) => day.date);
}

const weeklyPlan = createSchedulePlan({ visitRules: [createVisitRule('2027-01-13')] });

test('a weekly visit starts on startDate', () => {
  expect(listVisitDates(weeklyPlan, '2027-01-01', '2027-01-27')).toEqual([
    '2027-01-13',
    '2027-01-20',
    '2027-01-27',
  ]);
});

test('a visit with intervalWeeks 2 keeps its phase in a later range', () => {
  const plan = createSchedulePlan({
    visitRules: [createVisitRule('2027-01-13', { intervalWeeks: 2 })],
  });
  expect(listVisitDates(plan, '2027-02-01', '2027-02-28')).toEqual(['2027-02-10', '2027-02-24']);
});

test.each([
  ['2027-01-20', ['2027-01-13', '2027-01-20']],
  ['2027-01-19', ['2027-01-13']],
])('endDate %s is the last possible visit', (endDate, expectedDates) => {
  const plan = createSchedulePlan({ visitRules: [createVisitRule('2027-01-13', { endDate })] });
  expect(listVisitDates(plan, '2027-01-01', '2027-01-31')).toEqual(expectedDates);
});

test('a visit needs no rotation', () => {
  expect(listVisitDates({ ...weeklyPlan, rotations: [] }, '2027-01-13', '2027-01-13')).toEqual([
    '2027-01-13',
  ]);
});

test('a visit changes no night', () => {
  expect(resolveNights(weeklyPlan, '2027-01-12', '2027-01-14')).toBe('AAA');
});

test('a date that a holiday covers has no visit', () => {
  const period = createPeriod('2027-01-20', '2027-01-20', 'A');
  const plan = { ...weeklyPlan, holidays: [createCustomHoliday('Break', [], [period])] };
  expect(listVisitDates(plan, '2027-01-13', '2027-01-27')).toEqual(['2027-01-13', '2027-01-27']);
});

test('drops a visit whose parent has that night and the one before', () => {
  const deviations = [createDeviation('2027-01-12', '2027-01-13', 'B')];
  expect(listVisitDates(weeklyPlan, '2027-01-13', '2027-01-13', deviations)).toEqual([]);
});

test.each(['2027-01-12', '2027-01-13'])(
  'keeps a visit whose parent has only the night of %s',
  (date) => {
    const deviations = [createDeviation(date, date, 'B')];
    expect(listVisitDates(weeklyPlan, '2027-01-13', '2027-01-13', deviations)).toEqual([
      '2027-01-13',
    ]);
  },
);

test('sorts visits by start time, end time and parent', () => {
  const plan = createSchedulePlan({
    rotations: [createRotation(createCustomCycle('AB'))],
    visitRules: [
      createVisitRule('2027-01-13', { parent: 'B', startTime: '09:00', endTime: '13:00' }),
      createVisitRule('2027-01-13', { parent: 'A', startTime: '10:00', endTime: '11:00' }),
      createVisitRule('2027-01-13', { parent: 'A', startTime: '09:00', endTime: '13:00' }),
      createVisitRule('2027-01-13', { parent: 'B', startTime: '09:00', endTime: '12:00' }),
    ],
  });
  expect(resolveDate(plan, '2027-01-13').visits).toEqual([
    { parent: 'B', startTime: '09:00', endTime: '12:00' },
    { parent: 'A', startTime: '09:00', endTime: '13:00' },
    { parent: 'B', startTime: '09:00', endTime: '13:00' },
    { parent: 'A', startTime: '10:00', endTime: '11:00' },
  ]);
});
