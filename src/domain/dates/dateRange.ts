import { countDaysBetween } from './localDate';
import type { DateRange, LocalDate } from './types';

export function countDates(range: DateRange): number {
  return countDaysBetween(range.startDate, range.endDate) + 1;
}

export function containsDate(range: DateRange, date: LocalDate): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** The dates that both ranges contain, or null when there are none. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  if (!hasOverlap(first, second)) return null;
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

export function getDayRange(date: LocalDate): DateRange {
  return { startDate: date, endDate: date };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}
