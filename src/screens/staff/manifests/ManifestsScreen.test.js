import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildManifest } from '../../../testing/builders/manifest';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { ManifestsScreen } from './ManifestsScreen';

function renderManifests({ openManifests = [], allManifests = [] }) {
  apiMock
    .onGet('/manifests')
    .reply(({ params }) => [200, buildPage(params.open ? openManifests : allManifests)]);
  return renderScreen(ManifestsScreen, { user: buildStaffUser() });
}

test('opens a listed manifest', async () => {
  const { onNavigate } = await renderManifests({ openManifests: [buildManifest()] });

  await pressButton(/AIR-2027-01/);

  expect(onNavigate).toHaveBeenCalledWith('ManifestDetail', { manifestId: 'manifest-1' });
});

test('counts the missing invoices of a departed manifest', async () => {
  const manifest = buildManifest({
    status: 'customs',
    hasDeparted: true,
    packageCount: 212,
    unapprovedInvoiceCount: 6,
  });

  await renderManifests({ openManifests: [manifest] });

  expect(await screen.findByText('212 packages · 6 need an invoice')).toBeOnTheScreen();
});

test('lists finished manifests under All', async () => {
  await renderManifests({ allManifests: [buildManifest()] });
  await screen.findByText('No open manifests');

  await pressControl('tab', 'All');

  expect(await screen.findByText('AIR-2027-01')).toBeOnTheScreen();
});
