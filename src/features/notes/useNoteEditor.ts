import { arktypeResolver } from '@hookform/resolvers/arktype';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getNoteDraft } from '../../database/repositories/noteDraftRepository';
import { deleteNote, getNote, saveNote } from '../../database/repositories/noteRepository';
import type { LocalDate } from '../../domain/dates/types';
import { createStored, updateStored } from '../../domain/family/stored';
import type { Note, NoteFields } from '../../domain/family/types';
import { noteSchema } from '../../domain/validation/recordSchemas';
import { useToday } from '../../state/useClock';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';
import { useUpdatePreferences } from '../../state/usePreferences';
import { useRequiredChild } from '../../state/useSelectedChild';
import { useWrite } from '../../state/useWrite';
import { NOTE_DRAFT_QUERY_KEY, useNoteDraftWriter } from './useNoteDraftWriter';

/** Without `noteId` the form writes a new note, dated `date` or today. */
export type NoteFormParams = { noteId?: string; date?: LocalDate };

type NoteEditor = {
  form: UseFormReturn<NoteFields>;
  /** The stored note as it was when the form opened, or null for a new note. */
  note: Note | null;
  isDraftRecovered: boolean;
  saveFields: (fields: NoteFields) => boolean;
  removeNote: (noteId: string) => boolean;
  discardInput: () => void;
};

function getNoteFields({ childId, date, title, body }: NoteFields): NoteFields {
  return { childId, date, title, body };
}

/** The note form's state and writes. A stored draft is always loaded, so it cannot be overwritten unseen. */
export function useNoteEditor({ noteId, date }: NoteFormParams): NoteEditor {
  const write = useWrite();
  const updatePreferences = useUpdatePreferences();
  const selectedChild = useRequiredChild();
  const today = useToday();
  const storedRows = useDatabaseQuery([...NOTE_DRAFT_QUERY_KEY, noteId], (database) => ({
    note: noteId === undefined ? null : getNote(database, noteId),
    draft: getNoteDraft(database, noteId ?? null),
  }));
  const [{ note, draft }] = useState(storedRows);
  const emptyFields = { childId: selectedChild.id, date: date ?? today, title: '', body: '' };
  const [defaultValues] = useState(getNoteFields(draft ?? note ?? emptyFields));
  const form = useForm<NoteFields>({ resolver: arktypeResolver(noteSchema), defaultValues });
  const { flushDraft, deleteDraft, stopWriting } = useNoteDraftWriter(form, note);

  function storeFields(fields: NoteFields): boolean {
    if (note && isEqual(fields, getNoteFields(note))) return deleteDraft();
    // Flushing first keeps the text if the save fails.
    flushDraft();
    return write((database, context) =>
      saveNote(
        database,
        note ? updateStored(note, fields, context) : createStored(fields, context),
      ),
    );
  }

  function saveFields(fields: NoteFields): boolean {
    if (!storeFields(fields)) return false;
    stopWriting();
    // Otherwise the list that the form returns to would not contain the note.
    if (fields.childId !== selectedChild.id) updatePreferences({ selectedChildId: fields.childId });
    return true;
  }

  function removeNote(removedNoteId: string): boolean {
    const isDeleted = write((database) => deleteNote(database, removedNoteId));
    if (isDeleted) stopWriting();
    return isDeleted;
  }

  function discardInput(): void {
    deleteDraft();
    stopWriting();
  }

  return { form, note, isDraftRecovered: draft !== null, saveFields, removeNote, discardInput };
}
