import type { ReactElement } from 'react';
import { useShortParentNames } from '../../../components/useShortParentNames';
import { PARENT_SLOTS } from '../../../domain/family/parentSlot';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Text } from '../../../ui/Text';
import { getParentToken } from '../../../ui/theme';
import { LegendItem } from '../LegendItem';
import { LegendRow } from '../LegendRow';
import { BAND_RADII } from './buildMiniMonthPaths';

const MAX_NAME_LENGTH = 10;

export function YearLegend({ year }: { year: number }): ReactElement {
  const { t } = useLocalization();
  const names = useShortParentNames(MAX_NAME_LENGTH);
  return (
    <LegendRow year={year}>
      {PARENT_SLOTS.map((slot) => (
        <LegendItem key={slot} label={names[slot]}>
          <Box
            width={22}
            height={14}
            backgroundColor={getParentToken(slot)}
            style={{ borderRadius: BAND_RADII[slot] }}
          />
        </LegendItem>
      ))}
      <LegendItem label={t('calendar.legend.holiday')}>
        <Box borderBottomWidth={1} borderColor="text">
          <Text
            variant="caption"
            color="text"
            fontSize={10}
            lineHeight={12}
            allowFontScaling={false}
          >
            24
          </Text>
        </Box>
      </LegendItem>
    </LegendRow>
  );
}
