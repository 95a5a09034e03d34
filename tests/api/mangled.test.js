import fc from 'fast-check';
import file from '../../config/regions.json';
import { readFeed } from '../../src/api/fetchFeed';
import { readRegionConfig } from '../../src/api/regionConfigReader';
import { SourceFault } from '../../src/api/sourceFault';
import { planFeeds } from '../../src/domain/feeds';
import { KINDS } from '../../src/domain/kinds';
import { launchSteps } from '../../src/domain/launchSteps';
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
const portalReply = (rows) => ({
  response: {
    header: { resultCode: '00' },
    body: { items: { item: rows.slice(0, 3) }, totalCount: 3 },
  },
});
const REPLIES = {
  'seoul-bike': { rentBikeStatus: { RESULT: { CODE: 'INFO-000' }, row: seeded.seoul.slice(0, 3) } },
  'portal-bike': portalReply(seeded.bikes['3000000000']),
  'portal-scooter': portalReply(seeded.scooters['12-GBIKE']),
  'portal-car': portalReply(seeded.garages),
};

const rig = withStandIn(() => seeded);

test.each(Object.keys(REPLIES))('a mangled %s reply gives valid points or a fault', (source) =>
  fc.assert(
    fc.asyncProperty(mangled(REPLIES[source]), async (json) => {
      rig.standIn.tell(source, { json, page: 1 });
      const { points } = await readFeed(FEEDS[source], rig.services).catch((fault) => {
        expect(fault).toBeInstanceOf(SourceFault);
        return { points: [] };
      });
      const invalid = points.filter(
        ({ id, lat, lng, batteryPct, availableCount }) =>
          !(
            /^\w+:./.test(id) &&
            lat >= 33 &&
            lat < 39 &&
            lng > 124 &&
            lng <= 132 &&
            batteryPct >= 0 &&
            batteryPct <= 100 &&
            availableCount >= 0
          ),
      );
      expect(invalid).toEqual([]);
    }),
    { seed: 7, numRuns: 80 },
  ),
);

test('a mangled config is refused with a reason, or is safe to search and launch from', () => {
  fc.assert(
    fc.property(mangled(file), (raw) => {
      const { config, problems } = readRegionConfig(raw);
      if (!config) {
        expect(problems).not.toEqual([]);
        return;
      }
      const feeds = config.regions.flatMap(({ centre }) =>
        planFeeds(config, { centre, radiusM: 1000, kinds: KINDS }),
      );
      expect(feeds.filter(({ sourceKey, kind }) => FEEDS[sourceKey].kind !== kind)).toEqual([]);
      const stores = config.providers.flatMap((provider) => launchSteps(provider, 'web'));
      expect(stores.filter(({ target }) => !target.startsWith('https://play.google.com/'))).toEqual(
        [],
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});
