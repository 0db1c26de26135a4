import type { Database } from '../database/Database';
import { listChildren } from '../database/repositories/childRepository';
import { getParents } from '../database/repositories/parentRepository';
import { getPlan } from '../database/repositories/planRepository';
import { getPreferences } from '../database/repositories/preferencesRepository';
import type { Child, Parents, Preferences } from '../domain/family/types';
import type { StoredPlan } from '../domain/schedule/storedTypes';
import { useDatabaseQuery } from './useDatabaseQuery';

export const FAMILY_QUERY_KEY = ['family'] as const;

/** `parents` is null until setup is complete. */
export type Family = {
  parents: Parents | null;
  children: Child[];
  plans: StoredPlan[];
  preferences: Preferences;
};

function readFamily(database: Database): Family {
  const children = listChildren(database);
  const planIds = new Set(children.map((child) => child.planId));
  return {
    parents: getParents(database),
    children,
    plans: Array.from(planIds, (planId) => getPlan(database, planId)),
    preferences: getPreferences(database),
  };
}

/** One query, so that no render sees a child without its plan. */
export function useFamily(): Family {
  return useDatabaseQuery(FAMILY_QUERY_KEY, readFamily);
}

export function usePlan(planId: string): StoredPlan {
  const plan = useFamily().plans.find(({ id }) => id === planId);
  if (!plan) throw new Error(`No plan has planId ${planId}`);
  return plan;
}

/** The children who share the plan. */
export function usePlanChildren(planId: string): Child[] {
  return useFamily().children.filter((child) => child.planId === planId);
}
