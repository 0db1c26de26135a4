import { sql } from 'drizzle-orm';
import { check, text, type CheckBuilder } from 'drizzle-orm/sqlite-core';
import { MAX_DATE, MIN_DATE } from '../../domain/dates/localDate';

export const PARENT_SLOT_VALUES = { enum: ['A', 'B'] } as const;

export const timestampColumns = {
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
};

// Every check passes for NULL, so each also serves a nullable column.

export function checkDate(column: string): CheckBuilder {
  const isExistingDate = `${column} IS date(${column}, '+0 days')`;
  const isSupported = `${column} BETWEEN '${MIN_DATE}' AND '${MAX_DATE}'`;
  return check(`${column}_is_date`, sql.raw(`${isExistingDate} AND ${isSupported}`));
}

export function checkLength(column: string, minimum: number, maximum: number): CheckBuilder {
  return check(`${column}_length`, sql.raw(`length(${column}) BETWEEN ${minimum} AND ${maximum}`));
}

export function checkOneOf(column: string, values: readonly string[]): CheckBuilder {
  const literals = values.map((value) => `'${value}'`).join(', ');
  return check(`${column}_is_known`, sql.raw(`${column} IN (${literals})`));
}

export function checkParentSlot(column: string): CheckBuilder {
  return checkOneOf(column, PARENT_SLOT_VALUES.enum);
}

export function checkJson(column: string): CheckBuilder {
  return check(`${column}_is_json`, sql.raw(`${column} IS NULL OR json_valid(${column})`));
}

/** `start_date` and `end_date` are ordered and span at most 366 nights. */
export function checkStayRange(): CheckBuilder {
  return check('stay_range', sql`julianday(end_date) - julianday(start_date) BETWEEN 0 AND 365`);
}
