import { sql } from 'drizzle-orm';
import initSqlJs from 'sql.js';
import { createSqlJsDatabaseFile } from './createSqlJsDatabaseFile';

async function createDatabaseFile() {
  return createSqlJsDatabaseFile({ sqlJs: await initSqlJs(), hasFault: () => false });
}

test('keeps foreign keys on after an export', async () => {
  const databaseFile = await createDatabaseFile();
  const database = databaseFile.open();
  database.run(sql`PRAGMA foreign_keys = ON`);
  databaseFile.exportBytes();
  expect(database.all(sql`PRAGMA foreign_keys`)).toEqual([{ foreign_keys: 1 }]);
});

test('keeps its content when it is opened again', async () => {
  const databaseFile = await createDatabaseFile();
  databaseFile.open().run(sql`PRAGMA user_version = 7`);
  expect(databaseFile.open().all(sql`PRAGMA user_version`)).toEqual([{ user_version: 7 }]);
});

test('holds only the populated database after replace', async () => {
  const databaseFile = await createDatabaseFile();
  databaseFile.open().run(sql`PRAGMA user_version = 7`);
  await databaseFile.replace((database) => database.run(sql`PRAGMA user_version = 2`));
  expect(databaseFile.open().all(sql`PRAGMA user_version`)).toEqual([{ user_version: 2 }]);
});
