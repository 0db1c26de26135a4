import type { Traversal } from 'arktype';

/** Each code has a message under `validation` in the catalogs. */
const VALIDATION_CODES = [
  'invalidValue',
  'nameRequired',
  'nameTooLong',
  'colorsEqual',
  'dateOutOfRange',
  'yearOutOfRange',
  'endBeforeStart',
  'endTimeNotAfterStart',
  'cycleLengthOutOfRange',
  'weekendOrdinalsEmpty',
  'rotationStartTaken',
  'appliesFromOutsideVersion',
  'weekOutOfRange',
  'endWeekBeforeStartWeek',
  'offsetOutOfRange',
  'fixedDatesTooLong',
  'lastYearBeforeFirstYear',
  'rangeTooLong',
  'splitOutsidePeriod',
  'periodOutsideYear',
  'periodOverlap',
  'christmasStartOutOfRange',
  'christmasYearTaken',
  'holidayKindTaken',
  'daytimeHolidayWithNights',
  'deviationOverlap',
  'swapRangesOverlap',
  'nightsRequired',
  'childRequired',
  'commentTooLong',
  'titleTooLong',
  'bodyTooLong',
  'noteEmpty',
  'overTwelveMonths',
  'overFiveYears',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

/** Fails a `narrow` predicate with `code` as the message, at `relativePath` below the value. */
export function rejectValue(
  traversal: Traversal,
  code: ValidationCode,
  ...relativePath: PropertyKey[]
): false {
  return traversal.reject({ message: code, relativePath });
}

/** arktype's own messages, such as a type mismatch, map to `invalidValue`. */
export function toValidationCode(message: string | undefined): ValidationCode {
  return VALIDATION_CODES.find((code) => code === message) ?? 'invalidValue';
}

/** A broken rule that spans rows, thrown inside the write transaction. */
export class RuleViolationError extends Error {
  readonly code: ValidationCode;

  constructor(code: ValidationCode, message: string) {
    super(message);
    this.name = 'RuleViolationError';
    this.code = code;
  }
}
