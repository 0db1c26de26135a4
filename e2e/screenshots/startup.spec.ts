import { expect, test } from '../support/test';

test('load error', async ({ app, page, t }) => {
  await app.launch('minimal', { faults: ['open'] });
  await expect(page.getByText(t('common.loadError.title'))).toBeVisible();
  await app.capture('startup-load-error');
});

test('newer database', async ({ app, page, t }) => {
  await app.launch('newerDatabase');
  await expect(page.getByText(t('common.newerDatabase.title'), { exact: true })).toBeVisible();
  await app.capture('startup-newer-database');
});

test('crash', async ({ app, page, t }) => {
  await app.launch('minimal', { faults: ['render'] });
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await app.capture('startup-crash');
});
