import type { ReactElement } from 'react';
import type { ParentSlot } from '../domain/family/parentSlot';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import { getParentToken } from '../ui/theme';
import { useParentLabels } from './ParentsProvider';

/** Decorative: the parent's name stands beside it as text. */
export function ParentAvatar({
  slot,
  size = 36,
}: {
  slot: ParentSlot;
  size?: number;
}): ReactElement {
  const { initials } = useParentLabels();
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      borderRadius="full"
      backgroundColor={getParentToken(slot)}
      alignItems="center"
      justifyContent="center"
    >
      <Text
        variant="heading"
        color="onParent"
        fontSize={size * 0.42}
        lineHeight={size * 0.6}
        allowFontScaling={false}
      >
        {initials[slot]}
      </Text>
    </Box>
  );
}
