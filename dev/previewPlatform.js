import { location } from '../src/platform/location';
import { readSetting } from './previewControls';
import { createFakePushService } from './push-fake/fakePushService';
import { BarcodeView } from './web-adapters/BarcodeView';
import { DatePicker } from './web-adapters/DatePicker';
import { downloads } from './web-adapters/downloads';
import { filePicker } from './web-adapters/filePicker';
import { PdfView } from './web-adapters/PdfView';
import { openSettings, useCameraPermission } from './web-adapters/permissions';
import { secureStorage } from './web-adapters/secureStorage';

const apiUrl = readSetting('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;

/** @type {import('../src/platform/types').Platform} */
export const previewPlatform = {
  apiUrl,
  secureStorage,
  pushService: createFakePushService(apiUrl),
  PdfView,
  BarcodeView,
  useCameraPermission,
  DatePicker,
  filePicker,
  downloads,
  location,
  openSettings,
};
