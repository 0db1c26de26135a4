import {
  createCustomCycle,
  createCustomHoliday,
  createHolidayRule,
  createPeriod,
  createRotation,
} from '../../../preview/scenarios/builders';
import { createFixedDatesRule, createWeeksRule } from '../holidays/dateRules';
import { getPeriodOccurrence, listHolidayOccurrences } from './listHolidayOccurrences';

function getRuleOccurrence(rule, year, rotations) {
  return listHolidayOccurrences(createCustomHoliday('Break', [rule]), year, rotations)[0] ?? null;
}

function getDates(dateRule, year) {
  const occurrence = getRuleOccurrence(createHolidayRule(dateRule, 'B'), year, []);
  return occurrence && [occurrence.startDate, occurrence.endDate];
}

function formatParts(occurrence) {
  return occurrence.parts.map((part) => [part.parent, part.startDate, part.endDate].join(' '));
}

describe('dates', () => {
  test.each([
    [40, 2026, ['2026-09-28', '2026-10-04']],
    [9, 2026, ['2026-02-23', '2026-03-01']],
    [8, 2027, ['2027-02-22', '2027-02-28']],
    [1, 2026, ['2025-12-29', '2026-01-04']],
    [53, 2026, ['2026-12-28', '2027-01-03']],
    [53, 2027, null],
  ])('week %i of %i is %j', (week, year, expectedDates) => {
    expect(getDates(createWeeksRule(week, week), year)).toEqual(expectedDates);
  });

  test('endWeek 53 means 52 in a year with 52 weeks', () => {
    expect(getDates(createWeeksRule(52, 53), 2027)).toEqual(['2027-12-27', '2028-01-02']);
  });

  test.each([
    [-2, '2027-02-20'],
    [-3, '2027-02-19'],
  ])('startOffsetDays %i starts week 8 on %s', (startOffsetDays, expectedDate) => {
    expect(getDates({ ...createWeeksRule(8, 8), startOffsetDays }, 2027)).toEqual([
      expectedDate,
      '2027-02-28',
    ]);
  });

  test('Easter offsets count from Easter Sunday', () => {
    const dateRule = { type: 'easter', startOffsetDays: -8, endOffsetDays: 1 };
    expect(getDates(dateRule, 2027)).toEqual(['2027-03-20', '2027-03-29']);
  });

  test.each([
    [3, 1, 1, '2026-01-19'],
    [-1, 1, 5, '2026-05-25'],
    [1, 1, 9, '2026-09-07'],
    [4, 4, 11, '2026-11-26'],
    [1, 7, 2, '2026-02-01'],
    [-1, 7, 5, '2026-05-31'],
  ])('ordinal %i of weekday %i in month %i is %s', (ordinal, weekday, month, expectedDate) => {
    const dateRule = {
      type: 'nth_weekday',
      ordinal,
      weekday,
      month,
      startOffsetDays: 0,
      endOffsetDays: 0,
    };
    expect(getDates(dateRule, 2026)).toEqual([expectedDate, expectedDate]);
  });

  test('nth weekday offsets count from that weekday', () => {
    const dateRule = {
      type: 'nth_weekday',
      ordinal: 4,
      weekday: 4,
      month: 11,
      startOffsetDays: -1,
      endOffsetDays: 2,
    };
    expect(getDates(dateRule, 2026)).toEqual(['2026-11-25', '2026-11-28']);
  });

  test('fixed dates end in the next year when the end sorts before the start', () => {
    expect(getDates(createFixedDatesRule('12-30', '01-02'), 2027)).toEqual([
      '2027-12-30',
      '2028-01-02',
    ]);
  });

  test.each([
    [2027, '2027-02-28'],
    [2028, '2028-02-29'],
  ])('02-29 in %i is %s', (year, expectedDate) => {
    expect(getDates(createFixedDatesRule('02-29', '02-29'), year)).toEqual([
      expectedDate,
      expectedDate,
    ]);
  });

  test.each([
    [2026, null],
    [2027, expect.objectContaining({ year: 2027 })],
    [2028, expect.objectContaining({ year: 2028 })],
    [2029, null],
  ])('firstYear 2027 and lastYear 2028 bound the year %i', (year, expectedOccurrence) => {
    const rule = createHolidayRule(createWeeksRule(8, 8), 'B', { firstYear: 2027, lastYear: 2028 });
    expect(getRuleOccurrence(rule, year, [])).toEqual(expectedOccurrence);
  });
});

describe('assignments', () => {
  test.each([
    ['A', 2027, 'A'],
    ['A', 2028, 'A'],
    ['B', 2027, 'B'],
    ['alternate_even_A', 2026, 'A'],
    ['B', 2028, 'B'],
    ['alternate_even_A', 2028, 'A'],
    ['alternate_even_A', 2027, 'B'],
    ['alternate_even_B', 2028, 'B'],
    ['alternate_even_B', 2027, 'A'],
  ])('%s gives %i to %s', (assignment, year, expectedParent) => {
    const rule = createHolidayRule(createWeeksRule(8, 8), assignment);
    expect(getRuleOccurrence(rule, year, []).parts[0].parent).toBe(expectedParent);
  });

  const previousNightRule = createHolidayRule(
    createFixedDatesRule('01-05', '01-05'),
    'previous_night',
  );

  test('previous_night uses the rotation version of the date before', () => {
    const rotations = [
      createRotation(createCustomCycle('B')),
      createRotation(createCustomCycle('A'), { validFrom: '2027-01-05' }),
    ];
    expect(getRuleOccurrence(previousNightRule, 2027, rotations).parts[0].parent).toBe('B');
  });

  test('previous_night takes the parent of the one night before the occurrence', () => {
    const rotations = [createRotation(createCustomCycle('BAAAAAA', '2027-01-04'))];
    expect(getRuleOccurrence(previousNightRule, 2027, rotations).parts[0].parent).toBe('B');
  });

  test('previous_night gives no occurrence without a rotation', () => {
    expect(getRuleOccurrence(previousNightRule, 2027, [])).toBeNull();
  });
});

describe('splits', () => {
  function listParts(startMonthDay, endMonthDay, split) {
    const rule = createHolidayRule(createFixedDatesRule(startMonthDay, endMonthDay), 'B', {
      split,
    });
    return formatParts(getRuleOccurrence(rule, 2027, []));
  }

  test.each([
    ['07-01', ['B 2027-07-01 2027-07-01']],
    ['07-02', ['B 2027-07-01 2027-07-01', 'A 2027-07-02 2027-07-02']],
    ['07-04', ['B 2027-07-01 2027-07-02', 'A 2027-07-03 2027-07-04']],
    ['07-05', ['B 2027-07-01 2027-07-03', 'A 2027-07-04 2027-07-05']],
  ])('half of 07-01 to %s rounds up for the first parent', (endMonthDay, expectedParts) => {
    expect(listParts('07-01', endMonthDay, { type: 'half' })).toEqual(expectedParts);
  });

  test.each([
    ['07-07', ['B 2027-07-01 2027-07-07']],
    ['07-08', ['B 2027-07-01 2027-07-07', 'A 2027-07-08 2027-07-08']],
    ['07-16', ['B 2027-07-01 2027-07-07', 'A 2027-07-08 2027-07-14', 'B 2027-07-15 2027-07-16']],
  ])('weekly changes parent every 7 nights of 07-01 to %s', (endMonthDay, expectedParts) => {
    expect(listParts('07-01', endMonthDay, { type: 'weekly' })).toEqual(expectedParts);
  });

  test.each([
    ['12-28', ['B 2027-12-20 2027-12-27', 'A 2027-12-28 2028-01-03']],
    ['01-03', ['B 2027-12-20 2028-01-02', 'A 2028-01-03 2028-01-03']],
    ['12-20', ['A 2027-12-20 2028-01-03']],
    ['12-19', ['B 2027-12-20 2028-01-03']],
    ['01-04', ['B 2027-12-20 2028-01-03']],
  ])(
    'fixed date %s gives the other parent the nights from that date',
    (monthDay, expectedParts) => {
      expect(listParts('12-20', '01-03', { type: 'fixed_date', monthDay })).toEqual(expectedParts);
    },
  );

  test('a fixed date that an occurrence contains twice splits it once', () => {
    const rule = createHolidayRule(createWeeksRule(1, 53), 'B', {
      split: { type: 'fixed_date', monthDay: '12-30' },
    });
    expect(formatParts(getRuleOccurrence(rule, 2026, []))).toEqual([
      'B 2025-12-29 2025-12-29',
      'A 2025-12-30 2027-01-03',
    ]);
  });

  test('a period changes parent on its splitDate', () => {
    const period = createPeriod('2025-12-20', '2026-01-01', 'B', { splitDate: '2025-12-27' });
    expect(formatParts(getPeriodOccurrence(period))).toEqual([
      'B 2025-12-20 2025-12-26',
      'A 2025-12-27 2026-01-01',
    ]);
  });
});

describe('listHolidayOccurrences', () => {
  const holiday = createCustomHoliday(
    'Break',
    [
      createHolidayRule(createWeeksRule(30, 30), 'B'),
      createHolidayRule(createWeeksRule(27, 27), 'B'),
    ],
    [createPeriod('2028-08-01', '2028-08-03', 'B')],
  );

  test('sorts the occurrences of the rules by start date', () => {
    const occurrences = listHolidayOccurrences(holiday, 2027, []);
    expect(occurrences.map((occurrence) => occurrence.startDate)).toEqual([
      '2027-07-05',
      '2027-07-26',
    ]);
  });

  test('names the rule of an occurrence as its origin', () => {
    const [occurrence] = listHolidayOccurrences(holiday, 2027, []);
    expect(occurrence.origin).toEqual({ type: 'rule', rule: holiday.rules[1] });
  });

  test('replaces all rule occurrences with the periods of that year', () => {
    const occurrences = listHolidayOccurrences(holiday, 2028, []);
    expect(occurrences.map((occurrence) => occurrence.origin)).toEqual([
      { type: 'period', period: holiday.periods[0] },
    ]);
  });
});
