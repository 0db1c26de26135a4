import type { WriteContext } from '../domain/family/types';
import type { PastChanges } from '../domain/plan/findPastChanges';
import type { StoredPlan } from '../domain/schedule/storedTypes';
import { useLocalization } from '../i18n/useLocalization';
import {
  createPlanReplacement,
  useCheckedPlanWrite,
  type PlanChangeWrite,
} from '../state/useCheckedPlanWrite';
import { usePlan, usePlanChildren } from '../state/useFamily';
import type { WriteOptions } from '../state/useWrite';
import { joinSentences } from '../ui/joinTexts';
import { useConfirmation } from './useConfirmation';
import { waitForNextFrame } from './waitForNextFrame';

export type PlanEdit = (plan: StoredPlan, context: WriteContext) => StoredPlan;

function usePastChangeConfirmation(): (changes: PastChanges) => Promise<boolean> {
  const { t, formatList } = useLocalization();
  const requestConfirmation = useConfirmation();
  return ({ pastDayCount, deviationDayCount, childNames }) => {
    // Android cuts a dialog's title after two lines, so the names are in the message.
    const names = formatList(childNames);
    const sentences = [
      pastDayCount > 0 && t('rotation.pastChanges.pastDays', { count: pastDayCount }),
      deviationDayCount > 0 &&
        t('rotation.pastChanges.deviationDays', { count: deviationDayCount }),
      t('rotation.pastChanges.totals', { names }),
    ];
    return requestConfirmation({
      title: t('rotation.pastChanges.title'),
      message: joinSentences(...sentences),
      confirmLabel: t('rotation.pastChanges.confirm'),
    });
  };
}

/** Stores a change of plan, after a confirmation where it alters past days or deviation counts. */
export function usePlanChangeWrite(): PlanChangeWrite {
  const writeCheckedChange = useCheckedPlanWrite(usePastChangeConfirmation());
  return async (createChange, options) => {
    // The past-days check blocks the thread, so the form's spinner is drawn first.
    await waitForNextFrame();
    return writeCheckedChange(createChange, options);
  };
}

/** The only way to edit a plan. Resolves to true when the edit is stored or changes nothing. */
export function usePlanWrite(
  planId: string,
): (edit: PlanEdit, options?: WriteOptions) => Promise<boolean> {
  const plan = usePlan(planId);
  const children = usePlanChildren(planId);
  const writePlanChange = usePlanChangeWrite();
  return (edit, options) =>
    writePlanChange(
      (context) => createPlanReplacement(plan, edit(plan, context), children),
      options,
    );
}
