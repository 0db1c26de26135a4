import type { Parents } from '../../domain/family/types';
import type { Database } from '../Database';
import { runRecordedWrite } from '../runRecordedWrite';
import { parentsTable } from '../schema/familyTables';

/** Null before setup. */
export function getParents(database: Database): Parents | null {
  const [A, B] = database.select().from(parentsTable).orderBy(parentsTable.slot).all();
  return A && B ? { A, B } : null;
}

export function updateParents(database: Database, parents: Parents): void {
  runRecordedWrite(database, (transaction) => {
    // Two UPDATEs would break the unique color constraint when the parents exchange colors.
    transaction.delete(parentsTable).run();
    transaction.insert(parentsTable).values([parents.A, parents.B]).run();
  });
}
