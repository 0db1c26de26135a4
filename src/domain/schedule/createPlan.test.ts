import { ONE_WEEK_ROTATION } from '../../../preview/scenarios/builders';
import { createContextOn } from '../../../test/support/planFixtures';
import { createPlan } from './createPlan';

const context = createContextOn('2027-03-10');

test('stores the given rotation', () => {
  expect(createPlan(ONE_WEEK_ROTATION, context).rotations).toMatchObject([ONE_WEEK_ROTATION]);
});

test('has no rotation or visit rule of its own', () => {
  expect(createPlan(null, context)).toMatchObject({ rotations: [], visitRules: [] });
});

test('lists the built-in holidays in the default order', () => {
  expect(createPlan(null, context).holidays.map(({ kind }) => kind)).toEqual([
    'christmas',
    'winter',
    'autumn',
    'easter',
    'summer',
  ]);
});
