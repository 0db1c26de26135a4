import { addMonths, countMonths, getMonthRange, listMonths } from './months';

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
  ['2027-03', -23, '2025-04'],
])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test('countMonths counts both ends', () => {
  expect(countMonths('2027-01', '2027-12')).toBe(12);
});

test('listMonths crosses New Year', () => {
  expect(listMonths('2027-11', '2028-01')).toEqual(['2027-11', '2027-12', '2028-01']);
});

test('listMonths is empty for reversed months', () => {
  expect(listMonths('2027-11', '2027-09')).toEqual([]);
});

test.each([
  ['2027-02', '2027-02-01', '2027-02-28'],
  ['2028-02', '2028-02-01', '2028-02-29'],
  ['2027-12', '2027-12-01', '2027-12-31'],
])('%s runs from %s to %s', (month, startDate, endDate) => {
  expect(getMonthRange(month)).toEqual({ startDate, endDate });
});
