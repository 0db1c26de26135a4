import type { ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import { NightRangeField } from '../../../components/pickers/NightRangeField';
import { useErrorMessage } from '../../../components/useErrorMessage';
import type { DateRange, YearMonth } from '../../../domain/dates/types';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import type { Child } from '../../../domain/family/types';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import type { DayResolver } from '../../../domain/schedule/types';
import { Box } from '../../../ui/Box';
import { ListCard } from '../../../ui/ListCard';
import { OverlapDetails } from './OverlapDetails';
import { UncountedDaysWarning } from './UncountedDaysWarning';

type SwapRangeFieldProps = {
  label: string;
  value: DateRange | null;
  error: FieldError | undefined;
  /** The parent who has the nights after the swap. */
  actualParent: ParentSlot;
  checkedChildren: Child[];
  overlaps: StoredDeviation[];
  initialMonth?: YearMonth;
  resolveRange: DayResolver;
  onChange: (range: DateRange) => void;
};

/** One side of a swap, with its error and its warning. */
export function SwapRangeField({
  error,
  actualParent,
  checkedChildren,
  overlaps,
  ...field
}: SwapRangeFieldProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { value, resolveRange } = field;
  return (
    <Box gap="s">
      <ListCard>
        <NightRangeField {...field} error={getErrorMessage(error)} />
        {error?.message === 'deviationOverlap' && (
          <OverlapDetails checkedChildren={checkedChildren} overlaps={overlaps} />
        )}
      </ListCard>
      {value && <UncountedDaysWarning days={resolveRange(value)} actualParent={actualParent} />}
    </Box>
  );
}
