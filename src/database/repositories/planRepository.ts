import { eq } from 'drizzle-orm';
import type {
  StoredHoliday,
  StoredPlan,
  StoredRotation,
  StoredVisitRule,
} from '../../domain/schedule/storedTypes';
import type { Database } from '../Database';
import { runRecordedWrite } from '../runRecordedWrite';
import {
  holidayPeriodsTable,
  holidayRulesTable,
  holidaysTable,
  plansTable,
  rotationsTable,
  visitRulesTable,
} from '../schema/planTables';
import { writePlanRows } from '../writePlanRows';

export function getPlan(database: Database, planId: string): StoredPlan {
  const plan = database.select().from(plansTable).where(eq(plansTable.id, planId)).get();
  if (!plan) throw new Error(`no plan has planId ${planId}`);
  return {
    ...plan,
    rotations: listRotations(database, planId),
    holidays: listHolidays(database, planId),
    visitRules: listVisitRules(database, planId),
  };
}

/** Replaces every row of the plan, keeping the ids, timestamps and order in `plan`. */
export function savePlan(database: Database, plan: StoredPlan): void {
  runRecordedWrite(database, (transaction) => writePlanRows(transaction, plan));
}

function listRotations(database: Database, planId: string): StoredRotation[] {
  return database
    .select()
    .from(rotationsTable)
    .where(eq(rotationsTable.planId, planId))
    .orderBy(rotationsTable.validFrom)
    .all()
    .map(({ planId, cycle, ...rotation }) => ({ ...cycle, ...rotation }));
}

function listVisitRules(database: Database, planId: string): StoredVisitRule[] {
  return database
    .select()
    .from(visitRulesTable)
    .where(eq(visitRulesTable.planId, planId))
    .orderBy(visitRulesTable.sortIndex)
    .all()
    .map(({ planId, sortIndex, ...rule }) => rule);
}

function listHolidays(database: Database, planId: string): StoredHoliday[] {
  const isInPlan = eq(holidaysTable.planId, planId);
  const holidayRows = database
    .select()
    .from(holidaysTable)
    .where(isInPlan)
    .orderBy(holidaysTable.sortIndex)
    .all();
  const ruleRows = database
    .select({ rule: holidayRulesTable })
    .from(holidayRulesTable)
    .innerJoin(holidaysTable, eq(holidayRulesTable.holidayId, holidaysTable.id))
    .where(isInPlan)
    .orderBy(holidayRulesTable.sortIndex)
    .all();
  const periodRows = database
    .select({ period: holidayPeriodsTable })
    .from(holidayPeriodsTable)
    .innerJoin(holidaysTable, eq(holidayPeriodsTable.holidayId, holidaysTable.id))
    .where(isInPlan)
    .orderBy(holidayPeriodsTable.sortIndex)
    .all();

  const holidaysById = new Map<string, StoredHoliday>(
    holidayRows.map(({ id, kind, name }) => [id, { id, kind, name, rules: [], periods: [] }]),
  );
  for (const row of ruleRows) {
    const { holidayId, sortIndex, ...rule } = row.rule;
    holidaysById.get(holidayId)?.rules.push(rule);
  }
  for (const row of periodRows) {
    const { holidayId, sortIndex, ...period } = row.period;
    holidaysById.get(holidayId)?.periods.push(period);
  }
  return [...holidaysById.values()];
}
