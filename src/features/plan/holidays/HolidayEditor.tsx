import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { getYear, MAX_YEAR } from '../../../domain/dates/localDate';
import { isHolidayOn } from '../../../domain/plan/holidaySwitchEdits';
import type { StoredHoliday, StoredHolidayRule } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { Icon } from '../../../ui/Icon';
import { ListCard } from '../../../ui/ListCard';
import { RowContent } from '../../../ui/RowContent';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Touchable } from '../../../ui/Touchable';
import { AffectedChildren } from '../AffectedChildren';
import { HolidayYearList } from './HolidayYearList';
import { RuleRow } from './RuleRow';
import { useHolidayPlan } from './useHolidayPlan';
import { useHolidaySwitch } from './useHolidaySwitch';

type HolidayEditorProps = {
  holiday: StoredHoliday;
  /** The year that the forms ask about. */
  year: number;
  firstListedYear: number;
};

/** A holiday's switch, its rules and its dates year by year. */
export function HolidayEditor({
  holiday,
  year,
  firstListedYear,
}: HolidayEditorProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { plan } = useHolidayPlan();
  const currentYear = getYear(useToday());
  const switchHoliday = useHolidaySwitch(holiday, year);
  const isOn = isHolidayOn(holiday);
  const pastRules = holiday.rules.filter((rule) => (rule.lastYear ?? MAX_YEAR) < currentYear);
  const currentRules = holiday.rules.filter((rule) => !pastRules.includes(rule));
  const canAddRule = isOn && holiday.kind !== 'christmas';
  const addLabel = t('holidays.detail.addDates');

  function renderRule(rule: StoredHolidayRule): ReactElement {
    return <RuleRow key={rule.id} holidayId={holiday.id} rule={rule} year={year} />;
  }

  return (
    <>
      <AffectedChildren planId={plan.id} />
      <ListCard>
        <SwitchRow
          label={t('holidays.detail.repeats')}
          hint={isOn ? undefined : t('holidays.detail.offHint')}
          value={isOn}
          onChange={switchHoliday}
        />
        {currentRules.map(renderRule)}
        {canAddRule && (
          <Touchable
            label={addLabel}
            onPress={() => navigation.navigate('HolidayRuleForm', { holidayId: holiday.id, year })}
          >
            <RowContent leading={<Icon icon={Plus} />} title={addLabel} titleVariant="label" />
          </Touchable>
        )}
      </ListCard>
      <HolidayYearList holiday={holiday} rotations={plan.rotations} initialYear={firstListedYear} />
      {pastRules.length > 0 && (
        <Section title={t('holidays.detail.earlier')}>
          <ListCard>{pastRules.map(renderRule)}</ListCard>
        </Section>
      )}
    </>
  );
}
