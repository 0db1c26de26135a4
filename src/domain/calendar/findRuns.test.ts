import { findRuns } from './findRuns';

test('groups only adjacent equal values', () => {
  expect(findRuns([1, 3, 2, 5], (value) => value % 2)).toEqual([
    { value: 1, startIndex: 0, length: 2 },
    { value: 0, startIndex: 2, length: 1 },
    { value: 1, startIndex: 3, length: 1 },
  ]);
});
