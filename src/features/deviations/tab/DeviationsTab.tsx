import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ChildPicker } from '../../../components/ChildPicker';
import { NoChildState } from '../../../components/NoChildState';
import { TabScreen } from '../../../components/TabScreen';
import { useLocalization } from '../../../i18n/useLocalization';
import { useSelectedChild } from '../../../state/useSelectedChild';
import { IconButton } from '../../../ui/IconButton';
import { DeviationList } from './DeviationList';

export function DeviationsTab(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const child = useSelectedChild();
  const actions = (
    <>
      <ChildPicker />
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('deviations.add')}
        onPress={() => navigation.navigate('DeviationForm')}
      />
    </>
  );
  return (
    <TabScreen title={t('common.tabs.deviations')} actions={child && actions}>
      {child ? <DeviationList child={child} /> : <NoChildState />}
    </TabScreen>
  );
}
