import { type EpochRange, toDateRange } from '../dates/epochRange';
import type { DateRange } from '../dates/types';
import type { ParentSlot } from '../family/parentSlot';
import {
  type EpochOccurrence,
  expandPeriod,
  expandRule,
  expandRules,
  isRuleInForce,
  sortByStartDay,
} from './expandHoliday';
import { getDateRuleRange } from './getDateRuleRange';
import type { Holiday, HolidayPeriod, HolidayRule, Rotation } from './types';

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

/**
 * Null when `year` is outside the rule's years, lacks its week 53, or the assignment is
 * `previous_night` and `rotations` is empty.
 */
export function getRuleOccurrence(
  rule: HolidayRule,
  year: number,
  rotations: Rotation[],
): HolidayOccurrence | null {
  if (!isRuleInForce(rule, year)) return null;
  const range = getDateRuleRange(rule.dateRule, year);
  const occurrence = range && expandRule(rule, year, range, rotations);
  return occurrence && toHolidayOccurrence(occurrence);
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
