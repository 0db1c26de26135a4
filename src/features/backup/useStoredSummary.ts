import { getFamilySummary } from '../../database/getFamilySummary';
import type { FamilySummary } from '../../domain/backup/summarizeFamilyData';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';

/** What the phone holds now. Null before setup. */
export function useStoredSummary(): FamilySummary | null {
  return useDatabaseQuery(['familySummary'], getFamilySummary);
}
