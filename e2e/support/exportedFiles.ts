import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import type { SharedFile } from './PreviewApp';

const OUTPUT_DIRECTORY = 'screenshots/exports';

/** Prints a shared PDF's HTML with Chromium. Backgrounds are not forced on, as on iOS. */
export async function printSharedPdf(page: Page, { fileName, text }: SharedFile): Promise<Buffer> {
  const printPage = await page.context().newPage();
  await printPage.setContent(text);
  const pdf = await printPage.pdf({ format: fileName.endsWith('.Letter.html') ? 'Letter' : 'A4' });
  await printPage.close();
  return pdf;
}

export async function writeExportSample(fileName: string, content: Buffer | string) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, content);
}
