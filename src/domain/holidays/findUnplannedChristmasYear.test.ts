import { createHoliday, createWeekRule } from '../../../preview/scenarios/builders';
import { findUnplannedChristmasYear } from './findUnplannedChristmasYear';

const period = {
  year: 2027,
  startDate: '2027-12-20',
  endDate: '2027-12-26',
  firstParent: 'A',
  splitDate: null,
};

test.each([
  ['nothing', [], [], '2027-03-10', 2027],
  ['a rule', [createWeekRule(51, 52, 'A')], [], '2027-03-10', null],
  ['an ended rule', [createWeekRule(51, 52, 'A', { lastYear: 2026 })], [], '2027-03-10', 2027],
  ['dates for 2027', [], [period], '2027-12-26', null],
  ['dates for 2027', [], [period], '2027-12-27', 2028],
])('a Christmas with %s (%#)', (_description, rules, periods, today, expectedYear) => {
  const christmas = createHoliday('christmas', rules, periods);
  expect(findUnplannedChristmasYear(christmas, today)).toBe(expectedYear);
});
