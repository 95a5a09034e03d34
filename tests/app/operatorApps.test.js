import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { providers, regions } from '../../config/regions.json';
import { bikeRow, emptyDataset, garageRow, seoulRow } from '../../stand-in/rows';
import { CANCEL_MS } from '../support/nativeDoubles';
import { SECOND } from '../support/clocks';
import { phone } from '../support/phone';
import { CITY_HALL, northOf, scooter } from '../support/places';
import {
  launchAt,
  leaveAndReturn,
  see,
  seeText,
  tap,
  tapText,
  wait,
  withServices,
} from '../support/wholeApp';

const onAndroid = Platform.OS === 'android';

// What opens each installed app directly. The others have no known link on the platform.
const SCHEMES = { seoulbike: 'bikeseoul://action', socar: 'socar-v2://', gcar: 'greencar://' };
const PACKAGES = {
  seoulbike: 'com.dki.spb_android',
  socar: 'socar.Socar',
  gcar: 'com.greencar',
  tashu: 'kr.or.newtashu.app',
  eoulling: 'kr.sejongbike.bike',
  gcoo: 'io.gbike.gcooter',
  alpaca: 'com.trianglewide.sbike',
};

const rig = withServices(emptyDataset);

/** Serves one point of the provider's, starts the app beside it, and opens its sheet. */
const openSheetOf = async ({ id, kind, sourceName, regions: [regionId] }) => {
  const region = regions.find((one) => one.id === regionId);
  const { centre = CITY_HALL, sourceCode: code, sourceKey } = region ?? {};
  const point = { id: 'P', name: 'P', bikes: 3, docks: 15, code, ...northOf(centre, 100) };
  const { dataset } = rig.standIn;
  if (kind === 'car') dataset.garages = [garageRow({ ...point, type: sourceName })];
  else if (kind === 'scooter') {
    dataset.scooters[`${code}-${sourceName}`] = [
      scooter('P', northOf(centre, 100), 50, sourceName),
    ];
  } else if (sourceKey === 'seoul-bike') dataset.seoul = [seoulRow(point)];
  else dataset.bikes[code] = [bikeRow(point)];

  await launchAt(centre);
  await see(`marker-${id}:P`);
  await tap(`marker-${id}:P`);
};

/** Taps "Open in app" on a phone in that state, and returns what opened. */
const openWith = async (state) => {
  Object.assign(phone, { installed: [], opened: [], ...state });
  await tap('open-app');
  await wait(CANCEL_MS);
  return phone.opened;
};

test.each(providers)('$id opens its app, else its store, else says so', async (provider) => {
  const { id, iosStoreUrl, androidStoreUrl } = provider;
  const store = onAndroid ? androidStoreUrl : iosStoreUrl;
  const byPackage = onAndroid ? PACKAGES[id] : undefined;
  await openSheetOf(provider);

  expect({
    installed: await openWith({ installed: [SCHEMES[id], PACKAGES[id]] }),
    deafToItsScheme: await openWith({ installed: [PACKAGES[id]] }),
    missing: await openWith({}),
  }).toEqual({
    installed: [SCHEMES[id] ?? byPackage ?? store],
    deafToItsScheme: [byPackage ?? store],
    missing: [store],
  });
  expect(screen.queryByText(/not opened|Couldn't open/)).toBeNull();

  await openWith({ cancelsPrompt: true });
  if (SCHEMES[id] && !onAndroid) {
    expect(phone.opened).toEqual([]);
    await seeText('The app was not opened.');
    await tapText('Open store');
    await wait(2 * SECOND);
  }
  expect(phone.opened).toEqual([store]);

  expect(await openWith({ cancelsPrompt: false, storeOpens: false })).toEqual([]);
  expect(screen.getByText("Couldn't open the app.")).toBeOnTheScreen();
});

test('a double tap opens one thing, and a return to the app frees the button', async () => {
  await openSheetOf(providers[0]);
  await tap('open-app');
  await tap('open-app');
  await wait(300);
  await tap('open-app');
  expect(phone.opened).toHaveLength(1);

  await leaveAndReturn();
  await tap('open-app');
  expect(phone.opened).toHaveLength(2);
});
