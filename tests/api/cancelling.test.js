import { fetchFeed } from '../../src/api/fetchFeed';
import { emptyDataset } from '../../stand-in/rows';
import { FEEDS, withStandIn } from '../support/services';

jest.mock('../../src/api/limits', () => ({
  ...jest.requireActual('../../src/api/limits'),
  MAX_SILENCE_MS: 2000,
}));

const rig = withStandIn(emptyDataset);

test('a reply that never comes fails the source', async () => {
  rig.standIn.hold('portal-car');
  expect((await rig.faultOf('portal-car')).reason).toBe('timeout');
  expect(rig.logged).toEqual([expect.stringContaining('took too long')]);
});

test('a fetch cancelled before it starts spends no call', async () => {
  const signal = AbortSignal.abort();
  await expect(fetchFeed(FEEDS['seoul-bike'], rig.services, { signal })).rejects.toThrow();
  expect(rig.standIn.calls).toEqual([]);
});
