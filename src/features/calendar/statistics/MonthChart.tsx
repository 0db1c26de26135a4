import { useState, type ReactElement } from 'react';
import { StepHeader } from '../../../components/pickers/StepHeader';
import { useShortParentNames } from '../../../components/useShortParentNames';
import { getMonthParts } from '../../../domain/dates/months';
import { PARENT_SLOTS } from '../../../domain/family/parentSlot';
import type { MonthNightCounts } from '../../../domain/totals/countNightsByMonth';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { getParentToken } from '../../../ui/theme';
import { LegendItem } from '../LegendItem';
import { MonthColumn } from './MonthColumn';

const MONTHS_PER_PAGE = 12;
const MAX_NAME_LENGTH = 10;

/** Effective nights by month. A period of more than 12 months is shown a page at a time. */
export function MonthChart({ months }: { months: MonthNightCounts[] }): ReactElement {
  const { t, formatMonthName } = useLocalization();
  const names = useShortParentNames(MAX_NAME_LENGTH);
  const [startIndex, setStartIndex] = useState(0);
  const endIndex = startIndex + MONTHS_PER_PAGE;
  const pageMonths = months.slice(startIndex, endIndex);
  const boundaryMonths = pageMonths.filter(
    (_, index) => index === 0 || index === pageMonths.length - 1,
  );
  const pageTitle = boundaryMonths
    .map((counts) => getMonthParts(counts.month))
    .map(({ year, month }) => `${formatMonthName(month, 'long')} ${year}`)
    .join(' – ');
  const maxCounts = {
    A: Math.max(...months.map(({ effective }) => effective.A)),
    B: Math.max(...months.map(({ effective }) => effective.B)),
  };

  return (
    <Card
      paddingHorizontal="m"
      paddingTop={months.length > MONTHS_PER_PAGE ? 'xs' : 'l'}
      paddingBottom="m"
    >
      {months.length > MONTHS_PER_PAGE && (
        <StepHeader
          title={capitalizeText(pageTitle)}
          previous={{
            label: t('statistics.earlierMonths'),
            isDisabled: startIndex === 0,
            onPress: () => setStartIndex(startIndex - MONTHS_PER_PAGE),
          }}
          next={{
            label: t('statistics.laterMonths'),
            isDisabled: endIndex >= months.length,
            onPress: () => setStartIndex(endIndex),
          }}
        />
      )}
      <Row gap="none" justifyContent="center">
        {pageMonths.map(({ month, effective }) => (
          <MonthColumn key={month} month={month} counts={effective} maxCounts={maxCounts} />
        ))}
      </Row>
      <Row justifyContent="center" flexWrap="wrap" columnGap="l">
        {PARENT_SLOTS.map((slot) => (
          <LegendItem
            key={slot}
            label={t(slot === 'A' ? 'statistics.chartTop' : 'statistics.chartBottom', {
              name: names[slot],
            })}
          >
            <Box
              width={12}
              height={12}
              borderRadius="full"
              backgroundColor={getParentToken(slot)}
            />
          </LegendItem>
        ))}
      </Row>
    </Card>
  );
}
