import { containsDate, countDates, getDayRange, intersectRanges } from './dateRange';

const range = { startDate: '2027-01-10', endDate: '2027-01-20' };

test('countDates counts both ends', () => {
  expect(countDates(range)).toBe(11);
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
  ['2027-01-20', true],
  ['2027-01-21', false],
])('containsDate(%s) is %s', (date, expectedResult) => {
  expect(containsDate(range, date)).toBe(expectedResult);
});

test.each([
  ['2027-01-01', '2027-01-09', null],
  ['2027-01-01', '2027-01-10', { startDate: '2027-01-10', endDate: '2027-01-10' }],
  ['2027-01-12', '2027-01-13', { startDate: '2027-01-12', endDate: '2027-01-13' }],
  ['2027-01-20', '2027-01-31', { startDate: '2027-01-20', endDate: '2027-01-20' }],
  ['2027-01-21', '2027-01-31', null],
])('the intersection with %s to %s is %j', (startDate, endDate, expectedRange) => {
  expect(intersectRanges(range, { startDate, endDate })).toEqual(expectedRange);
});

test('getDayRange starts and ends on the date', () => {
  expect(getDayRange('2027-01-10')).toEqual({ startDate: '2027-01-10', endDate: '2027-01-10' });
});
