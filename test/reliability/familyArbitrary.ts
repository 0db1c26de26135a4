import * as fc from 'fast-check';
import { addDays } from '../../src/domain/dates/localDate';
import { createTimestamp } from '../../src/domain/dates/timestamp';
import { PARENT_PALETTE } from '../../src/domain/family/parentPalette';

const record = (model) => fc.record(model, { noNullPrototype: true });
const integer = (min, max) => fc.integer({ min, max });
const list = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength });
const nullable = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const slot = fc.constantFrom('A', 'B');
const weekday = integer(1, 7);
const date = integer(0, 1400).map((dayCount) => addDays('2025-01-01', dayCount));
const monthDay = fc.constantFrom('02-29', '03-01', '05-17');
const timeRange = { startTime: fc.constant('09:00'), endTime: fc.constantFrom('17:30', '23:59') };
const timestamp = fc
  .tuple(integer(1_700_000_000, 1_900_000_000), fc.constantFrom(-360, 0, 60, 345, 780))
  .map(([seconds, offsetMinutes]) => createTimestamp(seconds * 1000, offsetMinutes));
const stored = { id: fc.constant(''), createdAt: timestamp, updatedAt: timestamp };

const textUnit = fc.oneof(
  fc.constantFrom('æ', 'Ø', '"', "'", '\\', '\n', '\r', '<', '%', '🙂', '\u2028', '\\u00e5'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
const text = fc.string({ unit: textUnit, maxLength: 30 }).map((value) => value.trim());
const name = text.map((value) => `A${[...value].slice(0, 39).join('')}`.trim());

const pattern = (minLength, maxLength) => fc.array(slot, { minLength, maxLength, size: 'max' });
const cycles = [
  {
    type: fc.constantFrom('one_week', 'two_week'),
    startDate: date,
    startParent: slot,
    handoverWeekday: weekday,
  },
  { type: fc.constant('custom'), startDate: date, pattern: pattern(1, 56) },
  { type: fc.constant('week_parity'), handoverWeekday: weekday, pattern: pattern(14, 14) },
  {
    type: fc.constant('monthly_weekends'),
    weekendOrdinals: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
    weekendBasis: fc.constantFrom('friday', 'full_weekend'),
    pattern: pattern(14, 14),
  },
];
const rotation = fc.oneof(
  ...cycles.map((cycle) =>
    record({ ...cycle, ...stored, handoverTime: nullable(timeRange.endTime) }),
  ),
);
const rotations = list(rotation, 3).map((versions) =>
  versions.map((version, index) => ({
    ...version,
    validFrom: [null, '2026-08-17', '2027-09-01'][index],
  })),
);

const offsets = { startOffsetDays: integer(-70, 0), endOffsetDays: integer(0, 70) };
const dateRule = fc.oneof(
  record({
    type: fc.constant('iso_weeks'),
    startWeek: integer(1, 30),
    endWeek: integer(30, 53),
    startOffsetDays: fc.constant(0),
  }),
  record({ type: fc.constant('easter'), ...offsets }),
  record({
    type: fc.constant('fixed_dates'),
    startMonthDay: monthDay,
    endMonthDay: fc.constant('06-01'),
  }),
  record({
    type: fc.constant('nth_weekday'),
    month: integer(1, 12),
    weekday,
    ordinal: fc.constantFrom(1, 2, 3, 4, -1),
    ...offsets,
  }),
);
const ruleFields = {
  ...stored,
  firstYear: nullable(integer(2024, 2026)),
  lastYear: nullable(integer(2026, 2028)),
  dateRule,
  assignment: fc.constantFrom('A', 'B', 'alternate_even_A', 'alternate_even_B', 'previous_night'),
};
const split = fc.oneof(
  record({ type: fc.constantFrom('half', 'weekly') }),
  record({ type: fc.constant('fixed_date'), monthDay }),
);
const nightRule = record({ ...ruleFields, split: nullable(split), visitTimes: fc.constant(null) });
const daytimeRule = record({
  ...ruleFields,
  split: fc.constant(null),
  visitTimes: record(timeRange),
});

const periods = list(record({ ...stored, firstParent: slot, isSplit: fc.boolean() }), 2).map(
  (rows) =>
    rows.map(({ isSplit, ...row }, index) => ({
      ...row,
      year: 2027 - index,
      startDate: `${2027 - index}-12-20`,
      endDate: `${2028 - index}-01-02`,
      splitDate: isSplit ? `${2027 - index}-12-27` : null,
    })),
);

const builtInHolidays = ['christmas', 'winter', 'autumn', 'easter', 'summer'].map((kind) =>
  record({
    id: stored.id,
    kind: fc.constant(kind),
    name: fc.constant(null),
    rules: list(nightRule, 2),
    periods,
  }),
);
const customHoliday = record({
  id: stored.id,
  kind: fc.constant('custom'),
  name,
  rules: list(fc.oneof(nightRule, daytimeRule), 2),
  periods: fc.constant([]),
});
const holidays = fc
  .tuple(list(customHoliday, 2), ...builtInHolidays)
  .chain((groups) => fc.shuffledSubarray(groups.flat(), { minLength: groups.flat().length }));

const visitRule = record({
  ...stored,
  ...timeRange,
  parent: slot,
  startDate: date,
  endDate: nullable(fc.constant('2029-01-01')),
  intervalWeeks: fc.constantFrom(1, 2),
});

const deviation = record({
  ...stored,
  nightCount: integer(1, 30),
  actualParent: slot,
  reason: fc.constantFrom('agreed', 'swap', 'missed', null),
  comment: text,
});
const deviations = list(deviation, 8).map((rows) =>
  rows.map(({ nightCount, ...row }, index) => ({
    ...row,
    startDate: addDays('2026-11-01', index * 30),
    endDate: addDays('2026-11-01', index * 30 + nightCount - 1),
  })),
);

const child = record({
  name,
  birthDate: nullable(date),
  createdAt: timestamp,
  isSharingPlan: fc.boolean(),
  plan: record({
    id: stored.id,
    createdAt: timestamp,
    rotations,
    holidays,
    visitRules: list(visitRule, 2),
  }),
  deviations,
  notes: list(record({ ...stored, date, title: name, body: text }), 8),
});

function assignIds(value) {
  let idCount = 0;
  return JSON.parse(JSON.stringify(value), (key, field) =>
    key === 'id' ? `id-${++idCount}` : field,
  );
}

function toFamilyData({ parentNames, colors, children, preferences }) {
  const createParent = (parentSlot, index) => ({
    id: `parent-${parentSlot}`,
    slot: parentSlot,
    name: parentNames[index],
    color: colors[index].color,
  });
  const data = { children: [], plans: [], deviations: [], notes: [] };
  for (const [index, generated] of assignIds(children).entries()) {
    const { isSharingPlan, plan, deviations: childDeviations, notes, ...fields } = generated;
    const childId = `child-${index}`;
    if (index === 0 || !isSharingPlan) data.plans.push(plan);
    data.children.push({ ...fields, id: childId, planId: data.plans.at(-1).id });
    data.deviations.push(...childDeviations.map((row) => ({ ...row, childId })));
    data.notes.push(...notes.map((row) => ({ ...row, childId })));
  }
  return {
    ...data,
    parents: { A: createParent('A', 0), B: createParent('B', 1) },
    preferences: { ...preferences, selectedChildId: data.children.at(-1)?.id ?? null },
  };
}

/** Valid `FamilyData` with 0 to 3 children and every type of rotation and holiday rule. */
export const familyArbitrary = record({
  parentNames: fc.tuple(name, name),
  colors: fc.shuffledSubarray([...PARENT_PALETTE], { minLength: 2, maxLength: 2 }),
  children: list(child, 3),
  preferences: record({
    language: fc.constantFrom('en', 'nb', null),
    firstWeekday: nullable(weekday),
    colorScheme: fc.constantFrom('light', 'dark', null),
    isHolidayHintDismissed: fc.boolean(),
  }),
}).map(toFamilyData);
