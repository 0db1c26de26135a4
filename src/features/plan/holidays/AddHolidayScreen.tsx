import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { HeaderButton } from '../../../components/HeaderButton';
import { StackScreen } from '../../../components/StackScreen';
import { getExampleRange, getReferenceDate } from '../../../domain/holidays/fitDateRule';
import type { HolidayTerms } from '../../../domain/plan/holidayRuleEdits';
import type { Localization } from '../../../i18n/createLocalization';
import { useLocalization } from '../../../i18n/useLocalization';
import { IconTile } from '../../../ui/IconTile';
import { joinDetails } from '../../../ui/joinTexts';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { RowContent } from '../../../ui/RowContent';
import { Section } from '../../../ui/Section';
import type { HolidayRuleFormParams } from './ruleForm/useHolidayRuleForm';
import { useHolidayPlan } from './useHolidayPlan';
import { useHolidaySuggestions, type HolidaySuggestion } from './useHolidaySuggestions';

function describeDates(
  terms: HolidayTerms | undefined,
  year: number,
  localization: Localization,
): string {
  const { t, formatDate, formatDateRange } = localization;
  if (!terms) return t('holidays.add.chooseDate');
  const { dateRule, assignment } = terms;
  if (assignment === 'previous_night' && dateRule.type === 'nth_weekday') {
    const date = formatDate(getReferenceDate(dateRule, year), 'dateShort');
    return joinDetails(date, t('holidays.add.extendsWeekend'));
  }
  return formatDateRange(getExampleRange(dateRule, year), 'dateShort');
}

export function AddHolidayScreen({ route }: StaticScreenProps<{ year: number }>): ReactElement {
  const { year } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const { plan } = useHolidayPlan();
  const suggestions = useHolidaySuggestions(plan.id);

  function openForm(params: HolidayRuleFormParams): void {
    navigation.dispatch(StackActions.replace('HolidayRuleForm', params));
  }

  function renderSuggestion({ id, name, icon, terms }: HolidaySuggestion): ReactElement {
    const leading = <IconTile icon={icon} />;
    if (plan.holidays.some((holiday) => holiday.name === name)) {
      return (
        <RowContent key={id} leading={leading} title={name} subtitle={t('holidays.add.added')} />
      );
    }
    return (
      <ListRow
        key={id}
        leading={leading}
        title={name}
        subtitle={describeDates(terms, year, localization)}
        onPress={() => openForm({ year, name, terms })}
      />
    );
  }

  return (
    <StackScreen
      title={t('holidays.add.title')}
      headerLeft={<HeaderButton label={t('common.cancel')} onPress={() => navigation.goBack()} />}
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon={Pencil} />}
          title={t('holidays.add.own')}
          subtitle={t('holidays.add.ownDescription')}
          onPress={() => openForm({ year })}
        />
        <ListRow
          leading={<IconTile icon={CalendarDays} />}
          title={t('holidays.add.oneYear', { year })}
          subtitle={t('holidays.add.oneYearDescription')}
          onPress={() => navigation.dispatch(StackActions.replace('HolidayYearForm', { year }))}
        />
      </ListCard>
      <Section title={t('holidays.add.suggested')}>
        <ListCard>
          {suggestions.filter(({ isRegional }) => isRegional).map(renderSuggestion)}
        </ListCard>
      </Section>
      <Section title={t('holidays.add.more')}>
        <ListCard>
          {suggestions.filter(({ isRegional }) => !isRegional).map(renderSuggestion)}
        </ListCard>
      </Section>
    </StackScreen>
  );
}
