import { countDates } from '../dates/dateRange';
import { addDays, MAX_YEAR } from '../dates/localDate';
import type { DateRange, LocalDate } from '../dates/types';
import { getOtherParent } from '../family/parentSlot';
import { listPeriodYears } from '../plan/holidayPeriodEdits';
import { getHolidayTerms, type HolidayTerms } from '../plan/holidayRuleEdits';
import type {
  Holiday,
  HolidayAssignment,
  HolidayDateRule,
  HolidayPeriod,
  HolidaySplit,
} from '../schedule/types';
import { createTerms, getDefaultTerms } from './defaultTerms';
import { fitDateRule, getExampleRange, getMonthDay } from './fitDateRule';
import { createAssignment, getAssignedParent } from './holidayAssignment';
import { findSplitDate, getMiddleDate } from './splitDates';

const OPPOSITE_ASSIGNMENTS: Record<HolidayAssignment, HolidayAssignment> = {
  A: 'B',
  B: 'A',
  alternate_even_A: 'alternate_even_B',
  alternate_even_B: 'alternate_even_A',
  previous_night: 'previous_night',
};

/** As many nights as `range`, directly after it. */
function getFollowingRange(range: DateRange): DateRange {
  return {
    startDate: addDays(range.endDate, 1),
    endDate: addDays(range.endDate, countDates(range)),
  };
}

/** `period` as terms that repeat it, with the other parent first in the following year. */
function toRepeatingTerms(period: HolidayPeriod, usualDateRule: HolidayDateRule): HolidayTerms {
  const dateRule = fitDateRule(usualDateRule, period);
  const assignment = createAssignment('alternate', period.firstParent, period.year);
  const terms = { ...createTerms(dateRule), assignment };
  if (period.splitDate === null) return terms;
  if (dateRule.type !== 'fixed_dates') return { ...terms, split: { type: 'half' } };
  return { ...terms, split: { type: 'fixed_date', monthDay: getMonthDay(period.splitDate) } };
}

/** The terms of the holiday's last rule, or of its last year with periods when that is later. */
function getUsualTerms(holiday: Holiday, today: LocalDate): HolidayTerms {
  const lastRule = holiday.rules.at(-1);
  const terms = lastRule ? getHolidayTerms(lastRule) : getDefaultTerms(holiday.kind, today);
  const lastPeriodYear = listPeriodYears(holiday).at(-1);
  const period = holiday.periods.find(({ year }) => year === lastPeriodYear);
  if (!period || (lastRule && period.year <= (lastRule.lastYear ?? MAX_YEAR))) return terms;
  return toRepeatingTerms(period, terms.dateRule);
}

/** Terms for an added rule: the other parent's block after the last current one, if there is one. */
export function suggestTerms(holiday: Holiday, year: number, today: LocalDate): HolidayTerms {
  const current = holiday.rules.filter((rule) => rule.lastYear === null).at(-1);
  if (!current) return getUsualTerms(holiday, today);
  const range = getFollowingRange(getExampleRange(current.dateRule, year));
  const assignment = OPPOSITE_ASSIGNMENTS[current.assignment];
  return { ...createTerms(fitDateRule(current.dateRule, range)), assignment };
}

/** The other parent's period directly after `period`. */
export function suggestNextPeriod(period: HolidayPeriod): HolidayPeriod {
  const firstParent = period.splitDate ? period.firstParent : getOtherParent(period.firstParent);
  return { ...getFollowingRange(period), year: period.year, firstParent, splitDate: null };
}

function suggestSplitDate(range: DateRange, split: HolidaySplit | null): LocalDate | null {
  if (split === null) return null;
  return split.type === 'fixed_date' ? findSplitDate(range, split.monthDay) : getMiddleDate(range);
}

/** A period for a `year` without dates, from the holiday's usual terms. */
export function suggestFirstPeriod(
  holiday: Holiday,
  year: number,
  today: LocalDate,
): HolidayPeriod {
  const { dateRule, assignment, split } = getUsualTerms(holiday, today);
  const range = getExampleRange(dateRule, year);
  const firstParent = assignment === 'previous_night' ? 'A' : getAssignedParent(assignment, year);
  return { ...range, year, firstParent, splitDate: suggestSplitDate(range, split) };
}
