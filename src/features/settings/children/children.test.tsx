import { screen } from '@testing-library/react-native';
import { createRotation, createScenario } from '../../../../preview/scenarios/builders';
import type { FakeServicesOptions } from '../../../../test/support/createFakeServices';
import { renderApp, type TestApp } from '../../../../test/support/renderApp';
import {
  enterText,
  findButton,
  openSetting,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/support/userSteps';

const NAME_LABEL = 'Child’s name';

/** Noah's weeks are the opposite of Emma's. */
const SEPARATE_PLANS = createScenario({
  children: [
    { name: 'Emma' },
    {
      name: 'Noah',
      ownPlan: {
        rotations: [
          createRotation({
            type: 'one_week',
            startDate: '2027-01-04',
            startParent: 'B',
            handoverWeekday: 1,
          }),
        ],
      },
    },
  ],
});

async function openChildForm(scenario: FakeServicesOptions['scenario'], rowLabel: string | RegExp) {
  const app = await renderApp({ scenario });
  await openSetting('Children');
  await pressButton(rowLabel);
  return app;
}

async function saveNoahOnEmmasPlan() {
  const app = await openChildForm(SEPARATE_PLANS, /^Noah/);
  await pressControl('radio', 'Same plan as Emma');
  await pressButton('Save');
  return app;
}

function countPlans(app: TestApp) {
  return app.readData()?.plans.length;
}

describe('adding a child', () => {
  test('shares the sibling’s plan by default', async () => {
    await openChildForm('minimal', 'Add a child');

    await enterText(NAME_LABEL, 'Noah');
    await pressButton('Save');

    expect(await findButton('Noah, Same plan as Emma')).toBeOnTheScreen();
  });

  test('copies the sibling’s rotation into an own plan', async () => {
    const app = await openChildForm('minimal', 'Add a child');

    await enterText(NAME_LABEL, 'Noah');
    await pressControl('radio', /^Own plan/);
    await pressButton('Save');

    const expectedPlan = { rotations: [{ type: 'one_week', startDate: '2027-01-04' }] };
    expect(app.readData()?.plans).toMatchObject([expectedPlan, expectedPlan]);
  });

  test('gives the only child a plan with no rotation', async () => {
    const app = await renderApp({ scenario: 'noChild' });
    await openTab('Notes');

    await pressButton('Add a child');
    await enterText(NAME_LABEL, 'Noah');
    await pressButton('Save');

    expect(app.readData()?.plans).toMatchObject([{ rotations: [] }]);
  });

  test('shows a 40-character name with markup, quotes and emoji as typed', async () => {
    const name = '<b>Noah</b> "Noa" Østergaard/O\'Briens 🦄🦄';
    await openChildForm('minimal', 'Add a child');

    await enterText(NAME_LABEL, name);
    await pressButton('Save');

    expect(await screen.findByText(name)).toBeOnTheScreen();
  });

  test('rejects a 41-character name', async () => {
    await openChildForm('minimal', 'Add a child');

    await enterText(NAME_LABEL, 'a'.repeat(41));
    await pressButton('Save');

    expect(await screen.findByText('Use 40 characters or fewer')).toBeOnTheScreen();
  });
});

describe('editing a child', () => {
  test('renames the child', async () => {
    await openChildForm('minimal', 'Emma');

    await enterText(NAME_LABEL, 'Emmy');
    await pressButton('Save');

    expect(await findButton('Emmy')).toBeOnTheScreen();
  });

  test('changes nothing on an unedited save', async () => {
    const app = await openChildForm('typical', /^Noah/);
    const dataBefore = app.readData();

    await pressButton('Save');

    expect(screen.queryByLabelText(NAME_LABEL)).toBeNull();
    expect(app.readData()).toEqual(dataBefore);
  });

  test('moves a child to an own plan without a confirmation', async () => {
    await openChildForm('typical', /^Noah/);

    await pressControl('radio', /^Own plan/);
    await pressButton('Save');

    expect(await findButton(/^Noah.*Own plan$/)).toBeOnTheScreen();
  });

  test('asks before deleting the plan that a child leaves', async () => {
    const app = await saveNoahOnEmmasPlan();

    const request = await app.answerConfirmation(false);

    expect(request.title).toBe('Delete the plan for Noah?');
    expect(countPlans(app)).toBe(2);
  });

  test('asks before joining a plan changes past days', async () => {
    const app = await saveNoahOnEmmasPlan();
    await app.answerConfirmation(true);

    const request = await app.answerConfirmation(false);

    expect(request.message).toMatch(/Totals and reports for Noah will follow/);
    expect(countPlans(app)).toBe(2);
  });

  test('deletes the old plan once joining is confirmed', async () => {
    const app = await saveNoahOnEmmasPlan();

    await app.answerConfirmation(true);
    await app.answerConfirmation(true);

    expect(countPlans(app)).toBe(1);
  });
});

describe('deleting a child', () => {
  test('counts the notes and deviations in the confirmation', async () => {
    const app = await openChildForm('typical', /^Emma/);

    await pressButton('Delete child');
    const request = await app.answerConfirmation(false);

    expect(request.message).toMatch(/^Emma, 5 notes and 5 deviations will be deleted\./);
    expect(app.readData()?.children).toHaveLength(2);
  });

  test('leaves only the sibling’s records', async () => {
    const app = await openChildForm('typical', /^Emma/);

    await pressButton('Delete child');
    await app.answerConfirmation(true);

    const noahsRecord = { childId: 'child-2' };
    expect(app.readData()).toMatchObject({
      children: [{ name: 'Noah' }],
      notes: [noahsRecord],
      deviations: [noahsRecord, noahsRecord],
    });
  });

  test('offers to add a child after the last one is deleted', async () => {
    const app = await openChildForm('minimal', 'Emma');

    await pressButton('Delete child');
    await app.answerConfirmation(true);

    expect(await screen.findByText('No children yet')).toBeOnTheScreen();
  });
});
