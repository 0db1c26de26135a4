import { screen } from '@testing-library/react-native';
import type { DateRange, LocalDate, LocalTime } from '../../src/domain/dates/types';
import {
  enterText,
  pickDate,
  pickNightRange,
  pickOption,
  pickTime,
  pressButton,
  pressControl,
  pressRow,
  setSwitch,
} from './userSteps';

/** The answers to the holiday form, by their English labels. Omitted ones keep the form's value. */
export type HolidayAnswers = {
  name?: string;
  isDaytime?: boolean;
  dateType?: 'Week numbers' | 'The same dates' | 'Easter, automatically' | 'A weekday in a month';
  weeks?: [startWeek: number, endWeek: number];
  firstNight?: 'Monday' | 'Saturday before' | 'Friday before';
  nthWeekday?: [ordinal: string, weekday: string, month: string];
  nights?: DateRange;
  times?: [startTime: LocalTime, endTime: LocalTime];
  mode?: 'Alternates' | 'Same parent' | 'Whoever has the night before';
  split?: 'No' | 'In half' | 'On a date' | 'Week by week';
  splitDate?: LocalDate;
  /** The parent in the year that the form asks about. */
  parent?: string;
};

export async function enterWeeks(startWeek: number, endWeek: number) {
  await enterText('First week', String(startWeek));
  await enterText('Last week', String(endWeek));
}

async function pickNthWeekday(choices: string[]) {
  await pressRow('Day');
  for (const choice of choices) await pressControl('radio', choice);
  await pressButton('Done');
}

async function switchDaytime(isDaytime: boolean) {
  if (!screen.queryByLabelText('Daytime only')) await pressButton('More options');
  await setSwitch('Daytime only', isDaytime);
}

async function pickHolidayNights({ startDate, endDate }: DateRange) {
  const [label = ''] = screen.getByText(/^Nights in \d{4}$/).children.map(String);
  await pickNightRange(label, startDate, endDate);
}

export async function fillHolidayForm(answers: HolidayAnswers) {
  if (answers.name !== undefined) await enterText('Name', answers.name);
  if (answers.isDaytime !== undefined) await switchDaytime(answers.isDaytime);
  if (answers.dateType) await pickOption('Dates follow', answers.dateType);
  if (answers.weeks) await enterWeeks(...answers.weeks);
  if (answers.firstNight) await pickOption('First night', answers.firstNight);
  if (answers.nthWeekday) await pickNthWeekday(answers.nthWeekday);
  if (answers.nights) await pickHolidayNights(answers.nights);
  if (answers.times) {
    await pickTime('From', answers.times[0]);
    await pickTime('Until', answers.times[1]);
  }
  if (answers.mode) await pickOption('From year to year', answers.mode);
  if (answers.split) await pickOption('Split between you', answers.split);
  if (answers.splitDate) await pickDate('Second part starts', answers.splitDate);
  if (answers.parent) await pressControl('radio', answers.parent);
}

/** From Holidays and back to it, for a built-in holiday that is not set up. */
export async function setUpHoliday(title: string, answers: HolidayAnswers = {}) {
  await pressRow(title);
  await fillHolidayForm(answers);
  await pressButton('Save');
}

/** From Holidays and back to it. `title` is a preset holiday or "Your own holiday". */
export async function addHoliday(title: string, answers: HolidayAnswers = {}) {
  await pressButton('Add a holiday or special day');
  await setUpHoliday(title, answers);
}
