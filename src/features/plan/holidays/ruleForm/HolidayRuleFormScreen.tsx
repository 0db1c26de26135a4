import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen } from '../../../../components/FormScreen';
import { MoreOptions } from '../../../../components/MoreOptions';
import { useParentLabels } from '../../../../components/ParentsProvider';
import { useConfirmation } from '../../../../components/useConfirmation';
import { useErrorMessage } from '../../../../components/useErrorMessage';
import { getFirstYearBounds } from '../../../../domain/plan/holidayRuleYears';
import type { StoredHolidayRule } from '../../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../../i18n/useLocalization';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { AffectedChildren } from '../../AffectedChildren';
import { HolidayNameField } from '../fields/HolidayNameField';
import { useFieldErrors } from '../fields/useFieldErrors';
import { DatesSection } from './DatesSection';
import { DaytimeFields } from './DaytimeFields';
import { describeRemoval } from './describeRemoval';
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
  const { names } = useParentLabels();
  const ruleForm = useHolidayRuleForm(route.params);
  const { form, plan, holiday, openedRule, appliesFrom, exampleYear } = ruleForm;
  const { field: termsField } = useController({ control: form.control, name: 'terms' });
  const firstYear = useController({ control: form.control, name: 'appliesFrom' });
  const getError = useFieldErrors(form.control, 'terms');
  const terms = termsField.value;
  // Fields keep the position that they had when the form opened.
  const [isDaytimeProminent] = useState(terms.visitTimes !== null);
  const [isFirstYearProminent] = useState(
    appliesFrom !== null || typeof openedRule?.lastYear === 'number',
  );
  const bounds = getFirstYearBounds(holiday, openedRule);
  const isCustom = holiday.kind === 'custom';
  const offersOneYear = !isCustom && holiday.rules.length === 0;
  const isFirstSummerBlock = holiday.kind === 'summer' && holiday.rules.length === 0;
  // A preset holiday has its dates, so the parent is the first question.
  const isPreset = route.params.terms !== undefined;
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
      openedRule={openedRule}
      error={firstYearError}
      onChange={firstYear.field.onChange}
    />
  );
  const hasHiddenError =
    (!isDaytimeProminent && getError('visitTimes.startTime', 'visitTimes.endTime') !== undefined) ||
    (!isFirstYearProminent && firstYearError !== undefined);

  async function confirmRemoval(rule: StoredHolidayRule): Promise<boolean> {
    if (!(await form.trigger('appliesFrom'))) return false;
    const isConfirmed = await requestConfirmation({
      title: t('holidays.form.removeTitle'),
      message: describeRemoval({ holiday, rule, appliesFrom }, names, localization),
      confirmLabel: t('common.remove'),
    });
    return isConfirmed && ruleForm.removeRule(rule.id);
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
      onSave={ruleForm.saveRule}
      deleteAction={
        openedRule
          ? { label: t('holidays.form.remove'), onPress: () => confirmRemoval(openedRule) }
          : undefined
      }
    >
      <AffectedChildren planId={plan.id} />
      {isCustom && <HolidayNameField control={form.control} name="name" />}
      {isPreset && <SharingSection {...fieldProps} />}
      <DatesSection
        {...fieldProps}
        footnote={isFirstSummerBlock ? t('holidays.form.firstBlockHint') : undefined}
      />
      {ruleForm.isPostponed && (
        <Banner tone="info" message={t('holidays.form.postponed', { year: appliesFrom })} />
      )}
      {isDaytimeProminent && <DaytimeFields {...fieldProps} />}
      {!isPreset && <SharingSection {...fieldProps} />}
      <RulePreview
        holiday={holiday}
        terms={terms}
        firstYear={ruleForm.firstPreviewYear}
        lastYear={bounds.maxYear}
        rotations={plan.rotations}
      />
      {isFirstYearProminent && firstYearFields}
      {!(isDaytimeProminent && isFirstYearProminent) && (
        <MoreOptions hasError={hasHiddenError}>
          {!isDaytimeProminent && <DaytimeFields {...fieldProps} />}
          {!isFirstYearProminent && firstYearFields}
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
