import { findPreset, getPresetRange } from './periodPresets';

test.each([
  ['thisYear', '2027-01-01', '2027-12-31'],
  ['yearToDate', '2027-01-01', '2027-03-10'],
  ['lastYear', '2026-01-01', '2026-12-31'],
  ['last12Months', '2026-03-01', '2027-02-28'],
  ['last24Months', '2025-03-01', '2027-02-28'],
])('%s on 2027-03-10 runs from %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2027-03-10')).toEqual({ startDate, endDate });
});

test.each([
  ['2026-12-31', 'lastYear'],
  ['2026-12-30', undefined],
])('the preset of 2026-01-01 to %s is %s', (endDate, expectedPreset) => {
  expect(findPreset({ startDate: '2026-01-01', endDate }, '2027-03-10')).toBe(expectedPreset);
});

test('a range that only ends like a preset has no preset', () => {
  expect(
    findPreset({ startDate: '2026-01-02', endDate: '2026-12-31' }, '2027-03-10'),
  ).toBeUndefined();
});
