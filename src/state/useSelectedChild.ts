import type { Child } from '../domain/family/types';
import { useFamily } from './useFamily';

/** The child that all tabs show. Null when the family has no child. */
export function useSelectedChild(): Child | null {
  const { children, preferences } = useFamily();
  return children.find(({ id }) => id === preferences.selectedChildId) ?? children[0] ?? null;
}

/** For screens that can only be opened while the family has a child. */
export function useRequiredChild(): Child {
  const child = useSelectedChild();
  if (!child) throw new Error('useRequiredChild was called while the family has no child');
  return child;
}
