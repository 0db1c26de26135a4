import type { ReactElement } from 'react';
import type { ParentSlot } from '../domain/family/parentSlot';
import { Avatar } from '../ui/Avatar';
import { getParentToken } from '../ui/theme';
import { useParentLabels } from './ParentsProvider';

export function ParentAvatar({ slot, size }: { slot: ParentSlot; size?: number }): ReactElement {
  const { initials } = useParentLabels();
  return (
    <Avatar
      initials={initials[slot]}
      size={size}
      backgroundColor={getParentToken(slot)}
      color="onParent"
    />
  );
}
