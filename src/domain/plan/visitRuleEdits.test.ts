import {
  createContextOn,
  createPlanWithRows,
  WEDNESDAY_VISIT,
} from '../../../test/support/planFixtures';
import type { VisitRule } from '../schedule/types';
import {
  applyVisitRuleEdit,
  findVisitEditViolation,
  getDefaultVisitAppliesFrom,
  removeVisitRule,
  stopVisitRule,
} from './visitRuleEdits';

const TODAY = '2027-03-09';
const context = createContextOn(TODAY);
const plan = createPlanWithRows({ visitRules: [WEDNESDAY_VISIT] });

function createEdit(changes: Partial<VisitRule>, appliesFrom: string | null = TODAY) {
  return { visitRuleId: 'visit-0', visitRule: { ...WEDNESDAY_VISIT, ...changes }, appliesFrom };
}

describe('getDefaultVisitAppliesFrom', () => {
  test.each([
    ['today for a rule in force', {}, TODAY],
    ['the edited start date when that is in the future', { startDate: '2027-04-01' }, '2027-04-01'],
    ['in place when the edited end date has passed', { endDate: '2027-03-08' }, null],
    ['today when the edited end date is today', { endDate: TODAY }, TODAY],
  ])('is %s', (_, changes, expected) => {
    expect(getDefaultVisitAppliesFrom(plan, createEdit(changes), TODAY)).toBe(expected);
  });

  test('is in place for a plan created today', () => {
    const newPlan = createPlanWithRows({ visitRules: [WEDNESDAY_VISIT] }, TODAY);
    expect(getDefaultVisitAppliesFrom(newPlan, createEdit({}), TODAY)).toBeNull();
  });

  test('is in place for an added rule', () => {
    const edit = { visitRuleId: null, visitRule: WEDNESDAY_VISIT };
    expect(getDefaultVisitAppliesFrom(plan, edit, TODAY)).toBeNull();
  });

  test('is in place for a rule that has not begun', () => {
    expect(getDefaultVisitAppliesFrom(plan, createEdit({}), '2027-01-05')).toBeNull();
  });
});

describe('applyVisitRuleEdit', () => {
  test('ends the old row before appliesFrom and starts the new one on its next visit', () => {
    const { visitRules } = applyVisitRuleEdit(plan, createEdit({ endTime: '20:00' }), context);
    expect(visitRules).toMatchObject([
      { id: 'visit-0', startDate: '2027-01-06', endDate: '2027-03-08', endTime: '19:00' },
      { startDate: '2027-03-10', endDate: null, endTime: '20:00' },
    ]);
  });

  test('keeps the weeks of a series with intervalWeeks 2', () => {
    const { visitRules } = applyVisitRuleEdit(plan, createEdit({ intervalWeeks: 2 }), context);
    expect(visitRules[1].startDate).toBe('2027-03-17');
  });

  test('updates the row in place for all dates', () => {
    const { visitRules } = applyVisitRuleEdit(plan, createEdit({ parent: 'A' }, null), context);
    expect(visitRules).toMatchObject([{ id: 'visit-0', parent: 'A', startDate: '2027-01-06' }]);
  });

  test('keeps one row when only the end date changes', () => {
    const { visitRules } = applyVisitRuleEdit(plan, createEdit({ endDate: '2027-06-30' }), context);
    expect(visitRules).toMatchObject([{ id: 'visit-0', endDate: '2027-06-30' }]);
  });

  test('replaces a row that has no visit before appliesFrom', () => {
    const edit = createEdit({ parent: 'A' }, '2027-01-06');
    expect(applyVisitRuleEdit(plan, edit, context).visitRules).toMatchObject([{ parent: 'A' }]);
  });

  test('adds no row when the edited series has no visit left', () => {
    const edit = createEdit({ parent: 'A', endDate: TODAY });
    expect(applyVisitRuleEdit(plan, edit, context).visitRules).toMatchObject([
      { endDate: '2027-03-08' },
    ]);
  });

  test('keeps a last visit that falls on the end date', () => {
    const edit = createEdit({ parent: 'A', endDate: '2027-03-10' });
    expect(applyVisitRuleEdit(plan, edit, context).visitRules[1].startDate).toBe('2027-03-10');
  });

  test('starts the new row on an edited start date after appliesFrom', () => {
    const edit = createEdit({ startDate: '2027-04-01' });
    expect(applyVisitRuleEdit(plan, edit, context).visitRules[1].startDate).toBe('2027-04-01');
  });

  test('appends an added rule', () => {
    const edit = { ...createEdit({ parent: 'A' }), visitRuleId: null };
    expect(applyVisitRuleEdit(plan, edit, context).visitRules).toMatchObject([
      { parent: 'B' },
      { parent: 'A', startDate: '2027-01-06' },
    ]);
  });

  test('throws when appliesFrom is after the end date', () => {
    const edit = createEdit({ endDate: '2027-03-08' });
    expect(() => applyVisitRuleEdit(plan, edit, context)).toThrow(
      'appliesFrom 2027-03-09 is after',
    );
  });

  test('throws for an unknown visitRuleId', () => {
    const edit = { ...createEdit({}), visitRuleId: 'missing' };
    expect(() => applyVisitRuleEdit(plan, edit, context)).toThrow('visitRuleId missing is not in');
  });

  test('returns the same plan for an unedited form', () => {
    expect(applyVisitRuleEdit(plan, createEdit({}), context)).toBe(plan);
  });
});

test('an appliesFrom after the end date is outside the version', () => {
  const edit = createEdit({ endDate: '2027-03-08' });
  expect(findVisitEditViolation(plan, edit)).toBe('appliesFromOutsideVersion');
});

test('an added rule has no version to be outside of', () => {
  expect(findVisitEditViolation(plan, { ...createEdit({}), visitRuleId: null })).toBeNull();
});

test.each([
  [null, '2027-03-08'],
  ['2027-06-30', '2027-03-08'],
  ['2027-03-09', '2027-03-08'],
  ['2027-02-28', '2027-02-28'],
])('a rule with endDate %s, stopped on 9 March, ends on %s', (endDate, expectedEndDate) => {
  const oldPlan = createPlanWithRows({ visitRules: [{ ...WEDNESDAY_VISIT, endDate }] });
  const { visitRules } = stopVisitRule(oldPlan, 'visit-0', TODAY, context);
  expect(visitRules).toMatchObject([{ endDate: expectedEndDate }]);
});

test('removeVisitRule deletes only that row', () => {
  const oldPlan = createPlanWithRows({ visitRules: [WEDNESDAY_VISIT, WEDNESDAY_VISIT] });
  expect(removeVisitRule(oldPlan, 'visit-0').visitRules).toMatchObject([{ id: 'visit-1' }]);
});
