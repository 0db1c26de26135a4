import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as Connection, SqlJsStatic } from 'sql.js';
import type { DatabaseFile } from '../../src/services';

export type DatabaseFault = 'open' | 'write';

type Options = {
  sqlJs: SqlJsStatic;
  initialBytes?: Uint8Array;
  /** Read on each open and each statement, so that a fault can start and stop at any time. */
  hasFault: (fault: DatabaseFault) => boolean;
  /** Called before each statement that can change the file, and after `replace`. */
  onChange?: () => void;
};

export type SqlJsDatabaseFile = DatabaseFile & {
  /** The file's content, or undefined if it does not exist. Call it outside a transaction. */
  exportBytes: () => Uint8Array | undefined;
  countMovedFiles: () => number;
};

const ROW_WRITE_PATTERN = /^\s*(insert|update|delete)\b/i;
const READ_PATTERN = /^\s*select\b/i;
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

/** sql.js reopens the connection to export it, which resets the connection's pragmas. */
function exportConnection(connection: Connection): Uint8Array {
  const pragmaStatements = CONNECTION_PRAGMAS.map(
    (name) => `PRAGMA ${name} = ${connection.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]};`,
  );
  const bytes = connection.export();
  connection.exec(pragmaStatements.join(''));
  return bytes;
}

/** An in-memory SQLite file, for the preview and the tests. */
export function createSqlJsDatabaseFile(options: Options): SqlJsDatabaseFile {
  const { sqlJs, hasFault, onChange } = options;
  let closedFileBytes = options.initialBytes;
  let connection: Connection | null = null;
  let movedFileCount = 0;

  function closeConnection(): void {
    if (!connection) return;
    closedFileBytes = connection.export();
    connection.close();
    connection = null;
  }

  /** Drizzle calls its logger before it runs a statement. */
  function logQuery(sql: string): void {
    if (ROW_WRITE_PATTERN.test(sql) && hasFault('write')) {
      throw new Error(`Injected write fault in statement: ${sql}`);
    }
    if (!READ_PATTERN.test(sql)) onChange?.();
  }

  function openConnection(bytes?: Uint8Array): Connection {
    if (hasFault('open')) throw new Error('Injected open fault');
    return new sqlJs.Database(bytes);
  }

  return {
    open: () => {
      closeConnection();
      connection = openConnection(closedFileBytes);
      return drizzle(connection, { logger: { logQuery } });
    },
    replace: async (populate) => {
      closeConnection();
      const replacement = openConnection();
      try {
        populate(drizzle(replacement, { logger: { logQuery } }));
        closedFileBytes = replacement.export();
      } finally {
        replacement.close();
      }
      movedFileCount += 1;
      onChange?.();
    },
    deleteMovedFiles: async () => {
      movedFileCount = 0;
    },
    exportBytes: () => (connection ? exportConnection(connection) : closedFileBytes),
    countMovedFiles: () => movedFileCount,
  };
}
