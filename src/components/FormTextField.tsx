import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { countCharacters } from '../domain/validation/fieldSchemas';
import { useLocalization } from '../i18n/useLocalization';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useErrorMessage } from './useErrorMessage';

const COUNTER_THRESHOLD = 0.8;

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Shows a counter near this limit. Longer text is kept, and the schema rejects it. */
  characterLimit?: number;
};

/** A `TextField` bound to a form value and its validation message. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  characterLimit = Infinity,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { formatNumber } = useLocalization();
  const getErrorMessage = useErrorMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const characterCount = countCharacters(value);
  const isNearLimit = characterCount >= characterLimit * COUNTER_THRESHOLD;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getErrorMessage(fieldState.error)}
      counter={
        isNearLimit
          ? `${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`
          : undefined
      }
      {...props}
    />
  );
}
