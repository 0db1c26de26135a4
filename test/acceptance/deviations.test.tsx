import { screen } from '@testing-library/react-native';
import { createDeviation, createScenario } from '../../preview/scenarios/builders';
import { renderApp } from '../support/renderApp';
import {
  findButton,
  layOutLists,
  openTab,
  pickNightRange,
  pressButton,
} from '../support/userSteps';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Alex is planned for 4 to 10 January and 1 to 7 March 2027. */
const threeDaysWithSam = createDeviation('2027-03-02', '2027-03-04', 'B');

async function registerActualStay(dayLabel: RegExp, startDate: string, endDate: string) {
  await pressButton(dayLabel);
  await pressButton('Register actual stay');
  await pickNightRange('Nights', startDate, endDate);
  await pressButton('Save');
}

describe('check 6: register a deviation', () => {
  async function registerThreeDaysWithSam() {
    await renderApp({ scenario: 'minimal' });
    await registerActualStay(/^Tuesday 2 March, with Alex/, '2027-03-02', '2027-03-04');
    await pressButton('Close');
  }

  test('the calendar shows the actual parent’s color with a dot', async () => {
    await registerThreeDaysWithSam();

    expect(
      await screen.findAllByRole('button', { name: /with Sam, planned with Alex/ }),
    ).toHaveLength(3);
    expect(screen.getByTestId('band-2027-03-02', INCLUDE_HIDDEN)).toHaveStyle({
      backgroundColor: '#FCCA94',
    });
    expect(screen.getAllByTestId('deviation-mark')).toHaveLength(3);
  });

  test('the summary credits the actual parent with 3 days', async () => {
    await registerThreeDaysWithSam();

    await openTab('Deviations');

    expect(await screen.findByLabelText('Sam, 3 extra days')).toBeOnTheScreen();
  });
});

describe('check 7: overlapping deviation', () => {
  test('Save is blocked with the overlap message', async () => {
    const app = await renderApp({ scenario: createScenario({ deviations: [threeDaysWithSam] }) });

    await registerActualStay(/^Friday 5 March, with Alex/, '2027-03-04', '2027-03-05');

    expect(await screen.findByText('Dates overlap an existing deviation')).toBeOnTheScreen();
    expect(app.readData()?.deviations).toHaveLength(1);
  });
});

describe('check 8: delete a deviation', () => {
  async function deleteDeviation() {
    const deviations = [createDeviation('2027-01-05', '2027-01-05', 'B'), threeDaysWithSam];
    const app = await renderApp({ scenario: createScenario({ deviations }) });
    await openTab('Deviations');
    await layOutLists();
    await pressButton(/^2–4 March/);
    await pressButton('Delete deviation');
    await app.answerConfirmation(true);
  }

  test('the calendar returns to the planned color', async () => {
    await deleteDeviation();

    await openTab('Calendar');

    expect(await findButton('Tuesday 2 March, with Alex')).toBeOnTheScreen();
    expect(screen.queryByTestId('band-2027-03-02', INCLUDE_HIDDEN)).toBeNull();
    expect(screen.queryByTestId('deviation-mark')).toBeNull();
  });

  test('the total decreases from 4 days to 1', async () => {
    await deleteDeviation();

    expect(await screen.findByLabelText('Sam, 1 extra day')).toBeOnTheScreen();
  });
});
