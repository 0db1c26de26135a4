import type { ReactElement } from 'react';
import { getDayRange } from '../../domain/dates/dateRange';
import type { LocalDate } from '../../domain/dates/types';
import { capitalizeText, type DateStyle } from '../../i18n/createFormatter';
import { useLocalization } from '../../i18n/useLocalization';
import type { FieldProps } from '../../ui/FieldRow';
import { Sheet } from '../Sheet';
import { DayPicker, type DayPickerOptions } from './DayPicker';
import { PickerField } from './PickerField';

type DateFieldProps = FieldProps &
  DayPickerOptions & {
    value: LocalDate | null;
    dateStyle?: DateStyle;
    onChange: (date: LocalDate) => void;
    onClear?: () => void;
  };

export function DateField({
  value,
  dateStyle = 'weekdayDateShort',
  onChange,
  resolveRange,
  initialView,
  initialMonth,
  ...field
}: DateFieldProps): ReactElement {
  const { formatDate } = useLocalization();
  return (
    <PickerField
      {...field}
      valueText={value && capitalizeText(formatDate(value, dateStyle))}
      renderSheet={(closeSheet) => (
        <Sheet title={field.label} onClose={closeSheet}>
          <DayPicker
            selectedRange={value === null ? null : getDayRange(value)}
            resolveRange={resolveRange}
            initialView={initialView}
            initialMonth={initialMonth}
            onDayPress={(date) => {
              onChange(date);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    />
  );
}
