import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useLocalization } from '../i18n/useLocalization';
import { Button } from '../ui/Button';
import { ScrollingEmptyState } from '../ui/EmptyState';

/** The body of a screen while the family has no child. */
export function NoChildState(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ScrollingEmptyState
      icon={Baby}
      title={t('common.child.noneTitle')}
      message={t('common.child.noneMessage')}
    >
      <Button label={t('common.child.add')} onPress={() => navigation.navigate('ChildForm', {})} />
    </ScrollingEmptyState>
  );
}
