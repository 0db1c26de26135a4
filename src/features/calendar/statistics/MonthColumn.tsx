import type { ReactElement } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import { getMonthParts } from '../../../domain/dates/months';
import type { YearMonth } from '../../../domain/dates/types';
import { PARENT_SLOTS, type ParentSlot } from '../../../domain/family/parentSlot';
import type { ParentCounts } from '../../../domain/totals/countNights';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { joinLabels } from '../../../ui/joinTexts';
import { Text } from '../../../ui/Text';
import { getParentToken } from '../../../ui/theme';
import { describeParentNights } from '../describeParentNights';

const POINTS_PER_NIGHT = 4;
/** A bar of fewer nights is lower than its number, which then stands outside it. */
const MIN_LABELED_NIGHT_COUNT = 4;

type BarProps = { slot: ParentSlot; nightCount: number; maxNightCount: number };

function Bar({ slot, nightCount, maxNightCount }: BarProps): ReactElement {
  const height = Math.max(maxNightCount, 2 * MIN_LABELED_NIGHT_COUNT) * POINTS_PER_NIGHT;
  const isLabelInside = nightCount >= MIN_LABELED_NIGHT_COUNT;
  const countText = (
    <Text
      variant="caption"
      color={isLabelInside ? 'onParent' : 'text'}
      textAlign="center"
      allowFontScaling={false}
      isTabular
    >
      {nightCount}
    </Text>
  );
  return (
    <Box height={height} flexDirection={slot === 'A' ? 'column-reverse' : 'column'}>
      <Box
        height={nightCount * POINTS_PER_NIGHT}
        justifyContent="center"
        borderRadius="small"
        backgroundColor={getParentToken(slot)}
      >
        {isLabelInside && countText}
      </Box>
      {!isLabelInside && countText}
    </Box>
  );
}

type MonthColumnProps = { month: YearMonth; counts: ParentCounts; maxCounts: ParentCounts };

/** A's bar rises from the chart's axis and B's descends from it. */
export function MonthColumn({ month, counts, maxCounts }: MonthColumnProps): ReactElement {
  const localization = useLocalization();
  const { names } = useParentLabels();
  const monthName = localization.formatMonthName(getMonthParts(month).month, 'short');
  return (
    <Box
      accessible
      role="img"
      aria-label={joinLabels(
        localization.formatMonth(month),
        describeParentNights(localization, names, counts),
      )}
      flex={1}
      maxWidth={56}
      gap="xs"
    >
      <Box gap="xxs" marginHorizontal="xxs">
        {PARENT_SLOTS.map((slot) => (
          <Bar key={slot} slot={slot} nightCount={counts[slot]} maxNightCount={maxCounts[slot]} />
        ))}
      </Box>
      <Text variant="caption" fontSize={10} textAlign="center" allowFontScaling={false}>
        {capitalizeText(monthName).slice(0, 3)}
      </Text>
    </Box>
  );
}
