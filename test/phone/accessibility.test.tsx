import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getStyle, listAncestors, type HostElement } from '../support/hostElements';
import { renderApp } from '../support/renderApp';
import { enterText, getButton, layOutLists, openTab, pressButton } from '../support/userSteps';

const SWITCH_TYPES = ['RCTSwitch', 'AndroidSwitch'];
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** VoiceOver drops an error that is not queued behind the others. */
const announceError =
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility;

function listAnnouncedErrors() {
  return jest.mocked(announceError).mock.calls.map(([message]) => message);
}

function isControl({ type, props }: HostElement) {
  // The fake time picker is a TextInput.
  if (props.testID?.startsWith('time-picker:')) return false;
  const isPressable = props.accessible && props.onClick;
  return Boolean(isPressable) || type === 'TextInput' || SWITCH_TYPES.includes(type);
}

function isLargeEnough(control: HostElement) {
  const { minHeight, flex } = getStyle(control);
  // A day cell and a tab fill a row of a fixed height, and a switch has the platform's size.
  if (flex === 1 || SWITCH_TYPES.includes(control.type)) return true;
  const tallChildren = control.queryAll((child) => Number(getStyle(child).height) >= 44);
  return Number(minHeight) >= 44 || tallChildren.length > 0;
}

/** Checks the props that reach the native view: it ignores an untranslated `aria-label`. */
function findDefect(control: HostElement) {
  const { type, props } = control;
  const isInput = type === 'TextInput';
  // The Jest mock of TextInput skips the translation of `aria-label` that the real one does.
  const label = isInput ? props['aria-label'] : props.accessibilityLabel;

  if (!label) return `a ${type} has no label`;
  if (!isInput && !props.role && !props.accessibilityRole) return `"${label}" has no role`;
  if (!isLargeEnough(control)) return `"${label}" is under 44 points`;
  if (listAncestors(control).some((ancestor) => ancestor.props.accessible)) {
    return `"${label}" is inside an accessible view, which hides it from VoiceOver`;
  }
  return undefined;
}

function listControlDefects() {
  const controls = screen.container.queryAll(isControl);
  if (controls.length === 0) throw new Error('The screen has no controls');
  return controls.flatMap((control) => findDefect(control) ?? []);
}

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) {
    await layOutLists();
    await pressButton(name);
  }
}

afterEach(() => jest.clearAllMocks());

// A screen stays mounted under the next one, so each case checks every screen on its way.
test.each([
  ['Calendar', [/^Tuesday 2 March/, 'Add note', /^Date, /]],
  ['Calendar', ['Year view', /^Export/]],
  ['Deviations', [/^Swap/]],
  ['Notes', ['New note']],
  ['Settings', [/^Daytime visits/, /^Add/]],
  ['Settings', [/^Rotation/, /^Plan a change/]],
  ['Settings', [/^Holidays/, /^Winter break/]],
  ['Settings', [/^Backup/]],
])('each control has a role, a label and a 44-point target in %s, %s', async (tab, buttons) => {
  await renderApp({ scenario: 'typical' });
  await openTab(tab);

  await pressButtons(buttons);

  expect(listControlDefects()).toEqual([]);
});

test('each control in setup has a role, a label and a 44-point target', async () => {
  await renderApp();

  expect(listControlDefects()).toEqual([]);
});

test('a day reads as a sentence', async () => {
  await renderApp({ scenario: 'typical' });

  expect(getButton('Tuesday 2 March, with Sam, planned with Alex, 1 note')).toBeOnTheScreen();
});

describe('selected states', () => {
  test('the open tab is selected', async () => {
    await renderApp({ scenario: 'minimal' });

    await openTab('Notes');

    expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Notes');
  });

  test('each parent’s color is checked', async () => {
    await renderApp();

    const checkedColors = screen.getAllByRole('radio', { checked: true });

    expect(checkedColors.map(({ props }) => props.accessibilityLabel)).toEqual(['Teal', 'Apricot']);
  });

  test('the chosen date is checked in the picker', async () => {
    await renderApp({ scenario: 'minimal' });

    await pressButtons([/^Tuesday 2 March/, 'Add note', /^Date, /]);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
      /^Tuesday 2 March/,
    );
  });
});

describe('announcements', () => {
  test('a change of month in a picker is announced', async () => {
    await renderApp({ scenario: 'minimal' });
    await pressButtons([/^Tuesday 2 March/, 'Add note', /^Date, /]);

    await pressButton('Next month');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('April 2027');
  });

  test('each refused save is announced', async () => {
    await renderApp({ scenario: 'minimal' });
    await pressButtons([/^Tuesday 2 March/, 'Add note', 'Save']);
    jest.mocked(announceError).mockClear();

    await pressButton('Save');

    expect(listAnnouncedErrors()).toEqual(['Not saved yet. Check the marked fields.']);
  });

  test('a field’s error is announced', async () => {
    await renderApp();
    await enterText('Parent A', 'Alex');

    await pressButton('Continue');

    expect(listAnnouncedErrors()).toContain('Enter a name');
  });

  test('a failed write is announced', async () => {
    await renderApp({ scenario: 'minimal', faults: ['write'] });
    await pressButtons([/^Tuesday 2 March/, 'Add note']);
    await enterText('Note', 'Dentist');

    await pressButton('Save');

    expect(listAnnouncedErrors()).toContain("Couldn't save, changes not stored");
  });
});
