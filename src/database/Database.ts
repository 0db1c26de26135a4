import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** expo-sqlite on the phone; sql.js in tests and the preview. Every call is synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
