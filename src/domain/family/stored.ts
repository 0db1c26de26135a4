import type { Stored, WriteContext } from './types';

export function createStored<Fields>(fields: Fields, context: WriteContext): Stored<Fields> {
  const { timestamp } = context;
  return { ...fields, id: context.createId(), createdAt: timestamp, updatedAt: timestamp };
}

/** `fields` under the id and creation time of `previous`. */
export function updateStored<Fields>(
  previous: Stored<unknown>,
  fields: Fields,
  context: WriteContext,
): Stored<Fields> {
  const { id, createdAt } = previous;
  return { ...fields, id, createdAt, updatedAt: context.timestamp };
}
