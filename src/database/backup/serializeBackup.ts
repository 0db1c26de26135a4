import { assertBackupSize } from './assertBackupSize';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backupFormat';

const NON_ASCII_CODE_UNIT = /[\u0080-\uffff]/g;

/**
 * The text of a backup file. It is ASCII, so an editor or mail client that assumes another
 * encoding cannot alter a name or a note. Throws `BackupError` for a file too large to restore.
 */
export function serializeBackup({ createdAt, data }: Backup): string {
  const json = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, data });
  const text = json.replace(NON_ASCII_CODE_UNIT, escapeCodeUnit);
  assertBackupSize(text.length);
  return text;
}

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}
