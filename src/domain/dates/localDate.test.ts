import { addDays, countDaysBetween, isLocalDate, isSupportedDate } from './localDate';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['2027-1-4', false],
  ['2027-01-04T00:00', false],
  ['', false],
])('isLocalDate(%j) is %s', (text, expectedResult) => {
  expect(isLocalDate(text)).toBe(expectedResult);
});

test.each([
  ['1989-12-31', false],
  ['1990-01-01', true],
  ['2099-12-31', true],
  ['2100-01-01', false],
])('isSupportedDate(%s) is %s', (date, expectedResult) => {
  expect(isSupportedDate(date)).toBe(expectedResult);
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('countDaysBetween is negative when toDate is earlier', () => {
  expect(countDaysBetween('2027-01-04', '2026-12-31')).toBe(-4);
});
