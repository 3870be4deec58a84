import { secureStorage } from './web-adapters/secureStorage';

export const previewPlatform = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  secureStorage,
  pushService: {
    getPermissionStatus: async () => 'granted',
    register: async () => null,
    onReceive: () => () => {},
    onOpen: () => () => {},
    showNotification: async () => {},
  },
};
