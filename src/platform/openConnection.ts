import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteStatement } from 'expo-sqlite';
import type { Database } from '../database/Database';

export type Connection = { database: Database; close: () => void };

function finalizeStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // SQLite frees the statement and repeats its execution error, which the caller already got.
  }
}

/**
 * Drizzle prepares a statement for each query and never finalizes it, and expo-sqlite holds it
 * until the connection closes. This connection finalizes its statements in a microtask, so a query
 * from Drizzle's `prepare()` is valid only until the calling synchronous code ends.
 */
export function openConnection(databaseName: string): Connection {
  const client = openDatabaseSync(databaseName);
  const prepareStatement = client.prepareSync.bind(client);
  const openStatements: SQLiteStatement[] = [];

  function finalizeOpenStatements(): void {
    openStatements.splice(0).forEach(finalizeStatement);
  }

  client.prepareSync = (sql) => {
    const statement = prepareStatement(sql);
    if (openStatements.length === 0) queueMicrotask(finalizeOpenStatements);
    openStatements.push(statement);
    return statement;
  };

  return {
    database: drizzle(client),
    close: () => {
      finalizeOpenStatements();
      client.closeSync();
    },
  };
}
