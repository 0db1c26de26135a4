import { useConfirmation } from '../../../components/useConfirmation';
import { usePlanWrite } from '../../../components/usePlanWrite';
import { removeRotation } from '../../../domain/plan/rotationEdits';
import { getCycleName } from '../../../domain/rotation/templates';
import type { StoredRotation } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';

/** Confirms, then removes a version. Resolves to true when it was removed. */
export function useRemoveRotation(planId: string): (rotation: StoredRotation) => Promise<boolean> {
  const { t } = useLocalization();
  const requestConfirmation = useConfirmation();
  const writePlan = usePlanWrite(planId);

  return async (rotation) => {
    const isFirst = rotation.validFrom === null;
    const isConfirmed = await requestConfirmation({
      title: t('rotation.form.removeTitle', {
        name: t(`rotation.names.${getCycleName(rotation)}`),
      }),
      message: t(
        isFirst ? 'rotation.form.removeExtendsNext' : 'rotation.form.removeExtendsPrevious',
      ),
      confirmLabel: t('common.remove'),
    });
    return isConfirmed && writePlan((plan, context) => removeRotation(plan, rotation.id, context));
  };
}
