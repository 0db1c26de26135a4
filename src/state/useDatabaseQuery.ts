import { useQuery } from '@tanstack/react-query';
import type { Database } from '../database/Database';
import { useDatabase } from './databaseContext';

/** The first element names the data; the rest are the arguments of the read. */
export type DatabaseQueryKey = readonly [string, ...unknown[]];

export class DataReadError extends Error {
  constructor(operationName: string, cause: unknown) {
    super(`Database operation "${operationName}" failed`, { cause });
    this.name = 'DataReadError';
  }
}

/** Runs `read`, and rethrows its failure as a `DataReadError`, which shows the load error screen. */
export function runRead<Data>(operationName: string, read: () => Data): Data {
  try {
    return read();
  } catch (cause) {
    throw new DataReadError(operationName, cause);
  }
}

/**
 * The driver is synchronous, so the first render already has the data. `read` runs again after a
 * write and never returns undefined. A failure reaches the app's error boundary.
 */
export function useDatabaseQuery<Data extends object | number | string | boolean | null>(
  queryKey: DatabaseQueryKey,
  read: (database: Database) => Data,
): Data {
  const database = useDatabase();

  function readData(): { value: Data } {
    return { value: runRead(queryKey[0], () => read(database)) };
  }

  return useQuery({ queryKey, queryFn: readData, initialData: readData }).data.value;
}
