import { listDeviationsInRange } from '../../../database/repositories/deviationRepository';
import type { DateRange } from '../../../domain/dates/types';
import type { Child } from '../../../domain/family/types';
import type { StoredDeviation } from '../../../domain/schedule/storedTypes';
import { useDatabaseQuery } from '../../../state/useDatabaseQuery';

/** The deviations of `children` that overlap `range`, sorted by `startDate`. None for a null `range`. */
export function useDeviationsInRange(
  children: Child[],
  range: DateRange | null,
): StoredDeviation[] {
  const childIds = children.map((child) => child.id);
  return useDatabaseQuery(
    ['deviationsInRange', childIds, range?.startDate, range?.endDate],
    (database) => (range ? listDeviationsInRange(database, childIds, range) : []),
  );
}
