export const notes = {
  add: 'New note',
  search: 'Search notes',
  clearSearch: 'Clear search',
  empty: {
    title: 'No notes yet',
    message:
      'Keep track of appointments, school and things to pack. Notes show up on their day in the calendar.',
    action: 'Write a note',
  },
  noResults: {
    title: 'No matching notes',
    message: 'No note about {{name}} contains “{{searchText}}”. Try fewer or shorter words.',
    action: 'Show all notes',
  },
  form: {
    editTitle: 'Edit note',
    title: 'Title',
    body: 'Note',
    date: 'Date',
    recovered: 'The app closed before this was saved. Here is what you had written.',
    recoveredEdit:
      'The app closed before these changes were saved. Save them, or cancel to keep the note as it was.',
    written: 'Written {{date}}, {{time}}',
    edited: 'Last edited {{date}}, {{time}}',
    delete: 'Delete note',
    deleteTitle: 'Delete this note?',
    deleteMessage: 'The note from {{date}} will be deleted. This can’t be undone.',
  },
};
