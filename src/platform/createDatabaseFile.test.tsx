import { sql } from 'drizzle-orm';
import { Paths } from 'expo-file-system';
import initSqlJs from 'sql.js';
import { toFamilyData } from '../../preview/scenarios/toFamilyData';
import { typical } from '../../preview/scenarios/typical';
import { createSqliteClientMock } from '../../test/support/createSqliteClientMock';
import { clearDirectory, createFile, listFileNames } from '../../test/support/mockFileSystem';
import { prepareDatabase } from '../database/prepareDatabase';
import { readAllData } from '../database/readAllData';
import { replaceAllData } from '../database/replaceAllData';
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

test('finalises every statement', async () => {
  prepareDatabase(createDatabaseFile().open());
  await flushMicrotasks();
  expect(mockClient.openStatements.size).toBe(0);
});

test('finalises the statements after one that failed', async () => {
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

test('moveAside closes the connection', async () => {
  const databaseFile = createDatabaseFile();
  databaseFile.open();
  await databaseFile.moveAside();
  expect(mockClient.closeSync).toHaveBeenCalledTimes(1);
});

test('moveAside renames the database and its journal alike', async () => {
  createFile(Paths.document, 'SQLite/family.db');
  createFile(Paths.document, 'SQLite/family.db-journal');
  await createDatabaseFile().moveAside();
  expect(listFileNames(Paths.document)).toEqual([
    'moved-uuid-family.db',
    'moved-uuid-family.db-journal',
  ]);
});

test('deleteMovedFiles keeps the current database', async () => {
  createFile(Paths.document, 'SQLite/family.db');
  createFile(Paths.document, 'SQLite/moved-uuid-family.db');
  await createDatabaseFile().deleteMovedFiles();
  expect(listFileNames(Paths.document)).toEqual(['family.db']);
});
