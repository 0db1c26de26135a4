import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../i18n/useLocalization';
import { FieldRow, type FieldProps } from '../../ui/FieldRow';
import { FONT_FAMILIES } from '../../ui/fonts';
import { IconButton } from '../../ui/IconButton';
import { TextInput } from '../../ui/TextInput';

const styles = StyleSheet.create({
  input: { width: 60, textAlign: 'center', fontFamily: FONT_FAMILIES.semibold, fontSize: 17 },
});

type NumberFieldProps = FieldProps & {
  value: number;
  /** The buttons stop at `minimum` and `maximum`. A typed number is passed on for the schema to check. */
  minimum: number;
  maximum: number;
  /** An emptied field gives 0. */
  onChange: (value: number) => void;
};

/** A non-negative integer, stepped with buttons or typed. */
export function NumberField({
  value,
  minimum,
  maximum,
  onChange,
  ...field
}: NumberFieldProps): ReactElement {
  const { t } = useLocalization();
  const [isEmptied, setIsEmptied] = useState(false);
  const { label } = field;

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setIsEmptied(digits === '');
    onChange(Number(digits));
  }

  return (
    <FieldRow {...field}>
      <IconButton
        icon={Minus}
        variant="secondary"
        label={t('common.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.min(value - 1, maximum))}
      />
      <TextInput
        label={label}
        value={isEmptied && value === 0 ? '' : String(value)}
        onChangeText={changeText}
        onBlur={() => setIsEmptied(false)}
        inputMode="numeric"
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        maxLength={4}
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        style={styles.input}
      />
      <IconButton
        icon={Plus}
        variant="secondary"
        label={t('common.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.max(value + 1, minimum))}
      />
    </FieldRow>
  );
}
