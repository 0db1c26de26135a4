import type { FamilyData } from '../domain/family/FamilyData';
import type { Database } from './Database';
import { insertRows } from './insertRows';
import { toNoteRow } from './noteRows';
import { updatePreferences } from './repositories/preferencesRepository';
import { runRecordedWrite } from './runRecordedWrite';
import { childrenTable, parentsTable, preferencesTable } from './schema/familyTables';
import { plansTable } from './schema/planTables';
import { deviationsTable, notesTable } from './schema/recordTables';
import { writePlanRows } from './writePlanRows';

/** Replaces the family's rows in one transaction. Null returns the app to setup. */
export function replaceAllData(database: Database, data: FamilyData | null): void {
  runRecordedWrite(database, (transaction) => {
    // Foreign keys cascade these deletes to the other family tables.
    for (const table of [preferencesTable, childrenTable, plansTable, parentsTable]) {
      transaction.delete(table).run();
    }
    if (!data) return;

    insertRows(transaction, parentsTable, [data.parents.A, data.parents.B]);
    for (const plan of data.plans) writePlanRows(transaction, plan);
    insertRows(transaction, childrenTable, data.children);
    insertRows(transaction, deviationsTable, data.deviations);
    insertRows(transaction, notesTable, data.notes.map(toNoteRow));
    updatePreferences(transaction, data.preferences);
  });
}
