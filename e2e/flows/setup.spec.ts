import type { Page } from '@playwright/test';
import type { PreviewApp } from '../support/PreviewApp';
import { expect, test } from '../support/test';

const TEAL = 'rgb(112, 205, 199)';
const APRICOT = 'rgb(252, 202, 148)';

async function enterFamily(app: PreviewApp, page: Page) {
  await app.launch('empty');
  await page.getByRole('textbox', { name: 'Parent A' }).fill('Alex');
  await page.getByRole('textbox', { name: 'Parent B' }).fill('Sam');
  await app.pressButton('Continue');
  await page.getByLabel('Child’s name').fill('Emma');
  await app.pressButton('Continue');
}

function getDay(page: Page, label: string) {
  return page.getByRole('button', { name: label });
}

test('a two-week rotation from setup colors the month and survives a reload', async ({
  app,
  page,
}) => {
  await enterFamily(app, page);
  await page.getByRole('radio', { name: 'Two weeks each' }).click();
  await app.pickers.pickDate('Starts', '2027-03-01');
  await app.pressButton('Show my calendar');
  await expect(getDay(page, 'Sunday 14 March, with Alex')).toBeVisible();

  await app.relaunch();

  await expect(getDay(page, 'Sunday 14 March, with Alex')).toBeVisible();
  await expect(getDay(page, 'Monday 15 March, with Sam')).toBeVisible();
  await expect(page.getByTestId('band-2027-03-08')).toHaveCSS('background-color', TEAL);
  await expect(page.getByTestId('band-2027-03-15')).toHaveCSS('background-color', APRICOT);
});

test('a custom pattern is saved with the network off', async ({ app, page, context }) => {
  await enterFamily(app, page);
  await context.setOffline(true);
  await app.pressButton('Custom');
  await page.getByRole('textbox', { name: 'Days before it repeats' }).fill('3');
  await app.pressButton(/^Day 3, /);
  await app.pressButton('Show my calendar');

  await expect(getDay(page, 'Wednesday 10 March, with Sam')).toBeVisible();
  await expect(getDay(page, 'Thursday 11 March, with Alex')).toBeVisible();
});
