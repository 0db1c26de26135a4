import Archive from 'lucide-react-native/icons/archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTask } from '../../components/useTask';
import { BackupError } from '../../database/backup/BackupError';
import { serializeBackup } from '../../database/backup/serializeBackup';
import { readAllData } from '../../database/readAllData';
import { updateBackupStatus } from '../../database/repositories/backupStatusRepository';
import { getTimestampDate } from '../../domain/dates/timestamp';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { useDatabase } from '../../state/databaseContext';
import { useBackupStatus } from '../../state/useBackupStatus';
import { useWrite } from '../../state/useWrite';
import { Banner } from '../../ui/Banner';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { formatTimestamp } from './backupText';
import { TaskButton } from './TaskButton';

function BackupStatusText(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { lastBackupAt, hasChanges } = useBackupStatus();

  if (lastBackupAt === null) {
    return (
      <Box accessible flex={1} gap="xxs">
        <Text variant="heading">{t('backup.status.never')}</Text>
        <Text variant="secondary">{t('backup.status.neverMessage')}</Text>
      </Box>
    );
  }
  return (
    <Box accessible flex={1} gap="xxs">
      <Text variant="caption">{t('backup.status.label')}</Text>
      <Text variant="heading">{formatTimestamp(localization, lastBackupAt)}</Text>
      <Text variant="secondary">
        {t(hasChanges ? 'backup.status.changed' : 'backup.status.unchanged')}
      </Text>
      <Text variant="secondary">{t('backup.status.checkHint')}</Text>
    </Box>
  );
}

export function CreateBackupCard(): ReactElement {
  const { t } = useLocalization();
  const { files, getTimestamp } = useServices();
  const database = useDatabase();
  const write = useWrite();
  const { isBusy, failure, runTask } = useTask();

  async function shareBackup(): Promise<void> {
    const data = readAllData(database);
    if (!data) throw new Error('shareBackup was called before setup');
    const createdAt = getTimestamp();
    await files.shareText({
      fileName: t('backup.create.fileName', { date: getTimestampDate(createdAt) }),
      text: serializeBackup({ createdAt, data }),
      fileType: 'json',
    });
    write(() => updateBackupStatus(database, { lastBackupAt: createdAt, hasChanges: false }));
  }

  const failureKey = failure?.error instanceof BackupError ? 'tooLarge' : 'failed';

  return (
    <Card gap="l">
      <Row gap="m" alignItems="flex-start">
        <IconTile icon={Archive} />
        <BackupStatusText />
      </Row>
      <Banner tone="warning" icon={LockOpen} message={t('backup.create.privacy')} />
      {failure && <Banner tone="error" message={t(`backup.create.${failureKey}`)} />}
      <TaskButton
        label={t('backup.create.action')}
        busyLabel={t('backup.create.busy')}
        icon={Share}
        isBusy={isBusy}
        onPress={() => void runTask(shareBackup)}
      />
    </Card>
  );
}
