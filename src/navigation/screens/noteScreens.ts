import { NoteFormScreen } from '../../features/notes/NoteFormScreen';
import { FORM_OPTIONS } from '../screenOptions';

export function NotesTab(): null {
  return null;
}

export const noteScreens = {
  NoteForm: { screen: NoteFormScreen, options: FORM_OPTIONS },
};
