import type { ReactElement } from 'react';
import type { ChoiceOption, ChoiceProps } from './ChipGroup';
import { ListCard } from './ListCard';
import { OptionRow } from './OptionRow';

export type OptionListProps<Value> = ChoiceProps<Value, ChoiceOption<Value> & { hint?: string }>;

/** One choice among the rows of a card. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.hint}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}
