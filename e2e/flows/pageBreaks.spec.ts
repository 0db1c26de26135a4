import { expect, test } from '@playwright/test';
import { createDeviation } from '../../preview/scenarios/builders';
import { full } from '../../preview/scenarios/full';
import { LONG_NAMES, renameFamily } from '../../preview/scenarios/names';
import { toFamilyData } from '../../preview/scenarios/toFamilyData';
import { buildMonthPdf } from '../../src/documents/month/buildMonthPdf';
import { buildReportPdf } from '../../src/documents/report/buildReportPdf';
import type { DocumentSource } from '../../src/documents/types';
import { buildYearPdf } from '../../src/documents/year/buildYearPdf';
import { createDocumentSource } from '../../test/support/createDocumentSource';
import { listPages } from '../../test/support/readPdfHtml';
import { countPdfPages } from '../support/readPdf';

/** A4 on iOS, in CSS pixels: the narrowest layout, in which text wraps most. */
const NARROWEST_VIEWPORT = { width: 740, height: 1000 };

const wideTextFamily = {
  ...full,
  parentNames: { A: 'W'.repeat(40), B: '🌻'.repeat(40) },
  children: [
    {
      name: 'Ш'.repeat(40),
      deviations: [
        createDeviation('2027-03-01', '2027-03-04', 'B', { comment: 'x\n'.repeat(250).trim() }),
        createDeviation('2027-03-08', '2027-03-11', 'A', { comment: 'W'.repeat(500) }),
        createDeviation('2027-03-15', '2027-03-18', 'B', { comment: '🌻 '.repeat(250).trim() }),
      ],
      notes: [{ date: '2027-03-01', title: 'M'.repeat(80), body: 'Жм mw '.repeat(830).trim() }],
    },
  ],
};

const FAMILIES = [
  {
    description: 'long Norwegian names on A4',
    scenario: renameFamily(full, LONG_NAMES),
    localeTag: 'nb-NO',
  },
  { description: 'the widest text on Letter', scenario: wideTextFamily, localeTag: 'en-US' },
] as const;

for (const { description, scenario, localeTag } of FAMILIES) {
  const options = { includeDeviations: true, includeComments: true, includeLegend: true };
  const range = { startDate: '2027-01-01', endDate: '2027-12-31' };
  const builders = {
    months: (source: DocumentSource) =>
      buildMonthPdf(source, { ...options, startMonth: '2027-01', endMonth: '2027-05' }),
    year: (source: DocumentSource) => buildYearPdf(source, { ...options, year: 2027 }),
    report: (source: DocumentSource) =>
      buildReportPdf(source, { ...options, range, notes: toFamilyData(scenario).notes }),
  };

  for (const [documentName, buildPdf] of Object.entries(builders)) {
    test(`every page of the ${documentName} PDF fits its sheet with ${description}`, async ({
      page,
    }) => {
      const { html, paperSize } = buildPdf(createDocumentSource(scenario, localeTag));

      await page.setViewportSize(NARROWEST_VIEWPORT);
      await page.setContent(html);

      const overflows = await page
        .locator('.page-body')
        .evaluateAll((bodies) =>
          bodies.map((body) => body.clientHeight - parseInt(getComputedStyle(body).minHeight)),
        );
      expect(Math.max(...overflows)).toBe(0);
      expect(countPdfPages(await page.pdf({ format: paperSize }))).toBe(listPages(html).length);
    });
  }
}
