import type { ReactElement } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import { ParentSwatch } from '../../../components/ParentSwatch';
import { useShortParentNames } from '../../../components/useShortParentNames';
import { getMonthParts, getMonthRange } from '../../../domain/dates/months';
import type { YearMonth } from '../../../domain/dates/types';
import { PARENT_SLOTS, type ParentSlot } from '../../../domain/family/parentSlot';
import type { Child } from '../../../domain/family/types';
import { countNights } from '../../../domain/totals/countNights';
import { useLocalization } from '../../../i18n/useLocalization';
import { useDayResolver } from '../../../state/useDayResolver';
import { Box } from '../../../ui/Box';
import { Row } from '../../../ui/Row';
import { ShareBar } from '../../../ui/ShareBar';
import { Text } from '../../../ui/Text';
import { getParentToken } from '../../../ui/theme';
import { describeParentNights } from '../describeParentNights';
import { LegendItem } from '../LegendItem';
import { LegendRow } from '../LegendRow';

const MAX_NAME_LENGTH = 10;
/** Keeps both parents' totals on one line. */
const MAX_FONT_SCALE = 1.3;

function ParentTotal({ slot, nightCount }: { slot: ParentSlot; nightCount: number }): ReactElement {
  const { t } = useLocalization();
  const names = useShortParentNames(MAX_NAME_LENGTH);
  return (
    <Row flexShrink={1} flexDirection={slot === 'A' ? 'row' : 'row-reverse'}>
      <ParentSwatch slot={slot} />
      <Text variant="control" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {names[slot]}
      </Text>
      <Box>
        <Text variant="secondary" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('common.nights', { count: nightCount })}
        </Text>
      </Box>
    </Row>
  );
}

export function MonthLegend({ child, month }: { child: Child; month: YearMonth }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { names } = useParentLabels();
  const days = useDayResolver(child)(getMonthRange(month));
  const counts = countNights(days).effective;
  const visitParent = days.find((day) => day.visits.length > 0)?.visits[0]?.parent;

  return (
    <Box paddingTop="xs">
      <Box
        accessible
        role="img"
        aria-label={describeParentNights(localization, names, counts)}
        gap="s"
      >
        <Row justifyContent="space-between" gap="m">
          {PARENT_SLOTS.map((slot) => (
            <ParentTotal key={slot} slot={slot} nightCount={counts[slot]} />
          ))}
        </Row>
        <ShareBar counts={counts} height={6} />
      </Box>
      <LegendRow year={getMonthParts(month).year}>
        <LegendItem label={t('calendar.legend.deviation')}>
          <Box width={7} height={7} borderRadius="full" backgroundColor="text" />
        </LegendItem>
        <LegendItem label={t('calendar.legend.note')}>
          <Box width={10} height={3} borderRadius="full" backgroundColor="text" />
        </LegendItem>
        {visitParent && (
          <LegendItem label={t('calendar.legend.visit')}>
            <Box
              width={16}
              height={8}
              borderRadius="full"
              borderWidth={1}
              borderColor="text"
              backgroundColor={getParentToken(visitParent)}
            />
          </LegendItem>
        )}
      </LegendRow>
    </Box>
  );
}
