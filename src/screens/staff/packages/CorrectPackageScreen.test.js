import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { CorrectPackageScreen } from './CorrectPackageScreen';

const CORRECTIONS_PATH = '/packages/package-1/corrections';

async function renderCorrection(overrides) {
  apiMock.onGet('/packages/package-1').reply(200, buildPackage(overrides));
  await renderScreen(CorrectPackageScreen, {
    user: buildStaffUser(),
    params: { packageId: 'package-1' },
  });
  await screen.findByLabelText('Weight');
}

test('sends only the changed fields', async () => {
  apiMock.onPost(CORRECTIONS_PATH).reply(200, buildPackage());
  await renderCorrection();
  fillFields({ Weight: '4,5' });

  await pressButton('Save correction');

  expect(getRequestBodies('post', CORRECTIONS_PATH)).toEqual([{ weightLb: 4.5 }]);
});

test('shows a refused tracking number beside its field', async () => {
  const message = 'Another package was already received under this number.';
  apiMock
    .onPost(CORRECTIONS_PATH)
    .reply(422, { code: 'invalid', message, fields: { trackingNumber: message } });
  await renderCorrection();
  fillFields({ 'Tracking number': 'TBA300987654321' });

  await pressButton('Save correction');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('TBA300987654321');
});

test('refuses to remove a recorded size', async () => {
  await renderCorrection({ lengthIn: 12, widthIn: 12, heightIn: 12, cubicFt: 1 });
  fillFields({ Length: '', Width: '', Height: '' });

  await pressButton('Save correction');

  expect(await screen.findByText(/changed, but not removed/)).toBeOnTheScreen();
});
