import { printSharedPdf, writeExportSample } from '../support/exportedFiles';
import { test } from '../support/test';

const SAMPLES = [
  { documentType: 'month', format: 'pdf', scenario: 'typical' },
  { documentType: 'year', format: 'pdf', scenario: 'typical' },
  { documentType: 'report', format: 'pdf', scenario: 'full' },
  { documentType: 'icalendar', format: 'icalendar', scenario: 'typical' },
  { documentType: 'csv', format: 'csv', scenario: 'typical' },
] as const;

for (const { documentType, format, scenario } of SAMPLES) {
  test(documentType, async ({ app, page, t }) => {
    await app.launch(scenario);
    await app.pressButton(t('exporting.title'));
    // February, March and May 2027 have 4, 5 and 6 rows.
    await app.pickers.pickMonth(t('common.picker.from'), '2027-02');
    await app.pickers.pickMonth(t('common.picker.to'), '2027-05');
    // This period has all 200 deviations of the full scenario.
    await app.selectDocument('report');
    await app.pickers.pickDate(t('common.picker.from'), '2025-01-01');
    await app.selectDocument(documentType);

    const file = await app.receiveSharedFile(() =>
      app.pressButton(t(`exporting.formats.${format}.create`)),
    );

    const content = format === 'pdf' ? await printSharedPdf(page, file) : file.text;
    await writeExportSample(file.fileName.replace(/\.(A4|Letter)\.html$/, ''), content);
  });
}
