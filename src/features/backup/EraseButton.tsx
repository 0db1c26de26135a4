import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useConfirmation } from '../../components/useConfirmation';
import { useTask } from '../../components/useTask';
import { eraseAllData } from '../../database/eraseAllData';
import type { FamilySummary } from '../../domain/backup/summarizeFamilyData';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { useWrite } from '../../state/useWrite';
import { Banner } from '../../ui/Banner';
import { formatRecordCounts } from './backupText';
import { TaskButton } from './TaskButton';

export function EraseButton({ summary }: { summary: FamilySummary }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { files, databaseFile } = useServices();
  const write = useWrite();
  const requestConfirmation = useConfirmation();
  const { isBusy, failure, runTask } = useTask();

  function confirmErasure(): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.erase.confirmTitle'),
      message: t('backup.erase.confirmMessage', formatRecordCounts(localization, summary)),
      confirmLabel: t('backup.erase.confirm'),
    });
  }

  // The files go first: erasing the rows closes this screen, which could then show no failure.
  async function eraseFilesAndRows(): Promise<void> {
    await files.deleteCachedFiles();
    await databaseFile.deleteMovedFiles();
    write(eraseAllData);
  }

  return (
    <>
      {failure && <Banner tone="error" message={t('backup.erase.failed')} />}
      <TaskButton
        label={t('backup.erase.action')}
        busyLabel={t('backup.erase.busy')}
        icon={Trash}
        variant="danger"
        isCompact
        isBusy={isBusy}
        onPress={() => void runTask(eraseFilesAndRows, confirmErasure)}
      />
    </>
  );
}
