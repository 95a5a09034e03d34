import { BUILT_IN_CONFIG, BUILT_IN_PACKAGES } from '../../src/api/config/builtInConfig';
import { handOffOutlook, handOffSteps, wasCancelled } from '../../src/domain/handOffSteps';

const WITH_SCHEME = ['seoulbike', 'socar', 'gcar'];
const PACKAGES = {
  seoulbike: 'com.dki.spb_android',
  tashu: 'kr.or.newtashu.app',
  eoulling: 'kr.sejongbike.bike',
  gcoo: 'io.gbike.gcooter',
  alpaca: 'com.trianglewide.sbike',
  socar: 'socar.Socar',
  gcar: 'com.greencar',
};

describe.each(BUILT_IN_CONFIG.providers)('$id', (provider) => {
  const { id, deepLinkScheme, iosStoreUrl, androidStoreUrl } = provider;
  const scheme = WITH_SCHEME.includes(id) ? [{ type: 'scheme', target: deepLinkScheme }] : [];
  const byPackage = PACKAGES[id] ? [{ type: 'package', target: PACKAGES[id] }] : [];
  const store = PACKAGES[id] ? 'storePage' : 'storeSearch';

  test.each([
    ['android', [...scheme, ...byPackage], androidStoreUrl],
    ['ios', scheme, iosStoreUrl],
    ['web-ios', [], iosStoreUrl],
    ['web', [], androidStoreUrl],
  ])('on %s tries what opens the app, then the store', (platform, direct, target) => {
    const steps = handOffSteps(provider, platform);
    expect(steps).toEqual([...direct, { type: 'store', target }]);
    expect(handOffOutlook(steps, BUILT_IN_PACKAGES)).toBe(direct.length > 0 ? 'app' : store);
  });
});

test('a package that the build did not name promises only its store page', () => {
  const androidStoreUrl = 'https://play.google.com/store/apps/details?hl=ko&id=kr.example.ride';
  const steps = handOffSteps({ androidStoreUrl }, 'android');
  expect(steps[0]).toEqual({ type: 'package', target: 'kr.example.ride' });
  expect(handOffOutlook(steps, BUILT_IN_PACKAGES)).toBe('storePage');
});

test('a provider with no links reaches nothing', () => {
  expect(handOffOutlook(handOffSteps({}, 'android'), BUILT_IN_PACKAGES)).toBe('nothing');
});

test.each([
  ['scheme', 'ios', 1001, true],
  ['scheme', 'ios', 1000, false],
  ['store', 'ios', 5000, false],
  ['scheme', 'android', 5000, false],
])(
  'a %s step rejected on %s after %i ms is a cancel: %s',
  (type, platform, elapsedMs, cancelled) => {
    expect(wasCancelled({ type }, platform, elapsedMs)).toBe(cancelled);
  },
);
