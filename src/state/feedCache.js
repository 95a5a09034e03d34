import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createFeedSupply } from '../api/feedSupply';
import { MINUTE_MS, ageAt, isFresh, msToNextMinute } from '../domain/freshness';
import { restAfter } from '../domain/rests';
import { startStopwatch } from '../utils/stopwatch';
import { waitAtMost } from '../utils/timing';

const RESTORE_WAIT_MS = 1000;

// NetInfo is only a hint, a page retries by itself, and only the rider's acts spend a call.
const DEFAULTS = {
  networkMode: 'always',
  retry: false,
  gcTime: Infinity,
  structuralSharing: false,
};

/** A feed's state, here as it is before anything is known of the feed. */
export const UNKNOWN_FEED = {
  // Its last good copy, and that copy's age in whole minutes, since every limit is one.
  points: undefined,
  savedAt: undefined,
  ageMs: Infinity,
  // Why its last fetch failed.
  fault: null,
  asked: false,
  fetching: false,
  // Whether a tap is waiting for its rest to end.
  queued: false,
};

/** Each feed's points: those fetched, in react-query's cache, or else those saved on the device. */
export const createFeedCache = ({ services, connection }) => {
  const supply = createFeedSupply(services);
  const client = new QueryClient({ defaultOptions: { queries: DEFAULTS } });
  const restorations = new Map();
  const restTimers = new Set();
  let requests = new AbortController();

  // By feed key, what react-query does not hold: the `savedCopy`, whether a tap is `queued`, and
  // the run of failures, as `failing: { fault, count, sinceLast }`.
  const notes = createStore(() => ({}));
  const notesOn = (key) => notes.getState()[key] ?? {};
  const note = (key, changed) => notes.setState({ [key]: { ...notesOn(key), ...changed } });

  const copyOf = (key) => client.getQueryData([key]) ?? notesOn(key).savedCopy;

  const stateAt = (key) => {
    const query = client.getQueryState([key]);
    const copy = copyOf(key);
    const { failing, queued = false } = notesOn(key);
    return {
      points: copy?.points,
      savedAt: copy?.savedAt,
      ageMs: copy ? Math.floor(copy.age() / MINUTE_MS) * MINUTE_MS : Infinity,
      fault: failing && query.status !== 'success' ? failing.fault : null,
      asked: query !== undefined,
      fetching: query?.fetchStatus === 'fetching',
      queued,
    };
  };

  const stateOf = (feed) => ({ ...feed, ...stateAt(feed.key) });

  const knownKeys = () => Object.keys(notes.getState());

  /** Reads a feed's saved copy, once. Storage that hangs is not waited for. */
  const restore = (feed) => {
    if (!restorations.has(feed.key)) {
      const read = supply.load(feed).then((savedCopy) => note(feed.key, { savedCopy }));
      restorations.set(feed.key, read);
      note(feed.key, {});
    }
    return waitAtMost(RESTORE_WAIT_MS, restorations.get(feed.key));
  };

  const fetchCopy = async (feed) => {
    const { replies } = connection.getState();
    const { signal } = requests;
    const failures = stateAt(feed.key).fault ? notesOn(feed.key).failing.count : 0;
    try {
      return await supply.fetch(feed, { signal, onReply: connection.noteReply });
    } catch (fault) {
      if (signal.aborted) throw fault;
      connection.noteFault(fault, replies);
      note(feed.key, { failing: { fault, count: failures + 1, sinceLast: startStopwatch() } });
      throw fault;
    }
  };

  /** Fetches a restored feed, fresh or not, or joins the fetch under way. It never rejects. */
  const fetch = (feed) => {
    const queryKey = [feed.key];
    // react-query judges freshness by the wall clock, which can be set back, so it is never asked.
    client.invalidateQueries({ queryKey, refetchType: 'none' });
    return client.query({ queryKey, queryFn: () => fetchCopy(feed) }).catch(() => {});
  };

  const restLeftMs = ({ key }) => {
    if (!stateAt(key).fault) return 0;
    const { fault, count, sinceLast } = notesOn(key).failing;
    return Math.max(0, restAfter(count, fault) - sinceLast());
  };

  const waitOutRest = (feed) =>
    new Promise((resolve) => {
      note(feed.key, { queued: true });
      const timer = setTimeout(() => {
        restTimers.delete(timer);
        note(feed.key, { queued: false });
        resolve();
      }, restLeftMs(feed));
      restTimers.add(timer);
    });

  /** 'fresh', 'stale' or null, without reading storage. One that is on its way counts as fresh. */
  const keptCopyOf = (feed) => {
    const state = stateOf(feed);
    const savedAt = state.savedAt ?? supply.savedAtOf(feed);
    if (savedAt === undefined) return state.fetching ? 'fresh' : null;
    return isFresh({ ...state, ageMs: ageAt(Date.now(), savedAt) }) ? 'fresh' : 'stale';
  };

  return {
    stateOf,
    restore,
    fetch,
    restLeftMs,
    waitOutRest,
    keptCopyOf,
    listSaved: supply.listSaved,
    savedKeys: supply.savedKeys,
    /** The state of each known feed at this moment, by key. */
    getState: () => Object.fromEntries(knownKeys().map((key) => [key, stateAt(key)])),
    subscribe: (listener) => {
      const stops = [notes.subscribe(listener), client.getQueryCache().subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    /** Tells subscribers that the ages have changed, which time does with no event of its own. */
    noteTimePassed: () => notes.setState({}),
    /** How long until some feed is another minute old. */
    msToNextMinute: () => msToNextMinute(knownKeys().map((key) => ({ ageMs: copyOf(key)?.age() }))),
    cancelRequests: () => {
      restTimers.forEach((timer) => clearTimeout(timer));
      client.cancelQueries();
      requests.abort();
      requests = new AbortController();
    },
  };
};
