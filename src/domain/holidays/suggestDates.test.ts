import { createHoliday, createWeekRule } from '../../../preview/scenarios/builders';
import { suggestFirstPeriod, suggestNextPeriod, suggestTerms } from './suggestDates';

const TODAY = '2027-03-10';
const period = {
  year: 2027,
  startDate: '2027-07-05',
  endDate: '2027-07-18',
  firstParent: 'A',
  splitDate: null,
};

test('suggests the last terms for a holiday that is switched off', () => {
  const holiday = createHoliday('winter', [createWeekRule(9, 9, 'B', { lastYear: 2025 })]);
  expect(suggestTerms(holiday, 2027, TODAY)).toMatchObject({
    dateRule: { startWeek: 9, endWeek: 9 },
    assignment: 'B',
  });
});

test('suggests the following weeks with the opposite alternation for a second block', () => {
  const holiday = createHoliday('summer', [createWeekRule(27, 28, 'alternate_even_A')]);
  expect(suggestTerms(holiday, 2027, TODAY)).toMatchObject({
    dateRule: { startWeek: 29, endWeek: 30 },
    assignment: 'alternate_even_B',
  });
});

test.each([
  [null, 'B'],
  ['2027-07-12', 'A'],
])(
  'after a period of A with splitDate %s suggests the following nights with %s',
  (splitDate, firstParent) => {
    expect(suggestNextPeriod({ ...period, splitDate })).toMatchObject({
      startDate: '2027-07-19',
      endDate: '2027-08-01',
      firstParent,
    });
  },
);

test('suggests the parent who was not first the year before', () => {
  const holiday = createHoliday('summer', [], [period]);
  expect(suggestFirstPeriod(holiday, 2028, TODAY).firstParent).toBe('B');
});

describe('after a Christmas 2027 that A starts', () => {
  const christmas = createHoliday(
    'christmas',
    [],
    [{ ...period, startDate: '2027-12-22', endDate: '2028-01-02', splitDate: '2027-12-28' }],
  );

  test('suggests the same dates and split for 2028, with B first', () => {
    expect(suggestFirstPeriod(christmas, 2028, TODAY)).toEqual({
      year: 2028,
      startDate: '2028-12-22',
      endDate: '2029-01-02',
      firstParent: 'B',
      splitDate: '2028-12-28',
    });
  });

  test('suggests a rule that continues the alternation', () => {
    expect(suggestTerms(christmas, 2027, TODAY)).toMatchObject({
      dateRule: { startMonthDay: '12-22', endMonthDay: '01-02' },
      assignment: 'alternate_even_B',
      split: { monthDay: '12-28' },
    });
  });
});
