import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import type { Database } from '../../src/database/Database';
import { prepareDatabase } from '../../src/database/prepareDatabase';

/** An empty, migrated, in-memory SQLite database. */
export async function createTestDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  const database = drizzle(new sqlJs.Database());
  prepareDatabase(database);
  return database;
}
