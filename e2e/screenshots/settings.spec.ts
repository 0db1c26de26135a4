import { createScenario } from '../../preview/scenarios/builders';
import { expect, test } from '../support/test';

test('settings and children', async ({ app, page, t, names }) => {
  await app.launch('typical');
  await app.openTab('settings');
  await app.capture('settings', { isFullHeight: true });

  await app.pressRow(t('settings.children.title'));
  await app.capture('children');

  await app.pressButton(t('common.child.add'));
  await app.capture('child-form-new');

  await app.pressButton(t('common.save'));
  await expect(page.getByText(t('validation.nameRequired'))).toBeVisible();
  await app.capture('child-form-invalid');

  await app.pressButton(t('common.cancel'));
  await app.pressRow(names.children[0]);
  await app.pressButton(t('settings.children.delete'));
  await app.capture('child-form-delete');

  await app.setFaults(['write']);
  await app.answerConfirmation(true);
  await expect(page.getByText(t('common.saveFailed'))).toBeVisible();
  await app.capture('child-form-save-error');
});

test('joining a sibling’s plan', async ({ app, page, t, names }) => {
  await app.launch(createScenario({ children: [{ name: 'Emma' }, { name: 'Noah', ownPlan: {} }] }));
  await app.openSetting(t('settings.children.title'));
  await app.pressRow(names.children[1]);
  await page.getByRole('radio').last().click();
  await app.capture('child-form-join-plan', { isFullHeight: true });
});

test('full family', async ({ app, t }) => {
  await app.launch('full');
  await app.openTab('settings');
  await app.capture('settings-full', { isFullHeight: true });

  await app.pressRow(t('settings.children.title'));
  await app.capture('children-full', { isFullHeight: true });
});

test('no child', async ({ app, t }) => {
  await app.launch('noChild');
  await app.openTab('settings');
  await app.capture('settings-no-child');

  await app.pressRow(t('settings.about.title'));
  await app.capture('about', { isFullHeight: true });
});

test('parents and preferences', async ({ app, page, t }) => {
  await app.launch('minimal');
  await app.openSetting(t('settings.parents.title'));
  await app.capture('parents');

  await page.getByLabel(t('common.parent.A'), { exact: true }).fill('');
  await app.pressButton(t('common.save'));
  await expect(page.getByText(t('validation.nameRequired'))).toBeVisible();
  await app.capture('parents-invalid');

  await page.getByLabel(t('common.parent.A'), { exact: true }).fill('Alexandra');
  await app.setFaults(['write']);
  await app.pressButton(t('common.save'));
  await expect(page.getByText(t('common.saveFailed'))).toBeVisible();
  await app.capture('parents-save-error');

  await app.pressButton(t('common.cancel'));
  await app.answerConfirmation(true);
  await app.pressRow(t('settings.preferences.title'));
  await app.capture('preferences');

  await app.pressRow(t('settings.preferences.language'));
  await app.capture('preferences-language');
});
