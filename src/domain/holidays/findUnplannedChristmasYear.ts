import { getYear } from '../dates/localDate';
import type { LocalDate } from '../dates/types';
import { isRuleInForce } from '../schedule/expandHoliday';
import type { Holiday } from '../schedule/types';

/** The year of the upcoming Christmas when it has neither a rule nor a period, otherwise null. */
export function findUnplannedChristmasYear(christmas: Holiday, today: LocalDate): number | null {
  const currentYear = getYear(today);
  const year = today > `${currentYear}-12-26` ? currentYear + 1 : currentYear;
  const isPlanned =
    christmas.rules.some((rule) => isRuleInForce(rule, year)) ||
    christmas.periods.some((period) => period.year === year);
  return isPlanned ? null : year;
}
