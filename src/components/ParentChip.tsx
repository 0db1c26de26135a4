import type { ReactElement } from 'react';
import type { ParentSlot } from '../domain/family/parentSlot';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import { getParentToken } from '../ui/theme';
import { useShortParentNames } from './useShortParentNames';

type ParentChipProps = { slot: ParentSlot; maxNameLength?: number };

/** The parent's name, shortened to `maxNameLength`, on the parent's color. */
export function ParentChip({ slot, maxNameLength = 10 }: ParentChipProps): ReactElement {
  const names = useShortParentNames(maxNameLength);
  return (
    <Box
      flexShrink={1}
      paddingHorizontal="m"
      paddingVertical="xs"
      borderRadius="full"
      backgroundColor={getParentToken(slot)}
    >
      <Text variant="section" color="onParent" numberOfLines={1}>
        {names[slot]}
      </Text>
    </Box>
  );
}
