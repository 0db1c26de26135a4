import { danish, equalTime, norwegian, texas, utah } from './agreements';
import { createScenario, SCENARIO_TODAY, type Scenario } from './builders';
import { full } from './full';
import { renameFamily, SPECIAL_NAMES } from './names';
import { typical } from './typical';

/** `empty` has no database file, so the app starts in setup. */
const SCENARIOS = {
  empty: null,
  minimal: createScenario(),
  afterSetup: createScenario({ createdDate: SCENARIO_TODAY, preferences: {} }),
  noRotation: createScenario({ rotations: [] }),
  noChild: createScenario({ children: [] }),
  newerDatabase: createScenario({ schemaVersion: 9999 }),
  typical,
  full,
  specialNames: renameFamily(typical, SPECIAL_NAMES),
  norwegian,
  danish,
  texas,
  utah,
  equalTime,
} satisfies Record<string, Scenario | null>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export function getScenario(scenario: ScenarioName | Scenario): Scenario | null {
  return typeof scenario === 'string' ? SCENARIOS[scenario] : scenario;
}
