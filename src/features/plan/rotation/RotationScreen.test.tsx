import { fireEvent, screen } from '@testing-library/react-native';
import {
  createRotation,
  createScenario,
  ONE_WEEK_ROTATION,
  type Scenario,
} from '../../../../preview/scenarios/builders';
import { addRotationVersion } from '../../../../test/support/planSteps';
import { renderApp, type TestApp } from '../../../../test/support/renderApp';
import {
  findButton,
  getButton,
  openSetting,
  pickDate,
  pressButton,
  pressControl,
  pressRow,
} from '../../../../test/support/userSteps';

const FUTURE_ROTATION = createRotation(
  { ...ONE_WEEK_ROTATION, type: 'two_week' },
  { validFrom: '2027-09-01' },
);
const TWO_VERSIONS = { rotations: [ONE_WEEK_ROTATION, FUTURE_ROTATION] };

async function renderRotation(overrides: Partial<Scenario> = {}) {
  const app = await renderApp({ scenario: createScenario(overrides) });
  await openSetting('Rotation');
  return app;
}

async function changeToTwoTwoThree() {
  await pressRow('One week each');
  await pressControl('radio', /^2-2-3/);
}

function readRotations(app: TestApp) {
  return app.readData()?.plans[0].rotations;
}

test('Save shows progress before the past-days check starts', async () => {
  await renderRotation();
  await changeToTwoTwoThree();

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('a change starts a version today and lists the earlier one', async () => {
  await renderRotation();
  await changeToTwoTwoThree();

  await pressButton('Save');

  expect(await findButton(/^2-2-3, From 10 Mar 2027/)).toBeOnTheScreen();
  expect(getButton(/^One week each, Until 9 Mar 2027/)).toBeOnTheScreen();
});

test('a future start date becomes the first day of the change', async () => {
  const app = await renderRotation();
  await changeToTwoTwoThree();
  await pickDate('Pattern starts', '2027-04-07');

  await pressButton('Save');

  expect(readRotations(app)?.[1]).toMatchObject({
    validFrom: '2027-04-07',
    startDate: '2027-04-05',
  });
});

test('saving an unedited form changes nothing', async () => {
  const app = await renderRotation();
  const dataBefore = app.readData();
  await pressRow('One week each');

  await pressButton('Save');

  expect(app.readData()).toEqual(dataBefore);
});

async function savePastChange() {
  const app = await renderRotation({ children: [{ name: 'Emma' }, { name: 'Noah' }] });
  await pressRow('One week each');
  await pressControl('radio', 'Sam');
  await pickDate('Change starts', '2027-03-07');
  await pressButton('Save');
  return app;
}

test('a change of past days asks with the count and the children', async () => {
  const app = await savePastChange();

  const request = await app.answerConfirmation(false);

  expect(request.message).toBe(
    'The plan changes for 3 days that have passed. Totals and reports for Emma and Noah will follow the changed plan.',
  );
});

test('a declined change of past days stores nothing', async () => {
  const app = await savePastChange();

  await app.answerConfirmation(false);

  expect(readRotations(app)).toHaveLength(1);
});

test('a confirmed change for all dates corrects the version in place', async () => {
  const app = await renderRotation();
  await changeToTwoTwoThree();
  await pressControl('radio', 'All dates');
  await pressButton('Save');

  await app.answerConfirmation(true);

  expect(readRotations(app)).toMatchObject([{ type: 'custom', validFrom: null }]);
});

test('a change from a past date starts its template in that week', async () => {
  const app = await renderRotation({ createdDate: '2027-03-10' });

  await addRotationVersion('2027-03-01', '2-2-3');

  expect(readRotations(app)?.[1]).toMatchObject({ startDate: '2027-03-01' });
});

test('a first day on which another version starts is refused', async () => {
  const app = await renderRotation(TWO_VERSIONS);

  await addRotationVersion('2027-09-01', '2-2-3');

  expect(screen.getAllByText(/^Another rotation starts on this date/)).not.toHaveLength(0);
  expect(readRotations(app)).toHaveLength(2);
});

test('a future version can be moved', async () => {
  const app = await renderRotation(TWO_VERSIONS);
  await pressRow('Two weeks each');
  await pickDate('Version starts', '2027-08-16');

  await pressButton('Save');

  expect(readRotations(app)).toMatchObject([{ validFrom: null }, { validFrom: '2027-08-16' }]);
});

test('removing a version extends the previous one', async () => {
  const app = await renderRotation(TWO_VERSIONS);
  await pressRow('Two weeks each');
  await pressButton('Remove this version');

  await app.answerConfirmation(true);

  expect(await findButton(/^One week each, All dates/)).toBeOnTheScreen();
});

test('the only version cannot be removed', async () => {
  await renderRotation();

  await pressRow('One week each');

  expect(screen.queryByRole('button', { name: 'Remove this version' })).toBeNull();
});

test('a plan with no rotation gets one for all dates', async () => {
  const app = await renderRotation({ rotations: [], createdDate: '2027-03-10' });
  await pressButton('Set up a rotation');

  await pressButton('Save');

  expect(readRotations(app)).toMatchObject([{ type: 'one_week', validFrom: null }]);
});

test('Cancel asks before discarding a changed pattern', async () => {
  const app = await renderRotation();
  await changeToTwoTwoThree();

  await pressButton('Cancel');

  expect((await app.answerConfirmation(false)).title).toBe('Discard changes?');
});

test('the screen names the children who share the plan', async () => {
  await renderRotation({
    children: [{ name: 'Emma' }, { name: 'Noah' }, { name: 'Lea', ownPlan: {} }],
  });

  expect(screen.getByText('Applies to Emma and Noah')).toBeOnTheScreen();
});
