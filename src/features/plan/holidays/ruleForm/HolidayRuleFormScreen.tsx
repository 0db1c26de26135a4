import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen } from '../../../../components/FormScreen';
import { FormTextField } from '../../../../components/FormTextField';
import { MoreOptions } from '../../../../components/MoreOptions';
import { useConfirmation } from '../../../../components/useConfirmation';
import { useErrorMessage } from '../../../../components/useErrorMessage';
import { getFirstYearBounds } from '../../../../domain/plan/holidayRuleYears';
import { useLocalization } from '../../../../i18n/useLocalization';
import { Button } from '../../../../ui/Button';
import { AffectedChildren } from '../../AffectedChildren';
import { describeDateRule } from '../describeRule';
import { useFieldErrors } from '../fields/useFieldErrors';
import { DatesSection } from './DatesSection';
import { DaytimeFields } from './DaytimeFields';
import { FirstYearFields } from './FirstYearFields';
import { RulePreview } from './RulePreview';
import { SharingSection } from './SharingSection';
import type { TermsFieldProps } from './termsFieldProps';
import { useHolidayRuleForm, type HolidayRuleFormParams } from './useHolidayRuleForm';

export function HolidayRuleFormScreen({
  route,
}: StaticScreenProps<HolidayRuleFormParams>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();
  const { form, plan, holiday, openedRule, appliesFrom, exampleYear, saveRule, removeRule } =
    useHolidayRuleForm(route.params);
  const { field: termsField } = useController({ control: form.control, name: 'terms' });
  const firstYear = useController({ control: form.control, name: 'appliesFrom' });
  const getError = useFieldErrors(form.control, 'terms');
  const terms = termsField.value;
  // Fields keep the position that they had when the form opened.
  const [isDaytimeCommon] = useState(terms.visitTimes !== null);
  const [isFirstYearCommon] = useState(
    appliesFrom !== null || typeof openedRule?.lastYear === 'number',
  );
  const bounds = getFirstYearBounds(holiday, openedRule);
  const isCustom = holiday.kind === 'custom';
  const offersOneYear = !isCustom && holiday.rules.length === 0;
  const fieldProps: TermsFieldProps = {
    kind: holiday.kind,
    terms,
    year: exampleYear,
    getError,
    onChange: (changes) => termsField.onChange({ ...terms, ...changes }),
  };
  const firstYearError = getErrorMessage(firstYear.fieldState.error);
  const firstYearFields = (
    <FirstYearFields
      {...bounds}
      value={appliesFrom}
      suggestedYear={exampleYear}
      isAddedRule={openedRule === null}
      error={firstYearError}
      onChange={firstYear.field.onChange}
    />
  );
  const hasHiddenError =
    (!isDaytimeCommon && getError('visitTimes.startTime', 'visitTimes.endTime') !== undefined) ||
    (!isFirstYearCommon && firstYearError !== undefined);

  async function confirmRemoval(): Promise<boolean> {
    if (!(await form.trigger('appliesFrom'))) return false;
    const isConfirmed = await requestConfirmation({
      title: t('holidays.form.removeTitle', {
        dates: describeDateRule(openedRule?.dateRule ?? terms.dateRule, localization),
      }),
      message:
        appliesFrom === null
          ? t('holidays.form.removeAllDates')
          : t('holidays.form.removeFromYear', { year: appliesFrom }),
      confirmLabel: t('common.remove'),
    });
    return isConfirmed && removeRule();
  }

  function openYearForm(): void {
    navigation.dispatch(
      StackActions.replace('HolidayYearForm', { holidayId: holiday.id, year: route.params.year }),
    );
  }

  return (
    <FormScreen
      title={localization.getHolidayName(holiday) || t('holidays.form.newTitle')}
      form={form}
      onSave={saveRule}
      deleteAction={
        openedRule ? { label: t('holidays.form.remove'), onPress: confirmRemoval } : undefined
      }
    >
      <AffectedChildren planId={plan.id} />
      {isCustom && (
        <FormTextField
          control={form.control}
          name="name"
          label={t('holidays.form.name')}
          autoCapitalize="sentences"
          returnKeyType="done"
        />
      )}
      <DatesSection {...fieldProps} />
      {isDaytimeCommon && <DaytimeFields {...fieldProps} />}
      <SharingSection {...fieldProps} />
      <RulePreview
        holiday={holiday}
        terms={terms}
        firstYear={exampleYear}
        lastYear={bounds.maxYear}
        rotations={plan.rotations}
      />
      {isFirstYearCommon && firstYearFields}
      {!(isDaytimeCommon && isFirstYearCommon) && (
        <MoreOptions hasError={hasHiddenError}>
          {!isDaytimeCommon && <DaytimeFields {...fieldProps} />}
          {!isFirstYearCommon && firstYearFields}
        </MoreOptions>
      )}
      {offersOneYear && (
        <Button
          variant="secondary"
          label={t('holidays.form.oneYearOnly', { year: route.params.year })}
          onPress={openYearForm}
        />
      )}
    </FormScreen>
  );
}
