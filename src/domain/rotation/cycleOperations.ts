import { createEpochDay } from '../dates/epochDay';
import type { EpochRange } from '../dates/epochRange';
import { addDays, countDaysBetween } from '../dates/localDate';
import type { LocalDate } from '../dates/types';
import { FRIDAY, getModulo, getWeekday } from '../dates/weeks';
import { getOtherParent, type ParentSlot } from '../family/parentSlot';
import { listCycleParents } from '../schedule/listCycleParents';
import type { RotationCycle } from '../schedule/types';

export type PatternCycle = Extract<RotationCycle, { pattern: ParentSlot[] }>;

/** Four whole years with one week 53, over which a cycle that follows the calendar is averaged. */
const SHARE_SAMPLE_RANGE: EpochRange = {
  startDay: createEpochDay(2024, 1, 1),
  endDay: createEpochDay(2027, 12, 31),
};

export function swapParents(cycle: RotationCycle): RotationCycle {
  if ('pattern' in cycle) return { ...cycle, pattern: cycle.pattern.map(getOtherParent) };
  return { ...cycle, startParent: getOtherParent(cycle.startParent) };
}

/** Every night moves 7 days later. The last week of the pattern becomes its first. */
export function shiftByWeek(cycle: PatternCycle): PatternCycle {
  const splitIndex = cycle.pattern.length - (7 % cycle.pattern.length);
  const pattern = [...cycle.pattern.slice(splitIndex), ...cycle.pattern.slice(0, splitIndex)];
  return { ...cycle, pattern };
}

export function toggleNight(cycle: PatternCycle, nightIndex: number): PatternCycle {
  const pattern = cycle.pattern.map((parent, index) =>
    index === nightIndex ? getOtherParent(parent) : parent,
  );
  return { ...cycle, pattern };
}

/** The nights of one cycle, from its first night. */
export function getCyclePattern(cycle: RotationCycle): ParentSlot[] {
  if ('pattern' in cycle) return cycle.pattern;
  const stayLength = cycle.type === 'one_week' ? 7 : 14;
  return [cycle.startParent, getOtherParent(cycle.startParent)].flatMap((parent) =>
    Array<ParentSlot>(stayLength).fill(parent),
  );
}

export function getFirstParent(cycle: RotationCycle): ParentSlot {
  return getCyclePattern(cycle)[0] ?? 'A';
}

/** The parent with more nights in the cycle's pattern, or null when both have as many. */
export function findMajorityParent(cycle: RotationCycle): ParentSlot | null {
  const pattern = getCyclePattern(cycle);
  const nightCountA = pattern.filter((parent) => parent === 'A').length;
  const nightCountB = pattern.length - nightCountA;
  if (nightCountA === nightCountB) return null;
  return nightCountA > nightCountB ? 'A' : 'B';
}

/** The same nights, with `startDate` moved by whole cycles to the repetition that covers `date`. */
export function alignCycle(cycle: PatternCycle, date: LocalDate): PatternCycle {
  if (cycle.type !== 'custom') return cycle;
  const nightIndex = getModulo(countDaysBetween(cycle.startDate, date), cycle.pattern.length);
  return { ...cycle, startDate: addDays(date, -nightIndex) };
}

/** Whole percentages of the nights that add up to 100. */
export function getCycleShares(cycle: RotationCycle): Record<ParentSlot, number> {
  const followsCalendar = cycle.type === 'week_parity' || cycle.type === 'monthly_weekends';
  const nights = followsCalendar
    ? listCycleParents(cycle, SHARE_SAMPLE_RANGE)
    : getCyclePattern(cycle);
  const shareA = Math.round(
    (100 * nights.filter((parent) => parent === 'A').length) / nights.length,
  );
  return { A: shareA, B: 100 - shareA };
}

/** The ISO weekday of the first night in the cycle's pattern. */
export function getFirstWeekday(cycle: RotationCycle): number {
  if (cycle.type === 'custom') return getWeekday(cycle.startDate);
  return cycle.type === 'monthly_weekends' ? FRIDAY : cycle.handoverWeekday;
}
