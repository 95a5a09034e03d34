import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { readFeed } from '../../src/api/fetchFeed';
import { regionFeeds } from '../../src/domain/feeds';
import { emptyDataset } from '../../stand-in/rows';
import { SEJONG, frozenFleet, scooter } from '../support/places';
import { regionById, withStandIn } from '../support/services';

const [, ALPACA] = regionFeeds(BUILT_IN_CONFIG, regionById('sejong-scooter'));

const rig = withStandIn(emptyDataset);

const more = (count) => Array.from({ length: count }, (_, id) => scooter(`N${id}`, SEJONG, 50));

test.each([
  ['one row short', (rows) => rows.slice(0, -1), true],
  ['27 rows short', (rows) => rows.slice(0, -27), true],
  ['28 rows short', (rows) => rows.slice(0, -28), undefined],
  ['27 rows over', (rows) => [...rows, ...more(27)], true],
  ['28 rows over', (rows) => [...rows, ...more(28)], undefined],
  ['with each row twice', (rows) => rows.flatMap((row) => [row, row]), true],
  [
    'with its known vehicle moved',
    (rows) => rows.map((row) => ({ ...row, latitude: '36.33' })),
    undefined,
  ],
])('a snapshot of 1,368 rows, %s', async (_, change, frozen) => {
  rig.standIn.dataset.scooters['12-ALPACA'] = change(frozenFleet());
  const { points } = await readFeed(ALPACA, rig.services);
  expect(new Set(points.map((point) => point.frozen))).toEqual(new Set([frozen]));
});
