import { findRuns } from '../calendar/findRuns';
import { getYearMonth } from '../dates/months';
import type { YearMonth } from '../dates/types';
import type { ResolvedDay } from '../schedule/types';
import { countNights, type NightCounts } from './countNights';

export type MonthNightCounts = NightCounts & { month: YearMonth };

/** One entry for each month that `days` touches. A partial month counts only its dates in `days`. */
export function countNightsByMonth(days: ResolvedDay[]): MonthNightCounts[] {
  const runs = findRuns(days, (day) => getYearMonth(day.date));
  return runs.map(({ value: month, startIndex, length }) => ({
    month,
    ...countNights(days.slice(startIndex, startIndex + length)),
  }));
}
