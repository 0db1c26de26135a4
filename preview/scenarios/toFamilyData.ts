import type { LocalDate } from '../../src/domain/dates/types';
import type { FamilyData } from '../../src/domain/family/FamilyData';
import { DEFAULT_PARENT_COLORS } from '../../src/domain/family/parentPalette';
import type { ParentSlot } from '../../src/domain/family/parentSlot';
import { createStored } from '../../src/domain/family/stored';
import { DEFAULT_PREFERENCES, type Parent, type WriteContext } from '../../src/domain/family/types';
import { createPlan } from '../../src/domain/schedule/createPlan';
import type { StoredPlan } from '../../src/domain/schedule/storedTypes';
import type { Plan } from '../../src/domain/schedule/types';
import { toFixedTimestamp } from '../services/toFixedTimestamp';
import { SCENARIO_TODAY, type Scenario } from './builders';

/** The listed holidays keep their order, and the missing built-in ones follow them. */
export function toStoredPlan(plan: Partial<Plan>, context: WriteContext): StoredPlan {
  const { rotations = [], holidays = [], visitRules = [] } = plan;
  const emptyPlan = createPlan(null, context);
  const listedHolidays = holidays.map((holiday) => ({
    ...holiday,
    id: context.createId(),
    rules: holiday.rules.map((rule) => createStored(rule, context)),
    periods: holiday.periods.map((period) => createStored(period, context)),
  }));
  const missingHolidays = emptyPlan.holidays.filter(({ kind }) =>
    holidays.every((holiday) => holiday.kind !== kind),
  );
  return {
    ...emptyPlan,
    rotations: rotations.map((rotation) => createStored(rotation, context)),
    holidays: [...listedHolidays, ...missingHolidays],
    visitRules: visitRules.map((visitRule) => createStored(visitRule, context)),
  };
}

export function toFamilyData(scenario: Scenario): FamilyData {
  let idCount = 0;

  /** A record is created on its own date, or today if that date is in the future. */
  function createContext(date: LocalDate): WriteContext {
    return {
      timestamp: toFixedTimestamp(date < SCENARIO_TODAY ? date : SCENARIO_TODAY),
      createId: () => `scenario-${String(++idCount).padStart(6, '0')}`,
    };
  }

  function createParent(slot: ParentSlot): Parent {
    const name = scenario.parentNames[slot];
    return { id: `parent-${slot}`, slot, name, color: DEFAULT_PARENT_COLORS[slot] };
  }

  const context = createContext(scenario.createdDate);
  const sharedPlan = toStoredPlan(scenario, context);
  const children = scenario.children.map((child, index) => ({
    ...child,
    id: `child-${index + 1}`,
    plan: child.ownPlan ? toStoredPlan(child.ownPlan, context) : sharedPlan,
  }));

  return {
    parents: { A: createParent('A'), B: createParent('B') },
    children: children.map(({ id, name, birthDate = null, plan }) => ({
      id,
      name,
      birthDate,
      planId: plan.id,
      createdAt: context.timestamp,
    })),
    plans: [...new Set(children.map(({ plan }) => plan))],
    deviations: children.flatMap(({ id: childId, deviations = [] }) =>
      deviations.map((deviation) =>
        createStored({ ...deviation, childId }, createContext(deviation.startDate)),
      ),
    ),
    notes: children.flatMap(({ id: childId, notes = [] }) =>
      notes.map((note) => createStored({ ...note, childId }, createContext(note.date))),
    ),
    preferences: { ...DEFAULT_PREFERENCES, ...scenario.preferences },
  };
}
