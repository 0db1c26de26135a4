import { SUNDAY } from '../dates/weeks';
import type { HolidayDateRule } from '../schedule/types';
import {
  createEasterRule,
  createFixedDatesRule,
  createNthWeekdayRule,
  LAST_ORDINAL,
} from './dateRules';

type RegionalRule = { regionCodes: string[]; dateRule: HolidayDateRule };

export const ASCENSION_RULE = createEasterRule([39, 39]);

const MOTHERS_DAY_RULES: RegionalRule[] = [
  { regionCodes: ['NO'], dateRule: createNthWeekdayRule(2, SUNDAY, 2) },
  { regionCodes: ['GB', 'IE'], dateRule: createEasterRule([-21, -21]) },
  { regionCodes: ['ES', 'PT', 'HU', 'LT'], dateRule: createNthWeekdayRule(1, SUNDAY, 5) },
  { regionCodes: ['SE', 'FR'], dateRule: createNthWeekdayRule(LAST_ORDINAL, SUNDAY, 5) },
  { regionCodes: ['MX'], dateRule: createFixedDatesRule('05-10') },
  { regionCodes: ['PL'], dateRule: createFixedDatesRule('05-26') },
];

const FATHERS_DAY_RULES: RegionalRule[] = [
  { regionCodes: ['NO', 'SE', 'FI', 'IS', 'EE'], dateRule: createNthWeekdayRule(2, SUNDAY, 11) },
  { regionCodes: ['AU', 'NZ'], dateRule: createNthWeekdayRule(1, SUNDAY, 9) },
  { regionCodes: ['CH', 'LT'], dateRule: createNthWeekdayRule(1, SUNDAY, 6) },
  { regionCodes: ['AT', 'BE'], dateRule: createNthWeekdayRule(2, SUNDAY, 6) },
  { regionCodes: ['BR'], dateRule: createNthWeekdayRule(2, SUNDAY, 8) },
  { regionCodes: ['ES', 'IT', 'PT'], dateRule: createFixedDatesRule('03-19') },
  { regionCodes: ['DK'], dateRule: createFixedDatesRule('06-05') },
  { regionCodes: ['PL'], dateRule: createFixedDatesRule('06-23') },
  { regionCodes: ['DE'], dateRule: ASCENSION_RULE },
];

function findRule(rules: RegionalRule[], regionCode: string): HolidayDateRule | undefined {
  return rules.find(({ regionCodes }) => regionCodes.includes(regionCode))?.dateRule;
}

/** An unlisted region gets the second Sunday of May, the most widespread date. */
export function getMothersDayRule(regionCode: string): HolidayDateRule {
  return findRule(MOTHERS_DAY_RULES, regionCode) ?? createNthWeekdayRule(2, SUNDAY, 5);
}

/** An unlisted region gets the third Sunday of June, the most widespread date. */
export function getFathersDayRule(regionCode: string): HolidayDateRule {
  return findRule(FATHERS_DAY_RULES, regionCode) ?? createNthWeekdayRule(3, SUNDAY, 6);
}
