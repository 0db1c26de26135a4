import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { enterFamily } from '../support/planSteps';
import { renderApp } from '../support/renderApp';
import { enterText, getButton, openTab, pressButton } from '../support/userSteps';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('returns to the previous setup step', async () => {
  await renderApp();
  await enterFamily();

  await pressHardwareBack();

  expect(screen.getByLabelText('Child’s name')).toHaveDisplayValue('Emma');
});

test('returns from the year view to the month view', async () => {
  await renderApp({ scenario: 'minimal' });
  await pressButton('Year view');

  await pressHardwareBack();

  expect(getButton('Next month')).toBeOnTheScreen();
});

test('closes day detail', async () => {
  await renderApp({ scenario: 'minimal' });
  await pressButton(/^Tuesday 2 March/);

  await pressHardwareBack();

  expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
});

test('closes an edited form only after Discard', async () => {
  const app = await renderApp({ scenario: 'minimal' });
  await openTab('Notes');
  await pressButton('New note');
  await enterText('Note', 'Dentist');

  await pressHardwareBack();
  await app.answerConfirmation(true);

  expect(screen.queryByLabelText('Note')).toBeNull();
});
