import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { deleteNoteDraft, saveNoteDraft } from '../../database/repositories/noteDraftRepository';
import type { Note, NoteFields } from '../../domain/family/types';
import { useWrite } from '../../state/useWrite';

export const NOTE_DRAFT_QUERY_KEY = ['noteDraft'] as const;

/** A throttle: with a debounce, uninterrupted typing or dictation would never be stored. */
const WRITE_INTERVAL_MS = 700;

type NoteDraftWriter = {
  /** Stores input that is still waiting for the next write. */
  flushDraft: () => void;
  /** Returns true when no draft is left. */
  deleteDraft: () => boolean;
  /** Ignores further input, so that a closing form cannot store a draft again. */
  stopWriting: () => void;
};

/** Keeps the form's unsaved text in the database. `note` is null for a new note. */
export function useNoteDraftWriter(
  form: UseFormReturn<NoteFields>,
  note: Note | null,
): NoteDraftWriter {
  const write = useWrite();
  const noteId = note?.id ?? null;
  const pendingFieldsRef = useRef<NoteFields | null>(null);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStoppedRef = useRef(false);

  function flushDraft(): void {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = undefined;
    const fields = pendingFieldsRef.current;
    if (!fields) return;
    const isStored = write((database) => saveNoteDraft(database, { ...fields, noteId }), {
      queryKey: NOTE_DRAFT_QUERY_KEY,
    });
    if (isStored) pendingFieldsRef.current = null;
  }

  function deleteDraft(): boolean {
    pendingFieldsRef.current = null;
    return write((database) => deleteNoteDraft(database, noteId), {
      queryKey: NOTE_DRAFT_QUERY_KEY,
    });
  }

  function stopWriting(): void {
    pendingFieldsRef.current = null;
    isStoppedRef.current = true;
  }

  const handleInput = useEffectEvent((fields: NoteFields) => {
    if (isStoppedRef.current) return;
    const hasUnsavedText =
      fields.title !== (note?.title ?? '') || fields.body !== (note?.body ?? '');
    if (!hasUnsavedText) {
      // Not throttled: Cancel now closes the form without a discard step.
      deleteDraft();
      return;
    }
    pendingFieldsRef.current = fields;
    timeoutRef.current ??= setTimeout(flushDraft, WRITE_INTERVAL_MS);
  });
  const handleAppStateChange = useEffectEvent(flushDraft);

  useEffect(() => {
    const inputSubscription = form.watch(() => handleInput(form.getValues()));
    // Timers stop in the background, and the system can kill the app there without notice.
    const appStateSubscription = AppState.addEventListener('change', () => handleAppStateChange());
    return () => {
      inputSubscription.unsubscribe();
      appStateSubscription.remove();
      clearTimeout(timeoutRef.current);
    };
  }, [form]);

  return { flushDraft, deleteDraft, stopWriting };
}
