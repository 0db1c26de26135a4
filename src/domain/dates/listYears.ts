import { MAX_YEAR, MIN_YEAR } from './localDate';

/** `yearCount` years from `firstYear`, without those outside the supported dates. */
export function listYears(firstYear: number, yearCount: number): number[] {
  const years = Array.from({ length: yearCount }, (_, index) => firstYear + index);
  return years.filter((year) => year >= MIN_YEAR && year <= MAX_YEAR);
}
