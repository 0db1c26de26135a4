import type { Child, Parents } from '../../domain/family/types';
import type { StoredPlan } from '../../domain/schedule/storedTypes';
import type { Database } from '../Database';
import { runRecordedWrite } from '../runRecordedWrite';
import { childrenTable, parentsTable } from '../schema/familyTables';
import { writePlanRows } from '../writePlanRows';

export type NewFamily = { parents: Parents; child: Child; plan: StoredPlan };

/** Throws when parents already exist. */
export function insertFamily(database: Database, { parents, child, plan }: NewFamily): void {
  runRecordedWrite(database, (transaction) => {
    transaction.insert(parentsTable).values([parents.A, parents.B]).run();
    writePlanRows(transaction, plan);
    transaction.insert(childrenTable).values(child).run();
  });
}
