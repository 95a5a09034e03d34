import { screen } from '@testing-library/react-native';
import builtInFile from '../../config/regions.json';
import { phone } from '../support/phone';
import { isGreyMarker, launch, markerIds, see, tap, withServices } from '../support/wholeApp';

const rig = withServices();

// Written out as riders' phones hold them. These texts change only beside a migration.
const PREFS =
  '{"format":1,"enabledKinds":["bike"],"radiusM":2000,"analyticsOptOut":true,"lastCentre":{"lat":37.4979,"lng":127.0276},"locationAsked":true}';
const POINTS_KEY = 'points/1767225600000/400/seoul-bike/seoul//seoulbike=';
const POINTS =
  '{"format":1,"sourceKey":"seoul-bike","regionId":"seoul","payload":[{"id":"seoulbike:ST-1","providerId":"seoulbike","kind":"bike","lat":37.511,"lng":127.0276,"name":"논현역","availableCount":4,"dockCount":10,"batteryPct":null,"address":null,"updatedAt":"2026-01-01T00:00:00.000Z"}],"savedAt":"2026-01-01T00:00:00.000Z"}';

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
