import { getDateParts, padTwoDigits, toEpochDay, toLocalDate } from './epochDay';
import { countDaysInMonth, getYearMonth, addMonths, getMonthParts } from './months';
import type { DateRange, EpochDay, LocalDate } from './types';

/** Both ends are included. Empty when `endDay` is before `startDay`. */
export type EpochRange = { startDay: EpochDay; endDay: EpochDay };

export function toEpochRange(range: DateRange): EpochRange {
  return { startDay: toEpochDay(range.startDate), endDay: toEpochDay(range.endDate) };
}

export function toDateRange(range: EpochRange): DateRange {
  return { startDate: toLocalDate(range.startDay), endDate: toLocalDate(range.endDay) };
}

const DAY_SUFFIXES = Array.from({ length: 31 }, (_, index) => `-${padTwoDigits(index + 1)}`);

/** Every date of `range`. Concatenates month by month, which avoids one `Date` for each day. */
export function listDates(range: EpochRange): LocalDate[] {
  const dateCount = range.endDay - range.startDay + 1;
  const startDate = toLocalDate(range.startDay);
  const dates: LocalDate[] = [];
  let yearMonth = getYearMonth(startDate);
  let startIndex = getDateParts(startDate).day - 1;
  while (dates.length < dateCount) {
    const { year, month } = getMonthParts(yearMonth);
    const endIndex = Math.min(countDaysInMonth(year, month), startIndex + dateCount - dates.length);
    for (let index = startIndex; index < endIndex; index += 1) {
      dates.push(yearMonth + DAY_SUFFIXES[index]);
    }
    yearMonth = addMonths(yearMonth, 1);
    startIndex = 0;
  }
  return dates;
}
