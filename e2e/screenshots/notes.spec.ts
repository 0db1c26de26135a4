import { expect, test } from '../support/test';

test('note list and search', async ({ app, page, t }) => {
  await app.launch('typical', { now: '2027-03-08' });
  await app.openTab('notes');
  await app.capture('notes-list');

  await page.getByRole('searchbox').fill('cafe');
  await app.capture('notes-search');

  await page.getByRole('searchbox').fill('passport');
  await expect(page.getByText(t('notes.noResults.title'))).toBeVisible();
  await app.capture('notes-no-results');
});

test('full note list', async ({ app }) => {
  await app.launch('full');
  await app.openTab('notes');
  await app.capture('notes-list-full');
});

test('no child', async ({ app }) => {
  await app.launch('noChild');
  await app.openTab('notes');
  await app.capture('notes-no-child');
});

test('new note', async ({ app, page, t }) => {
  const title = page.getByLabel(t('common.optionalLabel', { label: t('notes.form.title') }));
  const body = page.getByLabel(t('notes.form.body'), { exact: true });
  await app.launch('minimal');
  await app.openTab('notes');
  await app.capture('notes-empty');

  await app.pressButton(t('notes.empty.action'));
  await app.capture('note-form-new');

  await title.fill('Things to pack for the school trip '.repeat(3));
  await app.pressButton(t('common.save'));
  await expect(page.getByText(t('validation.titleTooLong'))).toBeVisible();
  await app.capture('note-form-invalid');

  await title.fill('<b>School trip</b> "Tuesday" 🎒');
  await body.fill('Rain jacket, packed lunch and the signed form.');
  await app.setFaults(['write']);
  await app.pressButton(t('common.save'));
  await expect(page.getByText(t('common.saveFailed'))).toBeVisible();
  await app.capture('note-form-save-error');
});

test('existing note', async ({ app, page, t }) => {
  await app.launch('typical');
  await app.openTab('notes');
  await app.pressButton(/^Fever/);
  await app.capture('note-form-edit', { isFullHeight: true });

  await app.pressButton(t('notes.form.delete'));
  await app.capture('note-form-delete');
  await app.answerConfirmation(false);

  await page
    .getByLabel(t('notes.form.body'), { exact: true })
    .fill('38.9 in the evening. Doctor said');
  await app.pressButton(t('common.cancel'));
  await app.capture('note-form-discard');
  await app.answerConfirmation(false);

  // React Native for Web reports this event as a change of AppState.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.relaunch();
  await expect(page.getByText(t('notes.form.recoveredEdit'))).toBeVisible();
  await app.capture('note-form-recovered');
});
