import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { MonthGrid } from '../../../components/monthGrid/MonthGrid';
import { buildMonthLayout, getMonthGridRange } from '../../../domain/calendar/buildMonthLayout';
import type { LocalDate, YearMonth } from '../../../domain/dates/types';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { useDayResolver } from '../../../state/useDayResolver';
import { useNoteCounts } from '../../../state/useNoteCounts';

export function MonthPage({ child, month }: { child: Child; month: YearMonth }): ReactElement {
  const { firstWeekday } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const resolveRange = useDayResolver(child);
  const noteCounts = useNoteCounts(child.id, getMonthGridRange(month, firstWeekday));
  const layout = useMemo(
    () => buildMonthLayout(month, firstWeekday, resolveRange),
    [month, firstWeekday, resolveRange],
  );
  const openDay = useCallback(
    (date: LocalDate) => navigation.navigate('DayDetail', { date }),
    [navigation],
  );
  return <MonthGrid layout={layout} today={today} noteCounts={noteCounts} onDayPress={openDay} />;
}
