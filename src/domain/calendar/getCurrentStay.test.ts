import {
  createCustomCycle,
  createDeviation,
  createRotation,
  createVisitRule,
} from '../../../preview/scenarios/builders';
import { createSchedulePlan } from '../../../test/support/planFixtures';
import { resolveDays } from '../schedule/resolveDays';
import { getCurrentStay } from './getCurrentStay';

/** B has the nights from Monday 11 January 2027, and A from Monday 18 January. */
function createWeeklyPlan(handoverTime) {
  return createSchedulePlan({
    rotations: [createRotation(createCustomCycle('AAAAAAA BBBBBBB'), { handoverTime })],
  });
}

function getStay(plan, date, time, deviations = []) {
  return getCurrentStay(date, time, (range) => resolveDays(plan, deviations, range));
}

test('names the parent and the next handover on an ordinary day', () => {
  expect(getStay(createWeeklyPlan('16:00'), '2027-01-08', '09:00')).toEqual({
    parent: 'A',
    nightParent: 'A',
    isHandoverTimeUnknown: false,
    activeVisit: null,
    upcomingVisit: null,
    nextHandover: { date: '2027-01-11', time: '16:00', toParent: 'B' },
  });
});

test('keeps the previous parent until the handover time', () => {
  expect(getStay(createWeeklyPlan('16:00'), '2027-01-11', '15:59')).toMatchObject({
    parent: 'A',
    nextHandover: { date: '2027-01-11', toParent: 'B' },
  });
});

test('changes parent at the handover time', () => {
  expect(getStay(createWeeklyPlan('16:00'), '2027-01-11', '16:00')).toMatchObject({
    parent: 'B',
    nextHandover: { date: '2027-01-18', toParent: 'A' },
  });
});

test('names the parent of the coming night on a handover day without a time', () => {
  expect(getStay(createWeeklyPlan(null), '2027-01-11', '07:00')).toMatchObject({
    parent: 'B',
    isHandoverTimeUnknown: true,
  });
});

test.each([
  ['a handover day with a time', '16:00', '2027-01-11'],
  ['an ordinary day without one', null, '2027-01-12'],
])('does not report an unknown handover time on %s', (_, handoverTime, date) => {
  expect(getStay(createWeeklyPlan(handoverTime), date, '07:00').isHandoverTimeUnknown).toBe(false);
});

test('finds a handover on the next day', () => {
  expect(getStay(createWeeklyPlan(null), '2027-01-10', '07:00').nextHandover.date).toBe(
    '2027-01-11',
  );
});

test('does not look more than two years ahead', () => {
  const deviations = [createDeviation('2029-01-12', '2029-01-12', 'B')];
  expect(getStay(createSchedulePlan(), '2027-01-11', '07:00', deviations).nextHandover).toBeNull();
});

test('has no next handover when one parent has every night', () => {
  expect(getStay(createSchedulePlan(), '2027-01-11', '07:00').nextHandover).toBeNull();
});

test('finds a handover more than a year ahead', () => {
  const deviations = [createDeviation('2028-06-01', '2028-06-02', 'B')];
  expect(getStay(createSchedulePlan(), '2027-01-11', '07:00', deviations).nextHandover.date).toBe(
    '2028-06-01',
  );
});

test('is null when no parent has the night', () => {
  expect(getStay(createSchedulePlan({ rotations: [] }), '2027-01-11', '07:00')).toBeNull();
});

test.each([
  ['17:29', null],
  ['17:30', { parent: 'B', startTime: '17:30', endTime: '20:30' }],
  ['20:30', null],
])('the active visit at %s is %j', (time, expectedVisit) => {
  const plan = createSchedulePlan({ visitRules: [createVisitRule('2027-01-13')] });
  expect(getStay(plan, '2027-01-13', time).activeVisit).toEqual(expectedVisit);
});

test.each([
  ['17:29', { parent: 'B', startTime: '17:30', endTime: '20:30' }],
  ['17:30', null],
])('the upcoming visit at %s is %j', (time, expectedVisit) => {
  const plan = createSchedulePlan({ visitRules: [createVisitRule('2027-01-13')] });
  expect(getStay(plan, '2027-01-13', time).upcomingVisit).toEqual(expectedVisit);
});

test('a visit with the parent who has the child anyway is not active', () => {
  const plan = { ...createWeeklyPlan('16:00'), visitRules: [createVisitRule('2027-01-11')] };
  expect(getStay(plan, '2027-01-11', '18:00').activeVisit).toBeNull();
});
