import { toLocalDate } from '../dates/epochDay';
import type { EpochRange } from '../dates/epochRange';
import { getYear } from '../dates/localDate';
import type { EpochDay } from '../dates/types';
import { getOtherParent, type ParentSlot } from '../family/parentSlot';
import { resolveMonthDay } from './getDateRuleRange';
import type { HolidaySplit } from './types';

export type EpochPart = EpochRange & { parent: ParentSlot };

/** The days of `range` on which `split` changes the parent, in ascending order. */
export function listSplitDays(range: EpochRange, split: HolidaySplit | null): EpochDay[] {
  if (split === null) return [];
  const { startDay, endDay } = range;
  const nightCount = endDay - startDay + 1;
  switch (split.type) {
    case 'half':
      return nightCount > 1 ? [startDay + Math.ceil(nightCount / 2)] : [];
    case 'weekly': {
      const length = Math.ceil(nightCount / 7) - 1;
      return Array.from({ length }, (_, index) => startDay + (index + 1) * 7);
    }
    case 'fixed_date': {
      const startYear = getYear(toLocalDate(startDay));
      return [startYear, startYear + 1]
        .map((year) => resolveMonthDay(split.monthDay, year))
        .filter((day) => day >= startDay && day <= endDay)
        .slice(0, 1);
    }
  }
}

/** Non-empty parts of `range` that start with `firstParent` and alternate at each split day. */
export function splitNights(
  range: EpochRange,
  firstParent: ParentSlot,
  splitDays: EpochDay[],
): EpochPart[] {
  const parts: EpochPart[] = [];
  let parent = firstParent;
  let startDay = range.startDay;
  for (const nextStartDay of [...splitDays, range.endDay + 1]) {
    if (nextStartDay > startDay) parts.push({ parent, startDay, endDay: nextStartDay - 1 });
    parent = getOtherParent(parent);
    startDay = nextStartDay;
  }
  return parts;
}
