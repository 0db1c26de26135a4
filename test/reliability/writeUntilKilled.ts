// Usage: writeUntilKilled.ts <filePath> <statementPrefix> <occurrence>
// Restores a backup and saves a swap, and sends itself SIGKILL just before the matching statement.
import { restoreBackup } from '../../src/database/backup/restoreBackup';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { saveDeviations } from '../../src/database/repositories/deviationRepository';
import {
  createFamilyData,
  createStoredDeviation,
  createStoredNote,
} from '../support/createFamilyData';
import { openFileDatabase } from './openFileDatabase';

const [filePath, statementPrefix, occurrence] = process.argv.slice(2);
const now = '2027-03-10T09:00:00+01:00';
let matchCount = 0;

const { database, connection } = openFileDatabase(filePath, (sql) => {
  if (sql.startsWith(statementPrefix) && ++matchCount === Number(occurrence)) {
    process.kill(process.pid, 'SIGKILL');
  }
});
prepareDatabase(database);
// A small cache makes SQLite write uncommitted pages to the file, which reopening must roll back.
connection.exec('PRAGMA cache_size = 1');

const notes = Array.from({ length: 500 }, (_, index) => createStoredNote({ id: `note-${index}` }));
restoreBackup(database, { createdAt: now, data: createFamilyData({ notes, deviations: [] }) }, now);
saveDeviations(database, [
  createStoredDeviation({ id: 'given', startDate: '2027-02-01', endDate: '2027-02-02' }),
  createStoredDeviation({ id: 'received', startDate: '2027-02-08', endDate: '2027-02-09' }),
]);
database.run('SELECT 1');
