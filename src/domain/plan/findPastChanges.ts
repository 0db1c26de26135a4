import isEqual from 'fast-deep-equal';
import { getYearRange } from '../dates/dateRange';
import { getYear, MIN_YEAR } from '../dates/localDate';
import { getTimestampDate } from '../dates/timestamp';
import type { DateRange, LocalDate } from '../dates/types';
import { resolveDays } from '../schedule/resolveDays';
import type { StoredPlan } from '../schedule/storedTypes';
import type { Deviation, ResolvedDay } from '../schedule/types';

export type ChildDeviations = { name: string; deviations: Deviation[] };

export type PastChanges = {
  /** Dates before today whose planned parent, visits or handover time change for any child. */
  pastDayCount: number;
  /** Recorded deviation days, of all children and any date, that start or stop counting. */
  deviationDayCount: number;
  childNames: string[];
};

function listStartDates(plan: StoredPlan): LocalDate[] {
  return [
    getTimestampDate(plan.createdAt),
    ...plan.rotations.flatMap((rotation) => rotation.validFrom ?? []),
    ...plan.rotations.flatMap((rotation) => ('startDate' in rotation ? rotation.startDate : [])),
    ...plan.visitRules.map((visitRule) => visitRule.startDate),
    ...plan.holidays.flatMap((holiday) => holiday.periods.map((period) => period.startDate)),
  ];
}

/** From 1 January of the year before the earliest date in use, to today or the last deviation. */
function getCheckedRange(
  plans: StoredPlan[],
  deviations: Deviation[],
  today: LocalDate,
): DateRange {
  const dates = [
    ...plans.flatMap(listStartDates),
    ...deviations.map((deviation) => deviation.startDate),
  ];
  const firstDate = dates.reduce((first, date) => (date < first ? date : first), today);
  return {
    startDate: getYearRange(Math.max(MIN_YEAR, getYear(firstDate) - 1)).startDate,
    endDate: deviations.reduce((last, { endDate }) => (endDate > last ? endDate : last), today),
  };
}

function hasPlanChanged(oldDay: ResolvedDay, newDay: ResolvedDay): boolean {
  return (
    oldDay.plannedParent !== newDay.plannedParent ||
    (newDay.isHandover && oldDay.handoverTime !== newDay.handoverTime) ||
    !isEqual(oldDay.visits, newDay.visits)
  );
}

/** What replacing `oldPlan` with `newPlan` changes in the record of `children`, or null for nothing. */
export function findPastChanges(
  oldPlan: StoredPlan,
  newPlan: StoredPlan,
  children: ChildDeviations[],
  today: LocalDate,
): PastChanges | null {
  const allDeviations = children.flatMap((child) => child.deviations);
  if (getTimestampDate(oldPlan.createdAt) === today && allDeviations.length === 0) return null;

  const range = getCheckedRange([oldPlan, newPlan], allDeviations, today);
  const changedDates = new Set<LocalDate>();
  const childNames: string[] = [];
  let deviationDayCount = 0;

  for (const { name, deviations } of children) {
    const newDays = resolveDays(newPlan, deviations, range);
    let isAffected = false;
    resolveDays(oldPlan, deviations, range).forEach((oldDay, index) => {
      const newDay = newDays[index] ?? oldDay;
      if (oldDay.date < today && hasPlanChanged(oldDay, newDay)) {
        changedDates.add(oldDay.date);
        isAffected = true;
      }
      if (oldDay.isDeviation !== newDay.isDeviation) {
        deviationDayCount += 1;
        isAffected = true;
      }
    });
    if (isAffected) childNames.push(name);
  }

  if (childNames.length === 0) return null;
  return { pastDayCount: changedDates.size, deviationDayCount, childNames };
}
