import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Has no row before setup. */
export const backupStatusTable = sqliteTable(
  'backup_status',
  {
    id: integer('id').primaryKey(),
    lastBackupAt: text('last_backup_at'),
    hasChanges: integer('has_changes', { mode: 'boolean' }).notNull(),
  },
  () => [check('single_row', sql`id = 1`)],
);
