import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { Alert, Appearance, Button, Platform } from 'react-native';
import { createPhoneServices } from './createPhoneServices';

const mockCalendar = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'nb', regionCode: 'NO' }],
  getCalendars: () => [mockCalendar()],
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: jest.fn(() => null) }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-status-bar', () => ({ StatusBar: jest.fn(() => null) }));

const { getDeviceLocale, playHaptic, requestConfirmation, SystemBars, TimePicker } =
  createPhoneServices();

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test.each([
  [1, 7],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts the device’s first weekday %s to ISO weekday %i', (firstWeekday, expectedWeekday) => {
  mockCalendar.mockReturnValue({ firstWeekday, uses24hourClock: true });
  expect(getDeviceLocale().firstWeekday).toBe(expectedWeekday);
});

describe('playHaptic', () => {
  test('uses the selection feedback on iOS', () => {
    playHaptic('selection');
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['selection', 'clock-tick'],
    ['success', 'context-click'],
    ['error', 'long-press'],
  ] as const)('plays %s on Android as %s, which needs no permission', (type, expectedType) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    playHaptic(type);
    expect(performAndroidHapticsAsync).toHaveBeenCalledWith(expectedType);
  });
});

describe('requestConfirmation', () => {
  function showConfirmation() {
    const alertSpy = jest.spyOn(Alert, 'alert');
    const answer = requestConfirmation({
      title: 'Delete this note?',
      message: '',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    const [, , buttons, options] = alertSpy.mock.calls[0] ?? [];
    return { answer, buttons, options };
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('answers a press on %s with %s', async (label, expectedAnswer) => {
    const { answer, buttons } = showConfirmation();
    buttons?.find(({ text }) => text === label)?.onPress?.();
    expect(await answer).toBe(expectedAnswer);
  });

  test('answers false when the dialog is dismissed', async () => {
    const { answer, options } = showConfirmation();
    options?.onDismiss?.();
    expect(await answer).toBe(false);
  });
});

describe('TimePicker', () => {
  const onChange = jest.fn();
  const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

  function renderTimePicker() {
    return render(
      <TimePicker
        label="Handover time"
        value="02:30"
        uses24HourClock
        colorScheme="light"
        onChange={onChange}
        renderTrigger={(onPress) => <Button title="Open" onPress={onPress} />}
      />,
    );
  }

  test('opens the Android dialog on the time in GMT', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderTimePicker();
    await fireEvent.press(screen.getByRole('button'));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({ timeZoneName: 'GMT', value: new Date('2000-01-01T02:30:00Z') }),
    );
  });

  test('reports the picked instant as a GMT time', async () => {
    await renderTimePicker();
    const pickerProps = jest.mocked(DateTimePicker).mock.calls[0]?.[0];
    pickerProps?.onValueChange?.(changeEvent, new Date('2000-01-01T23:05:00Z'));
    expect(onChange).toHaveBeenCalledWith('23:05');
  });
});

test.each([
  ['dark', 'dark'],
  [null, 'auto'],
] as const)('SystemBars applies the preference %s as %s', async (preference, expectedScheme) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');
  await render(
    <SystemBars preferredColorScheme={preference} colorScheme="dark" backgroundColor="#141316" />,
  );
  expect(setColorSchemeSpy).toHaveBeenCalledWith(expectedScheme);
});

describe.each([
  ['status bar', StatusBar],
  ['navigation bar', NavigationBar],
])('the Android %s', (_, bar) => {
  test.each([
    ['light', 'dark'],
    ['dark', 'light'],
  ] as const)('in the %s theme has %s icons', async (colorScheme, expectedStyle) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await render(
      <SystemBars
        preferredColorScheme={null}
        colorScheme={colorScheme}
        backgroundColor="#141316"
      />,
    );
    expect(bar).toHaveBeenLastCalledWith({ style: expectedStyle }, undefined);
  });
});
