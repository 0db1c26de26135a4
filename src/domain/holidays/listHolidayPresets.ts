import { MONDAY, SUNDAY, THURSDAY } from '../dates/weeks';
import type { ParentSlot } from '../family/parentSlot';
import type { HolidayTerms } from '../plan/holidayRuleEdits';
import type { HolidayDateRule } from '../schedule/types';
import {
  createEasterRule,
  createFixedDatesRule,
  createNthWeekdayRule,
  LAST_ORDINAL,
} from './dateRules';
import { createTerms, DEFAULT_VISIT_TIMES } from './defaultTerms';
import { ASCENSION_RULE, getFathersDayRule, getMothersDayRule } from './parentDays';

export type HolidayPresetId =
  | 'newYear'
  | 'mothersDay'
  | 'fathersDay'
  | 'mothersDayWeekend'
  | 'fathersDayWeekend'
  | 'thanksgiving'
  | 'springBreak'
  | 'independenceDay'
  | 'martinLutherKingDay'
  | 'presidentsDay'
  | 'memorialDay'
  | 'laborDay'
  | 'columbusDay'
  | 'constitutionDay'
  | 'ascension'
  | 'whitsun';

export type HolidayPreset = { id: HolidayPresetId; terms: HolidayTerms; isRegional: boolean };

const ASCENSION_AND_WHITSUN_REGIONS = [
  'NO',
  'DK',
  'SE',
  'FI',
  'IS',
  'DE',
  'AT',
  'CH',
  'NL',
  'BE',
  'FR',
];

/** Sunday night goes to the parent who had Saturday night. */
function createLongWeekendTerms(ordinal: number, month: number): HolidayTerms {
  const dateRule = createNthWeekdayRule(ordinal, MONDAY, month, [-1, -1]);
  return { ...createTerms(dateRule), assignment: 'previous_night' };
}

function createParentDayTerms(dateRule: HolidayDateRule, assignment: ParentSlot): HolidayTerms {
  return { dateRule, assignment, split: null, visitTimes: DEFAULT_VISIT_TIMES };
}

/** The Friday and Saturday night before the `ordinal` Sunday of `month`. */
function createParentWeekendTerms(
  ordinal: number,
  month: number,
  assignment: ParentSlot,
): HolidayTerms {
  return { ...createTerms(createNthWeekdayRule(ordinal, SUNDAY, month, [-2, -1])), assignment };
}

function getThanksgivingRule(regionCode: string): HolidayDateRule {
  if (regionCode === 'CA') return createNthWeekdayRule(2, MONDAY, 10, [-3, -1]);
  return createNthWeekdayRule(4, THURSDAY, 11, [-1, 2]);
}

/** Every preset, with the dates of `regionCode`. `isRegional` marks those that it observes. */
export function listHolidayPresets(regionCode: string | null): HolidayPreset[] {
  const region = regionCode ?? '';

  function createPreset(
    id: HolidayPresetId,
    terms: HolidayTerms,
    regionCodes = [region],
  ): HolidayPreset {
    return { id, terms, isRegional: regionCodes.includes(region) };
  }

  return [
    createPreset('newYear', createTerms(createFixedDatesRule('12-31'))),
    createPreset('mothersDay', createParentDayTerms(getMothersDayRule(region), 'A')),
    createPreset('fathersDay', createParentDayTerms(getFathersDayRule(region), 'B')),
    createPreset('mothersDayWeekend', createParentWeekendTerms(2, 5, 'A'), ['US', 'CA']),
    createPreset('fathersDayWeekend', createParentWeekendTerms(3, 6, 'B'), ['US', 'CA']),
    createPreset('constitutionDay', createTerms(createFixedDatesRule('05-17')), ['NO']),
    createPreset('ascension', createTerms(ASCENSION_RULE), ASCENSION_AND_WHITSUN_REGIONS),
    createPreset('whitsun', createTerms(createEasterRule([47, 49])), ASCENSION_AND_WHITSUN_REGIONS),
    createPreset('thanksgiving', createTerms(getThanksgivingRule(region)), ['US', 'CA']),
    createPreset('springBreak', createTerms(createNthWeekdayRule(2, MONDAY, 3, [-3, 5])), [
      'US',
      'CA',
    ]),
    createPreset('independenceDay', createTerms(createFixedDatesRule('07-04')), ['US']),
    createPreset('martinLutherKingDay', createLongWeekendTerms(3, 1), ['US']),
    createPreset('presidentsDay', createLongWeekendTerms(3, 2), ['US']),
    createPreset('memorialDay', createLongWeekendTerms(LAST_ORDINAL, 5), ['US']),
    createPreset('laborDay', createLongWeekendTerms(1, 9), ['US', 'CA']),
    createPreset('columbusDay', createLongWeekendTerms(2, 10), ['US']),
  ];
}
