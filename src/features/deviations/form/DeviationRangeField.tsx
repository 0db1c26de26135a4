import type { ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import { NightRangeField } from '../../../components/pickers/NightRangeField';
import { useErrorMessage } from '../../../components/useErrorMessage';
import type { DateRange, YearMonth } from '../../../domain/dates/types';
import type { Child } from '../../../domain/family/types';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import type { DayResolver } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { OverlapDetails } from './OverlapDetails';

export type DeviationRangeFieldProps = {
  label: string;
  value: DateRange | null;
  error: FieldError | undefined;
  checkedChildren: Child[];
  /** The stored deviations of `checkedChildren` that `value` overlaps. */
  overlaps: StoredDeviation[];
  initialMonth?: YearMonth;
  resolveRange: DayResolver;
  onChange: (range: DateRange) => void;
};

/** The nights of one deviation. Shows an overlap before Save, which would reject it. */
export function DeviationRangeField({
  error,
  checkedChildren,
  overlaps,
  ...field
}: DeviationRangeFieldProps): ReactElement {
  const { t } = useLocalization();
  const getErrorMessage = useErrorMessage();
  const overlapMessage = overlaps.length > 0 ? t('validation.deviationOverlap') : undefined;
  return (
    <>
      <NightRangeField {...field} error={getErrorMessage(error) ?? overlapMessage} />
      {overlaps.length > 0 && (
        <OverlapDetails checkedChildren={checkedChildren} overlaps={overlaps} />
      )}
    </>
  );
}
