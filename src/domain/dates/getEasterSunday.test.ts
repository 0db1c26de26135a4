import { toLocalDate } from './epochDay';
import { getEasterSunday } from './getEasterSunday';

// The computus moves the full moon back one day in 2049 and 2076, and not in 1886.
test.each([
  '1886-04-25',
  '2008-03-23',
  '2011-04-24',
  '2025-04-20',
  '2026-04-05',
  '2027-03-28',
  '2038-04-25',
  '2049-04-18',
  '2076-04-19',
])('Easter Sunday is on %s', (expectedDate) => {
  expect(toLocalDate(getEasterSunday(Number(expectedDate.slice(0, 4))))).toBe(expectedDate);
});
