import { type } from 'arktype';
import { holidayRuleSchema } from '../validation/holidayRuleSchema';
import { getExampleRange } from './fitDateRule';
import { listHolidayPresets } from './listHolidayPresets';

test.each([
  ['US', 'mothersDay', '2026-05-10', '2026-05-10'],
  ['NO', 'mothersDay', '2026-02-08', '2026-02-08'],
  [null, 'mothersDay', '2026-05-10', '2026-05-10'],
  ['US', 'fathersDay', '2026-06-21', '2026-06-21'],
  ['NO', 'fathersDay', '2026-11-08', '2026-11-08'],
  ['US', 'mothersDayWeekend', '2026-05-08', '2026-05-09'],
  ['US', 'fathersDayWeekend', '2026-06-19', '2026-06-20'],
  ['US', 'thanksgiving', '2026-11-25', '2026-11-28'],
  ['CA', 'thanksgiving', '2026-10-09', '2026-10-11'],
  ['US', 'martinLutherKingDay', '2026-01-18', '2026-01-18'],
  ['US', 'memorialDay', '2026-05-24', '2026-05-24'],
  ['US', 'laborDay', '2026-09-06', '2026-09-06'],
  ['US', 'presidentsDay', '2026-02-15', '2026-02-15'],
  ['US', 'columbusDay', '2026-10-11', '2026-10-11'],
  ['US', 'springBreak', '2026-03-06', '2026-03-14'],
  ['US', 'independenceDay', '2026-07-04', '2026-07-04'],
  ['NO', 'ascension', '2026-05-14', '2026-05-14'],
  ['NO', 'whitsun', '2026-05-22', '2026-05-24'],
])('in region %s, %s of 2026 runs from %s to %s', (regionCode, presetId, startDate, endDate) => {
  const preset = listHolidayPresets(regionCode).find(({ id }) => id === presetId);
  expect(getExampleRange(preset.terms.dateRule, 2026)).toEqual({ startDate, endDate });
});

const COMMON_IDS = ['newYear', 'mothersDay', 'fathersDay'];
const NORTH_AMERICAN_IDS = [
  ...COMMON_IDS,
  'mothersDayWeekend',
  'fathersDayWeekend',
  'thanksgiving',
  'springBreak',
];

function listRegionalIds(regionCode) {
  return listHolidayPresets(regionCode)
    .filter(({ isRegional }) => isRegional)
    .map(({ id }) => id);
}

test.each([
  ['NO', [...COMMON_IDS, 'constitutionDay', 'ascension', 'whitsun']],
  ['CA', [...NORTH_AMERICAN_IDS, 'laborDay']],
  [
    'US',
    [
      ...NORTH_AMERICAN_IDS,
      'independenceDay',
      'martinLutherKingDay',
      'presidentsDay',
      'memorialDay',
      'laborDay',
      'columbusDay',
    ],
  ],
])('marks the presets that region %s observes', (regionCode, expectedIds) => {
  expect(listRegionalIds(regionCode)).toEqual(expectedIds);
});

test.each(['DK', 'SE', 'FI', 'IS', 'DE', 'AT', 'CH', 'NL', 'BE', 'FR'])(
  'marks Ascension and Whitsun for region %s',
  (regionCode) => {
    expect(listRegionalIds(regionCode)).toEqual([...COMMON_IDS, 'ascension', 'whitsun']);
  },
);

test.each(listHolidayPresets('US'))('$id is a valid rule', ({ terms }) => {
  const result = holidayRuleSchema({ ...terms, firstYear: null, lastYear: null });
  expect(result).not.toBeInstanceOf(type.errors);
});
