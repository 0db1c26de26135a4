import type { ReactElement } from 'react';
import { PARENT_SLOTS, type ParentSlot } from '../domain/family/parentSlot';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldRow, type FieldProps } from '../ui/FieldRow';
import { useParentLabels } from './ParentsProvider';

type ParentFieldProps = FieldProps & { value: ParentSlot; onChange: (slot: ParentSlot) => void };

/** A choice between the two parents, by name. */
export function ParentField({ value, onChange, ...field }: ParentFieldProps): ReactElement {
  const { names } = useParentLabels();
  const options = PARENT_SLOTS.map((slot) => ({ value: slot, label: names[slot], parent: slot }));
  return (
    <FieldRow {...field}>
      <ChipGroup label={field.label} options={options} value={value} onChange={onChange} />
    </FieldRow>
  );
}
