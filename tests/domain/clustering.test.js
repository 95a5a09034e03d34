import fc from 'fast-check';
import { MARKER_SPACING, createClusterer, showsAsPoint } from '../../src/domain/map/clustering';
import { DOT_SIZE } from '../../src/domain/map/markerSpacing';
import { offsetInView, placeAtOffset } from '../../src/domain/map/projection';
import { measurePoint } from '../../src/domain/ranking';
import { CENTRE, PHONE, at, leadsOf, rank, scatter } from '../support/scatteredPoints';

const WALKING = { centre: CENTRE, zoom: 16, ...PHONE };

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
  selects: fc.boolean(),
});

const clustererOf = (points) => createClusterer(points, leadsOf(points));

const forEveryScene = (check) =>
  fc.assert(
    fc.property(scenes, ({ seed, count, km, zoom, size, pan, selects }) => {
      const points = scatter(seed, count, km);
      const view = { centre: CENTRE, zoom, ...size };
      const panned = { ...view, centre: placeAtOffset(view, pan) };
      const clusterer = clustererOf(points);
      const selected = selects ? points[seed % Math.min(points.length, 40)] : undefined;
      const clusters = clusterer.clustersIn(view, selected);
      check({ points, view, panned, clusterer, selected, clusters });
    }),
    { seed: 2, numRuns: 120 },
  );

const idsOf = (points) => points.map(({ id }) => id);
const idsIn = (clusters) => clusters.flatMap(({ points }) => idsOf(points));
const described = (clusters) => clusters.map((one) => `${one.lat} ${one.lng} ${idsIn([one])}`);
const isInView = (view, place) => {
  const { x, y } = offsetInView(view, place);
  return Math.abs(x) <= view.width / 2 && Math.abs(y) <= view.height / 2;
};

const DOT_CLEARANCE = (MARKER_SPACING + DOT_SIZE) / 2;
const fromDot = (view, place) => {
  const { x, y } = offsetInView({ ...view, centre: CENTRE }, place);
  return Math.max(Math.abs(x), Math.abs(y));
};
const isByDot = (view, place) => fromDot(view, place) < DOT_CLEARANCE * 1.2;

test('every point in view is in exactly one of at most 98 clusters', () => {
  forEveryScene(({ points, view, clusters }) => {
    const held = new Set(idsIn(clusters));
    expect(clusters.length).toBeLessThanOrEqual(98);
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

describe('the dot at the searched centre', () => {
  test('is clear of every marker, the selected one too', () => {
    forEveryScene(({ view, clusters }) => {
      const gaps = clusters.map((cluster) => fromDot(view, cluster));
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(DOT_CLEARANCE - 0.01);
    });
  });

  test.each([
    ['a lead', at('bike', 'here', 0)],
    ['an empty station', at('bike', 'here', 0, { availableCount: 0 })],
  ])('has %s on that very spot just above it', (_, point) => {
    const [marker] = clustererOf(rank([point])).clustersIn(WALKING);
    const { x, y } = offsetInView(WALKING, marker);
    expect([Math.abs(Math.round(x)), Math.round(y)]).toEqual([0, -DOT_CLEARANCE]);
  });

  test('leaves a marker on the side where its point is', () => {
    const points = rank([at('bike', 'south', -10), at('car', 'north', 20)]);
    const clusters = clustererOf(points).clustersIn(WALKING);
    const sides = clusters.map(({ key, lat }) => [key, Math.sign(lat - CENTRE.lat)]);
    expect(Object.fromEntries(sides)).toEqual({ south: -1, north: 1 });
  });
});

test('a pan changes no cluster that stays in view', () => {
  forEveryScene(({ points, view, panned, selected, clusters }) => {
    const inBoth = (list) =>
      described(list.filter((one) => isInView(view, one) && isInView(panned, one)));
    expect(inBoth(clustererOf(points).clustersIn(panned, selected))).toEqual(inBoth(clusters));
  });
});

test('a marker stands on the best ranked of its points', () => {
  forEveryScene(({ points, view, clusterer }) => {
    const ranks = new Map(points.map(({ id }, index) => [id, index]));
    for (const cluster of clusterer.clustersIn(view).filter(({ isLead }) => !isLead)) {
      const best = points[Math.min(...cluster.points.map(({ id }) => ranks.get(id)))];
      expect(cluster.key).toBe(best.id);
      if (isByDot(view, best)) expect(isByDot(view, cluster)).toBe(true);
      else expect([cluster.lat, cluster.lng]).toEqual([best.lat, best.lng]);
    }
  });
});

describe('leads', () => {
  test('and the selected point always show as themselves', () => {
    forEveryScene(({ points, view, clusterer, selected }) => {
      const inView = selected && isInView(view, selected) ? [selected] : [];
      for (const point of [...leadsOf(points), ...inView]) {
        expect(clusterer.outcomeOfTap(point.id, view, selected)).toMatchObject({
          type: 'point',
          point: { id: point.id },
        });
      }
    });
  });

  test('on one spot are nudged apart, each over the rest of its own kind', () => {
    const points = rank([
      at('bike', 'b', 100),
      at('scooter', 's1', 110),
      at('scooter', 's2', 120),
      at('car', 'c', 130),
    ]);
    const clusters = clustererOf(points).clustersIn(WALKING);
    expect(clusters.map((one) => idsIn([one]))).toEqual([['b'], ['s1', 's2'], ['c']]);
    expect(clusters[0]).toMatchObject({ lat: points[0].lat, lng: points[0].lng });
  });

  test('may be any usable point, a copy of one, or one outside the result', () => {
    const points = rank([at('bike', 'near', 100), at('bike', 'next', 120)]);
    const leads = [{ ...points[1] }, measurePoint(at('car', 'far', 3000), CENTRE, {})];
    const clusters = createClusterer(points, leads).clustersIn(WALKING);
    expect(clusters.map((one) => idsIn([one]))).toEqual([['next', 'near'], ['far']]);
  });
});

describe('selecting', () => {
  const points = scatter(7, 400, 1);
  const clusterer = clustererOf(points);
  const before = clusterer.clustersIn(WALKING);

  test('a point that a marker stands on moves nothing', () => {
    for (const { points: held } of before) {
      expect(clusterer.clustersIn(WALKING, { ...held[0] })).toEqual(before);
    }
  });

  test('a point under a marker draws it at its own place, and changes only what is by it', () => {
    const hidden = before
      .flatMap((cluster) => cluster.points.slice(1))
      .filter((point) => !isByDot(WALKING, point));
    const stranger = measurePoint(at('bike', 'stranger', 200), CENTRE, {});
    expect(hidden.length).toBeGreaterThan(20);
    for (const point of [...hidden, stranger]) {
      const after = clusterer.clustersIn(WALKING, point);
      const own = after.find(({ key }) => key === point.id);
      const kept = new Set(described(after));
      expect([own.lat, own.lng]).toEqual([point.lat, point.lng]);
      expect(described(before).filter((one) => !kept.has(one)).length).toBeLessThanOrEqual(6);
    }
    expect(described(clusterer.clustersIn(WALKING))).toEqual(
      described(clustererOf(points).clustersIn(WALKING)),
    );
  });
});

describe('a tap', () => {
  const lead = at('scooter', 'lead', -300);
  const tap = (others, view = WALKING) =>
    clustererOf(rank([lead, ...others])).outcomeOfTap(others[0].id, view);

  test('on a marker that has gone does nothing', () => {
    expect(clustererOf(rank([lead])).outcomeOfTap('gone', WALKING)).toBeNull();
  });

  test('on one usable point among unusable ones opens it, with the rest as its pile', () => {
    const pair = [at('bike', 'full', 420), at('bike', 'empty', 400, { availableCount: 0 })];
    const { type, point } = tap(pair);
    expect([type, point.id]).toEqual(['point', 'full']);
    const pile = clustererOf(rank([lead, ...pair])).markerOf(point, WALKING).points;
    expect([point.id, idsOf(pile)]).toEqual(['full', ['full', 'empty']]);
  });

  test('on a cluster zooms to its nearest usable point', () => {
    const pair = [at('scooter', 'a', 400), at('scooter', 'b', 450)];
    const { lat, lng } = pair[0];
    expect(tap(pair)).toEqual({ type: 'zoom', centre: { lat, lng }, zoom: 17.5 });
  });

  test.each([14, 16, 19])('on a pile that never parts offers it at once (zoom %d)', (zoom) => {
    const pile = [0, 1, 2].map((step) => at('scooter', `s${step}`, 400 + step));
    const outcome = tap(pile, { ...WALKING, centre: pile[0], zoom });
    expect([outcome.type, idsOf(outcome.points)]).toEqual(['choices', ['s0', 's1', 's2']]);
  });

  test('on a district zooms, even if its nearest point is in a pile', () => {
    const district = [1500, 1501, 1900].map((metres) => at('scooter', `s${metres}`, metres));
    expect(tap(district, { ...WALKING, zoom: 13 }).type).toBe('zoom');
  });

  test('reaches the point or the chooser within two zooms, from zoom 13 in', () => {
    let zooms = 0;
    forEveryScene(({ view, clusterer }) => {
      const group = clusterer.clustersIn(view).findLast((cluster) => !showsAsPoint(cluster));
      if (!group?.points[0].usable || view.zoom < 13) return;
      const follow = (from, left) => {
        const holds = ({ points }) => points.includes(group.points[0]);
        const { key: id } = clusterer.clustersIn(from).find(holds);
        const outcome = clusterer.outcomeOfTap(id, from);
        if (outcome.type !== 'zoom') return;
        zooms += 1;
        expect(left).toBeGreaterThan(0);
        expect(outcome.zoom).toBeGreaterThan(from.zoom);
        follow({ ...from, centre: outcome.centre, zoom: outcome.zoom }, left - 1);
      };
      follow(view, 2);
    });
    expect(zooms).toBeGreaterThan(5);
  });
});
