import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState } from 'react-native';
import { useCameraPermission } from './useCameraPermission';

jest.mock('expo-camera', () => {
  const getMethod = jest.fn(async () => ({ status: 'denied', canAskAgain: false }));
  const requestMethod = async () => ({ status: 'granted', canAskAgain: true });
  return {
    Camera: { getCameraPermissionsAsync: getMethod },
    useCameraPermissions: require('expo').createPermissionHook({ getMethod, requestMethod }),
  };
});

async function renderPermission() {
  const { result } = renderHook(useCameraPermission);
  await waitFor(() => expect(result.current.status).not.toBeNull());
  return result;
}

test('reports a permission that only the system settings can grant', async () => {
  const permission = await renderPermission();

  expect(permission.current).toMatchObject({ status: 'denied', canAskAgain: false });
});

test('reports the answer to a request', async () => {
  const permission = await renderPermission();

  await act(() => permission.current.requestPermission());

  expect(permission.current.status).toBe('granted');
});

test('refreshes on return from the system settings', async () => {
  const permission = await renderPermission();
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });

  await act(async () => changeAppState('active'));

  expect(permission.current.status).toBe('granted');
});
