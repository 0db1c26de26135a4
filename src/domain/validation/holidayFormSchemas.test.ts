import { createHoliday, createWeekRule } from '../../../preview/scenarios/builders';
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

function listCodes(schema, values) {
  return Array.from(schema['~standard'].validate(values).issues ?? [], ({ message }) => message);
}

describe('the rule form', () => {
  const terms = createTerms(createFixedDatesRule('12-20', '01-01'));
  const values = { name: 'Christmas', terms, appliesFrom: 'default' };
  const opened = createWeekRule(8, 8, 'B', { firstYear: 2026, lastYear: 2029 });
  const holiday = createHoliday('winter', [createWeekRule(8, 8, 'A', { lastYear: 2025 }), opened]);
  const schema = createHolidayRuleFormSchema(holiday, opened);

  test.each([
    [2025, ['appliesFromOutsideVersion']],
    [2026, []],
    [2029, []],
    [2030, ['appliesFromOutsideVersion']],
  ])(
    'for a rule of 2026 to 2029 answers the first year %i with %j',
    (appliesFrom, expectedCodes) => {
      expect(listCodes(schema, { ...values, appliesFrom })).toEqual(expectedCodes);
    },
  );

  test.each([
    ['12-20', ['splitOutsidePeriod']],
    ['12-21', []],
    ['01-01', []],
    ['01-02', ['splitOutsidePeriod']],
  ])('for 12-20 to 01-01 answers a split on %s with %j', (monthDay, expectedCodes) => {
    const split = { type: 'fixed_date', monthDay };
    expect(listCodes(schema, { ...values, terms: { ...terms, split } })).toEqual(expectedCodes);
  });

  test('rejects daytime hours for a holiday that has a period', () => {
    const periodSchema = createHolidayRuleFormSchema(createHoliday('winter', [], [period]), null);
    const daytimeValues = { ...values, terms: { ...terms, visitTimes: DEFAULT_VISIT_TIMES } };
    expect(listCodes(periodSchema, daytimeValues)).toEqual(['daytimeHolidayWithNights']);
  });
});

describe('the year form', () => {
  const schema = createHolidayYearFormSchema(createHoliday('winter', [], [period]), 2027);

  test('rejects nights that a period of another year has', () => {
    const draft = { period: { ...period, year: 2027, startDate: '2027-01-03' }, weeks: null };
    expect(listCodes(schema, { name: 'Winter break', drafts: [draft] })).toEqual(['periodOverlap']);
  });

  test('rejects week 53 in a year that lacks it', () => {
    const range = { startDate: '2027-12-27', endDate: '2028-01-02' };
    const draft = { period: { ...period, ...range, year: 2027 }, weeks: createWeeksRule(53, 53) };
    expect(listCodes(schema, { name: 'Winter break', drafts: [draft] })).toEqual([
      'periodOutsideYear',
    ]);
  });
});
