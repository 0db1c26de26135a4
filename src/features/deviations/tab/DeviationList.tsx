import { LegendList } from '@legendapp/list/react-native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countDates } from '../../../domain/dates/dateRange';
import {
  groupDeviationsByMonth,
  type DeviationMonth,
} from '../../../domain/deviations/groupDeviationsByMonth';
import type { Child } from '../../../domain/family/types';
import { countDeviationDays } from '../../../domain/totals/countDeviationDays';
import { summarizeDeviations } from '../../../domain/totals/summarizeDeviations';
import { useLocalization } from '../../../i18n/useLocalization';
import { useDayResolver } from '../../../state/useDayResolver';
import { useDeviations } from '../../../state/useDeviations';
import { Box } from '../../../ui/Box';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { DeviationListHeader } from './DeviationListHeader';
import { DeviationRow } from './DeviationRow';
import { NoDeviationsState } from './NoDeviationsState';
import { usePeriod } from './usePeriod';

const ESTIMATED_MONTH_HEIGHT = 180;

const styles = StyleSheet.create({ list: { flex: 1 } });

function MonthSection({ month, summaries }: DeviationMonth): ReactElement {
  const { formatMonth } = useLocalization();
  return (
    <Box paddingHorizontal="l" paddingTop="l">
      <Section title={formatMonth(month)}>
        <ListCard>
          {summaries.map((summary) => (
            <DeviationRow key={summary.deviation.id} summary={summary} />
          ))}
        </ListCard>
      </Section>
    </Box>
  );
}

/** The totals and deviations of one period. Only that period's days are resolved. */
export function DeviationList({ child }: { child: Child }): ReactElement {
  const { t } = useLocalization();
  const period = usePeriod();
  const deviations = useDeviations(child.id);
  const resolveRange = useDayResolver(child);
  const { range } = period;
  const isRangeValid = range.startDate <= range.endDate;

  const { counts, months, hasUncountedDays } = useMemo(() => {
    const days = resolveRange(range);
    const summaries = summarizeDeviations(deviations, days);
    return {
      counts: countDeviationDays(days),
      months: groupDeviationsByMonth(summaries),
      hasUncountedDays: summaries.some(
        ({ deviation, countedDayCount }) => countedDayCount < countDates(deviation),
      ),
    };
  }, [resolveRange, range, deviations]);

  return (
    <LegendList
      style={styles.list}
      data={months}
      keyExtractor={({ month }) => month}
      renderItem={({ item }) => <MonthSection {...item} />}
      estimatedItemSize={ESTIMATED_MONTH_HEIGHT}
      recycleItems
      ListHeaderComponent={
        <DeviationListHeader period={period} counts={isRangeValid ? counts : null} />
      }
      ListEmptyComponent={isRangeValid ? <NoDeviationsState child={child} period={period} /> : null}
      ListFooterComponent={
        <Box padding="l" paddingTop="s">
          {hasUncountedDays && (
            <Text variant="secondary" paddingHorizontal="xs">
              {t('deviations.list.partlyCountedFootnote')}
            </Text>
          )}
        </Box>
      }
    />
  );
}
