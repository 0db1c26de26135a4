import { PARENT_SLOTS, type ParentSlot } from '../../domain/family/parentSlot';
import type { ParentCounts } from '../../domain/totals/countNights';
import type { Localization } from '../../i18n/createLocalization';

/** "Alex 16 nights, Sam 15 nights", for screen readers. */
export function describeParentNights(
  { t }: Localization,
  names: Record<ParentSlot, string>,
  counts: ParentCounts,
): string {
  return PARENT_SLOTS.map(
    (slot) => `${names[slot]} ${t('common.nights', { count: counts[slot] })}`,
  ).join(', ');
}
