import { createCustomCycle } from '../../../preview/scenarios/builders';
import { createCyclePlan } from '../../../test/support/planFixtures';
import { resolveRange } from '../../../test/support/resolveRange';
import { listPlannedSegments } from './listPlannedSegments';

const plan = createCyclePlan(createCustomCycle('AAAAABBBBB'));

test('lists each of 7 days separately', () => {
  const segments = listPlannedSegments(resolveRange(plan, '2027-01-04', '2027-01-10'));

  expect(segments.map(({ plannedParent }) => plannedParent).join('')).toBe('AAAAABB');
});

test('merges 8 days into runs of one planned parent', () => {
  expect(listPlannedSegments(resolveRange(plan, '2027-01-04', '2027-01-11'))).toEqual([
    { startDate: '2027-01-04', endDate: '2027-01-08', plannedParent: 'A' },
    { startDate: '2027-01-09', endDate: '2027-01-11', plannedParent: 'B' },
  ]);
});
