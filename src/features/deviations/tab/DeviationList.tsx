import { useMemo, type ReactElement } from 'react';
import { MonthGroupedList } from '../../../components/MonthGroupedList';
import type { LocalDate } from '../../../domain/dates/types';
import type { Child } from '../../../domain/family/types';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import { countDeviationDays } from '../../../domain/totals/countDeviationDays';
import {
  summarizeDeviations,
  type DeviationSummary,
} from '../../../domain/totals/summarizeDeviations';
import { useDayResolver } from '../../../state/useDayResolver';
import { useDeviations } from '../../../state/useDeviations';
import { DeviationListHeader } from './DeviationListHeader';
import { DeviationRow } from './DeviationRow';
import { EmptyPeriodState } from './EmptyPeriodState';
import { NoDeviationsState } from './NoDeviationsState';
import { usePeriod } from './usePeriod';

type DeviationItem = DeviationSummary<StoredDeviation> & { id: string };

function getFirstDateInPeriod(item: DeviationItem): LocalDate {
  return item.clippedRange.startDate;
}

function renderRow(item: DeviationItem): ReactElement {
  return <DeviationRow summary={item} />;
}

/** The totals and deviations of one period, newest first. Only that period's days are resolved. */
export function DeviationList({ child }: { child: Child }): ReactElement {
  const period = usePeriod();
  const deviations = useDeviations(child.id);
  const resolveRange = useDayResolver(child);
  const { range } = period;
  const isRangeValid = range.startDate <= range.endDate;

  const { counts, items } = useMemo(() => {
    const days = resolveRange(range);
    return {
      counts: countDeviationDays(days),
      items: summarizeDeviations(deviations, days)
        .map((summary) => ({ ...summary, id: summary.deviation.id }))
        .reverse(),
    };
  }, [resolveRange, range, deviations]);

  const firstDeviation = deviations[0];
  const lastDeviation = deviations[deviations.length - 1];
  if (!firstDeviation || !lastDeviation) return <NoDeviationsState child={child} />;

  const fullRange = { startDate: firstDeviation.startDate, endDate: lastDeviation.endDate };
  const emptyState = (
    <EmptyPeriodState child={child} onShowAll={() => period.selectCustomRange(fullRange)} />
  );

  return (
    <MonthGroupedList
      items={items}
      getDate={getFirstDateInPeriod}
      renderRow={renderRow}
      header={<DeviationListHeader period={period} counts={isRangeValid ? counts : null} />}
      emptyState={isRangeValid ? emptyState : undefined}
    />
  );
}
