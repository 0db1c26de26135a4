import type { ValidationCode } from '../../domain/validation/validationCode';

export type RecordType =
  | 'file'
  | 'parents'
  | 'child'
  | 'plan'
  | 'rotation'
  | 'holiday'
  | 'visit'
  | 'deviation'
  | 'note'
  | 'preferences';

export type BackupRecord = {
  type: RecordType;
  /** The position in its list, from 1. Null for a record that is not in a list. */
  number: number | null;
  /** The record's name or date, as the file has it. */
  label: string | null;
};

export type RuleCode =
  ValidationCode | 'duplicateId' | 'unknownChild' | 'unknownPlan' | 'unusedPlan';

export type BackupProblem =
  | { type: 'empty' | 'notBackup' | 'truncated' | 'newerVersion' | 'tooLarge' }
  | { type: 'brokenRule'; record: BackupRecord; code: RuleCode };

/** A backup file was refused. Nothing was written. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string) {
    super(message);
    this.name = 'BackupError';
    this.problem = problem;
  }
}
