import { desc, eq } from 'drizzle-orm';
import { summarizeFamilyData, type FamilySummary } from '../../domain/backup/summarizeFamilyData';
import type { Timestamp } from '../../domain/dates/types';
import { countRows } from '../countRows';
import type { Database } from '../Database';
import { insertRows } from '../insertRows';
import { readAllData } from '../readAllData';
import { replaceAllData } from '../replaceAllData';
import { rewriteNoteTables } from '../rewriteNoteTables';
import { snapshotDraftsTable, snapshotNotesTable, snapshotsTable } from '../schema/backupTables';
import { noteDraftsTable } from '../schema/recordTables';
import { getBackupStatus, updateBackupStatus } from './backupStatusRepository';
import { listNoteDrafts } from './noteDraftRepository';

/** The operation that replaced the snapshot's data. */
export type SnapshotReason = (typeof snapshotsTable.$inferSelect)['reason'];

export type Snapshot = {
  id: number;
  createdAt: Timestamp;
  reason: SnapshotReason;
  summary: FamilySummary;
};

/** Newest first. */
export function listSnapshots(database: Database): Snapshot[] {
  const rows = database.select().from(snapshotsTable).orderBy(desc(snapshotsTable.id)).all();
  return rows.map(({ id, createdAt, reason, data }) => {
    const noteCount = countRows(
      database,
      snapshotNotesTable,
      eq(snapshotNotesTable.snapshotId, id),
    );
    const summary = { ...summarizeFamilyData({ ...data, notes: [] }), noteCount };
    return { id, createdAt, reason, summary };
  });
}

/** Copies the current data and drafts. Does nothing before setup. Call inside a transaction. */
export function insertSnapshot(
  transaction: Database,
  reason: SnapshotReason,
  createdAt: Timestamp,
): void {
  const familyData = readAllData(transaction);
  if (!familyData) return;
  const { notes, ...data } = familyData;
  const { snapshotId } = transaction
    .insert(snapshotsTable)
    .values({ createdAt, reason, data, ...getBackupStatus(transaction) })
    .returning({ snapshotId: snapshotsTable.id })
    .get();
  insertRows(
    transaction,
    snapshotNotesTable,
    notes.map((note) => ({ snapshotId, noteId: note.id, note })),
  );
  insertRows(
    transaction,
    snapshotDraftsTable,
    listNoteDrafts(transaction).map((draft) => ({ snapshotId, noteId: draft.noteId, draft })),
  );
}

/** Exchanges the current data with a snapshot's, so edits made since a restore are not lost. */
export function restoreSnapshot(
  database: Database,
  snapshotId: number,
  timestamp: Timestamp,
): void {
  database.transaction((transaction) => {
    const snapshot = transaction
      .select()
      .from(snapshotsTable)
      .where(eq(snapshotsTable.id, snapshotId))
      .get();
    if (!snapshot) throw new Error(`no snapshot has snapshotId ${snapshotId}`);
    const { data, lastBackupAt, hasChanges } = snapshot;
    const notes = transaction
      .select()
      .from(snapshotNotesTable)
      .where(eq(snapshotNotesTable.snapshotId, snapshotId))
      .orderBy(snapshotNotesTable.sequenceNumber)
      .all()
      .map((row) => row.note);
    const drafts = transaction
      .select()
      .from(snapshotDraftsTable)
      .where(eq(snapshotDraftsTable.snapshotId, snapshotId))
      .all()
      .map((row) => row.draft);

    transaction.delete(snapshotsTable).where(eq(snapshotsTable.id, snapshotId)).run();
    insertSnapshot(transaction, snapshot.reason === 'restore' ? 'undo' : 'restore', timestamp);
    replaceAllData(transaction, { ...data, notes });
    insertRows(transaction, noteDraftsTable, drafts);
    updateBackupStatus(transaction, { lastBackupAt, hasChanges });
  });
}

export function deleteSnapshot(database: Database, snapshotId: number): void {
  database.transaction((transaction) => {
    transaction.delete(snapshotsTable).where(eq(snapshotsTable.id, snapshotId)).run();
    rewriteNoteTables(transaction);
  });
}
