import {
  createCustomCycle,
  createCustomHoliday,
  createPeriod,
  createRotation,
} from '../../../preview/scenarios/builders';
import {
  createPlanWithRows,
  createSchedulePlan,
  WEDNESDAY_VISIT,
} from '../../../test/support/planFixtures';
import { listUpcomingVisits, moveStartToFirstVisit } from './listUpcomingVisits';

/** B, the visiting parent, has 8 to 14 March 2027. */
const plan = createPlanWithRows();
const visitRule = { ...WEDNESDAY_VISIT, startDate: '2027-03-10', endDate: '2027-03-17' };

test('marks a date in a stay with the visiting parent as skipped', () => {
  expect(listUpcomingVisits(plan, visitRule, '2027-03-10')).toEqual([
    { date: '2027-03-10', skipReason: { type: 'stay' } },
    { date: '2027-03-17', skipReason: null },
  ]);
});

test('names the holiday that skips a date', () => {
  const holiday = createCustomHoliday('Break', [], [createPeriod('2027-03-16', '2027-03-18', 'A')]);
  const holidayPlan = createSchedulePlan({ holidays: [holiday] });
  expect(listUpcomingVisits(holidayPlan, visitRule, '2027-03-17')).toMatchObject([
    { date: '2027-03-17', skipReason: { type: 'holiday', holiday: { name: 'Break' } } },
  ]);
});

test('moves a skipped start date to the first visit', () => {
  expect(moveStartToFirstVisit(plan, visitRule).startDate).toBe('2027-03-17');
});

test('keeps the start date when every date is skipped', () => {
  const solePlan = createPlanWithRows({ rotations: [createRotation(createCustomCycle('B'))] });
  expect(moveStartToFirstVisit(solePlan, visitRule).startDate).toBe('2027-03-10');
});
