const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');
const { parseApiUrl } = require('./src/platform/apiUrl');

const APPLICATION_ID = 'com.swallowtailjamaica.app';
const BRAND_COLOR = '#157347';
const BRAND_BACKGROUND = '#0B3524';

const cameraPermission =
  'Swallowtail uses the camera to scan shipping labels and to photograph invoices and packages.';
const photosPermission = 'Swallowtail uses the photos you choose as invoices and attachments.';
const locationWhenInUsePermission =
  'Swallowtail uses your location to pin a delivery address, so our driver can find you.';

// A Bluetooth barcode scanner changes the `navigation` configuration whenever it connects or
// sleeps. By default Android then restarts the activity, which discards the open form.
function withHardwareScanners(expoConfig) {
  return withAndroidManifest(expoConfig, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const changes = new Set(activity.$['android:configChanges'].split('|')).add('navigation');
    activity.$['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
}

const config = {
  name: 'Swallowtail',
  slug: 'swallowtail',
  scheme: 'swallowtail',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // Libraries declare these for features that the app does not use. WRITE_EXTERNAL_STORAGE stays:
    // expo-image-picker needs it to take a photo on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    withHardwareScanners,
  ],
};

// A function, because Expo loads this file once, before it sets NODE_ENV and reads .env. A release
// is bundled with NODE_ENV=production, so a missing or non-HTTPS address fails that build.
module.exports = () => {
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
  }
  return config;
};
