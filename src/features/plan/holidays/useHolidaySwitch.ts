import { useNavigation } from '@react-navigation/native';
import { useParentLabels } from '../../../components/ParentsProvider';
import { useConfirmation } from '../../../components/useConfirmation';
import { listPeriodYears } from '../../../domain/plan/holidayPeriodEdits';
import {
  getSwitchOffYear,
  getSwitchOnYear,
  listLastRules,
  switchHolidayOff,
  switchHolidayOn,
} from '../../../domain/plan/holidaySwitchEdits';
import { isNewRule } from '../../../domain/plan/holidayRuleYears';
import type { StoredHoliday } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { joinSentences } from '../../../ui/joinTexts';
import { describeRule } from './describeRule';
import { useHolidayPlan } from './useHolidayPlan';

/** Switches `holiday` on or off after a confirmation. Without an earlier rule, on opens the form. */
export function useHolidaySwitch(holiday: StoredHoliday, year: number): (isOn: boolean) => void {
  const localization = useLocalization();
  const { t, formatList, getHolidayName } = localization;
  const { names } = useParentLabels();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { plan, writePlan } = useHolidayPlan();
  const today = useToday();

  async function switchOn(): Promise<void> {
    if (holiday.rules.length === 0) {
      navigation.navigate('HolidayRuleForm', { holidayId: holiday.id, year });
      return;
    }
    const lines = listLastRules(holiday).map((rule) => describeRule(rule, names, localization));
    const isConfirmed = await requestConfirmation({
      title: t('holidays.switchOn.title', { year: getSwitchOnYear(holiday, today) }),
      message: lines.join('\n'),
      confirmLabel: t('holidays.switchOn.confirm'),
      isDestructive: false,
    });
    if (isConfirmed)
      await writePlan((current, context) => switchHolidayOn(current, holiday.id, context));
  }

  async function switchOff(): Promise<void> {
    const periodYears = listPeriodYears(holiday).map(String);
    const sentences = [
      holiday.rules.every((rule) => isNewRule(plan, rule, today))
        ? t('holidays.switchOff.allDates')
        : t('holidays.switchOff.fromYear', { year: getSwitchOffYear(holiday, today) }),
      periodYears.length > 0 &&
        t('holidays.switchOff.ownDatesKept', { years: formatList(periodYears) }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('holidays.switchOff.title', { name: getHolidayName(holiday) }),
      message: joinSentences(...sentences),
      confirmLabel: t('holidays.switchOff.confirm'),
    });
    if (isConfirmed)
      await writePlan((current, context) => switchHolidayOff(current, holiday.id, context));
  }

  return (isOn) => void (isOn ? switchOn() : switchOff());
}
