import { createFamilyData, createStoredNote } from '../../../test/support/createFamilyData';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { restoreBackup } from '../backup/restoreBackup';
import { readAllData } from '../readAllData';
import { getBackupStatus } from './backupStatusRepository';
import { listNoteDrafts, saveNoteDraft } from './noteDraftRepository';
import { deleteNote, saveNote } from './noteRepository';
import { updatePreferences } from './preferencesRepository';
import { deleteSnapshot, listSnapshots, restoreSnapshot } from './snapshotRepository';

const now = '2027-03-10T09:00:00+01:00';
const originalData = createFamilyData({
  notes: [createStoredNote({ id: 'original' }), createStoredNote()],
});
const backup = {
  createdAt: '2027-02-01T20:00:00+01:00',
  data: createFamilyData({ deviations: [] }),
};
let database;

beforeEach(async () => {
  database = await createTestDatabase(originalData);
});

function restoreSnapshotAt(index) {
  restoreSnapshot(database, listSnapshots(database)[index].id, now);
}

function listNoteIds() {
  return readAllData(database).notes.map(({ id }) => id);
}

test('a restore replaces all data', () => {
  restoreBackup(database, backup, now);

  expect(readAllData(database)).toEqual(backup.data);
});

test('a restore saves a snapshot of the replaced data', () => {
  restoreBackup(database, backup, now);

  expect(listSnapshots(database)).toMatchObject([
    {
      createdAt: now,
      reason: 'restore',
      summary: { childNames: ['Emma'], deviationCount: 1, noteCount: 2 },
    },
  ]);
});

test('a restore before setup saves no snapshot', async () => {
  const emptyDatabase = await createTestDatabase();

  restoreBackup(emptyDatabase, backup, now);

  expect(listSnapshots(emptyDatabase)).toEqual([]);
});

test('undo brings back the replaced data', () => {
  restoreBackup(database, backup, now);

  restoreSnapshotAt(0);

  expect(readAllData(database)).toStrictEqual(originalData);
});

test('undo brings back an unsaved draft', () => {
  const draft = {
    noteId: 'original',
    childId: 'child-emma',
    date: '2027-03-10',
    title: '',
    body: 'Half',
  };
  saveNoteDraft(database, draft);
  restoreBackup(database, backup, now);

  restoreSnapshotAt(0);

  expect(listNoteDrafts(database)).toEqual([draft]);
});

test('a second restore keeps the snapshot of the first', () => {
  restoreBackup(database, backup, now);
  restoreBackup(database, backup, now);

  restoreSnapshotAt(1);

  expect(readAllData(database)).toEqual(originalData);
});

test('undo leaves the replaced data as the only snapshot', () => {
  restoreBackup(database, backup, now);

  restoreSnapshotAt(0);

  expect(listSnapshots(database)).toMatchObject([{ reason: 'undo', summary: { noteCount: 1 } }]);
});

test('a note written between a restore and its undo can be brought back', () => {
  restoreBackup(database, backup, now);
  saveNote(database, createStoredNote({ id: 'written-later' }));
  restoreSnapshotAt(0);

  restoreSnapshotAt(0);

  expect(listNoteIds()).toEqual(['note-dentist', 'written-later']);
});

test('a note deleted after a restore stays deleted after undo', () => {
  restoreBackup(database, backup, now);
  deleteNote(database, 'note-dentist');

  restoreSnapshotAt(0);

  expect(listNoteIds()).toEqual(['original']);
});

test('a deleted snapshot is not listed', () => {
  restoreBackup(database, backup, now);

  deleteSnapshot(database, listSnapshots(database)[0].id);

  expect(listSnapshots(database)).toEqual([]);
});

test('deleting a snapshot leaves the current data', () => {
  restoreBackup(database, backup, now);

  deleteSnapshot(database, listSnapshots(database)[0].id);

  expect(readAllData(database)).toEqual(backup.data);
});

describe('backup status', () => {
  beforeEach(() => restoreBackup(database, backup, now));

  test('restored data counts as backed up when its file was created', () => {
    expect(getBackupStatus(database)).toEqual({
      lastBackupAt: backup.createdAt,
      hasChanges: false,
    });
  });

  test('a write is a change', () => {
    saveNote(database, createStoredNote({ id: 'new' }));

    expect(getBackupStatus(database)).toEqual({ lastBackupAt: backup.createdAt, hasChanges: true });
  });

  test('a preference is not a change', () => {
    updatePreferences(database, { colorScheme: 'dark' });

    expect(getBackupStatus(database).hasChanges).toBe(false);
  });

  test('undo brings back the status of the replaced data', () => {
    restoreSnapshotAt(0);

    expect(getBackupStatus(database)).toEqual({ lastBackupAt: null, hasChanges: true });
  });
});
