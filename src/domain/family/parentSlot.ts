export type ParentSlot = 'A' | 'B';

export const PARENT_SLOTS: readonly ParentSlot[] = ['A', 'B'];

export function getOtherParent(slot: ParentSlot): ParentSlot {
  return slot === 'A' ? 'B' : 'A';
}
