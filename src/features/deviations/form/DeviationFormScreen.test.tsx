import { screen } from '@testing-library/react-native';
import {
  createDeviation,
  createScenario,
  type Scenario,
} from '../../../../preview/scenarios/builders';
import { renderApp, type TestApp } from '../../../../test/support/renderApp';
import {
  enterText,
  findButton,
  layOutLists,
  openTab,
  pickNightRange,
  pressButton,
  pressControl,
} from '../../../../test/support/userSteps';
import type { Deviation } from '../../../domain/schedule/types';

// Alex is planned for 1 to 7 March 2027 and Sam for 8 to 14 March. Today is 10 March.
const COMMENT_LABEL = 'Comment (optional)';
const workTrip = createDeviation('2027-03-02', '2027-03-03', 'B', { comment: 'Work trip' });

function createSiblings(emmaDeviations: Deviation[], noahDeviations: Deviation[]) {
  return createScenario({
    children: [
      { name: 'Emma', deviations: emmaDeviations },
      { name: 'Noah', deviations: noahDeviations },
    ],
  });
}

async function openForm(buttonName: string | RegExp, scenario: Scenario) {
  const app = await renderApp({ scenario });
  await openTab('Deviations');
  await layOutLists();
  await pressButton(buttonName);
  return app;
}

function openNewForm(scenario = createScenario()) {
  return openForm('Register a deviation', scenario);
}

function openWorkTrip(scenario = createScenario({ deviations: [workTrip] })) {
  return openForm(/^2–3 March/, scenario);
}

function readDeviations(app: TestApp) {
  return app.readData()?.deviations;
}

describe('a new deviation', () => {
  test('is stored with its reason and trimmed comment', async () => {
    const app = await openNewForm();

    await pressControl('radio', 'Missed');
    await enterText(COMMENT_LABEL, ' <b>Ill</b> 🤒 ');
    await pressButton('Save');

    expect(readDeviations(app)).toMatchObject([
      {
        startDate: '2027-03-10',
        endDate: '2027-03-10',
        actualParent: 'A',
        reason: 'missed',
        comment: '<b>Ill</b> 🤒',
      },
    ]);
  });

  test('presets the parent who is not planned for the picked nights', async () => {
    await openNewForm();

    await pickNightRange('Nights', '2027-03-02', '2027-03-03');

    expect(screen.getByRole('radio', { name: 'Sam' })).toBeChecked();
  });

  test('keeps a chosen parent when the nights change', async () => {
    await openNewForm();

    await pressControl('radio', 'Alex');
    await pickNightRange('Nights', '2027-03-02', '2027-03-03');

    expect(screen.getByRole('radio', { name: 'Alex' })).toBeChecked();
  });

  test('shows the planned parent of each day', async () => {
    await openNewForm();

    await pickNightRange('Nights', '2027-03-07', '2027-03-08');

    expect(screen.getByLabelText('Sunday 7 March, planned with Alex')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Monday 8 March, planned with Sam, Not counted'),
    ).toBeOnTheScreen();
  });

  test('warns of days that will not count', async () => {
    await openNewForm();
    await pickNightRange('Nights', '2027-03-07', '2027-03-08');

    expect(
      screen.getByText('1 day is already planned with Sam and will not count.'),
    ).toBeOnTheScreen();
  });

  test('shows an overlap as soon as the nights are picked', async () => {
    await openNewForm(createScenario({ deviations: [workTrip] }));

    await pickNightRange('Nights', '2027-03-03', '2027-03-04');

    expect(screen.getByText('Dates overlap an existing deviation')).toBeOnTheScreen();
  });

  test('is stored with 366 nights', async () => {
    const app = await openNewForm();

    await pickNightRange('Nights', '2027-03-10', '2028-03-09');
    await pressButton('Save');

    expect(readDeviations(app)).toMatchObject([{ endDate: '2028-03-09' }]);
  });

  test('is rejected with 367 nights', async () => {
    const app = await openNewForm();

    await pickNightRange('Nights', '2027-03-10', '2028-03-10');
    await pressButton('Save');

    expect(screen.getByText('Choose 366 nights or fewer')).toBeOnTheScreen();
    expect(readDeviations(app)).toEqual([]);
  });

  test('is stored with a comment of 500 characters', async () => {
    const app = await openNewForm();

    await enterText(COMMENT_LABEL, '🦄'.repeat(500));
    await pressButton('Save');

    expect(readDeviations(app)).toHaveLength(1);
  });

  test('is rejected with a comment of 501 characters', async () => {
    const app = await openNewForm();

    await enterText(COMMENT_LABEL, 'a'.repeat(501));
    await pressButton('Save');

    expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
    expect(readDeviations(app)).toEqual([]);
  });

  test('asks before Cancel discards picked nights', async () => {
    const app = await openNewForm();
    await pickNightRange('Nights', '2027-03-10', '2027-03-11');

    await pressButton('Cancel');

    expect(await app.answerConfirmation(false)).toMatchObject({ title: 'Discard changes?' });
    expect(screen.getByText('2 nights, back on Friday 12 March')).toBeOnTheScreen();
  });
});

describe('an edited deviation', () => {
  test('does not overlap itself', async () => {
    const app = await openWorkTrip();

    await pickNightRange('Nights', '2027-03-02', '2027-03-05');
    await pressButton('Save');

    expect(await findButton(/^2–5 March, Work trip, 4 days/)).toBeOnTheScreen();
    expect(readDeviations(app)).toHaveLength(1);
  });

  test('keeps updatedAt when it is saved unchanged', async () => {
    const app = await openWorkTrip();
    const storedDeviations = readDeviations(app);

    await pressButton('Save');

    expect(screen.queryByLabelText(COMMENT_LABEL)).toBeNull();
    expect(readDeviations(app)).toEqual(storedDeviations);
  });

  test('stays when its deletion is declined', async () => {
    const app = await openWorkTrip();

    await pressButton('Delete deviation');
    await app.answerConfirmation(false);

    expect(readDeviations(app)).toHaveLength(1);
  });
});

describe('siblings', () => {
  const todayWithAlex = createDeviation('2027-03-09', '2027-03-11', 'A');

  test('a new deviation is stored for all children on the plan', async () => {
    const children = [{ name: 'Emma' }, { name: 'Noah' }, { name: 'Lucas', ownPlan: {} }];
    const app = await openNewForm(createScenario({ children }));

    await pressButton('Save');

    expect(readDeviations(app)).toMatchObject([{ childId: 'child-1' }, { childId: 'child-2' }]);
  });

  test('at least one child is required', async () => {
    await openNewForm(createSiblings([], []));

    await pressControl('checkbox', 'Emma');
    await pressControl('checkbox', 'Noah');

    expect(await screen.findByText('Choose at least one child')).toBeOnTheScreen();
  });

  test('an overlap that only a sibling has names that sibling', async () => {
    await openNewForm(createSiblings([], [todayWithAlex]));
    await pressButton('Save');

    expect(
      screen.getByText('Noah is already registered with Alex on 9–11 Mar 2027.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Choose other nights, or untick Noah below.')).toBeOnTheScreen();
  });

  test('an overlap that only a sibling has stores nothing', async () => {
    const app = await openNewForm(createSiblings([], [todayWithAlex]));
    await pressButton('Save');

    expect(readDeviations(app)).toHaveLength(1);
  });

  test('children with the same overlap share one sentence', async () => {
    await openNewForm(createSiblings([todayWithAlex], [todayWithAlex]));

    await pressButton('Save');

    expect(
      screen.getByText('Emma and Noah are already registered with Alex on 9–11 Mar 2027.'),
    ).toBeOnTheScreen();
  });

  test('unchecking the sibling resolves its overlap', async () => {
    const app = await openNewForm(createSiblings([], [todayWithAlex]));
    await pressButton('Save');

    await pressControl('checkbox', 'Noah');
    await pressButton('Save');

    expect(readDeviations(app)).toMatchObject([
      { childId: 'child-1', startDate: '2027-03-10' },
      { childId: 'child-2', startDate: '2027-03-09' },
    ]);
  });

  test('an edit applies to an identical deviation', async () => {
    const app = await openWorkTrip(createSiblings([workTrip], [workTrip]));

    await enterText(COMMENT_LABEL, 'Course');
    await pressButton('Save');

    expect(readDeviations(app)).toMatchObject([{ comment: 'Course' }, { comment: 'Course' }]);
  });

  test('an edit does not apply to a different deviation on the same dates', async () => {
    const app = await openWorkTrip(createSiblings([workTrip], [{ ...workTrip, comment: 'Fever' }]));

    await enterText(COMMENT_LABEL, 'Course');
    await pressButton('Save');

    expect(readDeviations(app)).toMatchObject([{ comment: 'Course' }, { comment: 'Fever' }]);
  });

  test('the confirmation of a deletion names both children', async () => {
    const app = await openWorkTrip(createSiblings([workTrip], [workTrip]));

    await pressButton('Delete deviation');
    const { title } = await app.answerConfirmation(true);

    expect(title).toBe('Delete the deviation for Emma and Noah?');
  });

  test('a deletion removes both deviations', async () => {
    const app = await openWorkTrip(createSiblings([workTrip], [workTrip]));
    await pressButton('Delete deviation');
    await app.answerConfirmation(true);

    expect(readDeviations(app)).toEqual([]);
  });

  test('a deletion keeps the deviation of an unchecked sibling', async () => {
    const app = await openWorkTrip(createSiblings([workTrip], [workTrip]));

    await pressControl('checkbox', 'Noah');
    await pressButton('Delete deviation');
    await app.answerConfirmation(true);

    expect(readDeviations(app)).toMatchObject([{ childId: 'child-2' }]);
  });
});
