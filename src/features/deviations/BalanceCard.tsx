import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement, ReactNode } from 'react';
import { useParentLabels } from '../../components/ParentsProvider';
import { useShortParentNames } from '../../components/useShortParentNames';
import { PARENT_SLOTS, type ParentSlot } from '../../domain/family/parentSlot';
import type { DeviationDayCounts } from '../../domain/totals/countDeviationDays';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { joinLabels } from '../../ui/joinTexts';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { getParentToken } from '../../ui/theme';
import { useFontScale } from '../../ui/useFontScale';
import { MAX_BALANCE_NAME_LENGTH, useBalanceText } from './useBalanceText';

const MIN_TILE_WIDTH = 96;

function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

function ParentTotal({ slot, dayCount }: { slot: ParentSlot; dayCount: number }): ReactElement {
  const { t } = useLocalization();
  const { names } = useParentLabels();
  const shortNames = useShortParentNames(MAX_BALANCE_NAME_LENGTH);
  const fontScale = useFontScale();
  const unit = t('deviations.balance.extraDays', { count: dayCount });
  return (
    <Box
      accessible
      role="group"
      aria-label={joinLabels(names[slot], `${dayCount} ${unit}`)}
      flexGrow={1}
      flexBasis={MIN_TILE_WIDTH * fontScale}
      flexShrink={1}
      justifyContent="space-between"
      padding="m"
      paddingBottom="s"
      borderRadius="field"
      backgroundColor={getParentToken(slot)}
    >
      <Text variant="control" color="onParent">
        {shortNames[slot]}
      </Text>
      <Row alignItems="baseline" flexWrap="wrap" columnGap="xs" rowGap="none">
        <Text variant="figure" color="onParent" maxFontSizeMultiplier={1.4}>
          {dayCount}
        </Text>
        <Text variant="secondary" color="onParent">
          {unit}
        </Text>
      </Row>
    </Box>
  );
}

type BalanceCardProps = { counts: DeviationDayCounts; children?: ReactNode };

/** Both parents' deviation days and the net difference. */
export function BalanceCard({ counts, children }: BalanceCardProps): ReactElement {
  const { t } = useLocalization();
  const getBalanceText = useBalanceText();
  const names = useShortParentNames(MAX_BALANCE_NAME_LENGTH);
  const net = formatSignedNumber(counts.net);
  return (
    <Card>
      <Row alignItems="stretch" flexWrap="wrap">
        {PARENT_SLOTS.map((slot) => (
          <ParentTotal key={slot} slot={slot} dayCount={counts[slot]} />
        ))}
      </Row>
      <Row gap="m">
        <Icon icon={Scale} />
        <Box flex={1}>
          <Text variant="row">{getBalanceText(counts.net)}</Text>
          <Text variant="secondary">
            {t('deviations.balance.net', { net, first: names.A, second: names.B })}
          </Text>
        </Box>
      </Row>
      {children}
    </Card>
  );
}
