import {
  createCustomHoliday,
  createHoliday,
  createHolidayRule,
  createWeekRule,
} from '../../../preview/scenarios/builders';
import { listHolidayOccurrences } from '../schedule/listHolidayOccurrences';
import { createFixedDatesRule } from './dateRules';
import { findBlockOverlap, findHolidayOverlaps } from './findHolidayOverlaps';

const summer = createHoliday('summer', [createWeekRule(27, 29, 'A')]);

function createDayHoliday(name, monthDay, overrides) {
  return createCustomHoliday(name, [
    createHolidayRule(createFixedDatesRule(monthDay), 'B', overrides),
  ]);
}

function listOverlaps(holidays, year) {
  return findHolidayOverlaps({ rotations: [], holidays, visitRules: [] }, year).map(
    ({ winningHoliday, overriddenHoliday, startDate, endDate }) => [
      winningHoliday.name ?? winningHoliday.kind,
      overriddenHoliday.name ?? overriddenHoliday.kind,
      startDate,
      endDate,
    ],
  );
}

describe('findHolidayOverlaps', () => {
  const birthday = createDayHoliday('Birthday', '07-12');

  test('names the holiday that is higher in the list as the winner', () => {
    expect(listOverlaps([birthday, summer], 2027)).toEqual([
      ['Birthday', 'summer', '2027-07-12', '2027-07-12'],
    ]);
  });

  test('names only the first of three holidays as a winner', () => {
    const overlaps = listOverlaps([summer, birthday, createDayHoliday('Party', '07-12')], 2027);
    expect(overlaps.map(([winnerName]) => winnerName)).toEqual(['summer', 'summer']);
  });

  test('ignores a daytime holiday', () => {
    const visitTimes = { startTime: '09:00', endTime: '19:00' };
    expect(
      listOverlaps([summer, createDayHoliday('Party', '07-12', { visitTimes })], 2027),
    ).toEqual([]);
  });

  test('sorts the overlaps by start date', () => {
    const overlaps = listOverlaps([summer, birthday, createDayHoliday('Party', '07-06')], 2027);
    expect(overlaps.map(([, overriddenName]) => overriddenName)).toEqual(['Party', 'Birthday']);
  });

  test('includes the January nights of the Christmas of that year', () => {
    const rule = createHolidayRule(createFixedDatesRule('12-20', '01-02'), 'A', {
      firstYear: 2027,
    });
    const holidays = [createDayHoliday('New Year', '01-01'), createHoliday('christmas', [rule])];
    expect(listOverlaps(holidays, 2027)).toEqual([
      ['New Year', 'christmas', '2028-01-01', '2028-01-01'],
    ]);
  });

  test('finds an overlap with a week 1 that starts in December', () => {
    const holidays = [
      createDayHoliday('New Year', '12-31'),
      createHoliday('winter', [createWeekRule(1, 1, 'A', { firstYear: 2026 })]),
    ];
    expect(listOverlaps(holidays, 2025)).toEqual([
      ['New Year', 'winter', '2025-12-31', '2025-12-31'],
    ]);
  });

  test('finds an overlap with the Christmas of the year before', () => {
    const rule = createHolidayRule(createFixedDatesRule('12-20', '01-02'), 'A', { lastYear: 2026 });
    const holidays = [createDayHoliday('New Year', '01-01'), createHoliday('christmas', [rule])];
    expect(listOverlaps(holidays, 2027)).toEqual([
      ['New Year', 'christmas', '2027-01-01', '2027-01-01'],
    ]);
  });
});

describe('findBlockOverlap', () => {
  test.each([
    [29, { startDate: '2027-07-19', endDate: '2027-07-25' }],
    [30, null],
  ])('between weeks 27 to 29 and a block from week %i is %j', (startWeek, expectedOverlap) => {
    const holiday = { ...summer, rules: [...summer.rules, createWeekRule(startWeek, 32, 'B')] };
    expect(findBlockOverlap(listHolidayOccurrences(holiday, 2027, []))).toEqual(expectedOverlap);
  });

  test('finds an overlap between later blocks', () => {
    const holiday = {
      ...summer,
      rules: [createWeekRule(25, 25, 'B'), ...summer.rules, createWeekRule(29, 29, 'B')],
    };
    expect(findBlockOverlap(listHolidayOccurrences(holiday, 2027, []))?.startDate).toBe(
      '2027-07-19',
    );
  });

  test('ignores a daytime rule', () => {
    const visitTimes = { startTime: '09:00', endTime: '19:00' };
    const holiday = {
      ...summer,
      rules: [...summer.rules, createWeekRule(28, 28, 'B', { visitTimes })],
    };
    expect(findBlockOverlap(listHolidayOccurrences(holiday, 2027, []))).toBeNull();
  });
});
