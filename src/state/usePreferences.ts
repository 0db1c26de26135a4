import { updatePreferences } from '../database/repositories/preferencesRepository';
import type { Preferences } from '../domain/family/types';
import { FAMILY_QUERY_KEY, useFamily } from './useFamily';
import { useWrite } from './useWrite';

export function usePreferences(): Preferences {
  return useFamily().preferences;
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => boolean {
  const write = useWrite();
  return (changes) =>
    write((database) => updatePreferences(database, changes), { queryKey: FAMILY_QUERY_KEY });
}
