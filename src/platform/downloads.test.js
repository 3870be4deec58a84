import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloads } from './downloads';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// expo-file-system's own mock keeps files in memory, and writes `mock:<url>` for a download.
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');
const pickDirectoryAsync = jest.spyOn(Directory, 'pickDirectoryAsync');
const remoteFile = {
  url: 'https://api.example.com/invoices/1/file',
  headers: { Authorization: 'Bearer token' },
  fileName: 'invoice.pdf',
};

async function downloadInvoice() {
  const uri = await downloads.downloadFile(remoteFile);
  return { uri, fileName: 'invoice.pdf', mimeType: 'application/pdf' };
}

function mockPickedDirectory() {
  const directory = new Directory(Paths.document, randomUUID());
  directory.create();
  pickDirectoryAsync.mockResolvedValueOnce(directory);
  return directory;
}

function readDirectory(directory) {
  return Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
}

describe('downloadFile', () => {
  test('sends the bearer header and returns a local file', async () => {
    const uri = await downloads.downloadFile(remoteFile);

    expect(downloadFileAsync.mock.lastCall[2]).toEqual({ headers: remoteFile.headers });
    expect(new File(uri).textSync()).toBe(`mock:${remoteFile.url}`);
  });

  test('does not overwrite another file of the same name', async () => {
    const firstUri = await downloads.downloadFile(remoteFile);

    await downloads.downloadFile({ ...remoteFile, url: 'https://api.example.com/invoices/2/file' });

    expect(new File(firstUri).textSync()).toBe(`mock:${remoteFile.url}`);
  });

  test('treats a path in the file name as text', async () => {
    const uri = await downloads.downloadFile({ ...remoteFile, fileName: '../order 1/2.pdf' });

    expect(new File(uri).name).toBe('__order 1_2.pdf');
  });

  test('rejects when the server refuses the request', async () => {
    downloadFileAsync.mockRejectedValueOnce(new Error('response has status 404'));

    await expect(downloads.downloadFile(remoteFile)).rejects.toThrow('404');
  });
});

describe('saveFile', () => {
  test('copies the file to the picked directory', async () => {
    const directory = mockPickedDirectory();

    const isSaved = await downloads.saveFile(await downloadInvoice());

    expect(isSaved).toBe(true);
    expect(readDirectory(directory)).toEqual({ 'invoice.pdf': `mock:${remoteFile.url}` });
  });

  test('keeps an existing file of the same name', async () => {
    const directory = mockPickedDirectory();
    new File(directory, 'invoice.pdf').write('earlier invoice');

    await downloads.saveFile(await downloadInvoice());

    expect(readDirectory(directory)).toEqual({
      'invoice.pdf': 'earlier invoice',
      'invoice-2.pdf': `mock:${remoteFile.url}`,
    });
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'returns false when the picker rejects with %s',
    async (code) => {
      pickDirectoryAsync.mockRejectedValueOnce({ code });

      expect(await downloads.saveFile(await downloadInvoice())).toBe(false);
    },
  );

  test('rejects when the picker fails', async () => {
    pickDirectoryAsync.mockRejectedValueOnce(new Error('No activity found'));

    await expect(downloads.saveFile(await downloadInvoice())).rejects.toThrow('No activity found');
  });
});

test('shareFile opens the share sheet with the type of the file', async () => {
  const file = await downloadInvoice();

  await downloads.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'invoice.pdf',
  });
});

describe('clearDownloads', () => {
  test('deletes downloaded files', async () => {
    const { uri } = await downloadInvoice();

    await downloads.clearDownloads();

    expect(new File(uri).exists).toBe(false);
  });

  test('succeeds when there are no downloads', async () => {
    await downloads.clearDownloads();

    await expect(downloads.clearDownloads()).resolves.toBeUndefined();
  });
});
