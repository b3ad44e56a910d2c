import type { ExpoConfig } from 'expo/config';
import firebase from './firebase.js';
import brand from './src/theme/brand.json';

const id = process.env.APP_ID ?? 'com.example.corporatecar';
const cameraPermission = 'Photograph damage, receipts and documents.';

const crashlytics: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Corporate Car',
  slug: 'corporate-car',
  scheme: 'corporatecar',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  experiments: { baseUrl: '/app' },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: brand.fill },
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    googleServicesFile: firebase.ios,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: id,
    allowBackup: false,
    googleServicesFile: firebase.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: brand.fill },
    blockedPermissions: [
      ...['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
        (name) => `android.permission.${name}`,
      ),
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: brand.fill }],
    [
      'expo-camera',
      { cameraPermission, microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      { cameraPermission, photosPermission: 'Attach photos that you choose.', microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Add your position to a report.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: brand.fill }],
    'expo-background-task',
    ...(firebase.android || firebase.ios ? crashlytics : []),
  ],
};

export default config;
