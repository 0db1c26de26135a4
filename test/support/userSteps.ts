import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import type { LocaleTag } from '../../preview/services/deviceLocales';
import { createPickerSteps, type PickerDriver } from './createPickerSteps';
import { createTestLocalization } from './createTestLocalization';

const ROW_HEIGHT = 80;
const FRAME_MILLISECONDS = 16;
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 4000 };

function getLast<Element>(elements: Element[], description: string): Element {
  const element = elements.at(-1);
  if (!element) throw new Error(`Found no ${description}`);
  return element;
}

function getOpenSheet() {
  const sheets = screen.container.queryAll(({ type }) => type === 'Modal');
  return within(getLast(sheets, 'open sheet'));
}

function getFieldButton(label: string) {
  const buttons = screen
    .getAllByRole('button')
    .filter(({ props }) => getLabel(props).startsWith(`${label}, `));
  return getLast(buttons, `field labeled "${label}"`);
}

function getLabel(props: Record<string, unknown>): string {
  return String(props['aria-label'] ?? props.accessibilityLabel);
}

const driver: PickerDriver = {
  openField: (label) => fireEvent.press(getFieldButton(label)),
  listLabels: async (role) =>
    getOpenSheet()
      .queryAllByRole(role)
      .map(({ props }) => getLabel(props)),
  pressControl: (role, name) => fireEvent.press(getOpenSheet().getByRole(role, { name })),
};

export function createLocalizedPickerSteps(localeTag?: LocaleTag) {
  return createPickerSteps(driver, createTestLocalization(localeTag));
}

export const { pickDate, pickNightRange, pickMonth, pickOption, selectDay } =
  createLocalizedPickerSteps();

/** `time` is `HH:mm`. */
export async function pickTime(label: string, time: string) {
  // An empty field mounts its picker only after a press.
  await fireEvent.press(getFieldButton(label));
  const pickers = screen.getAllByTestId(`time-picker:${label}`);
  await fireEvent.changeText(getLast(pickers, `time picker labeled "${label}"`), time);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** A plan write starts two frames after its press, once the spinner is drawn. */
export async function advanceTwoFrames() {
  await act(() => jest.advanceTimersByTimeAsync(2 * FRAME_MILLISECONDS));
}

/** Of several matches, the last belongs to the topmost screen. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(getLast(await screen.findAllByRole(role, { name }), `${role} ${name}`));
  await advanceTwoFrames();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

/** A row's label starts with its title and a comma. */
export async function pressRow(title: string) {
  await pressButton(new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}, `));
}

/** Replaces the text of the field. */
export async function enterText(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await fireEvent.changeText(getLast(fields, `field labeled "${label}"`), text);
}

export async function setSwitch(name: string | RegExp, value: boolean) {
  // Testing Library finds Android's switch by its label, but not by its role.
  const switches = await screen.findAllByLabelText(name);
  await fireEvent(getLast(switches, `switch ${name}`), 'valueChange', value);
  await advanceTwoFrames();
}

export async function openTab(name: string) {
  await pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** From any tab. `title` is that of a row in Settings. */
export async function openSetting(title: string) {
  await openTab('Settings');
  await pressRow(title);
}

/** In the form with both parents. */
export async function chooseColor(parentName: string, colorName: string) {
  const palette = within(screen.getByLabelText(`Colour for ${parentName}`));
  await fireEvent.press(palette.getByRole('radio', { name: colorName }));
}

/** LegendList renders no row until a layout event gives it a size. */
export async function layOutLists() {
  // Rows ignore presses until `measure` answers, which React Native's mock never does.
  jest
    .mocked(View.prototype.measure)
    .mockImplementation((callback) => callback(0, 0, LIST_LAYOUT.width, ROW_HEIGHT, 0, 0));
  const scrollViews = screen.container.queryAll(
    ({ type, props }) => type === 'RCTScrollView' && Boolean(props.onLayout),
  );
  for (const scrollView of scrollViews) {
    await fireEvent(scrollView, 'layout', { nativeEvent: { layout: LIST_LAYOUT } });
  }
}
