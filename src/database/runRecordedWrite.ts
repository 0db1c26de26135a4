import type { Database } from './Database';
import { updateBackupStatus } from './repositories/backupStatusRepository';

/** Runs `write` in one transaction, which also records that the last backup is out of date. */
export function runRecordedWrite(database: Database, write: (transaction: Database) => void): void {
  database.transaction((transaction) => {
    write(transaction);
    updateBackupStatus(transaction, { hasChanges: true });
  });
}
