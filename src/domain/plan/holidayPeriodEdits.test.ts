import { createHoliday, createPeriod, createWeekRule } from '../../../preview/scenarios/builders';
import { createContextOn, createHolidayPlan } from '../../../test/support/planFixtures';
import {
  canHavePeriods,
  listPeriodYears,
  listYearPeriods,
  setYearPeriods,
} from './holidayPeriodEdits';

const context = createContextOn('2027-03-10');

test.each([
  [null, true],
  [{ startTime: '09:00', endTime: '19:00' }, false],
])('canHavePeriods with a second rule of visitTimes %j is %s', (visitTimes, expectedResult) => {
  const rules = [createWeekRule(8, 8, 'A'), createWeekRule(9, 9, 'B', { visitTimes })];
  expect(canHavePeriods(createHoliday('winter', rules))).toBe(expectedResult);
});

test('listPeriodYears lists each year once, ascending', () => {
  const periods = ['2028-07-01', '2027-07-01', '2028-08-01'].map((date) =>
    createPeriod(date, date, 'A'),
  );
  expect(listPeriodYears(createHoliday('summer', [], periods))).toEqual([2027, 2028]);
});

describe('listYearPeriods', () => {
  test('gives a rule that splits in half as one period with a split date', () => {
    const holiday = createHoliday('winter', [
      createWeekRule(8, 8, 'B', { split: { type: 'half' } }),
    ]);
    expect(listYearPeriods(holiday, 2027, [])).toEqual([
      createPeriod('2027-02-22', '2027-02-28', 'B', { splitDate: '2027-02-26' }),
    ]);
  });

  test('gives a rule that splits weekly as one period a week', () => {
    const rule = createWeekRule(27, 29, 'A', { split: { type: 'weekly' } });
    expect(listYearPeriods(createHoliday('summer', [rule]), 2027, [])).toEqual([
      createPeriod('2027-07-05', '2027-07-11', 'A'),
      createPeriod('2027-07-12', '2027-07-18', 'B'),
      createPeriod('2027-07-19', '2027-07-25', 'A'),
    ]);
  });
});

describe('setYearPeriods', () => {
  const period2026 = createPeriod('2026-02-23', '2026-03-01', 'B');
  const plan = createHolidayPlan([
    createHoliday('winter', [createWeekRule(8, 8, 'A')], [period2026]),
  ]);

  function setPeriods(year, periods) {
    return setYearPeriods(plan, { holidayId: 'winter', year, periods }, context);
  }

  test('keeps the periods of other years', () => {
    const period2027 = createPeriod('2027-03-01', '2027-03-07', 'A');
    expect(setPeriods(2027, [period2027]).holidays[0].periods).toMatchObject([
      period2026,
      period2027,
    ]);
  });

  test('replaces the periods of the year', () => {
    const edited = { ...period2026, firstParent: 'A' };
    expect(setPeriods(2026, [edited]).holidays[0].periods).toMatchObject([edited]);
  });

  test('keeps the row of an unedited period beside an added one', () => {
    const added = createPeriod('2026-03-09', '2026-03-15', 'A');
    expect(setPeriods(2026, [period2026, added]).holidays[0].periods[0]).toBe(
      plan.holidays[0].periods[0],
    );
  });

  test('removes the periods of the year when given none', () => {
    expect(setPeriods(2026, []).holidays[0].periods).toEqual([]);
  });

  test('returns the same plan for an unedited period', () => {
    expect(setPeriods(2026, [period2026])).toBe(plan);
  });

  test('returns the same plan for the dates that the rule already gives', () => {
    expect(setPeriods(2027, [createPeriod('2027-02-22', '2027-02-28', 'A')])).toBe(plan);
  });
});
