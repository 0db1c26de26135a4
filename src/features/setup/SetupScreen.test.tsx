import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  chooseTemplate,
  enterFamily,
  finishSetup,
  toggleNights,
} from '../../../test/support/planSteps';
import { renderApp } from '../../../test/support/renderApp';
import {
  enterText,
  findButton,
  getButton,
  pickOption,
  pickTime,
  pressButton,
  pressControl,
} from '../../../test/support/userSteps';

async function openRotationStep() {
  const app = await renderApp();
  await enterFamily();
  return app;
}

describe('names and colors', () => {
  test.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects the parent name "%s"', async (name, expectedMessage) => {
    await renderApp();
    await enterText('Parent A', name);
    await enterText('Parent B', 'Sam');

    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('rejects equal colors, beside the palette and above Continue', async () => {
    await renderApp();
    await enterText('Parent A', 'Alex');
    await enterText('Parent B', 'Sam');
    await pressControl('radio', 'Teal');

    await pressButton('Continue');

    expect(await screen.findAllByText('Choose a different colour for each parent')).toHaveLength(2);
  });

  test('rejects an empty child name', async () => {
    await renderApp();

    await enterFamily({ child: '' });

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
  });

  test('stores a trimmed name of 40 characters', async () => {
    const app = await renderApp();
    await enterFamily({ A: ` ${'x'.repeat(40)} ` });

    await finishSetup();

    expect(app.readData()?.parents.A.name).toBe('x'.repeat(40));
  });
});

describe('Back', () => {
  test('keeps the typed names', async () => {
    await openRotationStep();

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText('Parent B')).toHaveDisplayValue('Sam');
  });

  test('keeps the chosen rotation', async () => {
    await openRotationStep();
    await chooseTemplate('9/5');

    await pressButton('Back');
    await pressButton('Continue');

    expect(await screen.findByRole('radio', { name: '9/5, Alex 64%, Sam 36%' })).toBeChecked();
  });
});

test('Restore from a backup opens the Restore screen', async () => {
  await renderApp();

  await pressButton('Restore from a backup');

  expect(await findButton('Choose backup file')).toBeOnTheScreen();
});

describe('rotation step', () => {
  test('shows the resulting nights as the user chooses', async () => {
    await openRotationStep();

    await pressControl('radio', 'Sam');

    expect(screen.getByText('With Sam tonight')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Monday 15 March, with Alex' })).toBeOnTheScreen();
  });

  test.each(['0', '57'])('refuses a cycle of %s days', async (cycleLength) => {
    const app = await openRotationStep();
    await pressButton('Custom');
    await enterText('Days before it repeats', cycleLength);

    await finishSetup();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number of days from 1 to 56');
    expect(app.readData()).toBeNull();
  });

  test.each([1, 56])('stores a cycle of %i days', async (cycleLength) => {
    const app = await openRotationStep();
    await pressButton('Custom');
    await enterText('Days before it repeats', String(cycleLength));

    await finishSetup();

    expect(app.readData()).toHaveProperty('plans.0.rotations.0.pattern.length', cycleLength);
  });

  test('stores the handover day and time', async () => {
    const app = await openRotationStep();
    await pressButton('More options');
    await pickOption('Handover day', 'Friday');
    await pickTime('Handover time', '16:00');

    await finishSetup();

    expect(app.readData()?.plans[0].rotations).toMatchObject([
      { handoverWeekday: 5, handoverTime: '16:00' },
    ]);
  });

  test('changes one night of the even weeks', async () => {
    await openRotationStep();
    await chooseTemplate('Even and odd weeks');

    await toggleNights('Even weeks, Wednesday');

    expect(screen.getByRole('img', { name: 'Wednesday 24 March, with Sam' })).toBeOnTheScreen();
  });

  test('gives the most nights to the chosen parent, whoever has the first night', async () => {
    await openRotationStep();
    await chooseTemplate('10/4');
    await pressButton('Shift by a week');

    await pressControl('radio', 'Sam');

    expect(screen.getByRole('radio', { name: '10/4, Alex 29%, Sam 71%' })).toBeChecked();
  });

  test('points out the next week 53', async () => {
    await openRotationStep();

    await chooseTemplate('Even and odd weeks');

    expect(screen.getByText(/27 Dec 2032 – 9 Jan 2033/)).toBeOnTheScreen();
  });

  test('requires at least one weekend of the month', async () => {
    await openRotationStep();
    await chooseTemplate('2nd and 4th weekends');

    await pressControl('checkbox', '2nd');
    await pressControl('checkbox', '4th');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one weekend');
  });

  test('counts weekends by full weekend', async () => {
    await renderApp({ now: '2027-05-03' });
    await enterFamily();
    await chooseTemplate('2nd and 4th weekends');
    await pressButton('More options');

    await pressControl('radio', /^The first with both Saturday and Sunday/);

    expect(screen.getByRole('img', { name: 'Friday 7 May, with Sam' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a double tap writes once', async () => {
    const app = await openRotationStep();
    const transactionSpy = jest.spyOn(app.getDatabase(), 'transaction');
    const button = getButton('Show my calendar');

    // One act scope, so that the second tap arrives before the screen renders again.
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    expect(transactionSpy).toHaveBeenCalledTimes(1);
  });

  test('a retry after a failed write stores the same input', async () => {
    const app = await openRotationStep();
    await pressControl('radio', /^Two weeks each/);
    app.device.faults = ['write'];
    await finishSetup();
    app.device.faults = [];

    await finishSetup();

    expect(app.readData()).toMatchObject({
      children: [{ name: 'Emma' }],
      plans: [{ rotations: [{ type: 'two_week' }] }],
    });
  });
});
