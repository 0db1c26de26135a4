import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../../components/FormScreen';
import { ParentField } from '../../../components/ParentField';
import { useParentLabels } from '../../../components/ParentsProvider';
import { useErrorMessage } from '../../../components/useErrorMessage';
import { saveDeviations } from '../../../database/repositories/deviationRepository';
import { getYearMonth } from '../../../domain/dates/months';
import { createDeviationRows } from '../../../domain/deviations/deviationEdits';
import { listSwapDeviations, type Swap } from '../../../domain/deviations/swap';
import { getOtherParent } from '../../../domain/family/parentSlot';
import { swapFormSchema } from '../../../domain/validation/deviationFormSchemas';
import type { ValidationCode } from '../../../domain/validation/validationCode';
import { useLocalization } from '../../../i18n/useLocalization';
import { useDayResolver } from '../../../state/useDayResolver';
import { usePlanChildren } from '../../../state/useFamily';
import { useRequiredChild } from '../../../state/useSelectedChild';
import { useWrite } from '../../../state/useWrite';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { ChildrenField } from './ChildrenField';
import { CommentField } from './CommentField';
import { SwapEffectSection } from './SwapEffectSection';
import { SwapRangeField } from './SwapRangeField';
import { useDeviationsInRange } from './useDeviationsInRange';

type SwapFormValues = Swap & { childIds: string[] };

export function SwapFormScreen(): ReactElement {
  const { t } = useLocalization();
  const { names } = useParentLabels();
  const getErrorMessage = useErrorMessage();
  const write = useWrite();
  const child = useRequiredChild();
  const planChildren = usePlanChildren(child.planId);
  const resolveRange = useDayResolver(child);
  const [isSaved, setIsSaved] = useState(false);

  const form = useForm<SwapFormValues>({
    resolver: arktypeResolver(swapFormSchema),
    defaultValues: {
      givingParent: 'A',
      givenRange: null,
      receivedRange: null,
      comment: '',
      childIds: planChildren.map(({ id }) => id),
    },
  });
  const { errors, isSubmitted } = form.formState;
  const [givingParent, givenRange, receivedRange, childIds] = useWatch({
    control: form.control,
    name: ['givingParent', 'givenRange', 'receivedRange', 'childIds'],
  });
  const checkedChildren = planChildren.filter(({ id }) => childIds.includes(id));
  // A saved swap overlaps itself while the form closes.
  const givenOverlaps = useDeviationsInRange(checkedChildren, isSaved ? null : givenRange);
  const receivedOverlaps = useDeviationsInRange(checkedChildren, isSaved ? null : receivedRange);
  const hasRangeError =
    givenOverlaps.length + receivedOverlaps.length > 0 ||
    Boolean(errors.givenRange ?? errors.receivedRange);
  const balanceChild = childIds.includes(child.id) ? child : (checkedChildren[0] ?? child);

  function updateValues(values: Partial<SwapFormValues>): void {
    form.setValues(values, { shouldDirty: true });
    const hasBothRanges = form.getValues(['givenRange', 'receivedRange']).every(Boolean);
    if (isSubmitted || hasBothRanges) void form.trigger();
  }

  function showOverlapErrors(code: ValidationCode): void {
    if (givenOverlaps.length > 0) form.setError('givenRange.endDate', { message: code });
    if (receivedOverlaps.length > 0) form.setError('receivedRange.endDate', { message: code });
  }

  function saveSwap(values: SwapFormValues): boolean {
    const deviations = listSwapDeviations(values);
    const isStored = write(
      (database, context) =>
        saveDeviations(database, createDeviationRows(deviations, values.childIds, context)),
      { onRuleViolation: showOverlapErrors },
    );
    setIsSaved(isStored);
    return isStored;
  }

  return (
    <FormScreen title={t('deviations.swap.title')} form={form} onSave={saveSwap}>
      <ListCard>
        <ParentField
          label={t('deviations.swap.givingParent')}
          value={givingParent}
          onChange={(slot) => updateValues({ givingParent: slot })}
        />
      </ListCard>
      <SwapRangeField
        label={t('deviations.swap.givenRange', { name: names[givingParent] })}
        value={givenRange}
        error={errors.givenRange?.endDate}
        actualParent={getOtherParent(givingParent)}
        checkedChildren={checkedChildren}
        overlaps={givenOverlaps}
        resolveRange={resolveRange}
        onChange={(range) => updateValues({ givenRange: range })}
      />
      <SwapRangeField
        label={t('deviations.swap.receivedRange', { name: names[givingParent] })}
        value={receivedRange}
        error={errors.receivedRange?.endDate}
        actualParent={givingParent}
        checkedChildren={checkedChildren}
        overlaps={receivedOverlaps}
        initialMonth={givenRange ? getYearMonth(givenRange.endDate) : undefined}
        resolveRange={resolveRange}
        onChange={(range) => updateValues({ receivedRange: range })}
      />
      {!hasRangeError && (
        <SwapEffectSection
          key={balanceChild.id}
          child={balanceChild}
          swap={{ givingParent, givenRange, receivedRange, comment: '' }}
        />
      )}
      <ChildrenField
        options={planChildren}
        value={childIds}
        error={getErrorMessage(errors.childIds)}
        onChange={(checkedIds) => updateValues({ childIds: checkedIds })}
      />
      <Section footnote={t('deviations.swap.footnote')}>
        <CommentField control={form.control} name="comment" />
      </Section>
    </FormScreen>
  );
}
