import { countDates, intersectRanges } from '../dates/dateRange';
import { countDaysBetween } from '../dates/localDate';
import type { DateRange } from '../dates/types';
import { PARENT_SLOTS, type ParentSlot } from '../family/parentSlot';
import type { Deviation, ResolvedDay } from '../schedule/types';

export type DeviationSummary<Item extends Deviation = Deviation> = {
  deviation: Item;
  /** The deviation's dates that are in the period. */
  clippedRange: DateRange;
  /** Dates of `clippedRange` on which `actualParent` differs from the planned parent. */
  countedDayCount: number;
  /** The distinct planned parents of `clippedRange`, A first. */
  plannedParents: ParentSlot[];
};

/**
 * Summarizes the `deviations` that overlap the period, in their given order. `days` is the result
 * of `resolveDays` for that period and those deviations.
 */
export function summarizeDeviations<Item extends Deviation>(
  deviations: Item[],
  days: ResolvedDay[],
): DeviationSummary<Item>[] {
  const firstDay = days[0];
  const lastDay = days[days.length - 1];
  if (!firstDay || !lastDay) return [];
  const period = { startDate: firstDay.date, endDate: lastDay.date };

  return deviations.flatMap((deviation) => {
    const clippedRange = intersectRanges(deviation, period);
    if (!clippedRange) return [];
    const startIndex = countDaysBetween(period.startDate, clippedRange.startDate);
    const clippedDays = days.slice(startIndex, startIndex + countDates(clippedRange));
    return {
      deviation,
      clippedRange,
      countedDayCount: clippedDays.filter((day) => day.isDeviation).length,
      plannedParents: PARENT_SLOTS.filter((slot) =>
        clippedDays.some((day) => day.plannedParent === slot),
      ),
    };
  });
}
