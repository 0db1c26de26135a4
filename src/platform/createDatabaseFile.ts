import { randomUUID } from 'expo-crypto';
import { Directory, type File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { Database } from '../database/Database';
import type { DatabaseFile } from '../services';
import { openConnection, type Connection } from './openConnection';

const DATABASE_NAME = 'family.db';
const REPLACEMENT_NAME = 'replacement.db';
const MOVED_FILE_PREFIX = 'moved-';

function listDatabaseFiles(namePrefix: string): (File | Directory)[] {
  // defaultDatabaseDirectory is a path, and Directory takes a URI.
  const directory = new Directory('file:///', defaultDatabaseDirectory);
  return directory.exists ? directory.list().filter(({ name }) => name.startsWith(namePrefix)) : [];
}

function deleteDatabaseFiles(namePrefix: string): void {
  for (const file of listDatabaseFiles(namePrefix)) file.delete();
}

/** A rollback journal, `<name>-journal`, is renamed with its database. */
function renameDatabase(name: string, newName: string): void {
  for (const file of listDatabaseFiles(name)) file.rename(file.name.replace(name, newName));
}

function createReplacement(populate: (database: Database) => void): void {
  // A failed or killed attempt leaves its file behind.
  deleteDatabaseFiles(REPLACEMENT_NAME);
  const { database, close } = openConnection(REPLACEMENT_NAME);
  try {
    populate(database);
  } finally {
    close();
  }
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
    replace: async (populate) => {
      closeConnection();
      createReplacement(populate);
      renameDatabase(DATABASE_NAME, `${MOVED_FILE_PREFIX}${randomUUID()}-${DATABASE_NAME}`);
      renameDatabase(REPLACEMENT_NAME, DATABASE_NAME);
    },
    deleteMovedFiles: async () => {
      deleteDatabaseFiles(MOVED_FILE_PREFIX);
      deleteDatabaseFiles(REPLACEMENT_NAME);
    },
  };
}
