import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { DEVIATION_REASONS } from '../../domain/schedule/types';
import {
  checkDate,
  checkLength,
  checkOneOf,
  checkParentSlot,
  checkStayRange,
  PARENT_SLOT_VALUES,
  timestampColumns,
} from './columns';
import { childrenTable } from './familyTables';

const childIdColumn = {
  childId: text('child_id')
    .notNull()
    .references(() => childrenTable.id, { onDelete: 'cascade' }),
};

export const deviationsTable = sqliteTable(
  'deviations',
  {
    id: text('id').primaryKey(),
    ...childIdColumn,
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    actualParent: text('actual_parent', PARENT_SLOT_VALUES).notNull(),
    reason: text('reason', { enum: DEVIATION_REASONS }),
    comment: text('comment').notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('deviations_by_start_date').on(table.childId, table.startDate, table.endDate),
    checkDate('start_date'),
    checkDate('end_date'),
    checkStayRange(),
    checkParentSlot('actual_parent'),
    checkOneOf('reason', DEVIATION_REASONS),
    checkLength('comment', 0, 500),
  ],
);

export const notesTable = sqliteTable(
  'notes',
  {
    /** Insertion order. It sorts the notes of one date. */
    sequenceNumber: integer('sequence_number').primaryKey(),
    id: text('id').notNull().unique(),
    ...childIdColumn,
    date: text('date').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    /** `title` and `body` after `foldSearchText`. SQLite's `lower` and `LIKE` fold ASCII only. */
    searchText: text('search_text').notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('notes_by_date').on(table.childId, table.date),
    checkDate('date'),
    checkLength('title', 0, 80),
    checkLength('body', 0, 5000),
    check('has_text', sql`title <> '' OR body <> ''`),
  ],
);

/** A draft is unvalidated input, so its text has no limit. `note_id` is null for a new note. */
export const noteDraftsTable = sqliteTable(
  'note_drafts',
  {
    noteId: text('note_id')
      .unique()
      .references(() => notesTable.id, { onDelete: 'cascade' }),
    ...childIdColumn,
    date: text('date').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
  },
  () => [
    uniqueIndex('note_drafts_new_note')
      .on(sql`(note_id IS NULL)`)
      .where(sql`note_id IS NULL`),
  ],
);
