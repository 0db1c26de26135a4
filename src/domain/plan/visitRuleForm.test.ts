import { createPlanWithRows, WEDNESDAY_VISIT } from '../../../test/support/planFixtures';
import { buildCustomCycle, buildRotation } from '../../../test/support/scheduleBuilders';
import { createDefaultVisitRule, listUpcomingVisitDates } from './visitRuleForm';

const plan = createPlanWithRows();

test.each([
  ['2027-03-10', '2027-03-10'],
  ['2027-03-11', '2027-03-17'],
])('a new visit on %s starts on Wednesday %s', (today, expectedDate) => {
  expect(createDefaultVisitRule(plan, today).startDate).toBe(expectedDate);
});

test.each([
  ['AAB', 'B'],
  ['ABB', 'A'],
])('a new visit under the pattern %s is with %s', (pattern, expectedParent) => {
  const unequalPlan = createPlanWithRows({ rotations: [buildRotation(buildCustomCycle(pattern))] });
  expect(createDefaultVisitRule(unequalPlan, '2027-03-10').parent).toBe(expectedParent);
});

test('upcoming visits stop at the end date and skip the weeks of the visiting parent', () => {
  const visitRule = { ...WEDNESDAY_VISIT, endDate: '2027-03-31' };
  expect(listUpcomingVisitDates(plan, visitRule, '2027-03-10')).toEqual([
    '2027-03-17',
    '2027-03-31',
  ]);
});
