import { addDays } from '../dates/localDate';
import type { LocalDate } from '../dates/types';
import { getWeekStart, WEDNESDAY } from '../dates/weeks';
import { getCycleShares } from '../rotation/cycleOperations';
import { resolveDays } from '../schedule/resolveDays';
import type { StoredPlan } from '../schedule/storedTypes';
import type { VisitRule } from '../schedule/types';
import { findVersionOn } from './rotationVersions';

const PREVIEW_DAY_COUNT = 12 * 7;

/** Each Wednesday evening from today on, with the parent who has fewer nights. */
export function createDefaultVisitRule(plan: StoredPlan, today: LocalDate): VisitRule {
  const rotation = findVersionOn(plan, today)?.rotation;
  return {
    parent: rotation && getCycleShares(rotation).A < 50 ? 'A' : 'B',
    startDate: getWeekStart(addDays(today, 6), WEDNESDAY),
    endDate: null,
    intervalWeeks: 1,
    startTime: '17:00',
    endTime: '19:00',
  };
}

/** The visits that `visitRule` gives in the 12 weeks from `date`, or from its later start. */
export function listUpcomingVisitDates(
  plan: StoredPlan,
  visitRule: VisitRule,
  date: LocalDate,
): LocalDate[] {
  const startDate = visitRule.startDate > date ? visitRule.startDate : date;
  const range = { startDate, endDate: addDays(startDate, PREVIEW_DAY_COUNT - 1) };
  const holidays = plan.holidays.map((holiday) => ({
    ...holiday,
    rules: holiday.rules.filter((rule) => rule.visitTimes === null),
  }));
  return resolveDays({ ...plan, holidays, visitRules: [visitRule] }, [], range)
    .filter((day) => day.visits.length > 0)
    .map((day) => day.date);
}
