import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactElement } from 'react';
import type { DateRange } from '../../../domain/dates/types';
import type { Child } from '../../../domain/family/types';
import { computeNightStatistics } from '../../../domain/totals/computeNightStatistics';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { useDayResolver } from '../../../state/useDayResolver';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Section } from '../../../ui/Section';
import { NightShareCard } from '../NightShareCard';
import { MonthChart } from './MonthChart';
import { StatisticsTable } from './StatisticsTable';

export function StatisticsReport({
  child,
  range,
}: {
  child: Child;
  range: DateRange;
}): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const resolveRange = useDayResolver(child);
  const statistics = useMemo(
    () => computeNightStatistics(resolveRange(range)),
    [resolveRange, range],
  );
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
      <Section
        title={`${formatDateRange(range, 'date')} · ${child.name}`}
        footnote={range.endDate > today ? t('statistics.includesFuture') : undefined}
      >
        <NightShareCard nights={statistics.nights} />
      </Section>
      <Section title={t('statistics.byMonth')}>
        <MonthChart months={statistics.months} />
      </Section>
      <Section title={t('statistics.details')} footnote={t('statistics.detailsFootnote')}>
        <StatisticsTable statistics={statistics} />
      </Section>
      <Banner tone="info" message={t('statistics.disclaimer')} />
    </>
  );
}
