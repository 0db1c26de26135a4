import { ONE_WEEK_ROTATION } from '../../../preview/scenarios/builders';
import { listValidationErrors } from '../../../test/support/listValidationErrors';
import { createPlanWithRows, WEDNESDAY_VISIT } from '../../../test/support/planFixtures';
import { planSchema } from './planSchema';

function listErrors(rows: object) {
  return listValidationErrors(planSchema, { ...createPlanWithRows(), ...rows });
}

function createCustom(nightCount: number) {
  return { ...ONE_WEEK_ROTATION, type: 'custom', pattern: Array(nightCount).fill('A') };
}

function createWeekends(weekendOrdinals: number[]) {
  return { ...createCustom(14), type: 'monthly_weekends', weekendBasis: 'friday', weekendOrdinals };
}

test.each([
  ['a cycle of 0 nights', createCustom(0), ['rotations.0.pattern: cycleLengthOutOfRange']],
  ['a cycle of 1 night', createCustom(1), []],
  ['a cycle of 56 nights', createCustom(56), []],
  ['a cycle of 57 nights', createCustom(57), ['rotations.0.pattern: cycleLengthOutOfRange']],
  [
    'even and odd weeks of 13 nights',
    { ...createCustom(13), type: 'week_parity' },
    ['rotations.0.pattern: invalidValue'],
  ],
  ['weekends 1 and 5', createWeekends([1, 5]), []],
  ['weekend 0', createWeekends([0]), ['rotations.0.weekendOrdinals.0: invalidValue']],
  [
    'an unknown weekend basis',
    { ...createWeekends([1]), weekendBasis: 'sunday' },
    ['rotations.0.weekendBasis: invalidValue'],
  ],
  [
    'an unknown type',
    { ...ONE_WEEK_ROTATION, type: 'three_week' },
    ['rotations.0.type: invalidValue'],
  ],
  [
    'parent C',
    { ...ONE_WEEK_ROTATION, startParent: 'C' },
    ['rotations.0.startParent: invalidValue'],
  ],
  [
    'weekday 0',
    { ...ONE_WEEK_ROTATION, handoverWeekday: 0 },
    ['rotations.0.handoverWeekday: invalidValue'],
  ],
  ['weekday 7', { ...ONE_WEEK_ROTATION, handoverWeekday: 7 }, []],
  ['no weekend', createWeekends([]), ['rotations.0.weekendOrdinals: weekendOrdinalsEmpty']],
  ['a repeated weekend', createWeekends([1, 1]), ['rotations.0.weekendOrdinals: invalidValue']],
  ['weekend 6', createWeekends([6]), ['rotations.0.weekendOrdinals.0: invalidValue']],
  [
    'weekday 8',
    { ...ONE_WEEK_ROTATION, handoverWeekday: 8 },
    ['rotations.0.handoverWeekday: invalidValue'],
  ],
  [
    'a start in 1989',
    { ...ONE_WEEK_ROTATION, startDate: '1989-12-31' },
    ['rotations.0.startDate: dateOutOfRange'],
  ],
  [
    'a handover at 24:00',
    { ...ONE_WEEK_ROTATION, handoverTime: '24:00' },
    ['rotations.0.handoverTime: invalidValue'],
  ],
])('validates a rotation with %s', (_, rotation, expectedErrors) => {
  expect(listErrors({ rotations: [rotation] })).toEqual(expectedErrors);
});

test.each([
  [[], []],
  [[null, '2027-09-01'], []],
  [[null, null], ['rotations.1.validFrom: rotationStartTaken']],
  [[null, '2027-09-01', '2027-09-01'], ['rotations.2.validFrom: rotationStartTaken']],
  [['2027-09-01'], ['rotations.0.validFrom: invalidValue']],
])('validates rotations with validFrom values %j', (validFroms, expectedErrors) => {
  const rotations = validFroms.map((validFrom) => ({ ...ONE_WEEK_ROTATION, validFrom }));
  expect(listErrors({ rotations })).toEqual(expectedErrors);
});

test.each([
  [{ endDate: '2027-01-06' }, []],
  [{ endDate: '2027-01-05' }, ['visitRules.0.endDate: endBeforeStart']],
  [{ endTime: '17:01' }, []],
  [{ endTime: '17:00' }, ['visitRules.0.endTime: endTimeNotAfterStart']],
  [{ intervalWeeks: 3 }, ['visitRules.0.intervalWeeks: invalidValue']],
])('validates a visit rule with %j', (changes, expectedErrors) => {
  expect(listErrors({ visitRules: [{ ...WEDNESDAY_VISIT, ...changes }] })).toEqual(expectedErrors);
});

test('rejects a plan without its built-in holidays', () => {
  expect(listErrors({ holidays: [] })).toEqual(['holidays: invalidValue']);
});
