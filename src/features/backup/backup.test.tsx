import { screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '../../../test/support/createFakeServices';
import { createFamilyData } from '../../../test/support/createFamilyData';
import { renderApp } from '../../../test/support/renderApp';
import {
  findButton,
  getButton,
  openSetting,
  openTab,
  pressButton,
} from '../../../test/support/userSteps';
import { parseBackup } from '../../database/backup/parseBackup';
import { serializeBackup } from '../../database/backup/serializeBackup';

const backupData = createFamilyData();
const backupText = serializeBackup({ createdAt: '2027-02-01T20:15:00+01:00', data: backupData });
const pickedFile = createPickedFile(backupText);

async function renderBackupScreen(options = {}) {
  const app = await renderApp({ scenario: 'minimal', pickedFile, ...options });
  await openSetting('Backup and restore');
  return app;
}

async function chooseBackupFile() {
  await pressButton(/^Restore from a backup/);
  await pressButton('Choose backup file');
}

async function startRestore() {
  await findButton('Choose another file');
  await pressButton('Restore this backup');
}

describe('creating a backup', () => {
  test('shares one dated file with all data', async () => {
    const app = await renderBackupScreen({ scenario: 'typical' });

    await pressButton('Create backup file');
    await screen.findByText('Nothing has changed since then.');

    const files = app.device.sharedTexts.map(({ fileName, text }) => ({
      fileName,
      data: parseBackup(text).data,
    }));
    expect(files).toEqual([
      { fileName: 'Custody schedule backup 2027-03-10.json', data: app.readData() },
    ]);
  });

  test('a second tap while it works shares no second file', async () => {
    const app = await renderBackupScreen({ faults: ['slowShare'] });
    await pressButton('Create backup file');

    await pressButton('Creating backup file…');
    app.device.faults = [];

    await screen.findByText('Nothing has changed since then.');
    expect(app.device.sharedTexts).toHaveLength(1);
  });

  test('shows when the file was created, also after a restart', async () => {
    const app = await renderBackupScreen();
    await pressButton('Create backup file');
    await screen.findByText('Nothing has changed since then.');

    await app.relaunch();
    await openSetting('Backup and restore');

    expect(screen.getByText('10 March 2027 at 09:00')).toBeOnTheScreen();
  });

  test('removes the reminder from Settings', async () => {
    await renderApp({ scenario: 'minimal' });
    await openTab('Settings');
    const reminder = await screen.findByText(/^Time for a backup/);
    await pressButton('Back up now');

    await pressButton('Create backup file');

    await screen.findByText('Nothing has changed since then.');
    expect(reminder).not.toBeOnTheScreen();
  });

  test('a failed share is reported', async () => {
    await renderBackupScreen({ faults: ['share'] });

    await pressButton('Create backup file');

    expect(await screen.findByText('Couldn’t create the backup file, try again')).toBeOnTheScreen();
  });

  test('a failed share does not count as a backup', async () => {
    await renderBackupScreen({ faults: ['share'] });

    await pressButton('Create backup file');
    await screen.findByRole('alert');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('restoring from Settings', () => {
  test('changes nothing until the user confirms', async () => {
    const app = await renderBackupScreen();
    const initialData = app.readData();
    await chooseBackupFile();
    await startRestore();

    await app.answerConfirmation(false);

    expect(screen.getByText('In the backup from 1 February 2027 at 20:15')).toBeOnTheScreen();
    expect(app.readData()).toEqual(initialData);
  });

  test('replaces all data', async () => {
    const app = await renderBackupScreen({ scenario: 'typical' });
    await chooseBackupFile();
    await startRestore();

    await app.answerConfirmation(true);

    await screen.findByText('Backup restored');
    expect(app.readData()).toEqual(backupData);
  });

  test('the result leads to Undo restore', async () => {
    const app = await renderBackupScreen();
    await chooseBackupFile();
    await startRestore();
    await app.answerConfirmation(true);

    await pressButton('Go to Undo restore');

    expect(await findButton('Undo restore')).toBeOnTheScreen();
  });

  test('can be undone after a restart', async () => {
    const app = await renderBackupScreen({ scenario: 'typical' });
    const initialData = app.readData();
    await chooseBackupFile();
    await startRestore();
    await app.answerConfirmation(true);
    await screen.findByText('Backup restored');
    await app.relaunch();
    await openSetting('Backup and restore');

    await pressButton('Undo restore');
    await app.answerConfirmation(true);

    await screen.findByText(/^The earlier data is back/);
    expect(app.readData()).toEqual(initialData);
  });

  test('the copy kept for undo can be deleted', async () => {
    const app = await renderBackupScreen();
    await chooseBackupFile();
    await startRestore();
    await app.answerConfirmation(true);
    await pressButton('Show my calendar');
    await openSetting('Backup and restore');

    await pressButton('Delete this copy');
    await app.answerConfirmation(true);

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Undo restore' })).toBeNull());
    expect(app.readData()).toEqual(backupData);
  });

  test('a failed write is reported and keeps the picked backup', async () => {
    const app = await renderBackupScreen({ faults: ['write'] });
    await chooseBackupFile();
    await startRestore();

    await app.answerConfirmation(true);

    expect(await screen.findByText("Couldn't save, changes not stored")).toBeOnTheScreen();
    expect(getButton('Restore this backup')).toBeEnabled();
  });
});

describe('restoring from setup', () => {
  test('leads to the calendar', async () => {
    await renderApp({ pickedFile });
    await chooseBackupFile();
    await startRestore();

    await pressButton('Show my calendar');

    expect(await findButton(/^Tuesday 2 March, with/)).toBeOnTheScreen();
  });

  test('refuses a file over 50 MB without reading it', async () => {
    const readText = jest.fn();
    await renderApp({ pickedFile: { byteCount: 52_428_801, readText } });

    await chooseBackupFile();

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This file is over 50 MB/);
    expect(readText).not.toHaveBeenCalled();
  });

  test('a refused file withdraws the backup that was picked before it', async () => {
    const app = await renderApp({ pickedFile });
    await chooseBackupFile();
    await screen.findByText(/^In the backup from/);
    app.device.pickedFile = createPickedFile('Date,Parent');

    await pressButton('Choose another file');

    await screen.findByRole('alert');
    expect(screen.queryByRole('button', { name: 'Restore this backup' })).toBeNull();
  });
});

describe("restoring from Data couldn't be loaded", () => {
  // React logs the error that its boundary catches.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => console.error.mockRestore());

  async function pickOnLoadError(file) {
    const app = await renderApp({ scenario: 'minimal', faults: ['open'], pickedFile: file });
    app.device.faults = [];
    await pressButton('Restore from a backup');
    return app;
  }

  test('keeps the damaged file aside and opens the restored data', async () => {
    const app = await pickOnLoadError(pickedFile);
    await startRestore();

    await app.answerConfirmation(true);

    await findButton(/^Tuesday 2 March, with/);
    expect(app.readData()).toEqual(backupData);
    expect(app.services.databaseFile.countMovedFiles()).toBe(1);
  });

  test('after a failed restore, Try again opens the original data', async () => {
    const app = await pickOnLoadError(pickedFile);
    await startRestore();
    app.device.faults = ['write'];
    await app.answerConfirmation(true);
    await screen.findByText(/^Couldn’t restore the backup/);
    app.device.faults = [];

    await pressButton('Try again');

    expect(await findButton(/^Tuesday 2 March, with/)).toBeOnTheScreen();
  });

  test('a refused backup leaves the damaged file in place', async () => {
    const app = await pickOnLoadError(createPickedFile(backupText.slice(0, 900)));

    await screen.findByRole('alert');

    expect(app.services.databaseFile.countMovedFiles()).toBe(0);
  });

  test('canceling leaves the damaged file in place', async () => {
    const app = await pickOnLoadError(pickedFile);
    await startRestore();

    await app.answerConfirmation(false);

    expect(app.services.databaseFile.countMovedFiles()).toBe(0);
  });
});

describe('erasing all data', () => {
  test('returns to setup with no data', async () => {
    const app = await renderBackupScreen({ scenario: 'typical' });

    await pressButton('Erase all data');
    await app.answerConfirmation(true);

    expect(await screen.findByText('Who are the parents?')).toBeOnTheScreen();
    expect(app.readData()).toBeNull();
  });

  test('deletes cached exports and files that were set aside', async () => {
    const app = await renderBackupScreen();
    const deleteCachedFiles = jest.spyOn(app.services.files, 'deleteCachedFiles');
    const deleteMovedFiles = jest.spyOn(app.services.databaseFile, 'deleteMovedFiles');

    await pressButton('Erase all data');
    await app.answerConfirmation(true);

    await waitFor(() => expect(deleteMovedFiles).toHaveBeenCalled());
    expect(deleteCachedFiles).toHaveBeenCalled();
  });

  test('keeps the data when a file cannot be deleted', async () => {
    const app = await renderBackupScreen();
    jest.spyOn(app.services.files, 'deleteCachedFiles').mockRejectedValue(new Error('EIO'));

    await pressButton('Erase all data');
    await app.answerConfirmation(true);

    await screen.findByText(/^Couldn’t erase the saved files/);
    expect(app.readData()).not.toBeNull();
  });
});
