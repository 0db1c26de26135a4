import { type, type Traversal } from 'arktype';
import { countDaysBetween, isLocalDate, MAX_YEAR, MIN_YEAR } from '../dates/localDate';
import type { MonthDay } from '../dates/types';
import { getModulo } from '../dates/weeks';
import { WEEK_START_OFFSETS, WEEKDAY_ORDINALS } from '../holidays/dateRules';
import { checkIntegerBetween, localTimeSchema, weekdaySchema } from './fieldSchemas';
import { rejectValue } from './validationCode';

export const MAX_WEEK = 53;
export const MAX_OFFSET_DAYS = 70;
const MAX_FIXED_DATES_NIGHTS = 183;
const LEAP_YEAR = 2024;
const LEAP_YEAR_DAY_COUNT = 366;

export const yearSchema = type('number').narrow(
  checkIntegerBetween(MIN_YEAR, MAX_YEAR, 'yearOutOfRange'),
);

const weekSchema = type('number').narrow(checkIntegerBetween(1, MAX_WEEK, 'weekOutOfRange'));

const offsetSchema = type('number').narrow(
  checkIntegerBetween(-MAX_OFFSET_DAYS, MAX_OFFSET_DAYS, 'offsetOutOfRange'),
);

const monthDaySchema = type('string').narrow(
  (text, traversal) =>
    isLocalDate(`${LEAP_YEAR}-${text}`) || rejectValue(traversal, 'invalidValue'),
);

function checkOffsetOrder(
  offsets: { startOffsetDays: number; endOffsetDays: number },
  traversal: Traversal,
): boolean {
  return (
    offsets.startOffsetDays <= offsets.endOffsetDays ||
    rejectValue(traversal, 'endBeforeStart', 'endOffsetDays')
  );
}

/** The length of the longest occurrence, which is one that includes 29 February. */
function countMaxNights(startMonthDay: MonthDay, endMonthDay: MonthDay): number {
  const dayCount = countDaysBetween(`${LEAP_YEAR}-${startMonthDay}`, `${LEAP_YEAR}-${endMonthDay}`);
  return getModulo(dayCount, LEAP_YEAR_DAY_COUNT) + 1;
}

export const isoWeeksSchema = type({
  type: "'iso_weeks'",
  startWeek: weekSchema,
  endWeek: weekSchema,
  startOffsetDays: type.enumerated(...WEEK_START_OFFSETS),
}).narrow(
  ({ startWeek, endWeek }, traversal) =>
    startWeek <= endWeek || rejectValue(traversal, 'endWeekBeforeStartWeek', 'endWeek'),
);

const easterSchema = type({
  type: "'easter'",
  startOffsetDays: offsetSchema,
  endOffsetDays: offsetSchema,
}).narrow(checkOffsetOrder);

const fixedDatesSchema = type({
  type: "'fixed_dates'",
  startMonthDay: monthDaySchema,
  endMonthDay: monthDaySchema,
}).narrow(
  ({ startMonthDay, endMonthDay }, traversal) =>
    countMaxNights(startMonthDay, endMonthDay) <= MAX_FIXED_DATES_NIGHTS ||
    rejectValue(traversal, 'fixedDatesTooLong', 'endMonthDay'),
);

const nthWeekdaySchema = type({
  type: "'nth_weekday'",
  month: '1 <= number.integer <= 12',
  weekday: weekdaySchema,
  ordinal: type.enumerated(...WEEKDAY_ORDINALS),
  startOffsetDays: offsetSchema,
  endOffsetDays: offsetSchema,
}).narrow(checkOffsetOrder);

const splitSchema = type({ type: "'half' | 'weekly'" }).or({
  type: "'fixed_date'",
  monthDay: monthDaySchema,
});

const visitTimesSchema = type({ startTime: localTimeSchema, endTime: localTimeSchema }).narrow(
  ({ startTime, endTime }, traversal) =>
    startTime < endTime || rejectValue(traversal, 'endTimeNotAfterStart', 'endTime'),
);

export const holidayTermsSchema = type({
  dateRule: isoWeeksSchema.or(easterSchema).or(fixedDatesSchema).or(nthWeekdaySchema),
  assignment: "'A' | 'B' | 'alternate_even_A' | 'alternate_even_B' | 'previous_night'",
  split: splitSchema.or('null'),
  visitTimes: visitTimesSchema.or('null'),
}).narrow(
  ({ split, visitTimes }, traversal) =>
    visitTimes === null ||
    split === null ||
    rejectValue(traversal, 'daytimeHolidayWithNights', 'split'),
);

export const holidayRuleSchema = holidayTermsSchema
  .and({ firstYear: yearSchema.or('null'), lastYear: yearSchema.or('null') })
  .narrow(
    ({ firstYear, lastYear }, traversal) =>
      (firstYear ?? MIN_YEAR) <= (lastYear ?? MAX_YEAR) ||
      rejectValue(traversal, 'lastYearBeforeFirstYear', 'lastYear'),
  );
