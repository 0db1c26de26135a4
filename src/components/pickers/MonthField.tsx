import type { ReactElement } from 'react';
import type { YearMonth } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import type { FieldProps } from '../../ui/FieldRow';
import { Sheet } from '../Sheet';
import { MonthPicker } from './MonthPicker';
import { PickerField } from './PickerField';

type MonthFieldProps = FieldProps & { value: YearMonth; onChange: (month: YearMonth) => void };

export function MonthField({ value, onChange, ...field }: MonthFieldProps): ReactElement {
  const { formatMonth } = useLocalization();
  return (
    <PickerField
      {...field}
      valueText={formatMonth(value)}
      renderSheet={(closeSheet) => (
        <Sheet title={field.label} onClose={closeSheet}>
          <MonthPicker
            value={value}
            onChange={(month) => {
              onChange(month);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    />
  );
}
