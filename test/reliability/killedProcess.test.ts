import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getFamilySummary } from '../../src/database/getFamilySummary';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { replaceAllData } from '../../src/database/replaceAllData';
import { listSnapshots } from '../../src/database/repositories/snapshotRepository';
import { createFamilyData } from '../support/createFamilyData';
import { openFileDatabase } from './openFileDatabase';

const NOTHING_WRITTEN = { noteCount: 1, deviationCount: 1, snapshotCount: 0 };
const RESTORE_WRITTEN = { noteCount: 500, deviationCount: 0, snapshotCount: 1 };
const BOTH_WRITTEN = { noteCount: 500, deviationCount: 2, snapshotCount: 1 };
let directory;
let filePath;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'killed-process-'));
  filePath = join(directory, 'family.db');
  const { database, connection } = openFileDatabase(filePath);
  prepareDatabase(database);
  replaceAllData(database, createFamilyData());
  connection.close();
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeUntilKilled(statementPrefix, occurrence) {
  const scriptPath = join(__dirname, 'writeUntilKilled.ts');
  const parameters = ['--import', 'tsx', scriptPath, filePath, statementPrefix, String(occurrence)];
  const { signal, stderr } = spawnSync(process.execPath, parameters);
  if (signal !== 'SIGKILL') throw new Error(`the writer was not killed: ${stderr}`);
}

function reopenDatabase() {
  const { database, connection } = openFileDatabase(filePath);
  prepareDatabase(database);
  const { noteCount, deviationCount } = getFamilySummary(database);
  const state = {
    integrity: connection.prepare('PRAGMA integrity_check').get().integrity_check,
    brokenKeyCount: connection.prepare('PRAGMA foreign_key_check').all().length,
    rowCounts: { noteCount, deviationCount, snapshotCount: listSnapshots(database).length },
  };
  connection.close();
  return state;
}

test.each([
  ['after a restore deleted the old rows', 'insert into "parents"', 1, NOTHING_WRITTEN],
  ['before a restore commits', 'commit', 1, NOTHING_WRITTEN],
  ['between the two deviations of a swap', 'insert into "deviations"', 2, RESTORE_WRITTEN],
  ['after the last commit', 'SELECT 1', 1, BOTH_WRITTEN],
])('a process killed %s leaves whole transactions', (_, statementPrefix, occurrence, rowCounts) => {
  writeUntilKilled(statementPrefix, occurrence);

  expect(reopenDatabase()).toEqual({ integrity: 'ok', brokenKeyCount: 0, rowCounts });
});

test('reopening rolls back uncommitted pages that reached the file', () => {
  const initialBytes = readFileSync(filePath);
  writeUntilKilled('insert into "notes"', 3);
  expect(readFileSync(filePath).equals(initialBytes)).toBe(false);

  reopenDatabase();

  expect(readFileSync(filePath).equals(initialBytes)).toBe(true);
});
