import type { Database } from './Database';
import { replaceAllData } from './replaceAllData';
import { backupStatusTable, snapshotsTable } from './schema/backupTables';

/** Deletes every row of every table. */
export function eraseAllData(database: Database): void {
  database.transaction((transaction) => {
    replaceAllData(transaction, null);
    transaction.delete(snapshotsTable).run();
    transaction.delete(backupStatusTable).run();
  });
}
