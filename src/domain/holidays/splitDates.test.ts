import { createWeeksRule } from './dateRules';
import { createTerms } from './defaultTerms';
import { findSplitDate, getMiddleDate, listUnsplitYears } from './splitDates';

const christmas = { startDate: '2027-12-20', endDate: '2028-01-03' };

test('gives the first half the odd night', () => {
  expect(getMiddleDate(christmas)).toBe('2027-12-28');
});

test.each([
  ['12-20', '2027-12-20'],
  ['12-27', '2027-12-27'],
  ['01-02', '2028-01-02'],
])('finds %s on %s in a range across New Year', (monthDay, expectedDate) => {
  expect(findSplitDate(christmas, monthDay)).toBe(expectedDate);
});

test('lists the years in which the weeks have moved off the split date', () => {
  // Week 8 starts on 22, 21, 19 and 18 February.
  const split = { type: 'fixed_date', monthDay: '02-26' };
  const terms = { ...createTerms(createWeeksRule(8, 8)), split };
  expect(listUnsplitYears(terms, [2027, 2028, 2029, 2030])).toEqual([2029, 2030]);
});

test('lists no year for terms without a split on a date', () => {
  expect(listUnsplitYears(createTerms(createWeeksRule(8, 8)), [2027])).toEqual([]);
});
