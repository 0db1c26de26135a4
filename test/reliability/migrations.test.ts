import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { parseBackup } from '../../src/database/backup/parseBackup';
import { restoreBackup } from '../../src/database/backup/restoreBackup';
import bundledMigrations from '../../src/database/migrations/bundle.json';
import { NewerDatabaseError } from '../../src/database/NewerDatabaseError';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { readAllData } from '../../src/database/readAllData';
import { listNoteDrafts } from '../../src/database/repositories/noteDraftRepository';
import { listNotes } from '../../src/database/repositories/noteRepository';
import { restoreSnapshot } from '../../src/database/repositories/snapshotRepository';
import { createFamilyData, createStoredNote } from '../support/createFamilyData';
import { createTestDatabase, openTestConnection } from '../support/createTestDatabase';
import { dumpDatabase } from '../support/dumpDatabase';
import { MIGRATIONS_WITH_REBUILD } from './migrationsWithRebuild';

const now = '2027-03-10T09:00:00+01:00';

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures', fileName));
}

test('the bundle holds the generated SQL files', () => {
  const migrationsFolder = join(__dirname, '../../src/database/migrations');

  const statements = readMigrationFiles({ migrationsFolder }).flatMap((migration) => migration.sql);

  expect(bundledMigrations.flat()).toEqual(statements.map((statement) => statement.trim()));
});

test('a table rebuild keeps the child rows', async () => {
  const database = await createTestDatabase(createFamilyData());

  prepareDatabase(database, MIGRATIONS_WITH_REBUILD);

  expect(readAllData(database)).toEqual(createFamilyData());
});

test('foreign keys are enforced again after a migration', async () => {
  const database = await createTestDatabase();

  prepareDatabase(database, MIGRATIONS_WITH_REBUILD);

  expect(database.all(sql`PRAGMA foreign_keys`)).toEqual([{ foreign_keys: 1 }]);
});

test('a migration that orphans rows is rolled back', async () => {
  const database = await createTestDatabase(createFamilyData());
  const initialDump = dumpDatabase(database);
  const migrations = [...bundledMigrations, ['DELETE FROM children']];

  expect(() => prepareDatabase(database, migrations)).toThrow('breaks 3 foreign keys');
  expect(dumpDatabase(database)).toEqual(initialDump);
});

test('a database from a newer version is refused without a changed byte', async () => {
  const { database, connection } = await openTestConnection();
  prepareDatabase(database, MIGRATIONS_WITH_REBUILD);
  const initialBytes = Buffer.from(connection.export());

  expect(() => prepareDatabase(database)).toThrow(NewerDatabaseError);
  expect(initialBytes.equals(connection.export())).toBe(true);
});

test('a file that is not a database is refused', async () => {
  const { database } = await openTestConnection({ bytes: Buffer.alloc(4096, 'x') });

  expect(() => prepareDatabase(database)).toThrow();
});

describe('the frozen database of version 1', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await openTestConnection({ bytes: readFixture('database-v1.sqlite') }));
    prepareDatabase(database);
  });

  test('has the schema of a new database', async () => {
    expect(dumpDatabase(database).schema).toEqual(dumpDatabase(await createTestDatabase()).schema);
  });

  test('opens with all its data', () => {
    expect(readAllData(database)).toStrictEqual(createFamilyData());
  });

  test('has searchable notes', () => {
    const query = { childId: 'child-emma', searchText: 'DENTIST', offset: 0, limit: 10 };

    expect(listNotes(database, query)).toEqual([createStoredNote()]);
  });

  test('keeps its draft', () => {
    expect(listNoteDrafts(database)).toMatchObject([{ noteId: null, body: 'Unfinished' }]);
  });

  test('can undo its restore', () => {
    restoreSnapshot(database, 1, now);

    expect(readAllData(database)).toStrictEqual(createFamilyData({ deviations: [] }));
  });
});

test('the frozen backup of version 1 restores whole', async () => {
  const database = await createTestDatabase();

  restoreBackup(database, parseBackup(readFixture('backup-v1.json').toString()), now);

  expect(readAllData(database)).toStrictEqual(createFamilyData());
});
