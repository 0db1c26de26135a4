import { toEpochDay } from '../dates/epochDay';
import { getModulo } from '../dates/weeks';
import type { DayWindow } from './dayWindow';
import type { VisitRule } from './types';

function applyVisitRule(dayWindow: DayWindow, rule: VisitRule): void {
  const { parent, startTime, endTime } = rule;
  const intervalDays = rule.intervalWeeks * 7;
  const startOffset = toEpochDay(rule.startDate) - dayWindow.startDay;
  const firstIndex = startOffset >= 0 ? startOffset : getModulo(startOffset, intervalDays);
  const endDay = Math.min(toEpochDay(rule.endDate ?? dayWindow.endDate), dayWindow.endDay);
  for (let index = firstIndex; index <= endDay - dayWindow.startDay; index += intervalDays) {
    const day = dayWindow.days[index];
    if (day && day.source?.type !== 'holiday') {
      day.visits = [...day.visits, { parent, startTime, endTime }];
    }
  }
}

/** Runs after `applyHolidays`: a date that a holiday covers gets no visit from a rule. */
export function applyVisitRules(dayWindow: DayWindow, visitRules: VisitRule[]): void {
  for (const rule of visitRules) applyVisitRule(dayWindow, rule);
}
