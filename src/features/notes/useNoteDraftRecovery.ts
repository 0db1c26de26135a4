import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { listNoteDrafts } from '../../database/repositories/noteDraftRepository';
import { useDatabase } from '../../state/databaseContext';

/** At launch, reopens the note that was being written when the app was killed. */
export function useNoteDraftRecovery(): void {
  const database = useDatabase();
  const navigation = useNavigation();

  useEffect(() => {
    const [draft] = listNoteDrafts(database);
    if (draft) navigation.navigate('NoteForm', { noteId: draft.noteId ?? undefined });
  }, [database, navigation]);
}
