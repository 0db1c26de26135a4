import type { FamilyData } from '../../domain/family/FamilyData';
import type { StoredDeviation, StoredPlan } from '../../domain/schedule/storedTypes';
import type { RuleCode } from './BackupError';

/** `path` leads from `FamilyData` to the record that breaks the rule. */
export type Violation = { path: readonly PropertyKey[]; code: RuleCode };

type RowLocation = { id: string; path: PropertyKey[] };

/** The first broken rule among those that span records, or null. */
export function findCrossRowViolation(data: FamilyData): Violation | null {
  return findDuplicateId(data) ?? findBrokenReference(data) ?? findOverlap(data.deviations);
}

function locateRows(rows: { id: string }[], ...listPath: PropertyKey[]): RowLocation[] {
  return rows.map(({ id }, index) => ({ id, path: [...listPath, index] }));
}

/** The rows of each database table, across all plans. */
function locatePlanTables(plans: StoredPlan[]): RowLocation[][] {
  const locateInPlans = (key: 'rotations' | 'holidays' | 'visitRules'): RowLocation[] =>
    plans.flatMap((plan, planIndex) => locateRows(plan[key], 'plans', planIndex, key));
  const locateInHolidays = (key: 'rules' | 'periods'): RowLocation[] =>
    plans.flatMap((plan, planIndex) =>
      plan.holidays.flatMap((holiday, holidayIndex) =>
        locateRows(holiday[key], 'plans', planIndex, 'holidays', holidayIndex, key),
      ),
    );
  return [
    locateRows(plans, 'plans'),
    locateInPlans('rotations'),
    locateInPlans('holidays'),
    locateInPlans('visitRules'),
    locateInHolidays('rules'),
    locateInHolidays('periods'),
  ];
}

function findDuplicateId(data: FamilyData): Violation | null {
  const tables = [
    Object.values(data.parents).map(({ id }) => ({ id, path: ['parents'] })),
    locateRows(data.children, 'children'),
    ...locatePlanTables(data.plans),
    locateRows(data.deviations, 'deviations'),
    locateRows(data.notes, 'notes'),
  ];
  for (const rows of tables) {
    const seenIds = new Set<string>();
    for (const { id, path } of rows) {
      if (seenIds.has(id)) return { path, code: 'duplicateId' };
      seenIds.add(id);
    }
  }
  return null;
}

function findBrokenReference(data: FamilyData): Violation | null {
  const planIds = new Set(data.plans.map((plan) => plan.id));
  const childIndex = data.children.findIndex((child) => !planIds.has(child.planId));
  if (childIndex >= 0) return { path: ['children', childIndex], code: 'unknownPlan' };

  const childIds = new Set(data.children.map((child) => child.id));
  for (const key of ['deviations', 'notes'] as const) {
    const index = data[key].findIndex((record) => !childIds.has(record.childId));
    if (index >= 0) return { path: [key, index], code: 'unknownChild' };
  }

  const { selectedChildId } = data.preferences;
  if (selectedChildId !== null && !childIds.has(selectedChildId)) {
    return { path: ['preferences'], code: 'unknownChild' };
  }

  const usedPlanIds = new Set(data.children.map((child) => child.planId));
  const planIndex = data.plans.findIndex((plan) => !usedPlanIds.has(plan.id));
  return planIndex >= 0 ? { path: ['plans', planIndex], code: 'unusedPlan' } : null;
}

function compareStartDates(first: StoredDeviation, second: StoredDeviation): number {
  if (first.startDate === second.startDate) return 0;
  return first.startDate < second.startDate ? -1 : 1;
}

function findOverlap(deviations: StoredDeviation[]): Violation | null {
  const previousByChildId = new Map<string, StoredDeviation>();
  for (const deviation of [...deviations].sort(compareStartDates)) {
    const previous = previousByChildId.get(deviation.childId);
    if (previous && previous.endDate >= deviation.startDate) {
      return { path: ['deviations', deviations.indexOf(deviation)], code: 'deviationOverlap' };
    }
    previousByChildId.set(deviation.childId, deviation);
  }
  return null;
}
