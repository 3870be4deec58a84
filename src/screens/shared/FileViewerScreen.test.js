import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../testing/fakePlatform';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { FileViewerScreen } from './FileViewerScreen';

const params = { title: 'permit.pdf', fileUrl: '/documents/1/file', mimeType: 'application/pdf' };

async function renderLoadedPdf() {
  const { platform } = await renderScreen(FileViewerScreen, { params });
  await waitFor(() => expect(platform.PdfView).toHaveBeenCalled());
  return platform;
}

test('downloads the file once, with the session token', async () => {
  const { downloads } = await renderLoadedPdf();

  const expectedRequest = {
    url: 'https://api.example.com/documents/1/file',
    headers: { Authorization: expect.stringMatching(/^Bearer \S+/) },
    fileName: 'permit.pdf',
  };
  expect(downloads.downloadFile.mock.calls).toEqual([[expectedRequest]]);
});

test('shares the local copy', async () => {
  const { downloads } = await renderLoadedPdf();

  await pressButton('Share');

  expect(downloads.shareFile).toHaveBeenCalledWith({
    uri: 'file:///downloads/permit.pdf',
    fileName: 'permit.pdf',
    mimeType: 'application/pdf',
  });
});

test('says when a PDF cannot be displayed', async () => {
  const { PdfView } = await renderLoadedPdf();

  act(() => PdfView.mock.lastCall[0].onError(new Error('password required')));

  expect(screen.getByText(/may be damaged/)).toBeOnTheScreen();
});

test('shows a picture after a failed download is retried', async () => {
  const platform = createFakePlatform();
  platform.downloads.downloadFile.mockRejectedValueOnce(new Error('connection reset'));
  const photo = { title: 'Label photo', fileUrl: '/photo', mimeType: 'image/jpeg' };
  await renderScreen(FileViewerScreen, { params: photo, platform });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Label photo')).toBeOnTheScreen();
});
