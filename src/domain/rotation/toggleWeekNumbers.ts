import { toEpochDay } from '../dates/epochDay';
import type { LocalDate } from '../dates/types';
import { getIsoWeek, getWeekStart } from '../dates/weeks';
import { listCycleParents } from '../schedule/listCycleParents';
import type { RotationCycle } from '../schedule/types';
import { getFirstWeekday, shiftByWeek, type PatternCycle } from './cycleOperations';
import { getInitialCustomGrid, type RotationDraft } from './rotationDraft';

const TWO_WEEK_LENGTH = 14;

/** True for the cycles whose 14 nights can either repeat strictly or follow even and odd weeks. */
export function canToggleWeekNumbers(cycle: RotationCycle): boolean {
  if (cycle.type === 'custom') return cycle.pattern.length === TWO_WEEK_LENGTH;
  return cycle.type === 'week_parity';
}

function convertCycle(cycle: PatternCycle, date: LocalDate): PatternCycle {
  const handoverWeekday = getFirstWeekday(cycle);
  const startDate = getWeekStart(date, handoverWeekday);
  const startDay = toEpochDay(startDate);
  const converted: PatternCycle =
    cycle.type === 'week_parity'
      ? { type: 'custom', startDate, pattern: cycle.pattern }
      : {
          type: 'week_parity',
          handoverWeekday,
          pattern: listCycleParents(cycle, { startDay, endDay: startDay + TWO_WEEK_LENGTH - 1 }),
        };
  // A `week_parity` pattern lists the even week first, and a `custom` one the week of `startDate`.
  return getIsoWeek(startDay).week % 2 === 0 ? converted : shiftByWeek(converted);
}

/** Converts between a 14-night `custom` cycle and `week_parity`. The week of `date` keeps its nights. */
export function toggleWeekNumbers(draft: RotationDraft, date: LocalDate): RotationDraft {
  if (!('pattern' in draft.cycle && canToggleWeekNumbers(draft.cycle))) return draft;
  const cycle = convertCycle(draft.cycle, date);
  return { ...draft, cycle, customGrid: getInitialCustomGrid(cycle) };
}
