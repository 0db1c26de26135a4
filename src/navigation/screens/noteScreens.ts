export const noteScreens = {};
export function NotesTab(): null {
  return null;
}
