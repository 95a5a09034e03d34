// A feed's state, as read here: { kind, sourceKey, points, savedAt, loading, fault }.

const unique = (values) => Array.from(new Set(values));

export const hasFailed = ({ fault, loading }) => Boolean(fault) && !loading;

export const searchStatus = (feeds, offline) => {
  if (offline && feeds.length > 0) return 'offline';
  if (feeds.some(({ loading }) => loading)) return 'loading';
  const failed = feeds.filter(hasFailed);
  if (failed.length === 0) return 'ok';
  return failed.length === feeds.length ? 'error' : 'partial';
};

const kindState = (feeds, offline) => {
  if (feeds.length === 0) return 'uncovered';
  if (feeds.some(({ loading }) => loading)) return 'loading';
  if (offline) return 'offline';
  return feeds.some(hasFailed) ? 'failed' : 'ready';
};

/** The oldest fetch of the live kinds that are shown, else the garages'. */
const oldestShownFetch = (feeds, points) => {
  const shownKinds = unique(points.map(({ kind }) => kind));
  const saved = feeds.filter((feed) => feed.points);
  const shown = saved.filter(({ kind }) => shownKinds.includes(kind));
  const dating = [shown.filter(({ kind }) => kind !== 'car'), shown, saved].find(
    ({ length }) => length > 0,
  );
  return dating ? Math.min(...dating.map(({ savedAt }) => savedAt)) : null;
};

/** The spec's SearchResult, with what each chip and the offline banner need. */
export const describeSearch = ({ query, feeds, points, offline }) => {
  const describeKind = (kind) => {
    const own = feeds.filter((feed) => feed.kind === kind);
    return {
      state: kindState(own, offline),
      usableCount: own.some((feed) => feed.points)
        ? points.filter((point) => point.usable && point.kind === kind).length
        : null,
    };
  };
  return {
    query,
    points,
    status: searchStatus(feeds, offline),
    searching: feeds.some(({ loading }) => loading),
    failedSources: offline ? [] : unique(feeds.filter(hasFailed).map(({ sourceKey }) => sourceKey)),
    kinds: Object.fromEntries(query.kinds.map((kind) => [kind, describeKind(kind)])),
    offlineDataTime: offline ? oldestShownFetch(feeds, points) : null,
  };
};

export const IDLE_RESULT = {
  query: null,
  points: [],
  status: 'idle',
  searching: false,
  failedSources: [],
  kinds: {},
  offlineDataTime: null,
};

export const kindsInState = (result, state) =>
  Object.keys(result.kinds).filter((kind) => result.kinds[kind].state === state);

/** The last search's markers stay for each kind that still waits for its first reply. */
export const lingeringPoints = (shownBefore, result) => {
  const waiting = kindsInState(result, 'loading').filter(
    (kind) => result.kinds[kind].usableCount === null,
  );
  return waiting.length > 0 ? shownBefore.filter(({ kind }) => waiting.includes(kind)) : [];
};
