import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.constructionprogress';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

const PERMISSION_REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your position shows that progress and photos were recorded at the site. It is read only while you capture.',
    NSCameraUsageDescription: 'The camera takes the photos that go with the progress you record.',
    NSPhotoLibraryUsageDescription: 'You can attach photos that you choose to the progress you record.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Tu ubicación acredita que el avance y las fotos se registraron en la obra. Solo se lee mientras capturas.',
    NSCameraUsageDescription: 'La cámara toma las fotos que acompañan al avance que registras.',
    NSPhotoLibraryUsageDescription: 'Puedes adjuntar al avance las fotos que tú elijas.',
  },
};
const reasons = PERMISSION_REASONS.en;

/** Libraries and the project template declare these. The system's photo picker needs no storage permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const BACKDROP = '#EAECF8';

const config: ExpoConfig = {
  name: 'Construction Progress',
  slug: 'construction-progress',
  version: '1.0.0',
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_REASONS.en }, es: { ios: PERMISSION_REASONS.es } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // A restored backup would bring drafts to another phone without their sign-in.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKDROP },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: reasons.NSPhotoLibraryUsageDescription,
        cameraPermission: reasons.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: BACKDROP }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    'expo-sqlite',
  ],
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { serverUrl: process.env.SERVER_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};

export default config;
