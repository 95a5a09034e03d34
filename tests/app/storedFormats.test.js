import { screen } from '@testing-library/react-native';
import builtInFile from '../../config/regions.json';
import { phone } from '../support/phone';
import {
  isGreyMarker,
  launch,
  markerIds,
  openList,
  quit,
  rowIds,
  savedFeeds,
  see,
  tap,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

// Written out as riders' phones hold them. These texts change only beside a migration.
const PREFS =
  '{"format":1,"enabledKinds":["bike"],"radiusM":2000,"analyticsOptOut":true,"lastCentre":{"lat":37.4979,"lng":127.0276},"locationAsked":true}';
const POINTS_KEY = 'points/1767225600000/400/seoul-bike/seoul//seoulbike=';
const POINTS =
  '{"format":1,"sourceKey":"seoul-bike","regionId":"seoul","payload":[{"id":"seoulbike:ST-1","providerId":"seoulbike","kind":"bike","lat":37.511,"lng":127.0276,"name":"논현역","availableCount":4,"dockCount":10,"batteryPct":null,"address":null,"updatedAt":"2026-01-01T00:00:00.000Z"}],"savedAt":"2026-01-01T00:00:00.000Z"}';

const FILTERS = '{"format":1,"offOperators":["gcar"],"minimums":{"bike":2,"scooter":50}}';
const RECENT =
  '{"format":1,"places":[{"cityId":"daejeon"},{"point":{"id":"seoulbike:ST-4","providerId":"seoulbike","kind":"bike","lat":37.5556,"lng":126.9106,"name":"망원역","availableCount":null,"dockCount":15,"batteryPct":null,"address":null,"updatedAt":"2027-01-01T00:00:00.000Z","signNumber":"102"}}]}';

test('format 1 filters and recent places open whole', async () => {
  phone.stored.set('filters', FILTERS);
  phone.stored.set('recent', RECENT);
  await launch();
  for (const [kind, label] of Object.entries({ bike: /2\+/, scooter: /50%\+/, car: /Socar/ })) {
    expect(screen.getByTestId(`chip-${kind}`)).toHaveTextContent(label);
  }
  await tap('find');
  expect(screen.getByTestId('recent-daejeon')).toBeOnTheScreen();
  expect(screen.getByTestId('found-seoulbike:ST-4')).toHaveTextContent(/망원역/);
});

test('format 1 preferences, points and config open whole, with no network', async () => {
  const origin = phone.settings.standIn.url;
  const providers = builtInFile.providers.map((one) => ({ ...one, displayNameEn: 'Cached name' }));
  const text = JSON.stringify({ ...builtInFile, version: builtInFile.version + 1, providers });
  phone.stored.set('prefs', PREFS);
  phone.stored.set(`${POINTS_KEY}@${origin}`, POINTS);
  phone.stored.set(
    `config/${origin}/regions.json`,
    JSON.stringify({ format: 1, text, fetchedAt: '2026-01-01T00:00:00.000Z' }),
  );
  rig.goOffline();

  await launch();
  await see('marker-seoulbike:ST-1');
  expect(markerIds()).toEqual(['seoulbike:ST-1']);
  expect(isGreyMarker('seoulbike:ST-1')).toBe(true);
  expect(screen.getByTestId('chip-car')).not.toBeChecked();
  expect(phone.prompts).toBe(0);
  expect(JSON.parse(phone.stored.get('prefs'))).toEqual(JSON.parse(PREFS));

  await tap('marker-seoulbike:ST-1');
  expect(screen.getByTestId('point-sheet')).toHaveTextContent(
    /논현역.*Cached name.*4 bikes · 10 docks/,
  );
});

const PART_KEYS = ['1of2', '2of2', 'doubt'].map(
  (piece) => `points/1799236800000/700/${piece}/seoul-bike/seoul//seoulbike=`,
);
const PARTS = [
  '{"format":2,"sourceKey":"seoul-bike","regionId":"seoul","payload":{"id":["seoulbike:ST-1","seoulbike:ST-2"],"providerId":"seoulbike","kind":"bike","lat":[37.511,37.487],"lng":127.0276,"name":["논현역",null],"availableCount":[4,0],"dockCount":10,"batteryPct":null,"address":null,"updatedAt":"2027-01-06T12:00:00.000Z","signNumber":["2301",null]},"savedAt":"2027-01-06T12:00:00.000Z"}',
  '{"format":2,"sourceKey":"seoul-bike","regionId":"seoul","payload":{"id":["seoulbike:ST-3"],"providerId":"seoulbike","kind":"bike","lat":37.4979,"lng":127.04,"name":"역삼역","availableCount":1,"dockCount":5,"batteryPct":null,"address":null,"updatedAt":"2027-01-06T12:00:00.000Z"},"savedAt":"2027-01-06T12:00:00.000Z"}',
  '{"format":1,"count":0,"since":"2027-01-06T12:02:00.000Z"}',
];

test('format 2 points open whole, with no network', async () => {
  phone.stored.set('prefs', PREFS);
  PART_KEYS.forEach((key, index) =>
    phone.stored.set(`${key}@${phone.settings.standIn.url}`, PARTS[index]),
  );
  rig.goOffline();

  await launch();
  await openList();
  expect(rowIds()).toEqual(['seoulbike:ST-3', 'seoulbike:ST-1', 'seoulbike:ST-2']);
  expect(screen.getByTestId('row-seoulbike:ST-1')).toHaveTextContent(/논현역.*4 bikes · 10 docks/);
});

test('a format 1 entry gives way to the new copy of its feed', async () => {
  const oldKey = `${POINTS_KEY}@${phone.settings.standIn.url}`;
  phone.stored.set('prefs', PREFS).set(oldKey, POINTS);
  await launch();
  await quit();
  expect(savedFeeds()).toEqual([expect.stringContaining('/1of1/seoul-bike/')]);
});
