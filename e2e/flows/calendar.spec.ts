import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Each instant is on Monday 29 March 2027 in its zone, and on another date in UTC. */
const ZONE_CASES = [
  { timezoneId: 'Europe/Oslo', instant: '2027-03-29T00:30:00+02:00' },
  { timezoneId: 'America/Chicago', instant: '2027-03-29T23:30:00-05:00' },
  { timezoneId: 'Pacific/Auckland', instant: '2027-03-29T00:30:00+13:00' },
];

for (const { timezoneId, instant } of ZONE_CASES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test.beforeEach(async ({ app, page }) => {
      await page.clock.setFixedTime(instant);
      await app.launch('minimal', { now: '' });
    });

    test('marks the local date as today, with its parent', async ({ page }) => {
      await expect(getButton(page, 'Monday 29 March, with Alex, today')).toBeVisible();
    });

    test('stores and shows the date that the user picks', async ({ app, page }) => {
      await app.pressButton('Year view');
      await app.pressButton(/^June 2027,/);
      await app.pressButton('Monday 14 June, with Sam');
      await app.pressButton('Register actual stay');
      await app.pressButton('Save');
      await expect(getButton(page, 'Actual stay, Alex, 14 June')).toBeVisible();
    });
  });
}

test.describe('month swipe', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch('minimal');
    await page.mouse.move(340, 400);
    await page.mouse.down();
    await page.mouse.move(140, 400, { steps: 10 });
  });

  test('shows the next month beside the grid during the drag', async ({ page }) => {
    await expect(page.getByTestId('band-2027-04-12')).toBeInViewport();
  });

  test('leaves only the next month after the release', async ({ page }) => {
    await page.mouse.up();
    await expect(page.getByTestId('band-2027-03-08')).toHaveCount(0);
    await expect(getButton(page, 'Monday 12 April, with Alex')).toBeInViewport({ ratio: 1 });
  });
});
