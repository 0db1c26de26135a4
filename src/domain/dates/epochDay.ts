import type { DateParts, EpochDay, LocalDate } from './types';

export const MILLISECONDS_PER_DAY = 86_400_000;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function getDateParts(date: LocalDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

function createLocalDate(year: number, month: number, day: number): LocalDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** `month` is 1 to 12. An out-of-range `month` or `day` carries into the next unit. */
export function createEpochDay(year: number, month: number, day: number): EpochDay {
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function toEpochDay(date: LocalDate): EpochDay {
  const { year, month, day } = getDateParts(date);
  return createEpochDay(year, month, day);
}

export function toLocalDate(epochDay: EpochDay): LocalDate {
  const instant = new Date(epochDay * MILLISECONDS_PER_DAY);
  return createLocalDate(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}
