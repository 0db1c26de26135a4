import { createHoliday, createWeekRule } from '../../../preview/scenarios/builders';
import { createWinterPlan } from '../../../test/support/planFixtures';
import { createFixedDatesRule, createNthWeekdayRule, createWeeksRule } from '../holidays/dateRules';
import { getDefaultFirstYear, getFirstUnstartedYear, getFirstYearBounds } from './holidayRuleYears';

const TODAY = '2027-03-10';

describe('getFirstUnstartedYear', () => {
  test.each([
    ['2027-02-21', createWeeksRule(8, 8), 2027],
    ['2027-02-22', createWeeksRule(8, 8), 2028],
    ['2027-01-01', createFixedDatesRule('12-20', '01-02'), 2027],
    ['2025-12-30', createWeeksRule(1, 1), 2027],
    ['2027-01-05', createNthWeekdayRule(4, 1, 12, [20, 21]), 2026],
    ['2028-06-01', createWeeksRule(53, 53), 2028],
  ])('on %s for %j is %i', (today, dateRule, expectedYear) => {
    expect(getFirstUnstartedYear([dateRule], today)).toBe(expectedYear);
  });
});

describe('getDefaultFirstYear', () => {
  test.each([
    ['has begun this year', createWeekRule(8, 8, 'A'), 20, 2028],
    ['is still to come this year', createWeekRule(20, 20, 'A'), 21, 2027],
    ['moves to a week that has begun', createWeekRule(20, 20, 'A'), 8, 2028],
    ['starts in a later year', createWeekRule(8, 8, 'A', { firstYear: 2030 }), 9, 2030],
    ['has ended', createWeekRule(8, 8, 'A', { firstYear: 2022, lastYear: 2025 }), 9, 2022],
    ['ends with the next occurrence', createWeekRule(8, 8, 'A', { lastYear: 2028 }), 9, 2028],
  ])('handles a rule that %s', (_description, rule, week, expectedYear) => {
    const plan = createWinterPlan([rule]);
    const opened = plan.holidays[0].rules[0];
    expect(getDefaultFirstYear(plan, opened, createWeeksRule(week, week), TODAY)).toBe(
      expectedYear,
    );
  });

  test('starts an added rule in the first year in which it has not begun', () => {
    expect(getDefaultFirstYear(createWinterPlan([]), null, createWeeksRule(8, 8), TODAY)).toBe(
      2028,
    );
  });

  test('applies a rule added to a plan created today to all dates', () => {
    const plan = createWinterPlan([], TODAY);
    expect(getDefaultFirstYear(plan, null, createWeeksRule(8, 8), TODAY)).toBeNull();
  });

  test('keeps the first year of a rule created today', () => {
    const [opened] = createWinterPlan([createWeekRule(8, 8, 'A', { firstYear: 2026 })], TODAY)
      .holidays[0].rules;
    expect(getDefaultFirstYear(createWinterPlan([]), opened, opened.dateRule, TODAY)).toBe(2026);
  });
});

test('a rule for one year can be edited from that year', () => {
  const rule = createWeekRule(8, 8, 'A', { firstYear: 2028, lastYear: 2028 });
  expect(getFirstYearBounds(createHoliday('winter', [rule]), rule)).toEqual({
    minYear: 1990,
    maxYear: 2028,
  });
});
