import type { ExpoConfig } from 'expo/config';
import en from './locales/system/en.json';
import { version } from './package.json';

const APP_ID = 'app.jeongnang';
const PAPER = { light: '#F7F5F0', dark: '#0F191D' };
const FONTS = [
  { path: './node_modules/pretendard/dist/public/static/Pretendard-Regular.otf', weight: 400 },
  { path: './node_modules/pretendard/dist/public/static/Pretendard-SemiBold.otf', weight: 600 },
];
const reasons = en.ios;

const config: ExpoConfig = {
  name: 'Jeongnang',
  slug: 'jeongnang',
  scheme: 'jeongnang',
  version,
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: { en: './locales/system/en.json', ko: './locales/system/ko.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: '#0A6470' },
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: PAPER.light,
        dark: { backgroundColor: PAPER.dark },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Pretendard', fontDefinitions: FONTS }] },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        microphonePermission: reasons.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-audio', { microphonePermission: reasons.NSMicrophoneUsageDescription, enableBackgroundPlayback: true }],
    ['expo-sensors', { motionPermission: reasons.NSMotionUsageDescription }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: reasons.NSMicrophoneUsageDescription,
        speechRecognitionPermission: reasons.NSSpeechRecognitionUsageDescription,
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    '@rnmapbox/maps',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
