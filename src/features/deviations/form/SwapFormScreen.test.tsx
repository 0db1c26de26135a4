import { screen } from '@testing-library/react-native';
import { createDeviation, createScenario } from '../../../../preview/scenarios/builders';
import { renderApp } from '../../../../test/support/renderApp';
import {
  openTab,
  pickNightRange,
  pressButton,
  pressControl,
} from '../../../../test/support/userSteps';

async function openSwapForm(scenario = createScenario()) {
  const app = await renderApp({ scenario });
  await openTab('Deviations');
  await pressButton('Swap nights');
  return app;
}

/** Alex is planned for 1 to 7 March 2027 and Sam for 8 to 14 March. */
async function pickTwoNightsForThree() {
  await pickNightRange('Alex gives', '2027-03-05', '2027-03-06');
  await pickNightRange('Alex gets back', '2027-03-12', '2027-03-14');
}

test('stores both deviations for each child on the plan', async () => {
  const app = await openSwapForm(
    createScenario({ children: [{ name: 'Emma' }, { name: 'Noah' }] }),
  );

  await pickTwoNightsForThree();
  await pressButton('Save');

  const given = {
    startDate: '2027-03-05',
    endDate: '2027-03-06',
    actualParent: 'B',
    reason: 'swap',
  };
  const received = {
    startDate: '2027-03-12',
    endDate: '2027-03-14',
    actualParent: 'A',
    reason: 'swap',
  };
  expect(app.readData()?.deviations).toMatchObject([
    { ...given, childId: 'child-1' },
    { ...received, childId: 'child-1' },
    { ...given, childId: 'child-2' },
    { ...received, childId: 'child-2' },
  ]);
});

test('shows the balance after and before the swap', async () => {
  await openSwapForm(
    createScenario({ deviations: [createDeviation('2027-01-04', '2027-01-07', 'B')] }),
  );

  await pickTwoNightsForThree();

  expect(screen.getByText('Sam has 3 days more than planned')).toBeOnTheScreen();
  expect(screen.getByText('Before the swap: Sam has 4 days more than planned')).toBeOnTheScreen();
});

test('warns of given nights that are planned for the receiving parent', async () => {
  await openSwapForm();

  await pressControl('radio', 'Sam');
  await pickNightRange('Sam gives', '2027-03-05', '2027-03-06');

  expect(
    screen.getByText('2 days are already planned with Alex and will not count.'),
  ).toBeOnTheScreen();
});

test('requires both ranges', async () => {
  await openSwapForm();

  await pressButton('Save');

  expect(screen.getAllByText('Choose at least one night')).toHaveLength(2);
});

test('stores neither deviation when the received nights overlap an existing one', async () => {
  const app = await openSwapForm(
    createScenario({ deviations: [createDeviation('2027-03-14', '2027-03-14', 'A')] }),
  );

  await pickTwoNightsForThree();
  await pressButton('Save');

  expect(screen.getByText('Dates overlap an existing deviation')).toBeOnTheScreen();
  expect(app.readData()?.deviations).toHaveLength(1);
});

test.each([
  { message: 'Dates overlap an existing deviation', startDate: '2027-03-14' },
  { message: 'The nights given and the nights received overlap', startDate: '2027-03-06' },
])('shows "$message" instead of a balance before Save', async ({ message, startDate }) => {
  await openSwapForm(
    createScenario({ deviations: [createDeviation('2027-03-14', '2027-03-14', 'A')] }),
  );

  await pickNightRange('Alex gives', '2027-03-05', '2027-03-06');
  await pickNightRange('Alex gets back', startDate, startDate);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/^After the swap/)).toBeNull();
});

test('asks before Cancel discards picked nights', async () => {
  const app = await openSwapForm();
  await pickNightRange('Alex gives', '2027-03-05', '2027-03-06');

  await pressButton('Cancel');

  expect(await app.answerConfirmation(false)).toMatchObject({ title: 'Discard changes?' });
});
