import { parse } from 'papaparse';
import { createDeviation, createScenario } from '../../../preview/scenarios/builders';
import { typical } from '../../../preview/scenarios/typical';
import type { LocaleTag } from '../../../preview/services/deviceLocales';
import { createDocumentSource } from '../../../test/support/createDocumentSource';
import { buildCsv } from './buildCsv';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

function buildText(scenario = typical, localeTag: LocaleTag = 'en-GB') {
  return buildCsv(createDocumentSource(scenario, localeTag), MARCH).text;
}

function parseRows(text: string) {
  return parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;
}

test('has a header and one row for each date', () => {
  expect(parseRows(buildText())).toHaveLength(32);
});

test.each([
  [
    0,
    'Date,Weekday,Week,Planned parent,Actual parent,Deviation,Handover,Handover time,Holiday,Daytime visits',
  ],
  [2, '2027-03-02,Tuesday,9,Alex,Sam,1,1,,,'],
  [5, '2027-03-05,Friday,9,Sam,Sam,0,1,16:00,,'],
  [22, '2027-03-22,Monday,12,Sam,Sam,0,0,,Easter,'],
])('row %i holds its values', (rowIndex, expectedValues) => {
  expect(parseRows(buildText())[rowIndex]).toEqual(expectedValues.split(','));
});

test('lists a daytime visit', () => {
  const visitRule = {
    parent: 'B',
    startDate: '2027-03-03',
    endDate: null,
    intervalWeeks: 1,
    startTime: '17:30',
    endTime: '20:30',
  } as const;

  expect(parseRows(buildText(createScenario({ visitRules: [visitRule] })))[3]?.[9]).toBe(
    'Sam 17:30–20:30',
  );
});

test('starts with the UTF-8 byte order mark', () => {
  expect([...Buffer.from(buildText()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  ['en-GB', '"Date","Weekday"'],
  ['en-US', '"Date","Weekday"'],
  ['en-NO', '"Date";"Weekday"'],
  ['nb-NO', '"Dato";"Ukedag"'],
] as const)('uses the list separator of %s', (localeTag, expectedStart) => {
  expect(buildText(typical, localeTag)).toContain(expectedStart);
});

test.each([
  ['Bjørn Åge Næss', 'Bjørn Åge Næss'],
  ['Alex, "Al"; A/B', 'Alex, "Al"; A/B'],
  ['Alex\r\nBerg', 'Alex\r\nBerg'],
  ['=1+1', "'=1+1"],
  ['=1+1\nBerg', "'=1+1\nBerg"],
  ['+47', "'+47"],
  ['-Alex', "'-Alex"],
  ['@Alex', "'@Alex"],
])('keeps the name %j as text in one cell', (name, expectedCell) => {
  const scenario = createScenario({ parentNames: { A: name, B: 'Sam' } });

  expect(parseRows(buildText(scenario))[1]?.[3]).toBe(expectedCell);
});

test('tells two parents with the same name apart', () => {
  const scenario = createScenario({
    parentNames: { A: 'Kim', B: 'Kim' },
    deviations: [createDeviation('2027-03-01', '2027-03-01', 'B')],
  });

  expect(parseRows(buildText(scenario))[1]?.slice(3, 5)).toEqual(['Kim…1', 'Kim…2']);
});

test('contains no comment or reason', () => {
  expect(buildText()).not.toMatch(/away for work|agreed/i);
});
