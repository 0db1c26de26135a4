import isEqual from 'fast-deep-equal';
import { createStored } from '../family/stored';
import type { WriteContext } from '../family/types';
import {
  type HolidayOccurrence,
  listHolidayOccurrences,
  type OccurrencePart,
} from '../schedule/listHolidayOccurrences';
import type { StoredPlan } from '../schedule/storedTypes';
import type { Holiday, HolidayPeriod, Rotation } from '../schedule/types';
import { getStoredFields } from './getStoredFields';
import { getHoliday, updateHoliday } from './holidayListEdits';

/** A daytime holiday has no periods. */
export function canHavePeriods(holiday: Holiday): boolean {
  return holiday.rules.every((rule) => rule.visitTimes === null);
}

/** The years that have their own dates, ascending. */
export function listPeriodYears(holiday: Holiday): number[] {
  const years = new Set(holiday.periods.map((period) => period.year));
  return [...years].sort((first, second) => first - second);
}

function toUnsplitPeriod(
  { startDate, endDate, parent }: OccurrencePart,
  year: number,
): HolidayPeriod {
  return { year, startDate, endDate, firstParent: parent, splitDate: null };
}

/** A period has at most one split, so a weekly split of three or more parts gives one period each. */
function toPeriods({ parts, year }: HolidayOccurrence): HolidayPeriod[] {
  const [first, second] = parts;
  if (first && second && parts.length === 2) {
    return [
      { ...toUnsplitPeriod(first, year), endDate: second.endDate, splitDate: second.startDate },
    ];
  }
  return parts.map((part) => toUnsplitPeriod(part, year));
}

/** The dates of `year` as periods, whether they come from periods or from rules. */
export function listYearPeriods(
  holiday: Holiday,
  year: number,
  rotations: Rotation[],
): HolidayPeriod[] {
  return listHolidayOccurrences(holiday, year, rotations).flatMap(toPeriods);
}

/**
 * Replaces the periods of `year`; an empty list returns the year to the rules. Returns `plan`
 * itself when `periods` are the dates that the year already has.
 */
export function setYearPeriods(
  plan: StoredPlan,
  { holidayId, year, periods }: { holidayId: string; year: number; periods: HolidayPeriod[] },
  context: WriteContext,
): StoredPlan {
  const holiday = getHoliday(plan, holidayId);
  if (isEqual(periods, listYearPeriods(holiday, year, plan.rotations))) return plan;
  const yearRows = periods.map(
    (period) =>
      holiday.periods.find((row) => isEqual(getStoredFields(row), period)) ??
      createStored(period, context),
  );
  const otherRows = holiday.periods.filter((row) => row.year !== year);
  return updateHoliday(plan, holidayId, { periods: [...otherRows, ...yearRows] });
}
