import type { ReactElement } from 'react';
import type { ParentSlot } from '../domain/family/parentSlot';
import { Box } from '../ui/Box';
import { getParentToken } from '../ui/theme';

/** Decorative: the text beside it says what it marks. */
export function ParentSwatch({ slot }: { slot: ParentSlot }): ReactElement {
  return (
    <Box
      testID={`swatch-${slot}`}
      width={14}
      height={14}
      borderRadius="small"
      backgroundColor={getParentToken(slot)}
    />
  );
}
