import { NoteFormScreen } from '../../features/notes/NoteFormScreen';
import { FORM_OPTIONS } from '../screenOptions';

export { NotesTab } from '../../features/notes/NotesTab';

export const noteScreens = {
  NoteForm: { screen: NoteFormScreen, options: FORM_OPTIONS },
};
