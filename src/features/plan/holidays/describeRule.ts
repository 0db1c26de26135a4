import {
  LAST_ORDINAL,
  type NthWeekdayRule,
  type WeeksRule,
} from '../../../domain/holidays/dateRules';
import { getExampleRange } from '../../../domain/holidays/fitDateRule';
import { countDates } from '../../../domain/dates/dateRange';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import type { HolidayTerms } from '../../../domain/plan/holidayRuleEdits';
import type { HolidayDateRule, HolidayRule, HolidaySplit } from '../../../domain/schedule/types';
import type { Localization } from '../../../i18n/createLocalization';
import { joinDetails } from '../../../ui/joinTexts';

/** A leap year, so that 29 February is written as it was entered. */
const EXAMPLE_YEAR = 2028;
const MAX_EASTER_BREAK_OFFSET_DAYS = 10;

export const ORDINALS = [
  { value: 1, key: 'first' },
  { value: 2, key: 'second' },
  { value: 3, key: 'third' },
  { value: 4, key: 'fourth' },
  { value: LAST_ORDINAL, key: 'last' },
] as const;

/** "Week 8" or "Weeks 27–29". */
export function describeWeeks({ startWeek, endWeek }: WeeksRule, { t }: Localization): string {
  if (startWeek === endWeek) return t('common.week', { week: startWeek });
  return t('holidays.summary.weeks', { startWeek, endWeek });
}

/** "Fourth Thursday of November". */
export function describeNthWeekday(rule: NthWeekdayRule, localization: Localization): string {
  const { t, formatWeekday, formatMonthName } = localization;
  const ordinalKey = ORDINALS.find(({ value }) => value === rule.ordinal)?.key ?? 'last';
  return t('holidays.summary.nthWeekday', {
    ordinal: t(`holidays.ordinals.${ordinalKey}`),
    weekday: formatWeekday(rule.weekday, 'long'),
    month: formatMonthName(rule.month, 'long'),
  });
}

/** "39 days after Easter Sunday". A start in or next to Holy Week is just "Follows Easter". */
function describeEasterOffset(offsetDays: number, { t }: Localization): string {
  const dayCount = Math.abs(offsetDays);
  if (dayCount <= MAX_EASTER_BREAK_OFFSET_DAYS) return t('holidays.summary.easter');
  const key = offsetDays < 0 ? 'holidays.summary.beforeEaster' : 'holidays.summary.afterEaster';
  return t(key, { dayCount });
}

export function describeDateRule(dateRule: HolidayDateRule, localization: Localization): string {
  const { t, formatDateRange } = localization;
  const range = getExampleRange(dateRule, EXAMPLE_YEAR);
  const nightCount = countDates(range);
  const nights = nightCount > 1 && t('common.nights', { count: nightCount });
  switch (dateRule.type) {
    case 'iso_weeks': {
      const weeks = describeWeeks(dateRule, localization);
      if (dateRule.startOffsetDays === 0) return weeks;
      const isFriday = dateRule.startOffsetDays === -3;
      return t(isFriday ? 'holidays.summary.fromFriday' : 'holidays.summary.fromSaturday', {
        weeks,
      });
    }
    case 'fixed_dates':
      return formatDateRange(range, 'dayMonth');
    case 'easter':
      return joinDetails(describeEasterOffset(dateRule.startOffsetDays, localization), nights);
    case 'nth_weekday':
      return joinDetails(describeNthWeekday(dateRule, localization), nights);
  }
}

function describeSplit(split: HolidaySplit, { t, formatDate }: Localization): string {
  if (split.type !== 'fixed_date') return t(`holidays.summary.${split.type}`);
  const date = formatDate(`${EXAMPLE_YEAR}-${split.monthDay}`, 'dayMonthShort');
  return t('holidays.summary.splitOn', { date });
}

function describeParent(
  { assignment, split }: HolidayTerms,
  names: Record<ParentSlot, string>,
  { t }: Localization,
): string {
  if (assignment === 'previous_night') return t('holidays.form.modes.previous_night');
  if (assignment !== 'A' && assignment !== 'B') {
    const name = names[assignment === 'alternate_even_A' ? 'A' : 'B'];
    return t(split ? 'holidays.summary.alternatesFirst' : 'holidays.summary.alternates', { name });
  }
  const key = split ? 'holidays.summary.alwaysFirst' : 'holidays.summary.always';
  return t(key, { name: names[assignment] });
}

/** "Alternates, Sam first in even years · split in half". */
export function describeSharing(
  terms: HolidayTerms,
  names: Record<ParentSlot, string>,
  localization: Localization,
): string {
  return joinDetails(
    describeParent(terms, names, localization),
    terms.split && describeSplit(terms.split, localization),
    terms.visitTimes && localization.formatTimeRange(terms.visitTimes),
  );
}

/** "Week 9: Always Sam". */
export function describeRule(
  terms: HolidayTerms,
  names: Record<ParentSlot, string>,
  localization: Localization,
): string {
  return `${describeDateRule(terms.dateRule, localization)}: ${describeSharing(terms, names, localization)}`;
}

/** Undefined for a rule that has neither a first nor a last year. */
export function describeYears(
  { firstYear, lastYear }: HolidayRule,
  { t }: Localization,
): string | undefined {
  if (firstYear === null && lastYear === null) return undefined;
  if (lastYear === null) return t('holidays.summary.fromYear', { year: firstYear });
  if (firstYear === null) return t('holidays.summary.untilYear', { year: lastYear });
  return firstYear === lastYear ? String(firstYear) : `${firstYear}–${lastYear}`;
}
