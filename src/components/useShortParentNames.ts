import { abbreviateNames } from '../domain/family/abbreviateNames';
import type { ParentSlot } from '../domain/family/parentSlot';
import { useParentLabels } from './ParentsProvider';

/** The parents' names in at most `maxLength` characters each, distinct from each other. */
export function useShortParentNames(maxLength: number): Record<ParentSlot, string> {
  return abbreviateNames(useParentLabels().names, maxLength);
}
