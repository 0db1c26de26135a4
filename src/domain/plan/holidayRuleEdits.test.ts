import * as fc from 'fast-check';
import {
  createHoliday,
  createHolidayRule,
  createWeekRule,
} from '../../../preview/scenarios/builders';
import { createHolidayPlan } from '../../../test/support/createHolidayPlan';
import { createContextOn } from '../../../test/support/planFixtures';
import { addDays } from '../dates/localDate';
import {
  createEasterRule,
  createFixedDatesRule,
  createNthWeekdayRule,
  createWeeksRule,
} from '../holidays/dateRules';
import { resolveDays } from '../schedule/resolveDays';
import { applyHolidayRuleEdit, getHolidayTerms, removeHolidayRule } from './holidayRuleEdits';
import { getDefaultFirstYear, getFirstUnstartedYear } from './holidayRuleYears';
import { isHolidayOn, switchHolidayOff, switchHolidayOn } from './holidaySwitchEdits';

const TODAY = '2027-03-10';
const context = createContextOn(TODAY);

function createPlanWith(rules, createdDate) {
  return createHolidayPlan([createHoliday('winter', rules)], createdDate);
}

function listVersions(plan) {
  return plan.holidays[0].rules.map((rule) => [rule.firstYear, rule.lastYear, rule.assignment]);
}

function editRule(plan, ruleIndex, assignment, appliesFrom) {
  const rule = plan.holidays[0].rules[ruleIndex];
  const terms = { ...getHolidayTerms(rule), assignment };
  const edit = { holidayId: 'winter', ruleId: rule.id, terms, appliesFrom };
  return applyHolidayRuleEdit(plan, edit, context);
}

describe('getFirstUnstartedYear', () => {
  test.each([
    ['2027-02-21', createWeeksRule(8, 8), 2027],
    ['2027-02-22', createWeeksRule(8, 8), 2028],
    ['2027-01-01', createFixedDatesRule('12-20', '01-02'), 2027],
    ['2025-12-30', createWeeksRule(1, 1), 2027],
    ['2027-01-05', createNthWeekdayRule(4, 1, 12, [20, 21]), 2026],
    ['2028-06-01', createWeeksRule(53, 53), 2028],
  ])('on %s for %j is %i', (today, dateRule, expectedYear) => {
    expect(getFirstUnstartedYear([dateRule], today)).toBe(expectedYear);
  });
});

describe('getDefaultFirstYear', () => {
  test.each([
    ['has begun this year', createWeekRule(8, 8, 'A'), 20, 2028],
    ['is still to come this year', createWeekRule(20, 20, 'A'), 21, 2027],
    ['moves to a week that has begun', createWeekRule(20, 20, 'A'), 8, 2028],
    ['starts in a later year', createWeekRule(8, 8, 'A', { firstYear: 2030 }), 9, 2030],
    ['has ended', createWeekRule(8, 8, 'A', { firstYear: 2022, lastYear: 2025 }), 9, 2022],
  ])('handles a rule that %s', (_description, rule, week, expectedYear) => {
    const plan = createPlanWith([rule]);
    const opened = plan.holidays[0].rules[0];
    expect(getDefaultFirstYear(plan, opened, createWeeksRule(week, week), TODAY)).toBe(
      expectedYear,
    );
  });

  test('starts an added rule in the first year in which it has not begun', () => {
    expect(getDefaultFirstYear(createPlanWith([]), null, createWeeksRule(8, 8), TODAY)).toBe(2028);
  });

  test('applies a rule added to a plan created today to all dates', () => {
    const plan = createPlanWith([], TODAY);
    expect(getDefaultFirstYear(plan, null, createWeeksRule(8, 8), TODAY)).toBeNull();
  });

  test('keeps the first year of a rule created today', () => {
    const [opened] = createPlanWith([createWeekRule(8, 8, 'A', { firstYear: 2026 })], TODAY)
      .holidays[0].rules;
    expect(getDefaultFirstYear(createPlanWith([]), opened, opened.dateRule, TODAY)).toBe(2026);
  });
});

describe('applyHolidayRuleEdit', () => {
  const twoVersions = createPlanWith([
    createWeekRule(8, 8, 'A', { lastYear: 2029 }),
    createWeekRule(9, 9, 'A', { firstYear: 2030 }),
  ]);

  test('ends the opened rule and starts one that inherits its end', () => {
    expect(listVersions(editRule(twoVersions, 0, 'B', 2028))).toEqual([
      [null, 2027, 'A'],
      [2028, 2029, 'B'],
      [2030, null, 'A'],
    ]);
  });

  test.each([null, 2030])('updates the rule in place when appliesFrom is %s', (appliesFrom) => {
    expect(listVersions(editRule(twoVersions, 1, 'B', appliesFrom))).toEqual([
      [null, 2029, 'A'],
      [2030, null, 'B'],
    ]);
  });

  test('returns the same plan for an unedited rule', () => {
    expect(editRule(twoVersions, 0, 'A', 2028)).toBe(twoVersions);
  });

  test('moves the start of a first version to an earlier year', () => {
    const plan = createPlanWith([createWeekRule(8, 8, 'A', { firstYear: 2028 })]);
    expect(listVersions(editRule(plan, 0, 'A', 2025))).toEqual([[2025, null, 'A']]);
  });

  test.each([
    [0, 2030],
    [1, 2029],
  ])('rejects an edit of version %i from %i, which another version covers', (index, year) => {
    expect(() => editRule(twoVersions, index, 'B', year)).toThrow(`appliesFrom ${year} is outside`);
  });
});

describe('removeHolidayRule', () => {
  test.each([
    [2028, [[2025, 2027, 'A']]],
    [2025, []],
    [null, []],
  ])('from %s leaves %j', (appliesFrom, expectedVersions) => {
    const plan = createPlanWith([createWeekRule(8, 8, 'A', { firstYear: 2025 })]);
    const removal = { holidayId: 'winter', ruleId: plan.holidays[0].rules[0].id, appliesFrom };
    expect(listVersions(removeHolidayRule(plan, removal, context))).toEqual(expectedVersions);
  });

  test.each([
    ['extends the previous version over a deleted one', 2027, 2028, [[null, null, 'A']]],
    ['does not extend a version across years without a rule', 2025, 2028, [[null, 2025, 'A']]],
    [
      'does not extend the previous version when the rule only ends',
      2027,
      2030,
      [
        [null, 2027, 'A'],
        [2028, 2029, 'B'],
      ],
    ],
  ])('%s', (_description, lastYear, appliesFrom, expectedVersions) => {
    const plan = createPlanWith([
      createWeekRule(8, 8, 'A', { lastYear }),
      createWeekRule(8, 8, 'B', { firstYear: 2028 }),
    ]);
    const removal = { holidayId: 'winter', ruleId: plan.holidays[0].rules[1].id, appliesFrom };
    expect(listVersions(removeHolidayRule(plan, removal, context))).toEqual(expectedVersions);
  });
});

describe('switchHolidayOff', () => {
  test('ends a rule with its last occurrence that has begun', () => {
    const plan = switchHolidayOff(createPlanWith([createWeekRule(8, 8, 'A')]), 'winter', context);
    expect(listVersions(plan)).toEqual([[null, 2027, 'A']]);
  });

  test('reports the holiday as off', () => {
    const plan = switchHolidayOff(createPlanWith([createWeekRule(8, 8, 'A')]), 'winter', context);
    expect(isHolidayOn(plan.holidays[0])).toBe(false);
  });

  test('keeps the later blocks of a holiday that is under way', () => {
    const plan = createPlanWith([createWeekRule(10, 10, 'A'), createWeekRule(11, 11, 'B')]);
    expect(listVersions(switchHolidayOff(plan, 'winter', context))).toEqual([
      [null, 2027, 'A'],
      [null, 2027, 'B'],
    ]);
  });

  test('removes a version that has not begun', () => {
    const plan = createPlanWith([
      createWeekRule(8, 8, 'A', { lastYear: 2029 }),
      createWeekRule(8, 8, 'B', { firstYear: 2030 }),
    ]);
    expect(listVersions(switchHolidayOff(plan, 'winter', context))).toEqual([[null, 2027, 'A']]);
  });

  test('removes the rules of a plan created today', () => {
    const plan = createPlanWith([createWeekRule(8, 8, 'A')], TODAY);
    expect(listVersions(switchHolidayOff(plan, 'winter', context))).toEqual([]);
  });
});

describe('switchHolidayOn', () => {
  test('continues a rule that has missed no year', () => {
    const plan = createPlanWith([createWeekRule(8, 8, 'A', { lastYear: 2027 })]);
    expect(listVersions(switchHolidayOn(plan, 'winter', context))).toEqual([[null, null, 'A']]);
  });

  test('restores only the last rule, leaving out the years that it missed', () => {
    const plan = createPlanWith([
      createWeekRule(8, 8, 'A', { lastYear: 2022 }),
      createWeekRule(8, 8, 'B', { firstYear: 2023, lastYear: 2025 }),
    ]);
    expect(listVersions(switchHolidayOn(plan, 'winter', context))).toEqual([
      [null, 2022, 'A'],
      [2023, 2025, 'B'],
      [2028, null, 'B'],
    ]);
  });
});

describe('an edit under the default first year', () => {
  const createSortedPair = (min, max) =>
    fc
      .tuple(fc.integer({ min, max }), fc.integer({ min, max }))
      .map((pair) => pair.sort((first, second) => first - second));
  const offsets = createSortedPair(-70, 70);
  const getMonthDayAt = (dayIndex) => addDays('2024-01-01', dayIndex % 366).slice(5);
  const dateRules = fc.oneof(
    createSortedPair(1, 53).map(([startWeek, endWeek]) => createWeeksRule(startWeek, endWeek)),
    offsets.map(createEasterRule),
    fc
      .tuple(fc.nat(365), fc.nat(182))
      .map(([index, length]) =>
        createFixedDatesRule(getMonthDayAt(index), getMonthDayAt(index + length)),
      ),
    fc
      .tuple(
        fc.constantFrom(1, 4, -1),
        fc.integer({ min: 1, max: 7 }),
        fc.constantFrom(1, 6, 12),
        offsets,
      )
      .map((values) => createNthWeekdayRule(...values)),
  );
  const rules = fc
    .tuple(
      dateRules,
      fc.constantFrom('A', 'B', 'alternate_even_A', 'previous_night'),
      fc.constantFrom(
        {},
        { split: { type: 'half' } },
        { visitTimes: { startTime: '09:00', endTime: '19:00' } },
      ),
      fc.constantFrom(null, 2026, 2027, 2028),
    )
    .map(([dateRule, assignment, fields, firstYear]) =>
      createHolidayRule(dateRule, assignment, { ...fields, firstYear }),
    );
  const dates = fc.nat(730).map((dayCount) => addDays('2026-01-01', dayCount));

  function applyDefaultEdit(plan, opened, rule, today) {
    const appliesFrom = getDefaultFirstYear(plan, opened, rule.dateRule, today);
    const terms = getHolidayTerms(rule);
    const edit = { holidayId: 'winter', ruleId: opened?.id ?? null, terms, appliesFrom };
    return applyHolidayRuleEdit(plan, edit, createContextOn(today));
  }

  function listPastDays(plan, today) {
    const days = resolveDays(plan, [], { startDate: '2025-01-01', endDate: addDays(today, -1) });
    return days.map((day) => `${day.plannedParent} ${JSON.stringify(day.visits)}`).join();
  }

  test.each([
    ['adds a rule', (plan, rule, today) => applyDefaultEdit(plan, null, rule, today)],
    [
      'changes a rule',
      (plan, rule, today) => applyDefaultEdit(plan, plan.holidays[0].rules[0], rule, today),
    ],
    [
      'switches off',
      (plan, _rule, today) => switchHolidayOff(plan, 'winter', createContextOn(today)),
    ],
  ])('leaves every past day as it was when it %s', async (_description, applyEdit) => {
    const property = fc.property(
      fc.array(rules, { minLength: 1, maxLength: 3 }),
      rules,
      dates,
      (oldRules, newRule, today) => {
        const plan = createPlanWith(oldRules);
        expect(listPastDays(applyEdit(plan, newRule, today), today)).toBe(
          listPastDays(plan, today),
        );
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 300 });
  });

  test('leaves every past day as it was when it switches on', async () => {
    const property = fc.property(
      rules,
      fc.integer({ min: 2024, max: 2028 }),
      dates,
      (rule, lastYear, today) => {
        const plan = createPlanWith([{ ...rule, firstYear: null, lastYear }]);
        const switchedOn = switchHolidayOn(plan, 'winter', createContextOn(today));
        expect(listPastDays(switchedOn, today)).toBe(listPastDays(plan, today));
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 300 });
  });
});
