import { getOtherParent, type ParentSlot } from '../family/parentSlot';
import type { ResolvedDay } from '../schedule/types';
import { countNights } from '../totals/countNights';

/**
 * The parent with fewer planned nights in `days`, so that most of them count as deviation days.
 * On a tie, the parent who is not planned for the first night.
 */
export function suggestActualParent(days: ResolvedDay[]): ParentSlot {
  const { planned } = countNights(days);
  if (planned.A !== planned.B) return planned.A < planned.B ? 'A' : 'B';
  const firstPlannedParent = days[0]?.plannedParent;
  return firstPlannedParent ? getOtherParent(firstPlannedParent) : 'A';
}
