import type { ReactElement } from 'react';
import { useConfirmation } from '../../components/useConfirmation';
import { useTask } from '../../components/useTask';
import type { Backup } from '../../database/backup/backupFormat';
import { restoreBackup } from '../../database/backup/restoreBackup';
import { prepareDatabase } from '../../database/prepareDatabase';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { Banner } from '../../ui/Banner';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { BackupPreview } from './BackupPreview';
import { RestoreActions } from './RestoreActions';
import { useBackupPicker } from './useBackupPicker';

/**
 * Retries a database that cannot be read, or restores a backup in its place. Both end in
 * `onReopen`. It needs no navigation and no open database.
 */
export function RecoveryRestore({ onReopen }: { onReopen: () => void }): ReactElement {
  const { t } = useLocalization();
  const { databaseFile, getTimestamp } = useServices();
  const requestConfirmation = useConfirmation();
  const picker = useBackupPicker();
  const { isBusy, failure, runTask } = useTask();

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.restore.confirmTitle'),
      message: t('backup.recovery.confirmMessage'),
      confirmLabel: t('backup.restore.confirm'),
    });
  }

  async function replaceDatabase(backup: Backup): Promise<void> {
    await databaseFile.replace((database) => {
      prepareDatabase(database);
      restoreBackup(database, backup, getTimestamp());
    });
    onReopen();
  }

  return (
    <>
      {!picker.backup && <Button label={t('common.tryAgain')} onPress={onReopen} />}
      {picker.backup && (
        <Box marginVertical="s">
          <BackupPreview backup={picker.backup} />
        </Box>
      )}
      {failure && <Banner tone="error" message={t('backup.recovery.failed')} />}
      <RestoreActions
        picker={picker}
        initialButton={{ label: t('backup.restore.action'), variant: 'plain' }}
        isRestoring={isBusy}
        onRestore={(backup) => void runTask(() => replaceDatabase(backup), confirmReplacement)}
      />
      {picker.backup && (
        <Button
          variant="plain"
          label={t('common.tryAgain')}
          isDisabled={isBusy}
          onPress={onReopen}
        />
      )}
    </>
  );
}
