import { countDates } from '../dates/dateRange';
import { addDays } from '../dates/localDate';
import type { DateRange, LocalDate } from '../dates/types';
import { getOtherParent } from '../family/parentSlot';
import { getHolidayTerms, type HolidayTerms } from '../plan/holidayRuleEdits';
import type { Holiday, HolidayAssignment, HolidayPeriod } from '../schedule/types';
import { createTerms, getDefaultTerms } from './defaultTerms';
import { fitDateRule, getExampleRange } from './fitDateRule';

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

function getUsualTerms(holiday: Holiday, today: LocalDate): HolidayTerms {
  const lastRule = holiday.rules.at(-1);
  return lastRule ? getHolidayTerms(lastRule) : getDefaultTerms(holiday.kind, today);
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

/** A period for a `year` without dates: the usual dates, starting with last year's other parent. */
export function suggestFirstPeriod(
  holiday: Holiday,
  year: number,
  today: LocalDate,
): HolidayPeriod {
  const { dateRule } = getUsualTerms(holiday, today);
  const previous = holiday.periods.find((period) => period.year === year - 1);
  const firstParent = previous ? getOtherParent(previous.firstParent) : 'A';
  return { ...getExampleRange(dateRule, year), year, firstParent, splitDate: null };
}
