import { screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { CertificateScreen } from './CertificateScreen';

async function renderCertificate({ isExpired = false } = {}) {
  const certificate = { fileUrl: '/certificate/file', validUntil: '2026-12-31', isExpired };
  apiMock.onGet('/certificate').reply(200, certificate);
  const { platform } = await renderScreen(CertificateScreen);
  await waitFor(() => expect(platform.PdfView).toHaveBeenCalled());
  return platform;
}

test('saves the PDF under a readable name', async () => {
  const { downloads } = await renderCertificate();

  await pressButton('Download');

  expect(downloads.saveFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Florida tax certificate.pdf' }),
  );
});

test('reports a failed save', async () => {
  const { downloads } = await renderCertificate();
  downloads.saveFile.mockRejectedValue(new Error('directory is read-only'));

  await pressButton('Download');

  expect(await screen.findByText('We couldn’t save this file')).toBeOnTheScreen();
});

test('warns about an expired certificate', async () => {
  await renderCertificate({ isExpired: true });

  expect(screen.getByText('This certificate has expired')).toBeOnTheScreen();
  expect(screen.getByText(/31 Dec 2026/)).toBeOnTheScreen();
});

test('offers no download when there is no certificate', async () => {
  apiMock.onGet('/certificate').reply(404, { code: 'not_found', message: 'Not found.' });

  await renderScreen(CertificateScreen);

  expect(await screen.findByText('No certificate yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Download' })).not.toBeOnTheScreen();
});
