import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { useConfirmation } from '../../components/useConfirmation';
import type { Note } from '../../domain/family/types';
import { useLocalization } from '../../i18n/useLocalization';
import { Banner } from '../../ui/Banner';
import { NoteHistory } from './NoteHistory';
import { NoteInputs } from './NoteInputs';
import { useNoteEditor, type NoteFormParams } from './useNoteEditor';

export function NoteFormScreen({
  route,
}: StaticScreenProps<NoteFormParams | undefined>): ReactElement {
  const { t, formatDate } = useLocalization();
  const requestConfirmation = useConfirmation();
  const { form, note, isDraftRecovered, saveFields, removeNote, discardInput } = useNoteEditor(
    route.params ?? {},
  );

  async function confirmDeletion({ id, date }: Note): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('notes.form.deleteTitle'),
      message: t('notes.form.deleteMessage', { date: formatDate(date, 'date') }),
    });
    return isConfirmed && removeNote(id);
  }

  return (
    <FormScreen
      title={note ? t('notes.form.editTitle') : t('notes.add')}
      form={form}
      onSave={saveFields}
      hasUnsavedInput={isDraftRecovered}
      onDiscard={discardInput}
      deleteAction={
        note ? { label: t('notes.form.delete'), onPress: () => confirmDeletion(note) } : undefined
      }
    >
      {isDraftRecovered && (
        <Banner
          tone="warning"
          message={t(note ? 'notes.form.recoveredEdit' : 'notes.form.recovered')}
        />
      )}
      <NoteInputs form={form} shouldFocusBody={!note && !isDraftRecovered} />
      {note && <NoteHistory note={note} />}
    </FormScreen>
  );
}
