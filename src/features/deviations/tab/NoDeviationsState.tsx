import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import type { Child } from '../../../domain/family/types';
import { useLocalization } from '../../../i18n/useLocalization';
import { Button } from '../../../ui/Button';
import { ScrollingEmptyState } from '../../../ui/EmptyState';

/** Fills the tab while `child` has no deviation on any date. */
export function NoDeviationsState({ child }: { child: Child }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ScrollingEmptyState
      icon={ArrowLeftRight}
      title={t('deviations.list.emptyTitle')}
      message={t('deviations.list.emptyMessage', { name: child.name })}
    >
      <Button label={t('deviations.add')} onPress={() => navigation.navigate('DeviationForm')} />
      <Button
        variant="secondary"
        label={t('deviations.swap.title')}
        onPress={() => navigation.navigate('SwapForm')}
      />
    </ScrollingEmptyState>
  );
}
