import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.tillside.app';
const BRAND_COLOR = '#2563EB';
const DARK_BACKGROUND_COLOR = '#0B1220';

// The name must equal WIDGET_NAME in src/services/widget/homeWidget.ts.
const WIDGET = { name: 'SalesWidget', description: 'Total sales today, and unpaid orders.' };
const WIDGET_LABEL = 'Sales today';

const config: ExpoConfig = {
  name: 'Tillside',
  slug: 'tillside',
  scheme: 'tillside',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // A backup would copy the cached store data and the offline queue to another device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The text is English, so a phone in a right-to-left language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tillside uses the camera to take photos that you send to customers.',
        photosPermission: 'Tillside opens your library so you can send photos to customers.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    'expo-background-task',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          { ...WIDGET, displayName: WIDGET_LABEL, ios: { supportedFamilies: ['systemSmall'] } },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            label: WIDGET_LABEL,
            previewImage: './assets/widget-preview.png',
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal',
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: BRAND_COLOR, dark: '#93C5FD' } } } },
    ],
  ],
};

export default config;
