import { createSavedPoints } from '../device/savedPoints';
import { ageAt } from '../domain/freshness';
import { startStopwatch } from '../utils/stopwatch';
import { fetchFeed } from './fetchFeed';
import { sourceFor } from './sources';

/** A copy of a feed is `{ points, savedAt, age }`, where `age()` gives its present age in ms. */
const copyOf = ({ points, savedAt }) => ({
  points,
  savedAt,
  age: startStopwatch(ageAt(Date.now(), savedAt)),
});

/** Where a feed's copies come from: its service, or the device, where each good one is saved. */
export const createFeedSupply = (services) => {
  const savedPoints = createSavedPoints();
  const keptPages = new Map();

  // Filed under the origin, so that sample and real points never mix.
  const nameOf = (feed) => `${feed.key}@${services[sourceFor(feed.sourceKey).service.name].origin}`;

  return {
    /** Reads which feeds are saved, for `savedAtOf`. */
    listSaved: savedPoints.list,
    savedAtOf: (feed) => savedPoints.savedAtOf(nameOf(feed)),
    /** The saved copy, or null. */
    load: async (feed) => {
      const saved = await savedPoints.load(nameOf(feed), feed);
      return saved && copyOf(saved);
    },
    /** A new copy, or a SourceFault. `previous` is the last good copy, if there is one. */
    fetch: async (feed, { previous, signal, onReply }) => {
      const fetched = await fetchFeed(feed, services, { previous, signal, onReply, keptPages });
      savedPoints.save(nameOf(feed), feed, fetched);
      return copyOf(fetched);
    },
  };
};
