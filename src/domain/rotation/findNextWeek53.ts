import { toLocalDate } from '../dates/epochDay';
import { addDays, getYear } from '../dates/localDate';
import type { DateRange, LocalDate } from '../dates/types';
import { countIsoWeeks, getIsoWeekStart, MONDAY } from '../dates/weeks';

/**
 * The 14 nights of the next week 53 and week 1, two odd weeks in a row that begin on
 * `handoverWeekday`. A pair that is under way on `date` counts as the next.
 */
export function findNextWeek53(date: LocalDate, handoverWeekday: number): DateRange {
  for (let year = getYear(date) - 1; ; year += 1) {
    const startDate = toLocalDate(getIsoWeekStart(year, 53) + handoverWeekday - MONDAY);
    const endDate = addDays(startDate, 13);
    if (countIsoWeeks(year) === 53 && endDate >= date) return { startDate, endDate };
  }
}
