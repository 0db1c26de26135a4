import { sql } from 'drizzle-orm';
import { File, Paths } from 'expo-file-system';
import initSqlJs from 'sql.js';
import { toFamilyData } from '../../preview/scenarios/toFamilyData';
import { typical } from '../../preview/scenarios/typical';
import { createFamilyData } from '../../test/support/createFamilyData';
import { createSqliteClientMock } from '../../test/support/createSqliteClientMock';
import { clearDirectory, createFile, listFileNames } from '../../test/support/mockFileSystem';
import { restoreBackup } from '../database/backup/restoreBackup';
import { prepareDatabase } from '../database/prepareDatabase';
import { readAllData } from '../database/readAllData';
import { replaceAllData } from '../database/replaceAllData';
import { deleteNote } from '../database/repositories/noteRepository';
import { restoreSnapshot } from '../database/repositories/snapshotRepository';
import { createDatabaseFile } from './createDatabaseFile';

let mockClient: ReturnType<typeof createSqliteClientMock>;

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseSync: () => mockClient,
}));

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

beforeEach(async () => {
  mockClient = createSqliteClientMock(await initSqlJs());
  clearDirectory(Paths.document);
});

test('migrates, writes and reads a family through the expo-sqlite driver', () => {
  const database = createDatabaseFile().open();
  prepareDatabase(database);
  replaceAllData(database, toFamilyData(typical));
  expect(readAllData(database)?.children.map(({ name }) => name)).toEqual(['Emma', 'Noah']);
});

test('restores, deletes a note and undoes through the expo-sqlite driver', () => {
  const now = '2027-03-10T09:00:00+01:00';
  const database = createDatabaseFile().open();
  prepareDatabase(database);
  replaceAllData(database, toFamilyData(typical));
  const initialData = readAllData(database);

  restoreBackup(database, { createdAt: now, data: createFamilyData() }, now);
  deleteNote(database, 'note-dentist');
  restoreSnapshot(database, 1, now);

  expect(readAllData(database)).toEqual(initialData);
});

test('finalizes every statement', async () => {
  prepareDatabase(createDatabaseFile().open());
  await flushMicrotasks();
  expect(mockClient.openStatements.size).toBe(0);
});

test('finalizes the statements after one that failed', async () => {
  const database = createDatabaseFile().open();
  expect(() => database.run(sql`select json('not json')`)).toThrow();
  database.all(sql`select 1`);
  await flushMicrotasks();
  expect(mockClient.openStatements.size).toBe(0);
});

test('closes the previous connection before it opens another', () => {
  const databaseFile = createDatabaseFile();
  databaseFile.open();
  databaseFile.open();
  expect(mockClient.closeSync).toHaveBeenCalledTimes(1);
});

describe('replace', () => {
  let sqlJs;

  beforeEach(async () => {
    sqlJs = await initSqlJs();
    createFile(Paths.document, 'SQLite/family.db', 'damaged');
  });

  function createReplacementFile() {
    createFile(Paths.document, 'SQLite/replacement.db', 'restored');
  }

  function throwDiskFull() {
    throw new Error('disk full');
  }

  function readDatabaseText() {
    return new File(Paths.document, 'SQLite/family.db').textSync();
  }

  test('closes the open connection', async () => {
    const databaseFile = createDatabaseFile();
    databaseFile.open();
    const previousClient = mockClient;
    mockClient = createSqliteClientMock(sqlJs);
    await databaseFile.replace(createReplacementFile);
    expect(previousClient.closeSync).toHaveBeenCalledTimes(1);
  });

  test('gives the populated file the name of the database', async () => {
    await createDatabaseFile().replace(createReplacementFile);
    expect(readDatabaseText()).toBe('restored');
  });

  test('moves the database aside with its journal', async () => {
    createFile(Paths.document, 'SQLite/family.db-journal');
    await createDatabaseFile().replace(createReplacementFile);
    expect(listFileNames(Paths.document).sort()).toEqual([
      'family.db',
      'moved-uuid-family.db',
      'moved-uuid-family.db-journal',
    ]);
  });

  test('keeps the database in use when populate throws', async () => {
    await expect(createDatabaseFile().replace(throwDiskFull)).rejects.toThrow('disk full');
    expect(readDatabaseText()).toBe('damaged');
  });

  test('deletes the file of an unfinished attempt before populate runs', async () => {
    createReplacementFile();
    let fileNames;
    await createDatabaseFile().replace(() => {
      fileNames = listFileNames(Paths.document);
    });
    expect(fileNames).toEqual(['family.db']);
  });
});

test('deleteMovedFiles keeps the current database', async () => {
  createFile(Paths.document, 'SQLite/family.db');
  createFile(Paths.document, 'SQLite/moved-uuid-family.db');
  createFile(Paths.document, 'SQLite/replacement.db');
  await createDatabaseFile().deleteMovedFiles();
  expect(listFileNames(Paths.document)).toEqual(['family.db']);
});
