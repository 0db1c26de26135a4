import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordTabScreen } from '../../components/RecordTabScreen';
import { useLocalization } from '../../i18n/useLocalization';
import { NoteList } from './NoteList';

export function NotesTab(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();

  return (
    <RecordTabScreen
      title={t('common.tabs.notes')}
      addAction={{ label: t('notes.add'), onPress: () => navigation.navigate('NoteForm') }}
      renderList={(child) => <NoteList child={child} />}
    />
  );
}
