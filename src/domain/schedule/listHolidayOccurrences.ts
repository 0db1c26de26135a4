import { type EpochRange, toDateRange } from '../dates/epochRange';
import type { DateRange } from '../dates/types';
import type { ParentSlot } from '../family/parentSlot';
import { type EpochOccurrence, expandPeriod, expandRules, sortByStartDay } from './expandHoliday';
import type { Holiday, HolidayPeriod, Rotation } from './types';

export type OccurrencePart = DateRange & { parent: ParentSlot };

export type HolidayOccurrence = DateRange &
  Pick<EpochOccurrence, 'year' | 'visitTimes' | 'origin'> & {
    /** One or more, in date order and without gaps. */
    parts: OccurrencePart[];
  };

const UNBOUNDED_RANGE: EpochRange = { startDay: -Infinity, endDay: Infinity };

function toHolidayOccurrence(occurrence: EpochOccurrence): HolidayOccurrence {
  const { year, visitTimes, origin } = occurrence;
  const parts = occurrence.parts.map((part) => ({ ...toDateRange(part), parent: part.parent }));
  return { ...toDateRange(occurrence), year, parts, visitTimes, origin };
}

export function getPeriodOccurrence(period: HolidayPeriod): HolidayOccurrence {
  return toHolidayOccurrence(expandPeriod(period));
}

/** The periods of `year`, or without any, the occurrences of the rules. Sorted by start date. */
export function listHolidayOccurrences(
  holiday: Holiday,
  year: number,
  rotations: Rotation[],
): HolidayOccurrence[] {
  const occurrences = [
    ...holiday.periods.filter((period) => period.year === year).map(expandPeriod),
    ...expandRules(holiday, [year], UNBOUNDED_RANGE, rotations),
  ];
  return sortByStartDay(occurrences).map(toHolidayOccurrence);
}
