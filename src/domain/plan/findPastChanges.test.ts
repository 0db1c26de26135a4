import {
  createCustomCycle,
  createCustomHoliday,
  createDeviation,
  createPeriod,
  createRotation,
  ONE_WEEK_ROTATION,
} from '../../../preview/scenarios/builders';
import { createPlanWithRows, WEDNESDAY_VISIT } from '../../../test/support/planFixtures';
import { findPastChanges } from './findPastChanges';

const TODAY = '2027-03-10';
const emma = { name: 'Emma', deviations: [] };
const plan = createPlanWithRows();
const swappedRotation = { ...ONE_WEEK_ROTATION, startParent: 'B' } as const;

function createPlanSwappedFrom(validFrom: string) {
  return createPlanWithRows({ rotations: [ONE_WEEK_ROTATION, { ...swappedRotation, validFrom }] });
}

test('finds nothing for a change from today', () => {
  expect(findPastChanges(plan, createPlanSwappedFrom(TODAY), [emma], TODAY)).toBeNull();
});

test('counts each past date once for all siblings', () => {
  const children = [emma, { name: 'Noah', deviations: [] }];
  expect(findPastChanges(plan, createPlanSwappedFrom('2027-03-07'), children, TODAY)).toEqual({
    pastDayCount: 3,
    deviationDayCount: 0,
    childNames: ['Emma', 'Noah'],
  });
});

test('looks back to 1 January of the year before the earliest date', () => {
  const newPlan = createPlanWithRows({ rotations: [swappedRotation] });
  // 365 days of 2026, then 1 January to 9 March.
  expect(findPastChanges(plan, newPlan, [emma], TODAY)?.pastDayCount).toBe(433);
});

test('looks further back for an earlier deviation', () => {
  const newPlan = createPlanWithRows({ rotations: [swappedRotation] });
  const child = { name: 'Emma', deviations: [createDeviation('2026-06-01', '2026-06-01', 'A')] };
  expect(findPastChanges(plan, newPlan, [child], TODAY)?.pastDayCount).toBe(798);
});

describe('the earliest date', () => {
  const alwaysA = createRotation(createCustomCycle('A'));
  const alwaysB = createRotation(createCustomCycle('B'));
  const earlyDate = '2026-06-03';

  test.each([
    ['creation date', { createdAt: `${earlyDate}T09:00:00+02:00` }],
    ['rotation start', { rotations: [{ ...alwaysA, startDate: earlyDate }] }],
    ['rotation version', { rotations: [alwaysA, { ...alwaysA, validFrom: earlyDate }] }],
    ['visit rule', { visitRules: [{ ...WEDNESDAY_VISIT, startDate: earlyDate }] }],
    [
      'holiday period',
      {
        holidays: [createCustomHoliday('Break', [], [createPeriod(earlyDate, earlyDate, 'A')])],
      },
    ],
  ])('can be a %s in 2026', (_, fields) => {
    const oldPlan = { ...createPlanWithRows({ rotations: [alwaysA] }), ...fields };
    const newPlan = createPlanWithRows({ rotations: [alwaysB] });
    // 365 days each of 2025 and 2026, then 1 January to 9 March.
    expect(findPastChanges(oldPlan, newPlan, [emma], TODAY)?.pastDayCount).toBe(798);
  });
});

test('counts future deviation days that stop counting, and names only their child', () => {
  const noah = { name: 'Noah', deviations: [createDeviation('2027-03-15', '2027-03-16', 'B')] };
  expect(findPastChanges(plan, createPlanSwappedFrom(TODAY), [emma, noah], TODAY)).toEqual({
    pastDayCount: 0,
    deviationDayCount: 2,
    childNames: ['Noah'],
  });
});

test('counts past visits that appear', () => {
  const newPlan = createPlanWithRows({ visitRules: [WEDNESDAY_VISIT] });
  // 6 and 20 January, 3 and 17 February, 3 March. B has the nights around the other Wednesdays.
  expect(findPastChanges(plan, newPlan, [emma], TODAY)?.pastDayCount).toBe(5);
});

test('counts a new handover time on handover days only', () => {
  const timedRotation = { ...ONE_WEEK_ROTATION, validFrom: '2027-03-01', handoverTime: '16:00' };
  const newPlan = createPlanWithRows({ rotations: [ONE_WEEK_ROTATION, timedRotation] });
  expect(findPastChanges(plan, newPlan, [emma], TODAY)?.pastDayCount).toBe(2);
});

test('is skipped on the day the plan was created', () => {
  const oldPlan = createPlanWithRows({}, TODAY);
  expect(findPastChanges(oldPlan, createPlanSwappedFrom('2027-03-07'), [emma], TODAY)).toBeNull();
});

test('runs on the day the plan was created once there is a deviation', () => {
  const oldPlan = createPlanWithRows({}, TODAY);
  const child = { name: 'Emma', deviations: [createDeviation('2027-03-01', '2027-03-01', 'B')] };
  const changes = findPastChanges(oldPlan, createPlanSwappedFrom('2027-03-07'), [child], TODAY);
  expect(changes?.pastDayCount).toBe(3);
});
