import { useState } from 'react';
import { useHardwareBack } from '../../components/useHardwareBack';
import { createYearMonth, getMonthParts, getYearMonth } from '../../domain/dates/months';
import type { YearMonth } from '../../domain/dates/types';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../state/useClock';
import { useAnnouncement } from '../../ui/useAnnouncement';

export type CalendarMode = 'month' | 'year';

export type CalendarView = {
  mode: CalendarMode;
  /** In the year mode, a month of the visible year. */
  month: YearMonth;
  showMonth: (month: YearMonth) => void;
  showYear: (year: number) => void;
  showToday: () => void;
  toggleMode: () => void;
};

/** A null `month` follows today's date, also across midnight. */
type Selection = { mode: CalendarMode; month: YearMonth | null };

const INITIAL_SELECTION: Selection = { mode: 'month', month: null };

/** What the Calendar tab shows. Announces each change, and lets Android's back leave the year. */
export function useCalendarView(): CalendarView {
  const { formatMonth } = useLocalization();
  const today = useToday();
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const { mode } = selection;
  const month = selection.month ?? getYearMonth(today);
  const { year, month: monthNumber } = getMonthParts(month);

  const title = mode === 'month' ? formatMonth(month) : String(year);
  useAnnouncement(selection === INITIAL_SELECTION ? undefined : title);

  function toggleMode(): void {
    setSelection({ ...selection, mode: mode === 'month' ? 'year' : 'month' });
  }

  useHardwareBack(mode === 'year' ? toggleMode : undefined);

  return {
    mode,
    month,
    showMonth: (nextMonth) => setSelection({ mode: 'month', month: nextMonth }),
    showYear: (nextYear) =>
      setSelection({ mode: 'year', month: createYearMonth(nextYear, monthNumber) }),
    showToday: () => setSelection({ mode, month: null }),
    toggleMode,
  };
}
