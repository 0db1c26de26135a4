import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { getYear } from '../../../../domain/dates/localDate';
import { getExampleYears, type ExampleYears } from '../../../../domain/holidays/getExampleYears';
import { suggestTerms } from '../../../../domain/holidays/suggestDates';
import { saveCustomHoliday } from '../../../../domain/plan/holidayListEdits';
import {
  applyHolidayRuleEdit,
  getHolidayTerms,
  removeHolidayRule,
  type HolidayTerms,
} from '../../../../domain/plan/holidayRuleEdits';
import { getDefaultFirstYear } from '../../../../domain/plan/holidayRuleYears';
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
import { useToday } from '../../../../state/useClock';
import { useFormHoliday, useHolidayPlan } from '../useHolidayPlan';

export type HolidayRuleFormParams = {
  /** The year that the user was looking at. */
  year: number;
  /** Without it, the form creates a custom holiday. */
  holidayId?: string;
  /** Without it, the form adds a rule. */
  ruleId?: string;
  /** The name and terms of a preset holiday. */
  name?: string;
  terms?: HolidayTerms;
};

type HolidayRuleForm = ExampleYears & {
  form: UseFormReturn<HolidayRuleValues>;
  /** The plan, holiday and rule as they were when the form opened. */
  plan: StoredPlan;
  holiday: StoredHoliday;
  openedRule: StoredHolidayRule | null;
  /** The chosen or default first year, or null for all dates. */
  appliesFrom: number | null;
  /** True when the default first year leaves out the viewed year, because its dates have begun. */
  isPostponed: boolean;
  saveRule: (values: HolidayRuleValues) => Promise<boolean>;
  removeRule: (ruleId: string) => Promise<boolean>;
};

export function useHolidayRuleForm(params: HolidayRuleFormParams): HolidayRuleForm {
  const { getHolidayName } = useLocalization();
  const { plan: currentPlan, writePlan } = useHolidayPlan();
  const today = useToday();
  const [plan] = useState(currentPlan);
  const holiday = useFormHoliday(plan, params);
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
  const editedYears = {
    firstYear: appliesFrom ?? openedRule?.firstYear ?? null,
    lastYear: openedRule?.lastYear ?? null,
  };
  const target = { holidayId: holiday.id, appliesFrom };

  return {
    ...getExampleYears(holiday, editedYears, params.year, getYear(today)),
    form,
    plan,
    holiday,
    openedRule,
    appliesFrom,
    isPostponed:
      chosenYear === 'default' &&
      appliesFrom !== null &&
      appliesFrom > Math.max(params.year, openedRule?.firstYear ?? params.year),
    saveRule: (values) =>
      writePlan((editedPlan, context) =>
        applyHolidayRuleEdit(
          saveCustomHoliday(editedPlan, holiday, values.name),
          { ...target, ruleId: openedRule?.id ?? null, terms: values.terms },
          context,
        ),
      ),
    removeRule: (ruleId) =>
      writePlan((editedPlan, context) =>
        removeHolidayRule(editedPlan, { ...target, ruleId }, context),
      ),
  };
}
