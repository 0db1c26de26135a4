import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PaperSize } from '../services';
import { CACHE_DIRECTORY_NAMES, deleteCacheDirectory } from './cacheDirectories';

const PRINT_TIMEOUT_MS = 60_000;

/** In points, 72 to the inch. */
const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** Prints `html` as a PDF at `destination`. A failure or a timeout leaves no file behind. */
export async function printToFile(
  html: string,
  paperSize: PaperSize,
  destination: File,
): Promise<void> {
  let hasTimedOut = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      hasTimedOut = true;
      reject(new Error(`printToFileAsync exceeded PRINT_TIMEOUT_MS ${PRINT_TIMEOUT_MS}`));
    }, PRINT_TIMEOUT_MS);
  });

  async function printAndMove(): Promise<void> {
    // Without textZoom, Android's font size setting scales the PDF.
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZES[paperSize], textZoom: 100 });
    const printedFile = new File(uri);
    // A print cannot be canceled, so it can still write its file after the timeout.
    if (hasTimedOut) printedFile.delete();
    else await printedFile.move(destination);
  }

  try {
    await Promise.race([printAndMove(), timeout]);
  } finally {
    clearTimeout(timer);
    // Android creates its output file before it renders, and keeps it on failure.
    deleteCacheDirectory(CACHE_DIRECTORY_NAMES.print);
  }
}
