import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../../components/FormScreen';
import { DateField } from '../../../components/pickers/DateField';
import { usePlanWrite } from '../../../components/usePlanWrite';
import type { LocalDate } from '../../../domain/dates/types';
import {
  applyRotationEdit,
  findRotationEditViolation,
  getDefaultRotationAppliesFrom,
  previewRotationEdit,
} from '../../../domain/plan/rotationEdits';
import {
  clampDate,
  findVersionOn,
  getRotationVersion,
} from '../../../domain/plan/rotationVersions';
import {
  createDefaultDraft,
  createDraft,
  followAppliesFrom,
  toRotation,
} from '../../../domain/rotation/rotationDraft';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { usePlan } from '../../../state/useFamily';
import { useRequiredChild } from '../../../state/useSelectedChild';
import { ListCard } from '../../../ui/ListCard';
import { AffectedChildren } from '../AffectedChildren';
import { AppliesFromField } from '../AppliesFromField';
import { RotationEditor } from './RotationEditor';
import { useDraftForm } from './useDraftForm';
import { useRemoveRotation } from './useRemoveRotation';

/** Without `rotationId` the form adds a version, starting from the one in force. */
export function RotationFormScreen({
  route,
}: StaticScreenProps<{ rotationId?: string }>): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  // The plan as it was on opening: the version can vanish while the screen closes.
  const [plan] = useState(usePlan(useRequiredChild().planId));
  const writePlan = usePlanWrite(plan.id);
  const removeRotation = useRemoveRotation(plan.id);

  const rotationId = route.params.rotationId ?? null;
  const openedVersion = rotationId === null ? null : getRotationVersion(plan, rotationId);
  const source = openedVersion ?? findVersionOn(plan, today);
  const { form, draft, onChange } = useDraftForm(
    source ? createDraft(source.rotation, today) : createDefaultDraft(today),
  );
  const [validFrom, setValidFrom] = useState(openedVersion?.startDate ?? null);
  const [choice, setChoice] = useState<{ appliesFrom: LocalDate | null }>();

  const appliesFrom = choice
    ? choice.appliesFrom
    : getDefaultRotationAppliesFrom(plan, rotationId, draft.chosenDate, today);
  const edit = { rotationId, rotation: toRotation(draft, validFrom), appliesFrom };
  const violation = findRotationEditViolation(plan, edit);
  const error = violation ? t(`validation.${violation}`) : undefined;
  const nearestDate = clampDate(today, {
    startDate: validFrom,
    endDate: openedVersion?.endDate ?? null,
  });

  function setAppliesFrom(date: LocalDate | null): void {
    setChoice({ appliesFrom: date });
    if (date !== null && date !== today) onChange(followAppliesFrom(draft, date));
  }

  return (
    <FormScreen
      title={t(openedVersion ? 'rotation.form.editTitle' : 'rotation.form.addTitle')}
      form={form}
      hasUnsavedInput={validFrom !== (openedVersion?.startDate ?? null)}
      onSave={() => writePlan((oldPlan, context) => applyRotationEdit(oldPlan, edit, context))}
      deleteAction={
        openedVersion && plan.rotations.length > 1
          ? {
              label: t('rotation.form.remove'),
              onPress: () => removeRotation(openedVersion.rotation),
            }
          : undefined
      }
    >
      <AffectedChildren planId={plan.id} />
      {openedVersion && (
        <AppliesFromField
          value={appliesFrom}
          suggestedDate={nearestDate}
          violation={violation}
          onChange={setAppliesFrom}
          allDatesRow={
            validFrom !== null && (
              <DateField
                label={t('rotation.form.versionStart')}
                value={validFrom}
                error={error}
                onChange={setValidFrom}
              />
            )
          }
        />
      )}
      {!openedVersion && appliesFrom !== null && (
        <ListCard>
          <DateField
            label={t('rotation.appliesFrom.label')}
            hint={t('rotation.appliesFrom.dateHint')}
            value={appliesFrom}
            error={error}
            onChange={setAppliesFrom}
          />
        </ListCard>
      )}
      <RotationEditor
        draft={draft}
        onChange={onChange}
        previewRotations={previewRotationEdit(plan, edit)}
        previewDate={appliesFrom ?? nearestDate}
        startDateLabel={t('rotation.patternStarts')}
      />
    </FormScreen>
  );
}
