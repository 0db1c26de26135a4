import { createHoliday, createWeekRule } from '../../../preview/scenarios/builders';
import {
  createContextOn,
  createWinterPlan,
  listWinterVersions,
} from '../../../test/support/planFixtures';
import {
  getSwitchOffYear,
  isHolidayOn,
  switchHolidayOff,
  switchHolidayOn,
} from './holidaySwitchEdits';

const TODAY = '2027-03-10';
const context = createContextOn(TODAY);

test('a holiday is on while one of its rules has no end', () => {
  const rules = [
    createWeekRule(8, 8, 'A', { lastYear: 2025 }),
    createWeekRule(8, 8, 'B', { firstYear: 2026 }),
  ];
  expect(isHolidayOn(createHoliday('winter', rules))).toBe(true);
});

test.each([
  [2026, 2027],
  [2027, 2028],
])(
  'with week 8 until %i and week 20 to come, a holiday is off from %i',
  (lastYear, expectedYear) => {
    const rules = [createWeekRule(8, 8, 'A', { lastYear }), createWeekRule(20, 20, 'B')];
    expect(getSwitchOffYear(createHoliday('winter', rules), TODAY)).toBe(expectedYear);
  },
);

describe('switchHolidayOff', () => {
  test('ends a rule with its last occurrence that has begun', () => {
    const plan = switchHolidayOff(createWinterPlan([createWeekRule(8, 8, 'A')]), 'winter', context);
    expect(listWinterVersions(plan)).toEqual([[null, 2027, 'A']]);
  });

  test('reports the holiday as off', () => {
    const plan = switchHolidayOff(createWinterPlan([createWeekRule(8, 8, 'A')]), 'winter', context);
    expect(isHolidayOn(plan.holidays[0])).toBe(false);
  });

  test('keeps the later blocks of a holiday that is under way', () => {
    const plan = createWinterPlan([createWeekRule(10, 10, 'A'), createWeekRule(11, 11, 'B')]);
    expect(listWinterVersions(switchHolidayOff(plan, 'winter', context))).toEqual([
      [null, 2027, 'A'],
      [null, 2027, 'B'],
    ]);
  });

  test('removes a version that has not begun', () => {
    const plan = createWinterPlan([
      createWeekRule(8, 8, 'A', { lastYear: 2029 }),
      createWeekRule(8, 8, 'B', { firstYear: 2030 }),
    ]);
    expect(listWinterVersions(switchHolidayOff(plan, 'winter', context))).toEqual([
      [null, 2027, 'A'],
    ]);
  });

  test('removes the rules of a plan created today', () => {
    const plan = createWinterPlan([createWeekRule(8, 8, 'A')], TODAY);
    expect(listWinterVersions(switchHolidayOff(plan, 'winter', context))).toEqual([]);
  });
});

describe('switchHolidayOn', () => {
  test('returns the same plan for a holiday that is on', () => {
    const plan = createWinterPlan([createWeekRule(8, 8, 'A')]);
    expect(switchHolidayOn(plan, 'winter', context)).toBe(plan);
  });

  test.each([2027, 2029])('continues a rule until %i, which has missed no year', (lastYear) => {
    const plan = createWinterPlan([createWeekRule(8, 8, 'A', { lastYear })]);
    expect(listWinterVersions(switchHolidayOn(plan, 'winter', context))).toEqual([
      [null, null, 'A'],
    ]);
  });

  test('restores only the last rule, leaving out the years that it missed', () => {
    const plan = createWinterPlan([
      createWeekRule(8, 8, 'A', { lastYear: 2022 }),
      createWeekRule(8, 8, 'B', { firstYear: 2023, lastYear: 2025 }),
    ]);
    expect(listWinterVersions(switchHolidayOn(plan, 'winter', context))).toEqual([
      [null, 2022, 'A'],
      [2023, 2025, 'B'],
      [2028, null, 'B'],
    ]);
  });
});
