import type { ReactElement } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import type { ResolvedDay } from '../../../domain/schedule/types';
import { countNights } from '../../../domain/totals/countNights';
import { useLocalization } from '../../../i18n/useLocalization';
import { Banner } from '../../../ui/Banner';
import { useAnnouncement } from '../../../ui/useAnnouncement';

type UncountedDaysWarningProps = { days: ResolvedDay[]; actualParent: ParentSlot };

/** Renders nothing unless some of `days` are already planned for `actualParent`. */
export function UncountedDaysWarning({
  days,
  actualParent,
}: UncountedDaysWarningProps): ReactElement | null {
  const { t } = useLocalization();
  const { names } = useParentLabels();
  const count = countNights(days).planned[actualParent];
  const message = t('deviations.planned.uncounted', { count, name: names[actualParent] });
  useAnnouncement(count > 0 ? message : undefined);
  return count > 0 ? <Banner tone="warning" message={message} /> : null;
}
