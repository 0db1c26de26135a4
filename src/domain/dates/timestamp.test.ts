import { createTimestamp, getTimestampDate, getTimestampTime } from './timestamp';

test.each([
  [0, '2027-06-14T22:30:05+00:00'],
  [120, '2027-06-15T00:30:05+02:00'],
  [-300, '2027-06-14T17:30:05-05:00'],
  [-150, '2027-06-14T20:00:05-02:30'],
])('utcOffsetMinutes %i gives %s', (utcOffsetMinutes, expectedTimestamp) => {
  expect(createTimestamp(Date.UTC(2027, 5, 14, 22, 30, 5), utcOffsetMinutes)).toBe(
    expectedTimestamp,
  );
});

test('getTimestampDate is the wall-clock date', () => {
  expect(getTimestampDate('2027-06-15T00:30:05+02:00')).toBe('2027-06-15');
});

test('getTimestampTime is the wall-clock time', () => {
  expect(getTimestampTime('2027-06-15T00:30:05+02:00')).toBe('00:30');
});
