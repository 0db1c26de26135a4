import { type } from 'arktype';
import type { BackupRecord, RecordType } from './BackupError';

const RECORD_TYPES = new Map<PropertyKey, RecordType>([
  ['parents', 'parents'],
  ['children', 'child'],
  ['plans', 'plan'],
  ['rotations', 'rotation'],
  ['holidays', 'holiday'],
  ['visitRules', 'visit'],
  ['deviations', 'deviation'],
  ['notes', 'note'],
  ['preferences', 'preferences'],
]);

const LABEL_KEYS = ['name', 'startDate', 'date'];
const labelSchema = type('0 < string <= 80');

function getProperty(value: unknown, key: PropertyKey): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function findLabel(record: unknown): string | null {
  return LABEL_KEYS.map((key) => getProperty(record, key)).find(labelSchema.allows) ?? null;
}

/** The innermost record on `path` in `file`, which is parsed JSON of any shape. */
export function identifyRecord(file: unknown, path: readonly PropertyKey[]): BackupRecord {
  let record: BackupRecord = { type: 'file', number: null, label: null };
  let value = file;
  for (const [depth, key] of path.entries()) {
    value = getProperty(value, key);
    const recordType = RECORD_TYPES.get(key);
    if (!recordType) continue;
    const index = path[depth + 1];
    record =
      typeof index === 'number'
        ? { type: recordType, number: index + 1, label: findLabel(getProperty(value, index)) }
        : { type: recordType, number: null, label: null };
  }
  return record;
}
