import { screen, waitFor } from '@testing-library/react-native';
import { createNote, createScenario } from '../../preview/scenarios/builders';
import { renderApp } from '../support/renderApp';
import {
  chooseColor,
  enterText,
  findButton,
  layOutLists,
  openSetting,
  openTab,
  pressButton,
} from '../support/userSteps';

const DENTIST_SCENARIO = createScenario({
  notes: [createNote('2027-03-16', 'Dentist', 'At 14:30')],
});

async function openDentistNote() {
  await openTab('Notes');
  await layOutLists();
  await pressButton('Dentist, At 14:30, 16 March 2027');
}

describe('check 9: notes', () => {
  test('lists a created note', async () => {
    await renderApp({ scenario: 'minimal' });
    await openTab('Notes');

    await pressButton('Write a note');
    await enterText('Title (optional)', 'Fever');
    await enterText('Note', 'Home from school');
    await pressButton('Save');

    await screen.findByRole('searchbox');
    await layOutLists();
    expect(await findButton('Fever, Home from school, 10 March 2027')).toBeOnTheScreen();
  });

  test('lists an edited note with its new text', async () => {
    await renderApp({ scenario: DENTIST_SCENARIO });
    await openDentistNote();

    await enterText('Note', 'Moved to 15:00');
    await pressButton('Save');

    expect(await findButton('Dentist, Moved to 15:00, 16 March 2027')).toBeOnTheScreen();
  });

  test('removes a deleted note from the list', async () => {
    const app = await renderApp({ scenario: DENTIST_SCENARIO });
    await openDentistNote();

    await pressButton('Delete note');
    await app.answerConfirmation(true);

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('shows a note in Day detail on its date', async () => {
    await renderApp({ scenario: 'minimal' });
    await pressButton(/^Tuesday 16 March/);

    await pressButton('Add note');
    await enterText('Title (optional)', 'Dentist');
    await pressButton('Save');

    expect(await findButton('Dentist')).toBeOnTheScreen();
  });
});

describe('check 10: color change', () => {
  async function changeAlexToLavender() {
    await renderApp({ scenario: 'minimal' });
    await openSetting('Parents');
    await chooseColor('Alex', 'Lavender');
    await pressButton('Save');
    await openTab('Calendar');
  }

  test('fills the parent’s days with the new color', async () => {
    await changeAlexToLavender();

    await waitFor(() =>
      expect(screen.getByTestId('band-2027-03-01', { includeHiddenElements: true })).toHaveStyle({
        backgroundColor: '#CCB9F1',
      }),
    );
  });

  test('shows the new color in the legend', async () => {
    await changeAlexToLavender();

    await waitFor(() =>
      expect(screen.getByTestId('swatch-A')).toHaveStyle({ backgroundColor: '#CCB9F1' }),
    );
  });
});
