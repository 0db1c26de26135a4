import type { FamilyData } from '../domain/family/FamilyData';
import type { Database } from './Database';
import { NOTE_COLUMNS } from './noteRows';
import { listChildren } from './repositories/childRepository';
import { listDeviations } from './repositories/deviationRepository';
import { getParents } from './repositories/parentRepository';
import { getPlan } from './repositories/planRepository';
import { getPreferences } from './repositories/preferencesRepository';
import { notesTable } from './schema/recordTables';

/** Null before setup. Plans and deviations follow the order of their children. */
export function readAllData(database: Database): FamilyData | null {
  const parents = getParents(database);
  if (!parents) return null;
  const children = listChildren(database);
  const planIds = new Set(children.map((child) => child.planId));
  return {
    parents,
    children,
    plans: [...planIds].map((planId) => getPlan(database, planId)),
    deviations: children.flatMap((child) => listDeviations(database, child.id)),
    notes: database.select(NOTE_COLUMNS).from(notesTable).orderBy(notesTable.sequenceNumber).all(),
    preferences: getPreferences(database),
  };
}
