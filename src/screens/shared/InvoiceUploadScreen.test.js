import { act, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../testing/apiMock';
import { buildPackage } from '../../testing/builders/package';
import { buildPackageDocument } from '../../testing/builders/packageDocument';
import { buildPickedFile } from '../../testing/builders/pickedFile';
import { createDeferred } from '../../testing/createDeferred';
import { fillFields, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { InvoiceUploadScreen } from './InvoiceUploadScreen';

const mockUpload = () => apiMock.onPost('/packages/package-1/invoice');

async function renderUpload(overrides) {
  const parcel = buildPackage({ invoiceStatus: 'missing', ...overrides });
  apiMock.onGet('/packages/package-1').reply(200, parcel);
  return renderScreen(InvoiceUploadScreen, { params: { packageId: parcel.id } });
}

async function choosePdf(platform, overrides) {
  platform.filePicker.pickPdf.mockResolvedValue(buildPickedFile(overrides));
  await pressButton('Choose a PDF');
}

/** Starts an upload that the server never answers, and returns its request. */
async function startPendingUpload() {
  mockUpload().reply(() => createDeferred().promise);
  const { platform } = await renderUpload();
  await choosePdf(platform);
  await pressButton('Submit invoice');
  await screen.findByText('Uploading…');
  return apiMock.history.post[0];
}

test('returns to the package after an upload', async () => {
  mockUpload().reply(201, buildPackageDocument());
  const { platform, isScreenOpen } = await renderUpload();
  await choosePdf(platform);

  await pressButton('Submit invoice');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

test('asks for a file, and for the description and value that the package lacks', async () => {
  await renderUpload({ description: '', declaredValueUsd: null });

  await pressButton('Submit invoice');

  expect(await screen.findByText('Add a photo or a PDF of the invoice.')).toBeOnTheScreen();
  expect(screen.getByText('Say what’s in the package.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the value.')).toBeOnTheScreen();
});

test('shows the rejection reason', async () => {
  await renderUpload({ invoiceStatus: 'rejected', invoiceRejectReason: 'The total is cut off.' });

  expect(await screen.findByText('The total is cut off.')).toBeOnTheScreen();
});

test.each([
  [12 * 1_048_576, /larger than 10 MB/],
  [0, /file is empty/],
])('refuses a file of %d bytes when it is chosen', async (sizeBytes, expectedMessage) => {
  const { platform } = await renderUpload();

  await choosePdf(platform, { sizeBytes });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('asks for another file and keeps the typed text when the type is refused', async () => {
  mockUpload().reply(415, { code: 'unsupported_file_type', message: 'This isn’t a PDF.' });
  const { platform } = await renderUpload({ description: '' });
  await choosePdf(platform);
  fillFields({ Description: 'Air fryer' });

  await pressButton('Submit invoice');

  expect(await screen.findByText('This isn’t a PDF.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a PDF' })).toBeEnabled();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Air fryer');
});

test('keeps the chosen file after an interrupted upload', async () => {
  mockUpload().networkError();
  const { platform } = await renderUpload();
  await choosePdf(platform);

  await pressButton('Submit invoice');

  expect(await screen.findByText(/upload was interrupted/)).toBeOnTheScreen();
  expect(screen.getByText('invoice.pdf')).toBeOnTheScreen();
});

test('shows the progress of the request', async () => {
  const request = await startPendingUpload();

  act(() => request.onUploadProgress({ progress: 0.4 }));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('aborts the request on Cancel', async () => {
  const request = await startPendingUpload();

  await pressButton('Cancel upload');

  expect(request.signal.aborted).toBe(true);
});

test('aborts the request when the form is discarded', async () => {
  const request = await startPendingUpload();

  await pressButton('Back');
  await pressButton('Discard');

  expect(request.signal.aborted).toBe(true);
});

test('offers the settings when the camera permission is permanently denied', async () => {
  const { platform } = await renderUpload();
  const denial = { code: 'permission_denied', canAskAgain: false };
  platform.filePicker.takePhoto.mockRejectedValue(denial);

  await pressButton('Take a photo');
  await pressButton(/Open settings/);

  expect(platform.openSettings).toHaveBeenCalled();
});

test('explains that a cleared package takes no upload', async () => {
  await renderUpload({ status: 'ready_for_pickup', acceptsUploads: false });

  expect(await screen.findByText(/has cleared customs/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit invoice' })).not.toBeOnTheScreen();
});
