import { countDaysBetween } from '../dates/localDate';
import { getTimestampDate } from '../dates/timestamp';
import type { LocalDate, Timestamp } from '../dates/types';
import type { Child } from '../family/types';

const REMINDER_DAY_COUNT = 60;

/** `hasChanges` is true when the family's data was written after `lastBackupAt`. */
export type BackupStatus = { lastBackupAt: Timestamp | null; hasChanges: boolean };

/** Before the first backup, the days count from the creation of the first of `children`. */
export function isBackupDue(status: BackupStatus, children: Child[], today: LocalDate): boolean {
  const since = status.lastBackupAt ?? children[0]?.createdAt;
  if (!status.hasChanges || since === undefined) return false;
  return countDaysBetween(getTimestampDate(since), today) >= REMINDER_DAY_COUNT;
}
