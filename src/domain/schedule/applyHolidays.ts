import { hasOverlap } from '../dates/dateRange';
import { toLocalDate } from '../dates/epochDay';
import { getYear } from '../dates/localDate';
import { type DayWindow, sliceDays } from './dayWindow';
import { type EpochOccurrence, expandPeriod, expandRules, sortByStartDay } from './expandHoliday';
import type { EpochPart } from './splitNights';
import type { DaySource, Holiday, Plan, TimeRange } from './types';

/** An offset of -70 from 1 January is the earliest that a rule reaches before its year. */
const MAX_DAYS_BEFORE_YEAR = 70;
/** A `fixed_dates` span of 183 nights from 31 December is the latest that it reaches after it. */
const MAX_DAYS_AFTER_YEAR = 183;

function listRuleYears(dayWindow: DayWindow): number[] {
  const firstYear = getYear(toLocalDate(dayWindow.startDay - MAX_DAYS_AFTER_YEAR));
  const lastYear = getYear(toLocalDate(dayWindow.endDay + MAX_DAYS_BEFORE_YEAR));
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

function assignNights(dayWindow: DayWindow, part: EpochPart, source: DaySource): void {
  for (const day of sliceDays(dayWindow, part)) {
    if (day.source?.type === 'holiday') continue;
    day.plannedParent = day.effectiveParent = part.parent;
    day.source = source;
  }
}

function addDaytimeVisits(
  dayWindow: DayWindow,
  part: EpochPart,
  holiday: Holiday,
  { startTime, endTime }: TimeRange,
): void {
  for (const day of sliceDays(dayWindow, part)) {
    day.visits = [...day.visits, { parent: part.parent, startTime, endTime }];
    if (!day.daytimeHolidays.includes(holiday)) {
      day.daytimeHolidays = [...day.daytimeHolidays, holiday];
    }
  }
}

function applyOccurrence(
  dayWindow: DayWindow,
  holiday: Holiday,
  occurrence: EpochOccurrence,
): void {
  const source: DaySource = { type: 'holiday', holiday };
  for (const part of occurrence.parts) {
    if (occurrence.visitTimes) addDaytimeVisits(dayWindow, part, holiday, occurrence.visitTimes);
    else assignNights(dayWindow, part, source);
  }
}

/** The first occurrence to cover a date keeps it: list order, then periods, then start date. */
export function applyHolidays(dayWindow: DayWindow, plan: Plan): void {
  const years = listRuleYears(dayWindow);
  for (const holiday of plan.holidays) {
    // The periods of one holiday never overlap, so their order is irrelevant.
    const periods = holiday.periods.filter((period) => hasOverlap(period, dayWindow));
    const occurrences = [
      ...periods.map(expandPeriod),
      ...sortByStartDay(expandRules(holiday, years, dayWindow, plan.rotations)),
    ];
    for (const occurrence of occurrences) applyOccurrence(dayWindow, holiday, occurrence);
  }
}
