import { screen, waitFor } from '@testing-library/react-native';
import type { TestApp } from './renderApp';
import { pressButton, pressControl } from './userSteps';

/** From the Calendar tab. `documentName` is the label of the document's tile. */
export async function openExport(documentName = 'Months') {
  await pressButton('Export');
  await pressControl('radio', documentName);
}

async function receiveFile<File>(buttonName: string, sharedFiles: File[]): Promise<File> {
  const fileIndex = sharedFiles.length;
  await pressButton(buttonName);
  return waitFor(() => {
    const file = sharedFiles[fileIndex];
    if (!file || screen.queryByRole('button', { busy: true }))
      throw new Error('No file was shared');
    return file;
  });
}

export function createPdf(app: TestApp) {
  return receiveFile('Create PDF', app.device.sharedPdfs);
}

export function createTextFile(app: TestApp, buttonName: string) {
  return receiveFile(buttonName, app.device.sharedTexts);
}
