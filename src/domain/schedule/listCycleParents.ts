import { getDateParts, toEpochDay, toLocalDate } from '../dates/epochDay';
import type { EpochRange } from '../dates/epochRange';
import type { EpochDay } from '../dates/types';
import { FRIDAY, getEpochWeekStart, getIsoWeek, getModulo } from '../dates/weeks';
import { getOtherParent, type ParentSlot } from '../family/parentSlot';
import type { RotationCycle } from './types';

type WeekendCycle = Extract<RotationCycle, { type: 'monthly_weekends' }>;

/** `pattern[0]` falls on `anchorDay`, and `pattern` repeats in both directions. */
function repeatPattern(
  pattern: ParentSlot[],
  anchorDay: EpochDay,
  range: EpochRange,
): ParentSlot[] {
  const startIndex = getModulo(range.startDay - anchorDay, pattern.length);
  const endIndex = startIndex + range.endDay - range.startDay + 1;
  const repeatCount = Math.ceil(endIndex / pattern.length);
  return Array<ParentSlot[]>(repeatCount).fill(pattern).flat().slice(startIndex, endIndex);
}

/** Each week from `weekday` takes `pattern[0..6]` where `usesFirstHalf`, else `pattern[7..13]`. */
function selectWeeks(
  pattern: ParentSlot[],
  weekday: number,
  range: EpochRange,
  usesFirstHalf: (weekStart: EpochDay) => boolean,
): ParentSlot[] {
  const firstWeekStart = getEpochWeekStart(range.startDay, weekday);
  const parents: ParentSlot[] = [];
  for (let weekStart = firstWeekStart; weekStart <= range.endDay; weekStart += 7) {
    parents.push(...(usesFirstHalf(weekStart) ? pattern.slice(0, 7) : pattern.slice(7)));
  }
  return parents.slice(range.startDay - firstWeekStart, range.endDay - firstWeekStart + 1);
}

function getDayOfMonth(epochDay: EpochDay): number {
  return getDateParts(toLocalDate(epochDay)).day;
}

/** 1 to 5. Null for a `full_weekend` whose Sunday is in the month after its Saturday. */
function getWeekendOrdinal(friday: EpochDay, basis: WeekendCycle['weekendBasis']): number | null {
  if (basis === 'friday') return Math.ceil(getDayOfMonth(friday) / 7);
  if (getDayOfMonth(friday + 2) === 1) return null;
  return Math.ceil(getDayOfMonth(friday + 1) / 7);
}

function isListedWeekend(cycle: WeekendCycle, friday: EpochDay): boolean {
  const ordinal = getWeekendOrdinal(friday, cycle.weekendBasis);
  return ordinal !== null && cycle.weekendOrdinals.includes(ordinal);
}

function isEvenWeek(epochDay: EpochDay): boolean {
  return getIsoWeek(epochDay).week % 2 === 0;
}

/** The parent that `cycle` gives each night of the non-empty `range`. */
export function listCycleParents(cycle: RotationCycle, range: EpochRange): ParentSlot[] {
  switch (cycle.type) {
    case 'one_week':
    case 'two_week': {
      const stayLength = cycle.type === 'one_week' ? 7 : 14;
      const pattern = [cycle.startParent, getOtherParent(cycle.startParent)].flatMap((parent) =>
        Array<ParentSlot>(stayLength).fill(parent),
      );
      const anchorDay = getEpochWeekStart(toEpochDay(cycle.startDate), cycle.handoverWeekday);
      return repeatPattern(pattern, anchorDay, range);
    }
    case 'custom':
      return repeatPattern(cycle.pattern, toEpochDay(cycle.startDate), range);
    case 'week_parity':
      return selectWeeks(cycle.pattern, cycle.handoverWeekday, range, isEvenWeek);
    case 'monthly_weekends':
      return selectWeeks(cycle.pattern, FRIDAY, range, (friday) => isListedWeekend(cycle, friday));
  }
}
