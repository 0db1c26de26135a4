import { QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Database } from '../database/Database';
import { prepareDatabase } from '../database/prepareDatabase';
import { useServices, type DatabaseFile } from '../services';
import { runRead } from './useDatabaseQuery';

type DatabaseConnection = { database: Database; queryClient: QueryClient };

/** Only `useWrite` changes the data, so a query never goes stale by itself. */
const QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: Infinity,
  retry: false,
  throwOnError: true,
} as const;

function openConnection(databaseFile: DatabaseFile): DatabaseConnection {
  const database = databaseFile.open();
  prepareDatabase(database);
  return { database, queryClient: new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS } }) };
}

/** Opens and migrates the database once for each mount. A failure throws `DataReadError`. */
export function useDatabaseConnection(): DatabaseConnection {
  const { databaseFile } = useServices();
  const [connection] = useState(() => runRead('open', () => openConnection(databaseFile)));
  return connection;
}
