import type { Database } from './Database';
import { backupStatusTable } from './schema/backupTables';

/** Runs `write` in one transaction, which also records that the last backup is out of date. */
export function runRecordedWrite(database: Database, write: (transaction: Database) => void): void {
  database.transaction((transaction) => {
    write(transaction);
    transaction
      .insert(backupStatusTable)
      .values({ id: 1, hasChanges: true })
      .onConflictDoUpdate({ target: backupStatusTable.id, set: { hasChanges: true } })
      .run();
  });
}
