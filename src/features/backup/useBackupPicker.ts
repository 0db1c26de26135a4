import { useState } from 'react';
import { useTask } from '../../components/useTask';
import { assertBackupSize } from '../../database/backup/assertBackupSize';
import type { Backup } from '../../database/backup/backupFormat';
import { parseBackup } from '../../database/backup/parseBackup';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { describeReadError } from './backupText';

export type BackupPicker = {
  /** The last picked file, once all of it has been validated. */
  backup: Backup | null;
  errorMessage: string | null;
  isReading: boolean;
  pickBackup: () => void;
};

/** Picks and validates a backup file. It needs no database and writes nothing. */
export function useBackupPicker(): BackupPicker {
  const localization = useLocalization();
  const { files } = useServices();
  const { isBusy, failure, runTask } = useTask();
  const [backup, setBackup] = useState<Backup | null>(null);

  async function readPickedFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    // A refused file must not leave the previous one ready to restore.
    setBackup(null);
    assertBackupSize(file.byteCount);
    setBackup(parseBackup(await file.readText()));
  }

  return {
    backup,
    errorMessage: failure && describeReadError(localization, failure.error),
    isReading: isBusy,
    pickBackup: () => void runTask(readPickedFile),
  };
}
