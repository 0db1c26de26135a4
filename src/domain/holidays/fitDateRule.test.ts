import {
  createEasterRule,
  createFixedDatesRule,
  createNthWeekdayRule,
  createWeeksRule,
  EASTER_BREAK_RULE,
} from './dateRules';
import { createDateRule, findExactWeeks, fitDateRule, getExampleRange } from './fitDateRule';

describe('fitDateRule', () => {
  test.each([
    [EASTER_BREAK_RULE, '2027-03-25', '2027-03-28', createEasterRule([-3, 0])],
    [EASTER_BREAK_RULE, '2026-04-02', '2026-04-05', createEasterRule([-3, 0])],
    [
      createNthWeekdayRule(2, 7, 5),
      '2027-05-07',
      '2027-05-08',
      createNthWeekdayRule(2, 7, 5, [-2, -1]),
    ],
    [
      createNthWeekdayRule(1, 1, 1),
      '2026-12-31',
      '2027-01-03',
      createNthWeekdayRule(1, 1, 1, [-4, -1]),
    ],
    [
      createNthWeekdayRule(-1, 5, 12),
      '2028-01-01',
      '2028-01-02',
      createNthWeekdayRule(-1, 5, 12, [1, 2]),
    ],
    [
      createFixedDatesRule('01-01'),
      '2027-12-20',
      '2028-01-01',
      createFixedDatesRule('12-20', '01-01'),
    ],
  ])('fits %j to the nights %s to %s', (dateRule, startDate, endDate, expectedRule) => {
    expect(fitDateRule(dateRule, { startDate, endDate })).toEqual(expectedRule);
  });
});

describe('createDateRule', () => {
  test.each([
    ['iso_weeks', '2027-02-22', '2027-02-28', createWeeksRule(8, 8)],
    ['iso_weeks', '2027-03-20', '2027-03-29', createWeeksRule(12, 12)],
    ['iso_weeks', '2027-05-17', '2027-05-17', createWeeksRule(20, 20)],
    ['iso_weeks', '2027-02-25', '2027-03-07', createWeeksRule(8, 9)],
    ['iso_weeks', '2027-02-22', '2027-03-14', createWeeksRule(8, 10)],
    ['iso_weeks', '2027-02-22', '2027-03-02', createWeeksRule(8, 9)],
    ['easter', '2027-05-17', '2027-05-17', createEasterRule([-8, 1])],
    ['nth_weekday', '2027-05-08', '2027-05-08', createNthWeekdayRule(2, 6, 5)],
    ['nth_weekday', '2027-05-28', '2027-05-28', createNthWeekdayRule(4, 5, 5)],
    ['nth_weekday', '2027-05-29', '2027-05-29', createNthWeekdayRule(-1, 6, 5)],
    ['nth_weekday', '2026-11-26', '2026-11-28', createNthWeekdayRule(4, 4, 11, [0, 2])],
    ['nth_weekday', '2027-05-31', '2027-05-31', createNthWeekdayRule(-1, 1, 5)],
  ])(
    'creates a rule of type %s for the nights %s to %s',
    (type, startDate, endDate, expectedRule) => {
      expect(createDateRule(type, { startDate, endDate })).toEqual(expectedRule);
    },
  );
});

describe('findExactWeeks', () => {
  test.each([
    ['2027-02-22', '2027-03-07', createWeeksRule(8, 9)],
    ['2027-02-19', '2027-02-28', { ...createWeeksRule(8, 8), startOffsetDays: -3 }],
    ['2027-02-22', '2027-02-27', null],
  ])('for the nights %s to %s is %j', (startDate, endDate, expectedWeeks) => {
    expect(findExactWeeks({ startDate, endDate }, 2027)).toEqual(expectedWeeks);
  });
});

test('the example of week 53 is week 52 in a year that lacks it', () => {
  expect(getExampleRange(createWeeksRule(53, 53), 2027)).toEqual({
    startDate: '2027-12-27',
    endDate: '2028-01-02',
  });
});
