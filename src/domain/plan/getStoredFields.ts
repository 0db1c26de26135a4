import type { Stored } from '../family/types';

/** `row` without its id and timestamps. */
export function getStoredFields<Row extends Stored<unknown>>(
  row: Row,
): Omit<Row, keyof Stored<unknown>> {
  const { id, createdAt, updatedAt, ...fields } = row;
  return fields;
}
