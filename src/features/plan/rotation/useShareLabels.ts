import { useMemo } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import { getCycleShares } from '../../../domain/rotation/cycleOperations';
import type { RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';

/** `A` and `B` read "Alex 57%"; `ratio` reads "57 / 43". */
export function useShareLabels(cycle: RotationCycle): Record<ParentSlot | 'ratio', string> {
  const { t } = useLocalization();
  const { names } = useParentLabels();
  const shares = useMemo(() => getCycleShares(cycle), [cycle]);
  return {
    A: t('rotation.share', { name: names.A, percent: shares.A }),
    B: t('rotation.share', { name: names.B, percent: shares.B }),
    ratio: `${shares.A} / ${shares.B}`,
  };
}
