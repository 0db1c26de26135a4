import type { ReactElement } from 'react';
import { useShortParentNames } from '../../components/useShortParentNames';
import { PARENT_SLOTS, type ParentSlot } from '../../domain/family/parentSlot';
import type { NightCounts } from '../../domain/totals/countNights';
import { getPercentages } from '../../domain/totals/getPercentages';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ShareBar } from '../../ui/ShareBar';
import { Text } from '../../ui/Text';

const MAX_NAME_LENGTH = 20;

/** Each parent's effective share and nights, with the planned nights where they differ. */
export function NightShareCard({ nights }: { nights: NightCounts }): ReactElement {
  const { t, formatPercent } = useLocalization();
  const names = useShortParentNames(MAX_NAME_LENGTH);
  const percentages = getPercentages(nights.effective);

  function describeNights(slot: ParentSlot): string {
    const effectiveText = t('common.nights', { count: nights.effective[slot] });
    if (nights.planned[slot] === nights.effective[slot]) return effectiveText;
    return `${effectiveText} · ${t('statistics.plannedCount', { count: nights.planned[slot] })}`;
  }

  return (
    <Card gap="s" paddingVertical="m">
      <Row alignItems="flex-start">
        {PARENT_SLOTS.map((slot) => (
          <Box key={slot} accessible flex={1} alignItems={slot === 'A' ? 'flex-start' : 'flex-end'}>
            <Text variant="section" color="text" numberOfLines={1}>
              {names[slot]}
            </Text>
            <Text variant="title" fontSize={22} lineHeight={26}>
              {formatPercent(percentages[slot])}
            </Text>
            <Text variant="caption" textAlign={slot === 'A' ? 'left' : 'right'}>
              {describeNights(slot)}
            </Text>
          </Box>
        ))}
      </Row>
      <Box marginBottom="xs">
        <ShareBar counts={nights.effective} />
      </Box>
    </Card>
  );
}
