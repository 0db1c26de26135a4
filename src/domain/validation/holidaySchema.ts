import { type, type Traversal } from 'arktype';
import { containsDate, getYearRange, hasOverlap } from '../dates/dateRange';
import type { Holiday, HolidayKind, HolidayPeriod } from '../schedule/types';
import { nameSchema } from './fieldSchemas';
import { holidayPeriodSchema } from './holidayPeriodSchema';
import { holidayRuleSchema } from './holidayRuleSchema';
import { rejectValue, type ValidationCode } from './validationCode';

const BUILT_IN_KIND_COUNT = 5;

/** The rule that `period` breaks in a holiday that also has `otherPeriods`, or null. */
export function findPeriodViolation(
  kind: HolidayKind,
  period: HolidayPeriod,
  otherPeriods: HolidayPeriod[],
): ValidationCode | null {
  const { year, startDate } = period;
  if (kind === 'christmas') {
    const startRange = { startDate: `${year}-11-01`, endDate: `${year + 1}-01-31` };
    if (!containsDate(startRange, startDate)) return 'christmasStartOutOfRange';
    if (otherPeriods.some((other) => other.year === year)) return 'christmasYearTaken';
  } else if (!hasOverlap(period, getYearRange(year))) {
    return 'periodOutsideYear';
  }
  return otherPeriods.some((other) => hasOverlap(other, period)) ? 'periodOverlap' : null;
}

/** Of two periods that conflict, the one with the higher index is rejected. */
function checkPeriods({ kind, rules, periods }: Holiday, traversal: Traversal): boolean {
  if (periods.length > 0 && rules.some((rule) => rule.visitTimes !== null)) {
    return rejectValue(traversal, 'daytimeHolidayWithNights', 'periods');
  }
  return periods.every((period, index) => {
    const code = findPeriodViolation(kind, period, periods.slice(0, index));
    return code === null || rejectValue(traversal, code, 'periods', index, 'startDate');
  });
}

function checkName({ kind, name }: Holiday, traversal: Traversal): boolean {
  if (kind === 'custom') return name !== null || rejectValue(traversal, 'nameRequired', 'name');
  return name === null || rejectValue(traversal, 'invalidValue', 'name');
}

function checkSummerWeeks({ kind, rules }: Holiday, traversal: Traversal): boolean {
  if (kind !== 'summer') return true;
  return rules.every(
    ({ dateRule }, index) =>
      dateRule.type !== 'iso_weeks' ||
      dateRule.startOffsetDays === 0 ||
      rejectValue(traversal, 'invalidValue', 'rules', index, 'dateRule', 'startOffsetDays'),
  );
}

/** Undeclared keys, such as ids and timestamps, pass through unchecked. */
export const holidaySchema = type({
  kind: "'winter' | 'autumn' | 'easter' | 'summer' | 'christmas' | 'custom'",
  name: nameSchema.or('null'),
  rules: holidayRuleSchema.array(),
  periods: holidayPeriodSchema.array(),
}).narrow(
  (holiday, traversal) =>
    checkName(holiday, traversal) &&
    checkSummerWeeks(holiday, traversal) &&
    checkPeriods(holiday, traversal),
);

/** A plan's holidays: exactly one of each built-in kind, and any number of custom ones. */
export const holidayListSchema = holidaySchema.array().narrow((holidays, traversal) => {
  const kinds = holidays.map(({ kind }) => kind);
  const duplicateIndex = kinds.findIndex(
    (kind, index) => kind !== 'custom' && kinds.indexOf(kind) < index,
  );
  if (duplicateIndex >= 0)
    return rejectValue(traversal, 'holidayKindTaken', duplicateIndex, 'kind');
  const builtInCount = kinds.filter((kind) => kind !== 'custom').length;
  return builtInCount === BUILT_IN_KIND_COUNT || rejectValue(traversal, 'invalidValue');
});
