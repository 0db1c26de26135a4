import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { findDraftViolation, type RotationDraft } from '../../../domain/rotation/rotationDraft';
import type { DraftProps } from './draftProps';

type DraftValues = { draft: RotationDraft };

/** A form whose one field is the whole draft, because each edit can change several of its keys. */
export function useDraftForm(
  initialDraft: RotationDraft,
): DraftProps & { form: UseFormReturn<DraftValues> } {
  const form = useForm<DraftValues>({ defaultValues: { draft: initialDraft } });
  const { field } = useController({
    control: form.control,
    name: 'draft',
    rules: { validate: (draft) => findDraftViolation(draft) ?? true },
  });
  return { form, draft: field.value, onChange: field.onChange };
}
