import { createFamilyData, createStoredDeviation } from '../../../test/support/createFamilyData';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertChild } from './childRepository';
import { deleteDeviations, listDeviations, saveDeviations } from './deviationRepository';

const overlapError = expect.objectContaining({ code: 'deviationOverlap' });
let database;

/** The stored deviation covers 5 to 7 January. */
beforeEach(async () => {
  database = await createTestDatabase(createFamilyData());
});

function listIds(childId = 'child-emma') {
  return listDeviations(database, childId).map(({ id }) => id);
}

test('lists deviations by start date', () => {
  saveDeviations(database, [
    createStoredDeviation({ id: 'after', startDate: '2027-01-08', endDate: '2027-01-08' }),
    createStoredDeviation({ id: 'before', startDate: '2027-01-04', endDate: '2027-01-04' }),
  ]);

  expect(listIds()).toEqual(['before', 'deviation-trip', 'after']);
});

test.each([
  ['2027-01-01', '2027-01-05'],
  ['2027-01-07', '2027-01-09'],
  ['2027-01-06', '2027-01-06'],
  ['2027-01-01', '2027-01-31'],
])('rejects %s to %s as an overlap', (startDate, endDate) => {
  const deviation = createStoredDeviation({ id: 'new', startDate, endDate });

  expect(() => saveDeviations(database, [deviation])).toThrow(overlapError);
});

test('an edited deviation does not collide with itself', () => {
  const edited = createStoredDeviation({ endDate: '2027-01-09', reason: null });

  saveDeviations(database, [edited]);

  expect(listDeviations(database, 'child-emma')).toEqual([edited]);
});

test('stores none of two new deviations that overlap each other', () => {
  const dates = { startDate: '2027-02-01', endDate: '2027-02-02' };
  const deviations = ['first', 'second'].map((id) => createStoredDeviation({ id, ...dates }));

  expect(() => saveDeviations(database, deviations)).toThrow(overlapError);
  expect(listIds()).toEqual(['deviation-trip']);
});

test('a deviation can take the dates that another leaves in the same save', () => {
  const moved = createStoredDeviation({ startDate: '2027-02-01', endDate: '2027-02-02' });

  saveDeviations(database, [createStoredDeviation({ id: 'new' }), moved]);

  expect(listIds()).toEqual(['new', 'deviation-trip']);
});

test('a sibling can have a deviation on the same dates', () => {
  insertChild(database, { ...createFamilyData().children[0], id: 'child-noah' }, null);

  saveDeviations(database, [createStoredDeviation({ id: 'new', childId: 'child-noah' })]);

  expect(listIds('child-noah')).toEqual(['new']);
});

test('deletes only the given deviations', () => {
  const other = createStoredDeviation({
    id: 'other',
    startDate: '2027-02-01',
    endDate: '2027-02-02',
  });
  saveDeviations(database, [other]);

  deleteDeviations(database, ['deviation-trip']);

  expect(listIds()).toEqual(['other']);
});

test.each([
  ['an unknown child', { childId: 'other' }, 'FOREIGN KEY'],
  ['a date that does not exist', { endDate: '2027-02-30' }, 'end_date_is_date'],
  ['an end before the start', { endDate: '2027-01-04' }, 'stay_range'],
  ['367 nights', { endDate: '2028-01-06' }, 'stay_range'],
  ['a comment of 501 characters', { comment: 'x'.repeat(501) }, 'comment_length'],
])('the schema rejects %s', (_, fields, expectedMessage) => {
  expect(() => saveDeviations(database, [createStoredDeviation(fields)])).toThrow(expectedMessage);
});

test('the schema accepts 366 nights and a comment of 500 emoji', () => {
  const longest = createStoredDeviation({ endDate: '2028-01-05', comment: '🙂'.repeat(500) });

  saveDeviations(database, [longest]);

  expect(listDeviations(database, 'child-emma')).toEqual([longest]);
});
