import { type, type Traversal } from 'arktype';
import { countDates } from '../dates/dateRange';
import { isLocalDate, isSupportedDate } from '../dates/localDate';
import type { DateRange } from '../dates/types';
import { rejectValue, type ValidationCode } from './validationCode';

const MAX_NAME_LENGTH = 40;
const MAX_RANGE_NIGHTS = 366;

/** Counts code points, as SQLite's `length` does, so an emoji is not counted twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function checkMaxLength(
  maxLength: number,
  code: ValidationCode,
): (text: string, traversal: Traversal) => boolean {
  return (text, traversal) =>
    text.length <= maxLength || countCharacters(text) <= maxLength || rejectValue(traversal, code);
}

export function checkIntegerBetween(
  minimum: number,
  maximum: number,
  code: ValidationCode,
): (value: number, traversal: Traversal) => boolean {
  return (value, traversal) =>
    (Number.isInteger(value) && value >= minimum && value <= maximum) ||
    rejectValue(traversal, code);
}

export function checkDateOrder(range: DateRange, traversal: Traversal): boolean {
  return range.startDate <= range.endDate || rejectValue(traversal, 'endBeforeStart', 'endDate');
}

/** The range of a deviation or holiday period: ordered, and at most 366 nights. */
export function checkStayRange(range: DateRange, traversal: Traversal): boolean {
  if (!checkDateOrder(range, traversal)) return false;
  return countDates(range) <= MAX_RANGE_NIGHTS || rejectValue(traversal, 'rangeTooLong', 'endDate');
}

/** Drops NUL characters, which pasted text can contain: expo-sqlite ends a string at the first. */
export const trimmedTextSchema = type('string').pipe((text) => text.replaceAll('\0', '').trim());

export const nameSchema = trimmedTextSchema
  .narrow((name, traversal) => name !== '' || rejectValue(traversal, 'nameRequired'))
  .narrow(checkMaxLength(MAX_NAME_LENGTH, 'nameTooLong'));

export const localDateSchema = type('string').narrow((text, traversal) => {
  if (!isLocalDate(text)) return rejectValue(traversal, 'invalidValue');
  return isSupportedDate(text) || rejectValue(traversal, 'dateOutOfRange');
});

export const localTimeSchema = type(/^([01]\d|2[0-3]):[0-5]\d$/);

export const parentSlotSchema = type("'A' | 'B'");

export const weekdaySchema = type('1 <= number.integer <= 7');
