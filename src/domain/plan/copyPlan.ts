import type { WriteContext } from '../family/types';
import type { StoredPlan } from '../schedule/storedTypes';

/**
 * `plan` with a new id on every row. Timestamps are kept: a plan created today is edited in place,
 * which would let an edit of the copy rewrite the child's past.
 */
export function copyPlan(plan: StoredPlan, context: Pick<WriteContext, 'createId'>): StoredPlan {
  const copyRow = <Row extends { id: string }>(row: Row): Row => ({
    ...row,
    id: context.createId(),
  });
  return {
    ...copyRow(plan),
    rotations: plan.rotations.map(copyRow),
    holidays: plan.holidays.map((holiday) => ({
      ...copyRow(holiday),
      rules: holiday.rules.map(copyRow),
      periods: holiday.periods.map(copyRow),
    })),
    visitRules: plan.visitRules.map(copyRow),
  };
}
