import { type } from 'arktype';
import { toValidationCode } from '../../domain/validation/validationCode';
import { BackupError } from './BackupError';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backupFormat';
import { backupSchema } from './backupSchema';
import { findCrossRowViolation, type Violation } from './findCrossRowViolation';
import { identifyRecord } from './identifyRecord';

const headerSchema = type({ format: type.unit(BACKUP_FORMAT), version: 'number.integer >= 1' });

/** Validates the whole file, and throws `BackupError` with the first problem. */
export function parseBackup(text: string): Backup {
  const file = parseJson(text);
  if (!headerSchema.allows(file)) {
    throw new BackupError({ type: 'notBackup' }, `file has no ${BACKUP_FORMAT} header`);
  }
  if (file.version > BACKUP_VERSION) {
    const message = `version ${file.version} is above the supported version ${BACKUP_VERSION}`;
    throw new BackupError({ type: 'newerVersion' }, message);
  }

  const backup = backupSchema(file);
  if (backup instanceof type.errors) {
    const [issue] = backup.issues;
    throw createRuleError(file, {
      path: issue?.path ?? [],
      code: toValidationCode(issue?.message),
    });
  }
  const violation = findCrossRowViolation(backup.data);
  if (violation) throw createRuleError(file, { ...violation, path: ['data', ...violation.path] });
  return backup;
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new BackupError({ type: 'empty' }, 'text is empty');
  try {
    return JSON.parse(json);
  } catch {
    // The SyntaxError is not passed on, because its message can quote a note.
    const problemType = json.includes(BACKUP_FORMAT) ? 'truncated' : 'notBackup';
    throw new BackupError({ type: problemType }, `text of length ${json.length} is not JSON`);
  }
}

function createRuleError(file: unknown, { path, code }: Violation): BackupError {
  const record = identifyRecord(file, path);
  return new BackupError({ type: 'brokenRule', record, code }, `${code} at ${path.join('.')}`);
}
