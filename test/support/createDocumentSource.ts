import { SCENARIO_TODAY, type Scenario } from '../../preview/scenarios/builders';
import { toFamilyData } from '../../preview/scenarios/toFamilyData';
import type { LocaleTag } from '../../preview/services/deviceLocales';
import { toFixedTimestamp } from '../../preview/services/toFixedTimestamp';
import type { DocumentSource } from '../../src/documents/types';
import { createTestLocalization } from './createTestLocalization';

/** The source of the documents of the scenario's first child, created on `SCENARIO_TODAY`. */
export function createDocumentSource(
  scenario: Scenario,
  localeTag: LocaleTag = 'en-GB',
): DocumentSource {
  const { parents, children, plans, deviations } = toFamilyData(scenario);
  const [child] = children;
  const [plan] = plans;
  if (!child || !plan) throw new Error('scenario has no child');

  return {
    child,
    parents,
    plan,
    deviations: deviations.filter((deviation) => deviation.childId === child.id),
    localization: createTestLocalization(localeTag),
    createdAt: toFixedTimestamp(SCENARIO_TODAY),
  };
}
