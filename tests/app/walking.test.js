import { screen } from '@testing-library/react-native';
import * as ranking from '../../src/domain/ranking';
import { MINUTE, SECOND } from '../support/clocks';
import { phone } from '../support/phone';
import { CITY_HALL, northOf, station } from '../support/places';
import { describeWithRecordings, recordings } from '../support/recordings';
import { allInSight } from '../support/sight';
import {
  dragTo,
  launch,
  launchAt,
  leaveAndReturn,
  openList,
  pullList,
  seeText,
  tap,
  tapLabel,
  tapText,
  textIn,
  wait,
  walk,
  withServices,
} from '../support/wholeApp';

const rig = withServices();

const at = (metres) => northOf(CITY_HALL, metres);
const FROM_SPOT = 'Distances are from the searched spot.';

const lineEnds = () => allInSight('line')[0]?.props.coordinates.map(({ latitude }) => latitude);

describe('a walking rider', () => {
  test('sees the card count down to the arrival, with no call', async () => {
    await launchAt(CITY_HALL);
    const calls = rig.standIn.dataCalls().length;
    await walk(at(150));
    expect(textIn('nearest-bike')).toMatch(/250 m Station NEAR4 min on foot$/);
    await walk(at(380));
    expect(textIn('nearest-bike')).toMatch(/20 m Station NEAR1 min on foot$/);
    await walk(at(390));
    expect(textIn('nearest-bike')).toMatch(/3 bikesStation NEARRight here$/);
    expect(rig.standIn.dataCalls()).toHaveLength(calls);
  });

  test('sees the sheet do the same, at the end of a line', async () => {
    await launchAt(CITY_HALL);
    expect(lineEnds()).toBeUndefined();
    await tap('nearest-bike');
    await walk(at(150));
    expect(textIn('point-distance')).toBe('4 min on foot, 250 m');
    expect(lineEnds()).toEqual([at(150).lat, expect.closeTo(at(400).lat, 5)]);
    await walk(at(400));
    expect(textIn('point-distance')).toBe('Right here');
  });

  test('gets a new card when another point is clearly nearer, and no flicker', async () => {
    rig.standIn.dataset.seoul = [station('SOUTH', -100, 2), station('NORTH', 300, 5)];
    await launchAt(CITY_HALL);
    const names = [];
    for (const metres of [95, 105, 96, 104, 112, 96, 104, 95, 88]) {
      await walk(at(metres));
      names.push(textIn('nearest-bike').match(/Station (.)/)[1]);
    }
    expect(names.join('')).toBe('SSSSNNNNS');
  });

  test('costs no ranking, and nor does a minute that passes', async () => {
    const rank = jest.spyOn(ranking, 'rankPoints');
    await launchAt(CITY_HALL);
    await tap('nearest-bike');
    expect(rank).toHaveBeenCalled();
    rank.mockClear();
    await walk(at(150));
    await wait(6 * MINUTE);
    expect(textIn('point-sheet')).toMatch(/250 m.*Old data/);
    expect(rank).not.toHaveBeenCalled();
  });
});

test.each([
  ['is far outside the ring', () => walk(at(2500))],
  ['turns location off', () => leaveAndReturn(() => (phone.permission = 'denied'))],
])(
  'once the rider %s, distances are from the searched spot, with no walking time',
  async (_, lose) => {
    await launchAt(CITY_HALL);
    await lose();
    expect(textIn('nearest-bike')).toMatch(/400 m Station NEARfrom the searched spot$/);
    await tap('nearest-bike');
    expect([textIn('point-distance'), lineEnds()]).toEqual([
      '400 m from the searched spot',
      undefined,
    ]);
  },
);

test('an open sheet and its offer count down past the ring, within 2 km of their point', async () => {
  rig.standIn.dataset.seoul = [station('EMPTY', 900, 0), station('BEYOND', 1200, 5)];
  await launchAt(CITY_HALL);
  await walk(at(900));
  await dragTo(at(900));
  await tap('marker-seoulbike:EMPTY');
  await walk(at(1050));
  expect(textIn('usable-offer')).toMatch(/^Nearest with a bike · 150 m/);
  await tap('usable-offer');
  await walk(at(1200));
  expect(textIn('point-distance')).toBe('Right here');
});

describe('an empty station', () => {
  beforeEach(() => {
    rig.standIn.dataset.seoul = [
      station('HOME', -100, 2),
      station('EMPTY', 500, 0),
      station('NEXT', 700, 5),
    ];
  });

  test('offers what is nearest to the rider, as its gold button', async () => {
    await launchAt(CITY_HALL);
    await tap('marker-seoulbike:EMPTY');
    expect(textIn('usable-offer')).toMatch(/100 m\n2 bikes.*Station HOME/);
    await walk(at(450));
    expect(textIn('usable-offer')).toMatch(/250 m\n5 bikes.*Station NEXT/);
    expect(screen.getByTestId('usable-offer')).toHaveStyle({ backgroundColor: '#FCC014' });
    expect(screen.getByTestId('open-app')).not.toHaveStyle({ backgroundColor: '#FCC014' });
  });

  test('offers what is nearest to itself, without a fix', async () => {
    phone.permission = 'denied';
    await launch();
    await tap('marker-seoulbike:EMPTY');
    expect(textIn('usable-offer')).toMatch(/200 m\n5 bikes · from this spot · Station NEXT/);
  });
});

describe("the list's header", () => {
  test('says when the rider is over 50 m from its distances, and offers My location', async () => {
    await launchAt(CITY_HALL);
    await openList();
    await walk(at(49));
    expect(screen.queryByText(FROM_SPOT)).toBeNull();
    await walk(at(51));
    await seeText(FROM_SPOT);
    expect(textIn('row-seoulbike:NEAR')).toContain('400 m');
    await tapText('My location');
    expect(textIn('row-seoulbike:NEAR')).toContain('350 m');
    expect(screen.queryByText(FROM_SPOT)).toBeNull();
  });

  test('says so for a search of the map centre, and without a fix offers nothing', async () => {
    phone.permission = 'denied';
    await launch();
    await openList();
    await seeText(FROM_SPOT);
    expect(screen.queryByText('My location')).toBeNull();
  });
});

test.each([
  ["the rider's position", null, '250 m'],
  ['the map centre', at(700), '300 m'],
])('a pull repeats a search of %s', async (_, panned, distance) => {
  await launchAt(CITY_HALL);
  if (panned) {
    await dragTo(panned);
    await tap('re-search');
    await wait(2 * SECOND);
  }
  await openList();
  await walk(at(150));
  await pullList();
  expect(textIn('row-seoulbike:NEAR')).toContain(distance);
});

describeWithRecordings('on the recordings', () => {
  test('from City Hall to the empty 명동성당 앞, the offer is 270 m away', async () => {
    const cathedral = { lat: 37.56448, lng: 126.98697 };
    rig.standIn.dataset = recordings();
    await launchAt(CITY_HALL);
    await walk(cathedral);
    await dragTo(cathedral);
    await tapLabel(/^Seoul Bike, 명동성당 앞/);
    expect(textIn('usable-offer')).toMatch(/^Nearest with a bike · 270 m/);
  });
});
