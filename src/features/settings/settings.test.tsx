import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  getButton,
  openSetting,
  openTab,
  pickOption,
  pressButton,
  pressControl,
} from '../../../test/support/userSteps';

async function renderSetting(title: string) {
  const app = await renderApp({ scenario: 'minimal' });
  await openSetting(title);
  return app;
}

describe('settings tab', () => {
  test('summarizes the selected child’s rotation', async () => {
    await renderApp({ scenario: 'minimal' });

    await openTab('Settings');

    expect(getButton('Rotation, One week each')).toBeOnTheScreen();
  });

  test.each([
    { now: '2026-09-29', dayCount: 59, reminderCount: 0 },
    { now: '2026-09-30', dayCount: 60, reminderCount: 1 },
  ])(
    'shows $reminderCount backup reminders after $dayCount days',
    async ({ now, reminderCount }) => {
      await renderApp({ scenario: 'minimal', now });

      await openTab('Settings');

      expect(screen.queryAllByText(/^Time for a backup/)).toHaveLength(reminderCount);
    },
  );
});

describe('parents', () => {
  test('shows a new name with markup, quotes and emoji as typed', async () => {
    await renderSetting('Parents');

    await enterText('Parent A', '<b>"Al"</b> 🌻');
    await pressButton('Save');

    expect(await screen.findByText('<b>"Al"</b> 🌻 and Sam')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a name'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await renderSetting('Parents');

    await enterText('Parent B', name);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('rejects equal colors', async () => {
    await renderSetting('Parents');

    await pressControl('radio', 'Teal');
    await pressButton('Save');

    expect(await screen.findByText('Choose a different colour for each parent')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('follow the device by default', async () => {
    await renderApp({ scenario: 'minimal', locale: 'nb-NO' });

    await openTab('Innstillinger');

    expect(screen.getByText('Følger telefonen')).toBeOnTheScreen();
  });

  test('keeps a chosen language after a relaunch', async () => {
    const app = await renderSetting('Preferences');

    await pickOption('Language', 'Norsk bokmål');
    await app.relaunch();

    expect(screen.getByText('Innstillinger')).toBeOnTheScreen();
  });

  test('applies a chosen appearance at once', async () => {
    const app = await renderSetting('Preferences');

    await pickOption('Appearance', 'Dark');

    await waitFor(() => expect(app.device.systemBars?.colorScheme).toBe('dark'));
  });

  test('starts the calendar’s weeks on the chosen weekday', async () => {
    const app = await renderSetting('Preferences');

    await pickOption('Week starts on', 'Sunday');
    await app.relaunch();

    expect(getButton(/^Sunday 28 February/)).toBeOnTheScreen();
  });

  test('returns to the device’s setting with Automatic', async () => {
    const app = await renderSetting('Preferences');
    await pickOption('Appearance', 'Dark');

    await pickOption('Appearance', 'Automatic');

    expect(app.readData()?.preferences.colorScheme).toBeNull();
  });
});

describe('about', () => {
  test.each([/does not replace legal agreements/, /backed up to iCloud/])(
    'states %s',
    async (expectedText) => {
      await renderSetting('About');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
