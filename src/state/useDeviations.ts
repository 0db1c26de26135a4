import { listDeviations } from '../database/repositories/deviationRepository';
import type { StoredDeviation } from '../domain/schedule/storedTypes';
import { useDatabaseQuery } from './useDatabaseQuery';

/** All of the child's deviations, sorted by `startDate`. */
export function useDeviations(childId: string): StoredDeviation[] {
  return useDatabaseQuery(['deviations', childId], (database) => listDeviations(database, childId));
}
