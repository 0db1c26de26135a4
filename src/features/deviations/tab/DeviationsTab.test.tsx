import { screen } from '@testing-library/react-native';
import {
  createDeviation,
  createScenario,
  type Scenario,
} from '../../../../preview/scenarios/builders';
import type { ScenarioName } from '../../../../preview/scenarios/scenarios';
import { renderApp } from '../../../../test/support/renderApp';
import {
  findButton,
  layOutLists,
  openTab,
  pickDate,
  pickOption,
  pressButton,
  pressControl,
} from '../../../../test/support/userSteps';

async function openDeviationsTab(scenario: ScenarioName | Scenario) {
  await renderApp({ scenario });
  await openTab('Deviations');
  await layOutLists();
}

const oldDeviationScenario = createScenario({
  deviations: [createDeviation('2025-05-05', '2025-05-06', 'A')],
});

test('shows both totals and the net difference of this year', async () => {
  await openDeviationsTab('typical');

  expect(screen.getByLabelText('Alex, 4 extra days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sam, 5 extra days')).toBeOnTheScreen();
  expect(screen.getByText('Sam has 1 day more than planned')).toBeOnTheScreen();
  expect(screen.getByText('Net −1 (Alex minus Sam)')).toBeOnTheScreen();
});

test('lists the deviations of this year, newest first', async () => {
  await openDeviationsTab('typical');

  const rows = await screen.findAllByRole('button', { name: /\d days?/ });

  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    '2–3 March, Agreed · Alex away for work, 2 days, With Sam',
    '5–7 February, Agreed · Grandmother’s birthday, 3 days, With Alex',
    '18–20 January, Had a fever and stayed put, 3 days, With Sam',
    '9 January, With Alex, 1 day',
  ]);
});

test('shows the totals of last year', async () => {
  await openDeviationsTab('typical');

  await pressControl('radio', 'Last year');

  expect(screen.getByText('Alex has 2 days more than planned')).toBeOnTheScreen();
});

test('shows the totals of the selected child', async () => {
  await openDeviationsTab('typical');

  await pickOption('Child', 'Noah');

  expect(await screen.findByLabelText('Sam, 2 extra days')).toBeOnTheScreen();
});

test('clips a deviation to a custom period', async () => {
  await openDeviationsTab('typical');

  await pressControl('radio', 'Custom');
  await pickDate('From', '2027-03-03');

  expect(screen.getByLabelText('Sam, 1 extra day')).toBeOnTheScreen();
});

test('says why a row counts fewer days than it spans', async () => {
  // Sam is planned for 28 December 2026 to 3 January 2027.
  const deviations = [createDeviation('2026-12-31', '2027-01-04', 'B')];

  await openDeviationsTab(createScenario({ deviations }));

  expect(
    await screen.findByText('3 of 5 days were already planned · 1 day is outside the period'),
  ).toBeOnTheScreen();
});

test('shows an error instead of totals for a reversed custom period', async () => {
  await openDeviationsTab('typical');

  await pressControl('radio', 'Custom');
  await pickDate('From', '2028-01-01');

  expect(screen.getByText('The end date is before the start date')).toBeOnTheScreen();
  expect(screen.queryByText(/^Net/)).toBeNull();
});

test('opens the statistics of the chosen period', async () => {
  await openDeviationsTab('typical');

  await pressControl('radio', 'Last year');
  await pressButton('Statistics');

  expect(await screen.findByRole('button', { name: 'Period, Last year' })).toBeOnTheScreen();
});

test.each([
  ['No deviations registered', 'minimal'],
  ['No deviations in this period', oldDeviationScenario],
  ['No children yet', 'noChild'],
] as const)('shows the empty state "%s"', async (title, scenario) => {
  await openDeviationsTab(scenario);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('shows no balance before the first deviation', async () => {
  await openDeviationsTab('minimal');

  expect(screen.queryByText('The balance is even')).toBeNull();
});

test('widens an empty period to all deviations', async () => {
  await openDeviationsTab(oldDeviationScenario);

  await pressButton('Show all deviations');
  await layOutLists();

  expect(await findButton(/5–6 May/)).toBeOnTheScreen();
});
