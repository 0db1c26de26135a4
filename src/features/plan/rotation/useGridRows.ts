import { toEpochDay } from '../../../domain/dates/epochDay';
import { addDays } from '../../../domain/dates/localDate';
import type { LocalDate } from '../../../domain/dates/types';
import { getEpochWeekStart, getIsoWeek, listWeekdays, MONDAY } from '../../../domain/dates/weeks';
import type { ParentSlot } from '../../../domain/family/parentSlot';
import { getFirstWeekday, type PatternCycle } from '../../../domain/rotation/cycleOperations';
import { useLocalization } from '../../../i18n/useLocalization';

/** Each of the two rows lists three of these weeks, or four across a week 53. */
const LISTED_WEEK_COUNT = 6;

type GridNight = { nightIndex: number; parent: ParentSlot; weekday: number; name: string };

export type GridRow = { title: string; detail?: string; nights: GridNight[] };

function listWeekNumbers(date: LocalDate, handoverWeekday: number): number[] {
  const weekStart = getEpochWeekStart(toEpochDay(date), handoverWeekday);
  return Array.from(
    { length: LISTED_WEEK_COUNT },
    (_, index) => getIsoWeek(weekStart + index * 7).week,
  );
}

/** The pattern in rows of seven nights. Week numbers are listed from the week of `date`. */
export function useGridRows(cycle: PatternCycle, date: LocalDate): GridRow[] {
  const { t, formatDate, formatDateRange, formatWeekday } = useLocalization();
  const weekdays = listWeekdays(getFirstWeekday(cycle));

  function describeRow(rowIndex: number, nightCount: number): Omit<GridRow, 'nights'> {
    switch (cycle.type) {
      case 'custom': {
        const startDate = addDays(cycle.startDate, rowIndex * 7);
        const endDate = addDays(startDate, nightCount - 1);
        const { week } = getIsoWeek(toEpochDay(startDate));
        return {
          title: formatDateRange({ startDate, endDate }, 'dayMonth'),
          detail: weekdays[0] === MONDAY ? t('common.week', { week }) : undefined,
        };
      }
      case 'week_parity': {
        const weeks = listWeekNumbers(date, cycle.handoverWeekday).filter(
          (week) => week % 2 === rowIndex,
        );
        return {
          title: t(rowIndex === 0 ? 'rotation.grid.evenWeek' : 'rotation.grid.oddWeek'),
          detail: t('rotation.grid.weekNumbers', { weeks: weeks.join(', ') }),
        };
      }
      case 'monthly_weekends':
        return {
          title: t(rowIndex === 0 ? 'rotation.grid.chosenWeekends' : 'rotation.grid.otherWeeks'),
        };
    }
  }

  function describeNight(nightIndex: number, weekday: number, rowTitle: string): string {
    if (cycle.type !== 'custom') return `${rowTitle}, ${formatWeekday(weekday, 'long')}`;
    const dateText = formatDate(addDays(cycle.startDate, nightIndex), 'weekdayDayMonth');
    return `${t('rotation.grid.dayNumber', { number: nightIndex + 1 })}, ${dateText}`;
  }

  return Array.from({ length: Math.ceil(cycle.pattern.length / 7) }, (_, rowIndex) => {
    const parents = cycle.pattern.slice(rowIndex * 7, rowIndex * 7 + 7);
    const row = describeRow(rowIndex, parents.length);
    const nights = parents.map((parent, columnIndex) => {
      const nightIndex = rowIndex * 7 + columnIndex;
      const weekday = weekdays[columnIndex] ?? 1;
      return { nightIndex, parent, weekday, name: describeNight(nightIndex, weekday, row.title) };
    });
    return { ...row, nights };
  });
}
