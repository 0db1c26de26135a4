import type { ReactElement } from 'react';
import type { FieldProps } from '../../ui/FieldRow';
import type { OptionListProps } from '../../ui/OptionList';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

/** One choice from a list that opens in a sheet. */
export function SelectField<Value>({
  hint,
  error,
  ...select
}: FieldProps & OptionListProps<Value>): ReactElement {
  const selectedOption = select.options.find((option) => option.value === select.value);
  return (
    <PickerField
      label={select.label}
      hint={hint}
      error={error}
      valueText={selectedOption?.label ?? null}
      renderSheet={(closeSheet) => <OptionSheet {...select} onClose={closeSheet} />}
    />
  );
}
