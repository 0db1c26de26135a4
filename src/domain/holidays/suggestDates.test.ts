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
  ['A', 'B'],
  ['B', 'A'],
  ['alternate_even_B', 'alternate_even_A'],
  ['previous_night', 'previous_night'],
])('after a block with assignment %s suggests %s', (assignment, expectedAssignment) => {
  const holiday = createHoliday('summer', [createWeekRule(27, 28, assignment)]);
  expect(suggestTerms(holiday, 2027, TODAY).assignment).toBe(expectedAssignment);
});

test.each([
  [null, null],
  ['2027-07-12', { type: 'half' }],
])('repeats weeks with splitDate %s under the split %j', (splitDate, expectedSplit) => {
  const holiday = createHoliday('summer', [], [{ ...period, splitDate }]);
  expect(suggestTerms(holiday, 2027, TODAY).split).toEqual(expectedSplit);
});

test('repeats the period of the last year that has one', () => {
  const earlierPeriod = { ...period, year: 2026, startDate: '2026-08-03', endDate: '2026-08-09' };
  const holiday = createHoliday('summer', [], [earlierPeriod, period]);
  expect(suggestTerms(holiday, 2027, TODAY).dateRule).toMatchObject({ startWeek: 27, endWeek: 28 });
});

test.each([
  [2026, 27],
  [2027, 30],
])('with a period in 2027 and a rule until %i suggests week %i', (lastYear, expectedWeek) => {
  const holiday = createHoliday('summer', [createWeekRule(30, 30, 'A', { lastYear })], [period]);
  expect(suggestTerms(holiday, 2028, TODAY).dateRule.startWeek).toBe(expectedWeek);
});

test.each([
  [{ type: 'half' }, '2028-07-07'],
  [{ type: 'fixed_date', monthDay: '07-05' }, '2028-07-05'],
])('turns the split %j of week 27 into the splitDate %s', (split, expectedDate) => {
  const holiday = createHoliday('summer', [createWeekRule(27, 27, 'A', { split })]);
  expect(suggestFirstPeriod(holiday, 2028, TODAY).splitDate).toBe(expectedDate);
});

test.each([2027, 2028])('suggests A first in %i for a previous_night rule', (year) => {
  const holiday = createHoliday('summer', [createWeekRule(27, 27, 'previous_night')]);
  expect(suggestFirstPeriod(holiday, year, TODAY).firstParent).toBe('A');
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
      split: { type: 'fixed_date', monthDay: '12-28' },
    });
  });
});
