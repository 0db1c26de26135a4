import { containsDate } from '../dates/dateRange';
import { getYear } from '../dates/localDate';
import { listHolidayOccurrences } from '../schedule/listHolidayOccurrences';
import type { Holiday, ResolvedDay, Rotation, Visit } from '../schedule/types';
import { listEffectiveParts } from './listEffectiveParts';

/** The daytime holiday of `day` that gives `visit`. Undefined for the visit of a visit rule. */
export function findVisitHoliday(
  day: ResolvedDay,
  visit: Visit,
  rotations: Rotation[],
): Holiday | undefined {
  const year = getYear(day.date);
  // An occurrence can start before its year or end after it.
  const years = [year - 1, year, year + 1];
  return day.daytimeHolidays.find((holiday) =>
    listEffectiveParts(
      years.flatMap((ruleYear) => listHolidayOccurrences(holiday, ruleYear, rotations)),
    ).some(
      (part) =>
        containsDate(part, day.date) &&
        part.parent === visit.parent &&
        part.visitTimes?.startTime === visit.startTime &&
        part.visitTimes.endTime === visit.endTime,
    ),
  );
}
