import { arktypeResolver } from '@hookform/resolvers/arktype';
import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormScreen } from '../../../../components/FormScreen';
import { useConfirmation } from '../../../../components/useConfirmation';
import { suggestFirstPeriod, suggestNextPeriod } from '../../../../domain/holidays/suggestDates';
import { saveCustomHoliday } from '../../../../domain/plan/holidayListEdits';
import {
  listPeriodYears,
  listYearPeriods,
  setYearPeriods,
} from '../../../../domain/plan/holidayPeriodEdits';
import { isRuleInForce } from '../../../../domain/schedule/expandHoliday';
import { getPeriodOccurrence } from '../../../../domain/schedule/listHolidayOccurrences';
import {
  createHolidayYearFormSchema,
  type HolidayYearValues,
} from '../../../../domain/validation/holidayFormSchemas';
import { holidayPeriodSchema } from '../../../../domain/validation/holidayPeriodSchema';
import { useLocalization } from '../../../../i18n/useLocalization';
import { useToday } from '../../../../state/useClock';
import { useDayResolver } from '../../../../state/useDayResolver';
import { useRequiredChild } from '../../../../state/useSelectedChild';
import { Button } from '../../../../ui/Button';
import { Section } from '../../../../ui/Section';
import { AffectedChildren } from '../../AffectedChildren';
import { HolidayNameField } from '../fields/HolidayNameField';
import { useFieldErrors } from '../fields/useFieldErrors';
import { OccurrenceBands } from '../OccurrenceBands';
import { useFormHoliday, useHolidayPlan } from '../useHolidayPlan';
import { createPeriodDraft, PeriodCard } from './PeriodCard';

/** One year's own dates, opened with those that it has now. Without `holidayId`, it creates a custom holiday. */
export function HolidayYearFormScreen({
  route,
}: StaticScreenProps<{ holidayId?: string; year: number }>): ReactElement {
  const { year } = route.params;
  const { t, getHolidayName } = useLocalization();
  const requestConfirmation = useConfirmation();
  const resolveRange = useDayResolver(useRequiredChild());
  const today = useToday();
  const { plan, writePlan } = useHolidayPlan();
  const holiday = useFormHoliday(plan, route.params);
  const name = getHolidayName(holiday);
  const [schema] = useState(() => createHolidayYearFormSchema(holiday, year));
  const yearPeriods = listYearPeriods(holiday, year, plan.rotations);
  const initialPeriods =
    yearPeriods.length > 0 ? yearPeriods : [suggestFirstPeriod(holiday, year, today)];
  const form = useForm<HolidayYearValues>({
    resolver: arktypeResolver(schema),
    defaultValues: {
      name,
      drafts: initialPeriods.map((period) => createPeriodDraft(holiday.kind, period)),
    },
  });
  const { field } = useController({ control: form.control, name: 'drafts' });
  const getError = useFieldErrors(form.control, 'drafts');
  const drafts = field.value;
  const validPeriods = drafts
    .map(({ period }) => period)
    .filter((period) => holidayPeriodSchema.allows(period));
  const lastPeriod = drafts.at(-1)?.period;

  function saveYear(values: HolidayYearValues): Promise<boolean> {
    const periods = values.drafts.map(({ period }) => period);
    return writePlan((current, context) =>
      setYearPeriods(
        saveCustomHoliday(current, holiday, values.name),
        { holidayId: holiday.id, year, periods },
        context,
      ),
    );
  }

  async function resetYear(): Promise<boolean> {
    const hasRule = holiday.rules.some((rule) => isRuleInForce(rule, year));
    const isConfirmed = await requestConfirmation({
      title: t('holidays.yearForm.resetTitle', { name, year }),
      message: t(hasRule ? 'holidays.yearForm.resetToRule' : 'holidays.yearForm.resetToRotation'),
      confirmLabel: t('common.remove'),
    });
    return isConfirmed && saveYear({ name, drafts: [] });
  }

  return (
    <FormScreen
      title={t('holidays.yearForm.title', { name: name || t('holidays.form.newTitle'), year })}
      form={form}
      onSave={saveYear}
      deleteAction={
        listPeriodYears(holiday).includes(year)
          ? { label: t('holidays.yearForm.reset', { year }), onPress: resetYear }
          : undefined
      }
    >
      <AffectedChildren planId={plan.id} />
      {holiday.kind === 'custom' && holiday.rules.length === 0 && (
        <HolidayNameField control={form.control} name="name" />
      )}
      <Section footnote={t('holidays.yearForm.explanation', { year })}>
        {validPeriods.length > 0 && (
          <OccurrenceBands occurrences={validPeriods.map(getPeriodOccurrence)} />
        )}
      </Section>
      {drafts.map((draft, index) => (
        <PeriodCard
          key={index}
          kind={holiday.kind}
          draft={draft}
          block={
            drafts.length > 1
              ? {
                  number: index + 1,
                  onRemove: () => field.onChange(drafts.filter((other) => other !== draft)),
                }
              : undefined
          }
          resolveRange={resolveRange}
          getError={(...paths) => getError(...paths.map((path) => `${index}.${path}`))}
          onChange={(edited) =>
            field.onChange(drafts.map((other) => (other === draft ? edited : other)))
          }
        />
      ))}
      {lastPeriod && holiday.kind !== 'christmas' && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('holidays.detail.addDates')}
          onPress={() =>
            field.onChange([
              ...drafts,
              createPeriodDraft(holiday.kind, suggestNextPeriod(lastPeriod)),
            ])
          }
        />
      )}
    </FormScreen>
  );
}
