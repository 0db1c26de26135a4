import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/family/types';
import type { Database } from '../Database';
import { preferencesTable } from '../schema/familyTables';

export function getPreferences(database: Database): Preferences {
  const row = database.select().from(preferencesTable).get();
  if (!row) return DEFAULT_PREFERENCES;
  const { id, ...preferences } = row;
  return preferences;
}

export function updatePreferences(database: Database, changes: Partial<Preferences>): void {
  database
    .insert(preferencesTable)
    .values({ id: 1, ...DEFAULT_PREFERENCES, ...changes })
    .onConflictDoUpdate({ target: preferencesTable.id, set: { id: 1, ...changes } })
    .run();
}
