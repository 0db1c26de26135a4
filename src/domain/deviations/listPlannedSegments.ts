import { findRuns } from '../calendar/findRuns';
import { addDays } from '../dates/localDate';
import type { DateRange } from '../dates/types';
import type { ParentSlot } from '../family/parentSlot';
import type { ResolvedDay } from '../schedule/types';

const MAX_UNMERGED_DAY_COUNT = 7;

export type PlannedSegment = DateRange & { plannedParent: ParentSlot | null };

/** One segment for each of up to 7 `days`. Above that, one for each run of one planned parent. */
export function listPlannedSegments(days: ResolvedDay[]): PlannedSegment[] {
  const firstDay = days[0];
  if (!firstDay || days.length <= MAX_UNMERGED_DAY_COUNT) {
    return days.map(({ date, plannedParent }) => ({
      startDate: date,
      endDate: date,
      plannedParent,
    }));
  }
  return findRuns(days, (day) => day.plannedParent).map(({ value, startIndex, length }) => ({
    startDate: addDays(firstDay.date, startIndex),
    endDate: addDays(firstDay.date, startIndex + length - 1),
    plannedParent: value,
  }));
}
