import { createWeekRule } from '../../../preview/scenarios/builders';
import {
  createContextOn,
  createWinterPlan,
  listWinterVersions,
} from '../../../test/support/planFixtures';
import { applyHolidayRuleEdit, getHolidayTerms, removeHolidayRule } from './holidayRuleEdits';

const TODAY = '2027-03-10';
const context = createContextOn(TODAY);

function editRule(plan, ruleIndex, assignment, appliesFrom) {
  const rule = plan.holidays[0].rules[ruleIndex];
  const terms = { ...getHolidayTerms(rule), assignment };
  const edit = { holidayId: 'winter', ruleId: rule.id, terms, appliesFrom };
  return applyHolidayRuleEdit(plan, edit, context);
}

describe('applyHolidayRuleEdit', () => {
  const twoVersions = createWinterPlan([
    createWeekRule(8, 8, 'A', { lastYear: 2029 }),
    createWeekRule(9, 9, 'A', { firstYear: 2030 }),
  ]);

  test('ends the opened rule and starts one that inherits its end', () => {
    expect(listWinterVersions(editRule(twoVersions, 0, 'B', 2028))).toEqual([
      [null, 2027, 'A'],
      [2028, 2029, 'B'],
      [2030, null, 'A'],
    ]);
  });

  test.each([null, 2030])('updates the rule in place when appliesFrom is %s', (appliesFrom) => {
    expect(listWinterVersions(editRule(twoVersions, 1, 'B', appliesFrom))).toEqual([
      [null, 2029, 'A'],
      [2030, null, 'B'],
    ]);
  });

  test('keeps the id of a rule that is updated in place', () => {
    const { rules } = editRule(twoVersions, 1, 'B', 2030).holidays[0];
    expect(rules[1].id).toBe(twoVersions.holidays[0].rules[1].id);
  });

  test('changes only the last year of a rule', () => {
    expect(listWinterVersions(editRule(twoVersions, 0, 'B', 2029))).toContainEqual([
      2029,
      2029,
      'B',
    ]);
  });

  test('appends an added rule that has no end', () => {
    const terms = getHolidayTerms(createWeekRule(9, 9, 'B'));
    const edit = { holidayId: 'winter', ruleId: null, terms, appliesFrom: 2028 };
    const plan = applyHolidayRuleEdit(createWinterPlan([createWeekRule(8, 8, 'A')]), edit, context);
    expect(listWinterVersions(plan)).toEqual([
      [null, null, 'A'],
      [2028, null, 'B'],
    ]);
  });

  test.each([null, 2030, 2031])(
    'returns the same plan for an unedited later version from %s',
    (appliesFrom) => {
      expect(editRule(twoVersions, 1, 'A', appliesFrom)).toBe(twoVersions);
    },
  );

  test('returns the same plan for an unedited rule', () => {
    expect(editRule(twoVersions, 0, 'A', 2028)).toBe(twoVersions);
  });

  test('moves the start of a first version to an earlier year', () => {
    const plan = createWinterPlan([createWeekRule(8, 8, 'A', { firstYear: 2028 })]);
    expect(listWinterVersions(editRule(plan, 0, 'A', 2025))).toEqual([[2025, null, 'A']]);
  });

  test.each([
    [0, 2030],
    [1, 2029],
  ])('rejects an edit of version %i from %i, which another version covers', (index, year) => {
    expect(() => editRule(twoVersions, index, 'B', year)).toThrow(
      expect.objectContaining({
        code: 'appliesFromOutsideVersion',
        message: expect.stringContaining(`appliesFrom ${year} is outside`),
      }),
    );
  });
});

describe('removeHolidayRule', () => {
  test.each([
    [2028, [[2025, 2027, 'A']]],
    [2025, []],
    [null, []],
  ])('from %s leaves %j', (appliesFrom, expectedVersions) => {
    const plan = createWinterPlan([createWeekRule(8, 8, 'A', { firstYear: 2025 })]);
    const removal = { holidayId: 'winter', ruleId: plan.holidays[0].rules[0].id, appliesFrom };
    expect(listWinterVersions(removeHolidayRule(plan, removal, context))).toEqual(expectedVersions);
  });

  test.each([
    [2026, 2026],
    [2028, 2027],
  ])('from 2028 ends a rule with lastYear %i in %i', (lastYear, expectedLastYear) => {
    const plan = createWinterPlan([createWeekRule(8, 8, 'A', { lastYear })]);
    const removal = {
      holidayId: 'winter',
      ruleId: plan.holidays[0].rules[0].id,
      appliesFrom: 2028,
    };
    expect(listWinterVersions(removeHolidayRule(plan, removal, context))).toEqual([
      [null, expectedLastYear, 'A'],
    ]);
  });

  test('throws for an unknown ruleId', () => {
    const removal = { holidayId: 'winter', ruleId: 'missing', appliesFrom: null };
    expect(() => removeHolidayRule(createWinterPlan([]), removal, context)).toThrow(
      'ruleId missing is not in holiday',
    );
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
    const plan = createWinterPlan([
      createWeekRule(8, 8, 'A', { lastYear }),
      createWeekRule(8, 8, 'B', { firstYear: 2028 }),
    ]);
    const removal = { holidayId: 'winter', ruleId: plan.holidays[0].rules[1].id, appliesFrom };
    expect(listWinterVersions(removeHolidayRule(plan, removal, context))).toEqual(expectedVersions);
  });
});
