import { getTimestampDate } from '../dates/timestamp';
import type { LocalDate } from '../dates/types';
import type { StoredPlan } from '../schedule/storedTypes';
import type { ResolvedDay } from '../schedule/types';

/** The nights in a total that are not a record of the past. */
export type AssumedNights = {
  /** The first rotation's `startDate`, or the plan's creation date when it has none. */
  planStartDate: LocalDate;
  /** Nights before `planStartDate`, for which the rotation is extended backward. */
  beforePlanCount: number;
  /** Nights after today. */
  futureCount: number;
};

function getPlanStartDate({ rotations: [firstRotation], createdAt }: StoredPlan): LocalDate {
  if (firstRotation && 'startDate' in firstRotation) return firstRotation.startDate;
  return getTimestampDate(createdAt);
}

export function countAssumedNights(
  plan: StoredPlan,
  days: ResolvedDay[],
  today: LocalDate,
): AssumedNights {
  const planStartDate = getPlanStartDate(plan);
  const nights = days.filter((day) => day.effectiveParent !== null);
  return {
    planStartDate,
    beforePlanCount: nights.filter((day) => day.date < planStartDate).length,
    futureCount: nights.filter((day) => day.date > today).length,
  };
}
