import { screen } from '@testing-library/react-native';
import { createDeviation, createScenario } from '../../../../preview/scenarios/builders';
import { renderApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/userSteps';

async function openDay(scenario, dayLabel: string, now?: string) {
  await renderApp({ scenario, ...(now && { now }) });
  await pressButton(new RegExp(`^${dayLabel},`));
}

test('names the rotation as the source of an ordinary day', async () => {
  await openDay('typical', 'Tuesday 9 March');
  expect(screen.getByText('One week each')).toBeOnTheScreen();
});

test('names the holiday as the source of a holiday', async () => {
  await openDay('typical', 'Monday 22 March');
  expect(screen.getByText('Easter')).toBeOnTheScreen();
});

test('shows the handover with its time', async () => {
  await openDay('typical', 'Friday 12 March');
  expect(screen.getByText('From Sam to Alex')).toBeOnTheScreen();
  expect(screen.getByText('Usually at 16:00')).toBeOnTheScreen();
});

test('shows the actual stay with its dates, reason and comment', async () => {
  await openDay('typical', 'Tuesday 2 March');
  const name = 'Actual stay, Sam, 2–3 March · Agreed Alex away for work';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('says when a registered stay equals the plan', async () => {
  await openDay(
    createScenario({ deviations: [createDeviation('2027-03-07', '2027-03-08', 'B')] }),
    'Monday 8 March',
  );
  expect(screen.getByText('7–8 March · As planned on this date, so not counted')).toBeOnTheScreen();
});

test('shows a visit with its times', async () => {
  await openDay('utah', 'Wednesday 17 March');
  expect(screen.getByText('17:30–20:30')).toBeOnTheScreen();
});

test('shows a daytime holiday', async () => {
  await openDay('utah', 'Sunday 9 May', '2027-05-01');
  expect(screen.getByText('Mother’s Day')).toBeOnTheScreen();
});

test('opens a note of that date', async () => {
  await openDay('typical', 'Tuesday 2 March');
  await pressButton(/^Swimming bag/);
  expect(
    await screen.findByDisplayValue('Left at school, bring it on Thursday.'),
  ).toBeOnTheScreen();
});

test('Edit actual stay opens the existing deviation', async () => {
  await openDay('typical', 'Wednesday 3 March');
  await pressButton('Edit actual stay');
  expect(await screen.findByDisplayValue('Alex away for work')).toBeOnTheScreen();
});
