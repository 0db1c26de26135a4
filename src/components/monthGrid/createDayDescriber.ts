import type { LocalDate } from '../../domain/dates/types';
import type { ParentSlot } from '../../domain/family/parentSlot';
import type { ResolvedDay } from '../../domain/schedule/types';
import type { Localization } from '../../i18n/createLocalization';

export type DayDescriber = (day: ResolvedDay, noteCount: number) => string;

/** Describes a day for screen readers: "Tuesday 2 March, with Sam, planned with Alex, 1 note". */
export function createDayDescriber(
  { t, formatDate, formatTimeRange, getHolidayName }: Localization,
  names: Record<ParentSlot, string>,
  today: LocalDate,
): DayDescriber {
  const withParent = {
    A: t('common.day.withParent', { name: names.A }),
    B: t('common.day.withParent', { name: names.B }),
  };

  return (day, noteCount) => {
    const parts = [formatDate(day.date, 'weekdayDayMonth')];
    if (day.effectiveParent) parts.push(withParent[day.effectiveParent]);
    if (day.isDeviation && day.plannedParent) {
      parts.push(t('common.day.plannedWith', { name: names[day.plannedParent] }));
    }
    if (day.source?.type === 'holiday') parts.push(getHolidayName(day.source.holiday));
    for (const holiday of day.daytimeHolidays) parts.push(getHolidayName(holiday));
    for (const visit of day.visits) {
      parts.push(
        t('common.day.visit', { name: names[visit.parent], times: formatTimeRange(visit) }),
      );
    }
    if (noteCount > 0) parts.push(t('common.notes', { count: noteCount }));
    if (day.date === today) parts.push(t('common.day.today'));
    return parts.join(', ');
  };
}
