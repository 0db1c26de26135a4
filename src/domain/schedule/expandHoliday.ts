import { toEpochDay } from '../dates/epochDay';
import { type EpochRange, toEpochRange } from '../dates/epochRange';
import type { EpochDay } from '../dates/types';
import type { ParentSlot } from '../family/parentSlot';
import { getAssignedParent } from '../holidays/holidayAssignment';
import { getDateRuleRange } from './getDateRuleRange';
import { listCycleParents } from './listCycleParents';
import { listRotationSegments } from './listRotationSegments';
import { type EpochPart, listSplitDays, splitNights } from './splitNights';
import type { Holiday, HolidayPeriod, HolidayRule, Rotation, TimeRange } from './types';

export type EpochOccurrence = EpochRange & {
  year: number;
  parts: EpochPart[];
  /** Set for a daytime occurrence, which covers no night. */
  visitTimes: TimeRange | null;
  origin: { type: 'rule'; rule: HolidayRule } | { type: 'period'; period: HolidayPeriod };
};

function getRotationParent(rotations: Rotation[], epochDay: EpochDay): ParentSlot | null {
  const [segment] = listRotationSegments(rotations, { startDay: epochDay, endDay: epochDay });
  if (!segment) return null;
  return listCycleParents(segment.rotation, segment)[0] ?? null;
}

export function isRuleInForce(rule: HolidayRule, year: number): boolean {
  return year >= (rule.firstYear ?? year) && year <= (rule.lastYear ?? year);
}

/** `range` is the result of `getDateRuleRange`. Null for `previous_night` without a rotation. */
function expandRule(
  rule: HolidayRule,
  year: number,
  range: EpochRange,
  rotations: Rotation[],
): EpochOccurrence | null {
  const firstParent =
    rule.assignment === 'previous_night'
      ? getRotationParent(rotations, range.startDay - 1)
      : getAssignedParent(rule.assignment, year);
  if (firstParent === null) return null;
  return {
    startDay: range.startDay,
    endDay: range.endDay,
    year,
    parts: splitNights(range, firstParent, listSplitDays(range, rule.split)),
    visitTimes: rule.visitTimes,
    origin: { type: 'rule', rule },
  };
}

export function expandPeriod(period: HolidayPeriod): EpochOccurrence {
  const range = toEpochRange(period);
  const splitDays = period.splitDate === null ? [] : [toEpochDay(period.splitDate)];
  return {
    ...range,
    year: period.year,
    parts: splitNights(range, period.firstParent, splitDays),
    visitTimes: null,
    origin: { type: 'period', period },
  };
}

/** The rule occurrences for `years` that overlap `bounds`, except in years that have a period. */
export function expandRules(
  holiday: Holiday,
  years: number[],
  bounds: EpochRange,
  rotations: Rotation[],
): EpochOccurrence[] {
  const periodYears = holiday.periods.map((period) => period.year);
  const occurrences: EpochOccurrence[] = [];
  for (const rule of holiday.rules) {
    for (const year of years) {
      if (!isRuleInForce(rule, year) || periodYears.includes(year)) continue;
      const range = getDateRuleRange(rule.dateRule, year);
      if (!range || range.endDay < bounds.startDay || range.startDay > bounds.endDay) continue;
      const occurrence = expandRule(rule, year, range, rotations);
      if (occurrence) occurrences.push(occurrence);
    }
  }
  return occurrences;
}

/** Sorts in place. The sort is stable, so equal start days keep their row order. */
export function sortByStartDay(occurrences: EpochOccurrence[]): EpochOccurrence[] {
  return occurrences.sort((first, second) => first.startDay - second.startDay);
}
