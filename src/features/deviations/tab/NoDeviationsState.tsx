import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { useDeviations } from '../../../state/useDeviations';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import type { Period } from './usePeriod';

/** Shown while `period` has no deviation. Offers the child's other deviations, if there are any. */
export function NoDeviationsState({
  child,
  period,
}: {
  child: Child;
  period: Period;
}): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const deviations = useDeviations(child.id);
  const firstDeviation = deviations[0];
  const lastDeviation = deviations[deviations.length - 1];

  if (!firstDeviation || !lastDeviation) {
    return (
      <EmptyState
        icon={ArrowLeftRight}
        title={t('deviations.list.emptyTitle')}
        message={t('deviations.list.emptyMessage', { name: child.name })}
      >
        <Button label={t('deviations.add')} onPress={() => navigation.navigate('DeviationForm')} />
      </EmptyState>
    );
  }

  const fullRange = { startDate: firstDeviation.startDate, endDate: lastDeviation.endDate };
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('deviations.list.emptyPeriodTitle')}
      message={t('deviations.list.emptyPeriodMessage', { name: child.name })}
    >
      <Button
        label={t('deviations.list.showAll')}
        onPress={() => period.selectCustomRange(fullRange)}
      />
    </EmptyState>
  );
}
