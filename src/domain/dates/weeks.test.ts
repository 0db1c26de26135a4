import { toEpochDay } from './epochDay';
import {
  countIsoWeeks,
  getIsoWeek,
  getModulo,
  getWeekday,
  getWeekStart,
  listWeekdays,
} from './weeks';

test.each([
  ['2012-12-31', 2013, 1],
  ['2021-01-01', 2020, 53],
  ['2027-01-01', 2026, 53],
  ['2028-01-01', 2027, 52],
])('%s is in %i-W%i', (date, year, week) => {
  expect(getIsoWeek(toEpochDay(date))).toEqual({ year, week });
});

test.each([
  [2026, 53],
  [2027, 52],
])('%i has %i ISO weeks', (year, expectedWeekCount) => {
  expect(countIsoWeeks(year)).toBe(expectedWeekCount);
});

test.each([
  ['2027-01-04', 1],
  ['2027-01-10', 7],
])('%s is ISO weekday %i', (date, expectedWeekday) => {
  expect(getWeekday(date)).toBe(expectedWeekday);
});

test.each([
  [3, '2027-01-06'],
  [1, '2027-01-04'],
  [4, '2026-12-31'],
])('the last weekday %i on or before Wednesday 2027-01-06 is %s', (weekday, expectedDate) => {
  expect(getWeekStart('2027-01-06', weekday)).toBe(expectedDate);
});

test('listWeekdays wraps after Sunday', () => {
  expect(listWeekdays(6)).toEqual([6, 7, 1, 2, 3, 4, 5]);
});

test('getModulo of a negative dividend is not negative', () => {
  expect(getModulo(-1, 7)).toBe(6);
});
