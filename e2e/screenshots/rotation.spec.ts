import { createRotation, createScenario } from '../../preview/scenarios/builders';
import { createTemplateCycle } from '../../src/domain/rotation/templates';
import { expect, test } from '../support/test';

const versionedScenario = createScenario({
  children: [{ name: 'Emma' }, { name: 'Noah' }],
  rotations: [
    createRotation(createTemplateCycle('otherWeekendAndWeeknight', '2026-08-03')),
    createRotation(createTemplateCycle('twoTwoThree', '2027-01-04'), {
      validFrom: '2027-01-04',
      handoverTime: '16:00',
    }),
    createRotation(createTemplateCycle('twoWeeks', '2027-08-16'), { validFrom: '2027-08-16' }),
  ],
});

test('no rotation', async ({ app, t }) => {
  await app.launch('noRotation');
  await app.openSetting(t('rotation.title'));
  await app.capture('rotation-empty');
  await app.pressButton(t('rotation.empty.action'));
  await app.capture('rotation-form-first');
});

test('versions', async ({ app, page, t }) => {
  await app.launch(versionedScenario);
  await app.openSetting(t('rotation.title'));
  await app.capture('rotation-versions', { isFullHeight: true });

  await app.pressButton(t('rotation.versions.add'));
  await app.pickers.pickDate(t('rotation.appliesFrom.label'), '2027-08-16');
  await app.capture('rotation-form-start-taken');
  await app.pressButton(t('common.cancel'));
  await app.answerConfirmation(true);

  await app.pressButton(new RegExp(`^${t('rotation.names.twoTwoThree')}`));
  await app.capture('rotation-form', { isFullHeight: true });

  await page.getByRole('radio', { name: t('rotation.appliesFrom.allDates') }).click();
  await page.getByRole('radio', { name: t('rotation.names.oneWeek') }).click();
  await app.pressButton(t('common.save'));
  await expect(app.getDialog()).toBeVisible();
  await app.capture('rotation-form-past-confirmation');

  await app.setFaults(['write']);
  await app.answerConfirmation(true);
  await app.capture('rotation-form-save-error');
});

test('editor', async ({ app, page, t }) => {
  await app.launch('minimal');
  await app.openSetting(t('rotation.title'));
  await app.capture('rotation');
  await app.pressButton(new RegExp(`^${t('rotation.names.oneWeek')}`));

  await app.pressButton(t('rotation.morePatterns'));
  await page.getByRole('radio', { name: t('rotation.names.evenOddWeeks') }).click();
  await app.capture('rotation-form-even-odd', { isFullHeight: true });

  await app.pressButton(t('rotation.morePatterns'));
  await page.getByRole('radio', { name: t('rotation.names.oddWeekends') }).click();
  await app.pressButton(t('common.moreOptions'));
  await app.capture('rotation-form-weekends', { isFullHeight: true });

  await app.pressButton(t('rotation.custom'));
  const lengthField = page.getByRole('textbox', { name: t('rotation.cycleLength') });
  await lengthField.fill('56');
  await app.capture('rotation-form-custom-56', { isFullHeight: true });

  await lengthField.fill('3');
  await lengthField.fill('57');
  await app.pressButton(t('common.save'));
  await app.capture('rotation-form-custom-error', { isFullHeight: true });
});
