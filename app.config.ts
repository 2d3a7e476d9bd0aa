import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'app.pagelark';
const BRAND_COLOR = '#4F46E5';
const ASYNC_STORAGE_SIZE_MB = 200;

/** Expo's CLI sets NODE_ENV to production when it bundles for a release. */
function checkReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/]+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL "${apiUrl}" is not an https origin such as https://api.example.org`);
  }
}

/** Android's default of 6 MB holds only a few thousand records. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Pagelark',
  slug: 'pagelark',
  scheme: 'pagelark',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      // Otherwise a restored phone has the files and an empty library.
      RCTAsyncStorageExcludeFromBackup: false,
      ITSAppUsesNonExemptEncryption: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
      ],
      // "Open with" then delivers a copy, which needs no security-scoped URL.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundImage: './assets/icon-background.png',
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
    },
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: { scheme: 'content', mimeType: 'application/pdf' } },
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
    ],
  },
  plugins: [
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1, supportsFileWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain', 'application/pdf'] },
      },
    ],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
  ],
};

// A function, because the CLI loads this module once, before it sets NODE_ENV.
export default function createConfig(): ExpoConfig {
  checkReleaseApiUrl();
  return withAsyncStorageSize(structuredClone(config));
}
