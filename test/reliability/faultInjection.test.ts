import isEqual from 'fast-deep-equal';
import { restoreBackup } from '../../src/database/backup/restoreBackup';
import { eraseAllData } from '../../src/database/eraseAllData';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { replaceAllData } from '../../src/database/replaceAllData';
import { updateBackupStatus } from '../../src/database/repositories/backupStatusRepository';
import {
  deleteChild,
  insertChild,
  updateChild,
} from '../../src/database/repositories/childRepository';
import {
  deleteDeviations,
  saveDeviations,
} from '../../src/database/repositories/deviationRepository';
import {
  deleteNoteDraft,
  saveNoteDraft,
} from '../../src/database/repositories/noteDraftRepository';
import { deleteNote, saveNote } from '../../src/database/repositories/noteRepository';
import { updateParents } from '../../src/database/repositories/parentRepository';
import { savePlan } from '../../src/database/repositories/planRepository';
import { updatePreferences } from '../../src/database/repositories/preferencesRepository';
import { insertFamily } from '../../src/database/repositories/setupRepository';
import {
  deleteSnapshot,
  restoreSnapshot,
} from '../../src/database/repositories/snapshotRepository';
import { copyPlan } from '../../src/domain/plan/copyPlan';
import {
  createFamilyData,
  createStoredDeviation,
  createStoredNote,
} from '../support/createFamilyData';
import { openTestConnection } from '../support/createTestDatabase';
import { dumpDatabase } from '../support/dumpDatabase';
import { MIGRATIONS_WITH_REBUILD } from './migrationsWithRebuild';

const now = '2027-03-10T09:00:00+01:00';
const data = createFamilyData();
const { parents } = data;
const [child] = data.children;
const [plan] = data.plans;
let idCount = 0;
const planCopy = copyPlan(plan, { createId: () => `copy-${++idCount}` });
const draft = { noteId: null, childId: child.id, date: '2027-03-10', title: '', body: 'Half' };
const backup = { createdAt: now, data: createFamilyData({ deviations: [] }) };
const swap = [
  createStoredDeviation({ id: 'given', startDate: '2027-02-01', endDate: '2027-02-02' }),
  createStoredDeviation({ id: 'received', startDate: '2027-02-08', endDate: '2027-02-09' }),
];

/** Leaves a row in every table. */
function populateDatabase(database) {
  prepareDatabase(database);
  replaceAllData(database, data);
  saveNoteDraft(database, draft);
  restoreBackup(database, { createdAt: now, data }, now);
  saveNoteDraft(database, draft);
}

/**
 * Runs `write` once for each of its statements, failing that statement, and then once without a
 * fault. Every run starts from the state that `arrange` leaves.
 */
async function injectFaults(arrange, write) {
  const template = await openTestConnection();
  arrange(template.database);
  const initialDump = dumpDatabase(template.database);
  const bytes = template.connection.export();
  const outcomes = [];

  for (let faultIndex = 0; ; faultIndex += 1) {
    let statementIndex = 0;
    let failedStatement = null;
    const onStatement = (statement) => {
      if (statementIndex++ !== faultIndex) return;
      failedStatement = statement;
      throw new Error('Injected fault');
    };
    const { database, connection } = await openTestConnection({ bytes, onStatement });
    connection.exec('PRAGMA foreign_keys = ON');
    const hasThrown = catchError(() => write(database)) !== null;
    statementIndex = Infinity;
    const hasChanged = !isEqual(dumpDatabase(database), initialDump);
    connection.close();

    if (failedStatement === null) {
      return {
        hasWrittenWithoutFault: hasChanged && !hasThrown,
        swallowedFaults: outcomes.filter((outcome) => !outcome.hasThrown),
        faultsThatChangedData: outcomes.filter((outcome) => outcome.hasChanged),
      };
    }
    outcomes.push({ failedStatement, hasThrown, hasChanged });
  }
}

function catchError(run) {
  try {
    run();
    return null;
  } catch (error) {
    return error;
  }
}

const ATOMIC = { hasWrittenWithoutFault: true, swallowedFaults: [], faultsThatChangedData: [] };

test.each([
  ['updateParents', updateParents, [{ ...parents, A: { ...parents.A, name: 'Kim' } }]],
  ['insertChild', insertChild, [{ ...child, id: 'noah', planId: planCopy.id }, planCopy]],
  ['updateChild', updateChild, [{ ...child, planId: planCopy.id }, planCopy]],
  ['deleteChild', deleteChild, [child.id]],
  ['savePlan', savePlan, [{ ...plan, holidays: [...plan.holidays].reverse() }]],
  ['saveDeviations', saveDeviations, [swap]],
  ['deleteDeviations', deleteDeviations, [['deviation-trip']]],
  ['saveNote', saveNote, [createStoredNote({ id: 'new' })]],
  ['deleteNote', deleteNote, ['note-dentist']],
  ['saveNoteDraft', saveNoteDraft, [{ ...draft, body: 'Half a note' }]],
  ['deleteNoteDraft', deleteNoteDraft, [null]],
  ['updatePreferences', updatePreferences, [{ language: 'nb' }]],
  ['updateBackupStatus', updateBackupStatus, [{ hasChanges: true }]],
  ['restoreBackup', restoreBackup, [backup, now]],
  ['restoreSnapshot', restoreSnapshot, [1, now]],
  ['deleteSnapshot', deleteSnapshot, [1]],
  ['eraseAllData', eraseAllData, []],
])('a fault in any statement of %s changes nothing', async (_, write, parameters) => {
  const result = await injectFaults(populateDatabase, (database) => write(database, ...parameters));

  expect(result).toEqual(ATOMIC);
});

test('a fault in any statement of insertFamily changes nothing', async () => {
  const result = await injectFaults(prepareDatabase, (database) =>
    insertFamily(database, { parents, child, plan }),
  );

  expect(result).toEqual(ATOMIC);
});

test.each([
  ['the initial migration', () => {}, undefined],
  ['a table rebuild', populateDatabase, MIGRATIONS_WITH_REBUILD],
])('only a fault after the commit leaves %s applied', async (_, arrange, migrations) => {
  const result = await injectFaults(arrange, (database) => prepareDatabase(database, migrations));

  expect(result).toMatchObject({
    ...ATOMIC,
    faultsThatChangedData: [{ failedStatement: 'PRAGMA foreign_keys = ON' }],
  });
});
