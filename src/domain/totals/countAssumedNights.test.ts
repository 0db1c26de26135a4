import { createPlanWithRows } from '../../../test/support/planFixtures';
import { resolveRange } from '../../../test/support/resolveRange';
import { parsePattern } from '../rotation/templates';
import { countAssumedNights } from './countAssumedNights';

function countJanuary(plan) {
  return countAssumedNights(plan, resolveRange(plan, '2027-01-01', '2027-01-31'), '2027-01-20');
}

test('counts the nights before the startDate of the first rotation', () => {
  expect(countJanuary(createPlanWithRows({}, '2027-01-15'))).toMatchObject({
    planStartDate: '2027-01-04',
    beforePlanCount: 3,
  });
});

test('counts from the creation date when the rotation has no startDate', () => {
  const rotation = {
    type: 'week_parity',
    handoverWeekday: 1,
    pattern: parsePattern('AAAAAAA BBBBBBB'),
    validFrom: null,
    handoverTime: null,
  };
  expect(countJanuary(createPlanWithRows({ rotations: [rotation] }, '2027-01-15'))).toMatchObject({
    planStartDate: '2027-01-15',
    beforePlanCount: 14,
  });
});

test('counts the nights after today', () => {
  expect(countJanuary(createPlanWithRows()).futureCount).toBe(11);
});

test('skips dates without a parent', () => {
  expect(countJanuary(createPlanWithRows({ rotations: [] }))).toMatchObject({
    beforePlanCount: 0,
    futureCount: 0,
  });
});
