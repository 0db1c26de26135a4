import { expect, test } from '../support/test';

test('setup steps', async ({ app, page, t, names }) => {
  await app.launch('empty');
  await app.capture('setup-parents-empty');

  await app.pressButton(t('setup.continue'));
  await app.capture('setup-parents-error');

  await page.getByRole('textbox', { name: t('common.parent.A') }).fill(names.A);
  await page.getByRole('textbox', { name: t('common.parent.B') }).fill(names.B);
  const firstPalette = page.getByRole('radiogroup').first();
  await firstPalette.getByRole('radio', { name: t('common.colors.apricot') }).click();
  await app.capture('setup-parents-equal-colors');

  await firstPalette.getByRole('radio', { name: t('common.colors.teal') }).click();
  await app.capture('setup-parents');

  await app.pressButton(t('setup.continue'));
  await expect(page.getByText(t('setup.child.title'))).toBeVisible();
  await app.pressButton(t('setup.continue'));
  await app.capture('setup-child-error');

  await page.getByLabel(t('common.child.name')).fill(names.children[0]);
  await app.capture('setup-child');

  await app.pressButton(t('setup.continue'));
  await app.capture('setup-rotation');

  await app.pressButton(t('rotation.morePatterns'));
  await app.capture('setup-rotation-templates', { isFullHeight: true });

  await page
    .getByRole('radio', { name: t('rotation.names.twoTwoThree') })
    .last()
    .click();
  await app.capture('setup-rotation-2-2-3', { isFullHeight: true });

  await app.pressButton(t('rotation.morePatterns'));
  await page.getByRole('radio', { name: t('rotation.names.nineFive') }).click();
  await app.capture('setup-rotation-9-5', { isFullHeight: true });

  await app.setFaults(['write']);
  await app.pressButton(t('setup.rotation.finish'));
  await app.capture('setup-save-error');
});
