import type { ReactElement } from 'react';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import { Box } from '../../../ui/Box';
import { ListCard } from '../../../ui/ListCard';
import { DeviationRangeField, type DeviationRangeFieldProps } from './DeviationRangeField';
import { UncountedDaysWarning } from './UncountedDaysWarning';

type SwapRangeFieldProps = DeviationRangeFieldProps & {
  /** The parent who has the nights after the swap. */
  actualParent: ParentSlot;
};

/** One side of a swap, with its error or else its warning. */
export function SwapRangeField({ actualParent, ...field }: SwapRangeFieldProps): ReactElement {
  const { value, error, overlaps, resolveRange } = field;
  const hasError = error !== undefined || overlaps.length > 0;
  return (
    <Box gap="s">
      <ListCard>
        <DeviationRangeField {...field} />
      </ListCard>
      {value && !hasError && (
        <UncountedDaysWarning days={resolveRange(value)} actualParent={actualParent} />
      )}
    </Box>
  );
}
