import { screen } from '@testing-library/react-native';
import { createScenario } from '../../../../preview/scenarios/builders';
import { WEDNESDAY_VISIT } from '../../../../test/support/planFixtures';
import { addVisit } from '../../../../test/support/planSteps';
import { renderApp, type TestApp } from '../../../../test/support/renderApp';
import {
  openSetting,
  pickTime,
  pressButton,
  pressControl,
} from '../../../../test/support/userSteps';

const THURSDAY_INPUT = {
  parentName: 'Sam',
  firstDate: '2027-03-18',
  startTime: '18:00',
  endTime: '20:00',
};

async function renderVisits() {
  const app = await renderApp({ scenario: 'minimal' });
  await openSetting('Daytime visits');
  return app;
}

async function openWednesdayVisit() {
  const app = await renderApp({ scenario: createScenario({ visitRules: [WEDNESDAY_VISIT] }) });
  await openSetting('Daytime visits');
  await pressButton(/Every Wednesday/);
  return app;
}

function readVisitRules(app: TestApp) {
  return app.readData()?.plans[0].visitRules;
}

test('lists a new visit for every other week', async () => {
  await renderVisits();

  await addVisit({ ...THURSDAY_INPUT, isEveryOtherWeek: true });

  const name = 'Sam, Every other Thursday, 18:00–20:00 · From 18 Mar 2027';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('refuses a visit that ends when it starts', async () => {
  const app = await renderVisits();

  await addVisit({ ...THURSDAY_INPUT, endTime: '18:00' });

  expect(await screen.findByText('The end time must be after the start time')).toBeOnTheScreen();
  expect(readVisitRules(app)).toEqual([]);
});

test('the preview gives the reason for each skipped date', async () => {
  await openWednesdayVisit();

  expect(screen.getAllByText('Already with Sam')).toHaveLength(3);
});

test('the preview is hidden while the times are invalid', async () => {
  await openWednesdayVisit();

  await pickTime('Until', '16:00');

  expect(screen.queryByText('Next visits')).toBeNull();
});

test('a new time applies from today', async () => {
  const app = await openWednesdayVisit();
  await pickTime('Until', '20:00');

  await pressButton('Save');

  expect(readVisitRules(app)).toMatchObject([
    { endDate: '2027-03-09', endTime: '19:00' },
    { startDate: '2027-03-10', endTime: '20:00' },
  ]);
});

test('stopping the visits keeps those before today', async () => {
  const app = await openWednesdayVisit();
  await pressButton('Stop from 10 March');

  await app.answerConfirmation(true);

  expect(readVisitRules(app)).toMatchObject([{ startDate: '2027-01-06', endDate: '2027-03-09' }]);
});

test('deleting from all dates also asks about the past visits', async () => {
  const app = await openWednesdayVisit();
  await pressControl('radio', 'All dates');
  await pressButton('Delete from all dates');
  await app.answerConfirmation(true);

  const request = await app.answerConfirmation(true);

  expect(request.message).toMatch(/^The plan changes for 5 days that have passed\./);
  expect(readVisitRules(app)).toEqual([]);
});
