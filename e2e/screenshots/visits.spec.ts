import { createScenario } from '../../preview/scenarios/builders';
import { WEDNESDAY_VISIT } from '../../test/support/planFixtures';
import { expect, test } from '../support/test';

const scenario = createScenario({
  children: [{ name: 'Emma' }, { name: 'Noah' }],
  visitRules: [
    { ...WEDNESDAY_VISIT, startDate: '2026-08-04', endDate: '2027-01-05' },
    WEDNESDAY_VISIT,
    { ...WEDNESDAY_VISIT, parent: 'A', startDate: '2027-01-14', intervalWeeks: 2 },
    { ...WEDNESDAY_VISIT, startDate: '2027-08-22', startTime: '10:00', endTime: '14:30' },
  ],
});

test('first visit', async ({ app, t }) => {
  await app.launch('minimal');
  await app.openSetting(t('visits.title'));
  await app.capture('visits-empty');

  await app.pressButton(t('visits.add'));
  await app.capture('visit-form');

  await app.pickTime(t('common.picker.endTime'), '16:00');
  await app.pressButton(t('common.save'));
  await app.capture('visit-form-error');

  await app.pickTime(t('common.picker.endTime'), '20:00');
  await app.setFaults(['write']);
  await app.pressButton(t('common.save'));
  await app.capture('visit-form-save-error');
});

test('several visits', async ({ app, t, localization }) => {
  await app.launch(scenario);
  await app.openSetting(t('visits.title'));
  await app.capture('visits', { isFullHeight: true });

  await app.pressButton(
    new RegExp(t('visits.everyWeek', { weekday: localization.formatWeekday(3, 'long') })),
  );
  await app.capture('visit-form-edit', { isFullHeight: true });

  await app.pressButton(
    t('visits.form.stop', { date: localization.formatDate('2027-03-10', 'dayMonth') }),
  );
  await expect(app.getDialog()).toBeVisible();
  await app.capture('visit-form-stop-confirmation');
});
