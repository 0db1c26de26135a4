import { getBackupStatus } from '../database/repositories/backupStatusRepository';
import type { BackupStatus } from '../domain/backup/isBackupDue';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBackupStatus(): BackupStatus {
  return useDatabaseQuery(['backupStatus'], getBackupStatus);
}
