import type { ReactElement, ReactNode } from 'react';
import { ParentAvatar } from '../../components/ParentAvatar';
import { ParentsProvider } from '../../components/ParentsProvider';
import type { FamilySummary } from '../../domain/backup/summarizeFamilyData';
import { PARENT_SLOTS } from '../../domain/family/parentSlot';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useFontScale } from '../../ui/useFontScale';

const MIN_TILE_WIDTH = 96;

function CountTile({ count, label }: { count: number; label: string }): ReactElement {
  const { formatNumber } = useLocalization();
  const fontScale = useFontScale();
  return (
    <Box
      accessible
      flexGrow={1}
      flexBasis={MIN_TILE_WIDTH * fontScale}
      flexShrink={1}
      backgroundColor="surfaceMuted"
      borderRadius="field"
      paddingHorizontal="m"
      paddingVertical="s"
    >
      <Text variant="heading" isTabular>
        {formatNumber(count)}
      </Text>
      <Text variant="secondary">{label}</Text>
    </Box>
  );
}

type FamilySummaryCardProps = {
  summary: FamilySummary;
  /** Actions, shown below the counts. */
  children?: ReactNode;
};

/** Whose data a backup, a snapshot or the phone holds, and how much of it. */
export function FamilySummaryCard({ summary, children }: FamilySummaryCardProps): ReactElement {
  const { t, formatList } = useLocalization();
  const { parents, childNames, deviationCount, noteCount } = summary;
  return (
    <Card>
      <Box gap="s">
        <Text variant="row">{formatList(childNames) || t('common.child.noneTitle')}</Text>
        <ParentsProvider parents={parents}>
          <Row flexWrap="wrap" columnGap="l">
            {PARENT_SLOTS.map((slot) => (
              <Row key={slot} maxWidth="100%">
                <ParentAvatar slot={slot} size={26} />
                <Text variant="secondary">{parents[slot].name}</Text>
              </Row>
            ))}
          </Row>
        </ParentsProvider>
      </Box>
      <Row alignItems="stretch" flexWrap="wrap">
        <CountTile
          count={deviationCount}
          label={t('backup.counts.deviations', { count: deviationCount })}
        />
        <CountTile count={noteCount} label={t('backup.counts.notes', { count: noteCount })} />
      </Row>
      {children}
    </Card>
  );
}
