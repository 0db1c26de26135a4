import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';
import { getButton, pressButton, pressControl } from '../../../../test/support/userSteps';

async function openYearView(options = {}) {
  await renderApp({ scenario: 'minimal', ...options });
  await pressButton('Year view');
}

test('shows the share of each parent', async () => {
  await openYearView();
  expect(screen.getByText('49.9%')).toBeOnTheScreen();
  expect(screen.getByText('50.1%')).toBeOnTheScreen();
});

test('shows the planned nights where deviations change the count', async () => {
  await openYearView({ scenario: 'typical' });
  expect(screen.getByText('186 nights · 187 planned')).toBeOnTheScreen();
});

test('describes the nights of each month', async () => {
  await openYearView();
  expect(getButton('March 2027, Alex 17 nights, Sam 14 nights')).toBeOnTheScreen();
});

test('a month of the next year opens in the month view', async () => {
  await openYearView();
  await pressButton('Next year');
  await pressButton(/^June 2028,/);
  expect(getButton('Wednesday 14 June, with Sam')).toBeOnTheScreen();
});

test('the title opens a picker that jumps to a year', async () => {
  await openYearView();
  await pressButton('2027, choose year');
  await pressControl('radio', '2031');
  expect(getButton(/^January 2031,/)).toBeOnTheScreen();
});

test.each([
  ['Previous year', '1990-06-01'],
  ['Next year', '2099-06-01'],
])('%s is disabled on %s', async (name, now) => {
  await openYearView({ now });
  expect(screen.getByRole('button', { name })).toBeDisabled();
});
