import { createSavedPoints } from '../device/savedPoints';
import { ageAt } from '../domain/freshness';
import { startStopwatch, startUptimeWatch } from '../utils/stopwatch';
import { fleetSizeOf } from './config/builtInConfig';
import { fetchFeed } from './fetchFeed';
import { sourceFor } from './sources';

// Worked out from the present, since the clock may have been set meanwhile.
const startOf = (age) => Math.round(Date.now() - age());

// A time in the future means that the clock was set back. For a guard, no time has then passed.
const leastAgeOf = (time) => Math.max(0, Date.now() - time);

/** Timed by uptime, so that a clock set forward does not retire it. */
const goodReply = ({ points, savedAt }) => ({
  count: points.length,
  age: startUptimeWatch(leastAgeOf(savedAt)),
});

/**
 * Where a feed's copies come from: its service, or the device, where each good one is saved.
 * A copy is `{ points, savedAt, age }`, where `age()` gives its present age in ms.
 */
export const createFeedSupply = (services) => {
  const savedPoints = createSavedPoints();
  const histories = new Map();

  // Filed under the origin, so that sample and real points never mix.
  const nameOf = (feed) => `${feed.key}@${services[sourceFor(feed.sourceKey).service.name].origin}`;

  /** One object for each feed, so that a copy loaded during a fetch still judges its reply. */
  const historyOf = ({ key }) => {
    if (!histories.has(key)) histories.set(key, { good: null, doubt: null });
    return histories.get(key);
  };

  const load = async (feed) => {
    const saved = await savedPoints.load(nameOf(feed), feed);
    if (!saved) return null;
    const { points, savedAt, doubt } = saved;
    const history = historyOf(feed);
    if (!history.good) {
      history.good = goodReply(saved);
      history.doubt = doubt && { count: doubt.count, age: startStopwatch(leastAgeOf(doubt.since)) };
    }
    return { points, savedAt, age: startStopwatch(ageAt(Date.now(), savedAt)) };
  };

  const fetch = async (feed, { signal, onReply } = {}) => {
    const history = historyOf(feed);
    const expectedRows = history.good?.count ?? fleetSizeOf(feed);
    try {
      const options = { signal, onReply, history, expectedRows };
      const { points, age } = await fetchFeed(feed, services, options);
      const copy = { points, savedAt: startOf(age), age };
      history.good = goodReply(copy);
      history.doubt = null;
      savedPoints.save(nameOf(feed), feed, copy);
      return copy;
    } catch (fault) {
      if (fault.doubt) {
        const { count, age } = fault.doubt;
        history.doubt = fault.doubt;
        savedPoints.saveDoubt(nameOf(feed), { count, since: startOf(age) });
      }
      throw fault;
    }
  };

  return {
    /** Reads which feeds are saved, for `savedAtOf`. */
    listSaved: savedPoints.list,
    savedAtOf: (feed) => savedPoints.savedAtOf(nameOf(feed)),
    savedKeys: () => savedPoints.names().map((name) => name.slice(0, name.lastIndexOf('@'))),
    /** The saved copy, or null. */
    load,
    /** A new copy, or a SourceFault. The reply is held against the last copy loaded or fetched. */
    fetch,
  };
};
