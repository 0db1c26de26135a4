import { getDateParts, toEpochDay, toLocalDate } from './epochDay';
import type { LocalDate } from './types';

export const MIN_YEAR = 1990;
export const MAX_YEAR = 2099;
export const MIN_DATE: LocalDate = `${MIN_YEAR}-01-01`;
export const MAX_DATE: LocalDate = `${MAX_YEAR}-12-31`;

/** True for a `YYYY-MM-DD` date that exists in the Gregorian calendar. */
export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toLocalDate(toEpochDay(text)) === text;
}

export function isSupportedDate(date: LocalDate): boolean {
  return date >= MIN_DATE && date <= MAX_DATE;
}

export function getYear(date: LocalDate): number {
  return getDateParts(date).year;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(toEpochDay(date) + dayCount);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}
