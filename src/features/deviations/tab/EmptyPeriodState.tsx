import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

type EmptyPeriodStateProps = { child: Child; onShowAll: () => void };

/** Shown while all deviations of `child` are outside the selected period. */
export function EmptyPeriodState({ child, onShowAll }: EmptyPeriodStateProps): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('deviations.list.emptyPeriodTitle')}
      message={t('deviations.list.emptyPeriodMessage', { name: child.name })}
    >
      <Button label={t('deviations.list.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}
