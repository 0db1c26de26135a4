import { hasOverlap } from '../dates/dateRange';
import { toEpochRange } from '../dates/epochRange';
import type { DateRange } from '../dates/types';
import type { ParentSlot } from '../family/parentSlot';
import { applyHolidays } from './applyHolidays';
import { applyRotations } from './applyRotations';
import { applyVisitRules } from './applyVisitRules';
import { createDayWindow, type DayWindow, sliceDays } from './dayWindow';
import type { Deviation, Plan, ResolvedDay, Visit } from './types';

function applyDeviations(dayWindow: DayWindow, deviations: Deviation[]): void {
  for (const deviation of deviations) {
    if (!hasOverlap(deviation, dayWindow)) continue;
    for (const day of sliceDays(dayWindow, toEpochRange(deviation))) {
      day.effectiveParent = deviation.actualParent;
      day.isDeviation = deviation.actualParent !== day.plannedParent;
    }
  }
}

function compareVisits(first: Visit, second: Visit): number {
  const firstKey = first.startTime + first.endTime + first.parent;
  const secondKey = second.startTime + second.endTime + second.parent;
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

/** Marks handovers, and drops each visit whose parent has both that night and the one before. */
function applyPreviousNights(dayWindow: DayWindow): void {
  let previousParent: ParentSlot | null = null;
  let wasDeviation = false;
  for (const day of dayWindow.days) {
    const parent = day.effectiveParent;
    const isSameParent = parent === previousParent;
    day.isHandover = !isSameParent && parent !== null && previousParent !== null;
    day.isPlannedHandover = day.isHandover && !day.isDeviation && !wasDeviation;
    if (day.visits.length > 0) {
      day.visits = day.visits
        .filter((visit) => !(isSameParent && visit.parent === parent))
        .sort(compareVisits);
    }
    previousParent = parent;
    wasDeviation = day.isDeviation;
  }
}

/**
 * One `ResolvedDay` for each date of `range`; none when `range` is reversed. Pass all of a child's
 * `deviations`: the date before `range` decides the first day's handover and visits.
 */
export function resolveDays(plan: Plan, deviations: Deviation[], range: DateRange): ResolvedDay[] {
  if (range.startDate > range.endDate) return [];
  const { startDay, endDay } = toEpochRange(range);
  const dayWindow = createDayWindow({ startDay: startDay - 1, endDay });
  applyRotations(dayWindow, plan.rotations);
  applyHolidays(dayWindow, plan);
  applyVisitRules(dayWindow, plan.visitRules);
  applyDeviations(dayWindow, deviations);
  applyPreviousNights(dayWindow);
  return dayWindow.days.slice(1);
}
