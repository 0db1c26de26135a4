import { createCustomCycle, createRotation } from '../../../preview/scenarios/builders';
import { createCyclePlan, createSchedulePlan } from '../../../test/support/planFixtures';
import { resolveDate, resolveNights, resolveRange } from '../../../test/support/resolveRange';
import { parsePattern } from '../rotation/templates';

function createWeeklyPlan(type, startDate, handoverWeekday, startParent = 'A') {
  return createCyclePlan({ type, startDate, startParent, handoverWeekday });
}

function createEvenWeeksPlan(handoverWeekday) {
  return createCyclePlan({
    type: 'week_parity',
    handoverWeekday,
    pattern: parsePattern('AAAAAAA BBBBBBB'),
  });
}

function createWeekendPlan(weekendOrdinals, weekendBasis) {
  const pattern = parsePattern('BBAAAAA AAAAAAA');
  return createCyclePlan({ type: 'monthly_weekends', weekendOrdinals, weekendBasis, pattern });
}

function listDatesWithB(plan, startDate, endDate) {
  const days = resolveRange(plan, startDate, endDate);
  return days.filter((day) => day.effectiveParent === 'B').map((day) => day.date);
}

describe('one-week and two-week rotations', () => {
  test('a one-week rotation changes parent every 7 nights', () => {
    const plan = createWeeklyPlan('one_week', '2027-01-04', 1);
    expect(resolveNights(plan, '2027-01-04', '2027-01-18')).toBe('AAAAAAABBBBBBBA');
  });

  test('a two-week rotation changes parent every 14 nights', () => {
    const plan = createWeeklyPlan('two_week', '2027-01-04', 1);
    expect(resolveNights(plan, '2027-01-04', '2027-02-01')).toBe('AAAAAAAAAAAAAABBBBBBBBBBBBBBA');
  });

  test('startParent B has the first week', () => {
    const plan = createWeeklyPlan('one_week', '2027-01-04', 1, 'B');
    expect(resolveNights(plan, '2027-01-10', '2027-01-11')).toBe('BA');
  });

  test('continues backwards before startDate', () => {
    const plan = createWeeklyPlan('one_week', '2027-01-04', 1);
    expect(resolveNights(plan, '2026-12-27', '2027-01-04')).toBe('ABBBBBBBA');
  });

  test('anchors on the last handoverWeekday on or before startDate', () => {
    const plan = createWeeklyPlan('one_week', '2027-01-06', 5);
    expect(resolveNights(plan, '2026-12-31', '2027-01-08')).toBe('BAAAAAAAB');
  });

  test.each([
    ['2026-12-28', 'B'],
    ['2027-01-04', 'A'],
  ])('keeps alternating across week 53: %s is with %s', (date, expectedParent) => {
    const plan = createWeeklyPlan('one_week', '2026-01-05', 1);
    expect(resolveDate(plan, date).effectiveParent).toBe(expectedParent);
  });

  test('hands over on the Monday after the European clock change', () => {
    const plan = createWeeklyPlan('one_week', '2027-01-04', 1);
    expect(resolveNights(plan, '2027-03-28', '2027-03-29')).toBe('BA');
  });
});

describe('custom rotations', () => {
  test('repeats the pattern from startDate', () => {
    const plan = createCyclePlan(createCustomCycle('AAB', '2027-01-06'));
    expect(resolveNights(plan, '2027-01-06', '2027-01-12')).toBe('AABAABA');
  });

  test('repeats the pattern before startDate', () => {
    const plan = createCyclePlan(createCustomCycle('AAB', '2027-01-06'));
    expect(resolveNights(plan, '2027-01-02', '2027-01-06')).toBe('BAABA');
  });

  test('repeats a pattern of 56 nights', () => {
    const plan = createCyclePlan(createCustomCycle('B' + 'A'.repeat(55), '2027-01-01'));
    expect(listDatesWithB(plan, '2027-01-01', '2027-04-30')).toEqual([
      '2027-01-01',
      '2027-02-26',
      '2027-04-23',
    ]);
  });
});

describe('even and odd weeks', () => {
  test.each([
    ['2026-12-21', 'A'],
    ['2026-12-28', 'B'],
    ['2027-01-04', 'B'],
    ['2027-01-11', 'A'],
  ])('treats weeks 53 and 1 as odd: %s is with %s', (date, expectedParent) => {
    expect(resolveDate(createEvenWeeksPlan(1), date).effectiveParent).toBe(expectedParent);
  });

  test('takes the week number from the handover date', () => {
    expect(resolveNights(createEvenWeeksPlan(5), '2027-01-14', '2027-01-22')).toBe('BAAAAAAAB');
  });
});

describe('weekends of the month', () => {
  test('gives consecutive weekends for a 5th followed by a 1st', () => {
    const plan = createWeekendPlan([1, 3, 5], 'friday');
    expect(listDatesWithB(plan, '2025-01-27', '2025-02-16')).toEqual([
      '2025-01-31',
      '2025-02-01',
      '2025-02-07',
      '2025-02-08',
    ]);
  });

  test('gives no 5th weekend in February 2027', () => {
    expect(listDatesWithB(createWeekendPlan([5], 'friday'), '2027-02-01', '2027-02-28')).toEqual(
      [],
    );
  });

  test('counts by Friday', () => {
    const plan = createWeekendPlan([2, 4], 'friday');
    expect(listDatesWithB(plan, '2027-05-01', '2027-05-31')).toEqual([
      '2027-05-14',
      '2027-05-15',
      '2027-05-28',
      '2027-05-29',
    ]);
  });

  test('counts by full weekend', () => {
    const plan = createWeekendPlan([2, 4], 'full_weekend');
    expect(listDatesWithB(plan, '2027-05-01', '2027-05-31')).toEqual([
      '2027-05-07',
      '2027-05-08',
      '2027-05-21',
      '2027-05-22',
    ]);
  });

  test('gives no ordinal to a weekend whose Sunday is in the next month', () => {
    const plan = createWeekendPlan([1, 2, 3, 4, 5], 'full_weekend');
    expect(resolveNights(plan, '2027-07-30', '2027-07-31')).toBe('AA');
  });

  test('counts a full weekend by its Saturday when its Sunday is the 8th', () => {
    expect(
      listDatesWithB(createWeekendPlan([1], 'full_weekend'), '2027-08-01', '2027-08-31'),
    ).toEqual(['2027-08-06', '2027-08-07']);
  });

  test('starts a 1st full weekend on the last Friday of the previous month', () => {
    expect(resolveNights(createWeekendPlan([1], 'full_weekend'), '2027-04-29', '2027-05-02')).toBe(
      'ABBA',
    );
  });
});

describe('rotation versions', () => {
  const first = createRotation(createCustomCycle('A'), { handoverTime: '16:00' });
  const second = createRotation(createCustomCycle('B'), { validFrom: '2027-09-01' });
  const third = createRotation(createCustomCycle('A'), {
    validFrom: '2027-09-03',
    handoverTime: '08:00',
  });
  const plan = createSchedulePlan({ rotations: [third, first, second] });

  test('applies each version from its validFrom, in any row order', () => {
    expect(resolveNights(plan, '2027-08-31', '2027-09-03')).toBe('ABBA');
  });

  test('reports the handover time of the version in force', () => {
    const days = resolveRange(plan, '2027-08-31', '2027-09-03');
    expect(days.map((day) => day.handoverTime)).toEqual(['16:00', null, null, '08:00']);
  });

  test('returns the rotation object of the plan as the source', () => {
    expect(resolveDate(plan, '2027-09-02').source.rotation).toBe(second);
  });

  test('gives no parent without a rotation', () => {
    expect(resolveDate(createSchedulePlan({ rotations: [] }), '2027-01-04')).toMatchObject({
      plannedParent: null,
      effectiveParent: null,
      source: null,
    });
  });
});

describe('ranges', () => {
  test('lists each date across a leap day', () => {
    const days = resolveRange(createSchedulePlan(), '2028-02-28', '2028-03-01');
    expect(days.map((day) => day.date)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  test('gives no day for a reversed range', () => {
    expect(resolveRange(createSchedulePlan(), '2027-01-05', '2027-01-01')).toEqual([]);
  });

  test.each([
    ['1989-12-31', '1990-01-01', 'AB'],
    ['2100-01-03', '2100-01-04', 'BB'],
  ])('resolves %s to %s, outside the supported dates', (startDate, endDate, expectedNights) => {
    expect(resolveNights(createEvenWeeksPlan(1), startDate, endDate)).toBe(expectedNights);
  });
});
