import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { FamilyData } from '../../domain/family/FamilyData';
import type { Note } from '../../domain/family/types';
import type { NoteDraft } from '../repositories/noteDraftRepository';
import { checkJson, checkOneOf } from './columns';

const SNAPSHOT_REASONS = ['restore', 'undo'] as const;

const backupStatusColumns = {
  lastBackupAt: text('last_backup_at'),
  hasChanges: integer('has_changes', { mode: 'boolean' }).notNull(),
};

/** Has no row before setup. */
export const backupStatusTable = sqliteTable(
  'backup_status',
  { id: integer('id').primaryKey(), ...backupStatusColumns },
  () => [check('single_row', sql`id = 1`)],
);

/** The data that a restore or an undo replaced. */
export const snapshotsTable = sqliteTable(
  'snapshots',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    createdAt: text('created_at').notNull(),
    reason: text('reason', { enum: SNAPSHOT_REASONS }).notNull(),
    ...backupStatusColumns,
    data: text('data', { mode: 'json' }).$type<Omit<FamilyData, 'notes'>>().notNull(),
  },
  () => [checkOneOf('reason', SNAPSHOT_REASONS), checkJson('data')],
);

// A snapshot's notes and drafts have their own rows, so that deleting a note can delete them too.

const snapshotTextColumns = {
  sequenceNumber: integer('sequence_number').primaryKey(),
  snapshotId: integer('snapshot_id')
    .notNull()
    .references(() => snapshotsTable.id, { onDelete: 'cascade' }),
};

export const snapshotNotesTable = sqliteTable(
  'snapshot_notes',
  {
    ...snapshotTextColumns,
    noteId: text('note_id').notNull(),
    note: text('note', { mode: 'json' }).$type<Note>().notNull(),
  },
  (table) => [
    index('snapshot_notes_by_snapshot').on(table.snapshotId),
    index('snapshot_notes_by_note').on(table.noteId),
  ],
);

export const snapshotDraftsTable = sqliteTable('snapshot_drafts', {
  ...snapshotTextColumns,
  noteId: text('note_id'),
  draft: text('draft', { mode: 'json' }).$type<NoteDraft>().notNull(),
});
