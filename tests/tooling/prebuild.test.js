// Generates both native projects in a copy of the app and reads their text. Nothing is compiled.
const fs = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { XMLParser } = require('fast-xml-parser');
const { providers } = require('../../config/regions.json');
const { version } = require('../../package.json');
const { ROOT, runExpo } = require('../../scripts/lib/expoCli');
const { buildNumberOf } = require('../../scripts/lib/storeIdentity');
const { CLEAN_ENV, scratchFolder } = require('./scriptRunner');

const SEOUL_HOST = 'openapi.seoul.go.kr';
const MAP_KEY = 'placeholder-map-key';
const APP_ID = 'kr.owner.vehiclemap';
const IOS_APP = 'ios/SharedVehicleMap';
const COPIED = 'app.config.js package.json assets config plugins scripts src stand-in'.split(' ');

const folder = scratchFolder();

const read = (file) => fs.readFileSync(path.join(folder, file), 'utf8');
const parseXml = (text) =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(text);
const androidXml = (file) => parseXml(read(`android/app/src/${file}.xml`));
const manifest = () => androidXml('main/AndroidManifest').manifest;
const namesOf = (elements = []) => [elements].flat().map((element) => element['android:name']);
const infoPlist = (name) => plist.parse(read(`${IOS_APP}/${name}.plist`));

/** What the app's native libraries ask for, which Gradle merges into the manifest. */
const libraryPermissions = () =>
  Object.entries(require('../../package-lock.json').packages)
    .filter(([name, { dev }]) => name && !dev)
    .map(([name]) => path.join(ROOT, name, 'android/src/main/AndroidManifest.xml'))
    .filter(fs.existsSync)
    .flatMap((file) => namesOf(parseXml(fs.readFileSync(file)).manifest['uses-permission']));

beforeAll(async () => {
  COPIED.forEach((name) =>
    fs.cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true }),
  );
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  const env = { ...CLEAN_ENV, APP_ID, ANDROID_MAP_KEY: MAP_KEY };
  await runExpo(['prebuild', '--no-install'], { cwd: folder, env, quiet: true });
}, 240000);

describe('Android', () => {
  const networkRules = (sourceSet) =>
    androidXml(`${sourceSet}/res/xml/network_security_config`)['network-security-config'];

  test("a release build allows cleartext for Seoul's host alone", () => {
    const { application } = manifest();
    expect(application['android:networkSecurityConfig']).toBe('@xml/network_security_config');
    expect(application['android:usesCleartextTraffic']).not.toBe('true');
    expect(networkRules('main')).toEqual({
      'base-config': { cleartextTrafficPermitted: 'false' },
      'domain-config': {
        cleartextTrafficPermitted: 'true',
        domain: { '#text': SEOUL_HOST, includeSubdomains: 'false' },
      },
    });
  });

  test.each(['debug', 'debugOptimized'])('a %s build reaches Metro and the stand-in', (name) => {
    expect(networkRules(name)).toEqual({ 'base-config': { cleartextTrafficPermitted: 'true' } });
  });

  test('the app and its libraries ask only for permissions that it uses', () => {
    const own = manifest()['uses-permission'];
    const removed = namesOf(own.filter((entry) => entry['tools:node'] === 'remove'));
    const asked = new Set([...namesOf(own), ...libraryPermissions()]);
    expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('saved positions stay out of backups and transfers', () => {
    expect(manifest().application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const excluded = { exclude: expect.arrayContaining([{ domain: 'database', path: '.' }]) };
    expect(androidXml('main/res/xml/data_extraction_rules')['data-extraction-rules']).toEqual({
      'cloud-backup': excluded,
      'device-transfer': excluded,
    });
  });

  test("<queries> names each built-in operator's package, in its own letter case", () => {
    const packages = providers
      .map(({ androidStoreUrl }) => new URL(androidStoreUrl).searchParams.get('id'))
      .filter(Boolean);
    expect(packages).toContain('socar.Socar');
    expect(namesOf(manifest().queries.package)).toEqual(packages);
  });

  test('the id is the setting, and the version code follows the version', () => {
    const lines = read('android/app/build.gradle').split(/\s*\n\s*/);
    expect(lines).toContain(`applicationId '${APP_ID}'`);
    expect(lines).toContain(`versionName "${version}"`);
    expect(lines).toContain(`versionCode ${buildNumberOf(version)}`);
  });

  test('the optional map key reaches the manifest', () => {
    expect(manifest().application['meta-data']).toContainEqual({
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': MAP_KEY,
    });
  });
});

describe('iOS', () => {
  const plistOf = (configuration) => {
    const project = read(`${IOS_APP}.xcodeproj/project.pbxproj`);
    const uses = project.matchAll(
      /\sINFOPLIST_FILE = "?\w+\/([\w-]+)\.plist[^}]*};\s*name = (\w+)/g,
    );
    return infoPlist([...uses].find(([, , name]) => name === configuration)[1]);
  };

  test("a release build allows cleartext for Seoul's host alone", () => {
    expect(plistOf('Release').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSExceptionDomains: { [SEOUL_HOST]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  test('a debug build reaches Metro and the stand-in, and differs in nothing else', () => {
    expect(plistOf('Debug')).toEqual({
      ...plistOf('Release'),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    });
  });

  test.each(['Release', 'Debug'])('a %s build starts in a scene, as iOS 27 demands', (name) => {
    expect(plistOf(name).UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
    expect(plistOf(name).UILaunchStoryboardName).toBe('SplashScreen');
  });

  test('the app delegate leaves it to the scene to start React Native', () => {
    const delegate = read(`${IOS_APP}/AppDelegate.swift`);
    expect(delegate).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    expect(delegate).not.toContain('startReactNative');
  });

  test('the id is the setting, and the build number follows the version', () => {
    const project = read(`${IOS_APP}.xcodeproj/project.pbxproj`);
    const ids = [...project.matchAll(/PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g)];
    expect(ids.map(([, id]) => id)).toEqual([APP_ID, APP_ID]);
    expect(plistOf('Release')).toMatchObject({
      CFBundleShortVersionString: version,
      CFBundleVersion: String(buildNumberOf(version)),
    });
  });

  test('it declares that it uses only exempt encryption', () => {
    expect(plistOf('Release').ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('the only texts are for location while in use, and the one that Apple demands for motion', () => {
    const info = plistOf('Release');
    expect(
      Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
    expect(info.NSMotionUsageDescription).toContain('does not use');
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  test.each([
    ['LocationWhenInUse', 'en', 'Your location.*is sent to'],
    ['LocationWhenInUse', 'ko', '현재 위치.*전송됩니다'],
    ['Motion', 'en', 'does not use'],
    ['Motion', 'ko', '사용하지 않'],
  ])('the %s text is there in %s', (use, language, words) => {
    expect(read(`${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`NS${use}UsageDescription"? = ".*${words}`),
    );
  });
});
