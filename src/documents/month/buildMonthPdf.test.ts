import {
  createCustomHoliday,
  createDeviation,
  createHoliday,
  createScenario,
} from '../../../preview/scenarios/builders';
import { createDocumentSource } from '../../../test/support/createDocumentSource';
import {
  getDayColor,
  getPrintedText,
  listPageHeadings,
  listPages,
  listTableRows,
} from '../../../test/support/readPdfHtml';
import { buildMonthPdf, type MonthPdfOptions } from './buildMonthPdf';

const TEAL = '#70CDC7';
const APRICOT = '#FCCA94';

const MARCH: MonthPdfOptions = {
  startMonth: '2027-03',
  endMonth: '2027-03',
  includeDeviations: true,
  includeComments: false,
  includeLegend: true,
};

const withDeviation = createScenario({
  deviations: [
    createDeviation('2027-03-02', '2027-03-03', 'B', { reason: 'missed', comment: 'In hospital' }),
  ],
});

function buildHtml(scenario = withDeviation, options: Partial<MonthPdfOptions> = {}) {
  return buildMonthPdf(createDocumentSource(scenario), { ...MARCH, ...options }).html;
}

test('gives each month a page', () => {
  const html = buildHtml(withDeviation, { startMonth: '2026-12', endMonth: '2027-02' });

  expect(listPageHeadings(html)).toEqual(['December 2026', 'January 2027', 'February 2027']);
});

test.each([
  ['en-GB', 'A4'],
  ['nb-NO', 'A4'],
  ['en-US', 'Letter'],
] as const)('uses the paper of %s', (localeTag, expectedPaperSize) => {
  const file = buildMonthPdf(createDocumentSource(withDeviation, localeTag), MARCH);

  expect(file.paperSize).toBe(expectedPaperSize);
});

test.each([
  ['2027-03-01', TEAL],
  ['2027-03-02', APRICOT],
  ['2027-03-08', APRICOT],
])('fills %s with the color of its effective parent', (date, expectedColor) => {
  expect(getDayColor(buildHtml(), date)).toBe(expectedColor);
});

test('counts only the month’s own nights in the legend', () => {
  expect(getPrintedText(buildHtml())).toContain('Alex 15 nights Sam 16 nights');
});

test('omits the legend when it is switched off', () => {
  expect(getPrintedText(buildHtml(withDeviation, { includeLegend: false }))).not.toContain(
    'nights',
  );
});

test('names a holiday that began before the month', () => {
  const christmas = {
    year: 2026,
    startDate: '2026-12-18',
    endDate: '2027-01-04',
    firstParent: 'B',
    splitDate: null,
  } as const;
  const scenario = createScenario({ holidays: [createHoliday('christmas', [], [christmas])] });

  const html = buildHtml(scenario, { startMonth: '2027-01', endMonth: '2027-01' });

  expect(getPrintedText(html)).toContain('10 Alex Christmas');
});

test('prints a daytime visit with its parent and times', () => {
  const visitRule = {
    parent: 'B',
    startDate: '2027-03-03',
    endDate: null,
    intervalWeeks: 2,
    startTime: '17:30',
    endTime: '20:30',
  } as const;

  const html = buildHtml(createScenario({ visitRules: [visitRule] }));

  expect(getPrintedText(html)).toContain('3 Sam 17:30–20:30');
});

describe('deviation table', () => {
  test('has neither the reason nor the comment by default', () => {
    expect(listTableRows(buildHtml())).toEqual([
      ['Dates', 'Planned', 'Actual', 'Days'],
      ['2–3 March', 'Alex', 'Sam', '2'],
    ]);
  });

  test('has the comment when comments are switched on', () => {
    expect(listTableRows(buildHtml(withDeviation, { includeComments: true }))).toContainEqual([
      'In hospital',
    ]);
  });

  test('is omitted when the only deviation equals the plan', () => {
    const scenario = createScenario({
      deviations: [createDeviation('2027-03-02', '2027-03-03', 'A')],
    });

    expect(listTableRows(buildHtml(scenario))).toEqual([]);
  });

  test('lists only the month’s part of a deviation', () => {
    const scenario = createScenario({
      deviations: [createDeviation('2027-03-30', '2027-04-02', 'B')],
    });

    expect(listTableRows(buildHtml(scenario))[1]).toEqual(['30–31 March', 'Alex', 'Sam', '2']);
  });

  test('continues on the next page when it is long', () => {
    const dates = [1, 2, 3, 4, 5, 6, 7].map((day) => `2027-03-0${day}`);
    const deviations = dates.map((date) =>
      createDeviation(date, date, 'B', { comment: 'word '.repeat(100) }),
    );

    const html = buildHtml(createScenario({ deviations }), { includeComments: true });

    expect(listPages(html)).toEqual([
      expect.stringContaining('Page 1 of 2'),
      expect.stringContaining('Deviations, continued'),
    ]);
  });
});

describe('with deviations switched off', () => {
  const options = { includeDeviations: false, includeComments: true };

  test('equals the document of a child without deviations', () => {
    expect(buildHtml(withDeviation, options)).toBe(buildHtml(createScenario(), options));
  });

  test('says that it shows only the plan', () => {
    expect(getPrintedText(buildHtml(withDeviation, options))).toContain(
      'Plan only: deviations are not shown',
    );
  });
});

test('prints the name of a custom holiday as text', () => {
  const period = {
    year: 2027,
    startDate: '2027-03-09',
    endDate: '2027-03-10',
    firstParent: 'A',
    splitDate: null,
  } as const;

  const html = buildHtml(
    createScenario({ holidays: [createCustomHoliday('<b>Trip</b>', [], [period])] }),
  );

  expect(getPrintedText(html)).toContain('&lt;b&gt;Trip&lt;/b&gt;');
});
