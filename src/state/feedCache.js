import { QueriesObserver, QueryClient, queryOptions } from '@tanstack/react-query';
import { createFeedSupply } from '../api/feedSupply';
import { ageAt, freshForMs, isFresh } from '../domain/freshness';
import { waitAtMost } from '../utils/timing';

const RESTORE_WAIT_MS = 1000;

// NetInfo is only a hint, a page retries by itself, and only the rider's acts spend a call.
const DEFAULTS = {
  networkMode: 'always',
  retry: false,
  enabled: false,
  gcTime: Infinity,
  structuralSharing: false,
};

/** Each feed's points, fetched or saved, in react-query's cache. */
export const createFeedCache = ({ services, connection }) => {
  const client = new QueryClient({ defaultOptions: { queries: DEFAULTS } });
  const supply = createFeedSupply(services);
  let requests = new AbortController();

  /**
   * A feed's state: the feed, its `points` and their `savedAt` if it has any, their `ageMs`, the
   * `fault` of the last fetch if that failed, and whether it is `fetching` or was ever `asked`.
   */
  const stateOf = (feed) => {
    const query = client.getQueryState(['points', feed.key]);
    return {
      ...feed,
      points: query?.data?.points,
      savedAt: query?.data?.savedAt,
      ageMs: query?.data?.age() ?? Infinity,
      fault: query?.error ?? null,
      faultAt: query?.errorUpdatedAt,
      fetching: query?.fetchStatus === 'fetching',
      asked: query?.dataUpdateCount + query?.errorUpdateCount > 0,
    };
  };

  const pointsQuery = (feed) =>
    queryOptions({
      queryKey: ['points', feed.key],
      staleTime: ({ state }) => freshForMs({ ...feed, points: state.data?.points }),
      queryFn: async ({ queryKey }) => {
        const { replies } = connection.getState();
        const previous = client.getQueryData(queryKey);
        const options = { signal: requests.signal, onReply: connection.noteReply };
        try {
          return await supply.fetch(feed, { ...options, previous });
        } catch (fault) {
          connection.noteFault(fault, replies);
          throw fault;
        }
      },
    });

  const savedQuery = (feed) =>
    queryOptions({
      queryKey: ['saved', feed.key],
      staleTime: Infinity,
      queryFn: async () => {
        const saved = await supply.load(feed);
        const query = client.getQueryCache().build(client, pointsQuery(feed));
        // Unlike setQueryData, this keeps the fault of a fetch that failed while storage was read.
        if (saved && !query.state.data) {
          query.setState({ data: saved, dataUpdatedAt: saved.savedAt });
        }
        return null;
      },
    });

  return {
    stateOf,
    listSaved: supply.listSaved,
    restore: (feed) => waitAtMost(RESTORE_WAIT_MS, client.query(savedQuery(feed))),
    /** Fetches a feed if it is stale or failed, or if `forced`. A fault stays in its state. */
    fetch: (feed, forced) => {
      const options = pointsQuery(feed);
      // react-query reads only the wall clock, which can be set back.
      if (forced || !isFresh(stateOf(feed))) {
        client.invalidateQueries({ queryKey: options.queryKey, refetchType: 'none' });
      }
      return client.query(options).catch(() => {});
    },
    /** 'fresh', 'stale' or null, without reading storage. One that is on its way counts as fresh. */
    keptCopyOf: (feed) => {
      const state = stateOf(feed);
      const savedAt = state.savedAt ?? supply.savedAtOf(feed);
      if (savedAt === undefined) return state.fetching ? 'fresh' : null;
      return isFresh({ ...state, ageMs: ageAt(Date.now(), savedAt) }) ? 'fresh' : 'stale';
    },
    observe: (feeds, listener) =>
      new QueriesObserver(client, feeds.map(pointsQuery)).subscribe(listener),
    cancelRequests: () => {
      client.cancelQueries({ queryKey: ['points'] });
      requests.abort();
      requests = new AbortController();
    },
  };
};
