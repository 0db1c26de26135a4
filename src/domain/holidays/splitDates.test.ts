import { findSplitDate, getMiddleDate } from './splitDates';

const christmas = { startDate: '2027-12-20', endDate: '2028-01-03' };

test('gives the first half the odd night', () => {
  expect(getMiddleDate(christmas)).toBe('2027-12-28');
});

test.each([
  ['12-27', '2027-12-27'],
  ['01-02', '2028-01-02'],
])('finds %s on %s in a range across New Year', (monthDay, expectedDate) => {
  expect(findSplitDate(christmas, monthDay)).toBe(expectedDate);
});
