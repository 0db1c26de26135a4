import { getYearRange } from '../dates/dateRange';
import { getYear } from '../dates/localDate';
import type { DateRange } from '../dates/types';
import { getOtherParent, type ParentSlot } from '../family/parentSlot';
import { resolveDays } from '../schedule/resolveDays';
import type { Deviation, Plan } from '../schedule/types';
import { countDeviationDays, type DeviationDayCounts } from '../totals/countDeviationDays';

/** `givingParent` gives away `givenRange` and gets `receivedRange`. A range is null until chosen. */
export type Swap = {
  givingParent: ParentSlot;
  givenRange: DateRange | null;
  receivedRange: DateRange | null;
  comment: string;
};

/** The deviation days of the whole calendar years that a swap touches. */
export type SwapEffect = {
  firstYear: number;
  lastYear: number;
  before: DeviationDayCounts;
  after: DeviationDayCounts;
};

/** One deviation for each chosen range, the given one first. */
export function listSwapDeviations(swap: Swap): Deviation[] {
  const { givingParent, givenRange, receivedRange, comment } = swap;
  const stays = [
    { range: givenRange, actualParent: getOtherParent(givingParent) },
    { range: receivedRange, actualParent: givingParent },
  ];
  return stays.flatMap(({ range, actualParent }) =>
    range ? { ...range, actualParent, reason: 'swap', comment } : [],
  );
}

/** Compares `deviations` with and without `swap`. Null while `swap` has no range. */
export function computeSwapEffect(
  plan: Plan,
  deviations: Deviation[],
  swap: Swap,
): SwapEffect | null {
  const swapDeviations = listSwapDeviations(swap);
  if (swapDeviations.length === 0) return null;
  const firstYear = Math.min(...swapDeviations.map(({ startDate }) => getYear(startDate)));
  const lastYear = Math.max(...swapDeviations.map(({ endDate }) => getYear(endDate)));
  const period = {
    startDate: getYearRange(firstYear).startDate,
    endDate: getYearRange(lastYear).endDate,
  };
  return {
    firstYear,
    lastYear,
    before: countDeviationDays(resolveDays(plan, deviations, period)),
    after: countDeviationDays(resolveDays(plan, [...deviations, ...swapDeviations], period)),
  };
}
