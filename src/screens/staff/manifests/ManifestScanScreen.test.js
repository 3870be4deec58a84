import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildBatchFailure, buildBatchResult } from '../../../testing/builders/batch';
import { buildManifest } from '../../../testing/builders/manifest';
import { buildStaffUser } from '../../../testing/builders/user';
import { createDeferred } from '../../../testing/createDeferred';
import { fillFields } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { scanBarcode } from '../../../testing/scanBarcode';
import { ManifestScanScreen } from './ManifestScanScreen';

const PACKAGES_PATH = '/manifests/manifest-1/packages';
const HELD = buildBatchFailure({ code: 'side_state', message: 'This package is held.' });

function renderScanner() {
  apiMock.onGet('/manifests/manifest-1').reply(200, buildManifest());
  return renderScreen(ManifestScanScreen, {
    user: buildStaffUser(),
    params: { manifestId: 'manifest-1' },
  });
}

async function enterTrackingNumber(trackingNumber) {
  fillFields({ 'Tracking number': trackingNumber });
  await act(async () => fireEvent(screen.getByLabelText('Tracking number'), 'submitEditing'));
}

test.each([
  ['Added 1 box', 200, buildBatchResult({ updatedIds: ['shoes'] })],
  ['Already on this manifest', 200, buildBatchResult()],
  ['This package is held.', 200, buildBatchResult({ failures: [HELD] })],
  [
    'Added 1 box, refused 1. This package is held.',
    200,
    buildBatchResult({ updatedIds: ['shoes'], failures: [HELD] }),
  ],
  [
    'No package has this number.',
    404,
    { code: 'not_found', message: 'No package has this number.' },
  ],
])('reports a scan as "%s"', async (expectedMessage, statusCode, body) => {
  apiMock.onPost(PACKAGES_PATH).reply(statusCode, body);
  const { platform } = await renderScanner();

  await scanBarcode(platform, 'TBA1');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sends the next number of a hardware scanner before the previous response', async () => {
  const response = createDeferred();
  apiMock.onPost(PACKAGES_PATH).reply(() => response.promise);
  await renderScanner();

  await enterTrackingNumber('TBA1');
  await enterTrackingNumber('TBA2');
  response.resolve([200, buildBatchResult({ updatedIds: ['shoes'] })]);

  expect(await screen.findByText('2 added')).toBeOnTheScreen();
  expect(getRequestBodies('post', PACKAGES_PATH)).toEqual([
    { trackingNumber: 'TBA1' },
    { trackingNumber: 'TBA2' },
  ]);
});
