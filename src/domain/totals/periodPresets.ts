import { getYearRange } from '../dates/dateRange';
import { getYear } from '../dates/localDate';
import { addMonths, getMonthRange, getYearMonth } from '../dates/months';
import type { DateRange, LocalDate } from '../dates/types';

export const PERIOD_PRESETS = [
  'thisYear',
  'yearToDate',
  'lastYear',
  'last12Months',
  'last24Months',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** The `monthCount` whole months before the current one, so that every night has passed. */
function getPastMonthsRange(today: LocalDate, monthCount: number): DateRange {
  const currentMonth = getYearMonth(today);
  return {
    startDate: getMonthRange(addMonths(currentMonth, -monthCount)).startDate,
    endDate: getMonthRange(addMonths(currentMonth, -1)).endDate,
  };
}

export function getPresetRange(preset: PeriodPreset, today: LocalDate): DateRange {
  switch (preset) {
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'yearToDate':
      return { ...getYearRange(getYear(today)), endDate: today };
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
    case 'last12Months':
      return getPastMonthsRange(today, 12);
    case 'last24Months':
      return getPastMonthsRange(today, 24);
  }
}

export function findPreset(range: DateRange, today: LocalDate): PeriodPreset | undefined {
  return PERIOD_PRESETS.find((preset) => {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  });
}
