import { eq, isNull, type SQL } from 'drizzle-orm';
import type { NoteFields } from '../../domain/family/types';
import type { Database } from '../Database';
import { noteDraftsTable } from '../schema/recordTables';

/** Unsaved editor input. Each note has at most one; `noteId` is null for the one new note. */
export type NoteDraft = NoteFields & { noteId: string | null };

export function listNoteDrafts(database: Database): NoteDraft[] {
  return database.select().from(noteDraftsTable).all();
}

export function getNoteDraft(database: Database, noteId: string | null): NoteDraft | null {
  return database.select().from(noteDraftsTable).where(matchDraft(noteId)).get() ?? null;
}

export function saveNoteDraft(database: Database, draft: NoteDraft): void {
  database.transaction((transaction) => {
    deleteNoteDraft(transaction, draft.noteId);
    transaction.insert(noteDraftsTable).values(draft).run();
  });
}

export function deleteNoteDraft(database: Database, noteId: string | null): void {
  database.delete(noteDraftsTable).where(matchDraft(noteId)).run();
}

function matchDraft(noteId: string | null): SQL {
  return noteId === null ? isNull(noteDraftsTable.noteId) : eq(noteDraftsTable.noteId, noteId);
}
