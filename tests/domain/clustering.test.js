import fc from 'fast-check';
import { MARKER_SPACING, createClusterer } from '../../src/domain/clustering';
import { offsetInView, placeAtOffset } from '../../src/domain/projection';
import { rankPoints } from '../../src/domain/ranking';
import { createSeededPlaces } from '../../stand-in/seededPlaces';

const CENTRE = { lat: 36.5, lng: 127.25 };
const PHONE = { width: 390, height: 844 };

const scatter = (seed, length, km) => {
  const places = createSeededPlaces(seed);
  return Array.from({ length }, (_, index) => ({ id: `p${index}`, ...places.within(CENTRE, km) }));
};

const scenes = fc.record({
  seed: fc.nat(),
  count: fc.constantFrom(1, 30, 400, 1900),
  km: fc.constantFrom(0.005, 0.3, 2),
  zoom: fc.integer({ min: 110, max: 190 }).map((tenths) => tenths / 10),
  size: fc.constantFrom({ width: 320, height: 568 }, PHONE, { width: 1920, height: 1080 }),
  pan: fc.record({
    x: fc.integer({ min: -200, max: 200 }),
    y: fc.integer({ min: -200, max: 200 }),
  }),
});

const forEveryScene = (check) =>
  fc.assert(
    fc.property(scenes, ({ seed, count, km, zoom, size, pan }) => {
      const points = scatter(seed, count, km);
      const view = { centre: CENTRE, zoom, ...size };
      const panned = { ...view, centre: placeAtOffset(view, pan) };
      const clusterer = createClusterer(points);
      check({ points, view, panned, clusterer, clusters: clusterer.clustersIn(view) });
    }),
    { seed: 2, numRuns: 120 },
  );

const idsIn = (clusters) => clusters.flatMap(({ points }) => points.map(({ id }) => id));
const isInView = (view, place) => {
  const { x, y } = offsetInView(view, place);
  return Math.abs(x) <= view.width / 2 && Math.abs(y) <= view.height / 2;
};

test('every point in view is in exactly one of at most 99 clusters', () => {
  forEveryScene(({ points, view, clusters }) => {
    const held = new Set(idsIn(clusters));
    expect(clusters.length).toBeLessThanOrEqual(99);
    expect(idsIn(clusters)).toHaveLength(held.size);
    expect(points.filter((point) => isInView(view, point) && !held.has(point.id))).toEqual([]);
  });
});

test('markers do not overlap', () => {
  forEveryScene(({ view, clusters }) => {
    const spots = clusters.map((cluster) => offsetInView(view, cluster));
    const gaps = spots.flatMap((a, index) =>
      spots.slice(0, index).map((b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(MARKER_SPACING - 0.01);
  });
});

test('a pan changes no cluster that stays in view', () => {
  forEveryScene(({ points, view, panned, clusters }) => {
    const inBoth = (list) =>
      list
        .filter((one) => isInView(view, one) && isInView(panned, one))
        .map((one) => `${one.lat} ${one.lng} ${idsIn([one])}`);
    expect(inBoth(createClusterer(points).clustersIn(panned))).toEqual(inBoth(clusters));
  });
});

describe('markers stay standing', () => {
  const view = { centre: CENTRE, zoom: 14, ...PHONE };
  const keysOf = (points) =>
    createClusterer(points)
      .clustersIn(view)
      .map(({ key }) => key);

  test.each([1, 2, 3])('for the most part, when a search moves 300 m (seed %d)', (seed) => {
    const points = scatter(seed, 3000, 2.5);
    const search = (centre) =>
      rankPoints([{ points: points.map((point) => ({ ...point, name: null })) }], {
        centre,
        radiusM: 2000,
      });
    const before = keysOf(search(CENTRE));
    const after = keysOf(search({ ...CENTRE, lat: CENTRE.lat + 0.0027 }));
    expect(after.filter((key) => before.includes(key)).length).toBeGreaterThan(after.length / 2);
  });

  test('on every station, when scooters join them', () => {
    const points = scatter(4, 1500, 2).map((point, index) => ({
      ...point,
      kind: index % 20 === 19 ? 'bike' : 'scooter',
    }));
    const stations = keysOf(points.filter(({ kind }) => kind === 'bike'));
    expect(stations.length).toBeGreaterThan(10);
    expect(keysOf(points)).toEqual(expect.arrayContaining(stations));
  });
});

test('the camera for a tapped cluster is closer, and parts it', () => {
  let splits = 0;
  forEveryScene(({ view, clusterer, clusters }) => {
    const cluster = clusters.find(({ points }) => points.length > 1);
    const camera = cluster && clusterer.cameraToSplit(cluster, view);
    if (!camera) return;
    splits += 1;
    const members = new Set(cluster.points);
    const holders = clusterer
      .clustersIn({ ...view, ...camera })
      .filter(({ points }) => points.some((point) => members.has(point)));
    expect(camera.zoom).toBeGreaterThan(view.zoom);
    expect(holders.length).toBeGreaterThan(1);
  });
  expect(splits).toBeGreaterThan(10);
});

test('25 scooters on one corner never split', () => {
  const clusterer = createClusterer(scatter(1, 25, 0.0025));
  const view = { centre: CENTRE, zoom: 15, ...PHONE };
  const [pile] = clusterer.clustersIn(view);
  expect(pile.points).toHaveLength(25);
  expect(clusterer.cameraToSplit(pile, view)).toBeNull();
});
