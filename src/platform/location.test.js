import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location');
jest.useFakeTimers();

beforeEach(() => requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' }));

test('returns the coordinates of the phone', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 18.01, longitude: -76.79 } });

  expect(await location.getCoordinates()).toEqual({ lat: 18.01, lng: -76.79 });
});

test.each([true, false])('a denied permission rejects with canAskAgain %p', async (canAskAgain) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  await expect(location.getCoordinates()).rejects.toMatchObject({
    code: 'permission_denied',
    canAskAgain,
  });
});

test('a position request that never settles times out', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const outcome = location.getCoordinates().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

test('rejects as unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(location.getCoordinates()).rejects.toMatchObject({ code: 'unavailable' });
});
