import type { ExpoConfig } from 'expo/config';
import type { Widget } from 'react-native-android-widget';

import { version } from './package.json';

const APP_ID = 'app.pegline';
const CAMERA_REASON = 'Pegline uses the camera to scan artwork. The pictures stay on this device.';
const MICROPHONE_REASON = 'Pegline uses the microphone to record the story behind a piece.';

// Development builds and releases share all of this, so a generated project can hold no development setting.
const unwantedPermissions = ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];

const androidWidget = (size: 'Small' | 'Medium', cells: number): Widget => ({
  name: `Art${size}`,
  label: `On the line (${size.toLowerCase()})`,
  description: 'A different piece every hour, from your favourites or your newest.',
  previewImage: `./assets/widget-${size.toLowerCase()}.png`,
  minWidth: `${70 * cells - 30}dp`,
  minHeight: '110dp',
  targetCellWidth: cells,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // Android's shortest period. Updates aren't on the hour, so an hourly one could skip a piece.
  updatePeriodMillis: 30 * 60 * 1000,
});

const config: ExpoConfig = {
  name: 'Pegline',
  slug: 'pegline',
  scheme: 'pegline',
  version,
  platforms: ['ios', 'android'],
  // The navigator holds every screen upright but the slideshow.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: '#92634E',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Settings go into the iPhone's own backup, as the library does.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    entitlements: {
      'com.apple.security.application-groups': [`group.${APP_ID}`],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: '#C9A89A',
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: unwantedPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#FAF8F5',
        dark: { backgroundColor: '#1A1614' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pegline imports the photos of artwork that you choose.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'react-native-android-widget',
      {
        fonts: ['./node_modules/@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf'],
        widgets: [androidWidget('Small', 2), androidWidget('Medium', 4)],
      },
    ],
    '@bacons/apple-targets',
    './plugins/without-library-entries.js',
  ],
  experiments: { reactCompiler: true },
};

export default config;
