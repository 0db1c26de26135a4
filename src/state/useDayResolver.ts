import { useCallback } from 'react';
import type { Child } from '../domain/family/types';
import { resolveDays } from '../domain/schedule/resolveDays';
import type { DayResolver } from '../domain/schedule/types';
import { useDeviations } from './useDeviations';
import { usePlan } from './useFamily';

/** Its identity changes only when the child's plan or deviations do. */
export function useDayResolver(child: Child): DayResolver {
  const plan = usePlan(child.planId);
  const deviations = useDeviations(child.id);
  return useCallback((range) => resolveDays(plan, deviations, range), [plan, deviations]);
}
