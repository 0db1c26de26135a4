import { createCustomHoliday, createHolidayRule } from '../../../preview/scenarios/builders';
import { listHolidayOccurrences } from '../schedule/listHolidayOccurrences';
import { createFixedDatesRule } from './dateRules';
import { listEffectiveParts } from './listEffectiveParts';

const firstRule = createHolidayRule(createFixedDatesRule('07-01', '07-10'), 'A');

function listPartsAfterFirstRule(startMonthDay, endMonthDay, overrides = {}) {
  const rule = createHolidayRule(createFixedDatesRule(startMonthDay, endMonthDay), 'B', overrides);
  const holiday = createCustomHoliday('Break', [firstRule, rule]);
  return listEffectiveParts(listHolidayOccurrences(holiday, 2027, [])).slice(1);
}

test.each([
  ['07-05', '2027-07-11'],
  ['07-10', '2027-07-11'],
  ['07-12', '2027-07-12'],
])('a second block from %s starts on %s', (startMonthDay, expectedDate) => {
  expect(listPartsAfterFirstRule(startMonthDay, '07-20')).toEqual([
    { parent: 'B', startDate: expectedDate, endDate: '2027-07-20', visitTimes: null },
  ]);
});

test('omits a block that an earlier block covers', () => {
  expect(listPartsAfterFirstRule('07-05', '07-10')).toEqual([]);
});

test('keeps a daytime part inside an earlier block', () => {
  const visitTimes = { startTime: '09:00', endTime: '15:00' };
  expect(listPartsAfterFirstRule('07-05', '07-05', { visitTimes })).toEqual([
    { parent: 'B', startDate: '2027-07-05', endDate: '2027-07-05', visitTimes },
  ]);
});
