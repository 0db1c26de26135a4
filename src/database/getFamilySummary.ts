import type { FamilySummary } from '../domain/backup/summarizeFamilyData';
import { countRows } from './countRows';
import type { Database } from './Database';
import { listChildren } from './repositories/childRepository';
import { getParents } from './repositories/parentRepository';
import { deviationsTable, notesTable } from './schema/recordTables';

/** The summary of the stored data, without reading its notes and deviations. Null before setup. */
export function getFamilySummary(database: Database): FamilySummary | null {
  const parents = getParents(database);
  if (!parents) return null;
  return {
    parents,
    childNames: listChildren(database).map((child) => child.name),
    deviationCount: countRows(database, deviationsTable),
    noteCount: countRows(database, notesTable),
  };
}
