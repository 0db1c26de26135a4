import { getYearRange, hasOverlap, intersectRanges } from '../../domain/dates/dateRange';
import { addDays, getYear } from '../../domain/dates/localDate';
import type { DateRange } from '../../domain/dates/types';
import type { DayResolver } from '../../domain/schedule/types';
import { listStays, type Stay } from '../../domain/totals/listStays';

export type CompleteStay = Omit<Stay, 'nightCount'>;

const MAX_STAY_NIGHTS = 366;

function splitByYear(stay: Stay): CompleteStay[] {
  const firstYear = getYear(stay.startDate);
  const yearCount = getYear(stay.endDate) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => firstYear + index).flatMap((year) => {
    const part = intersectRanges(stay, getYearRange(year));
    return part ? [{ ...part, parent: stay.parent }] : [];
  });
}

/**
 * The stays that overlap `range`, with dates that do not depend on `range`. A stay of more than
 * 366 nights may have no first or last night, so it is split at each New Year.
 */
export function listCompleteStays(resolveRange: DayResolver, range: DateRange): CompleteStay[] {
  const paddedDays = resolveRange({
    startDate: addDays(range.startDate, -MAX_STAY_NIGHTS),
    endDate: addDays(range.endDate, MAX_STAY_NIGHTS),
  });
  return listStays(paddedDays)
    .flatMap((stay) => (stay.nightCount > MAX_STAY_NIGHTS ? splitByYear(stay) : [stay]))
    .filter((stay) => hasOverlap(stay, range));
}
