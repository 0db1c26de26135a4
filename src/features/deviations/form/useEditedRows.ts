import { useState } from 'react';
import { isIdenticalDeviation } from '../../../domain/deviations/deviationEdits';
import type { Child } from '../../../domain/family/types';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import { useDeviations } from '../../../state/useDeviations';
import { usePlanChildren } from '../../../state/useFamily';
import { useDeviationsInRange } from './useDeviationsInRange';

/**
 * The deviation with `deviationId` and the siblings' identical ones; none for a new deviation.
 * Read once, because the rows change or vanish while the form closes.
 */
export function useEditedRows(child: Child, deviationId: string | undefined): StoredDeviation[] {
  const deviation = useDeviations(child.id).find(({ id }) => id === deviationId) ?? null;
  const candidates = useDeviationsInRange(usePlanChildren(child.planId), deviation);
  const [rows] = useState(() => {
    if (deviationId === undefined) return [];
    if (!deviation) throw new Error(`childId ${child.id} has no deviationId ${deviationId}`);
    return candidates.filter((candidate) => isIdenticalDeviation(candidate, deviation));
  });
  return rows;
}
