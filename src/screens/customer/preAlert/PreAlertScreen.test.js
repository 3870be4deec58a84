import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildPickedFile } from '../../../testing/builders/pickedFile';
import { createDeferred } from '../../../testing/createDeferred';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { PreAlertScreen } from './PreAlertScreen';

const preAlert = buildPackage({ status: 'prealerted', invoiceStatus: 'missing', receivedAt: null });
const { trackingNumber } = preAlert;

async function renderCompletedForm() {
  const result = await renderScreen(PreAlertScreen, { params: { trackingNumber } });
  fillFields({ Store: 'Taobao', Description: 'Phone cases', Value: '$1,250.50' });
  return result;
}

test('saves a pre-alert and opens its package', async () => {
  apiMock.onPost('/pre-alerts').reply(201, preAlert);
  const { onNavigate } = await renderCompletedForm();
  await pressControl('radio', 'China');

  await pressButton('Save pre-alert');

  expect(getRequestBodies('post', '/pre-alerts')).toEqual([
    {
      trackingNumber,
      store: 'Taobao',
      description: 'Phone cases',
      declaredValueUsd: 1250.5,
      origin: 'CN',
      mode: 'air',
    },
  ]);
  expect(onNavigate).toHaveBeenCalledWith('PackageDetail', { packageId: preAlert.id });
});

test('shows a message beside each blank field', async () => {
  await renderScreen(PreAlertScreen);

  await pressButton('Save pre-alert');

  expect(screen.getAllByRole('alert')).toHaveLength(4);
});

test('keeps the pre-alert when only the upload fails', async () => {
  apiMock.onPost('/pre-alerts').reply(201, preAlert);
  apiMock.onPost('/packages/package-1/invoice').reply(500);
  const { platform, onNavigate } = await renderCompletedForm();
  platform.filePicker.pickPdf.mockResolvedValue(buildPickedFile());
  await pressButton(/Attach invoice/);
  await pressButton('Choose a PDF');

  await pressButton('Save pre-alert');

  expect(await screen.findByText('Pre-alert saved, but not the invoice')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('PackageDetail', { packageId: preAlert.id });
});

test('cannot be saved while its invoice is being prepared', async () => {
  const { platform } = await renderCompletedForm();
  platform.filePicker.pickPdf.mockReturnValue(createDeferred().promise);
  await pressButton(/Attach invoice/);

  await pressButton('Choose a PDF');

  await screen.findByText('Preparing your file…');
  expect(screen.getByRole('button', { name: 'Save pre-alert' })).toBeDisabled();
});

test('links a duplicate to the first pre-alert', async () => {
  const details = { packageId: 'package-7' };
  apiMock
    .onPost('/pre-alerts')
    .reply(409, { code: 'duplicate_pre_alert', message: 'Already added.', details });
  const { onNavigate } = await renderCompletedForm();
  await pressButton('Save pre-alert');

  await pressButton('Open the existing pre-alert');

  expect(onNavigate).toHaveBeenCalledWith('PackageDetail', details);
});

test('opens the received package that an edited pre-alert merged into', async () => {
  apiMock.onGet('/packages/package-1').reply(200, preAlert);
  apiMock.onPut('/pre-alerts/package-1').reply(200, buildPackage({ id: 'package-7' }));
  const { onNavigate } = await renderScreen(PreAlertScreen, { params: { packageId: preAlert.id } });
  await screen.findByDisplayValue(trackingNumber);
  fillFields({ 'Tracking number': 'TBA123456789012' });

  await pressButton('Save pre-alert');

  expect(onNavigate).toHaveBeenCalledWith('PackageDetail', { packageId: 'package-7' });
});
