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
  ])('is %s', (_, changes, expected) => {
    expect(getDefaultVisitAppliesFrom(plan, createEdit(changes), TODAY)).toBe(expected);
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

  test('keeps the weeks of a fortnightly series', () => {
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

  test('returns the same plan for an unedited form', () => {
    expect(applyVisitRuleEdit(plan, createEdit({}), context)).toBe(plan);
  });
});

test('an appliesFrom after the end date is outside the version', () => {
  const edit = createEdit({ endDate: '2027-03-08' });
  expect(findVisitEditViolation(plan, edit)).toBe('appliesFromOutsideVersion');
});

test('stopVisitRule ends the rule on the day before', () => {
  const { visitRules } = stopVisitRule(plan, 'visit-0', TODAY, context);
  expect(visitRules).toMatchObject([{ endDate: '2027-03-08' }]);
});

test('removeVisitRule deletes the row', () => {
  expect(removeVisitRule(plan, 'visit-0').visitRules).toEqual([]);
});
