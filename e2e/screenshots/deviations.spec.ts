import { createDeviation, createScenario } from '../../preview/scenarios/builders';
import { expect, test } from '../support/test';

test('deviation list', async ({ app, page, t }) => {
  await app.launch('typical');
  await app.openTab('deviations');
  await app.capture('deviations-list');

  await page.getByRole('radio', { name: t('common.period.custom') }).click();
  await app.pickers.pickDate(t('common.picker.from'), '2027-01-19');
  await app.capture('deviations-custom-period', { isFullHeight: true });

  await app.pickers.pickDate(t('common.picker.to'), '2027-01-10');
  await app.capture('deviations-reversed-period');
});

test('very full deviation list', async ({ app }) => {
  await app.launch('full');
  await app.openTab('deviations');
  await app.capture('deviations-full');
});

test('deviation list with special characters', async ({ app }) => {
  await app.launch('specialNames');
  await app.openTab('deviations');
  await app.capture('deviations-special-names');
});

test('no deviations', async ({ app }) => {
  await app.launch('minimal');
  await app.openTab('deviations');
  await app.capture('deviations-empty', { isFullHeight: true });
});

test('no deviations in the period', async ({ app }) => {
  const deviations = [createDeviation('2025-05-05', '2025-05-06', 'A')];
  await app.launch(createScenario({ deviations }));
  await app.openTab('deviations');
  await app.capture('deviations-empty-period', { isFullHeight: true });
});

test('no child', async ({ app }) => {
  await app.launch('noChild');
  await app.openTab('deviations');
  await app.capture('deviations-no-child');
});

test('new deviation', async ({ app, page, t }) => {
  const nightsLabel = t('common.picker.nights');
  await app.launch('typical');
  await app.openTab('deviations');
  await app.pressButton(t('deviations.add'));
  await app.capture('deviation-form-new');

  await app.pickers.pickNightRange(nightsLabel, '2027-03-09', '2027-03-12');
  await app.capture('deviation-form-warning', { isFullHeight: true });

  await app.pressButton(new RegExp(`^${nightsLabel}, `));
  await app.capture('deviation-form-picker');
  await app.pressButton(t('common.done'));

  await app.setFaults(['write']);
  await app.pressButton(t('common.save'));
  await expect(page.getByText(t('common.saveFailed'))).toBeVisible();
  await app.capture('deviation-form-save-error');
});

test('deviation past its limits', async ({ app, page, t }) => {
  await app.launch('minimal');
  await app.openTab('deviations');
  await app.pressButton(t('deviations.add'));
  await page.getByLabel(t('deviations.form.comment')).fill('Long story. '.repeat(43));
  await app.pickers.pickNightRange(t('common.picker.nights'), '2027-04-01', '2027-08-31');
  await app.pressButton(t('common.save'));
  await app.capture('deviation-form-long', { isFullHeight: true });
});

test('deviation that overlaps for a sibling only', async ({ app, t }) => {
  const deviations = [createDeviation('2027-03-09', '2027-03-11', 'A')];
  await app.launch(createScenario({ children: [{ name: 'Emma' }, { name: 'Noah', deviations }] }));
  await app.openTab('deviations');
  await app.pressButton(t('deviations.add'));
  await app.pressButton(t('common.save'));
  await app.capture('deviation-form-overlap', { isFullHeight: true });
});

test('edit a deviation', async ({ app, t }) => {
  await app.launch('typical');
  await app.openTab('deviations');
  await app.pressButton(/Alex away for work/);
  await app.capture('deviation-form-edit', { isFullHeight: true });

  await app.pressButton(t('deviations.form.delete'));
  await app.capture('deviation-form-delete');
});

test('swap', async ({ app, t, names }) => {
  const givenLabel = t('deviations.swap.givenRange', { name: names.A });
  const receivedLabel = t('deviations.swap.receivedRange', { name: names.A });
  await app.launch('typical');
  await app.openTab('deviations');
  await app.pressButton(t('deviations.swap.title'));
  await app.capture('swap-new');

  await app.pickers.pickNightRange(givenLabel, '2027-03-12', '2027-03-13');
  await app.pickers.pickNightRange(receivedLabel, '2027-03-19', '2027-03-21');
  await app.capture('swap-filled', { isFullHeight: true });

  await app.pickers.pickNightRange(givenLabel, '2027-03-03', '2027-03-05');
  await app.pressButton(t('common.save'));
  await app.capture('swap-overlap', { isFullHeight: true });
});
