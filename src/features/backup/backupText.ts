import { BackupError, type BackupRecord, type RuleCode } from '../../database/backup/BackupError';
import type { FamilySummary } from '../../domain/backup/summarizeFamilyData';
import { isLocalDate } from '../../domain/dates/localDate';
import type { Timestamp } from '../../domain/dates/types';
import type { Localization } from '../../i18n/createLocalization';

/** "1 March 2027 at 20:15" */
export function formatTimestamp(localization: Localization, timestamp: Timestamp): string {
  return localization.t('backup.dateAndTime', localization.formatTimestampParts(timestamp, 'date'));
}

/** "4 deviations" and "12 notes", as values for a catalog message. */
export function formatRecordCounts(
  { t }: Localization,
  summary: FamilySummary,
): { deviations: string; notes: string } {
  return {
    deviations: t('common.deviations', { count: summary.deviationCount }),
    notes: t('common.notes', { count: summary.noteCount }),
  };
}

/** The message for an `error` that picking, reading or validating a backup file threw. */
export function describeReadError(localization: Localization, error: unknown): string {
  const { t } = localization;
  if (!(error instanceof BackupError)) return t('backup.problems.unreadable');
  const { problem } = error;
  if (problem.type !== 'brokenRule') return t(`backup.problems.${problem.type}`);
  return t('backup.problems.brokenRule', {
    record: describeRecord(localization, problem.record),
    rule: describeRule(localization, problem.code),
  });
}

/** "deviation 3 (5 Jan 2027)" */
function describeRecord(
  { t, formatDate }: Localization,
  { type, number, label }: BackupRecord,
): string {
  const labelText = label !== null && isLocalDate(label) ? formatDate(label, 'dateShort') : label;
  return [t(`backup.records.${type}`), number, labelText && `(${labelText})`]
    .filter(Boolean)
    .join(' ');
}

function describeRule({ t }: Localization, code: RuleCode): string {
  switch (code) {
    case 'invalidValue':
    case 'duplicateId':
    case 'unknownChild':
    case 'unknownPlan':
    case 'unusedPlan':
      return t(`backup.rules.${code}`);
    default:
      return t(`validation.${code}`);
  }
}
