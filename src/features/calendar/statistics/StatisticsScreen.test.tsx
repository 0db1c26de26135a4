import { screen } from '@testing-library/react-native';
import {
  createDeviation,
  createHoliday,
  createScenario,
  createWeekRule,
} from '../../../../preview/scenarios/builders';
import { renderApp } from '../../../../test/support/renderApp';
import { pickDate, pickOption, pressButton } from '../../../../test/support/userSteps';

/**
 * In 2027 the rotation gives each parent 26 weeks from 4 January, less 2 nights for Sam at the end,
 * and Sam 1 to 3 January: 182 and 183 nights. Week 9 moves 7 nights to Sam, and the deviation 2.
 */
const scenario = createScenario({
  holidays: [createHoliday('winter', [createWeekRule(9, 9, 'B')])],
  deviations: [createDeviation('2027-01-05', '2027-01-06', 'B')],
});

async function openStatistics() {
  await renderApp({ scenario });
  await pressButton('Night statistics');
}

function listTableLabels() {
  return screen
    .getAllByRole('group')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

test('shows the figures of this year', async () => {
  await openStatistics();
  expect(listTableLabels()).toEqual([
    'Actual nights, Alex 173, Sam 192',
    'Actual share, Alex 47.4%, Sam 52.6%',
    'Planned nights, Alex 175, Sam 190',
    'Planned share, Alex 47.9%, Sam 52.1%',
    'Nights per month, Alex 14.4, Sam 16.0',
    'Weekend nights, Alex 50, Sam 55',
    'Holiday nights, Alex 0, Sam 7',
    'Handovers to this parent, Alex 26, Sam 26',
    'Longest stay, nights, Alex 7, Sam 21',
  ]);
});

test('says how many nights are before the start date or still to come', async () => {
  await openStatistics();
  expect(
    screen.getByText(
      'Includes 3 nights before 4 January 2027, as if the same plan applied then. 296 nights of the period are still to come.',
    ),
  ).toBeOnTheScreen();
});

test('the chart gives the nights of each month', async () => {
  await openStatistics();
  expect(
    screen.getByRole('img', { name: 'January 2027, Alex 12 nights, Sam 19 nights' }),
  ).toBeOnTheScreen();
});

test('the chart of 24 months pages to the later 12', async () => {
  await openStatistics();
  await pickOption('Period', 'Last 24 months');
  await pressButton('Later months');
  expect(
    screen.getByRole('img', { name: 'February 2027, Alex 14 nights, Sam 14 nights' }),
  ).toBeOnTheScreen();
});

test('counts a custom range', async () => {
  await openStatistics();
  await pickOption('Period', 'Custom');
  await pickDate('To', '2027-01-10');
  expect(listTableLabels()).toContain('Actual nights, Alex 5, Sam 5');
});

test('a reversed range gets a message and no figures', async () => {
  await openStatistics();
  await pickOption('Period', 'Custom');
  await pickDate('To', '2026-12-31');
  expect(screen.getByText('The end date is before the start date')).toBeOnTheScreen();
  expect(screen.queryByText('Actual nights')).toBeNull();
});

test('opens on the year that the calendar shows', async () => {
  await renderApp({ scenario, now: '2027-01-10' });
  await pressButton('Previous month');
  await pressButton('Night statistics');
  expect(screen.getByRole('button', { name: 'Period, Last year' })).toBeOnTheScreen();
});
