import { addDays } from '../dates/localDate';
import { FRIDAY, getWeekday, SATURDAY } from '../dates/weeks';
import type { ParentSlot } from '../family/parentSlot';
import type { ResolvedDay } from '../schedule/types';
import { countNights, type NightCounts, type ParentCounts } from './countNights';
import { countNightsByMonth, type MonthNightCounts } from './countNightsByMonth';
import { listStays, type Stay } from './listStays';

/** Every figure except `nights.planned` and `months[].planned` counts effective parents. */
export type NightStatistics = {
  nights: NightCounts;
  months: MonthNightCounts[];
  /** Null unless the range consists of whole months. */
  nightsPerMonth: ParentCounts | null;
  /** Friday and Saturday nights. */
  weekendNights: ParentCounts;
  holidayNights: ParentCounts;
  /** Handovers by the receiving parent. */
  handovers: ParentCounts;
  /** Clipped to the range. The earliest one wins a tie. */
  longestStays: Record<ParentSlot, Stay | null>;
};

/** `days` must be consecutive: the weekday is derived from the index. */
function filterWeekendDays(days: ResolvedDay[]): ResolvedDay[] {
  if (!days[0]) return [];
  const firstWeekday = getWeekday(days[0].date);
  return days.filter((_, index) => {
    const weekday = ((firstWeekday - 1 + index) % 7) + 1;
    return weekday === FRIDAY || weekday === SATURDAY;
  });
}

function findLongestStays(days: ResolvedDay[]): NightStatistics['longestStays'] {
  const longestStays: NightStatistics['longestStays'] = { A: null, B: null };
  for (const stay of listStays(days)) {
    const longestNightCount = longestStays[stay.parent]?.nightCount ?? 0;
    if (stay.nightCount > longestNightCount) longestStays[stay.parent] = stay;
  }
  return longestStays;
}

function coversWholeMonths(days: ResolvedDay[]): boolean {
  const firstDay = days[0];
  const lastDay = days[days.length - 1];
  if (!firstDay || !lastDay) return false;
  return firstDay.date.endsWith('-01') && addDays(lastDay.date, 1).endsWith('-01');
}

/** `days` is the result of `resolveDays` for the chosen range. */
export function computeNightStatistics(days: ResolvedDay[]): NightStatistics {
  const nights = countNights(days);
  const months = countNightsByMonth(days);
  const { A, B } = nights.effective;
  return {
    nights,
    months,
    nightsPerMonth: coversWholeMonths(days) ? { A: A / months.length, B: B / months.length } : null,
    weekendNights: countNights(filterWeekendDays(days)).effective,
    holidayNights: countNights(days.filter((day) => day.source?.type === 'holiday')).effective,
    handovers: countNights(days.filter((day) => day.isHandover)).effective,
    longestStays: findLongestStays(days),
  };
}
