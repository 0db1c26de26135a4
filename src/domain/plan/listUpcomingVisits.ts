import { getDayRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/types';
import { resolveDays } from '../schedule/resolveDays';
import type { StoredPlan } from '../schedule/storedTypes';
import type { Holiday, VisitRule } from '../schedule/types';
import { listUpcomingVisitDates } from './visitRuleForm';

/** `stay` means that the child sleeps at the visiting parent's before and after the visit. */
export type SkipReason = { type: 'holiday'; holiday: Holiday } | { type: 'stay' };

export type UpcomingVisit = { date: LocalDate; skipReason: SkipReason | null };

function getSkipReason(plan: StoredPlan, date: LocalDate): SkipReason {
  const source = resolveDays(plan, [], getDayRange(date))[0]?.source;
  return source?.type === 'holiday' ? source : { type: 'stay' };
}

/** The dates of `listUpcomingVisitDates`, together with the dates that `plan` skips. */
export function listUpcomingVisits(
  plan: StoredPlan,
  visitRule: VisitRule,
  fromDate: LocalDate,
): UpcomingVisit[] {
  const visitDates = listUpcomingVisitDates(plan, visitRule, fromDate);
  const emptyPlan = { ...plan, rotations: [], holidays: [] };
  return listUpcomingVisitDates(emptyPlan, visitRule, fromDate).map((date) => ({
    date,
    skipReason: visitDates.includes(date) ? null : getSkipReason(plan, date),
  }));
}

/** Moves `startDate` to the first date that `plan` does not skip, if there is one in 12 weeks. */
export function moveStartToFirstVisit(plan: StoredPlan, visitRule: VisitRule): VisitRule {
  const [firstDate] = listUpcomingVisitDates(plan, visitRule, visitRule.startDate);
  return { ...visitRule, startDate: firstDate ?? visitRule.startDate };
}
