import * as fc from 'fast-check';
import { BackupError } from '../../src/database/backup/BackupError';
import { parseBackup } from '../../src/database/backup/parseBackup';
import { restoreBackup } from '../../src/database/backup/restoreBackup';
import { serializeBackup } from '../../src/database/backup/serializeBackup';
import { eraseAllData } from '../../src/database/eraseAllData';
import { readAllData } from '../../src/database/readAllData';
import { replaceAllData } from '../../src/database/replaceAllData';
import { listChildren } from '../../src/database/repositories/childRepository';
import { listDeviations } from '../../src/database/repositories/deviationRepository';
import { getPlan } from '../../src/database/repositories/planRepository';
import { resolveDays } from '../../src/domain/schedule/resolveDays';
import {
  createFamilyData,
  createStoredDeviation,
  createStoredNote,
} from '../support/createFamilyData';
import { createTestDatabase } from '../support/createTestDatabase';
import { familyArbitrary } from './familyArbitrary';

const seed = 20270310;
const now = '2027-03-10T09:00:00+01:00';
const range = { startDate: '2026-07-01', endDate: '2028-01-31' };
let source;
let target;

beforeAll(async () => {
  source = await createTestDatabase();
  target = await createTestDatabase();
});

function createBackupText(database) {
  return serializeBackup({ createdAt: now, data: readAllData(database) });
}

function transferThroughBackup(data) {
  replaceAllData(source, data);
  eraseAllData(target);
  restoreBackup(target, parseBackup(createBackupText(source)), now);
}

function resolveCalendars(database) {
  return listChildren(database).map((child) =>
    resolveDays(getPlan(database, child.planId), listDeviations(database, child.id), range),
  );
}

describe('round trip', () => {
  test('gives identical rows', async () => {
    const property = fc.property(familyArbitrary, (data) => {
      transferThroughBackup(data);

      expect(readAllData(target)).toEqual(data);
    });

    await fc.assert(property, { seed, numRuns: 30 });
  });

  test('gives an identical calendar', async () => {
    const property = fc.property(familyArbitrary, (data) => {
      transferThroughBackup(data);

      expect(JSON.stringify(resolveCalendars(target))).toBe(
        JSON.stringify(resolveCalendars(source)),
      );
    });

    await fc.assert(property, { seed, numRuns: 10 });
  });
});

test('a NUL character does not cut off the text of a restored note', () => {
  const data = createFamilyData({ notes: [createStoredNote({ body: 'Before\u0000 and after' })] });

  restoreBackup(target, parseBackup(serializeBackup({ createdAt: now, data })), now);

  expect(readAllData(target).notes[0].body).toBe('Before and after');
});

describe('corruption', () => {
  const data = createFamilyData({
    deviations: [
      createStoredDeviation(),
      createStoredDeviation({ id: 'second', startDate: '2027-01-08', endDate: '2027-01-09' }),
    ],
    notes: [createStoredNote(), createStoredNote({ id: 'second', title: '', body: 'Blåbær' })],
  });
  const text = serializeBackup({ createdAt: now, data });

  function listEntries(value, path = []) {
    const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
    return children.flatMap(([key, child]) => [
      { path, key, value: child },
      ...listEntries(child, [...path, key]),
    ]);
  }

  function replaceValue({ path, key }, replacement) {
    const file = JSON.parse(text);
    path.reduce((value, pathKey) => value[pathKey], file)[key] = replacement;
    return JSON.stringify(file);
  }

  /** Throws unless the text is refused, or restores to data that is itself a valid backup. */
  function classifyFile(fileText) {
    let backup;
    try {
      backup = parseBackup(fileText);
    } catch (error) {
      if (error instanceof BackupError) return 'refused';
      throw error;
    }
    eraseAllData(target);
    restoreBackup(target, backup, now);
    resolveCalendars(target);
    parseBackup(createBackupText(target));
    return 'restored';
  }

  const entries = listEntries(JSON.parse(text));
  const entry = fc.constantFrom(...entries);
  const offset = fc.nat(text.length - 1);
  const boundaryValue = fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    '\u0000',
    '\ud83d',
    0,
    -1,
    1.5,
    1e21,
    [],
    {},
    '1989-12-31',
    '2099-12-31',
  );
  const valueOfSameKey = entry.chain((replaced) =>
    fc
      .constantFrom(...entries.filter(({ key }) => key === replaced.key))
      .map(({ value }) => replaceValue(replaced, value)),
  );

  test.each([
    ['a boundary value', fc.tuple(entry, boundaryValue).map((pair) => replaceValue(...pair))],
    ['any JSON value', fc.tuple(entry, fc.jsonValue()).map((pair) => replaceValue(...pair))],
    ["another record's value", valueOfSameKey],
    [
      'a changed character',
      fc
        .tuple(offset, fc.string({ minLength: 0, maxLength: 1 }))
        .map(([index, character]) => text.slice(0, index) + character + text.slice(index + 1)),
    ],
  ])('a file with %s is refused or restores to valid data', async (_, corruptedText) => {
    const fileTexts = await fc.sample(corruptedText, { seed, numRuns: 200 });

    const outcomes = fileTexts.map(classifyFile);

    expect(new Set(outcomes)).toEqual(new Set(['refused', 'restored']));
  });

  test('a file cut off at any offset is refused', () => {
    const outcomes = Array.from(text, (_, length) => classifyFile(text.slice(0, length)));

    expect(new Set(outcomes)).toEqual(new Set(['refused']));
  });
});
