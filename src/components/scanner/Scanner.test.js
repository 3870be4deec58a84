import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakePlatform } from '../../testing/fakePlatform';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { Scanner } from './Scanner';

async function renderScanner(permission) {
  const platform = createFakePlatform();
  if (permission) platform.useCameraPermission.mockReturnValue(permission);
  return renderScreen(() => <Scanner onScan={jest.fn()} />, { platform });
}

const queryCamera = (platform) => screen.UNSAFE_queryByType(platform.BarcodeView);

async function changeAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}

afterEach(() => {
  AppState.currentState = 'active';
});

test('requests the camera permission on a tap', async () => {
  const requestPermission = jest.fn();
  await renderScanner({ status: 'undetermined', canAskAgain: true, requestPermission });

  await pressButton('Allow camera');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('opens the settings when the permission is blocked', async () => {
  const { platform } = await renderScanner({ status: 'denied', canAskAgain: false });

  await pressButton('Open settings');

  expect(platform.openSettings).toHaveBeenCalled();
});

test('turns the torch on', async () => {
  const { platform } = await renderScanner();

  await pressButton('Turn torch on');

  expect(queryCamera(platform).props.isTorchOn).toBe(true);
});

test('releases the camera while it is paused', async () => {
  const { platform } = await renderScreen(() => <Scanner isPaused onScan={jest.fn()} />);

  expect(queryCamera(platform)).toBeNull();
});

test('releases the camera in the background', async () => {
  const { platform } = await renderScanner();

  await changeAppState('background');

  expect(queryCamera(platform)).toBeNull();
});
