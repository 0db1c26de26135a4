import { sql } from 'drizzle-orm';
import type { Database } from '../../src/database/Database';

/** The schema version, the schema and every row, read without the repositories. */
export function dumpDatabase(database: Database) {
  const schema = database.all<{ type: string; name: string }>(
    sql`SELECT type, name, sql FROM sqlite_master ORDER BY name`,
  );
  const rowEntries = schema
    .filter(({ type }) => type === 'table')
    .map(({ name }) => [name, database.all(sql`SELECT * FROM ${sql.identifier(name)}`)]);
  return {
    version: database.all(sql`PRAGMA user_version`),
    schema,
    rowsByTable: Object.fromEntries(rowEntries),
  };
}
