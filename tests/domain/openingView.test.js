import fc from 'fast-check';
import { MARKER_SPACING, createClusterer } from '../../src/domain/map/clustering';
import { roundedMetresBetween } from '../../src/domain/distance';
import { cameraToShow, openingCamera } from '../../src/domain/map/openingView';
import { offsetInView } from '../../src/domain/map/projection';
import { northOf } from '../support/places';
import { CENTRE, PHONE, at, leadsOf, rank, scatter } from '../support/scatteredPoints';

const USUAL = { size: PHONE, covers: { top: 112, bottom: 236 } };
const CRAMPED = { size: { width: 320, height: 568 }, covers: { top: 190, bottom: 236 } };

const isClear = (view, { top, bottom }, place) => {
  const { x, y } = offsetInView(view, place);
  const half = MARKER_SPACING / 2;
  const down = y + view.height / 2;
  return (
    Math.abs(x) + half <= view.width / 2 &&
    down - half >= top &&
    down + half <= view.height - bottom
  );
};

const open = (points, screen) => {
  const leads = leadsOf(points);
  const view = { ...screen.size, ...openingCamera({ centre: CENTRE, leads, ...screen }) };
  return { ...screen, leads, view, markers: createClusterer(points, leads).clustersIn(view) };
};

const forEveryOpening = (check) =>
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom(3, 30, 300, 1900),
      fc.constantFrom(0.02, 0.2, 1, 2),
      fc.constantFrom(USUAL, CRAMPED),
      (seed, count, km, screen) => check(open(scatter(seed, count, km), screen)),
    ),
    { seed: 12, numRuns: 400 },
  );

describe('on the opening screen', () => {
  test('the nearest usable point of each kind has its own marker, clear of the controls', () => {
    forEveryOpening(({ leads, view, covers, markers }) => {
      const own = leads.map((lead) => markers.find(({ points }) => points[0] === lead));
      expect([CENTRE, ...own].filter((place) => !isClear(view, covers, place))).toEqual([]);
    });
  });

  test('no usable marker of a kind is drawn nearer than the first of that kind in the list', () => {
    forEveryOpening(({ leads, markers }) => {
      for (const lead of leads) {
        const metres = (standsOn) =>
          markers
            .filter(({ points }) => standsOn(points[0]))
            .map((marker) => roundedMetresBetween(CENTRE, marker));
        const ofKind = metres(({ kind, usable }) => usable && kind === lead.kind);
        expect(metres((point) => point === lead)).toEqual([Math.min(...ofKind)]);
      }
    });
  });

  test('the map is centred at walking scale, and goes out only as far as it must', () => {
    const viewWith = (...points) => open(rank(points), USUAL).view;
    expect(viewWith()).toMatchObject({ centre: CENTRE, zoom: 16 });
    expect(viewWith(at('bike', 'near', 50))).toMatchObject({ centre: CENTRE, zoom: 16 });
    const far = at('car', 'far', -900);
    const view = viewWith(far);
    expect(view.centre).toEqual(CENTRE);
    expect(isClear({ ...view, zoom: view.zoom + 0.3 }, USUAL.covers, far)).toBe(false);
  });

  test('a small screen shifts the map rather than going far out', () => {
    const { view } = open(rank([at('bike', 'south', -150)]), CRAMPED);
    expect(view.zoom).toBe(16);
    expect(view.centre.lat).toBeLessThan(CENTRE.lat);
  });

  test('controls that leave no room do not send the map out to the whole country', () => {
    const screen = { size: { width: 568, height: 320 }, covers: { top: 150, bottom: 200 } };
    expect(open(rank([at('bike', 'near', 100)]), screen).view.zoom).toBe(16);
  });
});

describe('the camera that shows places', () => {
  const view = { centre: CENTRE, zoom: 16, ...PHONE };
  const covers = { top: 112, bottom: 400 };
  const show = (...metres) => {
    const places = metres.map((north) => northOf(CENTRE, north));
    const camera = cameraToShow(places, view, covers);
    const shown = { ...view, ...camera };
    expect(places.filter((place) => !isClear(shown, covers, place))).toEqual([]);
    expect(cameraToShow(places, shown, covers)).toBeNull();
    return camera;
  };

  test('stays if they are clear', () => {
    expect(show(100, 300)).toBeNull();
  });

  test('shifts no further than it must, where a shift is enough', () => {
    const { centre, zoom } = show(-200);
    expect(zoom).toBe(16);
    expect(isClear({ ...view, centre: northOf(centre, 20) }, covers, northOf(CENTRE, -200))).toBe(
      false,
    );
  });

  test('zooms out no further than it must', () => {
    expect(show(-500, 575).zoom).toBeCloseTo(15, 1);
  });
});
