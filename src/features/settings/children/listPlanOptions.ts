import { listNamesOnPlan } from '../../../domain/family/planSharing';
import type { Child } from '../../../domain/family/types';
import type { PlanChoice } from '../../../domain/plan/getChildPlan';
import type { StoredPlan } from '../../../domain/schedule/storedTypes';
import type { Localization } from '../../../i18n/createLocalization';

export type PlanOption = { title: string; subtitle?: string; choice: PlanChoice };

/**
 * The plans that a child can use. The first option keeps `currentPlan`, which is the child's plan
 * or, for a new child, the selected sibling's. It is null when the family has no child.
 */
export function listPlanOptions(
  currentPlan: StoredPlan | null,
  plans: StoredPlan[],
  siblings: Child[],
  { t, formatList }: Localization,
): [PlanOption, ...PlanOption[]] {
  const ownTitle = t('settings.plan.own');
  if (!currentPlan) return [{ title: ownTitle, choice: { type: 'empty' } }];

  function createSharedOption(plan: StoredPlan): PlanOption {
    const names = formatList(listNamesOnPlan(siblings, plan.id));
    return { title: t('settings.plan.shared', { names }), choice: { type: 'existing', plan } };
  }

  const otherOptions = plans.filter(({ id }) => id !== currentPlan.id).map(createSharedOption);
  const sharingNames = listNamesOnPlan(siblings, currentPlan.id);
  if (sharingNames.length === 0) {
    return [{ title: ownTitle, choice: { type: 'existing', plan: currentPlan } }, ...otherOptions];
  }
  const copyOption: PlanOption = {
    title: ownTitle,
    subtitle: t('settings.plan.copyHint', { names: formatList(sharingNames) }),
    choice: { type: 'copy', plan: currentPlan },
  };
  return [createSharedOption(currentPlan), ...otherOptions, copyOption];
}
