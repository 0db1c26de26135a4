import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { ChildSelectField } from '../../components/pickers/ChildSelectField';
import { DateField } from '../../components/pickers/DateField';
import { useErrorMessage } from '../../components/useErrorMessage';
import type { NoteFields } from '../../domain/family/types';
import { MAX_NOTE_BODY_LENGTH, MAX_NOTE_TITLE_LENGTH } from '../../domain/validation/recordSchemas';
import { useLocalization } from '../../i18n/useLocalization';
import { useDayResolver } from '../../state/useDayResolver';
import { useFamily } from '../../state/useFamily';
import { useRequiredChild } from '../../state/useSelectedChild';
import { Card } from '../../ui/Card';
import { ListCard } from '../../ui/ListCard';

const BODY_MIN_HEIGHT = 200;

type NoteInputsProps = { form: UseFormReturn<NoteFields>; shouldFocusBody: boolean };

export function NoteInputs({ form, shouldFocusBody }: NoteInputsProps): ReactElement {
  const { t } = useLocalization();
  const getErrorMessage = useErrorMessage();
  const { children } = useFamily();
  const selectedChild = useRequiredChild();
  const { control } = form;
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: childField } = useController({ control, name: 'childId' });
  const resolveRange = useDayResolver(
    children.find(({ id }) => id === childField.value) ?? selectedChild,
  );

  return (
    <>
      <ListCard>
        <DateField
          label={t('notes.form.date')}
          value={dateField.value}
          resolveRange={resolveRange}
          error={getErrorMessage(dateState.error)}
          onChange={dateField.onChange}
        />
        {children.length > 1 && (
          <ChildSelectField value={childField.value} onChange={childField.onChange} />
        )}
      </ListCard>
      <Card padding="m">
        <FormTextField
          control={control}
          name="title"
          label={t('common.optionalLabel', { label: t('notes.form.title') })}
          characterLimit={MAX_NOTE_TITLE_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <FormTextField
          control={control}
          name="body"
          label={t('notes.form.body')}
          characterLimit={MAX_NOTE_BODY_LENGTH}
          autoFocus={shouldFocusBody}
          multiline
          scrollEnabled={false}
          minHeight={BODY_MIN_HEIGHT}
        />
      </Card>
    </>
  );
}
