import bundledMigrations from '../../src/database/migrations/bundle.json';

/** The statements that drizzle-kit generates to change a constraint of `plans`. */
const REBUILD_PLANS = [
  'PRAGMA foreign_keys=OFF;',
  "CREATE TABLE __new_plans (id text PRIMARY KEY NOT NULL, created_at text NOT NULL, CHECK (id <> ''));",
  'INSERT INTO __new_plans (id, created_at) SELECT id, created_at FROM plans;',
  'DROP TABLE plans;',
  'ALTER TABLE __new_plans RENAME TO plans;',
  'PRAGMA foreign_keys=ON;',
];

export const MIGRATIONS_WITH_REBUILD = [...bundledMigrations, REBUILD_PLANS];
