import type { ReactElement } from 'react';
import type { DateRange } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import type { DayPickerOptions } from './DayPicker';
import { NightRangeSheet } from './NightRangeSheet';
import { PickerField } from './PickerField';

type NightRangeFieldProps = DayPickerOptions & {
  label: string;
  error?: string;
  value: DateRange | null;
  onChange: (range: DateRange) => void;
};

/** A range of nights, explained below the field as "2 nights, back on Sunday 16 May". */
export function NightRangeField({
  label,
  error,
  ...sheetProps
}: NightRangeFieldProps): ReactElement {
  const { formatDateRange, formatStay } = useLocalization();
  const { value } = sheetProps;
  return (
    <PickerField
      label={label}
      error={error}
      hint={value ? formatStay(value) : undefined}
      valueText={value && formatDateRange(value, 'dateShort')}
      renderSheet={(closeSheet) => (
        <NightRangeSheet title={label} onClose={closeSheet} {...sheetProps} />
      )}
    />
  );
}
