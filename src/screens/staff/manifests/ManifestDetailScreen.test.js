import { screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildBatchResult } from '../../../testing/builders/batch';
import { buildManifest } from '../../../testing/builders/manifest';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { FakeWebSocket } from '../../../testing/FakeWebSocket';
import { pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { ManifestDetailScreen } from './ManifestDetailScreen';

const MANIFEST_PATH = '/manifests/manifest-1';

function renderDetail(overrides) {
  const manifest = buildManifest(overrides);
  const fields = { manifestId: manifest.id, status: manifest.status };
  const shoes = buildPackage({ ...fields, id: 'shoes', trackingNumber: 'TBA1' });
  const kettle = buildPackage({
    ...fields,
    id: 'kettle',
    description: 'Kettle',
    invoiceStatus: 'missing',
  });
  apiMock.onGet(MANIFEST_PATH).reply(200, manifest);
  apiMock
    .onGet('/packages')
    .reply(({ params }) => [
      200,
      buildPage(params.queue === 'invoice_unapproved' ? [kettle] : [shoes, kettle]),
    ]);
  return renderScreen(ManifestDetailScreen, {
    user: buildStaffUser(),
    params: { manifestId: manifest.id },
  });
}

test('narrows the list to the packages that lack an approved invoice', async () => {
  await renderDetail({ unapprovedInvoiceCount: 1 });

  await pressControl('tab', /No approved invoice/);

  expect(await screen.findByText('Kettle')).toBeOnTheScreen();
  expect(screen.queryByText('Running shoes')).not.toBeOnTheScreen();
});

test('adds all waiting packages after a confirmation', async () => {
  apiMock
    .onPost(`${MANIFEST_PATH}/packages`, { allWaiting: true })
    .reply(200, buildBatchResult({ updatedIds: ['lamp', 'desk'] }));
  await renderDetail({ waitingPackageCount: 2 });

  await pressButton('Add packages');
  await pressButton(/Add all waiting/);
  await pressButton('Add all');

  expect(await screen.findByText('2 packages added')).toBeOnTheScreen();
});

test('removes a package before departure', async () => {
  apiMock.onDelete(`${MANIFEST_PATH}/packages/shoes`).reply(204);
  await renderDetail();

  await pressButton('Remove TBA1');
  await pressButton('Remove package');

  expect(await screen.findByText('Package removed')).toBeOnTheScreen();
});

test('offers no addition, removal or deletion after departure', async () => {
  await renderDetail({ status: 'in_transit', hasDeparted: true });

  await screen.findByText('Kettle');

  expect(
    screen.queryByRole('button', { name: /Add packages|Remove|Delete/ }),
  ).not.toBeOnTheScreen();
});

test('closes after deleting an empty manifest', async () => {
  apiMock.onDelete(MANIFEST_PATH).reply(204);
  const { isScreenOpen } = await renderDetail({ packageCount: 0 });

  await pressButton('Delete');
  await pressButton('Delete manifest');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

test('shares the spreadsheet under the reference of the manifest', async () => {
  const { platform } = await renderDetail();

  await pressButton('Export for the broker');
  await pressButton(/Share/);

  await waitFor(() =>
    expect(platform.downloads.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Manifest AIR-2027-01.xlsx' }),
    ),
  );
});

test('says so when a colleague deletes the manifest', async () => {
  await renderDetail();
  await screen.findByText('Expected arrival');
  apiMock.onGet(MANIFEST_PATH).reply(404, { code: 'not_found', message: 'Not found.' });

  FakeWebSocket.latest.emitChange('manifest', 'manifest-1');

  expect(await screen.findByText('This manifest was deleted')).toBeOnTheScreen();
});
