// The whole app, on doubles that misbehave as a phone's own parts do. docs/phones.md has the rules.
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { toView } from '../../src/components/map/native/nativeRegion';
import { SECOND } from '../support/clocks';
import { withMapQuirks } from '../support/mapsDouble';
import { phone } from '../support/phone';
import { CITY_HALL, SEJONG, northOf, smallDataset, station } from '../support/places';
import { getInSight } from '../support/sight';
import {
  dragSheet,
  dragTo,
  happen,
  launchAt,
  markerIds,
  markerLabels,
  metresFromMapCentre,
  openList,
  openSettings,
  searchEnds,
  tap,
  tapText,
  wait,
  withServices,
} from '../support/wholeApp';

// A street of stations, each a little further from the last, so that any change of scale regroups it.
const STREET_STARTS_M = 8000;
const STREET = northOf(CITY_HALL, STREET_STARTS_M);
const streetStations = () =>
  Array.from({ length: 30 }, (_, n) => station(`S${n}`, STREET_STARTS_M + 10 * n + n ** 2 / 4, 1));

const quirks = withMapQuirks();
const rig = withServices(() => {
  const dataset = smallDataset();
  return { ...dataset, seoul: [...dataset.seoul, ...streetStations()] };
});

const BOTH_STATIONS = expect.arrayContaining(['seoulbike:NEAR', 'seoulbike:EMPTY']);

const reSearch = () => screen.getByTestId('re-search');
const mapZoom = () => toView(phone.map.region, Dimensions.get('window')).zoom;

const layOutSheet = (height) =>
  happen(() =>
    fireEvent(screen.getByTestId('sheet-frame'), 'layout', { nativeEvent: { layout: { height } } }),
  );

// The nearest rides are drawn wherever the view is, so these tests look for the other points.
describe('on a map that does not report its moves', () => {
  beforeEach(() => {
    Object.assign(quirks, { withholdsLongMoves: true, withholdsJumps: true });
  });

  test('a launch far from the default spot draws the vehicles', async () => {
    await launchAt(STREET);
    expect(markerLabels()).toContainEqual(expect.stringContaining('Group'));
  });

  test('Locate from far away draws the vehicles, and puts the re-search button out', async () => {
    await launchAt(CITY_HALL);
    await dragTo(SEJONG);
    expect(markerIds()).not.toContain('seoulbike:EMPTY');
    expect(reSearch()).toBeEnabled();

    await tap('locate');
    await searchEnds();
    expect(metresFromMapCentre(CITY_HALL)).toBeLessThan(1);
    expect(markerIds()).toEqual(BOTH_STATIONS);
    expect(reSearch()).toBeDisabled();
  });

  test('a Nearest card tapped from far away draws its neighbours too', async () => {
    await launchAt(CITY_HALL);
    await dragTo(SEJONG);
    await tap('nearest-bike');
    await layOutSheet(300);
    expect(phone.map.durations.at(-1)).toBeGreaterThan(0);
    expect(markerIds()).toEqual(BOTH_STATIONS);
  });
});

test.each([
  ['just after a command is an earlier move', 0, false],
  ['later is a pan, as by a screen reader', 2 * SECOND, true],
])('a report from elsewhere that comes with no touch %s', async (_, pauseMs, isPan) => {
  await launchAt(CITY_HALL);
  await tap('locate');
  await wait(pauseMs);
  phone.map.region = { ...phone.map.region, latitude: northOf(CITY_HALL, 900).lat };
  await happen(() => phone.map.settle());
  expect(reSearch().props.accessibilityState.disabled).toBe(!isPan);
});

describe('on a map whose reports repeat and are a little off', () => {
  const misbehave = () =>
    Object.assign(quirks, { repeatsSettle: true, zoomDrift: 0.01, centreDrift: 3 });

  const reportOnceMore = async () => {
    await wait(3 * SECOND);
    await happen(() => phone.map.settle());
  };

  test('the markers keep their groups, and nothing is drawn or fetched again', async () => {
    await launchAt(STREET);
    await wait(SECOND);
    const before = { labels: markerLabels(), zoom: mapZoom(), calls: rig.standIn.calls.length };
    expect(before.labels).toContainEqual(expect.stringContaining('Group'));
    phone.renderedMarkers.clear();

    misbehave();
    await tap('locate');
    await reportOnceMore();
    expect(mapZoom()).toBeCloseTo(before.zoom - 0.01, 3);
    expect(markerLabels()).toEqual(before.labels);
    expect(phone.renderedMarkers.size).toBe(0);
    expect(rig.standIn.calls).toHaveLength(before.calls);
    expect(reSearch()).toBeDisabled();
  });

  test("the app's own long shift does not light the re-search button, and a pan does", async () => {
    misbehave();
    await launchAt(CITY_HALL);
    await tap('nearest-car');
    await layOutSheet(800);
    await reportOnceMore();
    await dragSheet(200);
    expect(metresFromMapCentre(CITY_HALL)).toBeGreaterThan(200);
    expect(reSearch()).toBeDisabled();

    await dragTo(northOf(CITY_HALL, 300));
    expect(reSearch()).toBeEnabled();
  });
});

describe('on a map that loses moves under another screen, and is then ready again', () => {
  const PANNED = northOf(CITY_HALL, 3000);

  /** The app is back on the map a moment before the map is back in its window. */
  const visit = async (openScreen, leaveScreen) => {
    await openScreen();
    phone.map.leaveWindow();
    await leaveScreen();
    await happen(() => phone.map.returnToWindow());
  };

  beforeEach(async () => {
    await launchAt(CITY_HALL);
    await dragTo(PANNED);
  });

  test('a radius chosen in Settings brings the map back to the search', async () => {
    await visit(openSettings, async () => {
      await tapText('2 km');
      await tap('back');
    });
    expect(metresFromMapCentre(CITY_HALL)).toBeLessThan(1);
    expect(screen.getByTestId('circle').props.radius).toBe(2000);
  });

  test('a point shown from the list comes into view', async () => {
    await visit(openList, async () => {
      await tap('show-seoulbike:NEAR');
      await layOutSheet(300);
    });
    const { latitude, latitudeDelta } = phone.map.region;
    const point = getInSight('marker-seoulbike:NEAR').props.coordinate;
    expect(Math.abs(point.latitude - latitude)).toBeLessThan(latitudeDelta / 2);
  });

  test.each([
    ['the list', openList],
    ['Settings', openSettings],
  ])('a look at %s leaves a panned map alone', async (_, openScreen) => {
    await visit(openScreen, () => tap('back'));
    expect(metresFromMapCentre(PANNED)).toBeLessThan(1);
    expect(reSearch()).toBeEnabled();
  });
});
