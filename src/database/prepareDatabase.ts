import { sql } from 'drizzle-orm';
import type { Database } from './Database';
import bundledMigrations from './migrations/bundle.json';
import { NewerDatabaseError } from './NewerDatabaseError';

/** The SQL statements of one migration. */
export type Migration = string[];

/**
 * Configures a newly opened connection and applies the pending `migrations`.
 * `PRAGMA user_version` holds the number of applied migrations.
 */
export function prepareDatabase(
  database: Database,
  migrations: Migration[] = bundledMigrations,
): void {
  // This pragma returns a row, and `run` would leave the statement in progress.
  database.all(sql`PRAGMA secure_delete = ON`);

  const schemaVersion = getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError(schemaVersion, migrations.length);
  }
  if (schemaVersion < migrations.length) {
    // With foreign keys on, the DROP TABLE of a table rebuild deletes its child rows.
    // The pragma has no effect inside a transaction.
    database.run(sql`PRAGMA foreign_keys = OFF`);
    applyMigrations(database, migrations, schemaVersion);
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}

/** Drizzle's own migrator commits before foreign keys can be checked; this one rolls back. */
function applyMigrations(database: Database, migrations: Migration[], schemaVersion: number): void {
  database.transaction((transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat()) {
      transaction.run(sql.raw(statement));
    }
    const violations = transaction.all(sql`PRAGMA foreign_key_check`);
    if (violations.length > 0) {
      throw new Error(
        `migrating from schemaVersion ${schemaVersion} breaks ${violations.length} foreign keys`,
      );
    }
    transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}

function getSchemaVersion(database: Database): number {
  const [row] = database.all<{ user_version: number }>(sql`PRAGMA user_version`);
  if (!row) throw new Error('PRAGMA user_version returned no row');
  return row.user_version;
}
