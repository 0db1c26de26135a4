import { createHoliday } from '../../../preview/scenarios/builders';
import { getExampleYears } from './getExampleYears';

const christmas = createHoliday('christmas', []);

test.each([
  [null, null, 2027],
  [2028, null, 2028],
  [2022, 2025, 2025],
])('for the years %s to %s, viewed in 2027, asks about %i', (firstYear, lastYear, expectedYear) => {
  expect(getExampleYears(christmas, { firstYear, lastYear }, 2027, 2027).exampleYear).toBe(
    expectedYear,
  );
});

test('does not ask about a year that has a period', () => {
  const holiday = { ...christmas, periods: [{ year: 2027 }, { year: 2028 }] };
  const years = { firstYear: 2027, lastYear: null };
  expect(getExampleYears(holiday, years, 2027, 2027).exampleYear).toBe(2029);
});

test('previews from the first affected year when a later one is viewed', () => {
  const years = { firstYear: 2027, lastYear: null };
  expect(getExampleYears(christmas, years, 2029, 2027).firstPreviewYear).toBe(2027);
});

test('skips no more years than have a period', () => {
  const holiday = { ...christmas, periods: [{ year: 2027 }] };
  const years = { firstYear: null, lastYear: null };
  expect(getExampleYears(holiday, years, 2027, 2027).exampleYear).toBe(2028);
});

test('asks about the last year of the edit even when it has a period', () => {
  const holiday = { ...christmas, periods: [{ year: 2027 }] };
  const years = { firstYear: null, lastYear: 2027 };
  expect(getExampleYears(holiday, years, 2027, 2027).exampleYear).toBe(2027);
});

test('previews an edit of all years from the current one', () => {
  const years = { firstYear: null, lastYear: null };
  expect(getExampleYears(christmas, years, 2029, 2027).firstPreviewYear).toBe(2027);
});
