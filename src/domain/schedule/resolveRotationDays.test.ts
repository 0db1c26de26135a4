import { ONE_WEEK_ROTATION } from '../../../preview/scenarios/builders';
import { resolveRotationDays } from './resolveRotationDays';

test('gives the nights of the rotation', () => {
  const range = { startDate: '2027-01-10', endDate: '2027-01-11' };
  const days = resolveRotationDays([ONE_WEEK_ROTATION], range);
  expect(days.map((day) => day.effectiveParent)).toEqual(['A', 'B']);
});
