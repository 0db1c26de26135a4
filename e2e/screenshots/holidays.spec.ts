import { createHoliday, createScenario, createWeekRule } from '../../preview/scenarios/builders';
import { expect, test } from '../support/test';

test('first holiday', async ({ app, page, t }) => {
  await app.launch('afterSetup');
  await app.openSetting(t('holidays.title'));
  await app.capture('holidays-empty');

  await app.pressRow(t('common.holidayKinds.winter'));
  await app.capture('holiday-form-weeks', { isFullHeight: true });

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
  await app.openSetting(t('holidays.title'));
  await app.capture('holidays-list');

  await app.pressButton(t('holidays.list.reorder'));
  await app.capture('holidays-order');
});

test('very full holiday list', async ({ app, t }) => {
  await app.launch('full');
  await app.openSetting(t('holidays.title'));
  await app.capture('holidays-full', { isFullHeight: true });
});

test('preset holidays', async ({ app, t }) => {
  await app.launch('typical');
  await app.openSetting(t('holidays.title'));
  await app.pressButton(t('holidays.list.add'));
  await app.capture('holidays-add', { isFullHeight: true });

  await app.pressRow(t('holidays.presets.mothersDay'));
  await app.capture('holiday-form-daytime', { isFullHeight: true });

  await app.pressButton(t('common.save'));
  await app.capture('holidays-added');

  await app.pressRow(t('holidays.presets.mothersDay'));
  await app.capture('holiday-daytime', { isFullHeight: true });

  await app.pressButton(t('holidays.detail.delete'));
  await app.capture('holiday-delete');
});

test('holidays of a Texas order', async ({ app, t }) => {
  await app.launch('texas');
  await app.openSetting(t('holidays.title'));
  await app.capture('holidays-texas', { isFullHeight: true });
});

test('holiday on a weekday of a month', async ({ app, t }) => {
  await app.launch('minimal');
  await app.openSetting(t('holidays.title'));
  await app.pressButton(t('holidays.list.add'));
  await app.pressRow(t('holidays.presets.presidentsDay'));
  await app.capture('holiday-form-long-weekend', { isFullHeight: true });

  await app.pressRow(t('holidays.form.day'));
  await app.capture('holiday-form-weekday-picker');
});

test('own holiday', async ({ app, t }) => {
  await app.launch('minimal');
  await app.openSetting(t('holidays.title'));
  await app.pressButton(t('holidays.list.add'));
  await app.pressRow(t('holidays.add.own'));
  await app.pressButton(t('common.save'));
  await app.capture('holiday-form-own', { isFullHeight: true });

  await app.pressRow(t('holidays.form.dateType'));
  await app.capture('holiday-form-date-types');
});

test('holiday for one year', async ({ app, t }) => {
  await app.launch('minimal');
  await app.openSetting(t('holidays.title'));
  await app.pressButton(t('holidays.list.add'));
  await app.pressRow(t('holidays.add.oneYear', { year: 2027 }));
  await app.capture('holiday-year-own');
});

test('a later version', async ({ app, t }) => {
  const split = { type: 'fixed_date', monthDay: '02-26' } as const;
  const rules = [
    createWeekRule(9, 9, 'B', { lastYear: 2027 }),
    createWeekRule(8, 8, 'alternate_even_A', { firstYear: 2028, split }),
  ];
  await app.launch(createScenario({ holidays: [createHoliday('winter', rules)] }));
  await app.openSetting(t('holidays.title'));
  await app.pressRow(t('common.holidayKinds.winter'));
  await app.pressButton(new RegExp(t('common.week', { week: 8 })));
  await app.capture('holiday-form-unsplit-year', { isFullHeight: true });

  await app.pressButton(t('holidays.form.remove'));
  await app.capture('holiday-remove-version');
});

test('Easter', async ({ app, page, t }) => {
  await app.launch('typical');
  await app.openSetting(t('holidays.title'));
  await app.pressRow(t('common.holidayKinds.easter'));
  await app.capture('holiday-easter');

  await page.getByRole('switch', { name: t('holidays.detail.repeats') }).click();
  await app.capture('holiday-switch-off');
  await app.answerConfirmation(false);

  await app.pressButton(new RegExp(`^${t('holidays.summary.easter')}`));
  await app.capture('holiday-form-easter', { isFullHeight: true });
});

test('first summer block', async ({ app, t }) => {
  await app.launch('minimal');
  await app.openSetting(t('holidays.title'));
  await app.pressRow(t('common.holidayKinds.summer'));
  await app.capture('holiday-form-summer', { isFullHeight: true });
});

test('summer blocks', async ({ app, t }) => {
  await app.launch('typical');
  await app.openSetting(t('holidays.title'));
  await app.pressRow(t('common.holidayKinds.summer'));
  await app.capture('holiday-summer', { isFullHeight: true });

  await app.pressRow('2027');
  await app.capture('holiday-year-summer', { isFullHeight: true });
});

test('summer with versions and overlapping blocks', async ({ app, t }) => {
  const rules = [
    createWeekRule(28, 30, 'B', { lastYear: 2025 }),
    createWeekRule(26, 30, 'A', { firstYear: 2026, split: { type: 'weekly' } }),
    createWeekRule(30, 32, 'alternate_even_A', { firstYear: 2028 }),
  ];
  await app.launch(createScenario({ holidays: [createHoliday('summer', rules)] }));
  await app.openSetting(t('holidays.title'));
  await app.pressRow(t('common.holidayKinds.summer'));
  await app.capture('holiday-summer-full', { isFullHeight: true });
});

test('Christmas by year', async ({ app, t }) => {
  await app.launch('typical');
  await app.openSetting(t('holidays.christmasByYear'));
  await app.capture('christmas-years');

  await app.pressRow('2026');
  await app.capture('christmas-year-form');

  await app.pickers.pickDate(t('holidays.form.splitDate'), '2026-12-19');
  await app.pressButton(t('common.save'));
  await app.capture('christmas-year-invalid');

  await app.pickers.pickDate(t('holidays.form.splitDate'), '2026-12-25');
  await app.pressButton(t('common.save'));
  await app.capture('christmas-year-past-confirmation');
});
