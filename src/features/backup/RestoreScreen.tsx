import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';
import { useConfirmation } from '../../components/useConfirmation';
import { useTask } from '../../components/useTask';
import type { Backup } from '../../database/backup/backupFormat';
import { restoreBackup } from '../../database/backup/restoreBackup';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { useWrite } from '../../state/useWrite';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { BackupPreview } from './BackupPreview';
import { formatRecordCounts } from './backupText';
import { FamilySummaryCard } from './FamilySummaryCard';
import { RestoreActions } from './RestoreActions';
import { RestoreResult } from './RestoreResult';
import { useBackupPicker } from './useBackupPicker';
import { useStoredSummary } from './useStoredSummary';

export function RestoreScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { playHaptic } = useServices();
  const write = useWrite();
  const requestConfirmation = useConfirmation();
  const storedSummary = useStoredSummary();
  const picker = useBackupPicker();
  const { isBusy, runTask } = useTask();
  const [isRestored, setIsRestored] = useState(false);
  const { backup } = picker;

  async function confirmReplacement(): Promise<boolean> {
    if (!storedSummary) return true;
    return requestConfirmation({
      title: t('backup.restore.confirmTitle'),
      message: t('backup.restore.confirmMessage', formatRecordCounts(localization, storedSummary)),
      confirmLabel: t('backup.restore.confirm'),
    });
  }

  function storeBackup(pickedBackup: Backup): void {
    if (!write((database, { timestamp }) => restoreBackup(database, pickedBackup, timestamp)))
      return;
    playHaptic('success');
    setIsRestored(true);
  }

  if (backup && isRestored) return <RestoreResult backupCreatedAt={backup.createdAt} />;

  const footer = (
    <RestoreActions
      picker={picker}
      initialButton={{ label: t('backup.restore.choose'), variant: 'primary' }}
      isRestoring={isBusy}
      onRestore={(pickedBackup) =>
        void runTask(() => storeBackup(pickedBackup), confirmReplacement)
      }
    />
  );

  return (
    <StackScreen title={t('backup.restore.title')} footer={footer}>
      {backup ? (
        <BackupPreview backup={backup} />
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title={t('backup.restore.action')}
          message={t('backup.restore.introMessage')}
        />
      )}
      {backup && storedSummary && (
        <Section title={t('backup.restore.currentHeading')} footnote={t('backup.restore.undoHint')}>
          <FamilySummaryCard summary={storedSummary} />
        </Section>
      )}
    </StackScreen>
  );
}
