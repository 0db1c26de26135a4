import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createNote, createScenario } from '../../../../preview/scenarios/builders';
import { typical } from '../../../../preview/scenarios/typical';
import { setAppState } from '../../../../test/support/setAppState';
import { renderApp } from '../../../../test/support/renderApp';
import {
  findButton,
  getButton,
  pressButton,
  pressControl,
} from '../../../../test/support/userSteps';

function getVisibleMonth() {
  return getButton(/, choose month and year$/);
}

/** The test window is 750 points wide. */
async function swipeMonth(translationX: number, { velocityX = 0, endState = State.END } = {}) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX, velocityX },
    ]),
  );
}

describe('today card', () => {
  test('names the previous parent until the handover time', async () => {
    await renderApp({ scenario: 'typical', now: '2027-03-12T15:59' });
    expect(getButton('Emma is with Sam, To Alex today at 16:00')).toBeOnTheScreen();
  });

  test('names the new parent from the handover time', async () => {
    await renderApp({ scenario: 'typical', now: '2027-03-12T16:00' });
    expect(
      getButton('Emma is with Alex, To Sam on Fri 19 Mar at 16:00 · in 7 days'),
    ).toBeOnTheScreen();
  });

  test('shows the new day when the app resumes in the morning', async () => {
    const app = await renderApp({ scenario: 'typical', now: '2027-03-11T23:59' });
    await setAppState('background');
    app.device.now = '2027-03-12T07:00';
    await setAppState('active');
    expect(getButton('Emma is with Sam, To Alex today at 16:00')).toBeOnTheScreen();
  });

  test('shows the new day at midnight while the app stays open', async () => {
    const app = await renderApp({ scenario: 'typical', now: '2027-03-10T23:59' });
    app.device.now = '2027-03-11T00:00';
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(getButton('Emma is with Sam, To Alex tomorrow at 16:00')).toBeOnTheScreen();
  });
});

describe('month navigation', () => {
  test.each([
    ['Next month', 'April 2027'],
    ['Previous month', 'February 2027'],
  ])('%s shows %s', async (buttonName, expectedMonth) => {
    await renderApp({ scenario: 'minimal' });
    await pressButton(buttonName);
    expect(getVisibleMonth()).toHaveTextContent(expectedMonth);
  });

  test('Today returns to the current month', async () => {
    await renderApp({ scenario: 'minimal' });
    await pressButton('Next month');
    await pressButton('Today');
    expect(getVisibleMonth()).toHaveTextContent('March 2027');
  });

  test('the title opens a picker that jumps to any month', async () => {
    await renderApp({ scenario: 'minimal' });
    await pressButton('March 2027, choose month and year');
    await pressButton('Next year');
    await pressControl('radio', 'June');
    expect(getButton('Wednesday 14 June, with Sam')).toBeOnTheScreen();
  });

  test('announces a change of month', async () => {
    await renderApp({ scenario: 'minimal' });
    await pressButton('Next month');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('April 2027');
  });

  test('follows today into a new month', async () => {
    const app = await renderApp({ scenario: 'minimal', now: '2027-03-31T23:59' });
    app.device.now = '2027-04-01T07:00';
    await setAppState('active');
    expect(getVisibleMonth()).toHaveTextContent('April 2027');
  });

  test.each([
    ['Previous month', '1990-01-15'],
    ['Next month', '2099-12-15'],
  ])('%s is disabled on %s', async (buttonName, now) => {
    await renderApp({ scenario: 'minimal', now });
    expect(getButton(buttonName)).toBeDisabled();
  });
});

describe('month swipe', () => {
  test.each([
    ['a long drag to the left', -400, {}, 'April 2027'],
    ['a long drag to the right', 400, {}, 'February 2027'],
    ['a short fast drag', -60, { velocityX: -1500 }, 'April 2027'],
    ['a short slow drag', -60, {}, 'March 2027'],
    ['a drag that reverses before the release', -60, { velocityX: 2500 }, 'March 2027'],
    ['a canceled drag', -400, { endState: State.CANCELLED }, 'March 2027'],
  ])('%s (%i points, %j) ends on %s', async (_, translationX, options, expectedMonth) => {
    await renderApp({ scenario: 'minimal' });
    await swipeMonth(translationX, options);
    expect(getVisibleMonth()).toHaveTextContent(expectedMonth);
  });

  test.each([
    ['1990-01-15', 400, 'January 1990'],
    ['2099-12-15', -400, 'December 2099'],
  ])('stops at the supported limit on %s', async (now, translationX, expectedMonth) => {
    await renderApp({ scenario: 'minimal', now });
    await swipeMonth(translationX);
    expect(getVisibleMonth()).toHaveTextContent(expectedMonth);
  });

  test('shows the note marks of the new month', async () => {
    await renderApp({
      scenario: createScenario({ notes: [createNote('2027-04-14', 'Dentist', '')] }),
    });
    await swipeMonth(-400);
    expect(getButton('Wednesday 14 April, with Alex, 1 note')).toBeOnTheScreen();
  });

  test('runs one query', async () => {
    const app = await renderApp({ scenario: 'typical' });
    const selectSpy = jest.spyOn(app.getDatabase(), 'select');
    await swipeMonth(-400);
    expect(selectSpy).toHaveBeenCalledTimes(1);
  });
});

test('the legend counts the effective nights of the month', async () => {
  await renderApp({ scenario: 'typical' });
  expect(screen.getByRole('img', { name: 'Alex 16 nights, Sam 15 nights' })).toBeOnTheScreen();
});

test('the child picker shows the calendar of the chosen child', async () => {
  await renderApp({ scenario: 'typical' });
  await pressButton('Child, Emma');
  await pressControl('radio', 'Noah');
  expect(await findButton('Friday 5 March, with Sam, 1 note')).toBeOnTheScreen();
});

describe('holiday hint', () => {
  test('leads to Holidays', async () => {
    await renderApp({ scenario: 'afterSetup' });
    await pressButton(/^Add holidays/);
    expect(await screen.findByText('Winter break')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderApp({ scenario: 'afterSetup' });
    await pressButton('Hide the tip about holidays');
    await app.relaunch();
    expect(screen.queryByText('Add holidays')).toBeNull();
  });

  test('is absent once the plan has a holiday', async () => {
    await renderApp({ scenario: { ...typical, preferences: {} } });
    expect(screen.queryByText('Add holidays')).toBeNull();
  });
});

describe('empty states', () => {
  test('asks for a rotation when the plan has none', async () => {
    await renderApp({ scenario: 'noRotation' });
    expect(screen.getByText('Set up a rotation to see the plan')).toBeOnTheScreen();
  });

  test('offers to add a child when the family has none', async () => {
    await renderApp({ scenario: 'noChild' });
    expect(getButton('Add a child')).toBeOnTheScreen();
  });
});
