import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext } from 'react';
import type { Database } from '../database/Database';
import type { WriteContext } from '../domain/family/types';
import { RuleViolationError, type ValidationCode } from '../domain/validation/validationCode';
import { useServices } from '../services';
import { useDatabase } from './databaseContext';
import type { DatabaseQueryKey } from './useDatabaseQuery';

export type WriteError = ValidationCode | 'saveFailed';

export type WriteErrorState = [WriteError | null, (error: WriteError | null) => void];

/** The outcome of the screen's last write. Each screen has its own, and its frame shows it. */
export const WriteErrorContext = createContext<WriteErrorState | null>(null);

export function useWriteErrorState(): WriteErrorState {
  const state = useContext(WriteErrorContext);
  if (!state) throw new Error('useWriteErrorState was called outside WriteErrorContext');
  return state;
}

export type WriteOptions = {
  /** Shows a broken cross-row rule beside its field instead of in the screen's banner. */
  onRuleViolation?: (code: ValidationCode) => void;
  /** Refreshes only the queries under this key. By default all are refreshed. */
  queryKey?: DatabaseQueryKey;
};

/** Runs one repository transaction. Returns true when it was stored. */
export type Write = (
  operation: (database: Database, context: WriteContext) => void,
  options?: WriteOptions,
) => boolean;

/** The only way to write. A failure always reaches the screen, so no form handles one itself. */
export function useWrite(): Write {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { getTimestamp, createId, playHaptic } = useServices();
  const [, setWriteError] = useWriteErrorState();

  return useCallback(
    (operation, { onRuleViolation = setWriteError, queryKey } = {}) => {
      setWriteError(null);
      try {
        operation(database, { timestamp: getTimestamp(), createId });
      } catch (error) {
        playHaptic('error');
        if (error instanceof RuleViolationError) onRuleViolation(error.code);
        else setWriteError('saveFailed');
        return false;
      }
      // An inactive query would hand its old data to the first render of the next form.
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      void queryClient.invalidateQueries({ queryKey });
      return true;
    },
    [database, queryClient, getTimestamp, createId, playHaptic, setWriteError],
  );
}
