import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordTabScreen } from '../../../components/RecordTabScreen';
import { useLocalization } from '../../../i18n/useLocalization';
import { DeviationList } from './DeviationList';

export function DeviationsTab(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();

  return (
    <RecordTabScreen
      title={t('common.tabs.deviations')}
      addAction={{
        label: t('deviations.add'),
        onPress: () => navigation.navigate('DeviationForm'),
      }}
      renderList={(child) => <DeviationList child={child} />}
    />
  );
}
