import type { ReactElement } from 'react';
import { PARENT_SLOTS, type ParentSlot } from '../domain/family/parentSlot';
import { Box } from './Box';
import { getParentToken } from './theme';

type ShareBarProps = { counts: Record<ParentSlot, number>; height?: number };

/** The two parents' shares as one bar. Decorative: the counts stand beside it as text. */
export function ShareBar({ counts, height = 8 }: ShareBarProps): ReactElement {
  const slots = PARENT_SLOTS.filter((slot) => counts[slot] > 0);
  return (
    <Box
      flexDirection="row"
      height={height}
      gap="xxs"
      borderRadius="full"
      backgroundColor={slots.length === 0 ? 'surfaceMuted' : 'transparent'}
    >
      {slots.map((slot) => (
        <Box
          key={slot}
          flex={counts[slot]}
          borderRadius="full"
          backgroundColor={getParentToken(slot)}
        />
      ))}
    </Box>
  );
}
