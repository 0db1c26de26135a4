import { arktypeResolver } from '@hookform/resolvers/arktype';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChildInputs } from '../../../components/ChildInputs';
import { FormScreen } from '../../../components/FormScreen';
import { useConfirmation } from '../../../components/useConfirmation';
import { listPlanSiblingNames } from '../../../domain/family/planSharing';
import type { ChildFields } from '../../../domain/family/types';
import { childSchema } from '../../../domain/validation/familySchemas';
import { useLocalization } from '../../../i18n/useLocalization';
import { useFamily } from '../../../state/useFamily';
import { useSelectedChild } from '../../../state/useSelectedChild';
import { Banner } from '../../../ui/Banner';
import { OptionList } from '../../../ui/OptionList';
import { Section } from '../../../ui/Section';
import { listPlanOptions } from './listPlanOptions';
import { useChildDeletion } from './useChildDeletion';
import { useChildWrites } from './useChildWrites';

export function ChildFormScreen({
  route,
}: StaticScreenProps<{ childId?: string } | undefined>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const requestConfirmation = useConfirmation();
  const { addChild, editChild, moveChild } = useChildWrites();
  // The family as it was when the form opened: a save changes it while the form closes.
  const [{ children, plans }] = useState(useFamily());
  const [selectedChild] = useState(useSelectedChild());
  const [optionIndex, setOptionIndex] = useState(0);

  const child = children.find(({ id }) => id === route.params?.childId);
  const confirmDeletion = useChildDeletion(child);
  const siblings = children.filter((sibling) => sibling !== child);
  const currentPlan = plans.find(({ id }) => id === (child ?? selectedChild)?.planId) ?? null;
  const options = listPlanOptions(currentPlan, plans, siblings, localization);
  const { choice } = options[optionIndex] ?? options[0];
  const isPlanChanged = optionIndex !== 0;
  const planDeletionMessage =
    child && isPlanChanged && listPlanSiblingNames(children, child).length === 0
      ? t('settings.plan.replaceMessage', { name: child.name })
      : null;

  const form = useForm<ChildFields>({
    resolver: arktypeResolver(childSchema),
    defaultValues: { name: child?.name ?? '', birthDate: child?.birthDate ?? null },
  });

  async function saveChild(fields: ChildFields): Promise<boolean> {
    if (!child || !currentPlan) return addChild(fields, choice);
    if (!isPlanChanged) return editChild(child, fields);
    const isConfirmed =
      planDeletionMessage === null ||
      (await requestConfirmation({
        title: t('settings.plan.replaceTitle', { name: child.name }),
        message: planDeletionMessage,
        confirmLabel: t('settings.plan.replaceConfirm'),
      }));
    return isConfirmed && moveChild({ ...child, ...fields }, currentPlan, choice);
  }

  return (
    <FormScreen
      title={child ? t('settings.children.editTitle') : t('settings.children.addTitle')}
      form={form}
      onSave={saveChild}
      hasUnsavedInput={isPlanChanged}
      deleteAction={
        confirmDeletion
          ? { label: t('settings.children.delete'), onPress: confirmDeletion }
          : undefined
      }
    >
      <ChildInputs control={form.control} />
      {options.length > 1 && (
        <Section title={t('settings.plan.label')} footnote={t('settings.children.footnote')}>
          <OptionList
            label={t('settings.plan.label')}
            options={options.map(({ title, subtitle }, index) => ({
              value: index,
              label: title,
              hint: subtitle,
            }))}
            value={optionIndex}
            onChange={setOptionIndex}
          />
          {planDeletionMessage !== null && <Banner tone="warning" message={planDeletionMessage} />}
        </Section>
      )}
    </FormScreen>
  );
}
