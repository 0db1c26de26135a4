import { useFocusEffect } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useState, type ReactElement } from 'react';
import { useLocalization } from '../../i18n/useLocalization';
import { Banner } from '../../ui/Banner';
import { Box } from '../../ui/Box';
import { Section } from '../../ui/Section';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { SnapshotCard } from './SnapshotCard';
import { useSnapshots } from './useSnapshots';

/** The data that restores have replaced, newest first. */
export function SnapshotList(): ReactElement | null {
  const { t } = useLocalization();
  const snapshots = useSnapshots();
  const [isRestored, setIsRestored] = useState(false);
  const newestId = snapshots[0]?.id;
  const doneMessage = isRestored ? t('backup.snapshot.done') : undefined;
  useAnnouncement(doneMessage);
  // The message would be wrong after another restore, which happens on another screen.
  useFocusEffect(useCallback(() => () => setIsRestored(false), []));

  if (newestId === undefined) return null;
  return (
    <Section footnote={t('backup.snapshot.footnote')}>
      <Box gap="l">
        {doneMessage !== undefined && <Banner tone="info" icon={Check} message={doneMessage} />}
        {snapshots.map((snapshot) => (
          <SnapshotCard
            key={snapshot.id}
            snapshot={snapshot}
            isNewest={snapshot.id === newestId}
            onRestored={() => setIsRestored(true)}
          />
        ))}
      </Box>
    </Section>
  );
}
