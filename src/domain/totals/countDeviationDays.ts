import type { ResolvedDay } from '../schedule/types';
import { countNights, type ParentCounts } from './countNights';

/** Days on which each parent had the child against the plan. `net` is `A` minus `B`. */
export type DeviationDayCounts = ParentCounts & { net: number };

export function countDeviationDays(days: ResolvedDay[]): DeviationDayCounts {
  const { A, B } = countNights(days.filter((day) => day.isDeviation)).effective;
  return { A, B, net: A - B };
}
