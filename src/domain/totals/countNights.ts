import type { ParentSlot } from '../family/parentSlot';
import type { ResolvedDay } from '../schedule/types';

export type ParentCounts = Record<ParentSlot, number>;
export type NightCounts = { planned: ParentCounts; effective: ParentCounts };

export function countNights(days: ResolvedDay[]): NightCounts {
  const planned = { A: 0, B: 0 };
  const effective = { A: 0, B: 0 };
  for (const { plannedParent, effectiveParent } of days) {
    if (plannedParent) planned[plannedParent] += 1;
    if (effectiveParent) effective[effectiveParent] += 1;
  }
  return { planned, effective };
}
