import { restoreBackup } from '../../src/database/backup/restoreBackup';
import { eraseAllData } from '../../src/database/eraseAllData';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { replaceAllData } from '../../src/database/replaceAllData';
import { deleteChild } from '../../src/database/repositories/childRepository';
import {
  deleteNoteDraft,
  saveNoteDraft,
} from '../../src/database/repositories/noteDraftRepository';
import { deleteNote, saveNote } from '../../src/database/repositories/noteRepository';
import { deleteSnapshot } from '../../src/database/repositories/snapshotRepository';
import { createFamilyData, createStoredNote } from '../support/createFamilyData';
import { openTestConnection } from '../support/createTestDatabase';
import { dumpDatabase } from '../support/dumpDatabase';

const now = '2027-03-10T09:00:00+01:00';
/** Long enough to fill overflow pages. */
const body = 'Confidential '.repeat(380).trim();
const note = createStoredNote({ id: 'private', title: 'Confidential', body });
const otherNotes = Array.from({ length: 40 }, (_, index) =>
  createStoredNote({ id: `note-${index}` }),
);
const data = createFamilyData({ notes: [note, ...otherNotes] });
const draft = { noteId: note.id, childId: note.childId, date: note.date, title: '', body };
let database;
let connection;

beforeEach(async () => {
  ({ database, connection } = await openTestConnection());
  prepareDatabase(database);
  replaceAllData(database, data);
});

/** Ignores case, so that it also finds the folded text of `notes.search_text`. */
function hasTextInFile() {
  return /confidential/i.test(Buffer.from(connection.export()).toString('latin1'));
}

test('the text of a stored note is in the file', () => {
  expect(hasTextInFile()).toBe(true);
});

test('the text of a discarded draft leaves the file', () => {
  deleteNote(database, note.id);
  saveNoteDraft(database, { ...draft, noteId: null });

  deleteNoteDraft(database, null);

  expect(hasTextInFile()).toBe(false);
});

test('the text of a deleted snapshot leaves the file', () => {
  restoreBackup(database, { createdAt: now, data: createFamilyData() }, now);

  deleteSnapshot(database, 1);

  expect(hasTextInFile()).toBe(false);
});

/** Editing notes to random lengths makes SQLite move rows between pages. */
function editNotesRandomly(seed) {
  let state = seed;
  const getRandomInteger = (limit) => (state = (state * 48271) % 2147483647) % limit;
  for (let editCount = 0; editCount < 200; editCount += 1) {
    const index = getRandomInteger(otherNotes.length);
    const body = `marker${index}x`.repeat(1 + getRandomInteger(100));
    saveNote(database, { ...otherNotes[index], body });
  }
}

/** The ids of the notes whose text is in the file right after their deletion. */
function deleteNotesAndListLeaks() {
  return otherNotes
    .filter(({ id }, index) => {
      deleteNote(database, id);
      const isInFile = Buffer.from(connection.export()).includes(`marker${index}x`);
      // Exporting reopens the connection, which resets its pragmas.
      prepareDatabase(database);
      return isInFile;
    })
    .map(({ id }) => id);
}

test('a deleted note leaves no stale copy in a page that it was moved out of', () => {
  editNotesRandomly(4);

  expect(deleteNotesAndListLeaks()).toEqual([]);
});

describe('with the note also in a draft and a snapshot', () => {
  beforeEach(() => {
    saveNoteDraft(database, draft);
    restoreBackup(database, { createdAt: now, data }, now);
    saveNoteDraft(database, draft);
  });

  test.each([
    ['deleteNote', () => deleteNote(database, note.id)],
    ['deleteChild', () => deleteChild(database, note.childId)],
    ['eraseAllData', () => eraseAllData(database)],
  ])('%s leaves none of its text in the file', (_, write) => {
    write();

    expect(hasTextInFile()).toBe(false);
  });

  test('eraseAllData leaves no row in any table', () => {
    eraseAllData(database);

    const { sqlite_sequence, ...rowsByTable } = dumpDatabase(database).rowsByTable;
    expect(Object.values(rowsByTable).flat()).toEqual([]);
  });
});
