import { type } from 'arktype';
import { holidayRuleSchema } from '../validation/holidayRuleSchema';
import { getExampleRange } from './fitDateRule';
import { listHolidayPresets } from './listHolidayPresets';

test.each([
  ['US', 'mothersDay', '2026-05-10', '2026-05-10'],
  ['NO', 'mothersDay', '2026-02-08', '2026-02-08'],
  ['GB', 'mothersDay', '2026-03-15', '2026-03-15'],
  ['SE', 'mothersDay', '2026-05-31', '2026-05-31'],
  [null, 'mothersDay', '2026-05-10', '2026-05-10'],
  ['US', 'fathersDay', '2026-06-21', '2026-06-21'],
  ['NO', 'fathersDay', '2026-11-08', '2026-11-08'],
  ['DK', 'fathersDay', '2026-06-05', '2026-06-05'],
  ['NZ', 'fathersDay', '2026-09-06', '2026-09-06'],
  ['BR', 'fathersDay', '2026-08-09', '2026-08-09'],
  ['US', 'mothersDayWeekend', '2026-05-08', '2026-05-09'],
  ['US', 'fathersDayWeekend', '2026-06-19', '2026-06-20'],
  ['US', 'thanksgiving', '2026-11-25', '2026-11-28'],
  ['CA', 'thanksgiving', '2026-10-09', '2026-10-11'],
  ['US', 'martinLutherKingDay', '2026-01-18', '2026-01-18'],
  ['US', 'memorialDay', '2026-05-24', '2026-05-24'],
  ['US', 'laborDay', '2026-09-06', '2026-09-06'],
  ['NO', 'ascension', '2026-05-14', '2026-05-14'],
  ['NO', 'whitsun', '2026-05-22', '2026-05-24'],
])('in region %s, %s of 2026 runs from %s to %s', (regionCode, presetId, startDate, endDate) => {
  const preset = listHolidayPresets(regionCode).find(({ id }) => id === presetId);
  expect(getExampleRange(preset.terms.dateRule, 2026)).toEqual({ startDate, endDate });
});

test('marks the presets that Norway observes', () => {
  const regional = listHolidayPresets('NO').filter(({ isRegional }) => isRegional);
  expect(regional.map(({ id }) => id)).toEqual([
    'newYear',
    'mothersDay',
    'fathersDay',
    'constitutionDay',
    'ascension',
    'whitsun',
  ]);
});

test.each(listHolidayPresets('US'))('$id is a valid rule', ({ terms }) => {
  const result = holidayRuleSchema({ ...terms, firstYear: null, lastYear: null });
  expect(result).not.toBeInstanceOf(type.errors);
});
