import type { TFunction } from 'i18next';
import { createHoliday, createScenario, createWeekRule } from '../../preview/scenarios/builders';
import type { PreviewApp } from '../support/PreviewApp';
import { expect, test } from '../support/test';

const FULL_HEIGHT = { isFullHeight: true };

async function pressRow(app: PreviewApp, title: string) {
  await app.pressButton(new RegExp(`^${title}, `));
}

async function openHolidays(app: PreviewApp, t: TFunction) {
  await app.openTab('settings');
  await pressRow(app, t('holidays.title'));
}

test('first holiday', async ({ app, page, t }) => {
  await app.launch('afterSetup');
  await openHolidays(app, t);
  await app.capture('holidays-empty');

  await pressRow(app, t('common.holidayKinds.winter'));
  await app.capture('holiday-form-weeks', FULL_HEIGHT);

  await page.getByRole('textbox', { name: t('holidays.form.lastWeek') }).fill('54');
  await app.pressButton(t('common.save'));
  await app.capture('holiday-form-invalid');

  await page.getByRole('textbox', { name: t('holidays.form.lastWeek') }).fill('8');
  await app.setFaults(['write']);
  await app.pressButton(t('common.save'));
  await expect(page.getByText(t('common.saveFailed'))).toBeVisible();
  await app.capture('holiday-form-save-error');
});

test('holiday list and order', async ({ app, t }) => {
  await app.launch('typical');
  await openHolidays(app, t);
  await app.capture('holidays-list');

  await app.pressButton(t('holidays.list.reorder'));
  await app.capture('holidays-order');
});

test('very full holiday list', async ({ app, t }) => {
  await app.launch('full');
  await openHolidays(app, t);
  await app.capture('holidays-full', FULL_HEIGHT);
});

test('preset holidays', async ({ app, t }) => {
  await app.launch('typical');
  await openHolidays(app, t);
  await app.pressButton(t('holidays.list.add'));
  await app.capture('holidays-add', FULL_HEIGHT);

  await pressRow(app, t('holidays.presets.mothersDay'));
  await app.capture('holiday-form-daytime', FULL_HEIGHT);

  await app.pressButton(t('common.save'));
  await app.capture('holidays-added');

  await pressRow(app, t('holidays.presets.mothersDay'));
  await app.capture('holiday-daytime', FULL_HEIGHT);

  await app.pressButton(t('holidays.detail.delete'));
  await app.capture('holiday-delete');
});

test('holidays of a Texas order', async ({ app, t }) => {
  await app.launch('texas');
  await openHolidays(app, t);
  await app.capture('holidays-texas', FULL_HEIGHT);
});

test('holiday on a weekday of a month', async ({ app, t }) => {
  await app.launch('minimal');
  await openHolidays(app, t);
  await app.pressButton(t('holidays.list.add'));
  await pressRow(app, t('holidays.presets.presidentsDay'));
  await app.capture('holiday-form-long-weekend', FULL_HEIGHT);

  await pressRow(app, t('holidays.form.day'));
  await app.capture('holiday-form-weekday-picker');
});

test('own holiday', async ({ app, t }) => {
  await app.launch('minimal');
  await openHolidays(app, t);
  await app.pressButton(t('holidays.list.add'));
  await pressRow(app, t('holidays.add.own'));
  await app.pressButton(t('common.save'));
  await app.capture('holiday-form-own', FULL_HEIGHT);

  await pressRow(app, t('holidays.form.dateType'));
  await app.capture('holiday-form-date-types');
});

test('holiday for one year', async ({ app, t }) => {
  await app.launch('minimal');
  await openHolidays(app, t);
  await app.pressButton(t('holidays.list.add'));
  await pressRow(app, t('holidays.add.oneYear', { year: 2027 }));
  await app.capture('holiday-year-own');
});

test('a later version', async ({ app, t }) => {
  const split = { type: 'fixed_date', monthDay: '02-26' } as const;
  const rules = [
    createWeekRule(9, 9, 'B', { lastYear: 2027 }),
    createWeekRule(8, 8, 'alternate_even_A', { firstYear: 2028, split }),
  ];
  await app.launch(createScenario({ holidays: [createHoliday('winter', rules)] }));
  await openHolidays(app, t);
  await pressRow(app, t('common.holidayKinds.winter'));
  await app.pressButton(new RegExp(t('common.week', { week: 8 })));
  await app.capture('holiday-form-unsplit-year', FULL_HEIGHT);

  await app.pressButton(t('holidays.form.remove'));
  await app.capture('holiday-remove-version');
});

test('Easter', async ({ app, page, t }) => {
  await app.launch('typical');
  await openHolidays(app, t);
  await pressRow(app, t('common.holidayKinds.easter'));
  await app.capture('holiday-easter');

  await page.getByRole('switch', { name: t('holidays.detail.repeats') }).click();
  await app.capture('holiday-switch-off');
  await app.answerConfirmation(false);

  await app.pressButton(new RegExp(`^${t('holidays.summary.easter')}`));
  await app.capture('holiday-form-easter', FULL_HEIGHT);
});

test('first summer block', async ({ app, t }) => {
  await app.launch('minimal');
  await openHolidays(app, t);
  await pressRow(app, t('common.holidayKinds.summer'));
  await app.capture('holiday-form-summer', FULL_HEIGHT);
});

test('summer blocks', async ({ app, t }) => {
  await app.launch('typical');
  await openHolidays(app, t);
  await pressRow(app, t('common.holidayKinds.summer'));
  await app.capture('holiday-summer', FULL_HEIGHT);

  await pressRow(app, '2027');
  await app.capture('holiday-year-summer', FULL_HEIGHT);
});

test('summer with versions and overlapping blocks', async ({ app, t }) => {
  const rules = [
    createWeekRule(28, 30, 'B', { lastYear: 2025 }),
    createWeekRule(26, 30, 'A', { firstYear: 2026, split: { type: 'weekly' } }),
    createWeekRule(30, 32, 'alternate_even_A', { firstYear: 2028 }),
  ];
  await app.launch(createScenario({ holidays: [createHoliday('summer', rules)] }));
  await openHolidays(app, t);
  await pressRow(app, t('common.holidayKinds.summer'));
  await app.capture('holiday-summer-full', FULL_HEIGHT);
});

test('Christmas by year', async ({ app, t }) => {
  await app.launch('typical');
  await app.openTab('settings');
  await pressRow(app, t('holidays.christmasByYear'));
  await app.capture('christmas-years');

  await pressRow(app, '2026');
  await app.capture('christmas-year-form');

  await app.pickers.pickDate(t('holidays.form.splitDate'), '2026-12-19');
  await app.pressButton(t('common.save'));
  await app.capture('christmas-year-invalid');

  await app.pickers.pickDate(t('holidays.form.splitDate'), '2026-12-25');
  await app.pressButton(t('common.save'));
  await app.capture('christmas-year-past-confirmation');
});
