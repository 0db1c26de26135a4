import type { SqlJsStatic, SqlValue, Statement } from 'sql.js';

/** Like expo-sqlite, executing steps once, and only `getAllSync` steps to the end. */
function executeStatement(statement: Statement, parameters: SqlValue[], readRow: () => unknown) {
  statement.bind(parameters);
  const rows = statement.step() ? [readRow()] : [];
  return {
    getFirstSync: () => rows[0] ?? null,
    getAllSync: () => {
      while (rows.length > 0 && statement.step()) rows.push(readRow());
      return rows;
    },
  };
}

/** The part of expo-sqlite's `SQLiteDatabase` that Drizzle calls, over sql.js. */
export function createSqliteClientMock(sqlJs: SqlJsStatic) {
  const connection = new sqlJs.Database();
  const openStatements = new Set<Statement>();

  function prepareSync(sql: string) {
    const statement = connection.prepare(sql);
    let executionError: unknown = null;
    openStatements.add(statement);

    function executeWith(readRow: () => unknown, parameters: SqlValue[]) {
      try {
        return executeStatement(statement, parameters, readRow);
      } catch (error) {
        executionError = error;
        throw error;
      }
    }

    return {
      executeSync: (parameters: SqlValue[]) =>
        executeWith(() => statement.getAsObject(), parameters),
      executeForRawResultSync: (parameters: SqlValue[]) =>
        executeWith(() => statement.get(), parameters),
      finalizeSync: () => {
        statement.free();
        openStatements.delete(statement);
        if (executionError) throw executionError;
      },
    };
  }

  return { prepareSync, closeSync: jest.fn(() => connection.close()), openStatements };
}
