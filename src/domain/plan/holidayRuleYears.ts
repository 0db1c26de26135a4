import { toEpochDay } from '../dates/epochDay';
import { getYear, MAX_YEAR, MIN_YEAR } from '../dates/localDate';
import { getTimestampDate } from '../dates/timestamp';
import type { LocalDate } from '../dates/types';
import { getDateRuleRange } from '../schedule/getDateRuleRange';
import type { StoredHolidayRule, StoredPlan } from '../schedule/storedTypes';
import type { Holiday, HolidayDateRule, HolidayRule } from '../schedule/types';

function hasBegun(dateRule: HolidayDateRule, year: number, today: LocalDate): boolean {
  const range = getDateRuleRange(dateRule, year);
  return range ? range.startDay <= toEpochDay(today) : year < getYear(today);
}

/**
 * The first year from which no occurrence of `dateRules` starts on or before `today`.
 * Offsets and week 1 can move an occurrence into the calendar year before or after its own.
 */
export function getFirstUnstartedYear(dateRules: HolidayDateRule[], today: LocalDate): number {
  const currentYear = getYear(today);
  const lastStartedYear = [currentYear + 1, currentYear, currentYear - 1].find((year) =>
    dateRules.some((dateRule) => hasBegun(dateRule, year, today)),
  );
  return Math.min((lastStartedYear ?? currentYear - 2) + 1, MAX_YEAR);
}

/** True when the plan, or `rule` where there is one, was created on `today`. */
export function isNewRule(
  plan: StoredPlan,
  rule: StoredHolidayRule | null,
  today: LocalDate,
): boolean {
  return [plan, rule].some((row) => row !== null && getTimestampDate(row.createdAt) === today);
}

/**
 * The default first year of an edit that gives `openedRule` the dates `dateRule`; null for all
 * dates. `openedRule` is null for an added rule. Its own `firstYear` means an edit in place.
 */
export function getDefaultFirstYear(
  plan: StoredPlan,
  openedRule: StoredHolidayRule | null,
  dateRule: HolidayDateRule,
  today: LocalDate,
): number | null {
  if (isNewRule(plan, openedRule, today)) return openedRule?.firstYear ?? null;
  if (openedRule === null) return getFirstUnstartedYear([dateRule], today);
  const year = getFirstUnstartedYear([openedRule.dateRule, dateRule], today);
  if (year > (openedRule.lastYear ?? MAX_YEAR)) return openedRule.firstYear;
  return Math.max(year, openedRule.firstYear ?? MIN_YEAR);
}

/** The years from which an edit can apply: after any earlier version, up to the rule's end. */
export function getFirstYearBounds(
  holiday: Holiday,
  openedRule: HolidayRule | null,
): { minYear: number; maxYear: number } {
  const firstYear = openedRule?.firstYear ?? MIN_YEAR;
  const earlierEnds = holiday.rules.flatMap(({ lastYear }) =>
    lastYear !== null && lastYear < firstYear ? [lastYear + 1] : [],
  );
  return { minYear: Math.max(MIN_YEAR, ...earlierEnds), maxYear: openedRule?.lastYear ?? MAX_YEAR };
}
