import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DocumentType } from '../../src/features/export/exportSettings';
import { printSharedPdf, writeExportSample } from '../support/exportedFiles';
import { expect, test } from '../support/test';

const FULL_HEIGHT = { isFullHeight: true };

async function selectDocument(page: Page, t: TFunction, documentType: DocumentType) {
  const name = t(`exporting.documents.${documentType}.name`);
  await page.getByRole('radio', { name, exact: true }).last().click();
}

test('each document', async ({ app, page, t }) => {
  await app.launch('typical');
  await app.pressButton(t('exporting.title'));
  await app.capture('export-months');

  await page.getByRole('switch', { name: t('exporting.includeDeviations') }).click();
  await app.capture('export-months-plan-only', FULL_HEIGHT);

  await selectDocument(page, t, 'year');
  await app.capture('export-year', FULL_HEIGHT);

  await selectDocument(page, t, 'report');
  await page.getByRole('switch', { name: t('exporting.includeNotes') }).click();
  await app.capture('export-report', FULL_HEIGHT);

  await selectDocument(page, t, 'icalendar');
  await app.capture('export-icalendar', FULL_HEIGHT);

  await selectDocument(page, t, 'csv');
  await app.capture('export-csv', FULL_HEIGHT);
});

test('busy, failed and refused', async ({ app, page, t }) => {
  await app.launch('minimal', { faults: ['slowShare'] });
  await app.pressButton(t('exporting.title'));
  await app.pressButton(t('exporting.formats.pdf.create'));
  await app.capture('export-busy');

  await app.setFaults(['share']);
  await expect(page.getByText(t('exporting.formats.pdf.failed'))).toBeVisible();
  await app.capture('export-failed');

  await app.pickers.pickMonth(t('common.picker.to'), '2028-03');
  await app.capture('export-too-many-months');
});

test('without a rotation', async ({ app, t }) => {
  await app.launch('noRotation');
  await app.openTab('settings');
  await app.pressButton(new RegExp(`^${t('exporting.title')}`));
  await app.capture('export-no-rotation', FULL_HEIGHT);
});

test.describe('sample files', () => {
  test.skip(({ colorScheme }) => colorScheme === 'dark', 'Documents are the same in both themes');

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
      await selectDocument(page, t, 'report');
      await app.pickers.pickDate(t('common.picker.from'), '2025-01-01');
      await selectDocument(page, t, documentType);

      const file = await app.receiveSharedFile(() =>
        app.pressButton(t(`exporting.formats.${format}.create`)),
      );

      const content = format === 'pdf' ? await printSharedPdf(page, file) : file.text;
      await writeExportSample(file.fileName.replace(/\.(A4|Letter)\.html$/, ''), content);
    });
  }
});
