import { getTableColumns } from 'drizzle-orm';
import type { Note } from '../domain/family/types';
import { foldSearchText } from '../domain/notes/foldSearchText';
import { notesTable } from './schema/recordTables';

const { sequenceNumber, searchText, ...noteColumns } = getTableColumns(notesTable);

/** Selects a row of `notesTable` as a `Note`. */
export const NOTE_COLUMNS = noteColumns;

export function toNoteRow(note: Note): typeof notesTable.$inferInsert {
  return { ...note, searchText: foldSearchText(`${note.title}\n${note.body}`) };
}
