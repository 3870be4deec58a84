import { Linking } from 'react-native';
import { parseApiUrl } from './apiUrl';
import { BarcodeView } from './BarcodeView';
import { DatePicker } from './DatePicker';
import { downloads } from './downloads';
import { filePicker } from './filePicker';
import { location } from './location';
import { PdfView } from './PdfView';
import { createPushService } from './pushService';
import { secureStorage } from './secureStorage';
import { useCameraPermission } from './useCameraPermission';

/** @type {import('./types').Platform} */
export const nativePlatform = {
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
  secureStorage,
  pushService: createPushService(secureStorage),
  PdfView,
  BarcodeView,
  useCameraPermission,
  DatePicker,
  filePicker,
  downloads,
  location,
  openSettings: () => Linking.openSettings(),
};
