import { MILLISECONDS_PER_DAY, toEpochDay } from '../domain/dates/epochDay';
import { addDays, getYear } from '../domain/dates/localDate';
import { createYearMonth, getYearMonth } from '../domain/dates/months';
import { getTimestampDate, getTimestampTime } from '../domain/dates/timestamp';
import type { DateRange, LocalDate, LocalTime, Timestamp, YearMonth } from '../domain/dates/types';
import type { TimeRange } from '../domain/schedule/types';
import { memoizeFunction } from './memoizeFunction';

/** The examples are for `en-GB`. */
const DATE_STYLES = {
  /** 2 March */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 2 Mar */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** 2 March 2027 */
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 2 Mar 2027 */
  dateShort: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tuesday 2 March */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tue 2 Mar */
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday, 2 March 2027 */
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Tue, 2 Mar 2027 */
  weekdayDateShort: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const FORMAT_OPTIONS = {
  ...DATE_STYLES,
  monthYear: { month: 'long', year: 'numeric' },
  longMonth: { month: 'long' },
  shortMonth: { month: 'short' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  time24Hours: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  time12Hours: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RANGE_START_STYLES = { date: 'dayMonth', dateShort: 'dayMonthShort' } as const;
const DAY_NUMBER_PATTERN = /\d+\.?/;
const REFERENCE_SUNDAY: LocalDate = '2023-12-31';

type FormatName = keyof typeof FORMAT_OPTIONS;
export type DateStyle = keyof typeof DATE_STYLES;
export type DateRangeStyle = 'dayMonth' | 'dayMonthShort' | 'date' | 'dateShort';

/** Norwegian month and weekday names are lowercase: use `capitalizeText` where they start a line. */
export type Formatter = {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** "2–3 March", "28 February – 3 March", or one date when both ends are equal. */
  formatDateRange: (range: DateRange, style: DateRangeStyle) => string;
  /** "March 2027", capitalized. */
  formatMonth: (month: YearMonth) => string;
  /** `month` is 1 to 12. */
  formatMonthName: (month: number, width: 'long' | 'short') => string;
  /** `weekday` is ISO: Monday is 1. */
  formatWeekday: (weekday: number, width: 'long' | 'short' | 'narrow') => string;
  formatTime: (time: LocalTime) => string;
  formatTimeRange: (range: TimeRange) => string;
  /** The local date and time that `timestamp` records, as values for a catalog message. */
  formatTimestampParts: (timestamp: Timestamp, style: DateStyle) => { date: string; time: string };
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** `percent` is 0 to 100, shown with one decimal. */
  formatPercent: (percent: number) => string;
};

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createNumberFormat(
  locale: string,
  style: 'decimal' | 'percent',
  digits: number,
): Intl.NumberFormat {
  return new Intl.NumberFormat(locale, {
    style,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

/** Each `Intl` format is created once, on first use: a constructor call costs 2 to 5 ms on Android. */
export function createFormatter(locale: string, uses24HourClock: boolean): Formatter {
  const getDateFormat = memoizeFunction(
    (name: FormatName) =>
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, {
        ...FORMAT_OPTIONS[name],
        timeZone: 'UTC',
      }),
  );
  const getDecimalFormat = memoizeFunction((digits: number) =>
    createNumberFormat(locale, 'decimal', digits),
  );
  const getPercentFormat = memoizeFunction((digits: number) =>
    createNumberFormat(locale, 'percent', digits),
  );

  function formatDate(date: LocalDate, name: FormatName): string {
    return getDateFormat(name).format(toEpochDay(date) * MILLISECONDS_PER_DAY);
  }

  // Hermes has no dependable `formatRange`, so the range is assembled from its two ends.
  function formatDateRange({ startDate, endDate }: DateRange, style: DateRangeStyle): string {
    const endText = formatDate(endDate, style);
    if (startDate === endDate) return endText;
    if (getYearMonth(startDate) === getYearMonth(endDate)) {
      const startDay = DAY_NUMBER_PATTERN.exec(formatDate(startDate, style))?.[0];
      return endText.replace(DAY_NUMBER_PATTERN, (endDay) => `${startDay}–${endDay}`);
    }
    const hasYear = style === 'date' || style === 'dateShort';
    const isSameYear = getYear(startDate) === getYear(endDate);
    const startStyle = hasYear && isSameYear ? RANGE_START_STYLES[style] : style;
    return `${formatDate(startDate, startStyle)} – ${endText}`;
  }

  function formatTime(time: LocalTime): string {
    const format = getDateFormat(uses24HourClock ? 'time24Hours' : 'time12Hours');
    return format.format(Date.parse(`1970-01-01T${time}:00Z`));
  }

  return {
    formatDate,
    formatDateRange,
    formatMonth: (month) => capitalizeText(formatDate(`${month}-01`, 'monthYear')),
    formatMonthName: (month, width) =>
      formatDate(`${createYearMonth(2024, month)}-01`, `${width}Month`),
    formatWeekday: (weekday, width) =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), `${width}Weekday`),
    formatTime,
    formatTimeRange: ({ startTime, endTime }) => `${formatTime(startTime)}–${formatTime(endTime)}`,
    formatTimestampParts: (timestamp, style) => ({
      date: formatDate(getTimestampDate(timestamp), style),
      time: formatTime(getTimestampTime(timestamp)),
    }),
    formatNumber: (value, fractionDigits = 0) => getDecimalFormat(fractionDigits).format(value),
    formatPercent: (percent) => getPercentFormat(1).format(percent / 100),
  };
}
