import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './Database';

/** Keeps a statement far below SQLite's limit of 32,766 variables. */
const ROWS_PER_STATEMENT = 200;

export function insertRows<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    transaction
      .insert(table)
      .values(rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT))
      .run();
  }
}
