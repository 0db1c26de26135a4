import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { renderApp } from '../support/renderApp';
import { findButton, getButton, openTab, pressButton } from '../support/userSteps';

const LOAD_ERROR = "Data couldn't be loaded";
const FIRST_DAY = /^Monday 1 March, with Alex/;

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.mocked(console.error).mockRestore();
});

test('the calendar is already on screen when the splash screen goes', async () => {
  await renderApp({ scenario: 'minimal' });

  expect(getButton(FIRST_DAY)).toBeOnTheScreen();
});

test('a launch deletes the exports of earlier runs', async () => {
  const app = await renderApp({ scenario: 'minimal' });

  expect(app.device.cacheDeletionCount).toBe(1);
});

test('a database that cannot be opened shows the load error, not setup', async () => {
  await renderApp({ scenario: 'minimal', faults: ['open'] });

  expect(screen.getByRole('heading', { name: LOAD_ERROR })).toBeOnTheScreen();
});

test('a retry after a load error opens the calendar', async () => {
  const app = await renderApp({ scenario: 'minimal', faults: ['open'] });
  app.device.faults = [];

  await pressButton('Try again');

  expect(await findButton(FIRST_DAY)).toBeOnTheScreen();
});

test('a read that fails after start-up shows the load error', async () => {
  const app = await renderApp({ scenario: 'minimal' });
  app.getDatabase().run(sql`DROP TABLE notes`);

  await openTab('Notes');

  expect(await screen.findByRole('heading', { name: LOAD_ERROR })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const app = await renderApp({ scenario: 'minimal' });
  app.getDatabase().run(sql`PRAGMA user_version = 99`);

  await app.relaunch();

  expect(screen.getByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
});

test('a rendering error offers a way back to the calendar', async () => {
  const app = await renderApp({ scenario: 'minimal', faults: ['render'] });
  app.device.faults = [];

  await pressButton('Back to the calendar');

  expect(await findButton(FIRST_DAY)).toBeOnTheScreen();
});
