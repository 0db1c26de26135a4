import { BackupError } from './BackupError';
import { MAX_BACKUP_BYTE_COUNT } from './backupFormat';

export function assertBackupSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_BYTE_COUNT) return;
  throw new BackupError(
    { type: 'tooLarge' },
    `byteCount ${byteCount} is above the limit of ${MAX_BACKUP_BYTE_COUNT}`,
  );
}
