import { createEpochDay } from '../dates/epochDay';
import type { EpochRange } from '../dates/epochRange';
import { getEasterSunday } from '../dates/getEasterSunday';
import { countDaysInMonth } from '../dates/months';
import type { EpochDay, MonthDay } from '../dates/types';
import { countIsoWeeks, getEpochWeekStart, getIsoWeekStart } from '../dates/weeks';
import { LAST_ORDINAL, type NthWeekdayRule, type WeeksRule } from '../holidays/dateRules';
import type { HolidayDateRule } from './types';

type Offsets = { startOffsetDays: number; endOffsetDays: number };

/** `02-29` gives 28 February in a common year. */
export function resolveMonthDay(monthDay: MonthDay, year: number): EpochDay {
  const month = Number(monthDay.slice(0, 2));
  const day = monthDay === '02-29' ? countDaysInMonth(year, 2) : Number(monthDay.slice(3));
  return createEpochDay(year, month, day);
}

function getIsoWeeksRange(rule: WeeksRule, year: number): EpochRange | null {
  const endWeek = rule.endWeek === 53 ? countIsoWeeks(year) : rule.endWeek;
  if (rule.startWeek > endWeek) return null;
  const monday = getIsoWeekStart(year, rule.startWeek);
  const weekCount = endWeek - rule.startWeek + 1;
  return { startDay: monday + rule.startOffsetDays, endDay: monday + weekCount * 7 - 1 };
}

function getNthWeekday({ month, weekday, ordinal }: NthWeekdayRule, year: number): EpochDay {
  const latestDayOfMonth = ordinal === LAST_ORDINAL ? countDaysInMonth(year, month) : ordinal * 7;
  return getEpochWeekStart(createEpochDay(year, month, latestDayOfMonth), weekday);
}

function applyOffsets(anchorDay: EpochDay, offsets: Offsets): EpochRange {
  return {
    startDay: anchorDay + offsets.startOffsetDays,
    endDay: anchorDay + offsets.endOffsetDays,
  };
}

/** The dates of `dateRule` for `year`. Null when `startWeek` is 53 and `year` has 52 weeks. */
export function getDateRuleRange(dateRule: HolidayDateRule, year: number): EpochRange | null {
  switch (dateRule.type) {
    case 'iso_weeks':
      return getIsoWeeksRange(dateRule, year);
    case 'easter':
      return applyOffsets(getEasterSunday(year), dateRule);
    case 'nth_weekday':
      return applyOffsets(getNthWeekday(dateRule, year), dateRule);
    case 'fixed_dates': {
      const endYear = dateRule.endMonthDay < dateRule.startMonthDay ? year + 1 : year;
      return {
        startDay: resolveMonthDay(dateRule.startMonthDay, year),
        endDay: resolveMonthDay(dateRule.endMonthDay, endYear),
      };
    }
  }
}
