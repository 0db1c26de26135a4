import { inArray, type SQL } from 'drizzle-orm';
import type { Database } from './Database';
import { rewriteNoteTables } from './rewriteNoteTables';
import { snapshotDraftsTable, snapshotNotesTable } from './schema/backupTables';
import { notesTable } from './schema/recordTables';

/**
 * Deletes the notes that match `condition`, their drafts, and their copies in snapshots, so that
 * none of their text stays in the database file. Call inside a transaction.
 */
export function deleteNotes(transaction: Database, condition: SQL): void {
  const noteIds = transaction.select({ id: notesTable.id }).from(notesTable).where(condition);
  for (const table of [snapshotNotesTable, snapshotDraftsTable]) {
    transaction.delete(table).where(inArray(table.noteId, noteIds)).run();
  }
  transaction.delete(notesTable).where(condition).run();
  rewriteNoteTables(transaction);
}
