import { MAX_YEAR } from '../dates/localDate';
import { getTimestampDate } from '../dates/timestamp';
import type { LocalDate } from '../dates/types';
import { createStored, updateStored } from '../family/stored';
import type { WriteContext } from '../family/types';
import type { StoredHoliday, StoredHolidayRule, StoredPlan } from '../schedule/storedTypes';
import type { Holiday } from '../schedule/types';
import { getHoliday, updateHoliday } from './holidayListEdits';
import { getHolidayTerms, keepYearsBefore } from './holidayRuleEdits';
import { getFirstUnstartedYear, isNewRule } from './holidayRuleYears';

/** A holiday is on while one of its rules has no end. */
export function isHolidayOn(holiday: Holiday): boolean {
  return holiday.rules.some((rule) => rule.lastYear === null);
}

/** The rules that end last. Switching the holiday on again restores them. */
export function listLastRules(holiday: StoredHoliday): StoredHolidayRule[] {
  const endYear = Math.max(...holiday.rules.map((rule) => rule.lastYear ?? MAX_YEAR));
  return holiday.rules.filter((rule) => (rule.lastYear ?? MAX_YEAR) === endYear);
}

/** One year for all of the rules, so that a summer that is under way keeps its later blocks. */
export function getSwitchOffYear(holiday: Holiday, today: LocalDate): number {
  const endYears = holiday.rules.map((rule) =>
    Math.min(getFirstUnstartedYear([rule.dateRule], today), (rule.lastYear ?? MAX_YEAR) + 1),
  );
  return Math.max(...endYears);
}

/** Ends the rules, and removes those that are new or have not begun. Periods are unaffected. */
export function switchHolidayOff(
  plan: StoredPlan,
  holidayId: string,
  context: WriteContext,
): StoredPlan {
  const holiday = getHoliday(plan, holidayId);
  const today = getTimestampDate(context.timestamp);
  const year = getSwitchOffYear(holiday, today);
  const rules = holiday.rules.flatMap((rule) =>
    keepYearsBefore(rule, isNewRule(plan, rule, today) ? null : year, context),
  );
  return updateHoliday(plan, holidayId, { rules });
}

/** The first year in which the last rules have ended and would not have begun. */
export function getSwitchOnYear(holiday: StoredHoliday, today: LocalDate): number {
  const lastRules = listLastRules(holiday);
  const dateRules = lastRules.map((rule) => rule.dateRule);
  const resumeYears = lastRules.map((rule) => (rule.lastYear ?? MAX_YEAR) + 1);
  return Math.max(getFirstUnstartedYear(dateRules, today), ...resumeYears);
}

/** Restores the last rules. The years in which the holiday was off stay that way. */
export function switchHolidayOn(
  plan: StoredPlan,
  holidayId: string,
  context: WriteContext,
): StoredPlan {
  const holiday = getHoliday(plan, holidayId);
  if (isHolidayOn(holiday)) return plan;
  const lastRules = listLastRules(holiday);
  const firstYear = getSwitchOnYear(holiday, getTimestampDate(context.timestamp));
  const rules = holiday.rules.flatMap((rule) => {
    if (!lastRules.includes(rule)) return [rule];
    if (rule.lastYear === firstYear - 1) {
      return [updateStored(rule, { ...rule, lastYear: null }, context)];
    }
    return [rule, createStored({ ...getHolidayTerms(rule), firstYear, lastYear: null }, context)];
  });
  return updateHoliday(plan, holidayId, { rules });
}
