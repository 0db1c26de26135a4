import {
  createDeviation,
  createHoliday,
  createScenario,
  createWeekRule,
} from '../../../preview/scenarios/builders';
import { createDocumentSource } from '../../../test/support/createDocumentSource';
import { getPrintedText, listPageHeadings } from '../../../test/support/readPdfHtml';
import { buildYearPdf } from './buildYearPdf';

const withDeviation = createScenario({
  deviations: [createDeviation('2027-03-02', '2027-03-03', 'B', { comment: 'In hospital' })],
});

function buildHtml(scenario = withDeviation, includeDeviations = true) {
  return buildYearPdf(createDocumentSource(scenario), { year: 2027, includeDeviations }).html;
}

test('has one page', () => {
  expect(listPageHeadings(buildHtml())).toEqual(['2027']);
});

test('counts the year’s nights in the legend', () => {
  expect(getPrintedText(buildHtml())).toContain('Alex 180 nights Sam 185 nights');
});

test('never prints a comment', () => {
  expect(buildHtml()).not.toContain('In hospital');
});

test('marks the dates of a holiday', () => {
  const scenario = createScenario({
    holidays: [createHoliday('winter', [createWeekRule(8, 8, 'A')])],
  });

  const [grid = ''] = buildHtml(scenario).split('class="legend"');

  expect(grid.match(/(?<=class="holiday-number">)\d+/g)).toEqual([
    '22',
    '23',
    '24',
    '25',
    '26',
    '27',
    '28',
  ]);
});

test('equals the document of a child without deviations when they are switched off', () => {
  expect(buildHtml(withDeviation, false)).toBe(buildHtml(createScenario(), false));
});
