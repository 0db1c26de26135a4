import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import type { DateRange } from '../../domain/dates/types';
import type { StoredDeviation } from '../../domain/schedule/storedTypes';
import { RuleViolationError } from '../../domain/validation/validationCode';
import type { Database } from '../Database';
import { runRecordedWrite } from '../runRecordedWrite';
import { deviationsTable } from '../schema/recordTables';

/** Sorted by `startDate`. */
export function listDeviations(database: Database, childId: string): StoredDeviation[] {
  return database
    .select()
    .from(deviationsTable)
    .where(eq(deviationsTable.childId, childId))
    .orderBy(deviationsTable.startDate)
    .all();
}

/** The deviations that overlap `range`, sorted by `startDate`. */
export function listDeviationsInRange(
  database: Database,
  childIds: string[],
  range: DateRange,
): StoredDeviation[] {
  return database
    .select()
    .from(deviationsTable)
    .where(
      and(
        inArray(deviationsTable.childId, childIds),
        lte(deviationsTable.startDate, range.endDate),
        gte(deviationsTable.endDate, range.startDate),
      ),
    )
    .orderBy(deviationsTable.startDate)
    .all();
}

/** Inserts or updates all of `deviations`, or none: an overlap throws `RuleViolationError`. */
export function saveDeviations(database: Database, deviations: StoredDeviation[]): void {
  runRecordedWrite(database, (transaction) => {
    for (const deviation of deviations) {
      transaction
        .insert(deviationsTable)
        .values(deviation)
        .onConflictDoUpdate({ target: deviationsTable.id, set: deviation })
        .run();
    }
    // Checked after every write, so that one row can move into dates that another one leaves.
    for (const deviation of deviations) assertNoOverlap(transaction, deviation);
  });
}

export function deleteDeviations(database: Database, deviationIds: string[]): void {
  runRecordedWrite(database, (transaction) => {
    transaction.delete(deviationsTable).where(inArray(deviationsTable.id, deviationIds)).run();
  });
}

function assertNoOverlap(transaction: Database, deviation: StoredDeviation): void {
  const { id, childId, startDate, endDate } = deviation;
  const overlapping = listDeviationsInRange(transaction, [childId], deviation).find(
    (other) => other.id !== id,
  );
  if (overlapping) {
    throw new RuleViolationError(
      'deviationOverlap',
      `startDate ${startDate} to endDate ${endDate} overlaps deviation ${overlapping.id}`,
    );
  }
}
