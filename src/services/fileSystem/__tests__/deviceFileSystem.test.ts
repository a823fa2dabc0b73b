// expo-file-system runs on the in-memory native module that the package provides for jest-expo.
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFileSystem } from '../deviceFileSystem';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'records.csv', mimeType: 'text/csv', text: '\uFEFFŷ' };
const PDF_DOCUMENT = { fileName: 'records.pdf', html: '<p>first</p>', pageSize: { width: 842, height: 595 } };

function writeCacheFile(fileName: string, text: string) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file;
}

function getLastSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => ({
    uri: writeCacheFile('printed.pdf', html).uri,
    numberOfPages: 1,
  }));
});

describe.each([
  ['shareTextFile', () => deviceFileSystem.shareTextFile(CSV_FILE), 'records.csv', 'text/csv'],
  ['sharePdf', () => deviceFileSystem.sharePdf(PDF_DOCUMENT), 'records.pdf', 'application/pdf'],
])('the share sheet of %s', (_, shareFile, fileName, mimeType) => {
  it('receives a cache file with the given name and type', async () => {
    await shareFile();

    expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, fileName).uri, {
      mimeType,
      dialogTitle: fileName,
    });
  });

  it('propagates its failure', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Share failed.'));

    await expect(shareFile()).rejects.toThrow('Share failed.');
  });
});

describe('shareTextFile', () => {
  it('writes UTF-8 and keeps a byte-order mark', async () => {
    await deviceFileSystem.shareTextFile(CSV_FILE);

    expect([...(await getLastSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc5, 0xb7]);
  });

  it('replaces an earlier file of the same name', async () => {
    await deviceFileSystem.shareTextFile({ ...CSV_FILE, text: 'a longer first export' });
    await deviceFileSystem.shareTextFile({ ...CSV_FILE, text: 'second' });

    expect(await getLastSharedFile().text()).toBe('second');
  });
});

describe('sharePdf', () => {
  it('prints at the page size, independently of the system font scale', async () => {
    await deviceFileSystem.sharePdf(PDF_DOCUMENT);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: PDF_DOCUMENT.html,
      width: 842,
      height: 595,
      textZoom: 100,
    });
  });

  it('replaces an earlier file of the same name', async () => {
    await deviceFileSystem.sharePdf(PDF_DOCUMENT);
    await deviceFileSystem.sharePdf({ ...PDF_DOCUMENT, html: '<p>second</p>' });

    expect(await getLastSharedFile().text()).toBe('<p>second</p>');
  });

  it('shares nothing if printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('Print failed.'));

    await expect(deviceFileSystem.sharePdf(PDF_DOCUMENT)).rejects.toThrow('Print failed.');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  const pickFileAsync: jest.SpyInstance = jest.spyOn(File, 'pickFileAsync');

  it('returns the size in bytes and the text of the picked file', async () => {
    pickFileAsync.mockResolvedValue({ result: writeCacheFile('backup.json', 'Tŷ'), canceled: false });

    const pickedFile = await deviceFileSystem.pickFile();

    expect(pickedFile?.sizeBytes).toBe(3);
    expect(await pickedFile?.readText()).toBe('Tŷ');
  });

  it('returns null when the user cancels', async () => {
    pickFileAsync.mockResolvedValue({ result: null, canceled: true });

    expect(await deviceFileSystem.pickFile()).toBeNull();
  });
});
