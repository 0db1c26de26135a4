import type { ReactElement } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import type { HolidayOccurrence } from '../../../domain/schedule/listHolidayOccurrences';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { DisclosureIcon } from '../../../ui/DisclosureIcon';
import { joinLabels } from '../../../ui/joinTexts';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useFontScale } from '../../../ui/useFontScale';
import { listBands, OccurrenceBands } from './OccurrenceBands';

const YEAR_WIDTH = 44;

type YearRowProps = {
  year: number;
  occurrences: HolidayOccurrence[];
  /** Shown when `occurrences` is empty. */
  emptyText: string;
  onPress?: () => void;
};

/** A year with its real dates and parents, labeled "2027, Sam 22–28 Feb". */
export function YearRow({ year, occurrences, emptyText, onPress }: YearRowProps): ReactElement {
  const localization = useLocalization();
  const { names } = useParentLabels();
  const yearWidth = YEAR_WIDTH * useFontScale();
  const isEmpty = occurrences.length === 0;
  const hasOwnDates = occurrences.some(({ origin }) => origin.type === 'period');
  const ownDatesText = hasOwnDates ? localization.t('holidays.detail.ownDates') : undefined;
  const stays = listBands(occurrences, localization).map(
    ({ parent, dates }) => `${names[parent]} ${dates}`,
  );
  const label = joinLabels(String(year), ...(isEmpty ? [emptyText] : stays), ownDatesText);

  const content = (
    <Box paddingLeft="l" paddingRight={onPress ? 's' : 'm'} paddingVertical="s" gap="xxs">
      <Row minHeight={44}>
        <Box minWidth={yearWidth}>
          <Text variant="row" isTabular>
            {year}
          </Text>
        </Box>
        <Box aria-hidden flex={1}>
          {isEmpty ? (
            <Text variant="secondary">{emptyText}</Text>
          ) : (
            <OccurrenceBands occurrences={occurrences} />
          )}
        </Box>
        {onPress && <DisclosureIcon />}
      </Row>
      {hasOwnDates && (
        <Row aria-hidden>
          <Box width={yearWidth} />
          <Text variant="caption" paddingLeft="m">
            {ownDatesText}
          </Text>
        </Row>
      )}
    </Box>
  );

  if (!onPress) {
    return (
      <Box accessible role="group" aria-label={label}>
        {content}
      </Box>
    );
  }
  return (
    <Touchable label={label} onPress={onPress}>
      {content}
    </Touchable>
  );
}
