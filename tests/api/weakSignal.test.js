import { getEventListeners } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { seedDataset } from '../../stand-in/seededData';
import { FEEDS, withStandIn } from '../support/services';

const [SEOUL, , SCOOTERS, GARAGES] = Object.keys(FEEDS);
const STEP_MS = 100;
const TURNS_PER_STEP = 6;

const seeded = seedDataset(BUILT_IN_CONFIG);
const rig = withStandIn(() => ({ ...seeded }));

/** Moves the fake clock on, and lets the real sockets catch up. */
const step = async () => {
  for (let turn = 0; turn < TURNS_PER_STEP; turn += 1) await nextTurn();
  await jest.advanceTimersByTimeAsync(STEP_MS);
};

const wait = async (seconds) => {
  for (let ms = 0; ms < seconds * 1000; ms += STEP_MS) await step();
};

/** Runs the clock until the fetch ends. Gives its outcome or `reason`, and the `seconds` taken. */
const timed = async (source, options) => {
  const start = Date.now();
  let outcome;
  rig.fetch(source, options).then(
    (value) => (outcome = value),
    ({ reason }) => (outcome = { reason }),
  );
  while (!outcome) await step();
  return { ...outcome, seconds: (Date.now() - start) / 1000 };
};

const callsForPages = () => [1, 2, 3].map(rig.callsForPage);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(async () => {
  await wait(1);
  jest.useRealTimers();
});

describe('a slow link', () => {
  test.each([
    ['side by side', {}],
    ['one after another', { inTurn: true }],
  ])('Seoul loads at 200 kbit/s with its pages arriving %s', async (_, sharing) => {
    rig.standIn.tell('all', { kbps: 200, ...sharing });
    const { points, seconds } = await timed(SEOUL);
    expect(points).toHaveLength(2740);
    expect(callsForPages()).toEqual([1, 1, 1]);
    // About 540 KB in all, which shows that the three pages shared the link.
    expect(seconds).toBeGreaterThan(20);
    expect(seconds).toBeLessThan(25);
  });

  test('a feed queued for over 15 s behind another is not given up', async () => {
    rig.standIn.tell('all', { kbps: 200, inTurn: true });
    const seoul = rig.fetch(SEOUL);
    await wait(1);
    const garages = await timed(GARAGES);
    expect(garages.points.length).toBeGreaterThan(0);
    expect(garages.seconds).toBeGreaterThan(20);
    await seoul;
  });

  test('silence ends a fetch after 15 s, with no second call', async () => {
    rig.standIn.hold(GARAGES);
    expect(await timed(GARAGES)).toMatchObject({
      reason: 'timeout',
      seconds: expect.closeTo(15, 0),
    });
    expect(rig.standIn.calls).toHaveLength(1);
    expect(rig.logged).toEqual([expect.stringContaining('15 s of silence')]);
  });

  test('the 90 s are for the whole feed, not for each page', async () => {
    // Page 1 takes about 40 s, and the other two then need about 75 s.
    rig.standIn.tell('all', { kbps: 32 });
    expect(await timed(SCOOTERS)).toMatchObject({
      reason: 'timeout',
      seconds: expect.closeTo(90, 0),
    });
    expect(callsForPages()).toEqual([1, 1, 1]);
  });
});

describe('a page that fails', () => {
  // The stand-in takes one behaviour at a time, so page 2 is failed in front of it.
  const refusePage2 = (request, response) =>
    request.url.includes('/1001/') && response.writeHead(404).end();

  test('is told at once, and ends the requests of the others', async () => {
    const { signal } = new AbortController();
    rig.standIn.hold(SEOUL);
    rig.intercept = refusePage2;
    const { reason, seconds } = await timed(SEOUL, { signal });
    expect([reason, seconds < 2]).toEqual(['refused', true]);
    await wait(1);
    expect([jest.getTimerCount(), getEventListeners(signal, 'abort')]).toEqual([0, []]);
  });

  test('spares the calls that would retry the others', async () => {
    rig.intercept = refusePage2;
    rig.standIn.tell(SEOUL, { form: 'http-500' });
    await timed(SEOUL);
    await wait(2);
    expect(callsForPages()).toEqual([1, 0, 1]);
  });
});

describe('a busy gateway', () => {
  const BUSY = { form: 'portal-code', code: 99 };

  test.each([1, 5])('a spell of %i s is waited out', async (seconds) => {
    rig.standIn.tell(SCOOTERS, BUSY);
    setTimeout(() => rig.standIn.tell('all'), seconds * 1000);
    expect((await timed(SCOOTERS)).points).toHaveLength(2800);
  });

  test.each([
    [0, 6],
    [0.999, 10],
  ])('with a random draw of %d, four tries take %i s', async (draw, least) => {
    jest.spyOn(Math, 'random').mockReturnValue(draw);
    rig.standIn.tell(SCOOTERS, BUSY);
    const { reason, seconds } = await timed(SCOOTERS);
    expect([reason, rig.standIn.calls.length]).toEqual(['busy', 4]);
    expect(seconds).toBeGreaterThanOrEqual(least);
    expect(seconds).toBeLessThan(least + 2);
  });

  test('a fetch cancelled while it waits spends no more calls', async () => {
    const search = new AbortController();
    rig.standIn.tell(SCOOTERS, BUSY);
    setTimeout(() => search.abort(), 600);
    await timed(SCOOTERS, { signal: search.signal });
    expect(rig.standIn.calls).toHaveLength(1);
  });

  test.each([[{ form: 'http-500' }], [{ drop: true }]])('%j still fails at once', async (fault) => {
    rig.standIn.tell(SCOOTERS, fault);
    const { points, seconds } = await timed(SCOOTERS);
    expect([points, seconds < 2]).toEqual([undefined, true]);
  });
});
