import { expect, test } from '../support/test';

test('each document', async ({ app, page, t }) => {
  await app.launch('typical');
  await app.pressButton(t('exporting.title'));
  await app.capture('export-months');

  await page.getByRole('switch', { name: t('exporting.includeDeviations') }).click();
  await app.capture('export-months-plan-only', { isFullHeight: true });

  await app.selectDocument('year');
  await app.capture('export-year', { isFullHeight: true });

  await app.selectDocument('report');
  await page.getByRole('switch', { name: t('exporting.includeNotes') }).click();
  await app.capture('export-report', { isFullHeight: true });

  await app.selectDocument('icalendar');
  await app.capture('export-icalendar', { isFullHeight: true });

  await app.selectDocument('csv');
  await app.capture('export-csv', { isFullHeight: true });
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
  await app.openSetting(t('exporting.title'));
  await app.capture('export-no-rotation', { isFullHeight: true });
});
