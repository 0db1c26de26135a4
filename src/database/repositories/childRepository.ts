import { eq, notInArray } from 'drizzle-orm';
import type { Child } from '../../domain/family/types';
import type { StoredPlan } from '../../domain/schedule/storedTypes';
import { countRows } from '../countRows';
import type { Database } from '../Database';
import { deleteNotes } from '../deleteNotes';
import { runRecordedWrite } from '../runRecordedWrite';
import { childrenTable } from '../schema/familyTables';
import { plansTable } from '../schema/planTables';
import { deviationsTable, notesTable } from '../schema/recordTables';
import { writePlanRows } from '../writePlanRows';

export type ChildRecordCounts = { noteCount: number; deviationCount: number };

/** In the order in which they were added. */
export function listChildren(database: Database): Child[] {
  return database
    .select()
    .from(childrenTable)
    .orderBy(childrenTable.sequenceNumber)
    .all()
    .map(({ sequenceNumber, ...child }) => child);
}

/** `newPlan` is null when `child.planId` is a sibling's plan. */
export function insertChild(database: Database, child: Child, newPlan: StoredPlan | null): void {
  runRecordedWrite(database, (transaction) => {
    if (newPlan) writePlanRows(transaction, newPlan);
    transaction.insert(childrenTable).values(child).run();
  });
}

/**
 * Stores the name, birth date and `planId` of `child`. `newPlan` is null unless `child.planId` is
 * a plan that is not stored yet. A plan that is left without a child is deleted.
 */
export function updateChild(
  database: Database,
  child: Child,
  newPlan: StoredPlan | null = null,
): void {
  const { name, birthDate, planId } = child;
  runRecordedWrite(database, (transaction) => {
    if (newPlan) writePlanRows(transaction, newPlan);
    transaction
      .update(childrenTable)
      .set({ name, birthDate, planId })
      .where(eq(childrenTable.id, child.id))
      .run();
    deleteUnusedPlans(transaction);
  });
}

/** Also deletes the child's notes and deviations, and its plan unless a sibling shares it. */
export function deleteChild(database: Database, childId: string): void {
  runRecordedWrite(database, (transaction) => {
    deleteNotes(transaction, eq(notesTable.childId, childId));
    transaction.delete(childrenTable).where(eq(childrenTable.id, childId)).run();
    deleteUnusedPlans(transaction);
  });
}

export function countChildRecords(database: Database, childId: string): ChildRecordCounts {
  return {
    noteCount: countRows(database, notesTable, eq(notesTable.childId, childId)),
    deviationCount: countRows(database, deviationsTable, eq(deviationsTable.childId, childId)),
  };
}

function deleteUnusedPlans(transaction: Database): void {
  const usedPlanIds = transaction.select({ planId: childrenTable.planId }).from(childrenTable);
  transaction.delete(plansTable).where(notInArray(plansTable.id, usedPlanIds)).run();
}
