import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildCustomer } from '../../../testing/builders/customer';
import { buildPackage } from '../../../testing/builders/package';
import { buildPickedFile } from '../../../testing/builders/pickedFile';
import { buildStaffUser } from '../../../testing/builders/user';
import { createDeferred } from '../../../testing/createDeferred';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { scanBarcode } from '../../../testing/scanBarcode';
import { ReceiveScreen } from './ReceiveScreen';

// The debounce timer would otherwise fire at an arbitrary point of a test.
jest.mock('use-debounce', () => ({ useDebounce: (value) => [value] }));

const TRACKING_NUMBER = '1Z999AA10123456784';
const customer = buildCustomer();
const parcel = buildPackage({ customer });

async function renderScannedBox(matches) {
  apiMock.onGet('/packages/receipt-lookup').reply(({ params }) => [
    200,
    {
      customer: params.accountNumber === customer.accountNumber ? customer : null,
      preAlerts: [],
      receivedPackages: [],
      ...matches,
    },
  ]);
  apiMock
    .onPost('/packages/receive')
    .reply(() => [201, { ...parcel, id: `package-${getReceipts().length}` }]);
  const { platform } = await renderScreen(ReceiveScreen, { user: buildStaffUser() });
  await scanBarcode(platform, TRACKING_NUMBER);
  return platform;
}

const getReceipts = () => getRequestBodies('post', '/packages/receive');
const pressReceive = () => pressButton('Receive and scan next');

test('names the owner of the account number', async () => {
  await renderScannedBox();

  fillFields({ 'Account number': 'SJ104233' });

  expect(await screen.findByText('Keisha Brown')).toBeOnTheScreen();
});

test('says that an unknown account goes to Unmatched', async () => {
  await renderScannedBox();

  fillFields({ 'Account number': '999999' });

  expect(await screen.findByText(/will go to Unmatched/)).toBeOnTheScreen();
});

test('says that an unknown account goes to the owner of the only pre-alert', async () => {
  await renderScannedBox({ preAlerts: [parcel] });

  fillFields({ 'Account number': '999999' });

  expect(await screen.findByText(/will go to Keisha Brown/)).toBeOnTheScreen();
});

test('offers the account of a pre-alert without filling it in', async () => {
  await renderScannedBox({ preAlerts: [parcel] });

  expect(await screen.findByText('Use SJ104233')).toBeOnTheScreen();
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('');
});

test('keeps a half-entered box when another barcode is scanned', async () => {
  const platform = await renderScannedBox();
  fillFields({ Weight: '3.2' });

  await scanBarcode(platform, '42033166');

  expect(screen.getByText('Another barcode was scanned')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue(TRACKING_NUMBER);
});

test('uses the other barcode on request', async () => {
  const platform = await renderScannedBox();
  await scanBarcode(platform, 'TBA300987654321');

  await pressButton('Use this number');

  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('TBA300987654321');
});

test('scans past a box that was already received', async () => {
  const platform = await renderScannedBox({ receivedPackages: [parcel] });
  await screen.findByText('Already received');

  await scanBarcode(platform, 'TBA300987654321');

  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('TBA300987654321');
});

test('refuses a weight to which a hardware scanner appended a barcode', async () => {
  await renderScannedBox();
  fillFields({ Weight: '3.2986578788855' });

  await pressReceive();

  expect(await screen.findByText(/looks like a barcode/)).toBeOnTheScreen();
  expect(getReceipts()).toEqual([]);
});

test('requires the size of sea freight', async () => {
  await renderScannedBox();
  await pressButton(/Origin and mode/);
  await pressControl('radio', 'Florida sea');
  fillFields({ Weight: '80' });

  await pressReceive();

  expect(await screen.findByText(/Sea freight needs/)).toBeOnTheScreen();
});

test('keeps only the origin and mode for the next box', async () => {
  const platform = await renderScannedBox();
  await pressButton(/Origin and mode/);
  await pressControl('radio', 'China air');
  fillFields({ 'Account number': 'SJ104233', Weight: '3', Length: '13', Width: '9', Height: '5' });
  await pressReceive();

  await scanBarcode(platform, 'SF1402837465019');
  fillFields({ Weight: '1,5' });
  await pressReceive();

  expect(getReceipts()[1]).toEqual({
    trackingNumber: 'SF1402837465019',
    accountNumber: '',
    weightLb: 1.5,
    origin: 'CN',
    mode: 'air',
  });
});

test('does not receive a box while its photo is being encoded', async () => {
  const platform = await renderScannedBox();
  platform.filePicker.takePhoto.mockReturnValue(createDeferred().promise);
  fillFields({ Weight: '3.2' });
  await pressButton('Take photo');

  await act(async () => fireEvent(screen.getByLabelText('Weight'), 'submitEditing'));

  expect(getReceipts()).toEqual([]);
});

test('lists the package with a retry when its photo fails to upload', async () => {
  apiMock.onPost('/packages/package-1/photo').reply(500);
  const platform = await renderScannedBox();
  platform.filePicker.takePhoto.mockResolvedValue(buildPickedFile());
  fillFields({ Weight: '3.2' });
  await pressButton('Take photo');

  await pressReceive();

  expect(await screen.findByText('Photo not sent. Try again')).toBeOnTheScreen();
  expect(screen.getByText('Keisha Brown · 3.2 lb')).toBeOnTheScreen();
});
