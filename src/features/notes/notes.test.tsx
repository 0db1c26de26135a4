import { act, screen } from '@testing-library/react-native';
import { createNote, createScenario, type ScenarioNote } from '../../../preview/scenarios/builders';
import { setAppState } from '../../../test/support/setAppState';
import { renderApp, type TestApp } from '../../../test/support/renderApp';
import {
  enterText,
  findButton,
  getButton,
  layOutLists,
  openTab,
  pickOption,
  pressButton,
} from '../../../test/support/userSteps';
import { listNoteDrafts, saveNoteDraft } from '../../database/repositories/noteDraftRepository';

const TITLE_LABEL = 'Title (optional)';
const DENTIST_NOTE = createNote('2027-03-01', 'Dentist', 'At 14:30');

async function openNotes(notes: ScenarioNote[]) {
  const app = await renderApp({ scenario: createScenario({ notes }) });
  await openTab('Notes');
  await layOutLists();
  return app;
}

async function openNewNote() {
  const app = await openNotes([]);
  await pressButton('New note');
  return app;
}

async function openDentistNote() {
  const app = await openNotes([DENTIST_NOTE]);
  await pressButton(/^Dentist/);
  return app;
}

async function searchNotes(searchText: string) {
  await enterText('Search notes', searchText);
  await layOutLists();
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, \d+ \w+ 202\d$/ })
    .map(({ props }) => props.accessibilityLabel);
}

function listDrafts(app: TestApp) {
  return listNoteDrafts(app.getDatabase());
}

async function killInBackground(app: TestApp) {
  await setAppState('background');
  await app.relaunch();
}

describe('note list', () => {
  test('lists the newest note first', async () => {
    await openNotes([createNote('2027-03-05', 'New', ''), createNote('2026-12-24', '', 'Old')]);

    expect(listRowLabels()).toEqual(['New, 5 March 2027', 'Old, 24 December 2026']);
  });

  test('lists only the selected child’s notes', async () => {
    await renderApp({ scenario: 'typical' });
    await openTab('Notes');

    await pickOption('Child', 'Noah');

    await findButton('Child, Noah');
    await layOutLists();
    expect(listRowLabels()).toEqual(['Nursery photo day, Wear the green jumper., 5 March 2027']);
  });

  test('shows markup, quotes and emoji as typed', async () => {
    await openNotes([createNote('2027-03-05', '<b>Emma</b> "Emmy" 🦄', "O'Brien & {{name}}")]);

    expect(screen.getByText('<b>Emma</b> "Emmy" 🦄')).toBeOnTheScreen();
    expect(screen.getByText("O'Brien & {{name}}")).toBeOnTheScreen();
  });

  test('lists a note beyond the first page of 40', async () => {
    const recentNotes = Array.from({ length: 40 }, () => createNote('2027-03-05', 'Recent', ''));
    await openNotes([createNote('2026-12-24', 'Oldest', ''), ...recentNotes]);

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });
});

describe('search', () => {
  const notes = [createNote('2027-03-05', 'Øre', ''), createNote('2027-03-04', '', 'Café visit')];

  test.each([
    ['øre', 'Øre, 5 March 2027'],
    ['cafe', 'Café visit, 4 March 2027'],
  ])('"%s" finds "%s"', async (searchText, expectedLabel) => {
    await openNotes(notes);

    await searchNotes(searchText);

    expect(listRowLabels()).toEqual([expectedLabel]);
  });

  test('says when nothing matches', async () => {
    await openNotes(notes);

    await searchNotes('%');

    expect(screen.getByText('No matching notes')).toBeOnTheScreen();
  });
});

describe('note form', () => {
  test('saves a title of 80 and a body of 5,000 characters', async () => {
    const app = await openNewNote();

    await enterText(TITLE_LABEL, '🦄'.repeat(80));
    await enterText('Note', 'b'.repeat(5000));
    await pressButton('Save');

    expect(app.readData()?.notes).toMatchObject([
      { title: '🦄'.repeat(80), body: 'b'.repeat(5000) },
    ]);
  });

  test.each([
    { label: TITLE_LABEL, length: 81, message: 'Use 80 characters or fewer' },
    { label: 'Note', length: 5001, message: 'Use 5,000 characters or fewer' },
  ])('rejects $length characters without truncating them', async ({ label, length, message }) => {
    await openNewNote();

    await enterText(label, 'a'.repeat(length));
    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('a'.repeat(length));
  });

  test('rejects a note with no text', async () => {
    await openNewNote();

    await enterText('Note', '  ');
    await pressButton('Save');

    expect(await screen.findByText('Write a title or a note')).toBeOnTheScreen();
  });

  test('changes nothing on an unedited save', async () => {
    const app = await openDentistNote();
    const dataBefore = app.readData();

    await pressButton('Save');

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(app.readData()).toEqual(dataBefore);
  });

  test('keeps the note when its deletion is declined', async () => {
    const app = await openDentistNote();

    await pressButton('Delete note');
    await app.answerConfirmation(false);

    expect(app.readData()?.notes).toHaveLength(1);
  });

  test('selects the child that the note was saved for', async () => {
    await renderApp({
      scenario: createScenario({ children: [{ name: 'Emma' }, { name: 'Noah' }] }),
    });
    await openTab('Notes');
    await pressButton('New note');

    await pickOption('Child', 'Noah');
    await enterText('Note', 'Fever');
    await pressButton('Save');

    await screen.findByRole('searchbox');
    expect(getButton('Child, Noah')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('stores a draft during uninterrupted typing', async () => {
    const app = await openNewNote();

    await enterText('Note', 'Half');
    await act(() => jest.advanceTimersByTime(400));
    await enterText('Note', 'Half a sent');
    await act(() => jest.advanceTimersByTime(400));

    expect(listDrafts(app)).toMatchObject([{ body: 'Half a sent' }]);
  });

  test('reopens a new note after the app was killed', async () => {
    const app = await openNewNote();
    await enterText('Note', 'Half a sent');

    await killInBackground(app);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a sent');
    expect(screen.getByText(/^The app closed before this was saved/)).toBeOnTheScreen();
  });

  test('saves a recovered edit into its note', async () => {
    const app = await openDentistNote();
    await enterText('Note', 'Moved to 15:00');
    await killInBackground(app);

    await pressButton('Save');

    expect(app.readData()?.notes).toMatchObject([{ title: 'Dentist', body: 'Moved to 15:00' }]);
  });

  test('keeps a recovered draft when discarding it is declined', async () => {
    const app = await openNewNote();
    await enterText('Note', 'Half a sent');
    await killInBackground(app);

    await pressButton('Cancel');
    await app.answerConfirmation(false);

    expect(listDrafts(app)).toMatchObject([{ body: 'Half a sent' }]);
  });

  test('offers a stored draft instead of an empty new note', async () => {
    const app = await openNotes([]);
    const fields = { childId: 'child-1', date: '2027-03-01', title: '', body: 'Half a sent' };
    saveNoteDraft(app.getDatabase(), { ...fields, noteId: null });

    await pressButton('New note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a sent');
  });

  test.each(['Cancel', 'Delete note'])('leaves no draft after a confirmed %s', async (label) => {
    const app = await openDentistNote();
    await enterText('Note', 'Moved to 15:00');
    await setAppState('background');

    await pressButton(label);
    await app.answerConfirmation(true);

    expect(listDrafts(app)).toEqual([]);
  });

  test('leaves no draft after Save', async () => {
    const app = await openNewNote();
    await enterText('Note', 'Fever');

    await pressButton('Save');
    await setAppState('background');

    expect(listDrafts(app)).toEqual([]);
  });

  test('leaves no draft when the edit is reverted', async () => {
    const app = await openDentistNote();
    await enterText('Note', 'At 14:3');
    await setAppState('background');

    await enterText('Note', 'At 14:30');

    expect(listDrafts(app)).toEqual([]);
  });
});
