import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { clearDirectory, createFile, listFileNames } from '../../test/support/mockFileSystem';
import { createFileService } from './createFileService';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: 'Emma 2027.pdf', html: '<p>March</p>', paperSize: 'A4' } as const;
const CSV = { fileName: 'Emma.csv', text: 'date,parent', fileType: 'csv' } as const;

const printMock = jest.mocked(printToFileAsync);
const shareMock = jest.mocked(shareAsync);

async function writePrintedFile() {
  return { uri: createFile(Paths.cache, 'Print/uuid.pdf', '%PDF').uri, numberOfPages: 1 };
}

function getSharedFile(callIndex = 0) {
  return new File(shareMock.mock.calls[callIndex]?.[0] ?? '');
}

function mockPickedFile(text: string) {
  const { uri } = createFile(Paths.cache, 'DocumentPicker/uuid.json', text);
  const assets = [{ uri, name: 'backup.json', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  clearDirectory(Paths.cache);
  printMock.mockReset().mockImplementation(writePrintedFile);
  shareMock.mockReset();
});

afterEach(() => jest.clearAllTimers());

describe('sharePdf', () => {
  test.each([
    ['A4', 595, 842],
    ['Letter', 612, 792],
  ] as const)(
    'prints %s at %i by %i points with no text zoom',
    async (paperSize, width, height) => {
      await createFileService().sharePdf({ ...PDF, paperSize });
      expect(printMock).toHaveBeenCalledWith({
        html: '<p>March</p>',
        width,
        height,
        textZoom: 100,
      });
    },
  );

  test('shares the printed file under its readable name', async () => {
    await createFileService().sharePdf(PDF);
    expect([getSharedFile().name, getSharedFile().textSync()]).toEqual(['Emma 2027.pdf', '%PDF']);
  });

  test('deletes the file that a failed print left', async () => {
    printMock.mockImplementation(async () => {
      await writePrintedFile();
      throw new Error('print failed');
    });
    await expect(createFileService().sharePdf(PDF)).rejects.toThrow('print failed');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('deletes the file when the share sheet fails', async () => {
    shareMock.mockRejectedValue(new Error('share failed'));
    await expect(createFileService().sharePdf(PDF)).rejects.toThrow('share failed');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  describe('with a print that takes 90 seconds', () => {
    beforeEach(() => {
      printMock.mockImplementationOnce(async () => {
        await new Promise((resolve) => setTimeout(resolve, 90_000));
        return writePrintedFile();
      });
    });

    async function shareUntilTimeout(files = createFileService()) {
      const outcome = files.sharePdf(PDF).catch((error: Error) => error.message);
      await jest.advanceTimersByTimeAsync(60_000);
      return outcome;
    }

    test('rejects after 60 seconds', async () => {
      expect(await shareUntilTimeout()).toBe('printToFileAsync exceeded PRINT_TIMEOUT_MS 60000');
    });

    test('deletes the file that arrives after the timeout', async () => {
      await shareUntilTimeout();
      await jest.advanceTimersByTimeAsync(30_000);
      expect(listFileNames(Paths.cache)).toEqual([]);
    });

    test('allows another export after the timeout', async () => {
      const files = createFileService();
      await shareUntilTimeout(files);
      await files.sharePdf(PDF);
      expect(shareMock).toHaveBeenCalledTimes(1);
    });

    test('rejects a second export while the first runs', async () => {
      const files = createFileService();
      void files.sharePdf(PDF);
      await expect(files.shareText(CSV)).rejects.toThrow('another export is in progress');
    });
  });
});

describe('shareText', () => {
  test.each([
    ['csv', 'text/csv', 'public.comma-separated-values-text'],
    ['ics', 'text/calendar', 'com.apple.ical.ics'],
    ['json', 'application/json', 'public.json'],
  ] as const)('declares %s as %s and %s', async (fileType, mimeType, UTI) => {
    await createFileService().shareText({ ...CSV, fileType });
    expect(shareMock).toHaveBeenCalledWith(expect.any(String), { mimeType, UTI });
  });

  test('writes UTF-8 and keeps a byte-order mark', async () => {
    await createFileService().shareText({ ...CSV, text: '\uFEFFø' });
    expect([...getSharedFile().bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xb8]);
  });

  test('keeps URL syntax in a file name as text', async () => {
    await createFileService().shareText({ ...CSV, fileName: 'Åse #1 50%.csv' });
    expect(getSharedFile().name).toBe('Åse #1 50%.csv');
  });

  test('keeps an earlier export of the same name for a receiver that reads late', async () => {
    const files = createFileService();
    await files.shareText(CSV);
    await files.shareText({ ...CSV, text: 'second' });
    expect(getSharedFile(0).textSync()).toBe('date,parent');
  });
});

describe('pickFile', () => {
  test('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createFileService().pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('picker failed'));
    await expect(createFileService().pickFile()).rejects.toThrow('picker failed');
  });

  test('measures a file whose provider reports no size', async () => {
    mockPickedFile('øre');
    expect((await createFileService().pickFile())?.byteCount).toBe(4);
  });

  test('reads the text on request', async () => {
    mockPickedFile('øre');
    const pickedFile = await createFileService().pickFile();
    expect(await pickedFile?.readText()).toBe('øre');
  });
});

test('deleteCachedFiles deletes shared and picked files only', async () => {
  const files = createFileService();
  await files.sharePdf(PDF);
  mockPickedFile('{}');
  createFile(Paths.cache, 'font.ttf');
  await files.deleteCachedFiles();
  expect(listFileNames(Paths.cache)).toEqual(['font.ttf']);
});
