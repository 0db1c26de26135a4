import { screen } from '@testing-library/react-native';
import {
  createCustomHoliday,
  createHoliday,
  createHolidayRule,
  createScenario,
  createWeekRule,
} from '../../../../preview/scenarios/builders';
import {
  addHoliday,
  enterWeeks,
  fillHolidayForm,
  setUpHoliday,
} from '../../../../test/support/holidaySteps';
import { renderApp } from '../../../../test/support/renderApp';
import {
  enterText,
  findButton,
  openSetting,
  pickNightRange,
  pressButton,
  pressControl,
  pressRow,
  setSwitch,
} from '../../../../test/support/userSteps';
import { createFixedDatesRule } from '../../../domain/holidays/dateRules';

const winter = createHoliday('winter', [createWeekRule(8, 8, 'alternate_even_A')]);
const summer = createHoliday('summer', [createWeekRule(27, 29, 'A')]);
const birthday = createCustomHoliday('Birthday', [
  createHolidayRule(createFixedDatesRule('07-12'), 'B'),
]);

async function openHolidaysWith(holidays, options = {}) {
  const app = await renderApp({ scenario: createScenario({ holidays }), ...options });
  await openSetting('Holidays');
  return app;
}

async function openWinterRule() {
  const app = await openHolidaysWith([winter]);
  await pressRow('Winter break');
  await pressRow('Week 8');
  return app;
}

function getStoredHoliday(app, kind) {
  return app.readData().plans[0].holidays.find((holiday) => holiday.kind === kind);
}

describe('the list', () => {
  test('shows the dates and parent of the chosen year', async () => {
    await openHolidaysWith([winter]);
    await pressControl('radio', '2029');
    await pressButton('Next year');
    expect(await findButton('Winter break, Week 8 · 18–24 Feb, Alex')).toBeOnTheScreen();
  });

  test('says that an upcoming Christmas without dates follows the rotation', async () => {
    await openHolidaysWith([]);
    expect(screen.getByText(/^Christmas 2027 has no dates yet/)).toBeOnTheScreen();
  });

  test('names the new winner of an overlap after a reorder', async () => {
    const app = await openHolidaysWith([birthday, summer]);
    await pressButton('Change the order');
    await pressButton('Move Summer up');
    await pressButton('Save');
    await app.answerConfirmation(true);
    expect(
      await screen.findByText(
        'Summer overlaps Birthday on 12 July, and wins because it is higher in the list.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('adding a holiday', () => {
  test('starts a break that has passed in the next year', async () => {
    await openHolidaysWith([]);
    await setUpHoliday('Winter break');
    expect(await findButton('Winter break, Starts in 2028')).toBeOnTheScreen();
  });

  test('starts a week on the Friday before', async () => {
    await openHolidaysWith([]);
    await setUpHoliday('Autumn break', { firstNight: 'Friday before', parent: 'Sam' });
    expect(await findButton('Autumn break, Week 40 · 1–10 Oct, Sam')).toBeOnTheScreen();
  });

  test('previews Mother’s Day on the dates of the device’s region', async () => {
    await openHolidaysWith([], { locale: 'en-US' });
    await pressButton('Add a holiday or special day');
    await pressRow('Mother’s Day');
    await fillHolidayForm({ isDaytime: false });
    expect(screen.getByLabelText('2028, Alex May 14')).toBeOnTheScreen();
  });

  test('repeats the picked nights around a weekday of a month', async () => {
    const app = await openHolidaysWith([]);
    await addHoliday('Your own holiday', {
      name: ' Cabin trip ',
      dateType: 'A weekday in a month',
      nthWeekday: ['Second', 'Sunday', 'May'],
      nights: { startDate: '2027-05-07', endDate: '2027-05-08' },
    });
    expect(getStoredHoliday(app, 'custom')).toMatchObject({
      name: 'Cabin trip',
      rules: [
        { dateRule: { month: 5, weekday: 7, ordinal: 2, startOffsetDays: -2, endOffsetDays: -1 } },
      ],
    });
  });

  test('gives Sunday night before a Monday holiday to the parent of that weekend', async () => {
    await openHolidaysWith([]);
    await addHoliday('Memorial Day weekend');
    expect(
      await findButton('Memorial Day weekend, The night before 31 May, Alex'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ name: '' }, 'Enter a name'],
    [{ dateType: 'Week numbers', weeks: [8, 54] }, 'Enter a week from 1 to 53'],
    [{ isDaytime: true, times: ['19:00', '09:00'] }, 'The end time must be after the start time'],
    [{ split: 'On a date' }, /^The split date must be after the first night/],
  ])('rejects %j with a message', async (answers, expectedMessage) => {
    await openHolidaysWith([]);
    await addHoliday('Your own holiday', { name: 'Eid', ...answers });
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('editing a rule', () => {
  test('keeps the year that has passed', async () => {
    await openWinterRule();
    await enterWeeks(9, 9);
    await pressButton('Save');
    expect(await findButton('2027, Sam 22–28 Feb')).toBeOnTheScreen();
    expect(await findButton('2028, Alex 28 Feb – 5 Mar')).toBeOnTheScreen();
  });

  test('says that it leaves out the year that has passed', async () => {
    await openWinterRule();
    expect(screen.getByText(/^This applies from 2028/)).toBeOnTheScreen();
  });

  test('changes past years under All dates, after a confirmation', async () => {
    const app = await openWinterRule();
    await enterWeeks(9, 9);
    await pressControl('radio', 'All dates');
    await pressButton('Save');
    await app.answerConfirmation(true);
    expect(await findButton('2027, Sam 1–7 Mar')).toBeOnTheScreen();
  });

  test('changes nothing when the form is unedited', async () => {
    const app = await openWinterRule();
    const dataBefore = app.readData();
    await pressButton('Save');
    expect(app.readData()).toEqual(dataBefore);
  });

  test('rejects a first year outside the supported dates', async () => {
    await openWinterRule();
    await enterText('First year', '2100');
    await pressButton('Save');
    expect(await screen.findByText('Choose a year from 1990 to 2099')).toBeOnTheScreen();
  });

  test('ends a removed rule after the year that has passed', async () => {
    const app = await openWinterRule();
    await pressButton('Remove these dates');
    await app.answerConfirmation(true);
    expect(getStoredHoliday(app, 'winter').rules).toMatchObject([{ lastYear: 2027 }]);
  });
});

describe('a holiday’s screen', () => {
  test('returns the coming years to the rotation when it is switched off', async () => {
    const app = await openHolidaysWith([winter]);
    await pressRow('Winter break');
    await setSwitch('Repeats every year', false);
    await app.answerConfirmation(true);
    expect(await findButton('2028, Follows the rotation')).toBeOnTheScreen();
  });

  test('offers the last rule when it is switched on again', async () => {
    const app = await openHolidaysWith([
      createHoliday('winter', [createWeekRule(9, 9, 'B', { lastYear: 2025 })]),
    ]);
    await pressRow('Winter break');
    await setSwitch('Repeats every year', true);
    const request = await app.answerConfirmation(true);
    expect(request.message).toBe('Week 9: Always Sam');
    expect(await findButton('2028, Sam 28 Feb – 5 Mar')).toBeOnTheScreen();
  });

  test('suggests the other parent’s weeks for a second summer block', async () => {
    await openHolidaysWith([summer]);
    await pressRow('Summer');
    await pressButton('Add more dates');
    await pressButton('Save');
    expect(await findButton('2027, Alex 5–25 Jul, Sam 26 Jul – 15 Aug')).toBeOnTheScreen();
  });

  test('deletes a custom holiday', async () => {
    const app = await openHolidaysWith([birthday]);
    await pressRow('Birthday');
    await pressButton('Delete holiday');
    await app.answerConfirmation(true);
    await app.answerConfirmation(true);
    expect(getStoredHoliday(app, 'custom')).toBeUndefined();
  });
});

describe('one year’s own dates', () => {
  async function openSummer2027(holiday = summer) {
    const app = await openHolidaysWith([holiday]);
    await pressRow('Summer');
    await pressRow('2027');
    return app;
  }

  test('replace that year only', async () => {
    await openSummer2027();
    await enterWeeks(30, 31);
    await pressButton('Save');
    expect(await findButton('2027, Alex 26 Jul – 8 Aug, Own dates')).toBeOnTheScreen();
    expect(await findButton('2028, Alex 3–23 Jul')).toBeOnTheScreen();
  });

  test('reject blocks that overlap', async () => {
    await openSummer2027();
    await pressButton('Add more dates');
    await enterWeeks(29, 30);
    await pressButton('Save');
    expect(
      await screen.findByText('These dates overlap other dates of this holiday'),
    ).toBeOnTheScreen();
  });

  test('can make up a new holiday that does not repeat', async () => {
    const app = await openHolidaysWith([]);
    await pressButton('Add a holiday or special day');
    await pressRow('Dates for 2027 only');
    await enterText('Name', 'Wedding');
    await pickNightRange('Nights', '2027-06-11', '2027-06-12');
    await pressButton('Save');
    expect(getStoredHoliday(app, 'custom')).toMatchObject({
      name: 'Wedding',
      rules: [],
      periods: [{ year: 2027, startDate: '2027-06-11', endDate: '2027-06-12' }],
    });
  });

  test('can be set without a rule for every year', async () => {
    const app = await openHolidaysWith([]);
    await pressRow('Summer');
    await pressButton('Set dates for 2027 only');
    await pressControl('radio', 'Dates');
    await pickNightRange('Nights', '2027-07-01', '2027-07-10');
    await pressButton('Save');
    expect(getStoredHoliday(app, 'summer')).toMatchObject({
      rules: [],
      periods: [{ year: 2027, startDate: '2027-07-01', endDate: '2027-07-10' }],
    });
  });

  test('give way to the rule when they are removed', async () => {
    const period = {
      year: 2027,
      startDate: '2027-08-01',
      endDate: '2027-08-05',
      firstParent: 'B',
      splitDate: null,
    };
    const app = await openSummer2027({ ...summer, periods: [period] });
    await pressButton('Remove the dates for 2027');
    await app.answerConfirmation(true);
    expect(await findButton('2027, Alex 5–25 Jul')).toBeOnTheScreen();
  });
});
