import { randomUUID } from 'expo-crypto';
import { Directory, type File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { DatabaseFile } from '../services';
import { openConnection, type Connection } from './openConnection';

const DATABASE_NAME = 'family.db';
const MOVED_FILE_PREFIX = 'moved-';

function listDatabaseFiles(namePrefix: string): (File | Directory)[] {
  // defaultDatabaseDirectory is a path, and Directory takes a URI.
  const directory = new Directory('file:///', defaultDatabaseDirectory);
  return directory.exists ? directory.list().filter(({ name }) => name.startsWith(namePrefix)) : [];
}

export function createDatabaseFile(): DatabaseFile {
  let connection: Connection | null = null;

  /** expo-sqlite caches connections by path, so a retry would otherwise get the failed one. */
  function closeConnection(): void {
    connection?.close();
    connection = null;
  }

  return {
    open: () => {
      closeConnection();
      connection = openConnection(DATABASE_NAME);
      return connection.database;
    },
    moveAside: async () => {
      closeConnection();
      // A rollback journal, `<DATABASE_NAME>-journal`, gets the same prefix and stays with its file.
      const prefix = `${MOVED_FILE_PREFIX}${randomUUID()}-`;
      for (const file of listDatabaseFiles(DATABASE_NAME)) file.rename(prefix + file.name);
    },
    deleteMovedFiles: async () => {
      for (const file of listDatabaseFiles(MOVED_FILE_PREFIX)) file.delete();
    },
  };
}
