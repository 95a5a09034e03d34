// The map surface alone, on a double that misbehaves as Apple's and Google's maps do.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StrictMode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import MapSurface from '../../src/components/map/MapSurface';
import { MARKER_SIZE } from '../../src/components/map/markers';
import { toCoordinate } from '../../src/components/map/native/nativeRegion';
import { tileUrlFor } from '../../src/components/map/tileSource';
import { PALETTES } from '../../src/theme/palette';
import '../support/clocks';
import { Marker, withMapQuirks } from '../support/mapsDouble';
import { phone } from '../support/phone';
import { BUSAN, CITY_HALL, northOf } from '../support/places';

const quirks = withMapQuirks();

const INSETS = { top: 40, bottom: 24, left: 0, right: 0 };
const STATION = northOf(CITY_HALL, 200);
const FACE = {
  shape: 'tag',
  usable: true,
  kind: 'bike',
  mark: 'S',
  markSize: 10,
  colour: '#008000',
  ink: '#FFFFFF',
  figure: '3',
};

const markerAt = (id, place) => ({ id, ...place, label: id, testID: `marker-${id}`, face: FACE });
const riderAt = (place, haloM = 0) => ({ ...place, haloM, label: 'You' });
const cameraAt = (id, centre, zoom = 16, animate = true) => ({ id, centre, zoom, animate });

let props;

const surface = () => (
  <StrictMode>
    <SafeAreaInsetsContext value={INSETS}>
      <MapSurface {...props} />
    </SafeAreaInsetsContext>
  </StrictMode>
);

const happen = (event) => act(async () => event());

const show = async (given) => {
  props = {
    hasAndroidMapKey: true,
    scheme: 'light',
    tileUrl: null,
    camera: cameraAt(1, CITY_HALL),
    ring: { centre: CITY_HALL, radiusM: 1000 },
    rider: null,
    markers: [markerAt('A', STATION)],
    onViewSettled: jest.fn(),
    onTouch: jest.fn(),
    onPressMap: jest.fn(),
    onPressMarker: jest.fn(),
    ...given,
  };
  render(surface());
  await happen(() => {});
};

const change = (changes) => {
  props = { ...props, ...changes };
  return happen(() => screen.rerender(surface()));
};

const cover = () => phone.map.leaveWindow();
const uncover = () => happen(() => phone.map.returnToWindow());
const lastView = () => props.onViewSettled.mock.lastCall[0];
const tapMapAt = (place) =>
  phone.map.props.onPress({ nativeEvent: { coordinate: toCoordinate(place) } });

describe('the camera', () => {
  test("opens at its place and zoom, though Google's map has no size yet", async () => {
    await show({ camera: cameraAt(1, BUSAN, 14.5) });
    expect(lastView()).toMatchObject({ centre: BUSAN, zoom: expect.closeTo(14.5, 5) });
  });

  test('comes back at the zoom that was asked for, though the map fits inside its safe area', async () => {
    await show();
    await change({ camera: cameraAt(2, STATION, 14.5) });
    expect(lastView()).toMatchObject({ centre: STATION, zoom: expect.closeTo(14.5, 5) });
  });

  test('jumps without animation, so that even a long jump is reported', async () => {
    quirks.withholdsLongMoves = true;
    await show();
    await change({ camera: cameraAt(2, BUSAN, 16, false) });
    expect(phone.map.durations.at(-1)).toBe(0);
    expect(lastView().centre).toEqual(BUSAN);
  });

  test('a move that is never reported still sets the scale at which taps are judged', async () => {
    quirks.withholdsLongMoves = true;
    await show({ camera: cameraAt(1, BUSAN, 12) });
    await change({ camera: cameraAt(2, CITY_HALL, 17) });
    expect(lastView().centre).toEqual(BUSAN);

    tapMapAt(northOf(STATION, 5));
    expect(props.onPressMap).not.toHaveBeenCalled();
    tapMapAt(northOf(STATION, 100));
    expect(props.onPressMap).toHaveBeenCalledTimes(1);
  });

  test('a repeated or inexact report is passed on as it is, and starts no move', async () => {
    await show();
    Object.assign(quirks, { repeatsSettle: true, zoomDrift: 0.05 });
    const moves = phone.map.durations.length;
    await change({ camera: cameraAt(2, STATION) });
    await change({ camera: { ...props.camera } });
    expect(lastView().zoom).toBeCloseTo(15.95);
    expect(phone.map.durations).toHaveLength(moves + 1);
  });
});

describe('after a covering screen', () => {
  test('a move that was lost is sent again, even if the rider had panned before it', async () => {
    await show();
    await happen(() => phone.map.dragTo(STATION));
    cover();
    await change({ camera: cameraAt(2, BUSAN) });
    await uncover();
    expect(lastView().centre).toEqual(BUSAN);
  });

  test('the map stays where the rider dragged it', async () => {
    await show();
    await happen(() => phone.map.dragTo(BUSAN));
    cover();
    await uncover();
    expect(phone.map.region).toMatchObject(toCoordinate(BUSAN));
  });

  test('the ring, the halo and the line are the latest ones', async () => {
    await show({ rider: riderAt(CITY_HALL, 900), line: { from: CITY_HALL, to: STATION } });
    const here = northOf(CITY_HALL, 50);
    await change({
      scheme: 'dark',
      ring: { centre: here, radiusM: 500 },
      rider: riderAt(here, 300),
      line: { from: here, to: STATION },
    });
    cover();
    await uncover();

    expect(screen.getAllByTestId('circle').map((circle) => circle.props)).toMatchObject([
      { center: toCoordinate(here), radius: 500, strokeColor: PALETTES.dark.ring },
      { center: toCoordinate(here), radius: 300 },
    ]);
    expect(screen.getByTestId('line').props.coordinates).toEqual([here, STATION].map(toCoordinate));
  });
});

const heightOf = (id) => screen.getByTestId(id).props.zIndex;
const RAISED_BY_A_TAP = 999;

test.each([
  ['rider', (place) => ({ rider: riderAt(place) })],
  ['rider-halo', (place) => ({ rider: riderAt(place) })],
  ['searched-spot', (place) => ({ spot: { ...place, label: 'Searched spot' } })],
])('%s hands a tap to the nearest marker that it touches, or else to the map', async (id, at) => {
  // At this zoom a point is 1.9 m, so both markers reach the sign's edge and neither its middle.
  const markers = [markerAt('A', northOf(STATION, -56)), markerAt('B', northOf(STATION, 50))];
  await show({ ...at(STATION), markers });
  fireEvent.press(screen.getByTestId(id));
  expect(props.onPressMarker.mock.calls).toEqual([['B']]);
  expect(props.onPressMap).not.toHaveBeenCalled();

  await change(at(CITY_HALL));
  fireEvent.press(screen.getByTestId(id));
  expect(props.onPressMap).toHaveBeenCalledTimes(1);
});

test('a searched spot is marked under the markers, only while there is one', async () => {
  await show({ spot: { ...CITY_HALL, label: 'Searched spot' } });
  expect(screen.getByLabelText('Searched spot').props.coordinate).toEqual(toCoordinate(CITY_HALL));
  expect(heightOf('searched-spot') + RAISED_BY_A_TAP).toBeLessThan(heightOf('marker-A'));
  await change({ spot: null });
  expect(screen.queryByTestId('searched-spot')).toBeNull();
});

describe("the rider's dot", () => {
  test('lies over the markers and its halo under them, whichever iOS has raised', async () => {
    await show({ rider: riderAt(STATION) });
    expect(heightOf('rider-halo') + RAISED_BY_A_TAP).toBeLessThan(heightOf('marker-A'));
    expect(heightOf('marker-A') + RAISED_BY_A_TAP).toBeLessThan(heightOf('rider'));
  });

  test('moves with its line, and no marker renders', async () => {
    await show({ rider: riderAt(CITY_HALL), line: { from: CITY_HALL, to: STATION } });
    phone.renderedMarkers.clear();
    const here = northOf(CITY_HALL, 3);
    await change({ rider: riderAt(here), line: { from: here, to: STATION } });
    expect(screen.getByTestId('rider').props.coordinate).toEqual(toCoordinate(here));
    expect(screen.getByTestId('line').props.coordinates[0]).toEqual(toCoordinate(here));
    expect(phone.renderedMarkers.size).toBe(0);
  });
});

describe('the picture that the rider sees', () => {
  const pinOf = (testID) =>
    screen.UNSAFE_getAllByType(Marker).find((pin) => pin.props.testID === testID).instance;
  const nextTurn = () => happen(() => jest.advanceTimersByTime(0));
  const withFace = (changes) => [{ ...markerAt('A', STATION), face: { ...FACE, ...changes } }];

  test.each([
    ['a new count', { markers: withFace({ figure: '2' }) }, { figure: '2' }],
    ['going grey', { markers: withFace({ grey: true }) }, { grey: true }],
    ['dark mode', { scheme: 'dark' }, { scheme: 'dark' }],
  ])('follows %s', async (_, changes, face) => {
    await show();
    await nextTurn();
    await change(changes);
    await nextTurn();
    expect(pinOf('marker-A').shown.props).toMatchObject(face);
  });

  test('is taken again once the fonts have come', async () => {
    phone.fontsLoaded = false;
    await show();
    await nextTurn();
    const { redraws } = pinOf('marker-A');
    phone.fontsLoaded = true;
    await change({ markers: withFace() });
    await nextTurn();
    expect(pinOf('marker-A').redraws).toBe(redraws + 1);
  });

  test('is not taken again for an equal marker, or for a step of the rider', async () => {
    await show({ rider: riderAt(CITY_HALL) });
    await nextTurn();
    const redraws = () => ['marker-A', 'rider'].map((id) => pinOf(id).redraws);
    const before = redraws();
    await change({ markers: withFace(), rider: riderAt(northOf(CITY_HALL, 3)) });
    await nextTurn();
    expect(redraws()).toEqual(before);
  });
});

test('a marker moves under the same id', async () => {
  await show();
  await change({ markers: [markerAt('A', CITY_HALL)] });
  expect(screen.getByTestId('marker-A').props.coordinate).toEqual(toCoordinate(CITY_HALL));
});

test('a marker keeps one size whatever its face, or iOS would draw it off its place', async () => {
  const faces = [
    FACE,
    { ...FACE, nearest: true },
    { ...FACE, selected: true, more: 3 },
    { shape: 'speck', kind: 'bike' },
  ];
  await show();
  for (const face of faces) {
    await change({ markers: [{ ...markerAt('A', STATION), face }] });
    const box = screen
      .getByTestId('marker-A')
      .find((node) => node.type === 'View' && node.props.collapsable === false);
    expect(box).toHaveStyle({ width: MARKER_SIZE, height: MARKER_SIZE });
  }
});

test('the ring has no fill, and it and the line are drawn alike on both maps', async () => {
  const inPixelsOnAndroid = (points) => points * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  await show();
  expect(screen.getByTestId('circle').props).toMatchObject({
    fillColor: 'transparent',
    strokeWidth: inPixelsOnAndroid(2),
  });
  expect(screen.queryByTestId('line')).toBeNull();

  await change({ line: { from: CITY_HALL, to: STATION } });
  const dash = inPixelsOnAndroid(6);
  expect(screen.getByTestId('line').props).toMatchObject({
    strokeColor: PALETTES.light.rider,
    strokeWidth: 3,
    lineCap: 'butt',
    lineDashPattern: [dash, dash],
  });
});

test("the base map follows the device's scheme, and Google's logo clears the system bar", async () => {
  await show();
  expect(phone.map.props.userInterfaceStyle).toBe('system');
  const evenly = { top: INSETS.bottom, bottom: INSETS.bottom, left: 0, right: 0 };
  expect(phone.map.props.mapPadding).toEqual(Platform.OS === 'android' ? evenly : undefined);
});

test('a tap on a marker gets no toolbar and no move from the map itself', async () => {
  await show();
  expect(phone.map.props).toMatchObject({ toolbarEnabled: false, moveOnMarkerPress: false });
});

test("neither map's own places show, or take a tap", async () => {
  await show();
  expect(phone.map.props).toMatchObject({
    showsPointsOfInterests: false,
    customMapStyle: [
      { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    ],
    poiClickEnabled: false,
  });
});

test('tiles are asked for at the size at which they are laid', async () => {
  await show({ tileUrl: tileUrlFor({ token: 'placeholder', light: 'mapbox/light-v11' }, 'light') });
  expect(screen.getByTestId('tiles').props).toMatchObject({
    urlTemplate: expect.stringContaining('/tiles/256/{z}/{x}/{y}@2x?'),
    tileSize: 256,
  });
});
