import type { ReactElement } from 'react';
import { ParentChip } from '../../../components/ParentChip';
import { useParentLabels } from '../../../components/ParentsProvider';
import { PARENT_SLOTS, type ParentSlot } from '../../../domain/family/parentSlot';
import type { NightStatistics } from '../../../domain/totals/computeNightStatistics';
import type { ParentCounts } from '../../../domain/totals/countNights';
import { getPercentages } from '../../../domain/totals/getPercentages';
import type { Localization } from '../../../i18n/createLocalization';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { joinLabels } from '../../../ui/joinTexts';
import { ListCard } from '../../../ui/ListCard';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';

const LABEL_FLEX = 1.7;

type TableRow = { label: string; values: Record<ParentSlot, string> };

function listTableRows(
  { t, formatNumber, formatPercent }: Localization,
  statistics: NightStatistics,
): TableRow[] {
  const { nights, nightsPerMonth, longestStays } = statistics;
  const longestNightCounts = {
    A: longestStays.A?.nightCount ?? 0,
    B: longestStays.B?.nightCount ?? 0,
  };

  function createRow(
    label: string,
    counts: ParentCounts,
    format: (value: number) => string = formatNumber,
  ): TableRow {
    return { label, values: { A: format(counts.A), B: format(counts.B) } };
  }

  return [
    createRow(t('statistics.actualNights'), nights.effective),
    createRow(t('statistics.actualShare'), getPercentages(nights.effective), formatPercent),
    createRow(t('statistics.plannedNights'), nights.planned),
    createRow(t('statistics.plannedShare'), getPercentages(nights.planned), formatPercent),
    nightsPerMonth &&
      createRow(t('statistics.nightsPerMonth'), nightsPerMonth, (value) => formatNumber(value, 1)),
    createRow(t('statistics.weekendNights'), statistics.weekendNights),
    createRow(t('statistics.holidayNights'), statistics.holidayNights),
    createRow(t('statistics.handovers'), statistics.handovers),
    createRow(t('statistics.longestStay'), longestNightCounts),
  ].filter((row) => row !== null);
}

export function StatisticsTable({ statistics }: { statistics: NightStatistics }): ReactElement {
  const localization = useLocalization();
  const { names } = useParentLabels();
  return (
    <ListCard>
      <Row aria-hidden paddingHorizontal="l" paddingVertical="m" gap="xs">
        <Box flex={LABEL_FLEX} />
        {PARENT_SLOTS.map((slot) => (
          <Row key={slot} flex={1} justifyContent="flex-end">
            <ParentChip slot={slot} maxNameLength={7} />
          </Row>
        ))}
      </Row>
      {listTableRows(localization, statistics).map(({ label, values }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={joinLabels(label, `${names.A} ${values.A}`, `${names.B} ${values.B}`)}
          paddingHorizontal="l"
          paddingVertical="m"
          gap="xs"
        >
          <Box flex={LABEL_FLEX}>
            <Text maxFontSizeMultiplier={1.5}>{label}</Text>
          </Box>
          {PARENT_SLOTS.map((slot) => (
            <Box key={slot} flex={1}>
              <Text variant="control" textAlign="right" isTabular maxFontSizeMultiplier={1.4}>
                {values[slot]}
              </Text>
            </Box>
          ))}
        </Row>
      ))}
    </ListCard>
  );
}
