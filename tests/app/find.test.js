import { fireEvent, screen } from '@testing-library/react-native';
import { seoulRow } from '../../stand-in/rows';
import { DAY, MINUTE } from '../support/clocks';
import { phone } from '../support/phone';
import { BUSAN, CITY_HALL, SEJONG, garage, northOf, smallDataset } from '../support/places';
import { allInSight } from '../support/sight';
import {
  dragTo,
  expectRingAt,
  happen,
  isGrey,
  isShown,
  launch,
  launchAt,
  mapZoom,
  quit,
  savedFeeds,
  see,
  seeText,
  setFilters,
  tap,
  tapLabel,
  textIn,
  wait,
  withServices,
} from '../support/wholeApp';

const MANGWON = northOf(CITY_HALL, 6000);

const named = (id, name, place, bikes = 5) => seoulRow({ id, name, bikes, docks: 15, ...place });

const stations = (bikesAtMangwon) => [
  named('EXIT', '102. 망원역 1번출구 앞', MANGWON, bikesAtMangwon),
  named('PARK', '7. 망원한강공원', northOf(CITY_HALL, 7000)),
  named('MARKET', '31. 서울 망원시장', northOf(CITY_HALL, 300)),
];

const rig = withServices(() => ({ ...smallDataset(), seoul: stations(12) }));

const type = (text) => happen(() => fireEvent.changeText(screen.getByTestId('find-input'), text));

const foundIds = () => allInSight(/^found-/).map(({ props }) => props.testID.slice(6));

const pick = async (text, id) => {
  await tap('find');
  await type(text);
  await tap(`found-${id}`);
};

const launchWithoutLocation = () => {
  phone.permission = 'denied';
  return launch();
};

test('one tap and three letters give the count, with names that start so first, and no call', async () => {
  await launchWithoutLocation();
  await tap('find');
  expect(screen.getByTestId('find-input').props.autoFocus).toBe(true);
  await type('망원');
  expect(foundIds()).toEqual(['seoulbike:EXIT', 'seoulbike:PARK', 'seoulbike:MARKET']);
  await type('망원역');
  expect(textIn('found-seoulbike:EXIT')).toMatch(/망원역 1번출구 앞12 bikes.*6\.0 km$/);
  await type('MANGWONyeok');
  await see('found-seoulbike:EXIT');
  expect(rig.standIn.dataCalls()).toHaveLength(4);
});

test('a pick searches there, marks the spot, and opens a sheet with the number on the sign', async () => {
  await launchAt(CITY_HALL);
  await pick('102', 'seoulbike:EXIT');
  expectRingAt(MANGWON);
  expect(textIn('point-sheet')).toMatch(/망원역 1번출구 앞No\. 102 · .*12 bikes/);
  expect(isShown('searched-spot')).toBe(true);
});

test('a pick turns on the kind and the operator that it needs', async () => {
  await launchAt(CITY_HALL);
  await setFilters('filter-operator-socar');
  await tap('chip-car');
  await pick('garage seoul', 'socar:SEOUL');
  expect(textIn('point-sheet')).toMatch(/Garage SEOUL.*세종대로 110/);
});

test('saved names are found from another city, offline, and say how old their counts are', async () => {
  await launchAt(CITY_HALL);
  await quit();
  await wait(10 * MINUTE);
  phone.stored.delete('prefs');
  await launchAt(BUSAN);
  await quit();
  rig.goOffline();
  await launch();
  await tap('find');
  await type('ㅁㅇㅇ');
  await see('found-seoulbike:EXIT');
  expect(textIn('found-seoulbike:EXIT')).toMatch(/12 bikes.*10 min ago$/);
  expect(isGrey('found-seoulbike:EXIT')).toBe(true);
  await type('garage seoul');
  await see('found-socar:SEOUL');
});

test('a pick opens at walking scale, however far off the nearest ride of another kind is', async () => {
  const market = northOf(CITY_HALL, 300);
  rig.standIn.dataset.garages = [garage('EAST', { ...market, lng: market.lng + 0.0105 })];
  await launchAt(CITY_HALL);
  expect(mapZoom()).toBeLessThan(16);
  await pick('망원시장', 'seoulbike:MARKET');
  expect([isShown('point-sheet'), mapZoom()]).toEqual([true, expect.closeTo(16)]);
});

test('a garage that two replies hold is one row', async () => {
  rig.standIn.dataset.garages = [garage('BETWEEN', northOf(CITY_HALL, 6000))];
  await launchAt(CITY_HALL);
  await dragTo(northOf(CITY_HALL, 12000));
  await tap('re-search');
  await tap('find');
  await type('between');
  expect([foundIds(), rig.callsTo('portal-car')]).toEqual([['socar:BETWEEN'], 2]);
});

test('with no match it says what was searched, and offers the cities', async () => {
  await launchAt(CITY_HALL);
  await tap('find');
  await type(' $& 없는곳 ');
  await seeText('Nothing found for “$& 없는곳”');
  expect(foundIds()).toContain('daejeon');
  await type('sejo');
  await tap('found-sejong');
  expectRingAt(northOf(SEJONG, -300));
});

describe('recent places', () => {
  beforeEach(async () => {
    await launchAt(CITY_HALL);
    await pick('망원역', 'seoulbike:EXIT');
    await tapLabel('Close');
  });

  test("show today's count in one tap the next day, even from another city", async () => {
    await pick('sejong', 'sejong');
    await quit();
    await wait(DAY);
    rig.standIn.dataset.seoul = stations(3);
    await launchAt(SEJONG);
    await tap('find');
    await see('recent-sejong');
    await wait();
    expect(textIn('found-seoulbike:EXIT')).toMatch(/3 bikes/);
    expect(isGrey('found-seoulbike:EXIT')).toBe(false);
  });

  test('show no count while their data is gone, and wait for it when picked', async () => {
    await quit();
    savedFeeds().forEach((key) => phone.stored.delete(key));
    rig.standIn.hold('seoul-bike');
    await launchAt(SEJONG);
    await tap('find');
    expect(textIn('found-seoulbike:EXIT')).toContain('Bike count unknown');
    await tap('found-seoulbike:EXIT');
    expect(textIn('point-sheet')).toContain('Searching…');
  });

  test('are the last eight, newest first and each once, until they are cleared', async () => {
    const more = Array.from({ length: 8 }, (_, n) => named(`N${n}`, `${n + 200}. 새 곳`, MANGWON));
    rig.standIn.dataset.seoul.push(...more);
    await wait(2 * MINUTE);
    for (const n of [0, 1, 2, 3, 4, 5, 6, 7, 3]) await pick(`${n + 200}`, `seoulbike:N${n}`);
    await tap('find');
    expect(foundIds().slice(0, 9)).toEqual([
      ...[3, 7, 6, 5, 4, 2, 1, 0].map((n) => `seoulbike:N${n}`),
      'seoul',
    ]);
    await tap('clear-recent');
    expect([foundIds()[0], JSON.parse(phone.stored.get('recent')).places]).toEqual(['seoul', []]);
  });
});
