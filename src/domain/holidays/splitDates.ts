import { countDates } from '../dates/dateRange';
import { toLocalDate } from '../dates/epochDay';
import { addDays, getYear } from '../dates/localDate';
import type { DateRange, LocalDate, MonthDay } from '../dates/types';
import type { HolidayTerms } from '../plan/holidayRuleEdits';
import { getDateRuleRange, resolveMonthDay } from '../schedule/getDateRuleRange';
import { listSplitDays } from '../schedule/splitNights';
import { getMonthDay } from './fitDateRule';

/** The first night of the second half of `range`, as a `half` split counts it. */
export function getMiddleDate(range: DateRange): LocalDate {
  return addDays(range.startDate, Math.ceil(countDates(range) / 2));
}

/** `monthDay` in the year of `range` that holds it, which is the second one after New Year. */
export function findSplitDate(range: DateRange, monthDay: MonthDay): LocalDate {
  const isBeforeStart = monthDay < getMonthDay(range.startDate);
  const year = getYear(isBeforeStart ? range.endDate : range.startDate);
  return toLocalDate(resolveMonthDay(monthDay, year));
}

/** The years of `years` in which a split on a date leaves all nights with one parent. */
export function listUnsplitYears({ dateRule, split }: HolidayTerms, years: number[]): number[] {
  if (split?.type !== 'fixed_date') return [];
  return years.filter((year) => {
    const range = getDateRuleRange(dateRule, year);
    return !range || listSplitDays(range, split).every((splitDay) => splitDay === range.startDay);
  });
}
