import { arktypeResolver } from '@hookform/resolvers/arktype';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../../components/FormScreen';
import { usePlanWrite } from '../../../components/usePlanWrite';
import type { LocalDate } from '../../../domain/dates/types';
import { getStoredFields } from '../../../domain/plan/getStoredFields';
import { moveStartToFirstVisit } from '../../../domain/plan/listUpcomingVisits';
import { clampDate } from '../../../domain/plan/rotationVersions';
import {
  applyVisitRuleEdit,
  findVisitEditViolation,
  getDefaultVisitAppliesFrom,
} from '../../../domain/plan/visitRuleEdits';
import { createDefaultVisitRule } from '../../../domain/plan/visitRuleForm';
import type { VisitRule } from '../../../domain/schedule/types';
import { visitRuleSchema } from '../../../domain/validation/visitRuleSchema';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { useDayResolver } from '../../../state/useDayResolver';
import { usePlan } from '../../../state/useFamily';
import { useRequiredChild } from '../../../state/useSelectedChild';
import { AffectedChildren } from '../AffectedChildren';
import { AppliesFromField } from '../AppliesFromField';
import { useRemoveVisitRule } from './useRemoveVisitRule';
import { VisitFields } from './VisitFields';
import { VisitPreview } from './VisitPreview';

export function VisitFormScreen({
  route,
}: StaticScreenProps<{ visitRuleId?: string }>): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const child = useRequiredChild();
  // The plan as it was on opening: the rule can vanish while the screen closes.
  const [plan] = useState(usePlan(child.planId));
  const resolveRange = useDayResolver(child);
  const writePlan = usePlanWrite(plan.id);
  const createRemoveAction = useRemoveVisitRule(plan.id);

  const visitRuleId = route.params.visitRuleId ?? null;
  const opened = plan.visitRules.find(({ id }) => id === visitRuleId);
  const [defaultValues] = useState(() =>
    opened
      ? getStoredFields(opened)
      : moveStartToFirstVisit(plan, createDefaultVisitRule(plan, today)),
  );
  const form = useForm<VisitRule>({ defaultValues, resolver: arktypeResolver(visitRuleSchema) });
  const visitRule = { ...defaultValues, ...useWatch({ control: form.control }) };
  const [choice, setChoice] = useState<{ appliesFrom: LocalDate | null }>();

  const appliesFrom = choice
    ? choice.appliesFrom
    : getDefaultVisitAppliesFrom(plan, { visitRuleId, visitRule }, today);
  const edit = { visitRuleId, visitRule, appliesFrom };

  return (
    <FormScreen
      title={t(opened ? 'visits.form.editTitle' : 'visits.form.addTitle')}
      form={form}
      onSave={() => writePlan((oldPlan, context) => applyVisitRuleEdit(oldPlan, edit, context))}
      deleteAction={opened && createRemoveAction(opened, appliesFrom)}
    >
      <AffectedChildren planId={plan.id} />
      {opened && (
        <AppliesFromField
          value={appliesFrom}
          suggestedDate={clampDate(today, opened)}
          violation={findVisitEditViolation(plan, edit)}
          onChange={(date) => setChoice({ appliesFrom: date })}
        />
      )}
      <VisitFields control={form.control} resolveRange={resolveRange} />
      <VisitPreview plan={plan} visitRule={visitRule} fromDate={appliesFrom ?? today} />
    </FormScreen>
  );
}
