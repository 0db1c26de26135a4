import isEqual from 'fast-deep-equal';
import { MIN_YEAR } from '../dates/localDate';
import { createStored, updateStored } from '../family/stored';
import type { WriteContext } from '../family/types';
import type { StoredHoliday, StoredHolidayRule, StoredPlan } from '../schedule/storedTypes';
import type { HolidayRule } from '../schedule/types';
import { RuleViolationError } from '../validation/validationCode';
import { getHoliday, updateHoliday } from './holidayListEdits';
import { getFirstYearBounds } from './holidayRuleYears';

/** What a rule says, apart from the years in which it applies. */
export type HolidayTerms = Omit<HolidayRule, 'firstYear' | 'lastYear'>;

export type HolidayRuleEdit = {
  holidayId: string;
  /** The opened rule, or null to add one. */
  ruleId: string | null;
  terms: HolidayTerms;
  /** The first year that the edit affects, or null for all of the rule's years. */
  appliesFrom: number | null;
};

type HolidayRuleRemoval = { holidayId: string; ruleId: string; appliesFrom: number | null };

export function getHolidayTerms(rule: HolidayRule): HolidayTerms {
  const { dateRule, assignment, split, visitTimes } = rule;
  return { dateRule, assignment, split, visitTimes };
}

function getRule(holiday: StoredHoliday, ruleId: string): StoredHolidayRule {
  const rule = holiday.rules.find(({ id }) => id === ruleId);
  if (!rule) throw new Error(`ruleId ${ruleId} is not in holiday ${holiday.id}`);
  return rule;
}

/** What remains of `rule` before `year`: no row when it starts in or after `year`, or `year` is null. */
export function keepYearsBefore(
  rule: StoredHolidayRule,
  year: number | null,
  context: WriteContext,
): StoredHolidayRule[] {
  if (year === null || year <= (rule.firstYear ?? MIN_YEAR)) return [];
  if (rule.lastYear !== null && rule.lastYear < year) return [rule];
  return [updateStored(rule, { ...rule, lastYear: year - 1 }, context)];
}

function listEditedVersions(
  opened: StoredHolidayRule,
  { terms, appliesFrom }: HolidayRuleEdit,
  context: WriteContext,
): StoredHolidayRule[] {
  const version = {
    ...terms,
    firstYear: appliesFrom ?? opened.firstYear,
    lastYear: opened.lastYear,
  };
  const earlierVersions = keepYearsBefore(opened, appliesFrom, context);
  const startsEarlier = (version.firstYear ?? MIN_YEAR) < (opened.firstYear ?? MIN_YEAR);
  if (isEqual(terms, getHolidayTerms(opened)) && !startsEarlier) return [opened];
  if (earlierVersions.length === 0) return [updateStored(opened, version, context)];
  return [...earlierVersions, createStored(version, context)];
}

/** Returns `plan` itself when the edit changes nothing. */
export function applyHolidayRuleEdit(
  plan: StoredPlan,
  edit: HolidayRuleEdit,
  context: WriteContext,
): StoredPlan {
  const { holidayId, ruleId, terms, appliesFrom } = edit;
  const holiday = getHoliday(plan, holidayId);
  if (ruleId === null) {
    const added = createStored({ ...terms, firstYear: appliesFrom, lastYear: null }, context);
    return updateHoliday(plan, holidayId, { rules: [...holiday.rules, added] });
  }

  const opened = getRule(holiday, ruleId);
  const { minYear, maxYear } = getFirstYearBounds(holiday, opened);
  if (appliesFrom !== null && (appliesFrom < minYear || appliesFrom > maxYear)) {
    const message = `appliesFrom ${appliesFrom} is outside ${minYear} to ${maxYear}`;
    throw new RuleViolationError('appliesFromOutsideVersion', message);
  }
  const rules = holiday.rules.flatMap((rule) =>
    rule === opened ? listEditedVersions(opened, edit, context) : [rule],
  );
  return updateHoliday(plan, holidayId, { rules });
}

/**
 * The previous version of a rule that the removal deletes whole, or null. An edit stores a new
 * version directly after the row that it ends.
 */
export function findResumedRule(
  holiday: StoredHoliday,
  removed: StoredHolidayRule,
  appliesFrom: number | null,
): StoredHolidayRule | null {
  const { firstYear } = removed;
  if (firstYear === null || (appliesFrom ?? firstYear) > firstYear) return null;
  const previous = holiday.rules[holiday.rules.indexOf(removed) - 1];
  return previous?.lastYear === firstYear - 1 ? previous : null;
}

/**
 * Ends the rule before `appliesFrom`. When none of its years would remain, deletes it and extends
 * its previous version over them.
 */
export function removeHolidayRule(
  plan: StoredPlan,
  removal: HolidayRuleRemoval,
  context: WriteContext,
): StoredPlan {
  const holiday = getHoliday(plan, removal.holidayId);
  const removed = getRule(holiday, removal.ruleId);
  const resumed = findResumedRule(holiday, removed, removal.appliesFrom);
  const rules = holiday.rules.flatMap((rule) => {
    if (rule === removed) return keepYearsBefore(rule, removal.appliesFrom, context);
    if (rule !== resumed) return [rule];
    return [updateStored(rule, { ...rule, lastYear: removed.lastYear }, context)];
  });
  return updateHoliday(plan, holiday.id, { rules });
}
