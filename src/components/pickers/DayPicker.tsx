import { useMemo, useState, type ReactElement } from 'react';
import { buildMonthLayout } from '../../domain/calendar/buildMonthLayout';
import { getYearMonth } from '../../domain/dates/months';
import type { DateRange, LocalDate, YearMonth } from '../../domain/dates/types';
import { resolveRotationDays } from '../../domain/schedule/resolveRotationDays';
import type { DayResolver, ResolvedDay } from '../../domain/schedule/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { useToday } from '../../state/useClock';
import { Box } from '../../ui/Box';
import { MonthGrid } from '../monthGrid/MonthGrid';
import { MonthPicker } from './MonthPicker';
import { StepHeader } from './StepHeader';
import { useMonthSteps } from './useMonthSteps';

function resolveWithoutPlan(range: DateRange): ResolvedDay[] {
  return resolveRotationDays([], range);
}

export type DayPickerOptions = {
  /** Colors the nights. Without it the grid is neutral. */
  resolveRange?: DayResolver;
  /** `years` suits a date far from today, such as a birth date. */
  initialView?: 'days' | 'years';
  /** The month shown while nothing is selected. Defaults to the current one. */
  initialMonth?: YearMonth;
};

type DayPickerProps = DayPickerOptions & {
  selectedRange: DateRange | null;
  onDayPress: (date: LocalDate) => void;
};

/** The month grid with navigation. Native date pickers exchange instants and can shift a day. */
export function DayPicker({
  selectedRange,
  onDayPress,
  resolveRange = resolveWithoutPlan,
  initialView = 'days',
  initialMonth,
}: DayPickerProps): ReactElement {
  const { t, firstWeekday, formatMonth } = useLocalization();
  const { playHaptic } = useServices();
  const today = useToday();
  const [month, setMonth] = useState(
    selectedRange ? getYearMonth(selectedRange.startDate) : (initialMonth ?? getYearMonth(today)),
  );
  const [view, setView] = useState<'days' | 'months' | 'years'>(
    selectedRange ? 'days' : initialView,
  );
  const layout = useMemo(
    () => buildMonthLayout(month, firstWeekday, resolveRange),
    [month, firstWeekday, resolveRange],
  );
  const monthSteps = useMonthSteps(month, setMonth);
  const title = formatMonth(month);

  function selectMonth(selectedMonth: YearMonth): void {
    setMonth(selectedMonth);
    setView('days');
  }

  function selectDay(date: LocalDate): void {
    playHaptic('selection');
    onDayPress(date);
  }

  if (view !== 'days') {
    return <MonthPicker value={month} onChange={selectMonth} startsWithYears={view === 'years'} />;
  }
  return (
    <Box gap="xs">
      <StepHeader
        title={title}
        titleAction={{
          label: t('common.picker.chooseMonth', { month: title }),
          onPress: () => setView('months'),
        }}
        {...monthSteps}
      />
      <MonthGrid
        layout={layout}
        today={today}
        selectedRange={selectedRange}
        onDayPress={selectDay}
        isCompact
      />
    </Box>
  );
}
