// For tests of the feed supply. They must put `asyncStorage` from storageDouble.js in its place.
import { setTimeout as sleep } from 'node:timers/promises';
import { createFeedSupply } from '../../src/api/feedSupply';
import { inOwnTurn } from '../../src/utils/timing';
import { resetPhone } from './phone';
import { withStandIn } from './services';

const REAL_TIMERS = ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'];

/** A save waits one timer for idleness, and then queues its parts. */
const savesEnd = async () => {
  await sleep(5);
  await inOwnTurn(() => sleep(5));
};

/**
 * `withStandIn`, with a feed supply on empty storage. Both clocks stand still until a test moves
 * them: `jest.advanceTimersByTime` moves both, and `jest.setSystemTime` the wall clock alone.
 */
export const withSupply = (makeDataset) => {
  const rig = withStandIn(makeDataset);

  /** The new copy, once it is saved. */
  rig.copyOf = (feed) => rig.supply.fetch(feed).finally(savesEnd);

  /** The number of points, or the reason for the failure. */
  rig.outcomeOf = (feed) =>
    rig.copyOf(feed).then(
      ({ points }) => points.length,
      ({ reason }) => reason,
    );

  /** Starts the app again, and gives the feed's saved copy. */
  rig.restart = (feed) => {
    rig.supply = createFeedSupply(rig.services);
    return rig.supply.load(feed);
  };

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: REAL_TIMERS });
    resetPhone();
    rig.supply = createFeedSupply(rig.services);
  });
  afterEach(() => jest.useRealTimers());

  return rig;
};
