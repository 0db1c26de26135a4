import { ONE_WEEK_ROTATION } from '../../../preview/scenarios/builders';
import { createContextOn, createPlanWithRows } from '../../../test/support/planFixtures';
import { getChildPlan } from './getChildPlan';

const plan = { ...createPlanWithRows(), id: 'plan-emma' };

test('an existing plan is shared', () => {
  expect(getChildPlan({ type: 'existing', plan }, createContextOn('2027-03-10'))).toBe(plan);
});

test('a copy has the same rotation under a new id', () => {
  expect(getChildPlan({ type: 'copy', plan }, createContextOn('2027-03-10'))).toMatchObject({
    id: 'new-1',
    rotations: [ONE_WEEK_ROTATION],
  });
});

test('an empty plan has no rotation', () => {
  expect(getChildPlan({ type: 'empty' }, createContextOn('2027-03-10')).rotations).toEqual([]);
});
