import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPickedFile } from '../../../testing/builders/pickedFile';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { CertificateUploadScreen } from './CertificateUploadScreen';

const renderUpload = () =>
  renderScreen(CertificateUploadScreen, { user: buildStaffUser({ role: 'admin' }) });

test('asks for the validity date and the file', async () => {
  await renderUpload();
  await screen.findByText('No certificate yet');

  await pressButton('Publish certificate');

  expect(screen.getByRole('alert', { name: /Choose the last day/ })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /Choose the certificate’s PDF/ })).toBeOnTheScreen();
});

test('refuses a 12 MB file beside its field', async () => {
  const { platform } = await renderUpload();
  platform.filePicker.pickPdf.mockResolvedValue(buildPickedFile({ sizeBytes: 12 * 1_048_576 }));

  await pressButton(/Choose a PDF/);

  expect(await screen.findByRole('alert', { name: /larger than 10 MB/ })).toBeOnTheScreen();
});

test('says when the published certificate expired', async () => {
  apiMock.onGet('/certificate').reply(200, {
    id: 'certificate-1',
    fileUrl: '/certificate/file',
    sizeBytes: 2048,
    validUntil: '2026-12-31',
    isExpired: true,
    uploadedAt: '2026-01-05T20:00:00Z',
  });

  await renderUpload();

  expect(await screen.findByText('Expired after 31 Dec 2026')).toBeOnTheScreen();
});
