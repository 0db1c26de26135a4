import { type } from 'arktype';
import {
  createPlanWithRows,
  ONE_WEEK_ROTATION,
  WEDNESDAY_VISIT,
} from '../../../test/support/planFixtures';
import { planSchema } from './planSchema';
import { toValidationCode } from './validationCode';

function listErrorCodes(rows: object) {
  const result = planSchema({ ...createPlanWithRows(), ...rows });
  return result instanceof type.errors
    ? [...result].map((error) => toValidationCode(error.message))
    : [];
}

function createCustom(nightCount: number) {
  return { ...ONE_WEEK_ROTATION, type: 'custom', pattern: Array(nightCount).fill('A') };
}

function createWeekends(weekendOrdinals: number[]) {
  return { ...createCustom(14), type: 'monthly_weekends', weekendBasis: 'friday', weekendOrdinals };
}

test.each([
  ['a cycle of 0 nights', createCustom(0), ['cycleLengthOutOfRange']],
  ['a cycle of 1 night', createCustom(1), []],
  ['a cycle of 56 nights', createCustom(56), []],
  ['a cycle of 57 nights', createCustom(57), ['cycleLengthOutOfRange']],
  [
    'even and odd weeks of 13 nights',
    { ...createCustom(13), type: 'week_parity' },
    ['invalidValue'],
  ],
  ['weekends 1 and 5', createWeekends([1, 5]), []],
  ['no weekend', createWeekends([]), ['weekendOrdinalsEmpty']],
  ['a repeated weekend', createWeekends([1, 1]), ['invalidValue']],
  ['weekend 6', createWeekends([6]), ['invalidValue']],
  ['weekday 8', { ...ONE_WEEK_ROTATION, handoverWeekday: 8 }, ['invalidValue']],
  ['a start in 1989', { ...ONE_WEEK_ROTATION, startDate: '1989-12-31' }, ['dateOutOfRange']],
  ['a handover at 24:00', { ...ONE_WEEK_ROTATION, handoverTime: '24:00' }, ['invalidValue']],
])('validates a rotation with %s', (_, rotation, expectedCodes) => {
  expect(listErrorCodes({ rotations: [rotation] })).toEqual(expectedCodes);
});

test.each([
  [[], []],
  [[null, '2027-09-01'], []],
  [[null, null], ['rotationStartTaken']],
  [[null, '2027-09-01', '2027-09-01'], ['rotationStartTaken']],
  [['2027-09-01'], ['invalidValue']],
])('validates rotations with validFrom values %j', (validFroms, expectedCodes) => {
  const rotations = validFroms.map((validFrom) => ({ ...ONE_WEEK_ROTATION, validFrom }));
  expect(listErrorCodes({ rotations })).toEqual(expectedCodes);
});

test.each([
  [{ endDate: '2027-01-06' }, []],
  [{ endDate: '2027-01-05' }, ['endBeforeStart']],
  [{ endTime: '17:01' }, []],
  [{ endTime: '17:00' }, ['endTimeNotAfterStart']],
  [{ intervalWeeks: 3 }, ['invalidValue']],
])('validates a visit rule with %j', (changes, expectedCodes) => {
  expect(listErrorCodes({ visitRules: [{ ...WEDNESDAY_VISIT, ...changes }] })).toEqual(
    expectedCodes,
  );
});

test('rejects a plan without its built-in holidays', () => {
  expect(listErrorCodes({ holidays: [] })).toEqual(['invalidValue']);
});
