import { type } from 'arktype';
import { eq } from 'drizzle-orm';
import type { StoredHoliday, StoredPlan } from '../domain/schedule/storedTypes';
import { planSchema } from '../domain/validation/planSchema';
import { RuleViolationError, toValidationCode } from '../domain/validation/validationCode';
import type { Database } from './Database';
import { insertRows } from './insertRows';
import {
  holidayPeriodsTable,
  holidayRulesTable,
  holidaysTable,
  plansTable,
  rotationsTable,
  visitRulesTable,
} from './schema/planTables';

/**
 * Inserts `plan`, or replaces every row of the plan with its id. Call inside a transaction.
 * Throws `RuleViolationError` when `plan` breaks a rule of `planSchema`.
 */
export function writePlanRows(transaction: Database, plan: StoredPlan): void {
  assertValidPlan(plan);
  const { id: planId, createdAt } = plan;
  transaction
    .insert(plansTable)
    .values({ id: planId, createdAt })
    .onConflictDoUpdate({ target: plansTable.id, set: { createdAt } })
    .run();
  transaction.delete(rotationsTable).where(eq(rotationsTable.planId, planId)).run();
  transaction.delete(holidaysTable).where(eq(holidaysTable.planId, planId)).run();
  transaction.delete(visitRulesTable).where(eq(visitRulesTable.planId, planId)).run();

  insertRotations(transaction, plan);
  insertHolidays(transaction, planId, plan.holidays);
  insertRows(
    transaction,
    visitRulesTable,
    plan.visitRules.map((rule, sortIndex) => ({ ...rule, planId, sortIndex })),
  );
}

function assertValidPlan(plan: StoredPlan): void {
  const result = planSchema(plan);
  if (result instanceof type.errors) {
    const code = toValidationCode(result.issues[0]?.message);
    throw new RuleViolationError(code, `plan ${plan.id} is invalid: ${result.summary}`);
  }
}

function insertRotations(transaction: Database, plan: StoredPlan): void {
  const rows = plan.rotations.map((rotation) => {
    const { id, validFrom, handoverTime, createdAt, updatedAt, ...cycle } = rotation;
    return { id, planId: plan.id, validFrom, handoverTime, cycle, createdAt, updatedAt };
  });
  insertRows(transaction, rotationsTable, rows);
}

function insertHolidays(transaction: Database, planId: string, holidays: StoredHoliday[]): void {
  insertRows(
    transaction,
    holidaysTable,
    holidays.map(({ id, kind, name }, sortIndex) => ({ id, planId, sortIndex, kind, name })),
  );
  insertRows(
    transaction,
    holidayRulesTable,
    holidays.flatMap(({ id: holidayId, rules }) =>
      rules.map((rule, sortIndex) => ({ ...rule, holidayId, sortIndex })),
    ),
  );
  insertRows(
    transaction,
    holidayPeriodsTable,
    holidays.flatMap(({ id: holidayId, periods }) =>
      periods.map((period, sortIndex) => ({ ...period, holidayId, sortIndex })),
    ),
  );
}
