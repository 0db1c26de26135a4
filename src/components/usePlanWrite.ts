import isEqual from 'fast-deep-equal';
import type { Database } from '../database/Database';
import { listDeviations } from '../database/repositories/deviationRepository';
import { savePlan } from '../database/repositories/planRepository';
import { getTimestampDate } from '../domain/dates/timestamp';
import type { Child, WriteContext } from '../domain/family/types';
import { findPastChanges, type PastChanges } from '../domain/plan/findPastChanges';
import type { StoredPlan } from '../domain/schedule/storedTypes';
import { useLocalization } from '../i18n/useLocalization';
import { usePlan, usePlanChildren } from '../state/useFamily';
import { useWrite, type WriteOptions } from '../state/useWrite';
import { useConfirmation } from './useConfirmation';

/** `children` go from `oldPlan` to `newPlan` when `store` runs. */
type PlanChange = {
  oldPlan: StoredPlan;
  newPlan: StoredPlan;
  children: Child[];
  store: (database: Database) => void;
};

/** Resolves to false when the write fails or the user declines it. */
type CheckedWrite<Operation> = (operation: Operation, options?: WriteOptions) => Promise<boolean>;

export type PlanEdit = (plan: StoredPlan, context: WriteContext) => StoredPlan;

function usePastChangeConfirmation(): (changes: PastChanges) => Promise<boolean> {
  const { t, formatList } = useLocalization();
  const requestConfirmation = useConfirmation();
  return ({ pastDayCount, deviationDayCount, childNames }) => {
    const sentences = [
      pastDayCount > 0 && t('rotation.pastChanges.pastDays', { count: pastDayCount }),
      deviationDayCount > 0 &&
        t('rotation.pastChanges.deviationDays', { count: deviationDayCount }),
      t('rotation.pastChanges.totals'),
    ];
    return requestConfirmation({
      title: t('rotation.pastChanges.title', { names: formatList(childNames) }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('rotation.pastChanges.confirm'),
    });
  };
}

/** Stores a change of plan, after a confirmation where it alters past days or deviation counts. */
export function usePlanChangeWrite(): CheckedWrite<(context: WriteContext) => PlanChange> {
  const write = useWrite();
  const confirmPastChanges = usePastChangeConfirmation();

  return async (createChange, options) => {
    const pending: { confirmAndStore?: () => Promise<boolean> } = {};
    // The check runs inside `write`, so that a broken rule or a failed read reaches the screen.
    const isSuccessful = write((database, context) => {
      const { oldPlan, newPlan, children, store } = createChange(context);
      const pastChanges = findPastChanges(
        oldPlan,
        newPlan,
        children.map(({ id, name }) => ({ name, deviations: listDeviations(database, id) })),
        getTimestampDate(context.timestamp),
      );
      if (!pastChanges) return store(database);
      pending.confirmAndStore = async () =>
        (await confirmPastChanges(pastChanges)) && write(store, options);
    }, options);
    return pending.confirmAndStore?.() ?? isSuccessful;
  };
}

/** The only way to edit a plan. An edit that changes nothing writes nothing and resolves to true. */
export function usePlanWrite(planId: string): CheckedWrite<PlanEdit> {
  const oldPlan = usePlan(planId);
  const children = usePlanChildren(planId);
  const writePlanChange = usePlanChangeWrite();

  return (edit, options) =>
    writePlanChange((context) => {
      const newPlan = edit(oldPlan, context);
      function store(database: Database): void {
        if (!isEqual(newPlan, oldPlan)) savePlan(database, newPlan);
      }
      return { oldPlan, newPlan, children, store };
    }, options);
}
