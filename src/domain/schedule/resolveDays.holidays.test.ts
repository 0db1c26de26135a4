import {
  createCustomCycle,
  createCustomHoliday,
  createHoliday,
  createHolidayRule,
  createPeriod,
  createRotation,
} from '../../../preview/scenarios/builders';
import { createSchedulePlan } from '../../../test/support/planFixtures';
import { resolveDate, resolveNights, resolveRange } from '../../../test/support/resolveRange';
import { createFixedDatesRule } from '../holidays/dateRules';

function createFixedRule(startMonthDay, endMonthDay, assignment = 'B') {
  return createHolidayRule(createFixedDatesRule(startMonthDay, endMonthDay), assignment);
}

/** Has no rotation, so a date that the holiday does not cover resolves to no parent. */
function createHolidayOnlyPlan({ rules = [], periods = [] }) {
  return createSchedulePlan({
    rotations: [],
    holidays: [createCustomHoliday('Break', rules, periods)],
  });
}

describe('coverage', () => {
  test('a holiday overrides the rotation, which keeps counting', () => {
    const plan = createSchedulePlan({
      rotations: [createRotation(createCustomCycle('AAB', '2027-07-01'))],
      holidays: [createCustomHoliday('Break', [createFixedRule('07-01', '07-04')])],
    });
    expect(resolveNights(plan, '2027-07-01', '2027-07-07')).toBe('BBBBABA');
  });

  test('returns the holiday object of the plan as the source', () => {
    const plan = createHolidayOnlyPlan({ rules: [createFixedRule('07-01', '07-04')] });
    expect(resolveDate(plan, '2027-07-04').source.holiday).toBe(plan.holidays[0]);
  });

  test('a holiday without rules and periods follows the rotation', () => {
    const plan = createSchedulePlan({ holidays: [createHoliday('christmas', [])] });
    expect(resolveDate(plan, '2027-12-24').source.type).toBe('rotation');
  });

  test('New Year does not flip an alternating occurrence', () => {
    const plan = createHolidayOnlyPlan({
      rules: [createFixedRule('12-30', '01-02', 'alternate_even_A')],
    });
    expect(resolveNights(plan, '2027-12-29', '2028-01-03')).toBe('-BBBB-');
  });

  test('a range in January includes the Christmas period of the year before', () => {
    const plan = createHolidayOnlyPlan({
      periods: [createPeriod('2026-12-18', '2027-01-04', 'B')],
    });
    expect(resolveNights(plan, '2027-01-01', '2027-01-05')).toBe('BBBB-');
  });

  test('finds the last of 183 nights that start on 31 December', () => {
    const plan = createHolidayOnlyPlan({ rules: [createFixedRule('12-31', '07-01')] });
    expect(resolveNights(plan, '2027-07-01', '2027-07-02')).toBe('B-');
  });

  test('finds an occurrence that starts 70 days before its year', () => {
    const dateRule = {
      type: 'nth_weekday',
      month: 1,
      weekday: 5,
      ordinal: 1,
      startOffsetDays: -70,
      endOffsetDays: 0,
    };
    const plan = createHolidayOnlyPlan({ rules: [createHolidayRule(dateRule, 'B')] });
    expect(resolveNights(plan, '2026-10-22', '2026-10-23')).toBe('-B');
  });

  test('a birthday on 29 February covers one night in a common year', () => {
    const plan = createHolidayOnlyPlan({ rules: [createFixedRule('02-29', '02-29')] });
    expect(resolveNights(plan, '2027-02-27', '2027-03-01')).toBe('-B-');
  });

  test('a previous_night rule covers nothing without a rotation', () => {
    const plan = createHolidayOnlyPlan({
      rules: [createFixedRule('07-01', '07-02', 'previous_night')],
    });
    expect(resolveNights(plan, '2027-07-01', '2027-07-02')).toBe('--');
  });

  test('a Monday holiday extends the weekend through Sunday night', () => {
    const dateRule = {
      type: 'nth_weekday',
      month: 1,
      weekday: 1,
      ordinal: 3,
      startOffsetDays: -1,
      endOffsetDays: -1,
    };
    const plan = createSchedulePlan({
      rotations: [createRotation(createCustomCycle('AAAABBA'))],
      holidays: [createCustomHoliday('Break', [createHolidayRule(dateRule, 'previous_night')])],
    });
    expect(resolveNights(plan, '2027-01-14', '2027-01-18')).toBe('ABBBA');
  });
});

describe('precedence', () => {
  test('the first holiday in list order wins', () => {
    const holidays = [
      createCustomHoliday('Break', [createFixedRule('07-02', '07-03', 'A')]),
      createCustomHoliday('Break', [], [createPeriod('2027-07-01', '2027-07-04', 'B')]),
    ];
    expect(resolveNights(createSchedulePlan({ holidays }), '2027-07-01', '2027-07-04')).toBe(
      'BAAB',
    );
  });

  test('a period removes the rule occurrences of its year', () => {
    const plan = createHolidayOnlyPlan({
      rules: [createFixedRule('07-01', '07-02')],
      periods: [createPeriod('2027-08-01', '2027-08-02', 'B')],
    });
    expect(resolveNights(plan, '2027-07-01', '2027-07-02')).toBe('--');
  });

  test('a period leaves the rule occurrences of other years', () => {
    const plan = createHolidayOnlyPlan({
      rules: [createFixedRule('07-01', '07-02')],
      periods: [createPeriod('2027-08-01', '2027-08-02', 'B')],
    });
    expect(resolveNights(plan, '2028-07-01', '2028-07-02')).toBe('BB');
  });

  test('a period wins over an earlier rule occurrence of another year', () => {
    const plan = createHolidayOnlyPlan({
      rules: [createFixedRule('12-30', '01-02', 'A')],
      periods: [createPeriod('2028-01-01', '2028-01-03', 'B')],
    });
    expect(resolveNights(plan, '2027-12-30', '2028-01-03')).toBe('AABBB');
  });

  test('the rule with the earlier start date wins', () => {
    const plan = createHolidayOnlyPlan({
      rules: [createFixedRule('07-02', '07-04', 'B'), createFixedRule('07-01', '07-03', 'A')],
    });
    expect(resolveNights(plan, '2027-07-01', '2027-07-04')).toBe('AAAB');
  });

  test('the earlier row wins between rules with one start date', () => {
    const plan = createHolidayOnlyPlan({
      rules: [createFixedRule('07-01', '07-02', 'B'), createFixedRule('07-01', '07-03', 'A')],
    });
    expect(resolveNights(plan, '2027-07-01', '2027-07-03')).toBe('BBA');
  });
});

describe('daytime holidays', () => {
  const visitTimes = { startTime: '09:00', endTime: '19:00' };

  function createDaytimePlan(assignment) {
    const rule = createHolidayRule(createFixedDatesRule('05-09', '05-10'), assignment, {
      visitTimes,
    });
    return createSchedulePlan({ holidays: [createCustomHoliday('Break', [rule])] });
  }

  test('leaves the night to the rotation', () => {
    expect(resolveDate(createDaytimePlan('B'), '2027-05-09')).toMatchObject({
      effectiveParent: 'A',
      source: { type: 'rotation' },
    });
  });

  test('gives the assigned parent a visit on each of its dates', () => {
    const days = resolveRange(createDaytimePlan('B'), '2027-05-08', '2027-05-11');
    const expectedVisit = { parent: 'B', startTime: '09:00', endTime: '19:00' };
    expect(days.map((day) => day.visits)).toEqual([[], [expectedVisit], [expectedVisit], []]);
  });

  test('names the holiday also when its visit is dropped', () => {
    const plan = createDaytimePlan('A');
    expect(resolveDate(plan, '2027-05-09')).toMatchObject({
      visits: [],
      daytimeHolidays: plan.holidays,
    });
  });
});

test('lists a holiday once when two of its daytime rules share a date', () => {
  const visitTimes = { startTime: '09:00', endTime: '12:00' };
  const rule = createHolidayRule(createFixedDatesRule('05-17', '05-17'), 'B', { visitTimes });
  const plan = createHolidayOnlyPlan({ rules: [rule, { ...rule, assignment: 'A' }] });
  expect(resolveDate(plan, '2027-05-17').daytimeHolidays).toHaveLength(1);
});

test('a holiday that ends before the range makes its first date a handover', () => {
  const plan = createSchedulePlan({
    holidays: [createCustomHoliday('Break', [createFixedRule('07-01', '07-04')])],
  });
  expect(resolveDate(plan, '2027-07-05').isHandover).toBe(true);
});
