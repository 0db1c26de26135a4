import { createDeviation } from '../../../preview/scenarios/builders';
import { createStoredDeviation } from '../../../test/support/createFamilyData';
import { createContextOn } from '../../../test/support/planFixtures';
import {
  createDeviationRows,
  getDeviationFields,
  isIdenticalDeviation,
  updateDeviationRows,
} from './deviationEdits';

describe('isIdenticalDeviation', () => {
  test('ignores the child, the id and the timestamps', () => {
    const siblingRow = createStoredDeviation({
      id: 'other',
      childId: 'child-noah',
      updatedAt: '2027-05-01T10:00:00+02:00',
    });

    expect(isIdenticalDeviation(createStoredDeviation(), siblingRow)).toBe(true);
  });

  test.each([
    { startDate: '2027-01-06' },
    { endDate: '2027-01-08' },
    { actualParent: 'A' },
    { reason: null },
    { comment: 'Fever' },
  ] as const)('is false for a row that differs by %j', (fields) => {
    expect(isIdenticalDeviation(createStoredDeviation(), createStoredDeviation(fields))).toBe(
      false,
    );
  });
});

describe('createDeviationRows', () => {
  test('creates a row with its own id for each child and deviation', () => {
    const deviations = [
      createDeviation('2027-03-02', '2027-03-02', 'B'),
      createDeviation('2027-03-09', '2027-03-09', 'B'),
    ];

    const rows = createDeviationRows(deviations, ['emma', 'noah'], createContextOn('2027-03-10'));

    expect(rows).toMatchObject([
      { id: 'new-1', childId: 'emma', startDate: '2027-03-02' },
      { id: 'new-2', childId: 'emma', startDate: '2027-03-09' },
      { id: 'new-3', childId: 'noah', startDate: '2027-03-02' },
      { id: 'new-4', childId: 'noah', startDate: '2027-03-09' },
    ]);
  });
});

describe('updateDeviationRows', () => {
  const row = createStoredDeviation({ createdAt: '2027-01-05T08:00:00+01:00' });

  test('keeps the id, child and creation time of a changed row', () => {
    const fields = { ...getDeviationFields(row), comment: 'Fever' };

    expect(updateDeviationRows([row], fields, createContextOn('2027-03-10'))).toMatchObject([
      {
        id: 'deviation-trip',
        childId: 'child-emma',
        comment: 'Fever',
        createdAt: '2027-01-05T08:00:00+01:00',
        updatedAt: '2027-03-10T09:00:00+01:00',
      },
    ]);
  });

  test('omits an unchanged row', () => {
    expect(
      updateDeviationRows([row], getDeviationFields(row), createContextOn('2027-03-10')),
    ).toEqual([]);
  });
});
