import { getYear } from '../domain/dates/localDate';
import { getChristmas } from '../domain/plan/holidayListEdits';
import { isHolidayOn } from '../domain/plan/holidaySwitchEdits';
import { listHolidayOccurrences } from '../domain/schedule/listHolidayOccurrences';
import { useLocalization } from '../i18n/useLocalization';
import { useToday } from '../state/useClock';
import { usePlan } from '../state/useFamily';

/** One line each for the links to Holidays and to Christmas by year. */
export function useHolidaySummaries(planId: string): { holidays: string; christmas: string } {
  const { t, formatDateRange } = useLocalization();
  const plan = usePlan(planId);
  const year = getYear(useToday());
  const count = plan.holidays.filter(
    (holiday) => isHolidayOn(holiday) || holiday.periods.some((period) => period.year >= year),
  ).length;
  const [christmas] = listHolidayOccurrences(getChristmas(plan), year, plan.rotations);
  return {
    holidays: count > 0 ? t('holidays.summary.setUp', { count }) : t('holidays.list.notSetUp'),
    christmas: christmas ? formatDateRange(christmas, 'dateShort') : t('holidays.list.noDates'),
  };
}
