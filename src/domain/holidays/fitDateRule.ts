import { countDates } from '../dates/dateRange';
import { getDateParts, toEpochDay, toLocalDate } from '../dates/epochDay';
import { toDateRange, toEpochRange } from '../dates/epochRange';
import { getYear } from '../dates/localDate';
import type { DateRange, EpochDay, LocalDate, MonthDay } from '../dates/types';
import { getIsoWeek, getWeekday, MONDAY, THURSDAY } from '../dates/weeks';
import { getDateRuleRange } from '../schedule/getDateRuleRange';
import type { HolidayDateRule } from '../schedule/types';
import { MAX_OFFSET_DAYS } from '../validation/holidayRuleSchema';
import {
  createFixedDatesRule,
  createNthWeekdayRule,
  createWeeksRule,
  EASTER_BREAK_RULE,
  LAST_ORDINAL,
  WEEK_START_OFFSETS,
  type WeeksRule,
} from './dateRules';

type OffsetDateRule = Extract<HolidayDateRule, { endOffsetDays: number }>;

export function getMonthDay(date: LocalDate): MonthDay {
  return date.slice(5);
}

/** The dates of `dateRule` in `year`. A week 53 that `year` lacks is given as week 52. */
export function getExampleRange(dateRule: HolidayDateRule, year: number): DateRange {
  const range = getDateRuleRange(dateRule, year);
  return range ? toDateRange(range) : getExampleRange(createWeeksRule(52, 52), year);
}

/** The day from which the offsets count: Easter Sunday, or the nth weekday. */
export function getReferenceDate(dateRule: OffsetDateRule, year: number): LocalDate {
  return getExampleRange({ ...dateRule, startOffsetDays: 0, endOffsetDays: 0 }, year).startDate;
}

function findNearestReferenceDay(dateRule: OffsetDateRule, epochDay: EpochDay): EpochDay {
  const year = getYear(toLocalDate(epochDay));
  return [year - 1, year, year + 1]
    .map((candidateYear) => toEpochDay(getReferenceDate(dateRule, candidateYear)))
    .reduce((nearest, day) =>
      Math.abs(day - epochDay) < Math.abs(nearest - epochDay) ? day : nearest,
    );
}

/** The ISO weeks that hold most of `range`: a weekend at either end belongs to its neighbor. */
export function fitWeeks(range: DateRange): WeeksRule {
  const { startDay, endDay } = toEpochRange(range);
  const startWeek = getIsoWeek(Math.min(startDay + THURSDAY - MONDAY, endDay)).week;
  const endWeek = getIsoWeek(Math.max(endDay - 1, startDay)).week;
  return createWeeksRule(startWeek, Math.max(startWeek, endWeek));
}

/** A rule of `type` to start from: near `range`, or the Easter break for `easter`. */
export function createDateRule(type: HolidayDateRule['type'], range: DateRange): HolidayDateRule {
  switch (type) {
    case 'iso_weeks':
      return fitWeeks(range);
    case 'fixed_dates':
      return createFixedDatesRule(getMonthDay(range.startDate), getMonthDay(range.endDate));
    case 'easter':
      return EASTER_BREAK_RULE;
    case 'nth_weekday': {
      const { month, day } = getDateParts(range.startDate);
      const ordinal = day > 28 ? LAST_ORDINAL : Math.ceil(day / 7);
      const endOffsetDays = Math.min(countDates(range) - 1, MAX_OFFSET_DAYS);
      return createNthWeekdayRule(ordinal, getWeekday(range.startDate), month, [0, endOffsetDays]);
    }
  }
}

/** `dateRule` with the weeks, dates or offsets that give `range`. The result is not validated. */
export function fitDateRule(dateRule: HolidayDateRule, range: DateRange): HolidayDateRule {
  if (!('endOffsetDays' in dateRule)) return createDateRule(dateRule.type, range);
  const { startDay, endDay } = toEpochRange(range);
  const referenceDay = findNearestReferenceDay(dateRule, startDay);
  return {
    ...dateRule,
    startOffsetDays: startDay - referenceDay,
    endOffsetDays: endDay - referenceDay,
  };
}

/** The weeks of `year` whose nights are exactly `range`, or null when there are none. */
export function findExactWeeks(range: DateRange, year: number): WeeksRule | null {
  const candidates = WEEK_START_OFFSETS.map((startOffsetDays) => ({
    ...fitWeeks(range),
    startOffsetDays,
  }));
  const exactWeeks = candidates.find((weeks) => {
    const { startDate, endDate } = getExampleRange(weeks, year);
    return startDate === range.startDate && endDate === range.endDate;
  });
  return exactWeeks ?? null;
}
