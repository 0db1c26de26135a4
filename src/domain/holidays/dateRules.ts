import type { MonthDay } from '../dates/types';
import type { HolidayDateRule } from '../schedule/types';

export type WeeksRule = Extract<HolidayDateRule, { type: 'iso_weeks' }>;
export type NthWeekdayRule = Extract<HolidayDateRule, { type: 'nth_weekday' }>;

export const LAST_ORDINAL = -1;
export const WEEKDAY_ORDINALS = [1, 2, 3, 4, LAST_ORDINAL];

/** Monday, the Saturday before and the Friday before. */
export const WEEK_START_OFFSETS = [0, -2, -3];

/** The first and last night, in days from the rule's reference day. */
export type NightOffsets = [startOffsetDays: number, endOffsetDays: number];

export function createWeeksRule(startWeek: number, endWeek: number): WeeksRule {
  return { type: 'iso_weeks', startWeek, endWeek, startOffsetDays: 0 };
}

export function createFixedDatesRule(
  startMonthDay: MonthDay,
  endMonthDay: MonthDay = startMonthDay,
): HolidayDateRule {
  return { type: 'fixed_dates', startMonthDay, endMonthDay };
}

export function createEasterRule([startOffsetDays, endOffsetDays]: NightOffsets): HolidayDateRule {
  return { type: 'easter', startOffsetDays, endOffsetDays };
}

export function createNthWeekdayRule(
  ordinal: number,
  weekday: number,
  month: number,
  [startOffsetDays, endOffsetDays]: NightOffsets = [0, 0],
): HolidayDateRule {
  return { type: 'nth_weekday', month, weekday, ordinal, startOffsetDays, endOffsetDays };
}

/** The Saturday before Palm Sunday to Easter Monday. */
export const EASTER_BREAK_RULE = createEasterRule([-8, 1]);
