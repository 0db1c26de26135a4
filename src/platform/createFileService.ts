import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileService, PickedFile, TextFileType } from '../services';
import { CACHE_DIRECTORY_NAMES, deleteCacheDirectory } from './cacheDirectories';
import { printToFile } from './printToFile';

type FileType = TextFileType | 'pdf';

const CONTENT_TYPES: Record<FileType, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** A mail app can change a backup's type, so every type is offered and the content decides. */
async function pickFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  // An Android provider need not report asset.size, so the size comes from the cached copy.
  const file = new File(asset.uri);
  return { byteCount: file.size, readText: () => file.text() };
}

export function createFileService(): FileService {
  let isExporting = false;

  /** Concurrent prints can hang, and Android rejects a second share. */
  async function shareFile(
    fileName: string,
    fileType: FileType,
    writeFile: (file: File) => Promise<void>,
  ): Promise<void> {
    if (isExporting) throw new Error(`cannot share ${fileType}: another export is in progress`);
    isExporting = true;
    // An Android receiver can read the file after shareAsync resolves. Each export therefore has
    // its own directory, which stays until deleteCachedFiles.
    const directorySegments = [CACHE_DIRECTORY_NAMES.exports, randomUUID()];
    try {
      const directory = new Directory(Paths.cache, ...directorySegments);
      directory.create({ intermediates: true });
      const file = new File(directory, fileName);
      await writeFile(file);
      await shareAsync(file.uri, CONTENT_TYPES[fileType]);
    } catch (error) {
      deleteCacheDirectory(...directorySegments);
      throw error;
    } finally {
      isExporting = false;
    }
  }

  return {
    sharePdf: ({ fileName, html, paperSize }) =>
      shareFile(fileName, 'pdf', (file) => printToFile(html, paperSize, file)),
    // As bytes, a CSV's byte-order mark does not depend on the native string conversion.
    shareText: ({ fileName, text, fileType }) =>
      shareFile(fileName, fileType, (file) => file.write(new TextEncoder().encode(text))),
    pickFile,
    deleteCachedFiles: async () => {
      for (const name of Object.values(CACHE_DIRECTORY_NAMES)) deleteCacheDirectory(name);
    },
  };
}
