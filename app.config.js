const { version } = require('./package.json');
const { loadEnvFile, readSettings } = require('./scripts/lib/settings');
const { buildNumberOf, readAppId } = require('./scripts/lib/storeIdentity');

const LAUNCH_GROUND = '#0F0F1A';

const NAMES = { en: 'Shared Vehicle Map', ko: '공유 모빌리티 지도' };
const LOCATION_PROMPTS = {
  en: 'Your location is used to show the bikes, scooters and cars near you. To load them and the map, the area around you is sent to the public data and map services.',
  ko: '주변의 자전거, 킥보드, 차량을 보여 드리기 위해 현재 위치를 사용합니다. 이 정보와 지도를 불러올 때 주변 지역의 범위가 공공데이터 및 지도 서비스에 전송됩니다.',
};

// expo-location links Apple's motion framework, and the App Store refuses an upload with no text.
const MOTION_PROMPTS = {
  en: 'This app does not use your motion or fitness data, and never asks for it.',
  ko: '이 앱은 동작 및 피트니스 데이터를 사용하지 않으며, 접근 권한도 요청하지 않습니다.',
};

const nativeTexts = (language) => ({
  ios: {
    CFBundleDisplayName: NAMES[language],
    NSLocationWhenInUseUsageDescription: LOCATION_PROMPTS[language],
    NSMotionUsageDescription: MOTION_PROMPTS[language],
  },
  android: { app_name: NAMES[language] },
});

module.exports = () => {
  loadEnvFile();
  const appId = readAppId();
  const buildNumber = buildNumberOf(version);
  return {
    name: NAMES.en,
    slug: 'shared-vehicle-map',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: nativeTexts('en'), ko: nativeTexts('ko') },
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      // The only encryption is the system's https.
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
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
      // Built with Xcode 27, an app that has no scene manifest is stopped at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PROMPTS.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: MOTION_PROMPTS.en,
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
    experiments: { reactCompiler: true },
    extra: { settings: readSettings() },
  };
};
