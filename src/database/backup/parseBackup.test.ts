import {
  createFamilyData,
  createStoredDeviation,
  createStoredNote,
} from '../../../test/support/createFamilyData';
import { parseBackup } from './parseBackup';
import { serializeBackup } from './serializeBackup';

const createdAt = '2027-03-01T20:15:00+01:00';
const data = createFamilyData({ notes: [createStoredNote({ body: 'Blåbær 🫐\nog "øre"' })] });
const text = serializeBackup({ createdAt, data });
const indentedText = JSON.stringify(JSON.parse(text), null, '\t');

function getProblem(fileText) {
  try {
    parseBackup(fileText);
  } catch (error) {
    return error.problem;
  }
  return null;
}

function serializeFamily(fields) {
  return serializeBackup({ createdAt, data: createFamilyData(fields) });
}

test.each([
  ['as written', text],
  ['with a byte-order mark', `\uFEFF${text}`],
  ['re-indented', indentedText],
  ['with CRLF line ends', `${indentedText.replaceAll('\n', '\r\n')}\r\n`],
  ['decoded as Latin-1', Buffer.from(text).toString('latin1')],
])('reads a backup %s', (_, fileText) => {
  expect(parseBackup(fileText)).toStrictEqual({ createdAt, data });
});

test.each([
  ['a note', '"title":', '"sequenceNumber":7,"title":'],
  ['a rotation', '"handoverWeekday":', '"color":"red","handoverWeekday":'],
  ['a date rule', '"startWeek":', '"color":"red","startWeek":'],
])('drops an unknown key in %s', (_, original, replacement) => {
  expect(parseBackup(text.replace(original, replacement)).data).toStrictEqual(data);
});

test.each([
  ['an empty file', ' \n', 'empty'],
  ['a PDF', '%PDF-1.7', 'notBackup'],
  ['other JSON', '{"version":1,"data":{}}', 'notBackup'],
  ['JSON null', 'null', 'notBackup'],
  ['half of a backup', text.slice(0, text.length / 2), 'truncated'],
  ['a backup without its last character', text.slice(0, -1), 'truncated'],
  ['a backup of version 2', text.replace('"version":1', '"version":2'), 'newerVersion'],
])('refuses %s', (_, fileText, expectedType) => {
  expect(getProblem(fileText)).toEqual({ type: expectedType });
});

test.each([
  ['"name":"Emma"', '"name":" "', 'nameRequired', ['child', 1, ' ']],
  ['#FCCA94', '#70CDC7', 'colorsEqual', ['parents', null, null]],
  ['"parent-sam"', '"parent-alex"', 'duplicateId', ['parents', null, null]],
  ['"slot":"B"', '"slot":"A"', 'invalidValue', ['parents', null, null]],
  ['"planId":"plan-emma"', '"planId":"other"', 'unknownPlan', ['child', 1, 'Emma']],
  ['["A","A","B"]', '[]', 'cycleLengthOutOfRange', ['rotation', 2, '2027-09-06']],
  [
    '"validFrom":"2027-09-06"',
    '"validFrom":null',
    'rotationStartTaken',
    ['rotation', 2, '2027-09-06'],
  ],
  ['"endWeek":8', '"endWeek":54', 'weekOutOfRange', ['holiday', 3, null]],
  ['"2026-12-27"', '"2027-02-01"', 'splitOutsidePeriod', ['holiday', 2, null]],
  ['"kind":"autumn"', '"kind":"winter"', 'holidayKindTaken', ['holiday', 4, null]],
  ['"rule-winter"', '"rule-national-day"', 'duplicateId', ['holiday', 3, null]],
  ['"20:30"', '"17:30"', 'endTimeNotAfterStart', ['visit', 1, '2027-01-06']],
  ['"2027-01-07"', '"2027-01-04"', 'endBeforeStart', ['deviation', 1, '2027-01-05']],
  ['"2027-01-12"', '"2027-02-30"', 'invalidValue', ['note', 1, '2027-02-30']],
  [
    '"selectedChildId":"child-emma"',
    '"selectedChildId":"x"',
    'unknownChild',
    ['preferences', null, null],
  ],
  [createdAt, '2027-13-01T20:15:00+01:00', 'invalidValue', ['file', null, null]],
])('names the record when %s becomes %s', (original, replacement, code, [type, number, label]) => {
  expect(getProblem(text.replace(original, replacement))).toEqual({
    type: 'brokenRule',
    code,
    record: { type, number, label },
  });
});

test('refuses deviations that overlap, in any order', () => {
  const later = createStoredDeviation({
    id: 'later',
    startDate: '2027-01-07',
    endDate: '2027-01-09',
  });

  expect(getProblem(serializeFamily({ deviations: [later, createStoredDeviation()] }))).toEqual({
    type: 'brokenRule',
    code: 'deviationOverlap',
    record: { type: 'deviation', number: 1, label: '2027-01-07' },
  });
});

test('accepts deviations on adjacent dates', () => {
  const next = createStoredDeviation({
    id: 'next',
    startDate: '2027-01-08',
    endDate: '2027-01-09',
  });

  expect(getProblem(serializeFamily({ deviations: [createStoredDeviation(), next] }))).toBeNull();
});

test('refuses a note of an unknown child', () => {
  const fileText = serializeFamily({ notes: [createStoredNote({ childId: 'other' })] });

  expect(getProblem(fileText)).toMatchObject({ code: 'unknownChild', record: { type: 'note' } });
});

test('refuses a plan that no child uses', () => {
  const preferences = { ...data.preferences, selectedChildId: null };
  const fileText = serializeFamily({ children: [], deviations: [], notes: [], preferences });

  expect(getProblem(fileText)).toMatchObject({ code: 'unusedPlan', record: { type: 'plan' } });
});

test('refuses to write a backup that is too large to restore', () => {
  const notes = Array(10_500).fill(createStoredNote({ body: 'x'.repeat(5000) }));

  expect(() => serializeFamily({ notes })).toThrow('is above the limit of 52428800');
});
