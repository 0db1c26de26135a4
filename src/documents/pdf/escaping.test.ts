import { createDeviation } from '../../../preview/scenarios/builders';
import { full } from '../../../preview/scenarios/full';
import { createDocumentSource } from '../../../test/support/createDocumentSource';
import { createStoredNote } from '../../../test/support/createFamilyData';
import { buildMonthPdf } from '../month/buildMonthPdf';
import { buildReportPdf } from '../report/buildReportPdf';
import { buildYearPdf } from '../year/buildYearPdf';

const comment = '<script>comment</script>';
const source = createDocumentSource({
  ...full,
  parentNames: { A: '<script>"Åse" & 🌻', B: '<script>{{name}} $t(common.save)' },
  children: [
    {
      name: '</title><script>',
      deviations: [createDeviation('2027-03-01', '2027-03-04', 'B', { comment })],
    },
  ],
});
const note = createStoredNote({
  childId: source.child.id,
  title: '<script>title',
  body: '<script>body',
});

const monthOptions = {
  startMonth: '2027-03',
  endMonth: '2027-03',
  includeDeviations: true,
  includeComments: true,
  includeLegend: true,
};
const reportOptions = {
  range: { startDate: '2027-01-01', endDate: '2027-12-31' },
  includeComments: true,
  notes: [note],
};

describe.each([
  ['month calendar', buildMonthPdf(source, monthOptions).html],
  ['year calendar', buildYearPdf(source, { year: 2027, includeDeviations: true }).html],
  ['report', buildReportPdf(source, reportOptions).html],
])('the %s', (_, html) => {
  test('turns no user text into markup', () => {
    expect(html).not.toContain('<script');
  });

  test.each([
    '&lt;script&gt;&quot;Åse&quot; &amp; 🌻',
    '&lt;script&gt;{{name}} $t(common.save)',
    '&lt;/title&gt;&lt;script&gt;',
  ])('prints the name %s as typed', (escapedName) => {
    expect(html).toContain(escapedName);
  });
});
