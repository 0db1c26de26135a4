import { expect, test } from '../support/test';

test('the app requests nothing from another host', async ({ app, page, baseURL }) => {
  const requestedOrigins = new Set<string>();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  await app.launch('typical');
  await app.openTab('deviations');
  await app.openTab('notes');
  await app.openTab('settings');

  expect([...requestedOrigins]).toEqual([baseURL]);
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the preview shows the scenario in a frame of phone width', async ({ app, page }) => {
    await app.launch('typical');

    const frame = page.getByTitle('Phone');
    await expect(frame.contentFrame().getByText('Emma is with Sam')).toBeVisible({
      timeout: 60_000,
    });
    await expect(frame).toHaveCSS('width', '390px');
  });
});
