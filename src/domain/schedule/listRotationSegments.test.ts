import { createCustomCycle, createRotation } from '../../../preview/scenarios/builders';
import { toDateRange, toEpochRange } from '../dates/epochRange';
import { listRotationSegments } from './listRotationSegments';

test('a version ends on the date before the next begins, within the range', () => {
  const rotations = [null, '2027-09-01', '2028-01-01'].map((validFrom) =>
    createRotation(createCustomCycle('A'), { validFrom }),
  );
  const range = toEpochRange({ startDate: '2027-01-01', endDate: '2027-12-31' });
  expect(listRotationSegments(rotations, range).map(toDateRange)).toEqual([
    { startDate: '2027-01-01', endDate: '2027-08-31' },
    { startDate: '2027-09-01', endDate: '2027-12-31' },
  ]);
});
