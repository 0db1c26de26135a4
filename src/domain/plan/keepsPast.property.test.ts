import * as fc from 'fast-check';
import { createContextOn, createPlanWithRows } from '../../../test/support/planFixtures';
import { addDays } from '../dates/localDate';
import { PARENT_SLOTS } from '../family/parentSlot';
import { createTemplateCycle, TEMPLATE_IDS } from '../rotation/templates';
import { resolveDays } from '../schedule/resolveDays';
import type { Plan, Rotation, VisitRule } from '../schedule/types';
import { planSchema } from '../validation/planSchema';
import { applyRotationEdit, findRotationEditViolation } from './rotationEdits';
import { applyVisitRuleEdit, findVisitEditViolation } from './visitRuleEdits';

const PARAMETERS = { seed: 20270310, numRuns: 150 };

const date = fc.integer({ min: 0, max: 500 }).map((dayCount) => addDays('2026-06-01', dayCount));

const rotation = fc
  .tuple(fc.constantFrom(...TEMPLATE_IDS), date, fc.constantFrom(null, '08:00', '18:00'))
  .map(([templateId, startDate, handoverTime]): Rotation => ({
    ...createTemplateCycle(templateId, startDate),
    handoverTime,
    validFrom: null,
  }));

const visitRule = fc
  .record({
    parent: fc.constantFrom(...PARENT_SLOTS),
    startDate: date,
    dayCount: fc.option(fc.integer({ min: 0, max: 400 })),
    intervalWeeks: fc.constantFrom(1 as const, 2 as const),
    startTime: fc.constantFrom('16:00', '17:30'),
  })
  .map(({ dayCount, ...fields }): VisitRule => ({
    ...fields,
    endDate: dayCount === null ? null : addDays(fields.startDate, dayCount),
    endTime: '20:00',
  }));

const plan = fc
  .tuple(rotation, rotation, date, visitRule)
  .map(([first, second, validFrom, visit]) =>
    createPlanWithRows({ rotations: [first, { ...second, validFrom }], visitRules: [visit] }),
  );

const rotationChange = fc
  .tuple(
    plan,
    fc.record({
      rotationId: fc.constantFrom('rotation-0', 'rotation-1', null),
      rotation,
      appliesFrom: date,
    }),
  )
  .filter(([oldPlan, edit]) => findRotationEditViolation(oldPlan, edit) === null)
  .map(([oldPlan, edit]) => ({
    oldPlan,
    newPlan: applyRotationEdit(oldPlan, edit, createContextOn('2027-03-10')),
    appliesFrom: edit.appliesFrom,
  }));

const visitChange = fc
  .tuple(plan, fc.record({ visitRuleId: fc.constant('visit-0'), visitRule, appliesFrom: date }))
  .filter(([oldPlan, edit]) => findVisitEditViolation(oldPlan, edit) === null)
  .map(([oldPlan, edit]) => ({
    oldPlan,
    newPlan: applyVisitRuleEdit(oldPlan, edit, createContextOn('2027-03-10')),
    appliesFrom: edit.appliesFrom,
  }));

function listDaysBefore(resolvedPlan: Plan, endDate: string) {
  const range = { startDate: '2026-05-01', endDate: addDays(endDate, -1) };
  return resolveDays(resolvedPlan, [], range).map(({ source, ...day }) => JSON.stringify(day));
}

describe.each([
  ['rotation', rotationChange],
  ['visit rule', visitChange],
])('a %s change from a date', (_, change) => {
  test('leaves every earlier day as it was', async () => {
    await fc.assert(
      fc.property(change, ({ oldPlan, newPlan, appliesFrom }) => {
        expect(listDaysBefore(newPlan, appliesFrom)).toEqual(listDaysBefore(oldPlan, appliesFrom));
      }),
      PARAMETERS,
    );
  });

  test('gives a valid plan', async () => {
    await fc.assert(
      fc.property(change, ({ newPlan }) => {
        expect(planSchema.allows(newPlan)).toBe(true);
      }),
      PARAMETERS,
    );
  });
});
