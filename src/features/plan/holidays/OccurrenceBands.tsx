import type { ReactElement } from 'react';
import { useShortParentNames } from '../../../components/useShortParentNames';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import { listEffectiveParts } from '../../../domain/holidays/listEffectiveParts';
import type { HolidayOccurrence } from '../../../domain/schedule/listHolidayOccurrences';
import type { Localization } from '../../../i18n/createLocalization';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { joinDetails } from '../../../ui/joinTexts';
import { Text } from '../../../ui/Text';
import { getParentToken } from '../../../ui/theme';
import { useFontScale } from '../../../ui/useFontScale';

const HALF_WIDTH_NAME_LENGTH = 11;
const FULL_WIDTH_NAME_LENGTH = 22;
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

type Band = { key: string; parent: ParentSlot; dates: string };

/** One band for each stay or daytime visit of `occurrences`. */
export function listBands(occurrences: HolidayOccurrence[], localization: Localization): Band[] {
  const { formatDateRange, formatTimeRange } = localization;
  return listEffectiveParts(occurrences).map((part, index) => ({
    key: `${index}-${part.startDate}`,
    parent: part.parent,
    dates: joinDetails(
      formatDateRange(part, 'dayMonthShort'),
      part.visitTimes && formatTimeRange(part.visitTimes),
    ),
  }));
}

/** Who has which dates, in the parents' colors. */
export function OccurrenceBands({
  occurrences,
}: {
  occurrences: HolidayOccurrence[];
}): ReactElement {
  const bands = listBands(occurrences, useLocalization());
  const fontScale = useFontScale();
  const hasTwoColumns = bands.length > 1 && fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const shortNames = useShortParentNames(
    hasTwoColumns ? HALF_WIDTH_NAME_LENGTH : FULL_WIDTH_NAME_LENGTH,
  );
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="xs">
      {bands.map(({ key, parent, dates }) => (
        <Box
          key={key}
          flexGrow={1}
          flexBasis={hasTwoColumns ? '40%' : '100%'}
          minWidth={0}
          paddingLeft="m"
          paddingRight="xs"
          paddingVertical="xs"
          borderRadius="field"
          backgroundColor={getParentToken(parent)}
        >
          <Text variant="control" color="onParent" numberOfLines={1}>
            {shortNames[parent]}
          </Text>
          <Text variant="caption" color="onParent">
            {dates}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
