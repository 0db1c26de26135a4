import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useParentLabels } from '../../../components/ParentsProvider';
import type { StoredHolidayRule } from '../../../domain/schedule/storedTypes';
import { useLocalization } from '../../../i18n/useLocalization';
import { ListRow } from '../../../ui/ListRow';
import { describeDateRule, describeSharing, describeYears } from './describeRule';

type RuleRowProps = { holidayId: string; rule: StoredHolidayRule; year: number };

export function RuleRow({ holidayId, rule, year }: RuleRowProps): ReactElement {
  const localization = useLocalization();
  const { names } = useParentLabels();
  const navigation = useNavigation();
  return (
    <ListRow
      overline={describeYears(rule, localization)}
      title={describeDateRule(rule.dateRule, localization)}
      subtitle={describeSharing(rule, names, localization)}
      onPress={() => navigation.navigate('HolidayRuleForm', { holidayId, ruleId: rule.id, year })}
    />
  );
}
