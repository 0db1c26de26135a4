import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';
import { useLocalization } from '../../i18n/useLocalization';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { CreateBackupCard } from './CreateBackupCard';
import { EraseButton } from './EraseButton';
import { FamilySummaryCard } from './FamilySummaryCard';
import { SnapshotList } from './SnapshotList';
import { useStoredSummary } from './useStoredSummary';

export function BackupScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const summary = useStoredSummary();
  return (
    <StackScreen title={t('backup.title')}>
      <CreateBackupCard />
      <ListCard>
        <ListRow
          title={t('backup.restore.action')}
          subtitle={t('backup.restore.actionHint')}
          leading={<IconTile icon={ArchiveRestore} />}
          onPress={() => navigation.navigate('Restore')}
        />
      </ListCard>
      <SnapshotList />
      {summary && (
        <Section title={t('backup.currentData')}>
          <FamilySummaryCard summary={summary}>
            <EraseButton summary={summary} />
          </FamilySummaryCard>
        </Section>
      )}
    </StackScreen>
  );
}
