import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ChildPicker } from '../../components/ChildPicker';
import { NoChildState } from '../../components/NoChildState';
import { TabScreen } from '../../components/TabScreen';
import { useLocalization } from '../../i18n/useLocalization';
import { useSelectedChild } from '../../state/useSelectedChild';
import { IconButton } from '../../ui/IconButton';
import { NoteList } from './NoteList';

export function NotesTab(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const child = useSelectedChild();
  return (
    <TabScreen
      title={t('common.tabs.notes')}
      actions={
        child && (
          <>
            <ChildPicker />
            <IconButton
              icon={Plus}
              variant="primary"
              label={t('notes.add')}
              onPress={() => navigation.navigate('NoteForm')}
            />
          </>
        )
      }
    >
      {child ? <NoteList child={child} /> : <NoChildState />}
    </TabScreen>
  );
}
