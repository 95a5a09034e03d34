import fc from 'fast-check';
import file from '../../config/regions.json';
import { readFeed } from '../../src/api/fetchFeed';
import { readRegionConfig } from '../../src/api/config/regionConfigReader';
import { SourceFault } from '../../src/api/sourceFault';
import { planFeeds } from '../../src/domain/feeds';
import { KINDS } from '../../src/domain/kinds';
import { handOffSteps } from '../../src/domain/handOffSteps';
import { emptyDataset } from '../../stand-in/rows';
import { seedDataset } from '../../stand-in/seededData';
import { FEEDS, withStandIn } from '../support/services';

jest.mock('../../src/utils/timing', () => ({
  ...jest.requireActual('../../src/utils/timing'),
  pause: () => Promise.resolve(),
}));

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((rest) => [key, ...rest]),
      ])
    : [];

const replaced = (value, [key, ...rest], junk) => {
  if (key === undefined) return junk;
  if (!value || typeof value !== 'object') return value;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], rest, junk),
  });
};

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, '', '0', '-5', '101', 'Infinity', 'constructor', { toString: 1 }),
);

const mangled = (document) =>
  fc
    .array(fc.tuple(fc.constantFrom(...pathsIn(document)), junk), { minLength: 1, maxLength: 4 })
    .map((edits) => edits.reduce((value, edit) => replaced(value, ...edit), document));

const seeded = seedDataset(file, { scale: 0.01 });
const ROWS = {
  'seoul-bike': seeded.seoul.slice(0, 3),
  'portal-bike': seeded.bikes['3000000000'].slice(0, 3),
  'portal-scooter': seeded.scooters['12-GBIKE'].slice(0, 3),
  'portal-car': seeded.garages.filter(({ zoneName }) => !zoneName.includes('운영종료')).slice(0, 3),
};

const replyOf = (source, rows) =>
  source === 'seoul-bike'
    ? { rentBikeStatus: { RESULT: { CODE: 'INFO-000' }, row: rows } }
    : {
        response: { header: { resultCode: '00' }, body: { items: { item: rows }, totalCount: 3 } },
      };

const rig = withStandIn(emptyDataset);

const pointsFrom = async (source, json) => {
  rig.standIn.tell(source, { json, page: 1 });
  const { points } = await readFeed(FEEDS[source], rig.services);
  return points.map((point) => ({ ...point, updatedAt: null }));
};

const isSound = ({ id, lat, lng, batteryPct, availableCount }) =>
  /^\w+:./.test(id) &&
  lat >= 33 &&
  lat < 39 &&
  lng > 124 &&
  lng <= 132 &&
  batteryPct >= 0 &&
  batteryPct <= 100 &&
  availableCount >= 0;

describe.each(Object.keys(ROWS))('%s', (source) => {
  const [first, second, third] = ROWS[source];

  test('a mangled row never fails the reply or harms its neighbours', async () => {
    const clean = await pointsFrom(source, replyOf(source, ROWS[source]));
    expect(clean).toHaveLength(3);
    await fc.assert(
      fc.asyncProperty(fc.oneof(mangled(second), junk), async (row) => {
        const points = await pointsFrom(source, replyOf(source, [first, row, third]));
        expect([points[0], points.at(-1)]).toEqual([clean[0], clean[2]]);
        expect(points.filter(isSound)).toEqual(points);
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  test('a reply mangled anywhere gives sound points or a fault, and both occur', async () => {
    const replies = fc.sample(mangled(replyOf(source, ROWS[source])), { seed: 7, numRuns: 80 });
    const points = [];
    const faults = [];
    for (const json of replies) {
      await pointsFrom(source, json).then(
        (read) => points.push(...read),
        (fault) => faults.push(fault),
      );
    }
    expect(points.filter((point) => !isSound(point))).toEqual([]);
    expect(faults.filter((fault) => !(fault instanceof SourceFault))).toEqual([]);
    expect(points.length).toBeGreaterThan(replies.length);
    expect(faults.length).toBeGreaterThan(0);
  });
});

test('a mangled config is refused with a reason, or is safe to search and launch from', () => {
  let accepted = 0;
  fc.assert(
    fc.property(mangled(file), (raw) => {
      const { config, problems } = readRegionConfig(raw);
      if (!config) {
        expect(problems).not.toEqual([]);
        return;
      }
      accepted += 1;
      const feeds = config.regions.flatMap(({ centre }) =>
        planFeeds(config, { centre, radiusM: 1000, kinds: KINDS }),
      );
      expect(feeds.filter(({ sourceKey, kind }) => FEEDS[sourceKey].kind !== kind)).toEqual([]);
      const stores = config.providers.flatMap((provider) => handOffSteps(provider, 'web'));
      expect(stores.filter(({ target }) => !target.startsWith('https://play.google.com/'))).toEqual(
        [],
      );
    }),
    { seed: 7, numRuns: 200 },
  );
  expect(accepted).toBeGreaterThan(100);
});
