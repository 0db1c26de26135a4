import { drizzle } from 'drizzle-orm/sql-js';
import type { SqlJsStatic } from 'sql.js';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { replaceAllData } from '../../src/database/replaceAllData';
import type { Scenario } from './builders';
import { toFamilyData } from './toFamilyData';

/** The content of a database file that holds `scenario`. */
export function createScenarioBytes(sqlJs: SqlJsStatic, scenario: Scenario): Uint8Array {
  const connection = new sqlJs.Database();
  const database = drizzle(connection);
  prepareDatabase(database);
  replaceAllData(database, toFamilyData(scenario));
  if (scenario.schemaVersion) connection.exec(`PRAGMA user_version = ${scenario.schemaVersion}`);
  const bytes = connection.export();
  connection.close();
  return bytes;
}
