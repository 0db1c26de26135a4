import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createScenario } from '../../preview/scenarios/builders';
import { listAncestorProps, listAncestors, listAncestorStyles } from '../support/hostElements';
import { renderApp } from '../support/renderApp';
import { enterText, getButton, openTab, pickDate, pressButton } from '../support/userSteps';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const DAY = /^Tuesday 2 March/;

async function openNoteForm() {
  const app = await renderApp({ scenario: 'minimal' });
  await openTab('Notes');
  await pressButton('New note');
  return app;
}

async function openEditedForm() {
  const app = await openNoteForm();
  await enterText('Note', 'Dentist');
  return app;
}

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
});

describe('safe areas', () => {
  const topInset = expect.objectContaining({ paddingTop: 59 });
  const bottomInset = expect.objectContaining({ paddingBottom: 34 });

  test('a tab starts below the status bar', async () => {
    await renderApp({ scenario: 'minimal' });

    const title = screen.getByRole('heading', { name: 'Calendar' });

    expect(listAncestorStyles(title)).toContainEqual(topInset);
  });

  test('setup’s button stays above the home indicator', async () => {
    await renderApp();

    expect(listAncestorStyles(getButton('Continue'))).toContainEqual(
      expect.objectContaining({ marginBottom: 34 }),
    );
  });

  test('day detail scrolls clear of the home indicator', async () => {
    await renderApp({ scenario: 'minimal' });

    await pressButton(DAY);

    expect(listAncestorStyles(getButton('Add note'))).toContainEqual(bottomInset);
  });

  test('a form scrolls clear of the home indicator', async () => {
    await openNoteForm();

    expect(listAncestorStyles(screen.getByLabelText('Note'))).toContainEqual(bottomInset);
  });

  test('a picker sheet ends above the home indicator', async () => {
    await renderApp({ scenario: 'minimal' });

    await pressButton(/, choose month and year$/);

    expect(listAncestorStyles(getButton('Close'))).toContainEqual(bottomInset);
  });
});

describe('keyboard', () => {
  test('a form’s field is in a scroll view that keeps it above the keyboard', async () => {
    await openNoteForm();

    expect(listAncestorProps(screen.getByLabelText('Note'))).toContainEqual(
      expect.objectContaining({ bottomOffset: 64, keyboardShouldPersistTaps: 'handled' }),
    );
  });

  test('Save is in the native header, out of the keyboard’s reach', async () => {
    await openNoteForm();

    const ancestorTypes = listAncestors(getButton('Save')).map(({ type }) => type);

    expect(ancestorTypes).toContain('RNSScreenStackHeaderConfig');
  });

  test('setup’s button moves with the keyboard', async () => {
    await renderApp();

    expect(listAncestorProps(getButton('Continue'))).toContainEqual(
      expect.objectContaining({ offset: { opened: expect.any(Number) } }),
    );
  });
});

describe('return key', () => {
  function getFocusedLabel() {
    return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
  }

  test('moves from the first parent’s name to the second', async () => {
    await renderApp();

    await fireEvent(screen.getByLabelText('Parent A'), 'submitEditing');

    await waitFor(() => expect(getFocusedLabel()).toBe('Parent B'));
  });

  test('moves from a note’s title to its text', async () => {
    await openNoteForm();

    await fireEvent(screen.getByLabelText('Title (optional)'), 'submitEditing');

    await waitFor(() => expect(getFocusedLabel()).toBe('Note'));
  });
});

describe('unsaved-input guard', () => {
  test('an unedited form closes without a question', async () => {
    await openNoteForm();

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('Keep editing keeps the input', async () => {
    const app = await openEditedForm();

    await pressButton('Cancel');
    await app.answerConfirmation(false);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dentist');
  });

  test('an edited form blocks the native swipe that would dismiss it', async () => {
    await openEditedForm();

    expect(listAncestorProps(screen.getByLabelText('Note'))).toContainEqual(
      expect.objectContaining({ preventNativeDismiss: true }),
    );
  });
});

// Android's back button reaches a Modal as `requestClose`; VoiceOver's gesture is `accessibilityEscape`.
test.each([
  ['requestClose', 'onRequestClose'],
  ['accessibilityEscape', 'onAccessibilityEscape'],
])('%s closes a picker sheet', async (event, handlerName) => {
  await renderApp({ scenario: 'minimal' });
  await pressButton(/, choose month and year$/);
  const [target] = screen.container.queryAll(({ props }) => handlerName in props);

  await fireEvent(target, event);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test.each([
  ['a button', 'Next month', { opacity: 0.6 }],
  ['a day', DAY, { backgroundColor: 'rgba(29, 27, 32, 0.14)' }],
])('%s shows that it is pressed', async (_, name, expectedStyle) => {
  await renderApp({ scenario: 'minimal' });
  const touchStart = { persist: () => {}, nativeEvent: {}, currentTarget: { measure: () => {} } };

  await fireEvent(getButton(name), 'responderGrant', touchStart);

  expect(getButton(name)).toHaveStyle(expectedStyle);
});

describe('haptics', () => {
  test('choosing a date plays the selection haptic', async () => {
    const app = await openNoteForm();

    await pickDate('Date', '2027-03-02');

    expect(app.device.haptics).toEqual(['selection']);
  });

  test.each([
    ['Dentist', 'success'],
    ['', 'error'],
  ])('saving the note "%s" plays the %s haptic', async (text, expectedHaptic) => {
    const app = await openNoteForm();
    await enterText('Note', text);

    await pressButton('Save');

    expect(app.device.haptics).toEqual([expectedHaptic]);
  });
});

test('the system bars follow the appearance chosen in the app', async () => {
  const app = await renderApp({
    scenario: createScenario({ preferences: { colorScheme: 'dark' } }),
  });

  expect(app.device.systemBars).toEqual({
    preferredColorScheme: 'dark',
    colorScheme: 'dark',
    backgroundColor: '#141316',
  });
});

test('the month follows the finger before the release', async () => {
  await renderApp({ scenario: 'minimal' });
  const page = listAncestors(getButton(DAY)).find(({ props }) => props.jestAnimatedStyle);
  const swipe = createGestureController('month-swipe');

  await act(async () => {
    swipe.begin();
    swipe.activate();
    swipe.update({ translationX: -75 });
  });

  await waitFor(() => expect(getAnimatedStyle(page).transform).toEqual([{ translateX: -75 }]));
});
