import { useState, type ReactElement, type ReactNode } from 'react';
import { useLocalization } from '../../i18n/useLocalization';
import { Chip } from '../../ui/Chip';
import { FieldRow, type FieldProps } from '../../ui/FieldRow';
import { joinLabels } from '../../ui/joinTexts';
import { ClearButton } from './ClearButton';

type PickerFieldProps = FieldProps & {
  /** Null while the field has no value. */
  valueText: string | null;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
  renderSheet: (closeSheet: () => void) => ReactNode;
};

/** A row whose value is a button, labeled "<label>, <value>", that opens a sheet. */
export function PickerField({
  valueText,
  onClear,
  renderSheet,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? t('common.notSet');
  return (
    <>
      <FieldRow {...field}>
        <Chip text={text} label={joinLabels(field.label, text)} onPress={() => setIsOpen(true)} />
        {onClear && valueText !== null && <ClearButton label={field.label} onPress={onClear} />}
      </FieldRow>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
