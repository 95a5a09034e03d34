import { fireEvent, screen } from '@testing-library/react-native';
import { BUSAN, CITY_HALL, SEJONG, garage, northOf, station } from '../support/places';
import { describeWithRecordings, recordings } from '../support/recordings';
import {
  eventually,
  gone,
  happen,
  launchAt,
  markerIds,
  metresFromMapCentre,
  openList,
  see,
  seeText,
  tap,
  tapText,
  textIn,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

describe('with no usable station inside the radius', () => {
  beforeEach(async () => {
    rig.standIn.dataset.seoul = [station('EMPTY', 100, 0), station('FAR', 2600, 7)];
    await launchAt(CITY_HALL);
  });

  const expectToBeTakenThere = async () => {
    const nativeEvent = { layout: { height: 300 } };
    await happen(() => fireEvent(screen.getByTestId('sheet-frame'), 'layout', { nativeEvent }));
    expect(textIn('point-sheet')).toMatch(/Station FAR.*2\.6 km/);
    expect(markerIds()).toContain('seoulbike:FAR');
    expect(metresFromMapCentre(northOf(CITY_HALL, 2600))).toBeLessThan(2000);
    expect(rig.callsTo('seoul-bike')).toBe(3);
  };

  test.each([
    ['the card', () => {}, 'nearest-bike'],
    ['the list', openList, 'beyond-bike'],
    ["an empty station's sheet", () => tap('marker-seoulbike:EMPTY'), 'usable-offer'],
  ])('%s names the nearest beyond it, and a tap goes there', async (_, goThere, offer) => {
    await goThere();
    ['Station FAR', '7 bikes', '2.6 km'].forEach((part) => expect(textIn(offer)).toContain(part));
    await tap(offer);
    await expectToBeTakenThere();
  });
});

test.each([
  [3200, ['Search within 2 km']],
  [3800, []],
])('%d m out, map and list offer %j', async (metres, offers) => {
  const offered = () =>
    screen.queryAllByLabelText(/^Search within/).map(({ props }) => props.accessibilityLabel);
  await launchAt(northOf(CITY_HALL, metres));
  expect(offered()).toEqual(offers);
  await openList();
  await seeText('No rides nearby for the selected types.');
  expect(offered()).toEqual(offers);
});

test.each([
  ['the map', () => {}],
  ['the list', openList],
])(
  'in Busan with only Scooter on, %s says that there is no coverage and leads to Sejong',
  async (_, goThere) => {
    await launchAt(BUSAN);
    await tap('chip-bike');
    await tap('chip-car');
    await goThere();
    await seeText('No coverage here for the selected types.');
    await tapText(/^Go to Sejong/);
    await see('nearest-open-scooter');
    expect(metresFromMapCentre(SEJONG)).toBeLessThan(1000);
  },
);

test.each([
  [['2'], true],
  [['2', '1'], false],
])(
  'with garages of the types %j, the sheet says that Socar is left out: %s',
  async (types, says) => {
    rig.standIn.dataset.garages = types.map((type, index) =>
      garage(type, northOf(SEJONG, 200 + 3000 * index), type),
    );
    await launchAt(SEJONG);
    await tap('nearest-car');
    expect(textIn('point-sheet').includes('The public data leaves out Socar')).toBe(says);
  },
);

test('a chip with no coverage leads to a real point of the nearest region', async () => {
  await launchAt(BUSAN);
  await tap('notice-scooter');
  await tapText(/^Go to Sejong/);
  await eventually(() =>
    expect(markerIds()).toEqual(expect.arrayContaining(['gcoo:G1', 'alpaca:A1'])),
  );
  expect(metresFromMapCentre(SEJONG)).toBeLessThan(1000);
  await gone('Not available in this area');
});

test('outside Korea, it offers Seoul', async () => {
  await launchAt({ lat: 35.68, lng: 139.76 });
  expect(screen.getByText('This app covers Korea only.')).toBeOnTheScreen();
  expect(screen.queryByText('Not available in this area')).toBeNull();
  await tapText(/Go to Seoul/);
  expect(await see(/^marker-seoulbike:(NEAR|FAR)/)).toBeOnTheScreen();
});

test('with nothing found, it offers a wider radius', async () => {
  await launchAt(northOf(CITY_HALL, 3200));
  expect(screen.getByText('No rides nearby for the selected types.')).toBeOnTheScreen();
  await tapText('Search within 2 km');
  expect(await see('marker-seoulbike:FAR')).toBeOnTheScreen();
});

describeWithRecordings('on the recordings', () => {
  test.each([
    ['a hidden station', 37.58328, 127.04403, /12 bikes100 m/],
    ['twenty empty stations', 36.347541, 127.301356, /1 bike1\.1 km/],
    ['Bucheon', 37.5035, 126.796, /6 bikes2\.8 km/],
  ])('the card has the answer at %s', async (_, lat, lng, answer) => {
    rig.standIn.dataset = recordings();
    await launchAt({ lat, lng });
    expect(textIn('nearest-bike')).toMatch(answer);
  });
});
