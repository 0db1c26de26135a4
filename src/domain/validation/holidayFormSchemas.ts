import { type, type Type } from 'arktype';
import { listYears } from '../dates/listYears';
import type { WeeksRule } from '../holidays/dateRules';
import { listUnsplitYears } from '../holidays/splitDates';
import type { HolidayTerms } from '../plan/holidayRuleEdits';
import { getFirstYearBounds } from '../plan/holidayRuleYears';
import { getDateRuleRange } from '../schedule/getDateRuleRange';
import type { Holiday, HolidayPeriod, HolidayRule } from '../schedule/types';
import { nameSchema } from './fieldSchemas';
import { holidayPeriodSchema } from './holidayPeriodSchema';
import { holidayTermsSchema, isoWeeksSchema, yearSchema } from './holidayRuleSchema';
import { findPeriodViolation } from './holidaySchema';
import { rejectValue } from './validationCode';

/** Weekdays repeat after 28 years, so these years hold every position of a week-based rule. */
const SAMPLE_YEARS = listYears(2024, 28);

/** The Standard Schema interface, which a form resolver takes. */
type FormSchema<Values> = Pick<Type<Values>, '~standard'>;

export type HolidayRuleValues = {
  name: string;
  terms: HolidayTerms;
  /** A year, null for all dates, or `default` while it follows the edited dates. */
  appliesFrom: number | null | 'default';
};

/** While `weeks` is set, the period's dates are entered as weeks and derive from it. */
export type PeriodDraft = { period: HolidayPeriod; weeks: WeeksRule | null };

export type HolidayYearValues = { name: string; drafts: PeriodDraft[] };

/** False for a split date that falls on no night after the first in any year. */
function hasUsableSplit(terms: HolidayTerms): boolean {
  return listUnsplitYears(terms, SAMPLE_YEARS).length < SAMPLE_YEARS.length;
}

export function createHolidayRuleFormSchema(
  holiday: Holiday,
  openedRule: HolidayRule | null,
): FormSchema<HolidayRuleValues> {
  const { minYear, maxYear } = getFirstYearBounds(holiday, openedRule);
  const firstYearSchema = yearSchema.narrow(
    (year, traversal) =>
      (year >= minYear && year <= maxYear) || rejectValue(traversal, 'appliesFromOutsideVersion'),
  );
  const termsSchema = holidayTermsSchema.narrow((terms, traversal) => {
    if (terms.visitTimes !== null && holiday.periods.length > 0) {
      return rejectValue(traversal, 'daytimeHolidayWithNights', 'visitTimes', 'startTime');
    }
    return hasUsableSplit(terms) || rejectValue(traversal, 'splitOutsidePeriod', 'split');
  });
  return type({
    name: nameSchema,
    terms: termsSchema,
    appliesFrom: firstYearSchema.or("null | 'default'"),
  });
}

export function createHolidayYearFormSchema(
  holiday: Holiday,
  year: number,
): FormSchema<HolidayYearValues> {
  const otherYearPeriods = holiday.periods.filter((period) => period.year !== year);
  const weeksSchema = isoWeeksSchema.narrow(
    (weeks, traversal) =>
      getDateRuleRange(weeks, year) !== null ||
      rejectValue(traversal, 'periodOutsideYear', 'startWeek'),
  );
  const draftSchema = type({ period: holidayPeriodSchema, weeks: weeksSchema.or('null') });
  return type({ name: nameSchema, drafts: draftSchema.array() }).narrow(({ drafts }, traversal) =>
    drafts.every(({ period }, index) => {
      const earlierPeriods = drafts.slice(0, index).map((draft) => draft.period);
      const code = findPeriodViolation(holiday.kind, period, [
        ...otherYearPeriods,
        ...earlierPeriods,
      ]);
      return code === null || rejectValue(traversal, code, 'drafts', index, 'period', 'startDate');
    }),
  );
}
