import { listSnapshots, type Snapshot } from '../../database/repositories/snapshotRepository';
import { useDatabaseQuery } from '../../state/useDatabaseQuery';

/** Newest first. */
export function useSnapshots(): Snapshot[] {
  return useDatabaseQuery(['snapshots'], listSnapshots);
}
