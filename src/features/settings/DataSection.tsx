import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { getTimestampDate } from '../../domain/dates/timestamp';
import { useLocalization } from '../../i18n/useLocalization';
import { useBackupStatus } from '../../state/useBackupStatus';
import { useIsBackupDue } from '../../state/useIsBackupDue';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { SettingsRow } from './SettingsRow';

export function DataSection({ hasChild }: { hasChild: boolean }): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const { lastBackupAt } = useBackupStatus();
  const isBackupDue = useIsBackupDue();
  const backupSummary = lastBackupAt
    ? t('settings.backup.lastCreated', { date: formatDate(getTimestampDate(lastBackupAt), 'date') })
    : t('backup.status.never');

  return (
    <Section title={t('settings.sections.data')}>
      <ListCard>
        {hasChild && (
          <SettingsRow
            icon={Share}
            title={t('exporting.title')}
            summary={t('settings.exportSummary')}
            onPress={() => navigation.navigate('Export')}
          />
        )}
        <SettingsRow
          icon={Archive}
          title={t('backup.title')}
          summary={backupSummary}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
      {isBackupDue && (
        <Banner
          tone="info"
          message={t('settings.backup.reminder')}
          action={{
            label: t('settings.backup.reminderAction'),
            onPress: () => navigation.navigate('Backup'),
          }}
        />
      )}
    </Section>
  );
}
