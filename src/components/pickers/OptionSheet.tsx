import type { ReactElement } from 'react';
import { useServices } from '../../services';
import type { ChoiceOption, ChoiceProps } from '../../ui/ChipGroup';
import { ListCard } from '../../ui/ListCard';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../Sheet';

export type SelectProps<Value> = ChoiceProps<Value, ChoiceOption<Value> & { hint?: string }>;

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactElement {
  const { playHaptic } = useServices();

  function selectOption(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.hint}
            isChecked={option.value === value}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
