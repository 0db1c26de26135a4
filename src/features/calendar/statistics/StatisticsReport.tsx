import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactElement } from 'react';
import type { DateRange } from '../../../domain/dates/types';
import type { Child } from '../../../domain/family/types';
import { computeNightStatistics } from '../../../domain/totals/computeNightStatistics';
import { countAssumedNights } from '../../../domain/totals/countAssumedNights';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { useDayResolver } from '../../../state/useDayResolver';
import { usePlan } from '../../../state/useFamily';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { NightShareCard } from '../NightShareCard';
import { AssumedNightsBanner } from './AssumedNightsBanner';
import { MonthChart } from './MonthChart';
import { StatisticsTable } from './StatisticsTable';

type StatisticsReportProps = { child: Child; range: DateRange };

export function StatisticsReport({ child, range }: StatisticsReportProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const resolveRange = useDayResolver(child);
  const plan = usePlan(child.planId);
  const days = useMemo(() => resolveRange(range), [resolveRange, range]);
  const statistics = useMemo(() => computeNightStatistics(days), [days]);
  const { effective } = statistics.nights;

  if (effective.A + effective.B === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('statistics.empty.title')}
        message={t('statistics.empty.message')}
      >
        <Button
          label={t('calendar.noRotation.action')}
          onPress={() => navigation.navigate('Rotation')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Section title={`${formatDateRange(range, 'date')} · ${child.name}`}>
        <NightShareCard nights={statistics.nights} />
        <AssumedNightsBanner nights={countAssumedNights(plan, days, today)} />
      </Section>
      <Section title={t('statistics.byMonth')}>
        <MonthChart months={statistics.months} />
      </Section>
      <Section title={t('statistics.details')} footnote={t('statistics.detailsFootnote')}>
        <StatisticsTable statistics={statistics} />
      </Section>
      <Text variant="secondary" paddingHorizontal="xs">
        {t('statistics.disclaimer')}
      </Text>
    </>
  );
}
