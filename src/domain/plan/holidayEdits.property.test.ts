import * as fc from 'fast-check';
import { createHolidayRule } from '../../../preview/scenarios/builders';
import { createContextOn, createWinterPlan } from '../../../test/support/planFixtures';
import { addDays } from '../dates/localDate';
import {
  createEasterRule,
  createFixedDatesRule,
  createNthWeekdayRule,
  createWeeksRule,
} from '../holidays/dateRules';
import { resolveDays } from '../schedule/resolveDays';
import { applyHolidayRuleEdit, getHolidayTerms } from './holidayRuleEdits';
import { getDefaultFirstYear } from './holidayRuleYears';
import { switchHolidayOff, switchHolidayOn } from './holidaySwitchEdits';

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
        const plan = createWinterPlan(oldRules);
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
        const plan = createWinterPlan([{ ...rule, firstYear: null, lastYear }]);
        const switchedOn = switchHolidayOn(plan, 'winter', createContextOn(today));
        expect(listPastDays(switchedOn, today)).toBe(listPastDays(plan, today));
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 300 });
  });
});
