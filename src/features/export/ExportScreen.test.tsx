import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { createDeviation, createNote, createScenario } from '../../../preview/scenarios/builders';
import { createPdf, createTextFile, openExport } from '../../../test/support/exportSteps';
import { getPrintedText, listTableRows } from '../../../test/support/readPdfHtml';
import { renderApp } from '../../../test/support/renderApp';
import {
  findButton,
  getButton,
  pickDate,
  pickMonth,
  pickOption,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../test/support/userSteps';

const siblings = createScenario({
  children: [
    {
      name: 'Emma',
      deviations: [createDeviation('2027-03-02', '2027-03-03', 'B', { comment: 'Emma-comment' })],
      notes: [createNote('2027-03-02', '', 'Emma-note')],
    },
    {
      name: 'Noah',
      deviations: [createDeviation('2027-03-09', '2027-03-09', 'A', { comment: 'Noah-comment' })],
      notes: [createNote('2027-03-02', '', 'Noah-note')],
    },
  ],
});

async function renderExport(documentName?: string) {
  const app = await renderApp({ scenario: siblings });
  await openExport(documentName);
  return app;
}

function listPrivateTexts(content: string) {
  return content.match(/(Emma|Noah)-(comment|note)/g) ?? [];
}

describe('private text', () => {
  test.each(['Months', 'Year', 'Report'])(
    'is not in the %s PDF by default',
    async (documentName) => {
      const app = await renderExport(documentName);

      expect(listPrivateTexts((await createPdf(app)).html)).toEqual([]);
    },
  );

  test.each([
    ['Months', 'Include comments', 'Emma-comment'],
    ['Report', 'Include comments', 'Emma-comment'],
    ['Report', 'Include notes', 'Emma-note'],
  ])('in the %s PDF with "%s" is only %s', async (documentName, switchName, expectedText) => {
    const app = await renderExport(documentName);

    await setSwitch(switchName, true);

    expect(listPrivateTexts((await createPdf(app)).html)).toEqual([expectedText]);
  });

  test('is named above the button when it is included', async () => {
    await renderExport('Report');

    await setSwitch('Include notes', true);

    expect(screen.getByText('Your notes are included')).toBeOnTheScreen();
  });

  test('is left out again after a change of document', async () => {
    const app = await renderExport('Report');
    await setSwitch('Include comments', true);

    await pressControl('radio', 'Months');

    expect(listPrivateTexts((await createPdf(app)).html)).toEqual([]);
  });

  test('is left out again after a change of child', async () => {
    const app = await renderExport('Report');
    await setSwitch('Include notes', true);

    await pickOption('Child', 'Noah');

    expect(listPrivateTexts((await createPdf(app)).html)).toEqual([]);
  });
});

test('exports the deviations of the chosen child', async () => {
  const app = await renderExport();

  await pickOption('Child', 'Noah');

  expect(getPrintedText((await createPdf(app)).html)).toContain(
    'Days 9 March Sam Alex 1 A planning aid',
  );
});

test('prints only the plan when deviations are switched off', async () => {
  const app = await renderExport();

  await setSwitch('Include deviations', false);

  expect((await createPdf(app)).html).toContain('Plan only');
});

describe('the iCalendar file', () => {
  test('is described as a copy', async () => {
    await renderExport('Phone calendar');

    expect(screen.getByText(/It is a copy and will not update/)).toBeOnTheScreen();
  });

  test('has the stays of the chosen parent only', async () => {
    const app = await renderExport('Phone calendar');
    await pickOption('Time with', 'Sam');

    const { text } = await createTextFile(app, 'Create calendar file');

    expect(new Set(text.match(/SUMMARY:[\w ]+/g))).toEqual(new Set(['SUMMARY:Emma with Sam']));
  });
});

describe('the period', () => {
  test('can be set to the year so far with one press', async () => {
    const app = await renderExport('Spreadsheet');

    await pressControl('radio', 'So far this year');

    expect((await createTextFile(app, 'Create spreadsheet')).fileName).toBe(
      'Nights Emma 2027-01-01 - 2027-03-10.csv',
    );
  });

  test('ends no earlier than a later first month', async () => {
    await renderExport();

    await pickMonth('From', '2027-08');

    expect(getButton('To, August 2027')).toBeOnTheScreen();
  });

  test('of 13 months is refused before any work starts', async () => {
    await renderExport();

    await pickMonth('To', '2028-03');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose 12 months or fewer');
    expect(getButton('Create PDF')).toBeDisabled();
  });

  test.each([
    ['2026-12-31', 'The end date is before the start date'],
    ['2032-01-01', 'Choose 5 years or less'],
  ])(
    'from 2027-01-01 to %s is refused before any work starts',
    async (endDate, expectedMessage) => {
      await renderExport('Report');

      await pickDate('To', endDate);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(getButton('Create PDF')).toBeDisabled();
    },
  );
});

describe('progress and failure', () => {
  test('shows the spinner before the document is built', async () => {
    const app = await renderExport();
    const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);

    await pressButton('Create PDF');
    requestFrame.mockRestore();

    expect(getButton('Creating…')).toBeBusy();
    expect(app.device.sharedPdfs).toEqual([]);
  });

  test('shares one file after a double tap', async () => {
    const app = await renderExport();
    app.device.faults = ['slowShare'];

    await pressButton('Create PDF');
    await pressButton('Creating…');
    app.device.faults = [];
    await findButton('Create PDF');

    expect(app.device.sharedPdfs).toHaveLength(1);
  });

  test.each([
    ['Months', 'Create PDF', "Couldn't create PDF, try again"],
    ['Phone calendar', 'Create calendar file', "Couldn't create calendar file, try again"],
    ['Spreadsheet', 'Create spreadsheet', "Couldn't create spreadsheet, try again"],
  ])('says so when the %s document fails', async (documentName, buttonName, expectedMessage) => {
    const app = await renderExport(documentName);
    app.device.faults = ['share'];

    await pressButton(buttonName);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('removes the failure message when the next attempt succeeds', async () => {
    const app = await renderExport();
    app.device.faults = ['share'];
    await pressButton('Create PDF');
    await screen.findByRole('alert');
    app.device.faults = [];

    await createPdf(app);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the totals of the typical family in 2027', () => {
  async function renderStatistics() {
    const app = await renderApp({ scenario: 'typical' });
    await pressButton('Night statistics');
    return app;
  }

  test('on the Statistics screen', async () => {
    await renderStatistics();

    expect(
      screen.getAllByText(/^\d+ nights · \d+ planned$/).map((text) => text.children.join('')),
    ).toEqual(['186 nights · 187 planned', '179 nights · 178 planned']);
  });

  test('in the report', async () => {
    const app = await renderStatistics();
    await pressButton('Export a report for this period');

    const { html } = await createPdf(app);

    expect(listTableRows(html)).toContainEqual(['Total', '187', '186', '178', '179']);
  });

  test('in the CSV file', async () => {
    const app = await renderStatistics();
    await pressButton('Export a report for this period');
    await pressControl('radio', 'Spreadsheet');

    const { text } = await createTextFile(app, 'Create spreadsheet');

    const rows = parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
    const countRows = (column: string, name: string) =>
      rows.filter((row) => row[column] === name).length;
    expect([
      countRows('Planned parent', 'Alex'),
      countRows('Actual parent', 'Alex'),
      countRows('Planned parent', 'Sam'),
      countRows('Actual parent', 'Sam'),
    ]).toEqual([187, 186, 178, 179]);
  });
});

test('the warning about a missing rotation opens the rotation of the exported child', async () => {
  const children = [{ name: 'Emma' }, { name: 'Noah', ownPlan: { rotations: [] } }];
  await renderApp({ scenario: createScenario({ children }) });
  await openExport();
  await pickOption('Child', 'Noah');

  await pressButton('Open rotation settings');

  expect(await screen.findByText('No rotation yet')).toBeOnTheScreen();
});
