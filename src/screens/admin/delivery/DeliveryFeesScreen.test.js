import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { DeliveryFeesScreen } from './DeliveryFeesScreen';

async function renderFees() {
  const fees = [
    { parish: 'Kingston', feeJmd: 700 },
    { parish: 'St. Andrew', feeJmd: 800 },
  ];
  apiMock.onAny('/delivery-fees').reply(200, buildPage(fees));
  await renderScreen(DeliveryFeesScreen, { user: buildStaffUser({ role: 'admin' }) });
  await screen.findByLabelText('St. Andrew');
}

test.each([
  ['J$1,250', 1250],
  ['0', 0],
  ['', null],
])('saves %j as the fee %j of that parish alone', async (text, feeJmd) => {
  await renderFees();
  fillFields({ 'St. Andrew': text });

  await pressButton('Save fees');

  expect(getRequestBodies('put', '/delivery-fees')).toEqual([
    { items: [{ parish: 'St. Andrew', feeJmd }] },
  ]);
});

test('refuses a fee with cents', async () => {
  await renderFees();
  fillFields({ Kingston: '700.50' });

  await pressButton('Save fees');

  expect(await screen.findByText('Enter whole dollars.')).toBeOnTheScreen();
  expect(getRequestBodies('put', '/delivery-fees')).toEqual([]);
});
