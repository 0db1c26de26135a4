import isEqual from 'fast-deep-equal';
import { addDays, countDaysBetween, MAX_DATE } from '../dates/localDate';
import type { LocalDate } from '../dates/types';
import { createStored, updateStored } from '../family/stored';
import type { WriteContext } from '../family/types';
import type { StoredPlan, StoredVisitRule } from '../schedule/storedTypes';
import type { VisitRule } from '../schedule/types';
import { RuleViolationError, type ValidationCode } from '../validation/validationCode';
import { getStoredFields } from './getStoredFields';
import { isEditedInPlaceByDefault } from './rotationVersions';

export type VisitRuleEdit = {
  /** The opened rule, or null to add one. */
  visitRuleId: string | null;
  visitRule: VisitRule;
  /** The first date that the edit affects, or null to update the rule in place. */
  appliesFrom: LocalDate | null;
};

function getVisitRule(plan: StoredPlan, visitRuleId: string): StoredVisitRule {
  const visitRule = plan.visitRules.find(({ id }) => id === visitRuleId);
  if (!visitRule) throw new Error(`visitRuleId ${visitRuleId} is not in plan ${plan.id}`);
  return visitRule;
}

function replaceVisitRule(
  plan: StoredPlan,
  visitRuleId: string,
  rows: StoredVisitRule[],
): StoredPlan {
  const visitRules = plan.visitRules.flatMap((row) => (row.id === visitRuleId ? rows : [row]));
  return { ...plan, visitRules };
}

/** The first date on or after `date` in the series of `visitRule`, or null when it has ended. */
function findNextVisitDate(visitRule: VisitRule, date: LocalDate): LocalDate | null {
  const intervalDays = visitRule.intervalWeeks * 7;
  const elapsedDays = Math.max(0, countDaysBetween(visitRule.startDate, date));
  const visitDate = addDays(
    visitRule.startDate,
    Math.ceil(elapsedDays / intervalDays) * intervalDays,
  );
  return visitDate <= (visitRule.endDate ?? MAX_DATE) ? visitDate : null;
}

/** Null means in place. */
export function getDefaultVisitAppliesFrom(
  plan: StoredPlan,
  { visitRuleId, visitRule }: Omit<VisitRuleEdit, 'appliesFrom'>,
  today: LocalDate,
): LocalDate | null {
  if (visitRuleId === null) return null;
  const opened = getVisitRule(plan, visitRuleId);
  const endsInPast = visitRule.endDate !== null && visitRule.endDate < today;
  if (endsInPast || isEditedInPlaceByDefault([plan, opened], opened, today)) return null;
  return visitRule.startDate > today ? visitRule.startDate : today;
}

/** The cross-row rule that `edit` breaks, or null. */
export function findVisitEditViolation(
  plan: StoredPlan,
  { visitRuleId, visitRule, appliesFrom }: VisitRuleEdit,
): ValidationCode | null {
  if (visitRuleId === null || appliesFrom === null) return null;
  const isAfterEnd = [getVisitRule(plan, visitRuleId), visitRule].some(
    ({ endDate }) => endDate !== null && appliesFrom > endDate,
  );
  return isAfterEnd ? 'appliesFromOutsideVersion' : null;
}

/** What remains of `visitRule` before `date`: no row when it has not begun by then. */
function keepVisitsBefore(
  visitRule: StoredVisitRule,
  date: LocalDate,
  context: WriteContext,
): StoredVisitRule[] {
  if (visitRule.startDate >= date) return [];
  if (visitRule.endDate !== null && visitRule.endDate < date) return [visitRule];
  return [updateStored(visitRule, { ...visitRule, endDate: addDays(date, -1) }, context)];
}

/** Returns `plan` itself when the edit changes nothing. */
export function applyVisitRuleEdit(
  plan: StoredPlan,
  edit: VisitRuleEdit,
  context: WriteContext,
): StoredPlan {
  const { visitRuleId, visitRule, appliesFrom } = edit;
  if (visitRuleId === null) {
    return { ...plan, visitRules: [...plan.visitRules, createStored(visitRule, context)] };
  }
  const violation = findVisitEditViolation(plan, edit);
  if (violation) {
    throw new RuleViolationError(
      violation,
      `appliesFrom ${appliesFrom} is after the rule's endDate`,
    );
  }

  const opened = getVisitRule(plan, visitRuleId);
  const openedFields = getStoredFields(opened);
  if (isEqual(visitRule, openedFields)) return plan;

  const changesOnlyEndDate = isEqual({ ...visitRule, endDate: opened.endDate }, openedFields);
  if (appliesFrom === null || changesOnlyEndDate) {
    return replaceVisitRule(plan, visitRuleId, [updateStored(opened, visitRule, context)]);
  }

  const startDate = findNextVisitDate(visitRule, appliesFrom);
  const newRows = startDate ? [createStored({ ...visitRule, startDate }, context)] : [];
  return replaceVisitRule(plan, visitRuleId, [
    ...keepVisitsBefore(opened, appliesFrom, context),
    ...newRows,
  ]);
}

/** Keeps the visits before `date`. */
export function stopVisitRule(
  plan: StoredPlan,
  visitRuleId: string,
  date: LocalDate,
  context: WriteContext,
): StoredPlan {
  return replaceVisitRule(
    plan,
    visitRuleId,
    keepVisitsBefore(getVisitRule(plan, visitRuleId), date, context),
  );
}

export function removeVisitRule(plan: StoredPlan, visitRuleId: string): StoredPlan {
  return replaceVisitRule(plan, visitRuleId, []);
}
