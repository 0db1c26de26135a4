import { createHoliday, createScenario } from '../../preview/scenarios/builders';
import { setUpHoliday } from '../support/holidaySteps';
import { renderApp, type TestApp } from '../support/renderApp';
import {
  findButton,
  openSetting,
  pickDate,
  pickMonth,
  pickNightRange,
  pressButton,
  pressControl,
  pressRow,
  setSwitch,
} from '../support/userSteps';

async function relaunchOnMonth(app: TestApp, month: string) {
  await app.relaunch();
  await pickMonth('March 2027', month);
}

describe('check 4: a winter break in week 8 with Alex in even years', () => {
  // The rotation gives Sam week 8 of 2028 and Alex week 8 of 2033.
  test.each([
    ['2028-02', 'Monday 21 February, with Alex, Winter break'],
    ['2033-02', 'Monday 21 February, with Sam, Winter break'],
  ])('overrides the rotation in %s', async (month, expectedLabel) => {
    const app = await renderApp({ scenario: 'minimal' });
    await openSetting('Holidays');

    await setUpHoliday('Winter break', { weeks: [8, 8], mode: 'Alternates', parent: 'Alex' });

    await relaunchOnMonth(app, month);
    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  });
});

describe('check 5: Christmas 2025 with Sam first and a split on 27 December', () => {
  const period2024 = {
    year: 2024,
    startDate: '2024-12-22',
    endDate: '2024-12-30',
    firstParent: 'B',
    splitDate: null,
  } as const;

  async function enterChristmas2025() {
    const scenario = createScenario({ holidays: [createHoliday('christmas', [], [period2024])] });
    const app = await renderApp({ scenario });
    await openSetting('Christmas by year');
    await pressButton('Earlier years');
    await pressRow('2025');
    await pickNightRange('Nights', '2025-12-20', '2026-01-01');
    await pressControl('radio', 'Sam');
    await setSwitch('Split between you', true);
    await pickDate('Second part starts', '2025-12-27');
    await pressButton('Save');
    await app.answerConfirmation(true);
    return app;
  }

  test('gives Sam 26 December and Alex 27 December', async () => {
    const app = await enterChristmas2025();

    await relaunchOnMonth(app, '2025-12');

    expect(await findButton('Friday 26 December, with Sam, Christmas')).toBeOnTheScreen();
    expect(await findButton('Saturday 27 December, with Alex, Christmas')).toBeOnTheScreen();
  });

  test('leaves 2024 as it was', async () => {
    await enterChristmas2025();

    expect(await findButton('2024, Sam 22–30 Dec, Own dates')).toBeOnTheScreen();
  });
});
