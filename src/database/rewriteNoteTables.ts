import { getTableName, sql } from 'drizzle-orm';
import type { Database } from './Database';
import { snapshotDraftsTable, snapshotNotesTable } from './schema/backupTables';
import { noteDraftsTable, notesTable } from './schema/recordTables';

/** Every table with note text. A referenced table comes before the table that references it. */
const NOTE_TABLES = [notesTable, noteDraftsTable, snapshotNotesTable, snapshotDraftsTable];

/**
 * Removes what is left of deleted notes in the file. `secure_delete` zeroes a deleted row, but not
 * the stale copies that SQLite leaves in a page when it moves rows between pages. Emptying a table
 * zeroes all its pages. VACUUM would do the same, but cannot be part of the deleting transaction.
 * The temporary tables are in memory on the phone. Call inside a transaction.
 */
export function rewriteNoteTables(transaction: Database): void {
  const copies = NOTE_TABLES.map((table) => ({
    table,
    copy: sql.identifier(`${getTableName(table)}_copy`),
  }));
  // Every table is copied first, because emptying `notes` cascades to `note_drafts`.
  for (const { table, copy } of copies) {
    transaction.run(sql`CREATE TEMP TABLE ${copy} AS SELECT * FROM ${table}`);
  }
  for (const { table, copy } of copies) {
    transaction.delete(table).run();
    transaction.run(sql`INSERT INTO ${table} SELECT * FROM ${copy}`);
    transaction.run(sql`DROP TABLE ${copy}`);
  }
}
