import type { Timestamp } from '../../domain/dates/types';
import type { Database } from '../Database';
import { replaceAllData } from '../replaceAllData';
import { updateBackupStatus } from '../repositories/backupStatusRepository';
import { insertSnapshot } from '../repositories/snapshotRepository';
import type { Backup } from './backupFormat';

/** Saves the current data as a snapshot and replaces it with `backup`, in one transaction. */
export function restoreBackup(database: Database, backup: Backup, timestamp: Timestamp): void {
  database.transaction((transaction) => {
    insertSnapshot(transaction, 'restore', timestamp);
    replaceAllData(transaction, backup.data);
    updateBackupStatus(transaction, { lastBackupAt: backup.createdAt, hasChanges: false });
  });
}
