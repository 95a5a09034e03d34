const { version } = require('./package.json');
const { loadEnvFile, readSettings } = require('./scripts/lib/settings');

const APP_ID = 'app.sharedvehiclemap';
const LAUNCH_GROUND = '#0F0F1A';

const NAMES = { en: 'Shared Vehicle Map', ko: '공유 모빌리티 지도' };
const LOCATION_PROMPTS = {
  en: 'Your location is used on this device to show the bikes, scooters and cars near you.',
  ko: '주변의 자전거, 킥보드, 차량을 보여 드리기 위해 기기 안에서만 현재 위치를 사용합니다.',
};

const nativeTexts = (language) => ({
  ios: {
    CFBundleDisplayName: NAMES[language],
    NSLocationWhenInUseUsageDescription: LOCATION_PROMPTS[language],
  },
  android: { app_name: NAMES[language] },
});

module.exports = () => {
  loadEnvFile();
  return {
    name: NAMES.en,
    slug: 'shared-vehicle-map',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: nativeTexts('en'), ko: nativeTexts('ko') },
    ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: LAUNCH_GROUND },
      // The last searched position is stored, and should not leave the phone.
      allowBackup: false,
      // Expo's template and libraries ask for these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_WIFI_STATE',
      ],
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PROMPTS.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      // The language is read at launch, so Android should restart the app when it changes.
      [
        'expo-localization',
        { supportedLocales: ['ko', 'en'], allowDynamicLocaleChangesAndroid: false },
      ],
      [
        'expo-splash-screen',
        { image: './assets/logo.png', imageWidth: 200, backgroundColor: LAUNCH_GROUND },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAP_KEY?.trim() }],
      './plugins/withOperatorQueries',
      './plugins/withSeoulCleartext',
      './plugins/withoutAndroidBackup',
    ],
    extra: { settings: readSettings() },
  };
};
