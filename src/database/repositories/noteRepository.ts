import { and, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { DateRange, LocalDate } from '../../domain/dates/types';
import type { Note } from '../../domain/family/types';
import { listSearchWords } from '../../domain/notes/foldSearchText';
import type { Database } from '../Database';
import { deleteNotes } from '../deleteNotes';
import { NOTE_COLUMNS, toNoteRow } from '../noteRows';
import { runRecordedWrite } from '../runRecordedWrite';
import { notesTable } from '../schema/recordTables';
import { deleteNoteDraft } from './noteDraftRepository';

export type NoteQuery = {
  childId: string;
  /** A note matches when it contains every word, ignoring case and accents. Empty matches all. */
  searchText: string;
  offset: number;
  limit: number;
};

/** One page, newest first. */
export function listNotes(database: Database, query: NoteQuery): Note[] {
  const searchWords = listSearchWords(query.searchText);
  const wordConditions = searchWords.map((word) => sql`instr(${notesTable.searchText}, ${word})`);
  return database
    .select(NOTE_COLUMNS)
    .from(notesTable)
    .where(and(eq(notesTable.childId, query.childId), ...wordConditions))
    .orderBy(desc(notesTable.date), desc(notesTable.sequenceNumber))
    .limit(query.limit)
    .offset(query.offset)
    .all();
}

/** Oldest first. */
export function listNotesInRange(database: Database, childId: string, range: DateRange): Note[] {
  return database
    .select(NOTE_COLUMNS)
    .from(notesTable)
    .where(matchRange(childId, range))
    .orderBy(notesTable.date, notesTable.sequenceNumber)
    .all();
}

/** Has no entry for a date without notes. */
export function countNotesByDate(
  database: Database,
  childId: string,
  range: DateRange,
): Map<LocalDate, number> {
  const rows = database
    .select({ date: notesTable.date, noteCount: count() })
    .from(notesTable)
    .where(matchRange(childId, range))
    .groupBy(notesTable.date)
    .all();
  return new Map(rows.map(({ date, noteCount }) => [date, noteCount]));
}

export function getNote(database: Database, noteId: string): Note | null {
  return (
    database.select(NOTE_COLUMNS).from(notesTable).where(eq(notesTable.id, noteId)).get() ?? null
  );
}

/** Inserts or updates `note`, and deletes the draft that it was written in. */
export function saveNote(database: Database, note: Note): void {
  const row = toNoteRow(note);
  runRecordedWrite(database, (transaction) => {
    const isNew = getNote(transaction, note.id) === null;
    transaction
      .insert(notesTable)
      .values(row)
      .onConflictDoUpdate({ target: notesTable.id, set: row })
      .run();
    deleteNoteDraft(transaction, isNew ? null : note.id);
  });
}

export function deleteNote(database: Database, noteId: string): void {
  runRecordedWrite(database, (transaction) => deleteNotes(transaction, eq(notesTable.id, noteId)));
}

function matchRange(childId: string, range: DateRange): SQL | undefined {
  return and(
    eq(notesTable.childId, childId),
    between(notesTable.date, range.startDate, range.endDate),
  );
}
