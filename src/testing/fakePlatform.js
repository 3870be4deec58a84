/**
 * @param {Partial<import('../platform/types').Platform>} [overrides]
 * @returns {import('../platform/types').Platform} Storage is in memory; the rest are Jest mocks.
 */
export function createFakePlatform(overrides) {
  const secureItems = new Map();
  return {
    apiUrl: 'https://api.example.com',
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    pushService: {
      getPermissionStatus: jest.fn(async () => 'granted'),
      register: jest.fn(async () => 'push-token'),
      onReceive: jest.fn(() => () => {}),
      onOpen: jest.fn(() => () => {}),
      showNotification: jest.fn(async () => {}),
      dismissNotifications: jest.fn(async () => {}),
    },
    PdfView: jest.fn(() => null),
    BarcodeView: jest.fn(() => null),
    DatePicker: jest.fn(() => null),
    useCameraPermission: jest.fn().mockReturnValue({
      status: 'granted',
      canAskAgain: true,
      requestPermission: jest.fn(),
    }),
    filePicker: {
      takePhoto: jest.fn(async () => null),
      pickPhoto: jest.fn(async () => null),
      pickPdf: jest.fn(async () => null),
    },
    downloads: {
      downloadFile: jest.fn(async ({ fileName }) => `file:///downloads/${fileName}`),
      saveFile: jest.fn(async () => true),
      shareFile: jest.fn(async () => {}),
      clearDownloads: jest.fn(async () => {}),
    },
    location: { getCoordinates: jest.fn(async () => ({ lat: 18.0179, lng: -76.8099 })) },
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
