import {
  createCustomHoliday,
  createHoliday,
  createWeekRule,
} from '../../../preview/scenarios/builders';
import { listValidationErrors } from '../../../test/support/listValidationErrors';
import { createFixedDatesRule } from '../holidays/dateRules';
import { holidayPeriodSchema } from './holidayPeriodSchema';
import { holidayRuleSchema } from './holidayRuleSchema';
import { holidayListSchema, holidaySchema } from './holidaySchema';

const WEEKS = { type: 'iso_weeks', startWeek: 8, endWeek: 8, startOffsetDays: 0 };
const EASTER = { type: 'easter', startOffsetDays: -8, endOffsetDays: 1 };
const NTH_WEEKDAY = { ...EASTER, type: 'nth_weekday', month: 5, weekday: 1, ordinal: -1 };
const DAYTIME = { startTime: '09:00', endTime: '19:00' };
const RULE = createWeekRule(8, 8, 'A');
const PERIOD = {
  year: 2027,
  startDate: '2027-12-20',
  endDate: '2028-01-01',
  firstParent: 'A',
  splitDate: null,
};

describe('holidayRuleSchema', () => {
  test.each([
    { ...WEEKS, startWeek: 1, endWeek: 53 },
    { ...WEEKS, startOffsetDays: -2 },
    { ...WEEKS, startOffsetDays: -3 },
    { ...EASTER, startOffsetDays: -70, endOffsetDays: 70 },
    { ...EASTER, startOffsetDays: 39, endOffsetDays: 39 },
    { ...NTH_WEEKDAY, ordinal: 4 },
    { ...NTH_WEEKDAY, month: 1 },
    { ...NTH_WEEKDAY, month: 12 },
    createFixedDatesRule('02-29', '02-29'),
    createFixedDatesRule('04-01', '09-30'),
    createFixedDatesRule('10-01', '03-31'),
  ])('accepts the date rule %j', (dateRule) => {
    expect(listValidationErrors(holidayRuleSchema, { ...RULE, dateRule })).toEqual([]);
  });

  test.each([
    [{ ...WEEKS, startWeek: 0 }, 'startWeek: weekOutOfRange'],
    [{ ...WEEKS, endWeek: 54 }, 'endWeek: weekOutOfRange'],
    [{ ...WEEKS, endWeek: 8.5 }, 'endWeek: weekOutOfRange'],
    [{ ...WEEKS, startWeek: 9 }, 'endWeek: endWeekBeforeStartWeek'],
    [{ ...WEEKS, startOffsetDays: -1 }, 'startOffsetDays: invalidValue'],
    [{ ...EASTER, startOffsetDays: -71 }, 'startOffsetDays: offsetOutOfRange'],
    [{ ...EASTER, endOffsetDays: 71 }, 'endOffsetDays: offsetOutOfRange'],
    [{ ...EASTER, startOffsetDays: 2 }, 'endOffsetDays: endBeforeStart'],
    [{ ...NTH_WEEKDAY, startOffsetDays: 2 }, 'endOffsetDays: endBeforeStart'],
    [{ ...NTH_WEEKDAY, ordinal: 5 }, 'ordinal: invalidValue'],
    [{ ...NTH_WEEKDAY, month: 13 }, 'month: invalidValue'],
    [{ ...NTH_WEEKDAY, month: 0 }, 'month: invalidValue'],
    [createFixedDatesRule('02-30', '03-05'), 'startMonthDay: invalidValue'],
    [createFixedDatesRule('04-01', '10-01'), 'endMonthDay: fixedDatesTooLong'],
    [createFixedDatesRule('10-01', '04-01'), 'endMonthDay: fixedDatesTooLong'],
  ])('rejects the date rule %j with %s', (dateRule, expectedError) => {
    const errors = listValidationErrors(holidayRuleSchema, { ...RULE, dateRule });
    expect(errors).toEqual([`dateRule.${expectedError}`]);
  });

  test.each([
    { firstYear: 1990, lastYear: 2099 },
    { firstYear: 2027, lastYear: 2027 },
    { visitTimes: { startTime: '09:00', endTime: '09:01' } },
    { split: { type: 'fixed_date', monthDay: '12-28' } },
  ])('accepts %j', (fields) => {
    expect(listValidationErrors(holidayRuleSchema, { ...RULE, ...fields })).toEqual([]);
  });

  test.each([
    [{ firstYear: 1989 }, 'firstYear: yearOutOfRange'],
    [{ lastYear: 2100 }, 'lastYear: yearOutOfRange'],
    [{ firstYear: 2028, lastYear: 2027 }, 'lastYear: lastYearBeforeFirstYear'],
    [{ visitTimes: { ...DAYTIME, endTime: '09:00' } }, 'visitTimes.endTime: endTimeNotAfterStart'],
    [{ visitTimes: DAYTIME, split: { type: 'half' } }, 'split: daytimeHolidayWithNights'],
    [{ visitTimes: { ...DAYTIME, endTime: '24:00' } }, 'visitTimes.endTime: invalidValue'],
    [{ split: { type: 'fixed_date', monthDay: '02-30' } }, 'split.monthDay: invalidValue'],
    [{ split: { type: 'daily' } }, 'split.type: invalidValue'],
    [{ assignment: 'C' }, 'assignment: invalidValue'],
  ])('rejects %j with %s', (fields, expectedError) => {
    expect(listValidationErrors(holidayRuleSchema, { ...RULE, ...fields })).toEqual([
      expectedError,
    ]);
  });
});

describe('holidayPeriodSchema', () => {
  test.each([
    { endDate: '2027-12-20' },
    { endDate: '2028-12-19' },
    { splitDate: '2027-12-21' },
    { splitDate: '2028-01-01' },
  ])('accepts %j', (fields) => {
    expect(listValidationErrors(holidayPeriodSchema, { ...PERIOD, ...fields })).toEqual([]);
  });

  test.each([
    [{ endDate: '2027-12-19' }, 'endDate: endBeforeStart'],
    [{ endDate: '2028-12-20' }, 'endDate: rangeTooLong'],
    [{ splitDate: '2027-12-20' }, 'splitDate: splitOutsidePeriod'],
    [{ splitDate: '2028-01-02' }, 'splitDate: splitOutsidePeriod'],
    [{ year: 2100 }, 'year: yearOutOfRange'],
  ])('rejects %j with %s', (fields, expectedError) => {
    expect(listValidationErrors(holidayPeriodSchema, { ...PERIOD, ...fields })).toEqual([
      expectedError,
    ]);
  });
});

describe('holidaySchema', () => {
  function createPeriodOf2027(startDate, endDate) {
    return { ...PERIOD, startDate, endDate };
  }

  test.each([
    ['christmas', [createPeriodOf2027('2027-11-01', '2027-12-26')]],
    ['christmas', [createPeriodOf2027('2028-01-31', '2028-01-31')]],
    ['winter', [createPeriodOf2027('2027-12-31', '2028-01-05')]],
    [
      'summer',
      [
        createPeriodOf2027('2027-07-01', '2027-07-07'),
        createPeriodOf2027('2027-07-08', '2027-07-09'),
      ],
    ],
  ])('accepts %s with the periods %j', (kind, periods) => {
    expect(listValidationErrors(holidaySchema, createHoliday(kind, [], periods))).toEqual([]);
  });

  test.each([
    ['christmas', createPeriodOf2027('2027-10-31', '2027-12-26'), 'christmasStartOutOfRange'],
    ['christmas', createPeriodOf2027('2028-02-01', '2028-02-02'), 'christmasStartOutOfRange'],
    ['winter', createPeriodOf2027('2028-01-01', '2028-01-05'), 'periodOutsideYear'],
  ])('rejects %s with the period %j as %s', (kind, period, expectedCode) => {
    const errors = listValidationErrors(holidaySchema, createHoliday(kind, [], [period]));
    expect(errors).toEqual([`periods.0.startDate: ${expectedCode}`]);
  });

  test.each([
    [
      'a Christmas period in each of two years',
      'christmas',
      [],
      [PERIOD, { ...PERIOD, year: 2028, startDate: '2028-12-20', endDate: '2029-01-01' }],
    ],
    ['a period beside an overnight rule', 'winter', [RULE], [PERIOD]],
    ['a daytime rule without periods', 'winter', [{ ...RULE, visitTimes: DAYTIME }], []],
    [
      'a winter break from Friday',
      'winter',
      [{ ...RULE, dateRule: { ...WEEKS, startOffsetDays: -3 } }],
      [],
    ],
    ['a summer block from Monday', 'summer', [RULE], []],
    [
      'a summer block of fixed dates',
      'summer',
      [{ ...RULE, dateRule: createFixedDatesRule('07-01', '07-14') }],
      [],
    ],
  ])('accepts %s', (_, kind, rules, periods) => {
    expect(listValidationErrors(holidaySchema, createHoliday(kind, rules, periods))).toEqual([]);
  });

  test('rejects periods that share one night', () => {
    const periods = [PERIOD, createPeriodOf2027('2027-12-10', '2027-12-20')];
    const errors = listValidationErrors(holidaySchema, createHoliday('winter', [], periods));
    expect(errors).toEqual(['periods.1.startDate: periodOverlap']);
  });

  test('rejects an unknown kind', () => {
    expect(listValidationErrors(holidaySchema, createHoliday('spring', []))).toEqual([
      'kind: invalidValue',
    ]);
  });

  test('rejects a second Christmas period in one year', () => {
    const periods = [PERIOD, createPeriodOf2027('2027-12-01', '2027-12-02')];
    const errors = listValidationErrors(holidaySchema, createHoliday('christmas', [], periods));
    expect(errors).toEqual(['periods.1.startDate: christmasYearTaken']);
  });

  test('rejects a period of a daytime holiday', () => {
    const rules = [RULE, { ...RULE, visitTimes: DAYTIME }];
    const errors = listValidationErrors(holidaySchema, createHoliday('winter', rules, [PERIOD]));
    expect(errors).toEqual(['periods: daytimeHolidayWithNights']);
  });

  test('rejects a summer block that starts before Monday', () => {
    const rules = [{ ...RULE, dateRule: { ...WEEKS, startOffsetDays: -3 } }];
    const errors = listValidationErrors(holidaySchema, createHoliday('summer', rules));
    expect(errors).toEqual(['rules.0.dateRule.startOffsetDays: invalidValue']);
  });

  test('trims a custom name before checking its length', () => {
    const result = holidaySchema(createCustomHoliday(` ${'x'.repeat(40)} `, []));
    expect(result.name).toHaveLength(40);
  });

  test.each([
    ['custom', null, 'nameRequired'],
    ['custom', '  ', 'nameRequired'],
    ['custom', 'x'.repeat(41), 'nameTooLong'],
    ['easter', 'Easter', 'invalidValue'],
  ])('rejects %s named %j as %s', (kind, name, expectedCode) => {
    const errors = listValidationErrors(holidaySchema, { ...createHoliday(kind, []), name });
    expect(errors).toEqual([`name: ${expectedCode}`]);
  });
});

describe('holidayListSchema', () => {
  const builtInHolidays = ['christmas', 'winter', 'autumn', 'easter', 'summer'].map((kind) =>
    createHoliday(kind, []),
  );

  test('accepts several custom holidays', () => {
    const custom = createCustomHoliday('Birthday', []);
    expect(listValidationErrors(holidayListSchema, [custom, custom, ...builtInHolidays])).toEqual(
      [],
    );
  });

  test('rejects a second holiday of a built-in kind', () => {
    const errors = listValidationErrors(holidayListSchema, [
      ...builtInHolidays,
      createHoliday('easter', []),
    ]);
    expect(errors).toEqual(['5.kind: holidayKindTaken']);
  });

  test('rejects a duplicate directly after the first holiday', () => {
    const holidays = [createHoliday('christmas', []), ...builtInHolidays];
    expect(listValidationErrors(holidayListSchema, holidays)).toEqual(['1.kind: holidayKindTaken']);
  });

  test('rejects a list that lacks a built-in kind', () => {
    expect(listValidationErrors(holidayListSchema, builtInHolidays.slice(1))).toEqual([
      ': invalidValue',
    ]);
  });
});
