import {
  createCustomCycle,
  createCustomHoliday,
  createHolidayRule,
  createRotation,
} from '../../../preview/scenarios/builders';
import {
  createPlanWithRows,
  createSchedulePlan,
  WEDNESDAY_VISIT,
} from '../../../test/support/planFixtures';
import { createFixedDatesRule } from '../holidays/dateRules';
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
  ['AB', 'B'],
])('a new visit under the pattern %s is with %s', (pattern, expectedParent) => {
  const unequalPlan = createPlanWithRows({
    rotations: [createRotation(createCustomCycle(pattern))],
  });
  expect(createDefaultVisitRule(unequalPlan, '2027-03-10').parent).toBe(expectedParent);
});

test('a new visit is weekly from 17:00 to 19:00', () => {
  expect(createDefaultVisitRule(plan, '2027-03-10')).toMatchObject({
    intervalWeeks: 1,
    startTime: '17:00',
    endTime: '19:00',
  });
});

test('a new visit without a rotation is with B', () => {
  expect(createDefaultVisitRule(createPlanWithRows({ rotations: [] }), '2027-03-10').parent).toBe(
    'B',
  );
});

describe('listUpcomingVisitDates', () => {
  const marchVisit = { ...WEDNESDAY_VISIT, endDate: '2027-03-31' };

  test('skips the weeks of the visiting parent', () => {
    expect(listUpcomingVisitDates(plan, marchVisit, '2027-03-10')).toEqual([
      '2027-03-17',
      '2027-03-31',
    ]);
  });

  test.each([
    ['2027-03-10', '2027-05-26'],
    ['2027-03-11', '2027-06-02'],
  ])('covers 12 weeks from %s, to the visit on %s', (date, expectedLastDate) => {
    expect(listUpcomingVisitDates(createSchedulePlan(), WEDNESDAY_VISIT, date).at(-1)).toBe(
      expectedLastDate,
    );
  });

  test('counts the 12 weeks from a later start date', () => {
    const visitRule = { ...WEDNESDAY_VISIT, startDate: '2027-09-01' };
    expect(listUpcomingVisitDates(createSchedulePlan(), visitRule, '2027-03-10')).toHaveLength(12);
  });

  test.each([
    ['skips the dates of a holiday', null, ['2027-03-31']],
    [
      'leaves out the visits of a daytime holiday',
      { startTime: '09:00', endTime: '12:00' },
      ['2027-03-24', '2027-03-31'],
    ],
  ])('%s', (_, visitTimes, expectedDates) => {
    const rule = createHolidayRule(createFixedDatesRule('03-24', '03-25'), 'B', { visitTimes });
    const holidayPlan = createSchedulePlan({ holidays: [createCustomHoliday('Break', [rule])] });
    expect(
      listUpcomingVisitDates(holidayPlan, { ...marchVisit, startDate: '2027-03-24' }, '2027-03-10'),
    ).toEqual(expectedDates);
  });
});
