import { useMemo, useState } from 'react';
import { getYearRange } from '../../../domain/dates/dateRange';
import { getYear } from '../../../domain/dates/localDate';
import type { DateRange } from '../../../domain/dates/types';
import { useToday } from '../../../state/useClock';

export const PERIOD_TYPES = ['thisYear', 'lastYear', 'custom'] as const;

export type PeriodType = (typeof PERIOD_TYPES)[number];

export type Period = {
  type: PeriodType;
  /** Can be reversed while `type` is `custom`. */
  range: DateRange;
  selectType: (type: PeriodType) => void;
  selectCustomRange: (range: DateRange) => void;
};

/** The period of the totals and the list. The custom range starts as the current year. */
export function usePeriod(): Period {
  const year = getYear(useToday());
  const [type, selectType] = useState<PeriodType>('thisYear');
  const [customRange, setCustomRange] = useState(getYearRange(year));
  const range = useMemo(() => {
    if (type === 'custom') return customRange;
    return getYearRange(type === 'thisYear' ? year : year - 1);
  }, [type, customRange, year]);

  function selectCustomRange(selectedRange: DateRange): void {
    selectType('custom');
    setCustomRange(selectedRange);
  }

  return { type, range, selectType, selectCustomRange };
}
