import { useMemo, useState } from 'react';
import type { DateRange } from '../../../domain/dates/types';
import { getPresetRange } from '../../../domain/totals/periodPresets';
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
  const today = useToday();
  const [type, selectType] = useState<PeriodType>('thisYear');
  const [customRange, setCustomRange] = useState(getPresetRange('thisYear', today));
  const range = useMemo(
    () => (type === 'custom' ? customRange : getPresetRange(type, today)),
    [type, customRange, today],
  );

  function selectCustomRange(selectedRange: DateRange): void {
    selectType('custom');
    setCustomRange(selectedRange);
  }

  return { type, range, selectType, selectCustomRange };
}
