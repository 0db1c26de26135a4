import { getWeekday } from '../../../domain/dates/weeks';
import type { VisitRule } from '../../../domain/schedule/types';
import { useLocalization } from '../../../i18n/useLocalization';

/** "Every Wednesday" or "Every other Wednesday". */
export function useVisitDescriber(): (visitRule: VisitRule) => string {
  const { t, formatWeekday } = useLocalization();
  return ({ startDate, intervalWeeks }) =>
    t(intervalWeeks === 1 ? 'visits.everyWeek' : 'visits.everyOtherWeek', {
      weekday: formatWeekday(getWeekday(startDate), 'long'),
    });
}
