import type { ReactElement } from 'react';
import { PARENT_SLOTS, type ParentSlot } from '../domain/family/parentSlot';
import { ChipField } from '../ui/ChipField';
import type { FieldProps } from '../ui/FieldRow';
import { useParentLabels } from './ParentsProvider';

type ParentFieldProps = FieldProps & { value: ParentSlot; onChange: (slot: ParentSlot) => void };

/** A choice between the two parents, by name. */
export function ParentField(props: ParentFieldProps): ReactElement {
  const { names } = useParentLabels();
  const options = PARENT_SLOTS.map((slot) => ({ value: slot, label: names[slot], parent: slot }));
  return <ChipField {...props} options={options} />;
}
