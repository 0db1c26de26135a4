import * as fc from 'fast-check';
import { addDays } from '../../src/domain/dates/localDate';
import { createTimestamp } from '../../src/domain/dates/timestamp';
import { PARENT_PALETTE } from '../../src/domain/family/parentPalette';

const generateRecord = (model) => fc.record(model, { noNullPrototype: true });
const generateInteger = (min, max) => fc.integer({ min, max });
const generateList = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength });
const generateNullable = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const slot = fc.constantFrom('A', 'B');
const weekday = generateInteger(1, 7);
const date = generateInteger(0, 1400).map((dayCount) => addDays('2025-01-01', dayCount));
const monthDay = fc.constantFrom('02-29', '03-01', '05-17');
const timeRange = { startTime: fc.constant('09:00'), endTime: fc.constantFrom('17:30', '23:59') };
const timestamp = fc
  .tuple(generateInteger(1_700_000_000, 1_900_000_000), fc.constantFrom(-360, 0, 60, 345, 780))
  .map(([seconds, offsetMinutes]) => createTimestamp(seconds * 1000, offsetMinutes));
const stored = { id: fc.constant(''), createdAt: timestamp, updatedAt: timestamp };

const textUnit = fc.oneof(
  fc.constantFrom('æ', 'Ø', '"', "'", '\\', '\n', '\r', '<', '%', '🙂', '\u2028', '\\u00e5'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
const text = fc.string({ unit: textUnit, maxLength: 30 }).map((value) => value.trim());
const name = text.map((value) => `A${[...value].slice(0, 39).join('')}`.trim());

const generatePattern = (minLength, maxLength) =>
  fc.array(slot, { minLength, maxLength, size: 'max' });
const cycles = [
  {
    type: fc.constantFrom('one_week', 'two_week'),
    startDate: date,
    startParent: slot,
    handoverWeekday: weekday,
  },
  { type: fc.constant('custom'), startDate: date, pattern: generatePattern(1, 56) },
  { type: fc.constant('week_parity'), handoverWeekday: weekday, pattern: generatePattern(14, 14) },
  {
    type: fc.constant('monthly_weekends'),
    weekendOrdinals: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
    weekendBasis: fc.constantFrom('friday', 'full_weekend'),
    pattern: generatePattern(14, 14),
  },
];
const rotation = fc.oneof(
  ...cycles.map((cycle) =>
    generateRecord({ ...cycle, ...stored, handoverTime: generateNullable(timeRange.endTime) }),
  ),
);
const rotations = generateList(rotation, 3).map((versions) =>
  versions.map((version, index) => ({
    ...version,
    validFrom: [null, '2026-08-17', '2027-09-01'][index],
  })),
);

const offsets = { startOffsetDays: generateInteger(-70, 0), endOffsetDays: generateInteger(0, 70) };
const dateRule = fc.oneof(
  generateRecord({
    type: fc.constant('iso_weeks'),
    startWeek: generateInteger(1, 30),
    endWeek: generateInteger(30, 53),
    startOffsetDays: fc.constant(0),
  }),
  generateRecord({ type: fc.constant('easter'), ...offsets }),
  generateRecord({
    type: fc.constant('fixed_dates'),
    startMonthDay: monthDay,
    endMonthDay: fc.constant('06-01'),
  }),
  generateRecord({
    type: fc.constant('nth_weekday'),
    month: generateInteger(1, 12),
    weekday,
    ordinal: fc.constantFrom(1, 2, 3, 4, -1),
    ...offsets,
  }),
);
const ruleFields = {
  ...stored,
  firstYear: generateNullable(generateInteger(2024, 2026)),
  lastYear: generateNullable(generateInteger(2026, 2028)),
  dateRule,
  assignment: fc.constantFrom('A', 'B', 'alternate_even_A', 'alternate_even_B', 'previous_night'),
};
const split = fc.oneof(
  generateRecord({ type: fc.constantFrom('half', 'weekly') }),
  generateRecord({ type: fc.constant('fixed_date'), monthDay }),
);
const nightRule = generateRecord({
  ...ruleFields,
  split: generateNullable(split),
  visitTimes: fc.constant(null),
});
const daytimeRule = generateRecord({
  ...ruleFields,
  split: fc.constant(null),
  visitTimes: generateRecord(timeRange),
});

const periods = generateList(
  generateRecord({ ...stored, firstParent: slot, isSplit: fc.boolean() }),
  2,
).map((rows) =>
  rows.map(({ isSplit, ...row }, index) => ({
    ...row,
    year: 2027 - index,
    startDate: `${2027 - index}-12-20`,
    endDate: `${2028 - index}-01-02`,
    splitDate: isSplit ? `${2027 - index}-12-27` : null,
  })),
);

const builtInHolidays = ['christmas', 'winter', 'autumn', 'easter', 'summer'].map((kind) =>
  generateRecord({
    id: stored.id,
    kind: fc.constant(kind),
    name: fc.constant(null),
    rules: generateList(nightRule, 2),
    periods,
  }),
);
const customHoliday = generateRecord({
  id: stored.id,
  kind: fc.constant('custom'),
  name,
  rules: generateList(fc.oneof(nightRule, daytimeRule), 2),
  periods: fc.constant([]),
});
const holidays = fc
  .tuple(generateList(customHoliday, 2), ...builtInHolidays)
  .chain((groups) => fc.shuffledSubarray(groups.flat(), { minLength: groups.flat().length }));

const visitRule = generateRecord({
  ...stored,
  ...timeRange,
  parent: slot,
  startDate: date,
  endDate: generateNullable(fc.constant('2029-01-01')),
  intervalWeeks: fc.constantFrom(1, 2),
});

const deviation = generateRecord({
  ...stored,
  nightCount: generateInteger(1, 30),
  actualParent: slot,
  reason: fc.constantFrom('agreed', 'swap', 'missed', null),
  comment: text,
});
const deviations = generateList(deviation, 8).map((rows) =>
  rows.map(({ nightCount, ...row }, index) => ({
    ...row,
    startDate: addDays('2026-11-01', index * 30),
    endDate: addDays('2026-11-01', index * 30 + nightCount - 1),
  })),
);

const child = generateRecord({
  name,
  birthDate: generateNullable(date),
  createdAt: timestamp,
  isSharingPlan: fc.boolean(),
  plan: generateRecord({
    id: stored.id,
    createdAt: timestamp,
    rotations,
    holidays,
    visitRules: generateList(visitRule, 2),
  }),
  deviations,
  notes: generateList(generateRecord({ ...stored, date, title: name, body: text }), 8),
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
export const familyArbitrary = generateRecord({
  parentNames: fc.tuple(name, name),
  colors: fc.shuffledSubarray([...PARENT_PALETTE], { minLength: 2, maxLength: 2 }),
  children: generateList(child, 3),
  preferences: generateRecord({
    language: fc.constantFrom('en', 'nb', null),
    firstWeekday: generateNullable(weekday),
    colorScheme: fc.constantFrom('light', 'dark', null),
    isHolidayHintDismissed: fc.boolean(),
  }),
}).map(toFamilyData);
