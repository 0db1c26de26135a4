import isEqual from 'fast-deep-equal';
import { createStored, updateStored } from '../family/stored';
import type { WriteContext } from '../family/types';
import type { StoredDeviation } from '../schedule/storedTypes';
import type { Deviation } from '../schedule/types';

/** `deviation` without its child, id and timestamps. */
export function getDeviationFields(deviation: Deviation): Deviation {
  const { startDate, endDate, actualParent, reason, comment } = deviation;
  return { startDate, endDate, actualParent, reason, comment };
}

/** True when the dates, the actual parent, the reason and the comment are all equal. */
export function isIdenticalDeviation(first: Deviation, second: Deviation): boolean {
  return isEqual(getDeviationFields(first), getDeviationFields(second));
}

/** One new row for each pair of child and deviation. */
export function createDeviationRows(
  deviations: Deviation[],
  childIds: string[],
  context: WriteContext,
): StoredDeviation[] {
  return childIds.flatMap((childId) =>
    deviations.map((deviation) => createStored({ ...deviation, childId }, context)),
  );
}

/**
 * The `rows` that `fields` changes, updated. An unchanged row is omitted so that it keeps its
 * `updatedAt`, which the report prints.
 */
export function updateDeviationRows(
  rows: StoredDeviation[],
  fields: Deviation,
  context: WriteContext,
): StoredDeviation[] {
  return rows
    .filter((row) => !isIdenticalDeviation(row, fields))
    .map((row) => updateStored(row, { ...fields, childId: row.childId }, context));
}
