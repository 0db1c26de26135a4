import { ONE_WEEK_ROTATION } from '../../../preview/scenarios/builders';
import { createPlanWithRows } from '../../../test/support/planFixtures';
import { clampDate, findVersionOn, getRotationVersion, getVersionStatus } from './rotationVersions';

const february = { startDate: '2027-02-01', endDate: '2027-02-28' };
const plan = createPlanWithRows({
  rotations: [ONE_WEEK_ROTATION, { ...ONE_WEEK_ROTATION, validFrom: '2027-02-01' }],
});

test.each([
  ['2027-01-31', 'future'],
  ['2027-02-01', 'current'],
  ['2027-02-28', 'current'],
  ['2027-03-01', 'past'],
])('on %s a version for February is %s', (date, expectedStatus) => {
  expect(getVersionStatus(february, date)).toBe(expectedStatus);
});

test.each([
  ['2027-01-31', '2027-02-01'],
  ['2027-02-14', '2027-02-14'],
  ['2027-03-01', '2027-02-28'],
])('%s clamped to February is %s', (date, expectedDate) => {
  expect(clampDate(date, february)).toBe(expectedDate);
});

test('an unbounded range clamps no date', () => {
  expect(clampDate('2027-02-14', { startDate: null, endDate: null })).toBe('2027-02-14');
});

test.each([
  ['2027-01-31', 'rotation-0'],
  ['2027-02-01', 'rotation-1'],
])('the version on %s is %s', (date, expectedId) => {
  expect(findVersionOn(plan, date).rotation.id).toBe(expectedId);
});

test('getRotationVersion throws for an unknown rotationId', () => {
  expect(() => getRotationVersion(plan, 'missing')).toThrow('rotationId missing is not in plan');
});
