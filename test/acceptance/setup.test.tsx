import { screen } from '@testing-library/react-native';
import { enterFamily, finishSetup, toggleNights } from '../support/planSteps';
import { renderApp } from '../support/renderApp';
import { enterText, pickDate, pressButton, pressControl } from '../support/userSteps';

const TEAL = { backgroundColor: '#70CDC7' };
const APRICOT = { backgroundColor: '#FCCA94' };

function getBand(startDate: string) {
  return screen.getByTestId(`band-${startDate}`, { includeHiddenElements: true });
}

function findDay(label: string) {
  return screen.findByRole('button', { name: new RegExp(`^${label}`) });
}

test('check 1: setup in an empty app leads to the colored current month', async () => {
  await renderApp();

  await enterFamily();
  await finishSetup();

  expect(await findDay('Wednesday 10 March, with Alex, today')).toBeOnTheScreen();
  expect(getBand('2027-03-08')).toHaveStyle(TEAL);
  expect(getBand('2027-03-15')).toHaveStyle(APRICOT);
});

test('check 2: a two-week rotation gives A days 1 to 14 and B days 15 to 28', async () => {
  await renderApp();
  await enterFamily();

  await pressControl('radio', /^Two weeks each/);
  await pickDate('Starts', '2027-03-01');
  await finishSetup();

  expect(await findDay('Monday 1 March, with Alex')).toBeOnTheScreen();
  expect(await findDay('Sunday 14 March, with Alex')).toBeOnTheScreen();
  expect(await findDay('Monday 15 March, with Sam')).toBeOnTheScreen();
  expect(await findDay('Sunday 28 March, with Sam')).toBeOnTheScreen();
  expect(getBand('2027-03-08')).toHaveStyle(TEAL);
  expect(getBand('2027-03-22')).toHaveStyle(APRICOT);
});

test('check 3: the custom pattern A, A, B gives B day 3 and A day 4', async () => {
  await renderApp();
  await enterFamily();

  await pressButton('Custom');
  await pickDate('Starts', '2027-03-02');
  await enterText('Days before it repeats', '3');
  await toggleNights('Day 3');
  await finishSetup();

  expect(await findDay('Thursday 4 March, with Sam')).toBeOnTheScreen();
  expect(await findDay('Friday 5 March, with Alex')).toBeOnTheScreen();
});

test('check 12: a relaunch without a network shows the saved calendar', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const app = await renderApp();
  await enterFamily();
  await pressControl('radio', 'Sam');
  await finishSetup();

  await app.relaunch();

  expect(await findDay('Wednesday 10 March, with Sam')).toBeOnTheScreen();
  expect(screen.getByText('Emma is with Sam')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('three buttons and one template lead to a 2-2-3 calendar', async () => {
  await renderApp();
  await enterFamily();

  await pressControl('radio', /^2-2-3/);
  await finishSetup();

  expect(await findDay('Tuesday 9 March, with Alex')).toBeOnTheScreen();
  expect(await findDay('Wednesday 10 March, with Sam')).toBeOnTheScreen();
  expect(await findDay('Friday 12 March, with Alex')).toBeOnTheScreen();
});
