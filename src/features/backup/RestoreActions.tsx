import type { ReactElement } from 'react';
import type { Backup } from '../../database/backup/backupFormat';
import { useLocalization } from '../../i18n/useLocalization';
import { Banner } from '../../ui/Banner';
import { TaskButton } from './TaskButton';
import type { BackupPicker } from './useBackupPicker';

type RestoreActionsProps = {
  picker: BackupPicker;
  /** The picker's button, until a valid file has been picked. */
  initialButton: { label: string; variant: 'primary' | 'plain' };
  isRestoring: boolean;
  onRestore: (backup: Backup) => void;
};

/** The reason why a file was refused, and the buttons that pick a file and restore it. */
export function RestoreActions({
  picker,
  initialButton,
  isRestoring,
  onRestore,
}: RestoreActionsProps): ReactElement {
  const { t } = useLocalization();
  const { backup, errorMessage, isReading, pickBackup } = picker;
  return (
    <>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      {backup && (
        <TaskButton
          label={t('backup.restore.start')}
          busyLabel={t('backup.restore.busy')}
          isBusy={isRestoring}
          isDisabled={isReading}
          onPress={() => onRestore(backup)}
        />
      )}
      <TaskButton
        label={backup ? t('backup.restore.chooseAnother') : initialButton.label}
        variant={backup ? 'plain' : initialButton.variant}
        busyLabel={t('backup.restore.reading')}
        isBusy={isReading}
        isDisabled={isRestoring}
        onPress={pickBackup}
      />
    </>
  );
}
