import { useMemo } from 'react';
import { useShortParentNames } from '../../../components/useShortParentNames';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import { getCycleShares } from '../../../domain/rotation/cycleOperations';
import type { RotationCycle } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';

const MAX_NAME_LENGTH = 20;

/** `A` and `B` read "Alex 57%"; `ratio` reads "57 / 43". */
export function useShareLabels(cycle: RotationCycle): Record<ParentSlot | 'ratio', string> {
  const { t } = useLocalization();
  const names = useShortParentNames(MAX_NAME_LENGTH);
  const shares = useMemo(() => getCycleShares(cycle), [cycle]);
  return {
    A: t('rotation.share', { name: names.A, percent: shares.A }),
    B: t('rotation.share', { name: names.B, percent: shares.B }),
    ratio: `${shares.A} / ${shares.B}`,
  };
}
