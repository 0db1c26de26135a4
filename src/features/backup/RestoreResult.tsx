import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';
import type { Timestamp } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatTimestamp } from './backupText';
import { useSnapshots } from './useSnapshots';

export function RestoreResult({ backupCreatedAt }: { backupCreatedAt: Timestamp }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const canUndo = useSnapshots().length > 0;
  const title = t('backup.restore.doneTitle');
  const date = formatTimestamp(localization, backupCreatedAt);
  useAnnouncement(title);

  // After a restore from setup, this screen is the only one in the stack.
  const openCalendar = (): void => navigation.reset({ routes: [{ name: 'Tabs' }] });
  const openBackupScreen = (): void =>
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Backup' }] });

  const footer = (
    <>
      {canUndo && (
        <Banner
          tone="info"
          message={t('backup.restore.doneUndoHint')}
          action={{ label: t('backup.restore.openUndo'), onPress: openBackupScreen }}
        />
      )}
      <Button label={t('backup.restore.openCalendar')} onPress={openCalendar} />
    </>
  );

  return (
    <StackScreen title={t('backup.restore.title')} footer={footer}>
      <EmptyState icon={Check} title={title} message={t('backup.restore.doneMessage', { date })} />
    </StackScreen>
  );
}
