import { listWeekdays } from '../../domain/dates/weeks';
import { abbreviateNames } from '../../domain/family/abbreviateNames';
import type { ParentSlot } from '../../domain/family/parentSlot';
import type { Holiday, ResolvedDay } from '../../domain/schedule/types';
import { capitalizeText } from '../../i18n/createFormatter';
import type { Localization } from '../../i18n/createLocalization';
import { memoizeFunction } from '../../i18n/memoizeFunction';

const NAME_CHARACTERS_PER_COLUMN = 6;

export type GridLabels = {
  /** In column order. */
  weekdayNames: string[];
  getBandName: (slot: ParentSlot, columnCount: number) => string;
  getHolidayName: (holiday: Holiday) => string;
  /** For screen readers: "Tuesday 2 March, with Sam, planned with Alex, 1 note". */
  describeDay: (day: ResolvedDay, noteCount: number, isToday: boolean) => string;
};

/** Texts that repeat are memoized: translating them for each cell took a tenth of a render. */
export function createGridLabels(
  localization: Localization,
  names: Record<ParentSlot, string>,
): GridLabels {
  const { t, firstWeekday, formatDate, formatWeekday, formatTimeRange } = localization;
  const getHolidayName = memoizeFunction(localization.getHolidayName);
  const describeParent = memoizeFunction((name: string) => t('common.day.withParent', { name }));
  const describePlan = memoizeFunction((name: string) => t('common.day.plannedWith', { name }));
  const describeNotes = memoizeFunction((count: number) => t('common.notes', { count }));
  const getBandNames = memoizeFunction((columnCount: number) =>
    abbreviateNames(names, columnCount * NAME_CHARACTERS_PER_COLUMN - 1),
  );

  function describeDay(day: ResolvedDay, noteCount: number, isToday: boolean): string {
    const parts = [formatDate(day.date, 'weekdayDayMonth')];
    if (day.effectiveParent) parts.push(describeParent(names[day.effectiveParent]));
    if (day.isDeviation && day.plannedParent) parts.push(describePlan(names[day.plannedParent]));
    if (day.source?.type === 'holiday') parts.push(getHolidayName(day.source.holiday));
    for (const holiday of day.daytimeHolidays) parts.push(getHolidayName(holiday));
    for (const visit of day.visits) {
      parts.push(
        t('common.day.visit', { name: names[visit.parent], times: formatTimeRange(visit) }),
      );
    }
    if (noteCount > 0) parts.push(describeNotes(noteCount));
    if (isToday) parts.push(t('common.day.today'));
    return parts.join(', ');
  }

  return {
    weekdayNames: listWeekdays(firstWeekday).map((weekday) =>
      capitalizeText(formatWeekday(weekday, 'short')).replace('.', ''),
    ),
    getBandName: (slot, columnCount) => getBandNames(columnCount)[slot],
    getHolidayName,
    describeDay,
  };
}
