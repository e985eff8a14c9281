import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#191919';
const ACCENT_COLOR = '#EB5F1C';
const WEB_BASE_PATH = '/app';

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Tilik uses the camera to photograph damage and work in progress.',
    NSMicrophoneUsageDescription: 'Tilik records sound with the videos that you take on site.',
    NSPhotoLibraryUsageDescription: 'Tilik attaches the photos and videos that you choose.',
    NSLocationWhenInUseUsageDescription:
      'Tilik uses your location to show nearby projects and to place your report on the map.',
  },
  id: {
    NSCameraUsageDescription:
      'Tilik menggunakan kamera untuk memotret kerusakan dan progres pekerjaan.',
    NSMicrophoneUsageDescription: 'Tilik merekam suara pada video yang Anda ambil di lapangan.',
    NSPhotoLibraryUsageDescription: 'Tilik melampirkan foto dan video yang Anda pilih.',
    NSLocationWhenInUseUsageDescription:
      'Tilik menggunakan lokasi Anda untuk menampilkan proyek terdekat dan menandai aduan di peta.',
  },
};

const { env } = process;
const appId = env.TILIK_APP_ID ?? 'id.tilik.app';
const apiUrl = URL.parse(env.EXPO_PUBLIC_API_URL ?? '');
/** Only an HTTPS host can be verified as the app's own. */
const linkHost = apiUrl?.protocol === 'https:' ? apiUrl.hostname : undefined;

const isReleaseBuild =
  env.TILIK_RELEASE_BUILD === '1' || (env.EAS_BUILD_PROFILE ?? 'development') !== 'development';
if (isReleaseBuild && !linkHost) {
  throw new Error(
    `A release build needs an https:// address in EXPO_PUBLIC_API_URL, got "${env.EXPO_PUBLIC_API_URL ?? ''}"`,
  );
}

const config: ExpoConfig = {
  name: 'Tilik',
  slug: 'tilik',
  description: 'Pantau proyek pekerjaan umum dan sampaikan aduan infrastruktur.',
  scheme: 'tilik',
  version: '1.0.0',
  orientation: 'portrait',
  icon: './assets/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: permissionTexts.en }, id: { ios: permissionTexts.id } },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    // A backup would copy unsent reports and cached staff data off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // The system camera app records a video's sound, and nothing draws over other apps.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: `${WEB_BASE_PATH}/projects/` }],
          },
        ]
      : [],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'id',
    favicon: './assets/favicon.png',
    themeColor: BACKGROUND_COLOR,
  },
  experiments: { baseUrl: WEB_BASE_PATH },
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
  plugins: [
    '@react-native-community/datetimepicker',
    '@sentry/react-native/expo',
    ['expo-dev-client', { addGeneratedScheme: !isReleaseBuild }],
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: permissionTexts.en.NSMicrophoneUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
      },
    ],
    ['expo-localization', { supportedLocales: ['id', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    'expo-video',
    'expo-web-browser',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
};

export default config;
