import fc from 'fast-check';
import { metresBetween } from '../../src/domain/distance';
import { fakeTheClocks, startModel, wait } from '../support/modelRig';
import {
  leaveAndReturn,
  phone,
  resetPhone,
  setAppState,
  setConnected,
  standAt,
  walkTo,
} from '../support/phone';
import { CITY_HALL, SEJONG, northOf } from '../support/places';

fakeTheClocks();

const at = (metres) => northOf(CITY_HALL, metres);
const PLACES = [-2500, -900, 0, 300, 1200, 2600].map(at).concat(SEJONG, northOf(SEJONG, 1500));

let app;
afterEach(() => app.stop());

const start = async () => {
  app = await startModel(PLACES);
  await app.answerAll();
};

const startAtCityHall = () => {
  standAt(CITY_HALL);
  return start();
};

const setPermission = (permission) => {
  leaveAndReturn(() => Object.assign(phone, { permission }));
  return wait();
};

describe('the button', () => {
  beforeEach(startAtCityHall);

  test('does nothing while nothing has moved', () => {
    app.reSearch();
    expect([app.button(), app.state().searchCount]).toEqual([null, 1]);
  });

  test.each([
    [199, null, null],
    [201, 'searchHere', 'myLocation'],
  ])('after %d m, means %s for a pan and %s for a walk', (metres, panned, walked) => {
    app.panTo(at(metres));
    expect(app.button()).toBe(panned);
    app.panTo(CITY_HALL);
    walkTo(at(metres));
    expect(app.button()).toBe(walked);
    expect(app.state().searchCount).toBe(1);
  });

  test('searches a panned map and leaves it there, even if the rider has walked too', () => {
    const { camera } = app.state();
    walkTo(at(-500));
    app.panTo(at(900));
    app.reSearch();
    expect(app.query()).toMatchObject({ centre: at(900), origin: 'mapCentre' });
    expect(app.state().camera).toBe(camera);
  });

  test('recentres on a rider who has walked', () => {
    walkTo(at(500));
    app.reSearch();
    expect(app.query()).toMatchObject({ centre: at(500), origin: 'gps' });
    expect(app.state().camera.centre).toEqual(at(500));
  });

  test('does not flicker with jitter near 200 m', () => {
    for (const metres of [205, 195, 203, 190]) {
      walkTo(at(metres));
      expect(app.button()).toBe('myLocation');
    }
  });

  test('makes one more search of a burst of taps, when two seconds end', async () => {
    for (const metres of [500, 1000, 1500, 2000]) {
      app.panTo(at(metres));
      app.reSearch();
      await wait(400);
    }
    await wait(399);
    expect(app.query().centre).toEqual(at(500));
    await wait(1);
    expect(app.query().centre).toEqual(at(2000));
    await wait(10000);
    expect(app.state().searchCount).toBe(3);
  });

  test('never pulls the rider home on a double tap after a pan', async () => {
    app.panTo(at(1000));
    app.reSearch();
    app.reSearch();
    await wait(10000);
    expect(app.state()).toMatchObject({ searchCount: 2, mapCentre: at(1000) });
  });

  test('brings the radius into view from far out', () => {
    const { view } = app.state();
    app.settleView({ ...view, centre: at(3000), zoom: 7 });
    app.reSearch();
    expect(app.state().camera.zoom).toBeCloseTo(view.zoom, 1);
  });

  test('shares its two seconds with the locate control', async () => {
    app.panTo(at(1000));
    app.reSearch();
    app.locate();
    expect(app.query().origin).toBe('mapCentre');
    await wait(2000);
    expect(app.query()).toMatchObject({ centre: CITY_HALL, origin: 'gps' });
  });

  test('keeps old markers until new ones come, and ignores replies out of order', async () => {
    const { shownPoints } = app.state();
    expect(shownPoints).not.toEqual([]);
    app.panTo(SEJONG);
    app.reSearch();
    await wait(2000);
    expect(app.state().shownPoints).toEqual(shownPoints);

    const late = app.pending.splice(0);
    expect(late).not.toEqual([]);
    app.locate();
    await app.answerAll();
    await app.answer(late);
    expect(app.state().result).toMatchObject({ status: 'ok', points: shownPoints });
  });
});

describe('location', () => {
  test('a prompt never answered holds nothing up, and is not raised again', async () => {
    phone.promptAnswer = null;
    await start();
    expect(app.state().result.status).toBe('ok');
    expect(app.query()).toMatchObject({ centre: CITY_HALL, origin: 'mapCentre' });
    leaveAndReturn();
    await app.stop();
    await start();
    expect(phone.prompts).toBe(1);
  });

  test('a fix that never comes gives way to the map centre after two seconds', async () => {
    phone.permission = 'granted';
    await start();
    await wait(2000);
    await app.answerAll();
    expect(app.state()).toMatchObject({ fixOverdue: true, result: { status: 'ok' } });
    expect(app.query().origin).toBe('mapCentre');
  });

  test.each([
    ['recentres an untouched map', false, at(1200)],
    ['leaves a panned map alone', true, at(-900)],
  ])('a late fix %s', async (_, pans, centre) => {
    phone.permission = 'granted';
    await start();
    if (pans) app.panTo(at(-900));
    await wait(5000);
    walkTo(at(1200));
    expect([app.state().mapCentre, app.query().centre]).toEqual([centre, centre]);
  });

  test('granted in the settings, the next search recentres, whatever was panned', async () => {
    phone.permission = 'denied';
    walkTo(at(1200));
    await start();
    app.panTo(at(-900));
    await setPermission('granted');
    expect([app.button(), app.query().centre]).toEqual(['myLocation', CITY_HALL]);
    app.reSearch();
    expect(app.query()).toMatchObject({ centre: at(1200), origin: 'gps' });
  });

  test('revoked, the search goes back to the map centre', async () => {
    await startAtCityHall();
    await setPermission('denied');
    expect([app.state().fix, app.query().origin]).toEqual([null, 'mapCentre']);
  });

  test('the position is watched only in the foreground', async () => {
    await startAtCityHall();
    expect(phone.listeners.position.size).toBe(1);
    setAppState('background');
    await wait();
    expect(phone.listeners.position.size).toBe(0);
  });
});

test('random use keeps results with the latest query, spaces searches and ends every spinner', async () => {
  const spot = ({ flag, size }) =>
    northOf(flag && size % 3 === 0 ? SEJONG : CITY_HALL, size - 1500);
  const takeCall = ({ size }) => app.pending.splice(size % (app.pending.length || 1), 1)[0];
  const steps = {
    pan: (step) => app.panTo(spot(step)),
    walk: (step) => walkTo(spot(step)),
    tap: () => app.reSearch(),
    panAndTap: (step) => [steps.pan(step), app.reSearch()],
    locate: () => app.locate(),
    toggle: ({ size }) => app.toggleKind(['bike', 'scooter', 'car'][size % 3]),
    permit: ({ flag }) => setPermission(flag ? 'granted' : 'denied'),
    network: ({ flag }) => setConnected(flag),
    answer: (step) => takeCall(step)?.answer(),
    fail: (step) => takeCall(step)?.fail(),
    idle: ({ size, flag }) => wait(flag ? size : size * 30),
  };
  const anyStep = fc.record({
    name: fc.constantFrom(...Object.keys(steps)),
    size: fc.nat(3000),
    flag: fc.boolean(),
  });

  const run = async (script) => {
    resetPhone();
    await startAtCityHall();
    let lastByButton = -Infinity;
    for (const step of script) {
      const { searchCount } = app.state();
      const before = app.query();
      await steps[step.name](step);
      await wait();

      const { result, prefs } = app.state();
      const { centre, radiusM, kinds, requestedAt } = result.query;
      const searches = app.state().searchCount - searchCount;
      if (searches === 0) expect(centre).toEqual(before.centre);
      // A change of permission, and the first fix after one, search by themselves.
      if (searches > 0 && !['permit', 'walk'].includes(step.name)) {
        expect(searches).toBe(1);
        expect(Date.parse(requestedAt) - lastByButton).toBeGreaterThanOrEqual(2000);
        lastByButton = Date.parse(requestedAt);
      }
      expect(kinds).toEqual(prefs.enabledKinds);
      for (const point of result.points) {
        expect(kinds).toContain(point.kind);
        expect(point.distanceM).toBeLessThanOrEqual(radiusM);
        expect(Math.abs(point.distanceM - metresBetween(centre, point))).toBeLessThanOrEqual(5.01);
      }
    }
    await wait(5000);
    await app.answerAll();
    expect(app.state().result.searching).toBe(false);
    expect(app.state().shownPoints).toEqual(app.state().result.points);
  };

  const scripts = fc.array(anyStep, { minLength: 40, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(scripts, (script) => run(script).finally(() => app.stop())),
    { seed: 2027, numRuns: 40, endOnFailure: true },
  );
});
