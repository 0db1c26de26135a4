import { findRuns } from '../calendar/findRuns';
import { getYearRange, hasOverlap, intersectRanges } from '../dates/dateRange';
import { addDays } from '../dates/localDate';
import type { DateRange } from '../dates/types';
import { type HolidayOccurrence, listHolidayOccurrences } from '../schedule/listHolidayOccurrences';
import { resolveDays } from '../schedule/resolveDays';
import type { Holiday, Plan } from '../schedule/types';

/** Dates of `overriddenHoliday` that `winningHoliday` decides. */
export type HolidayOverlap = DateRange & { winningHoliday: Holiday; overriddenHoliday: Holiday };

function findOccurrenceOverlaps(
  plan: Plan,
  holiday: Holiday,
  occurrence: HolidayOccurrence,
): HolidayOverlap[] {
  if (occurrence.visitTimes) return [];
  const days = resolveDays(plan, [], occurrence);
  const runs = findRuns(days, ({ source }) => (source?.type === 'holiday' ? source.holiday : null));
  return runs.flatMap(({ value: winningHoliday, startIndex, length }) => {
    if (winningHoliday === null || winningHoliday === holiday) return [];
    const startDate = addDays(occurrence.startDate, startIndex);
    const endDate = addDays(startDate, length - 1);
    return [{ startDate, endDate, winningHoliday, overriddenHoliday: holiday }];
  });
}

/** The overlaps within the holidays of `year` or on its dates, by start date. */
export function findHolidayOverlaps(plan: Plan, year: number): HolidayOverlap[] {
  const yearRange = getYearRange(year);
  const overlaps = plan.holidays.flatMap((holiday) =>
    [year - 1, year, year + 1]
      .flatMap((occurrenceYear) => listHolidayOccurrences(holiday, occurrenceYear, plan.rotations))
      .flatMap((occurrence) =>
        findOccurrenceOverlaps(plan, holiday, occurrence).filter(
          (overlap) => occurrence.year === year || hasOverlap(overlap, yearRange),
        ),
      ),
  );
  return overlaps.sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** The first dates that two of one holiday's `occurrences` share. The earlier start wins them. */
export function findBlockOverlap(occurrences: HolidayOccurrence[]): DateRange | null {
  const overnight = occurrences.filter((occurrence) => occurrence.visitTimes === null);
  const overlaps = overnight.map((occurrence, index) => {
    const next = overnight[index + 1];
    return next ? intersectRanges(occurrence, next) : null;
  });
  return overlaps.find((overlap) => overlap !== null) ?? null;
}
