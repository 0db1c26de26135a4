import { useParentLabels } from '../../../components/ParentsProvider';
import { useConfirmation } from '../../../components/useConfirmation';
import type { FinalAction } from '../../../components/useFinalAction';
import { usePlanWrite } from '../../../components/usePlanWrite';
import type { LocalDate } from '../../../domain/dates/types';
import { removeVisitRule, stopVisitRule } from '../../../domain/plan/visitRuleEdits';
import type { StoredVisitRule } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { useVisitDescriber } from './useVisitDescriber';

type RemoveAction = { label: string; onPress: FinalAction };

/** Creates the form's last button: it stops the visits on `appliesFrom`, or deletes all of them. */
export function useRemoveVisitRule(
  planId: string,
): (visitRule: StoredVisitRule, appliesFrom: LocalDate | null) => RemoveAction {
  const { t, formatDate } = useLocalization();
  const { names } = useParentLabels();
  const describeVisit = useVisitDescriber();
  const requestConfirmation = useConfirmation();
  const writePlan = usePlanWrite(planId);

  async function confirmAndDelete(visitRule: StoredVisitRule): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('visits.form.removeTitle'),
      message: t('visits.form.removeMessage', {
        description: describeVisit(visitRule),
        name: names[visitRule.parent],
      }),
    });
    return isConfirmed && writePlan((plan) => removeVisitRule(plan, visitRule.id));
  }

  async function confirmAndStop(visitRule: StoredVisitRule, date: LocalDate): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('visits.form.stopTitle'),
      message: t('visits.form.stopMessage', { date: formatDate(date, 'date') }),
      confirmLabel: t('visits.form.stopConfirm'),
    });
    return (
      isConfirmed && writePlan((plan, context) => stopVisitRule(plan, visitRule.id, date, context))
    );
  }

  return (visitRule, appliesFrom) =>
    appliesFrom === null
      ? { label: t('visits.form.remove'), onPress: () => confirmAndDelete(visitRule) }
      : {
          label: t('visits.form.stop', { date: formatDate(appliesFrom, 'dayMonth') }),
          onPress: () => confirmAndStop(visitRule, appliesFrom),
        };
}
