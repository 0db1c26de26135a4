import { addHoliday, setUpHoliday } from '../support/holidaySteps';
import { chooseTemplate, enterFamily, finishSetup, toggleNights } from '../support/planSteps';
import { renderApp } from '../support/renderApp';
import {
  createLocalizedPickerSteps,
  enterText,
  openSetting,
  openTab,
  pickOption,
  pickTime,
  pressButton,
  pressControl,
  pressRow,
  setSwitch,
} from '../support/userSteps';

// Every agreement is entered from first run on Wednesday 10 March 2027, in ISO week 10.
// The native header's back button has no element here, so a relaunch leads back to the tabs.

const usPickers = createLocalizedPickerSteps('en-US');

export async function enterNorwegianAgreement() {
  const app = await renderApp({ locale: 'en-GB' });
  await enterFamily();
  await chooseTemplate('Every other weekend and a weeknight');
  await pressButton('Shift by a week');
  await finishSetup();

  await openSetting('Holidays');
  await setUpHoliday('Summer', { weeks: [28, 30], parent: 'Sam' });
  await setUpHoliday('Autumn break', { weeks: [40, 40], parent: 'Alex' });
  await setUpHoliday('Christmas', {
    nights: { startDate: '2027-12-22', endDate: '2028-01-01' },
    parent: 'Sam',
  });
  await setUpHoliday('Winter break', { weeks: [8, 8], parent: 'Sam' });
  await setUpHoliday('Easter', { parent: 'Alex' });
  return app;
}

export async function enterDanishAgreement() {
  const app = await renderApp({ locale: 'da-DK' });
  await enterFamily();
  await chooseTemplate('9/5');
  await setSwitch('Follow week numbers', true);
  await finishSetup();
  return app;
}

export async function enterTexasAgreement() {
  const app = await renderApp({ locale: 'en-US' });
  await enterFamily();
  await chooseTemplate('1st, 3rd and 5th weekends');
  await pressButton('More options');
  await pickTime('Handover time', '18:00');
  await finishSetup();

  await openSetting('Daytime visits');
  await pressButton('Add a visit');
  await usPickers.pickDate('First visit', '2027-03-11');
  await pickTime('From', '18:00');
  await pickTime('Until', '20:00');
  await pressButton('Save');

  await app.relaunch();
  await openSetting('Holidays');
  await pressRow('Summer');
  await pickOption('Dates follow', 'The same dates');
  await usPickers.pickNightRange('Nights in 2027', '2027-07-01', '2027-07-30');
  await pressControl('radio', 'Sam');
  await pressButton('Save');

  await pressRow('Christmas');
  await usPickers.pickNightRange('Nights in 2027', '2027-12-18', '2028-01-02');
  await pickOption('Split between you', 'On a date');
  await usPickers.pickDate('Second part starts', '2027-12-28');
  await pressControl('radio', 'Alex');
  await pressButton('Save');

  await addHoliday('Thanksgiving', { parent: 'Sam' });
  await addHoliday('Spring break', { parent: 'Alex' });
  await addHoliday('Mother’s Day weekend', { parent: 'Alex' });
  await addHoliday('Father’s Day weekend', { parent: 'Sam' });
  await addHoliday('Martin Luther King Day weekend');
  await addHoliday('Presidents’ Day weekend');
  await addHoliday('Memorial Day weekend');
  await addHoliday('Labor Day weekend');
  await addHoliday('Columbus Day weekend');
  return app;
}

export async function enterUtahAgreement() {
  const app = await renderApp({ locale: 'en-US' });
  await enterFamily();
  await chooseTemplate('Every other weekend');
  await pressButton('Shift by a week');
  await finishSetup();

  await openSetting('Daytime visits');
  await pressButton('Add a visit');
  await pickTime('From', '17:30');
  await pickTime('Until', '20:30');
  await pressButton('More options');
  await usPickers.pickDate('Last day', '2027-08-29');
  await pressButton('Save');

  await app.relaunch();
  await openSetting('Holidays');
  await addHoliday('Mother’s Day', { times: ['09:00', '19:00'], parent: 'Alex' });

  await app.relaunch();
  await openSetting('Rotation');
  await pressButton('Plan a change from a date');
  await usPickers.pickDate('Applies from', '2027-08-30');
  await chooseTemplate('Every other weekend and a weeknight');
  await toggleNights('Day 7');
  await pressButton('Save');
  return app;
}

export async function enterEqualTimeAgreement() {
  const app = await renderApp({ locale: 'en-GB' });
  await enterFamily();
  await chooseTemplate('2-2-5-5');
  await pressButton('Shift by a week');
  await finishSetup();

  await openSetting('Holidays');
  await setUpHoliday('Summer', { weeks: [25, 32], split: 'Week by week', parent: 'Alex' });
  await setUpHoliday('Winter break', { weeks: [8, 8], split: 'In half', parent: 'Sam' });

  await app.relaunch();
  await openTab('Settings');
  await pressRow('Children');
  await pressButton('Add a child');
  await enterText('Child’s name', 'Noah');
  await pressButton('Save');
  return app;
}
