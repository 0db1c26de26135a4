import { addDays } from '../dates/localDate';
import type { LocalDate } from '../dates/types';
import type { HolidayTerms } from '../plan/holidayRuleEdits';
import type { HolidayDateRule, HolidayKind, TimeRange } from '../schedule/types';
import { createFixedDatesRule, createWeeksRule, EASTER_BREAK_RULE } from './dateRules';
import { getMonthDay } from './fitDateRule';

export const DEFAULT_VISIT_TIMES: TimeRange = { startTime: '09:00', endTime: '19:00' };

/** Whole nights that alternate by year. */
export function createTerms(dateRule: HolidayDateRule): HolidayTerms {
  return { dateRule, assignment: 'alternate_even_A', split: null, visitTimes: null };
}

/** What the form for a holiday's first rule opens with. */
export function getDefaultTerms(kind: HolidayKind, today: LocalDate): HolidayTerms {
  switch (kind) {
    case 'winter':
      return createTerms(createWeeksRule(8, 8));
    case 'autumn':
      return createTerms(createWeeksRule(40, 40));
    case 'easter':
      return createTerms(EASTER_BREAK_RULE);
    case 'summer':
      return { ...createTerms(createWeeksRule(27, 29)), assignment: 'A' };
    case 'christmas':
      return createTerms(createFixedDatesRule('12-20', '01-01'));
    case 'custom':
      return createTerms(createFixedDatesRule(getMonthDay(addDays(today, 1))));
  }
}
