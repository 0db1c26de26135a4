import { resolveDays } from '../../src/domain/schedule/resolveDays';
import type { Deviation, Plan, ResolvedDay } from '../../src/domain/schedule/types';

export function resolveRange(
  plan: Plan,
  startDate: string,
  endDate: string,
  deviations: Deviation[] = [],
): ResolvedDay[] {
  return resolveDays(plan, deviations, { startDate, endDate });
}

export function resolveDate(
  plan: Plan,
  date: string,
  deviations: Deviation[] = [],
): ResolvedDay | undefined {
  return resolveRange(plan, date, date, deviations)[0];
}

/** One letter for each effective parent, and `-` for a date without one. */
export function resolveNights(
  plan: Plan,
  startDate: string,
  endDate: string,
  deviations: Deviation[] = [],
): string {
  const days = resolveRange(plan, startDate, endDate, deviations);
  return days.map((day) => day.effectiveParent ?? '-').join('');
}
