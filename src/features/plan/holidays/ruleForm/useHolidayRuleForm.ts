import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { suggestTerms } from '../../../../domain/holidays/suggestDates';
import {
  addCustomHoliday,
  getHoliday,
  updateHoliday,
} from '../../../../domain/plan/holidayListEdits';
import {
  applyHolidayRuleEdit,
  getHolidayTerms,
  removeHolidayRule,
  type HolidayTerms,
} from '../../../../domain/plan/holidayRuleEdits';
import { getDefaultFirstYear, getFirstYearBounds } from '../../../../domain/plan/holidayRuleYears';
import type {
  StoredHoliday,
  StoredHolidayRule,
  StoredPlan,
} from '../../../../domain/schedule/storedTypes';
import {
  createHolidayRuleFormSchema,
  type HolidayRuleValues,
} from '../../../../domain/validation/holidayFormSchemas';
import { useLocalization } from '../../../../i18n/useLocalization';
import { useServices } from '../../../../services';
import { useToday } from '../../../../state/useClock';
import { useHolidayPlan } from '../useHolidayPlan';

export type HolidayRuleFormParams = {
  /** The year that the user was looking at. */
  year: number;
  /** Without it, the form creates a custom holiday. */
  holidayId?: string;
  /** Without it, the form adds a rule. */
  ruleId?: string;
  /** The name and terms of a ready-made holiday. */
  name?: string;
  terms?: HolidayTerms;
};

type HolidayRuleForm = {
  form: UseFormReturn<HolidayRuleValues>;
  /** The plan, holiday and rule as they were when the form opened. */
  plan: StoredPlan;
  holiday: StoredHoliday;
  openedRule: StoredHolidayRule | null;
  /** The chosen or default first year, or null for all dates. */
  appliesFrom: number | null;
  /** The year that the fields ask about: the viewed one, or the nearest that the edit affects. */
  exampleYear: number;
  saveRule: (values: HolidayRuleValues) => Promise<boolean>;
  removeRule: () => Promise<boolean>;
};

export function useHolidayRuleForm(params: HolidayRuleFormParams): HolidayRuleForm {
  const { getHolidayName } = useLocalization();
  const { createId } = useServices();
  const { plan: currentPlan, writePlan } = useHolidayPlan();
  const today = useToday();
  const [plan] = useState(currentPlan);
  const [holiday] = useState<StoredHoliday>(() =>
    params.holidayId
      ? getHoliday(plan, params.holidayId)
      : { id: createId(), kind: 'custom', name: params.name ?? '', rules: [], periods: [] },
  );
  const openedRule = holiday.rules.find(({ id }) => id === params.ruleId) ?? null;
  const [schema] = useState(() => createHolidayRuleFormSchema(holiday, openedRule));
  const form = useForm<HolidayRuleValues>({
    resolver: arktypeResolver(schema),
    defaultValues: {
      name: getHolidayName(holiday),
      terms: openedRule
        ? getHolidayTerms(openedRule)
        : (params.terms ?? suggestTerms(holiday, params.year, today)),
      appliesFrom: 'default',
    },
  });
  const [terms, chosenYear] = useWatch({ control: form.control, name: ['terms', 'appliesFrom'] });
  const appliesFrom =
    chosenYear === 'default'
      ? getDefaultFirstYear(plan, openedRule, terms.dateRule, today)
      : chosenYear;
  const { maxYear } = getFirstYearBounds(holiday, openedRule);
  const firstAffectedYear = appliesFrom ?? openedRule?.firstYear ?? params.year;
  const target = { holidayId: holiday.id, ruleId: openedRule?.id ?? null, appliesFrom };

  function applyName(editedPlan: StoredPlan, name: string): StoredPlan {
    if (holiday.kind !== 'custom') return editedPlan;
    if (params.holidayId) return updateHoliday(editedPlan, holiday.id, { name });
    return addCustomHoliday(editedPlan, holiday.id, name);
  }

  return {
    form,
    plan,
    holiday,
    openedRule,
    appliesFrom,
    exampleYear: Math.min(Math.max(params.year, firstAffectedYear), maxYear),
    saveRule: (values) =>
      writePlan((editedPlan, context) =>
        applyHolidayRuleEdit(
          applyName(editedPlan, values.name),
          { ...target, terms: values.terms },
          context,
        ),
      ),
    removeRule: () =>
      writePlan((editedPlan, context) => removeHolidayRule(editedPlan, target, context)),
  };
}
