import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildBatchFailure, buildBatchResult } from '../../../testing/builders/batch';
import { buildManifest } from '../../../testing/builders/manifest';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { ManifestSelectionScreen } from './ManifestSelectionScreen';

const PACKAGES_PATH = '/manifests/manifest-1/packages';

function renderSelection(result) {
  apiMock.onGet('/manifests/manifest-1').reply(200, buildManifest());
  apiMock
    .onGet('/packages')
    .reply(200, buildPage([buildPackage(), buildPackage({ id: 'kettle', description: 'Kettle' })]));
  apiMock.onPost(PACKAGES_PATH).reply(200, buildBatchResult(result));
  return renderScreen(ManifestSelectionScreen, {
    user: buildStaffUser(),
    params: { manifestId: 'manifest-1' },
  });
}

test('adds only the selected packages', async () => {
  const { isScreenOpen } = await renderSelection({ updatedIds: ['kettle'] });
  await pressControl('checkbox', /Kettle/);

  await pressButton('Add 1 package');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(getRequestBodies('post', PACKAGES_PATH)).toEqual([{ packageIds: ['kettle'] }]);
});

test('shows why a selected package was not added', async () => {
  const message = 'This package is on another manifest.';
  await renderSelection({ failures: [buildBatchFailure({ code: 'on_other_manifest', message })] });
  await pressButton('Select all');

  await pressButton('Add 2 packages');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
