import type { Timestamp } from '../../domain/dates/types';
import type { FamilyData } from '../../domain/family/FamilyData';

export const BACKUP_FORMAT = 'custody-schedule-planner-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 50 * 1024 * 1024;

/** The content of a backup file, besides its `format` and `version`. */
export type Backup = { createdAt: Timestamp; data: FamilyData };
