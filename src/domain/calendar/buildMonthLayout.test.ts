import {
  createCustomCycle,
  createCustomHoliday,
  createHolidayRule,
  createPeriod,
} from '../../../preview/scenarios/builders';
import { createCyclePlan, createSchedulePlan } from '../../../test/support/planFixtures';
import { createFixedDatesRule } from '../holidays/dateRules';
import { resolveDays } from '../schedule/resolveDays';
import { buildMonthLayout, getMonthGridRange } from './buildMonthLayout';

function buildRows(month, firstWeekday, plan = createSchedulePlan()) {
  return buildMonthLayout(month, firstWeekday, (range) => resolveDays(plan, [], range)).rows;
}

test.each([
  ['2027-02', 1, 4],
  ['2027-03', 1, 5],
  ['2027-05', 1, 6],
  ['2027-02', 7, 5],
])('%s with first weekday %i has %i rows', (month, firstWeekday, expectedRowCount) => {
  expect(buildRows(month, firstWeekday)).toHaveLength(expectedRowCount);
});

test('the grid range fills the first and last row', () => {
  expect(getMonthGridRange('2027-01', 7)).toEqual({
    startDate: '2026-12-27',
    endDate: '2027-02-06',
  });
});

test('each row holds the next 7 dates', () => {
  const { cells } = buildRows('2027-03', 1)[4];
  expect(cells.map((cell) => cell.dayOfMonth)).toEqual([29, 30, 31, 1, 2, 3, 4]);
});

test('numbers the rows by consecutive weeks', () => {
  expect(buildRows('2027-05', 1).map((row) => row.weekNumber)).toEqual([17, 18, 19, 20, 21, 22]);
});

test.each([
  [4, 53],
  [5, 1],
])('a row from weekday %i that holds 1 January 2027 is week %i', (firstWeekday, expectedWeek) => {
  expect(buildRows('2027-01', firstWeekday)[0].weekNumber).toBe(expectedWeek);
});

test('a band that starts late in the row is open when its stay continues', () => {
  const plan = createCyclePlan(createCustomCycle('AAAAABB BAAAAAA', '2027-03-01'));
  expect(buildRows('2027-03', 1, plan)[0].bands[1].isStayEnd).toBe(false);
});

test('a band is closed where its stay ends with the row', () => {
  const plan = createCyclePlan(createCustomCycle('AAAAAAA BBBBBBB', '2027-03-01'));
  expect(buildRows('2027-03', 1, plan)[1].bands).toEqual([
    { parent: 'B', startColumn: 0, columnCount: 7, isStayStart: true, isStayEnd: true },
  ]);
});

test('a row of dates without a plan has one band without a parent', () => {
  const [row] = buildRows('2027-03', 1, createSchedulePlan({ rotations: [] }));
  expect(row.bands).toMatchObject([{ parent: null, columnCount: 7 }]);
});

test('marks the cells of the neighboring month', () => {
  const cells = buildRows('2027-01', 1)[0].cells.slice(3, 5);
  expect(cells).toMatchObject([
    { dayOfMonth: 31, isInMonth: false },
    { dayOfMonth: 1, isInMonth: true },
  ]);
});

test.each([1, 6, 7])(
  'a row that starts on weekday %i has the week number of its Thursday',
  (firstWeekday) => {
    expect(
      buildRows('2027-01', firstWeekday)
        .slice(0, 2)
        .map((row) => row.weekNumber),
    ).toEqual([53, 1]);
  },
);

test('a band is open where its stay continues on another row', () => {
  const plan = createCyclePlan(createCustomCycle('AABBAAA', '2027-03-01'));
  expect(buildRows('2027-03', 1, plan)[0].bands).toEqual([
    { parent: 'A', startColumn: 0, columnCount: 2, isStayStart: false, isStayEnd: true },
    { parent: 'B', startColumn: 2, columnCount: 2, isStayStart: true, isStayEnd: true },
    { parent: 'A', startColumn: 4, columnCount: 3, isStayStart: true, isStayEnd: false },
  ]);
});

test('a holiday span continues across its split', () => {
  const holiday = createCustomHoliday(
    'Break',
    [],
    [createPeriod('2027-03-02', '2027-03-05', 'B', { splitDate: '2027-03-04' })],
  );
  const [row] = buildRows('2027-03', 1, createSchedulePlan({ holidays: [holiday] }));
  expect(row.holidaySpans).toEqual([{ holiday, startColumn: 1, columnCount: 4 }]);
});

test('a daytime holiday has a span', () => {
  const visitTimes = { startTime: '09:00', endTime: '19:00' };
  const holiday = createCustomHoliday('Break', [
    createHolidayRule(createFixedDatesRule('03-07', '03-07'), 'B', { visitTimes }),
  ]);
  const [row] = buildRows('2027-03', 1, createSchedulePlan({ holidays: [holiday] }));
  expect(row.holidaySpans).toEqual([{ holiday, startColumn: 6, columnCount: 1 }]);
});
