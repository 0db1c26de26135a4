import { createHoliday, createWeekRule } from '../../../preview/scenarios/builders';
import { listValidationErrors } from '../../../test/support/listValidationErrors';
import { createFixedDatesRule, createWeeksRule } from '../holidays/dateRules';
import { createTerms, DEFAULT_VISIT_TIMES } from '../holidays/defaultTerms';
import { createHolidayRuleFormSchema, createHolidayYearFormSchema } from './holidayFormSchemas';

const period = {
  year: 2026,
  startDate: '2026-12-20',
  endDate: '2027-01-03',
  firstParent: 'A',
  splitDate: null,
};

describe('the rule form', () => {
  const terms = createTerms(createFixedDatesRule('12-20', '01-01'));
  const values = { name: 'Christmas', terms, appliesFrom: 'default' };
  const opened = createWeekRule(8, 8, 'B', { firstYear: 2026, lastYear: 2029 });
  const holiday = createHoliday('winter', [createWeekRule(8, 8, 'A', { lastYear: 2025 }), opened]);
  const schema = createHolidayRuleFormSchema(holiday, opened);

  test.each([
    [2025, ['appliesFrom: appliesFromOutsideVersion']],
    [2026, []],
    [2029, []],
    [2030, ['appliesFrom: appliesFromOutsideVersion']],
  ])(
    'for a rule of 2026 to 2029 answers the first year %i with %j',
    (appliesFrom, expectedErrors) => {
      expect(listValidationErrors(schema, { ...values, appliesFrom })).toEqual(expectedErrors);
    },
  );

  test.each([
    ['12-20', ['terms.split: splitOutsidePeriod']],
    ['12-21', []],
    ['01-01', []],
    ['01-02', ['terms.split: splitOutsidePeriod']],
  ])('for 12-20 to 01-01 answers a split on %s with %j', (monthDay, expectedErrors) => {
    const split = { type: 'fixed_date', monthDay };
    expect(listValidationErrors(schema, { ...values, terms: { ...terms, split } })).toEqual(
      expectedErrors,
    );
  });

  test('rejects daytime hours for a holiday that has a period', () => {
    const periodSchema = createHolidayRuleFormSchema(createHoliday('winter', [], [period]), null);
    const daytimeValues = { ...values, terms: { ...terms, visitTimes: DEFAULT_VISIT_TIMES } };
    expect(listValidationErrors(periodSchema, daytimeValues)).toEqual([
      'terms.visitTimes.startTime: daytimeHolidayWithNights',
    ]);
  });

  test('accepts daytime hours for a holiday without periods', () => {
    const daytimeValues = { ...values, terms: { ...terms, visitTimes: DEFAULT_VISIT_TIMES } };
    expect(listValidationErrors(schema, daytimeValues)).toEqual([]);
  });

  test('accepts nights for a holiday that has a period', () => {
    const periodSchema = createHolidayRuleFormSchema(createHoliday('winter', [], [period]), null);
    expect(listValidationErrors(periodSchema, values)).toEqual([]);
  });

  test('accepts a split date that the weeks contain in only some years', () => {
    const weekTerms = {
      ...createTerms(createWeeksRule(8, 8)),
      split: { type: 'fixed_date', monthDay: '02-26' },
    };
    expect(listValidationErrors(schema, { ...values, terms: weekTerms })).toEqual([]);
  });
});

describe('the year form', () => {
  const week8 = { ...period, year: 2027, startDate: '2027-02-22', endDate: '2027-02-28' };
  const schema = createHolidayYearFormSchema(createHoliday('winter', [], [period, week8]), 2027);

  function listErrors(periods, weeks = null) {
    const drafts = periods.map((draftPeriod) => ({ period: draftPeriod, weeks }));
    return listValidationErrors(schema, { name: 'Winter break', drafts });
  }

  test('accepts the weeks that the year already has', () => {
    expect(listErrors([week8], createWeeksRule(8, 8))).toEqual([]);
  });

  test('rejects nights that a period of another year has', () => {
    expect(listErrors([{ ...week8, startDate: '2027-01-03' }])).toEqual([
      'drafts.0.period.startDate: periodOverlap',
    ]);
  });

  test('rejects the later of two periods that overlap', () => {
    expect(listErrors([week8, week8])).toEqual(['drafts.1.period.startDate: periodOverlap']);
  });

  test('rejects week 53 in a year that lacks it', () => {
    const week52 = { ...week8, startDate: '2027-12-27', endDate: '2028-01-02' };
    expect(listErrors([week52], createWeeksRule(53, 53))).toEqual([
      'drafts.0.weeks.startWeek: periodOutsideYear',
    ]);
  });
});
