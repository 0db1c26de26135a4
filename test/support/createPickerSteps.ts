import { getMonthParts, getYearMonth } from '../../src/domain/dates/months';
import type { LocalDate, YearMonth } from '../../src/domain/dates/types';
import { capitalizeText } from '../../src/i18n/createFormatter';
import type { Localization } from '../../src/i18n/createLocalization';

export type SheetRole = 'button' | 'radio' | 'checkbox';

/** What the steps need from Testing Library or Playwright. */
export type PickerDriver = {
  /** Presses the last button whose label starts with `<label>, `. */
  openField: (label: string) => Promise<void>;
  /** The labels of the open sheet's controls. */
  listLabels: (role: SheetRole) => Promise<string[]>;
  pressControl: (role: SheetRole, label: string) => Promise<void>;
};

export type PickerSteps = ReturnType<typeof createPickerSteps>;

export function createPickerSteps(driver: PickerDriver, localization: Localization) {
  const { t, formatDate, formatMonth, formatMonthName } = localization;

  /** Presses the control whose label is `text` or starts with `<text>, `. */
  async function pressByPrefix(role: SheetRole, text: string) {
    const labels = await driver.listLabels(role);
    const prefix = `${text}, `.toLowerCase();
    const label = labels.find((candidate) => `${candidate}, `.toLowerCase().startsWith(prefix));
    if (!label) throw new Error(`No ${role} "${text}" among: ${labels.join(' | ')}`);
    await driver.pressControl(role, label);
  }

  async function pressButtonIfShown(labelSuffix: string) {
    const label = (await driver.listLabels('button')).find((text) => text.endsWith(labelSuffix));
    if (label) await driver.pressControl('button', label);
  }

  async function selectYear(year: number) {
    const shownYears = (await driver.listLabels('radio')).map(Number);
    if (shownYears.includes(year)) return driver.pressControl('radio', String(year));
    const direction = year < Math.min(...shownYears) ? 'earlierYears' : 'laterYears';
    await driver.pressControl('button', t(`common.picker.${direction}`));
    await selectYear(year);
  }

  /** Works from the sheet's day, month or year view. */
  async function selectMonth(yearMonth: YearMonth) {
    const { year, month } = getMonthParts(yearMonth);
    await pressButtonIfShown(t('common.picker.chooseMonth', { month: '' }));
    await pressButtonIfShown(t('common.picker.chooseYear', { year: '' }));
    await selectYear(year);
    await driver.pressControl('radio', capitalizeText(formatMonthName(month, 'long')));
  }

  /** Presses `date` in the sheet that is already open. */
  async function selectDay(date: LocalDate) {
    const month = getYearMonth(date);
    const titleLabel = t('common.picker.chooseMonth', { month: formatMonth(month) });
    if (!(await driver.listLabels('button')).includes(titleLabel)) await selectMonth(month);
    await pressByPrefix('checkbox', formatDate(date, 'weekdayDayMonth'));
  }

  return {
    selectDay,
    pickDate: async (label: string, date: LocalDate) => {
      await driver.openField(label);
      await selectDay(date);
    },
    pickNightRange: async (label: string, startDate: LocalDate, endDate: LocalDate) => {
      await driver.openField(label);
      await selectDay(startDate);
      await selectDay(endDate);
      await driver.pressControl('button', t('common.done'));
    },
    pickMonth: async (label: string, month: YearMonth) => {
      await driver.openField(label);
      await selectMonth(month);
    },
    pickOption: async (label: string, optionLabel: string) => {
      await driver.openField(label);
      await pressByPrefix('radio', optionLabel);
    },
  };
}
