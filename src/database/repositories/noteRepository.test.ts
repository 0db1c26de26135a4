import { sql } from 'drizzle-orm';
import { createFamilyData, createStoredNote } from '../../../test/support/createFamilyData';
import { createTestDatabase, openTestConnection } from '../../../test/support/createTestDatabase';
import { prepareDatabase } from '../prepareDatabase';
import { getNoteDraft, listNoteDrafts, saveNoteDraft } from './noteDraftRepository';
import {
  countNotesByDate,
  deleteNote,
  getNote,
  listNotes,
  listNotesInRange,
  saveNote,
} from './noteRepository';

const notes = [
  createStoredNote({ id: 'ear', date: '2027-01-31', title: 'Øre', body: 'Vondt i natt' }),
  createStoredNote({ id: 'cafe', date: '2027-01-01', title: '', body: 'Café, 100% happy' }),
  createStoredNote({ id: 'dentist', date: '2027-01-31' }),
  createStoredNote({ id: 'skiing', date: '2027-02-01', title: 'Skiing', body: '' }),
];
const january = { startDate: '2027-01-01', endDate: '2027-01-31' };
const firstPage = { childId: 'child-emma', searchText: '', offset: 0, limit: 50 };
const draftFields = { childId: 'child-emma', date: '2027-03-10', title: '', body: 'Unfinished' };
let database;

beforeEach(async () => {
  database = await createTestDatabase(createFamilyData({ notes }));
});

function listIds(query = {}) {
  return listNotes(database, { ...firstPage, ...query }).map(({ id }) => id);
}

test('lists the latest date first, then the last added', () => {
  expect(listIds()).toEqual(['skiing', 'dentist', 'ear', 'cafe']);
});

test('lists one page', () => {
  expect(listIds({ offset: 1, limit: 2 })).toEqual(['dentist', 'ear']);
});

test('reads a page from the index without sorting all notes', async () => {
  const statements = [];
  const opened = await openTestConnection({ onStatement: (text) => statements.push(text) });
  prepareDatabase(opened.database);
  listNotes(opened.database, firstPage);

  const steps = opened.database.all(sql.raw(`EXPLAIN QUERY PLAN ${statements.at(-1)}`));

  expect(steps.map(({ detail }) => detail)).toEqual([
    'SEARCH notes USING INDEX notes_by_date (child_id=?)',
  ]);
});

test.each([
  ['øre', ['ear']],
  ['CAFE', ['cafe']],
  [' natt  øre ', ['ear']],
  ['%', ['cafe']],
  ["' OR 1=1 --", []],
  ['øre happy', []],
])('searching for %j finds %j', (searchText, expectedIds) => {
  expect(listIds({ searchText })).toEqual(expectedIds);
});

test('search no longer finds text that an edit removed', () => {
  saveNote(database, { ...notes[0], title: 'Hals' });

  expect(listIds({ searchText: 'øre' })).toEqual([]);
});

test("lists none of another child's notes", () => {
  expect(listIds({ childId: 'child-noah' })).toEqual([]);
});

test('lists the notes of a range, oldest first, with both ends', () => {
  expect(listNotesInRange(database, 'child-emma', january)).toEqual([notes[1], notes[0], notes[2]]);
});

test('counts the notes of each date', () => {
  expect([...countNotesByDate(database, 'child-emma', january)]).toEqual([
    ['2027-01-01', 1],
    ['2027-01-31', 2],
  ]);
});

test('a deleted note is not found', () => {
  deleteNote(database, 'ear');

  expect(getNote(database, 'ear')).toBeNull();
});

describe('drafts', () => {
  beforeEach(() => {
    saveNoteDraft(database, { ...draftFields, noteId: null });
    saveNoteDraft(database, { ...draftFields, noteId: 'ear' });
  });

  const listDraftNoteIds = () => listNoteDrafts(database).map(({ noteId }) => noteId);

  test.each([null, 'ear'])('saving replaces the draft with noteId %s', (noteId) => {
    const draft = { ...draftFields, noteId, body: 'x'.repeat(6000) };

    saveNoteDraft(database, draft);

    expect(getNoteDraft(database, noteId)).toEqual(draft);
  });

  test('saving a new note deletes only the draft of the new note', () => {
    saveNote(database, createStoredNote({ id: 'new' }));

    expect(listDraftNoteIds()).toEqual(['ear']);
  });

  test('saving an edited note deletes only its own draft', () => {
    saveNote(database, notes[0]);

    expect(listDraftNoteIds()).toEqual([null]);
  });

  test("deleting a note keeps the other notes' drafts", () => {
    deleteNote(database, 'cafe');

    expect(listDraftNoteIds()).toEqual([null, 'ear']);
  });

  test('deleting a note deletes its draft', () => {
    deleteNote(database, 'ear');

    expect(listDraftNoteIds()).toEqual([null]);
  });
});
