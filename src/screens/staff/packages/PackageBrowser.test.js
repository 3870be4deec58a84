import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { scanBarcode } from '../../../testing/scanBarcode';
import { StaffPackageListScreen } from './StaffPackageListScreen';
import { StaffPackagesScreen } from './StaffPackagesScreen';

const PACKAGES = [
  buildPackage({ id: 'shoes', trackingNumber: 'TBA1' }),
  buildPackage({ id: 'kettle', trackingNumber: 'TBA2', description: 'Kettle' }),
  buildPackage({ id: 'lamp', trackingNumber: 'TBA2', description: 'Lamp', status: 'delivered' }),
];

function renderPackages(component = StaffPackagesScreen, params) {
  apiMock
    .onGet('/packages')
    .reply(({ params: { trackingNumber } }) => [
      200,
      buildPage(
        PACKAGES.filter((parcel) => !trackingNumber || parcel.trackingNumber === trackingNumber),
      ),
    ]);
  return renderScreen(component, { user: buildStaffUser(), params });
}

async function startScanning() {
  await pressButton('Select');
  await pressButton('Scan to select');
}

test('sends the selected packages to the batch update', async () => {
  const { onNavigate } = await renderPackages();
  await pressButton('Select');
  await pressControl('checkbox', /Running shoes/);
  await pressControl('checkbox', /Kettle/);

  await pressButton('Update 2 packages');

  expect(onNavigate).toHaveBeenCalledWith('BatchUpdate', { packageIds: ['shoes', 'kettle'] });
});

test('leaves a delivered package with the scanned number unselected', async () => {
  const { platform } = await renderPackages();
  await startScanning();

  await scanBarcode(platform, 'TBA2');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Kettle/);
});

test('keeps a box selected when it is scanned again', async () => {
  const { platform } = await renderPackages();
  await startScanning();
  await scanBarcode(platform, 'TBA1');

  await scanBarcode(platform, 'TBA1');

  expect(await screen.findByText('Already selected')).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('reports a scanned number that matches no box', async () => {
  const { platform } = await renderPackages();
  await startScanning();

  await scanBarcode(platform, 'TBA9');

  expect(await screen.findByText('No box on this list has that number')).toBeOnTheScreen();
});

test('combines a chosen filter with the filter of the queue', async () => {
  await renderPackages(StaffPackageListScreen, { title: 'Held', filter: { queue: 'held' } });
  await pressButton('Mode');

  await pressControl('radio', 'Sea');

  await screen.findByText('Kettle');
  expect(apiMock.history.get.at(-1).params).toMatchObject({ queue: 'held', mode: 'sea' });
});
