import type { ReactElement } from 'react';
import type { ParentSlot } from '../domain/family/parentSlot';
import { Chip } from './Chip';
import { Row } from './Row';

export type ChoiceOption<Value> = { value: Value; label: string };

export type ChoiceProps<Value, Option = ChoiceOption<Value>> = {
  label: string;
  options: readonly Option[];
  value: Value;
  onChange: (value: Value) => void;
};

export type ChipGroupProps<Value> = ChoiceProps<
  Value,
  ChoiceOption<Value> & { parent?: ParentSlot }
>;

/** One choice among a few wrapping chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} flexWrap="wrap" flexShrink={1} rowGap="none">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          text={option.label}
          parent={option.parent}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
