import { QueryClient } from '@tanstack/react-query';
import { fetchFeed } from '../api/fetchFeed';
import { sourceFor } from '../api/sources';
import { ageAt, isDue, isFresh } from '../domain/freshness';
import { waitAtMost } from '../utils/timing';

const RESTORE_WAIT_MS = 1000;

// NetInfo is only a hint, and a page retries by itself.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  gcTime: Infinity,
  structuralSharing: false,
};

// Age is also kept on the monotonic clock, so that setting the time back cannot make data young.
const snapshotOf = ({ points, savedAt }) => ({
  points,
  savedAt,
  tick: performance.now() - ageAt(Date.now(), savedAt),
});

const ageOf = (snapshot) =>
  snapshot
    ? Math.max(ageAt(Date.now(), snapshot.savedAt), performance.now() - snapshot.tick)
    : Infinity;

/** Each feed's points: from react-query once fetched, and from storage until then. */
export const createFeedCache = ({ services, savedPoints, reachability, onChange }) => {
  const client = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
  const restored = new Map();
  const restorations = new Map();
  const awaitingStorage = new Set();

  const queryKeyOf = (feed) => ['points', feed.key];
  // Filed under the origin, so that sample and real points never mix.
  const nameOf = (feed) => `${feed.key}@${services[sourceFor(feed.sourceKey).service.name].origin}`;

  const stateOf = (feed) => {
    const query = client.getQueryState(queryKeyOf(feed));
    const snapshot = query?.data ?? restored.get(feed.key);
    const fetching = query?.fetchStatus === 'fetching';
    return {
      ...feed,
      points: snapshot?.points,
      savedAt: snapshot?.savedAt,
      ageMs: ageOf(snapshot),
      restoredStale: snapshot?.restoredStale === true,
      requested: query !== undefined,
      fetching,
      loading: fetching || awaitingStorage.has(feed.key),
      fault: query?.error ?? null,
      faultAt: query?.errorUpdatedAt,
    };
  };

  const holding = (feed) => {
    const { points, ageMs, loading } = stateOf(feed);
    const savedAt = savedPoints.savedAtOf(nameOf(feed));
    if (!points && savedAt === undefined) return loading ? 'fresh' : null;
    return isFresh(feed.kind, points ? ageMs : ageAt(Date.now(), savedAt)) ? 'fresh' : 'stale';
  };

  const readSaved = async (feed) => {
    const saved = await savedPoints.load(nameOf(feed));
    if (!saved) return;
    const snapshot = snapshotOf(saved);
    restored.set(feed.key, { ...snapshot, restoredStale: !isFresh(feed.kind, ageOf(snapshot)) });
    onChange();
  };

  const restore = (feed) => {
    if (!restorations.has(feed.key)) restorations.set(feed.key, readSaved(feed));
    return restorations.get(feed.key);
  };

  const request = async (feed) => {
    const queryKey = queryKeyOf(feed);
    const queryFn = async ({ signal }) => {
      const { onReply, onFault } = reachability.followRequest();
      try {
        const snapshot = snapshotOf(await fetchFeed(feed, services, { signal, onReply }));
        savedPoints.save(nameOf(feed), feed, snapshot);
        return snapshot;
      } catch (fault) {
        onFault(fault);
        throw fault;
      }
    };
    client.invalidateQueries({ queryKey, refetchType: 'none' });
    // A failure stays in the query's state, where `stateOf` reads it.
    await client.query({ queryKey, queryFn }).catch(() => {});
    onChange();
  };

  /** Brings a feed up to date. A fresh saved copy spares the call. */
  const freshen = async (feed) => {
    const restoring = restore(feed);
    const before = stateOf(feed);
    const waited = !before.points && !before.requested && holding(feed) === 'fresh';
    if (waited) {
      awaitingStorage.add(feed.key);
      await waitAtMost(RESTORE_WAIT_MS, restoring);
      awaitingStorage.delete(feed.key);
    }
    const done = isDue(stateOf(feed)) ? request(feed) : null;
    if (waited) onChange();
    await done;
  };

  return { stateOf, holding, restore, request, freshen, stop: () => client.clear() };
};
