import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { PeriodFields } from '../../../components/pickers/PeriodFields';
import type { DeviationDayCounts } from '../../../domain/totals/countDeviationDays';
import { useLocalization } from '../../../i18n/useLocalization';
import { Box } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { BalanceCard } from '../BalanceCard';
import { PERIOD_TYPES, type Period } from './usePeriod';

type DeviationListHeaderProps = {
  period: Period;
  /** Null while the period's range is reversed. */
  counts: DeviationDayCounts | null;
};

export function DeviationListHeader({ period, counts }: DeviationListHeaderProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Box paddingTop="xs" gap="m">
      <SegmentedControl
        label={t('common.period.label')}
        options={PERIOD_TYPES.map((type) => ({ value: type, label: t(`common.period.${type}`) }))}
        value={period.type}
        onChange={period.selectType}
      />
      {period.type === 'custom' && (
        <PeriodFields
          value={period.range}
          error={counts ? undefined : t('validation.endBeforeStart')}
          onChange={period.selectCustomRange}
        />
      )}
      {counts && (
        <BalanceCard counts={counts}>
          <ButtonRow>
            <Button
              variant="secondary"
              isCompact
              icon={ArrowLeftRight}
              label={t('deviations.swap.title')}
              onPress={() => navigation.navigate('SwapForm')}
            />
            <Button
              variant="secondary"
              isCompact
              icon={ChartColumn}
              label={t('statistics.link')}
              onPress={() => navigation.navigate('Statistics', { range: period.range })}
            />
          </ButtonRow>
        </BalanceCard>
      )}
    </Box>
  );
}
