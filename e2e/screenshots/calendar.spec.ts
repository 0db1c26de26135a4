import {
  createCustomHoliday,
  createDeviation,
  createHolidayRule,
  createNote,
  createRotation,
  createScenario,
} from '../../preview/scenarios/builders';
import { utah } from '../../preview/scenarios/agreements';
import type { Localization } from '../../src/i18n/createLocalization';
import { test } from '../support/test';

function getDayPattern({ formatDate }: Localization, date: string) {
  return new RegExp(`^${formatDate(date, 'weekdayDayMonth')},`);
}

test('month view', async ({ app, t, localization }) => {
  await app.launch('typical');
  await app.capture('calendar-month');
  await app.pressButton(t('common.picker.previousMonth'));
  await app.capture('calendar-month-four-rows', { isFullHeight: true });
  await app.pressButton(
    t('common.picker.chooseMonth', { month: localization.formatMonth('2027-02') }),
  );
  await app.capture('calendar-month-picker');
});

test('month view with visits, during a visit', async ({ app }) => {
  await app.launch('texas', { now: '2027-05-13T18:30' });
  await app.capture('calendar-visits', { isFullHeight: true });
});

test('today card before a visit', async ({ app }) => {
  await app.launch('texas', { now: '2027-05-13T12:00' });
  await app.capture('calendar-before-visit');
});

test('month view of a large family', async ({ app }) => {
  await app.launch('full', { now: '2027-03-11T12:00' });
  await app.capture('calendar-full', { isFullHeight: true });
});

test('today card on a handover day without a time', async ({ app }) => {
  await app.launch('minimal', { now: '2027-09-06' });
  await app.capture('calendar-handover-day');
});

test('today card without a handover', async ({ app }) => {
  const rotation = createRotation({ type: 'custom', startDate: '2027-01-04', pattern: ['A'] });
  await app.launch(createScenario({ rotations: [rotation] }));
  await app.capture('calendar-no-handover');
});

test('holiday hint', async ({ app, t }) => {
  await app.launch('afterSetup');
  await app.capture('calendar-holiday-hint');
  await app.setFaults(['write']);
  await app.pressButton(t('calendar.holidayHint.dismiss'));
  await app.capture('calendar-save-error');
});

test('empty states', async ({ app }) => {
  await app.launch('noRotation');
  await app.capture('calendar-no-rotation');
  await app.launch('noChild');
  await app.capture('calendar-no-child');
});

test('day detail', async ({ app, t, localization }) => {
  await app.launch('typical');
  await app.pressButton(getDayPattern(localization, '2027-03-02'));
  await app.capture('day-deviation');
  await app.pressButton(t('common.close'));
  await app.pressButton(getDayPattern(localization, '2027-03-22'));
  await app.capture('day-holiday');
});

test('day detail with every kind of row', async ({ app, localization }) => {
  const date = '2027-03-10';
  const dateRule = { type: 'fixed_dates', startMonthDay: '03-10', endMonthDay: '03-10' } as const;
  const visitTimes = { startTime: '09:00', endTime: '15:00' };
  const comment =
    'Alex’s flight was cancelled, so we agreed by text message on one night with Sam.';
  const scenario = createScenario({
    rotations: utah.rotations,
    visitRules: utah.visitRules,
    holidays: [
      createCustomHoliday('Grandad’s birthday', [createHolidayRule(dateRule, 'A', { visitTimes })]),
    ],
    deviations: [createDeviation(date, date, 'B', { reason: 'agreed', comment })],
    notes: [
      createNote(date, '<b>School</b> "trip" 🚌', 'Packed lunch and boots. '.repeat(20)),
      createNote(date, '', 'Needs new indoor shoes.'),
    ],
  });
  await app.launch(scenario);
  await app.pressButton(getDayPattern(localization, date));
  await app.capture('day-full', { isFullHeight: true });
});

test('year view', async ({ app, t }) => {
  await app.launch('typical');
  await app.pressButton(t('calendar.showYear'));
  await app.capture('year', { isFullHeight: true });
  await app.pressButton(t('common.picker.chooseYear', { year: 2027 }));
  await app.capture('year-picker');
});

test('statistics', async ({ app, t }) => {
  await app.launch('typical');
  await app.pressButton(t('statistics.title'));
  await app.capture('statistics', { isFullHeight: true });
  await app.pickers.pickOption(t('common.period.label'), t('common.period.last24Months'));
  await app.capture('statistics-24-months');
  await app.pickers.pickOption(t('common.period.label'), t('common.period.custom'));
  await app.pickers.pickDate(t('common.picker.from'), '2026-12-30');
  await app.capture('statistics-custom', { isFullHeight: true });
  await app.pickers.pickDate(t('common.picker.to'), '2026-12-01');
  await app.capture('statistics-validation-error');
});

test('year view and statistics of an unequal plan', async ({ app, t }) => {
  await app.launch('texas');
  await app.pressButton(t('calendar.showYear'));
  await app.capture('year-weekends', { isFullHeight: true });
  await app.pressButton(t('statistics.title'));
  await app.capture('statistics-weekends');
});

test('statistics without nights', async ({ app, t }) => {
  await app.launch(
    createScenario({
      rotations: [],
      deviations: [createDeviation('2027-01-05', '2027-01-06', 'B')],
    }),
  );
  await app.openTab('deviations');
  await app.pressButton(t('statistics.link'));
  await app.pickers.pickOption(t('common.period.label'), t('common.period.lastYear'));
  await app.capture('statistics-empty');
});
