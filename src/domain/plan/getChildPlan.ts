import type { WriteContext } from '../family/types';
import { createPlan } from '../schedule/createPlan';
import type { StoredPlan } from '../schedule/storedTypes';
import { copyPlan } from './copyPlan';

/** `existing` uses a stored plan, `copy` a copy of one, and `empty` a new plan with no rotation. */
export type PlanChoice = { type: 'existing' | 'copy'; plan: StoredPlan } | { type: 'empty' };

export function getChildPlan(choice: PlanChoice, context: WriteContext): StoredPlan {
  switch (choice.type) {
    case 'existing':
      return choice.plan;
    case 'copy':
      return copyPlan(choice.plan, context);
    case 'empty':
      return createPlan(null, context);
  }
}
