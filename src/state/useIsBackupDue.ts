import { isBackupDue } from '../domain/backup/isBackupDue';
import { useBackupStatus } from './useBackupStatus';
import { useToday } from './useClock';
import { useFamily } from './useFamily';

/** True when the data has changed and no backup file was created for 60 days. */
export function useIsBackupDue(): boolean {
  return isBackupDue(useBackupStatus(), useFamily().children, useToday());
}
