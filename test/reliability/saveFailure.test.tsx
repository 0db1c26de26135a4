import { screen, waitFor } from '@testing-library/react-native';
import { createHoliday, createScenario, createWeekRule } from '../../preview/scenarios/builders';
import { chooseTemplate, enterFamily } from '../support/planSteps';
import { renderApp } from '../support/renderApp';
import {
  enterText,
  openSetting,
  openTab,
  pickNightRange,
  pickTime,
  pressButton,
} from '../support/userSteps';

/** Both holidays lie ahead, so no edit below asks to change the past. */
const futureYears = { firstYear: 2028 };
const family = createScenario({
  holidays: [
    createHoliday('winter', [createWeekRule(8, 8, 'A', futureYears)]),
    createHoliday('autumn', [createWeekRule(40, 40, 'B', futureYears)]),
  ],
});

const FORMS = [
  {
    name: 'setup',
    scenario: 'empty',
    saveLabel: 'Show my calendar',
    fillForm: () => enterFamily({ child: 'Ida' }),
    readValue: (data) => data?.children[0].name,
    expectedValue: 'Ida',
  },
  {
    name: 'parents',
    fillForm: async () => {
      await openSetting('Parents');
      await enterText('Parent A', 'Kim');
    },
    readValue: (data) => data.parents.A.name,
    expectedValue: 'Kim',
  },
  {
    name: 'child',
    fillForm: async () => {
      await openSetting('Children');
      await pressButton('Add a child');
      await enterText('Child’s name', 'Ida');
    },
    readValue: (data) => data.children[1]?.name,
    expectedValue: 'Ida',
  },
  {
    name: 'rotation',
    fillForm: async () => {
      await openSetting('Rotation');
      await pressButton('Plan a change from a date');
      await chooseTemplate('4-3');
    },
    readValue: (data) => data.plans[0].rotations[1]?.pattern.join(''),
    expectedValue: 'AAAABBB',
  },
  {
    name: 'visit',
    fillForm: async () => {
      await openSetting('Daytime visits');
      await pressButton('Add a visit');
      await pickTime('Until', '21:45');
    },
    readValue: (data) => data.plans[0].visitRules[0]?.endTime,
    expectedValue: '21:45',
  },
  {
    name: 'holiday rule',
    fillForm: async () => {
      await openSetting('Holidays');
      await pressButton('Add a holiday or special day');
      await pressButton(/^Your own holiday/);
      await enterText('Name', 'Eid');
    },
    readValue: (data) => data.plans[0].holidays[0].name,
    expectedValue: 'Eid',
  },
  {
    name: 'holiday year',
    fillForm: async () => {
      await openSetting('Christmas by year');
      await pressButton(/^2027, /);
      await pickNightRange('Nights', '2027-12-18', '2027-12-30');
    },
    readValue: (data) => data.plans[0].holidays.flatMap(({ periods }) => periods)[0]?.startDate,
    expectedValue: '2027-12-18',
  },
  {
    name: 'holiday order',
    fillForm: async () => {
      await openSetting('Holidays');
      await pressButton('Change the order');
      await pressButton('Move Autumn break up');
    },
    readValue: (data) => data.plans[0].holidays[0].kind,
    expectedValue: 'autumn',
  },
  {
    name: 'deviation',
    fillForm: async () => {
      await openTab('Deviations');
      await pressButton('Register a deviation');
      await enterText(/^Comment/, 'Fever');
    },
    readValue: (data) => data.deviations[0]?.comment,
    expectedValue: 'Fever',
  },
  {
    name: 'swap',
    fillForm: async () => {
      await openTab('Deviations');
      await pressButton('Swap nights');
      await pickNightRange('Alex gives', '2027-03-05', '2027-03-06');
      await pickNightRange('Alex gets back', '2027-03-12', '2027-03-13');
    },
    readValue: (data) => data.deviations.map(({ startDate }) => startDate),
    expectedValue: ['2027-03-05', '2027-03-12'],
  },
  {
    name: 'note',
    fillForm: async () => {
      await openTab('Notes');
      await pressButton('New note');
      await enterText('Note', 'Fever');
    },
    readValue: (data) => data.notes[0]?.body,
    expectedValue: 'Fever',
  },
];

test.each(FORMS)(
  'the $name form shows the save error, and a retry stores its input',
  async ({ scenario = family, saveLabel = 'Save', fillForm, readValue, expectedValue }) => {
    const app = await renderApp({ scenario });
    const initialData = app.readData();
    await fillForm();

    app.device.faults = ['write'];
    await pressButton(saveLabel);
    expect(await screen.findByText("Couldn't save, changes not stored")).toBeOnTheScreen();
    expect(app.readData()).toEqual(initialData);

    app.device.faults = [];
    await pressButton(saveLabel);
    await waitFor(() => expect(readValue(app.readData())).toEqual(expectedValue));
  },
);
