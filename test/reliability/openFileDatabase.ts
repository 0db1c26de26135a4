import { DatabaseSync } from 'node:sqlite';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';

/** Opens a real SQLite file with the phone's Drizzle driver, over `node:sqlite`. */
export function openFileDatabase(filePath: string, onStatement?: (sql: string) => void) {
  const connection = new DatabaseSync(filePath);

  function prepareSync(sql: string) {
    const statement = connection.prepare(sql);
    const execute = (parameters, isArrayMode) => {
      statement.setReturnArrays(isArrayMode);
      const rows = statement.all(...parameters);
      return { getAllSync: () => rows };
    };
    return {
      executeSync: (parameters) => execute(parameters, false),
      executeForRawResultSync: (parameters) => execute(parameters, true),
    };
  }

  const database = drizzle({ prepareSync }, { logger: onStatement && { logQuery: onStatement } });
  return { database, connection };
}
