import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test('reads a stored item', async () => {
  await secureStorage.setItem('session', 'token');

  expect(await secureStorage.getItem('session')).toBe('token');
});

test('reads null after an item is removed', async () => {
  await secureStorage.setItem('session', 'token');

  await secureStorage.removeItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('stores items for this device only', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
