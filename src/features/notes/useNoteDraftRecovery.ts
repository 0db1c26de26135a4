import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { listNoteDrafts } from '../../database/repositories/noteDraftRepository';
import { useDatabase } from '../../state/databaseContext';
import { runRead } from '../../state/useDatabaseQuery';

/** At launch, reopens the note that was being written when the app was killed. */
export function useNoteDraftRecovery(): void {
  const database = useDatabase();
  const navigation = useNavigation();

  useEffect(() => {
    const [draft] = runRead('noteDrafts', () => listNoteDrafts(database));
    if (draft) navigation.navigate('NoteForm', { noteId: draft.noteId ?? undefined });
  }, [database, navigation]);
}
