import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildManifest } from '../../../testing/builders/manifest';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { ManifestFormScreen } from './ManifestFormScreen';

const MANIFEST_PATH = '/manifests/manifest-1';

async function renderEditor() {
  apiMock.onGet(MANIFEST_PATH).reply(200, buildManifest());
  await renderScreen(ManifestFormScreen, {
    user: buildStaffUser(),
    params: { manifestId: 'manifest-1' },
  });
  await screen.findByLabelText('Reference');
}

test('names each missing field of a new manifest', async () => {
  await renderScreen(ManifestFormScreen, { user: buildStaffUser() });

  await pressButton('Create manifest');

  expect(screen.getByText('Enter a reference.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the departure date.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the expected arrival date.')).toBeOnTheScreen();
});

test('sends an edit with the unchanged details', async () => {
  apiMock.onPut(MANIFEST_PATH).reply(200, buildManifest());
  await renderEditor();
  fillFields({ Reference: 'AIR-7' });

  await pressButton('Save changes');

  expect(getRequestBodies('put', MANIFEST_PATH)).toEqual([
    {
      reference: 'AIR-7',
      origin: 'USA',
      mode: 'air',
      departureDate: '2027-01-12',
      expectedArrivalDate: '2027-01-13',
    },
  ]);
});

test('offers no origin or mode for a manifest that has packages', async () => {
  await renderEditor();

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});
