import type { ParentSlot } from '../../../../domain/family/parentSlot';
import { findResumedRule } from '../../../../domain/plan/holidayRuleEdits';
import type { StoredHoliday, StoredHolidayRule } from '../../../../domain/schedule/storedTypes';
import type { Localization } from '../../../../i18n/createLocalization';
import { describeRule } from '../describeRule';

type Removal = { holiday: StoredHoliday; rule: StoredHolidayRule; appliesFrom: number | null };

/** What happens to the years of a removed rule. */
export function describeRemoval(
  { holiday, rule, appliesFrom }: Removal,
  names: Record<ParentSlot, string>,
  localization: Localization,
): string {
  const { t } = localization;
  const resumedRule = findResumedRule(holiday, rule, appliesFrom);
  if (resumedRule) {
    return t('holidays.form.removeVersion', {
      year: rule.firstYear,
      arrangement: describeRule(resumedRule, names, localization),
    });
  }
  if (appliesFrom === null) return t('holidays.form.removeAllDates');
  return t('holidays.form.removeFromYear', { year: appliesFrom });
}
