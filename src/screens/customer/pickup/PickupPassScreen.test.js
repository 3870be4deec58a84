import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { apiMock } from '../../../testing/apiMock';
import { buildBranch } from '../../../testing/builders/branch';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { renderScreen } from '../../../testing/renderScreen';
import { PickupPassScreen } from './PickupPassScreen';

test('groups the ready packages by branch', async () => {
  const branch = buildBranch({ id: 'branch-2', name: 'Mandeville' });
  const packages = [
    buildPackage(),
    buildPackage({ id: 'package-2', branchId: branch.id, branch }),
    buildPackage({ id: 'package-3' }),
  ];
  apiMock.onGet('/packages').reply(200, buildPage(packages));

  await renderScreen(PickupPassScreen);

  expect(await screen.findByText(/Ready at Half Way Tree/)).toBeOnTheScreen();
  expect(screen.getByText(/Ready at Mandeville/)).toBeOnTheScreen();
});

test('encodes the account number even when the packages do not load', async () => {
  apiMock.onGet('/packages').reply(429, { code: 'rate_limited', message: 'Too many requests.' });

  await renderScreen(PickupPassScreen);

  await screen.findByText('Too many requests.');
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('SJ104233');
});
