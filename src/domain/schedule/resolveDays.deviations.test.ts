import {
  buildCustomCycle,
  buildDeviation,
  buildPlan,
  buildRotation,
  resolveDate,
  resolveNights,
  resolveRange,
} from '../../../test/support/scheduleBuilders';
import { countNights } from '../totals/countNights';

const deviations = [buildDeviation('2027-01-05', '2027-01-07')];

test('a deviation sets the effective parent of both of its ends', () => {
  expect(resolveNights(buildPlan(), '2027-01-04', '2027-01-08', deviations)).toBe('ABBBA');
});

test('a deviation keeps the planned parent', () => {
  expect(resolveDate(buildPlan(), '2027-01-06', deviations)).toMatchObject({
    plannedParent: 'A',
    effectiveParent: 'B',
    isDeviation: true,
  });
});

test('a date on which the actual parent is the planned one is no deviation', () => {
  const plan = buildPlan({ rotations: [buildRotation(buildCustomCycle('AB', '2027-01-05'))] });
  const days = resolveRange(plan, '2027-01-05', '2027-01-07', deviations);
  expect(days.map((day) => day.isDeviation)).toEqual([true, false, true]);
});

test('a date outside every deviation is no deviation', () => {
  expect(resolveDate(buildPlan(), '2027-01-08', deviations).isDeviation).toBe(false);
});

test('a handover is a change of effective parent', () => {
  const days = resolveRange(buildPlan(), '2027-01-04', '2027-01-09', deviations);
  expect(days.filter((day) => day.isHandover).map((day) => day.date)).toEqual([
    '2027-01-05',
    '2027-01-08',
  ]);
});

test('a deviation that ends before the range makes its first date a handover', () => {
  expect(resolveDate(buildPlan(), '2027-01-08', deviations).isHandover).toBe(true);
});

test('a change to or from no parent is no handover', () => {
  const days = resolveRange(buildPlan({ rotations: [] }), '2027-01-04', '2027-01-09', deviations);
  expect(days.filter((day) => day.isHandover)).toEqual([]);
});

test('a rotation version from September leaves the totals of January unchanged', () => {
  const laterRotation = buildRotation(buildCustomCycle('B'), { validFrom: '2027-09-01' });
  const plan = buildPlan({ rotations: [buildRotation(buildCustomCycle('A')), laterRotation] });
  const days = resolveRange(plan, '2027-01-01', '2027-01-31', [
    buildDeviation('2027-01-05', '2027-01-05'),
  ]);
  expect(countNights(days)).toEqual({ planned: { A: 31, B: 0 }, effective: { A: 30, B: 1 } });
});
