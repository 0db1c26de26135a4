import { createDeviation, createScenario } from '../../../preview/scenarios/builders';
import { full } from '../../../preview/scenarios/full';
import { createDocumentSource } from '../../../test/support/createDocumentSource';
import { createStoredNote } from '../../../test/support/createFamilyData';
import { getPrintedText, listTableRows } from '../../../test/support/readPdfHtml';
import { buildReportPdf, type ReportPdfOptions } from './buildReportPdf';

const source = createDocumentSource(
  createScenario({
    deviations: [
      createDeviation('2027-02-26', '2027-03-01', 'A'),
      createDeviation('2027-01-05', '2027-01-06', 'B', {
        reason: 'missed',
        comment: 'In hospital',
      }),
    ],
  }),
);

function buildHtml(options: Partial<ReportPdfOptions> = {}, documentSource = source) {
  const range = { startDate: '2027-01-01', endDate: '2027-02-28' };
  return buildReportPdf(documentSource, { range, includeComments: false, notes: [], ...options })
    .html;
}

/** For a period of three months. */
function listMonthLabels(html: string) {
  return listTableRows(html)
    .slice(1, 4)
    .map(([label]) => label);
}

test('gives a parent’s actual nights, planned nights and extra days', () => {
  expect(getPrintedText(buildHtml())).toContain(
    'Alex 29 nights 49.2% Planned 28 nights · 47.5% Extra days from deviations 3 days',
  );
});

test('names the parent with more extra days', () => {
  expect(getPrintedText(buildHtml())).toContain('Net difference: Alex has 1 day more than planned');
});

test('lists planned and actual nights by month', () => {
  expect(listTableRows(buildHtml()).slice(0, 4)).toEqual([
    ['Month', 'Alex\nplanned', 'Alex\nactual', 'Sam\nplanned', 'Sam\nactual'],
    ['January 2027', '14', '12', '17', '19'],
    ['February 2027', '14', '17', '14', '11'],
    ['Total', '28', '29', '31', '30'],
  ]);
});

test('labels part of a month with its dates', () => {
  const html = buildHtml({ range: { startDate: '2027-01-15', endDate: '2027-03-10' } });

  expect(listMonthLabels(html)).toEqual(['15–31 Jan 2027', 'February 2027', '1–10 Mar 2027']);
});

test('marks the months that have nights still to come', () => {
  const html = buildHtml({ range: { startDate: '2027-02-01', endDate: '2027-04-30' } });

  expect(listMonthLabels(html)).toEqual(['February 2027', 'March 2027 *', 'April 2027 *']);
});

test('says beside the heading that the totals include future nights', () => {
  const html = buildHtml({ range: { startDate: '2027-01-01', endDate: '2027-12-31' } });

  expect(getPrintedText(html)).toContain('1 Jan – 31 Dec 2027 Includes future nights');
});

test.each([
  ['2026-12-25', ['Includes 10 nights before 4 January 2027']],
  ['2027-01-04', null],
])('for a period from %s, names the nights before the plan began', (startDate, expectedMatch) => {
  const html = buildHtml({ range: { startDate, endDate: '2027-02-28' } });

  expect(html.match(/Includes \d+ nights? before [\w ]+/g)).toEqual(expectedMatch);
});

test('lists deviations oldest first, with the days that count inside the period', () => {
  expect(listTableRows(buildHtml()).slice(5)).toEqual([
    ['5–6 Jan 2027', 'Alex', 'Sam', '2', 'Missed', '5 Jan 2027, 09:00', '–'],
    ['26 Feb – 1 Mar 2027', 'Sam', 'Alex', '3', '–', '26 Feb 2027, 09:00', '–'],
  ]);
});

test('says when a deviation was last edited', () => {
  const deviations = source.deviations.map((deviation) => ({
    ...deviation,
    updatedAt: '2027-03-09T21:15:00+01:00',
  }));

  expect(listTableRows(buildHtml({}, { ...source, deviations }))[5]?.[6]).toBe('9 Mar 2027, 21:15');
});

test('lists each of 200 deviations once', () => {
  const range = { startDate: '2025-01-01', endDate: '2027-03-31' };

  const rows = listTableRows(buildHtml({ range }, createDocumentSource(full)));

  expect(rows.filter((row) => row.length === 7 && row[0] !== 'Dates')).toHaveLength(200);
});

test('says so when the period has no deviation', () => {
  const html = buildHtml({}, { ...source, deviations: [] });

  expect(getPrintedText(html)).toContain('No deviations are registered in this period.');
});

test.each([
  ['2027-03-10', false],
  ['2027-03-11', true],
])('for a period that ends on %s, mentions nights to come: %s', (endDate, isMentioned) => {
  const html = buildHtml({ range: { startDate: '2027-01-01', endDate } });

  expect(html.includes('Nights after 10 March 2027 are still to come')).toBe(isMentioned);
});

test.each([false, true])('prints comments when includeComments is %s', (includeComments) => {
  expect(buildHtml({ includeComments }).includes('In hospital')).toBe(includeComments);
});

describe('notes', () => {
  const childId = source.child.id;

  test('are printed with their title and body', () => {
    const html = buildHtml({
      notes: [createStoredNote({ childId, title: 'Dentist', body: 'No cavities.' })],
    });

    expect(listTableRows(html).slice(-2)).toEqual([
      ['12 Jan 2027', 'Dentist', '1 Sept 2026, 09:00', '1 Oct 2026, 18:30'],
      ['No cavities.'],
    ]);
  });

  test.each([
    ['of a sibling', { childId: 'child-2' }],
    ['outside the period', { childId, date: '2027-03-01' }],
  ])('%s are left out', (_, fields) => {
    expect(buildHtml({ notes: [createStoredNote(fields)] })).toBe(buildHtml());
  });

  test('longer than a page are printed in full', () => {
    const html = buildHtml({ notes: [createStoredNote({ childId, body: '§\n'.repeat(2500) })] });

    expect(html.match(/§/g)).toHaveLength(2500);
  });
});
