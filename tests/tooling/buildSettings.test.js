const fs = require('node:fs');
const path = require('node:path');
const { ROOT } = require('../../scripts/lib/expoCli');
const { sampleEnv } = require('../../scripts/lib/sampleSite');
const { buildNumberOf, readAppId } = require('../../scripts/lib/storeIdentity');

afterEach(() => jest.restoreAllMocks());

describe('the app id', () => {
  test.each([
    [undefined, 'app.sharedvehiclemap'],
    [' ', 'app.sharedvehiclemap'],
    [' kr.co.Owner.map2 ', 'kr.co.Owner.map2'],
    ['com.examples.newmap', 'com.examples.newmap'],
  ])('set to %j is %s', (APP_ID, id) => {
    expect(readAppId({ APP_ID })).toBe(id);
  });

  test.each([
    ['vehiclemap', 'two or more parts'],
    ['kr..map', 'two or more parts'],
    ['kr.owner.vehicle-map', 'letters and digits'],
    ['kr.owner.vehicle_map', 'letters and digits'],
    ['kr.owner.지도', 'letters and digits'],
    ['kr.2wheels.map', 'starting with a letter'],
    ['kr.public.bikes', '"public"'],
    ['com.example.map', 'Google Play refuses'],
  ])('%s is refused, with the reason', (APP_ID, reason) => {
    expect(() => readAppId({ APP_ID })).toThrow(new RegExp(`^APP_ID .*${reason}`));
  });
});

describe('the build number', () => {
  test('rises with the version, and stays within what Google Play takes', () => {
    const versions = ['0.0.1', '1.0.999', '1.1.0', '1.10.0', '1.999.999', '2.0.0', '2099.999.999'];
    expect(versions.map(buildNumberOf)).toEqual([
      1, 1000999, 1001000, 1010000, 1999999, 2000000, 2099999999,
    ]);
  });

  test.each(['1.1.0-beta.1', '1.1.0+7', '1.1', '1.0.1000', '1.1000.0', '2100.0.0', '0.0.0'])(
    'is refused for %s',
    (version) => {
      expect(() => buildNumberOf(version)).toThrow(`package.json, "${version}", gives no build`);
    },
  );
});

test("a sample build takes none of the owner's settings", () => {
  const example = fs.readFileSync(path.join(ROOT, '.env.example'), 'utf8');
  const settings = [...example.matchAll(/^# ([A-Z_]+)=/gm)].map(([, name]) => [name, 'own']);
  jest.replaceProperty(process, 'env', Object.fromEntries(settings));
  expect(process.env).toMatchObject({ APP_ID: 'own', PRIVACY_POLICY_URL: 'own' });
  expect(sampleEnv()).toEqual({ PORT: 'own', STAND_IN_URL: '/stand-in' });
});
