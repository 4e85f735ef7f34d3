const APP_ID = 'app.kettletime';

// Node can't load domain/palette.ts or domain/sounds.ts here; scripts/check-native.ts compares them.
const ACCENT = '#2563EB';
const PAGE = { light: '#F9FAFB', dark: '#111827' };
const SOUNDS = ['kettle', 'pips', 'bell', 'marimba', 'teaspoon', 'klaxon'];

const iosWidgets = [
  {
    name: 'HomeWidget',
    displayName: 'Next break',
    description: 'Counts down to your next break.',
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
  },
  {
    name: 'LockWidget',
    displayName: 'Next break',
    description: 'Your next break, without unlocking.',
    ios: {
      supportedFamilies: [
        'accessoryCircular',
        'accessoryRectangular',
        'accessoryInline',
      ],
    },
  },
];

const androidWidget = {
  name: 'ShiftWidget',
  label: 'Shift and breaks',
  description: 'The date, hours and break times of your shift.',
  minWidth: '180dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * 60 * 1000,
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Kettletime',
  slug: 'kettletime',
  scheme: 'kettletime',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    // With sync off, the phone's backup is the only other copy of the shifts.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: require('./plugins/unusedAndroidPermissions'),
  },
  plugins: [
    './plugins/withOnlyUsedPermissions',
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ACCENT,
        sounds: SOUNDS.map((id) => `./assets/sounds/${id}.wav`),
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    'expo-background-task',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PAGE.light,
        dark: {
          image: './assets/images/splash-icon.png',
          backgroundColor: PAGE.dark,
        },
      },
    ],
    // expo-document-picker stays unlisted: its plugin can erase an iCloud entitlement.
    [
      'react-native-cloud-storage',
      {
        iCloudContainerIdentifier: `iCloud.${APP_ID}`,
        enableKeyValueStorage: true,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: iosWidgets,
      },
    ],
    ['react-native-android-widget', { widgets: [androidWidget] }],
  ],
};
