import { toEpochDay } from '../dates/epochDay';
import { addDays } from '../dates/localDate';
import { getMonthRange } from '../dates/months';
import type { DateRange, YearMonth } from '../dates/types';
import { getIsoWeek, getModulo, getWeekStart, THURSDAY } from '../dates/weeks';
import type { ParentSlot } from '../family/parentSlot';
import type { DayResolver, Holiday, ResolvedDay } from '../schedule/types';
import { findRuns } from './findRuns';

export type MonthCell = { day: ResolvedDay; dayOfMonth: number; isInMonth: boolean };

export type ColumnSpan = { startColumn: number; columnCount: number };

/** Consecutive nights of one row with one effective parent. */
export type MonthBand = ColumnSpan & {
  parent: ParentSlot | null;
  /** False where the stay continues from the previous row. */
  isStayStart: boolean;
  /** False where the stay continues on the next row. */
  isStayEnd: boolean;
};

export type HolidaySpan = ColumnSpan & { holiday: Holiday };

export type MonthRow = {
  /** The ISO week of the row's Thursday. */
  weekNumber: number;
  cells: MonthCell[];
  bands: MonthBand[];
  holidaySpans: HolidaySpan[];
};

/** 4 to 6 rows of 7 cells, filled up with dates of the neighboring months. */
export type MonthLayout = { month: YearMonth; rows: MonthRow[] };

/** Every date that the grid of `month` shows. */
export function getMonthGridRange(month: YearMonth, firstWeekday: number): DateRange {
  const { startDate, endDate } = getMonthRange(month);
  return {
    startDate: getWeekStart(startDate, firstWeekday),
    endDate: addDays(getWeekStart(endDate, firstWeekday), 6),
  };
}

/** The holiday that decides the night of `day`, else its first daytime holiday. */
export function getDisplayedHoliday(day: ResolvedDay): Holiday | null {
  if (day.source?.type === 'holiday') return day.source.holiday;
  return day.daytimeHolidays[0] ?? null;
}

/** `paddedDays` holds the date before the row, the row's 7 dates and the date after it. */
function buildBands(paddedDays: ResolvedDay[]): MonthBand[] {
  const runs = findRuns(paddedDays.slice(1, 8), (day) => day.effectiveParent);
  return runs.map(({ value: parent, startIndex, length }) => ({
    parent,
    startColumn: startIndex,
    columnCount: length,
    isStayStart: paddedDays[startIndex]?.effectiveParent !== parent,
    isStayEnd: paddedDays[startIndex + length + 1]?.effectiveParent !== parent,
  }));
}

function buildHolidaySpans(days: ResolvedDay[]): HolidaySpan[] {
  return findRuns(days, getDisplayedHoliday).flatMap(({ value: holiday, startIndex, length }) =>
    holiday ? [{ holiday, startColumn: startIndex, columnCount: length }] : [],
  );
}

/** The rows and bands that the month grid, the year view and the PDF documents draw. */
export function buildMonthLayout(
  month: YearMonth,
  firstWeekday: number,
  resolveRange: DayResolver,
): MonthLayout {
  const { startDate, endDate } = getMonthGridRange(month, firstWeekday);
  const days = resolveRange({ startDate: addDays(startDate, -1), endDate: addDays(endDate, 1) });
  const firstThursday = toEpochDay(startDate) + getModulo(THURSDAY - firstWeekday, 7);
  const rowCount = (days.length - 2) / 7;

  const rows = Array.from({ length: rowCount }, (_, rowIndex): MonthRow => {
    const paddedDays = days.slice(rowIndex * 7, rowIndex * 7 + 9);
    const rowDays = paddedDays.slice(1, 8);
    return {
      weekNumber: getIsoWeek(firstThursday + rowIndex * 7).week,
      cells: rowDays.map((day) => ({
        day,
        dayOfMonth: Number(day.date.slice(8)),
        isInMonth: day.date.startsWith(month),
      })),
      bands: buildBands(paddedDays),
      holidaySpans: buildHolidaySpans(rowDays),
    };
  });
  return { month, rows };
}
