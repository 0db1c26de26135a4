import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StackScreen } from '../../../components/StackScreen';
import type { DateRange } from '../../../domain/dates/types';
import { getPresetRange } from '../../../domain/totals/periodPresets';
import { useLocalization } from '../../../i18n/useLocalization';
import { useToday } from '../../../state/useClock';
import { useRequiredChild } from '../../../state/useSelectedChild';
import { IconButton } from '../../../ui/IconButton';
import { PeriodSelector } from './PeriodSelector';
import { StatisticsReport } from './StatisticsReport';

type StatisticsScreenProps = StaticScreenProps<{ range?: DateRange } | undefined>;

export function StatisticsScreen({ route }: StatisticsScreenProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const child = useRequiredChild();
  const today = useToday();
  const [range, setRange] = useState(route.params?.range ?? getPresetRange('thisYear', today));
  const isReversed = range.startDate > range.endDate;

  const exportButton = (
    <IconButton
      icon={Share}
      label={t('statistics.exportReport')}
      isDisabled={isReversed}
      onPress={() => navigation.navigate('Export', { documentType: 'report', range })}
    />
  );
  return (
    <StackScreen title={t('statistics.title')} headerRight={exportButton}>
      <PeriodSelector
        range={range}
        error={isReversed ? t('validation.endBeforeStart') : undefined}
        onChange={setRange}
      />
      {!isReversed && (
        <StatisticsReport key={range.startDate + range.endDate} child={child} range={range} />
      )}
    </StackScreen>
  );
}
