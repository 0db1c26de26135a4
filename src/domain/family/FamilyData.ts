import type { StoredDeviation, StoredPlan } from '../schedule/storedTypes';
import type { Child, Note, Parents, Preferences } from './types';

/** Everything that the user has saved. `children` and `notes` are in insertion order. */
export type FamilyData = {
  parents: Parents;
  children: Child[];
  plans: StoredPlan[];
  deviations: StoredDeviation[];
  notes: Note[];
  preferences: Preferences;
};
