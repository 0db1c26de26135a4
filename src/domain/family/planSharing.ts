import type { Child } from './types';

export function listNamesOnPlan(children: Child[], planId: string): string[] {
  return children.filter((child) => child.planId === planId).map((child) => child.name);
}

/** The names of the other children on the plan of `child`. */
export function listPlanSiblingNames(children: Child[], child: Child): string[] {
  const siblings = children.filter(({ id }) => id !== child.id);
  return listNamesOnPlan(siblings, child.planId);
}
