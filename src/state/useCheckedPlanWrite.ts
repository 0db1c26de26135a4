import isEqual from 'fast-deep-equal';
import type { Database } from '../database/Database';
import { listDeviations } from '../database/repositories/deviationRepository';
import { savePlan } from '../database/repositories/planRepository';
import { getTimestampDate } from '../domain/dates/timestamp';
import type { Child, WriteContext } from '../domain/family/types';
import { findPastChanges, type PastChanges } from '../domain/plan/findPastChanges';
import type { StoredPlan } from '../domain/schedule/storedTypes';
import { useWrite, type WriteOptions } from './useWrite';

/** `children` go from `oldPlan` to `newPlan` when `storeChange` runs. */
type PlanChange = {
  oldPlan: StoredPlan;
  newPlan: StoredPlan;
  children: Child[];
  storeChange: (database: Database) => void;
};

/** Resolves to false when the write fails or the user declines it. */
export type PlanChangeWrite = (
  createChange: (context: WriteContext) => PlanChange,
  options?: WriteOptions,
) => Promise<boolean>;

/** A change that saves `newPlan` over `oldPlan`, and writes nothing when they are equal. */
export function createPlanReplacement(
  oldPlan: StoredPlan,
  newPlan: StoredPlan,
  children: Child[],
): PlanChange {
  function storeChange(database: Database): void {
    if (!isEqual(newPlan, oldPlan)) savePlan(database, newPlan);
  }
  return { oldPlan, newPlan, children, storeChange };
}

/** Runs the past-days check before each write, and calls `confirmPastChanges` with its findings. */
export function useCheckedPlanWrite(
  confirmPastChanges: (changes: PastChanges) => Promise<boolean>,
): PlanChangeWrite {
  const write = useWrite();

  return async (createChange, options) => {
    const pending: { confirmAndStore?: () => Promise<boolean> } = {};
    // The check runs inside `write`, so that a broken rule or a failed read reaches the screen.
    const isSuccessful = write((database, context) => {
      const { oldPlan, newPlan, children, storeChange } = createChange(context);
      const pastChanges = findPastChanges(
        oldPlan,
        newPlan,
        children.map(({ id, name }) => ({ name, deviations: listDeviations(database, id) })),
        getTimestampDate(context.timestamp),
      );
      if (!pastChanges) return storeChange(database);
      pending.confirmAndStore = async () =>
        (await confirmPastChanges(pastChanges)) && write(storeChange, options);
    }, options);
    return pending.confirmAndStore?.() ?? isSuccessful;
  };
}
