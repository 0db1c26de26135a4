import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import type { Database } from '../../src/database/Database';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { replaceAllData } from '../../src/database/replaceAllData';
import type { FamilyData } from '../../src/domain/family/FamilyData';

type ConnectionOptions = {
  bytes?: Uint8Array;
  /** Called before each statement runs. Throwing fails the statement. */
  onStatement?: (sql: string) => void;
};

/** An in-memory SQLite database that `prepareDatabase` has not seen. */
export async function openTestConnection({ bytes, onStatement }: ConnectionOptions = {}) {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(bytes);
  const database: Database = drizzle(connection, {
    logger: onStatement && { logQuery: onStatement },
  });
  return { database, connection };
}

/** A migrated, in-memory SQLite database, which is empty unless `data` is given. */
export async function createTestDatabase(data?: FamilyData): Promise<Database> {
  const { database } = await openTestConnection();
  prepareDatabase(database);
  if (data) replaceAllData(database, data);
  return database;
}
