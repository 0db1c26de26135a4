import { type EpochRange, listDates, toDateRange } from '../dates/epochRange';
import type { DateRange } from '../dates/types';
import type { ResolvedDay } from './types';

/** The working state of `resolveDays`. Each `apply` step mutates `days`; `days[0]` is `startDay`. */
export type DayWindow = EpochRange & DateRange & { days: ResolvedDay[] };

/** Shared by all days to save two allocations a day. Steps replace it and never mutate it. */
const EMPTY_LIST: never[] = [];

export function createDayWindow(range: EpochRange): DayWindow {
  const days = listDates(range).map((date): ResolvedDay => ({
    date,
    plannedParent: null,
    effectiveParent: null,
    isDeviation: false,
    isHandover: false,
    isPlannedHandover: false,
    handoverTime: null,
    source: null,
    visits: EMPTY_LIST,
    daytimeHolidays: EMPTY_LIST,
  }));
  return { ...range, ...toDateRange(range), days };
}

/** The days of `dayWindow` that are in `range`. */
export function sliceDays(dayWindow: DayWindow, range: EpochRange): ResolvedDay[] {
  const startIndex = Math.max(range.startDay - dayWindow.startDay, 0);
  const endIndex = Math.max(range.endDay - dayWindow.startDay + 1, 0);
  return dayWindow.days.slice(startIndex, endIndex);
}
