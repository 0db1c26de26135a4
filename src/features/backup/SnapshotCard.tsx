import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useConfirmation } from '../../components/useConfirmation';
import { useTask } from '../../components/useTask';
import {
  deleteSnapshot,
  restoreSnapshot,
  type Snapshot,
} from '../../database/repositories/snapshotRepository';
import { useLocalization } from '../../i18n/useLocalization';
import { useWrite } from '../../state/useWrite';
import { Box } from '../../ui/Box';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { formatRecordCounts, formatTimestamp } from './backupText';
import { FamilySummaryCard } from './FamilySummaryCard';
import { TaskButton } from './TaskButton';

type SnapshotCardProps = { snapshot: Snapshot; isNewest: boolean; onRestored: () => void };

export function SnapshotCard({ snapshot, isNewest, onRestored }: SnapshotCardProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const write = useWrite();
  const requestConfirmation = useConfirmation();
  const restoreTask = useTask();
  const deleteTask = useTask();
  const { id, reason, summary } = snapshot;
  const date = formatTimestamp(localization, snapshot.createdAt);
  const isUndo = isNewest && reason === 'restore';
  const restoreLabel = t(isUndo ? 'backup.snapshot.undoAction' : 'backup.snapshot.bringBackAction');

  function confirmRestore(): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.snapshot.confirmTitle'),
      message: t('backup.snapshot.confirmMessage', { date }),
      confirmLabel: restoreLabel,
      isDestructive: false,
    });
  }

  function confirmDeletion(): Promise<boolean> {
    const counts = formatRecordCounts(localization, summary);
    return requestConfirmation({
      title: t('backup.snapshot.deleteTitle'),
      message: t('backup.snapshot.deleteMessage', { date, ...counts }),
    });
  }

  function writeRestore(): void {
    if (write((database, { timestamp }) => restoreSnapshot(database, id, timestamp))) onRestored();
  }

  function writeDeletion(): void {
    write((database) => deleteSnapshot(database, id));
  }

  return (
    <Section title={t(`backup.snapshot.${reason}`, { date })}>
      <FamilySummaryCard summary={summary}>
        <Row>
          <Box flex={1}>
            <TaskButton
              label={restoreLabel}
              busyLabel={t('backup.snapshot.busy')}
              icon={Undo2}
              variant="outlined"
              isCompact
              isBusy={restoreTask.isBusy}
              onPress={() => void restoreTask.runTask(writeRestore, confirmRestore)}
            />
          </Box>
          <IconButton
            icon={Trash}
            label={t('backup.snapshot.delete')}
            variant="outlined"
            onPress={() => void deleteTask.runTask(writeDeletion, confirmDeletion)}
          />
        </Row>
      </FamilySummaryCard>
    </Section>
  );
}
