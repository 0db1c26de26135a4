import type { FileService, PickedFile } from '../../src/services';
import { applyShareFaults } from './faults';
import { createElement } from './createElement';
import { hasUrlFault } from './urlParameters';

async function downloadText(fileName: string, text: string): Promise<void> {
  await applyShareFaults(hasUrlFault);
  const href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
  createElement('a', { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

async function pickFile(): Promise<PickedFile | null> {
  await applyShareFaults(hasUrlFault);
  const input = createElement('input', { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? { byteCount: file.size, readText: () => file.text() } : null;
}

/** Sharing downloads the file. A page cannot print to a file, so a PDF downloads as its HTML. */
export const previewFiles: FileService = {
  sharePdf: ({ fileName, html, paperSize }) => downloadText(`${fileName}.${paperSize}.html`, html),
  shareText: ({ fileName, text }) => downloadText(fileName, text),
  pickFile,
  deleteCachedFiles: async () => {},
};
