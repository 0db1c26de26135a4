import type { ReactElement } from 'react';
import type { Backup } from '../../database/backup/backupFormat';
import { summarizeFamilyData } from '../../domain/backup/summarizeFamilyData';
import { useLocalization } from '../../i18n/useLocalization';
import { Section } from '../../ui/Section';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatTimestamp } from './backupText';
import { FamilySummaryCard } from './FamilySummaryCard';

export function BackupPreview({ backup }: { backup: Backup }): ReactElement {
  const localization = useLocalization();
  const date = formatTimestamp(localization, backup.createdAt);
  const title = localization.t('backup.restore.fileHeading', { date });
  useAnnouncement(title);
  return (
    <Section title={title}>
      <FamilySummaryCard summary={summarizeFamilyData(backup.data)} />
    </Section>
  );
}
