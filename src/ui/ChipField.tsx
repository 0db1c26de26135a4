import type { ReactElement } from 'react';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { FieldRow, type FieldProps } from './FieldRow';

/** A row of a `ListCard` whose control is a `ChipGroup`. */
export function ChipField<Value>({
  hint,
  error,
  ...group
}: FieldProps & ChipGroupProps<Value>): ReactElement {
  return (
    <FieldRow label={group.label} hint={hint} error={error}>
      <ChipGroup {...group} />
    </FieldRow>
  );
}
