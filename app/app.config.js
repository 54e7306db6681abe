const englishTexts = require('./src/locales/en/native.json');

const ACCENT_COLOR = '#0d5fa8';
const APPLICATION_ID = 'app.sumbi.dive';
const permissionTexts = englishTexts.ios;

// Paths start at the parent directory, so that a sibling project can reuse this config.
const fontDefinitions = [
  { path: '../node_modules/pretendard/dist/public/static/Pretendard-Regular.otf', weight: 400 },
  { path: '../node_modules/pretendard/dist/public/static/Pretendard-Bold.otf', weight: 700 },
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Sumbi',
  slug: 'sumbi',
  scheme: 'sumbi',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: '../app/assets/icon.png',
  locales: {
    en: '../app/src/locales/en/native.json',
    ko: '../app/src/locales/ko/native.json',
    ja: '../app/src/locales/ja/native.json',
    'zh-Hans': '../app/src/locales/zh/native.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // Expo's template requests it, and the app draws over no other app.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: '../app/assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  web: {
    output: 'single',
    favicon: '../app/assets/favicon.png',
    themeColor: ACCENT_COLOR,
  },
  extra: { hasAndroidMapKey: Boolean(process.env.ANDROID_MAPS_API_KEY) },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' } }],
    [
      'expo-splash-screen',
      {
        image: '../app/assets/adaptive-icon.png',
        imageWidth: 220,
        backgroundColor: ACCENT_COLOR,
        dark: { backgroundColor: '#08121b' },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: fontDefinitions.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Pretendard', fontDefinitions }] },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko', 'ja', 'zh-Hans'] }],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
      },
    ],
    ['expo-image-picker', { photosPermission: permissionTexts.NSPhotoLibraryUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, so the App Store rejects a build without this text.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    'expo-sqlite',
    'expo-video',
  ],
};
