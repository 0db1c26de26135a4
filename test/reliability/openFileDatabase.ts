import { DatabaseSync } from 'node:sqlite';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

/** Opens a real SQLite file with the phone's Drizzle driver, over `node:sqlite`. */
export function openFileDatabase(filePath: string, onStatement?: (sql: string) => void) {
  const connection = new DatabaseSync(filePath);

  function prepareSync(sql: string) {
    const statement = connection.prepare(sql);
    const executeStatement = (parameters: unknown[], isArrayMode: boolean) => {
      statement.setReturnArrays(isArrayMode);
      const rows = statement.all(...parameters);
      return { getAllSync: () => rows };
    };
    return {
      executeSync: (parameters: unknown[]) => executeStatement(parameters, false),
      executeForRawResultSync: (parameters: unknown[]) => executeStatement(parameters, true),
    };
  }

  // Drizzle calls no other method of the client.
  const client = { prepareSync } as unknown as SQLiteDatabase;
  const database = drizzle(client, { logger: onStatement && { logQuery: onStatement } });
  return { database, connection };
}
