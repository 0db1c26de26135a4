import * as fc from 'fast-check';
import { createDeviation } from '../../../preview/scenarios/builders';
import { resolveRange } from '../../../test/support/resolveRange';
import { addDays } from '../dates/localDate';
import { countDeviationDays } from '../totals/countDeviationDays';
import { countNights } from '../totals/countNights';
import { listStays } from '../totals/listStays';

const OPTIONS = { seed: 20270110, numRuns: 150 };

const createInteger = (min, max) => fc.integer({ min, max });
const createPattern = (minLength, maxLength) => fc.array(parent, { minLength, maxLength });

const parent = fc.constantFrom('A', 'B');
const weekday = createInteger(1, 7);
const date = createInteger(0, 1100).map((offset) => addDays('2026-01-01', offset));
const offsets = { startOffsetDays: createInteger(-70, 0), endOffsetDays: createInteger(0, 70) };

const cycle = fc.oneof(
  fc.record({
    type: fc.constantFrom('one_week', 'two_week'),
    startDate: date,
    startParent: parent,
    handoverWeekday: weekday,
  }),
  fc.record({ type: fc.constant('custom'), startDate: date, pattern: createPattern(1, 56) }),
  fc.record({
    type: fc.constant('week_parity'),
    handoverWeekday: weekday,
    pattern: createPattern(14, 14),
  }),
  fc.record({
    type: fc.constant('monthly_weekends'),
    weekendOrdinals: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
    weekendBasis: fc.constantFrom('friday', 'full_weekend'),
    pattern: createPattern(14, 14),
  }),
);

const rotations = fc.tuple(cycle, cycle, date).map(([firstCycle, secondCycle, validFrom]) => [
  { ...firstCycle, validFrom: null, handoverTime: null },
  { ...secondCycle, validFrom, handoverTime: '16:00' },
]);

const dateRule = fc.oneof(
  fc
    .tuple(createInteger(1, 53), createInteger(0, 5), fc.constantFrom(0, -2, -3))
    .map(([startWeek, extraWeekCount, startOffsetDays]) => ({
      type: 'iso_weeks',
      startWeek,
      endWeek: Math.min(startWeek + extraWeekCount, 53),
      startOffsetDays,
    })),
  fc.record({ type: fc.constant('easter'), ...offsets }),
  fc.tuple(date, createInteger(0, 181)).map(([startDate, dayCount]) => ({
    type: 'fixed_dates',
    startMonthDay: startDate.slice(5),
    endMonthDay: addDays(startDate, dayCount).slice(5),
  })),
  fc.record({
    type: fc.constant('nth_weekday'),
    month: createInteger(1, 12),
    weekday,
    ordinal: fc.constantFrom(1, 2, 3, 4, -1),
    ...offsets,
  }),
);

const holidayRule = fc.record({
  dateRule,
  firstYear: fc.constantFrom(null, 2027),
  lastYear: fc.constantFrom(null, 2028),
  assignment: fc.constantFrom('A', 'B', 'alternate_even_A', 'alternate_even_B', 'previous_night'),
  split: fc.constantFrom(
    null,
    { type: 'half' },
    { type: 'weekly' },
    { type: 'fixed_date', monthDay: '12-28' },
  ),
  visitTimes: fc.constant(null),
});

const period = fc
  .tuple(date, createInteger(1, 60), parent)
  .map(([startDate, dayCount, firstParent]) => ({
    startDate,
    endDate: addDays(startDate, dayCount),
    year: Number(startDate.slice(0, 4)),
    firstParent,
    splitDate: addDays(startDate, 1),
  }));

const holiday = fc.record({
  kind: fc.constant('custom'),
  name: fc.constant('Break'),
  rules: fc.array(holidayRule, { maxLength: 2 }),
  periods: fc.array(period, { maxLength: 1 }),
});

const visitRule = fc.record({
  parent,
  startDate: date,
  endDate: fc.constant(null),
  intervalWeeks: fc.constantFrom(1, 2),
  startTime: fc.constant('17:00'),
  endTime: fc.constant('19:00'),
});

const deviation = fc
  .tuple(date, createInteger(0, 40), parent)
  .map(([startDate, dayCount, actualParent]) =>
    createDeviation(startDate, addDays(startDate, dayCount), actualParent),
  );

const sample = fc.record({
  plan: fc.record({
    rotations,
    holidays: fc.array(holiday, { maxLength: 4 }),
    visitRules: fc.array(visitRule, { maxLength: 2 }),
  }),
  deviations: fc.array(deviation, { maxLength: 5 }),
  startDate: date,
  dayCount: createInteger(2, 250),
});

function resolveSample({ plan, deviations, startDate, dayCount }) {
  return resolveRange(plan, startDate, addDays(startDate, dayCount - 1), deviations);
}

function assertProperty(predicate) {
  return fc.assert(fc.property(sample, predicate), OPTIONS);
}

test('resolving a range equals resolving its parts', async () => {
  await assertProperty((input) => {
    const headCount = Math.floor(input.dayCount / 2);
    const head = resolveSample({ ...input, dayCount: headCount });
    const tail = resolveSample({
      ...input,
      startDate: addDays(input.startDate, headCount),
      dayCount: input.dayCount - headCount,
    });
    expect([...head, ...tail]).toEqual(resolveSample(input));
  });
});

test('the nights of both parents add up to the range', async () => {
  await assertProperty((input) => {
    const { planned, effective } = countNights(resolveSample(input));
    expect([planned.A + planned.B, effective.A + effective.B]).toEqual([
      input.dayCount,
      input.dayCount,
    ]);
  });
});

test('the stays add up to the range', async () => {
  await assertProperty((input) => {
    const stays = listStays(resolveSample(input));
    expect(stays.reduce((sum, stay) => sum + stay.nightCount, 0)).toBe(input.dayCount);
  });
});

test('the net deviation days are the effective minus the planned nights of A', async () => {
  await assertProperty((input) => {
    const days = resolveSample(input);
    const { planned, effective } = countNights(days);
    expect(countDeviationDays(days).net).toBe(effective.A - planned.A);
  });
});
