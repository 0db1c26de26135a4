import type { BackupStatus } from '../../domain/backup/isBackupDue';
import type { Database } from '../Database';
import { backupStatusTable } from '../schema/backupTables';

export function getBackupStatus(database: Database): BackupStatus {
  const { lastBackupAt, hasChanges } = backupStatusTable;
  const status = database.select({ lastBackupAt, hasChanges }).from(backupStatusTable).get();
  return status ?? { lastBackupAt: null, hasChanges: false };
}

/** Keeps the stored `lastBackupAt` unless `changes` has one. */
export function updateBackupStatus(
  database: Database,
  changes: BackupStatus | Pick<BackupStatus, 'hasChanges'>,
): void {
  database
    .insert(backupStatusTable)
    .values({ id: 1, ...changes })
    .onConflictDoUpdate({ target: backupStatusTable.id, set: changes })
    .run();
}
