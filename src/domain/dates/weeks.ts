import { createEpochDay, toEpochDay, toLocalDate } from './epochDay';
import { getYear } from './localDate';
import type { EpochDay, LocalDate } from './types';

export const MONDAY = 1;
export const WEDNESDAY = 3;
export const THURSDAY = 4;
export const FRIDAY = 5;
export const SATURDAY = 6;
export const SUNDAY = 7;

/** The remainder in `0..divisor - 1`, also for a negative `dividend`. */
export function getModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

/** ISO weekday: Monday is 1. Epoch day 0 is a Thursday. */
function getEpochWeekday(epochDay: EpochDay): number {
  return getModulo(epochDay + THURSDAY - 1, 7) + 1;
}

export function getWeekday(date: LocalDate): number {
  return getEpochWeekday(toEpochDay(date));
}

/** The last `weekday` on or before `epochDay`. */
export function getEpochWeekStart(epochDay: EpochDay, weekday: number): EpochDay {
  return epochDay - getModulo(getEpochWeekday(epochDay) - weekday, 7);
}

/** The last `weekday` on or before `date`. */
export function getWeekStart(date: LocalDate, weekday: number): LocalDate {
  return toLocalDate(getEpochWeekStart(toEpochDay(date), weekday));
}

/** The seven ISO weekdays in order, starting with `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

/** Monday of `week` in the ISO week-year `year`. Week 1 always contains 4 January. */
export function getIsoWeekStart(year: number, week: number): EpochDay {
  return getEpochWeekStart(createEpochDay(year, 1, 4), MONDAY) + (week - 1) * 7;
}

export function countIsoWeeks(year: number): number {
  return (getIsoWeekStart(year + 1, 1) - getIsoWeekStart(year, 1)) / 7;
}

/** A week belongs to the year that contains its Thursday. */
export function getIsoWeek(epochDay: EpochDay): { year: number; week: number } {
  const monday = getEpochWeekStart(epochDay, MONDAY);
  const year = getYear(toLocalDate(monday + THURSDAY - MONDAY));
  return { year, week: (monday - getIsoWeekStart(year, 1)) / 7 + 1 };
}
