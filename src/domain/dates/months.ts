import { createEpochDay, padTwoDigits } from './epochDay';
import { MAX_DATE, MIN_DATE } from './localDate';
import type { DateRange, LocalDate, YearMonth } from './types';

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export const MIN_MONTH: YearMonth = getYearMonth(MIN_DATE);
export const MAX_MONTH: YearMonth = getYearMonth(MAX_DATE);

export function createYearMonth(year: number, month: number): YearMonth {
  return `${year}-${padTwoDigits(month)}`;
}

export function getMonthParts(yearMonth: YearMonth): { year: number; month: number } {
  return { year: Number(yearMonth.slice(0, 4)), month: Number(yearMonth.slice(5, 7)) };
}

export function countDaysInMonth(year: number, month: number): number {
  return createEpochDay(year, month + 1, 1) - createEpochDay(year, month, 1);
}

function toMonthIndex(yearMonth: YearMonth): number {
  const { year, month } = getMonthParts(yearMonth);
  return year * 12 + month - 1;
}

export function addMonths(yearMonth: YearMonth, monthCount: number): YearMonth {
  const monthIndex = toMonthIndex(yearMonth) + monthCount;
  return createYearMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

/** Counts both ends. Zero or negative when `endMonth` is before `startMonth`. */
export function countMonths(startMonth: YearMonth, endMonth: YearMonth): number {
  return toMonthIndex(endMonth) - toMonthIndex(startMonth) + 1;
}

/** Includes both ends. */
export function listMonths(startMonth: YearMonth, endMonth: YearMonth): YearMonth[] {
  const length = countMonths(startMonth, endMonth);
  return Array.from({ length }, (_, index) => addMonths(startMonth, index));
}

export function getMonthRange(yearMonth: YearMonth): DateRange {
  const { year, month } = getMonthParts(yearMonth);
  return {
    startDate: `${yearMonth}-01`,
    endDate: `${yearMonth}-${countDaysInMonth(year, month)}`,
  };
}
