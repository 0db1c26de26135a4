import { createCustomCycle } from '../../../preview/scenarios/builders';
import { createCyclePlan, createSchedulePlan } from '../../../test/support/planFixtures';
import { resolveRange } from '../../../test/support/resolveRange';
import { suggestActualParent } from './suggestActualParent';

test.each([
  ['AAAA', 'B'],
  ['BBBB', 'A'],
  ['ABBB', 'A'],
  ['BAAA', 'B'],
  ['AABB', 'B'],
  ['BBAA', 'A'],
  ['ABAB', 'B'],
])('suggests for the planned nights %s parent %s', (pattern, expectedParent) => {
  const days = resolveRange(
    createCyclePlan(createCustomCycle(pattern)),
    '2027-01-04',
    '2027-01-07',
  );

  expect(suggestActualParent(days)).toBe(expectedParent);
});

test('suggests A for days with no plan', () => {
  const days = resolveRange(createSchedulePlan({ rotations: [] }), '2027-01-04', '2027-01-04');

  expect(suggestActualParent(days)).toBe('A');
});
