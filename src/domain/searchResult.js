import { looksGrey, minutesToShow } from './freshness';
import { nearestUsable } from './nearest';
import { rankPoints } from './ranking';
import { RADIUS_CHOICES_M } from './userPrefs';

const unique = (values) => Array.from(new Set(values));

const hasFailed = ({ fault, loading }) => Boolean(fault) && !loading;

/**
 * The costly part of a result, which depends only on the place and the points. `found` has
 * `{ usableCount, first }` for each kind, where `first` may lie beyond the radius.
 */
export const findPoints = (batches, query) => {
  const points = rankPoints(batches, query);
  const found = Object.fromEntries(query.kinds.map((kind) => [kind, { usableCount: 0 }]));
  const feedsInRing = new Set();
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    feedsInRing.add(point.feedKey);
    if (point.usable && found[point.kind].usableCount++ === 0) found[point.kind].first = point;
  }
  for (const kind of query.kinds) {
    found[kind].first ??= nearestUsable({ batches, query }, kind, query.centre);
  }
  return { batches, points, found, feedsInRing };
};

export const searchStatus = (feeds, offline) => {
  if (offline && feeds.length > 0) return 'offline';
  if (feeds.some(({ loading }) => loading)) return 'loading';
  const failed = feeds.filter(hasFailed);
  if (failed.length === 0) return 'ok';
  return failed.length === feeds.length ? 'error' : 'partial';
};

const kindState = (feeds, offline, noData) => {
  if (feeds.length === 0) return 'uncovered';
  if (feeds.some(({ loading }) => loading)) return 'loading';
  if (offline) return 'offline';
  if (feeds.some(hasFailed)) return 'failed';
  return noData ? 'noData' : 'ready';
};

/**
 * What a kind's chip and card need: its `state`, its `usableCount` (null while unknown), its
 * `nearest` usable point, and whether that lies `beyond` the radius.
 */
const describeKind = (kind, feeds, { found, feedsInRing }, offline) => {
  const { usableCount, first } = found[kind];
  const inRing = feeds.some(({ key }) => feedsInRing.has(key));
  const noData = kind === 'bike' && !inRing && feeds.some(({ points }) => points?.length === 0);
  // With a feed missing, "none here" and "the nearest is far off" might both be false.
  const whole = feeds.length > 0 && !noData && feeds.every(({ points }) => points);
  const nearest = usableCount > 0 || whole ? first : null;
  return {
    state: kindState(feeds, offline, noData),
    usableCount: usableCount > 0 || whole ? usableCount : null,
    nearest,
    beyond: nearest !== null && usableCount === 0,
  };
};

/** What failed, as `{ kind, provider }`. An operator is named while another of its kind shows. */
const failuresOf = (kind, feeds) => {
  const failed = feeds.filter(hasFailed);
  if (failed.length === 0) return [];
  const operators = unique(failed.map(({ providers }) => providers[0]));
  return failed.length === feeds.length
    ? [{ kind, provider: null }]
    : operators.map((provider) => ({ kind, provider }));
};

/** The oldest fetch of the live kinds that are shown, else the garages'. */
const oldestFetch = (shown, feeds) => {
  const dating = [
    shown.filter(({ kind }) => kind !== 'car'),
    shown,
    feeds.filter(({ points }) => points),
  ].find(({ length }) => length > 0);
  return dating ? Math.min(...dating.map(({ savedAt }) => savedAt)) : null;
};

/** The rest of a result, which is cheap to work out again as feeds load, fail and age. */
export const describeSearch = ({ query, feeds, offline }, ranked) => {
  const feedsOf = (kind) => feeds.filter((feed) => feed.kind === kind);
  const kinds = Object.fromEntries(
    query.kinds.map((kind) => [kind, describeKind(kind, feedsOf(kind), ranked, offline)]),
  );
  const beyond = Object.values(kinds).flatMap((kind) => (kind.beyond ? [kind.nearest] : []));
  const shown = feeds.filter(
    ({ key }) => ranked.feedsInRing.has(key) || beyond.some(({ feedKey }) => feedKey === key),
  );
  const reaches = (radiusM) => beyond.some(({ distanceM }) => distanceM <= radiusM);
  return {
    status: searchStatus(feeds, offline),
    searching: feeds.some(({ loading }) => loading),
    fetching: feeds.some(({ fetching }) => fetching),
    failedSources: offline ? [] : unique(feeds.filter(hasFailed).map(({ sourceKey }) => sourceKey)),
    failures: offline ? [] : query.kinds.flatMap((kind) => failuresOf(kind, feedsOf(kind))),
    kinds,
    beyond,
    widerRadiusM: RADIUS_CHOICES_M.find(reaches) ?? null,
    shownFeeds: shown.map(({ key }) => key),
    greyFeeds: feeds.filter((feed) => offline || looksGrey(feed)).map(({ key }) => key),
    ageMinutes: minutesToShow(shown),
    offlineDataTime: offline ? oldestFetch(shown, feeds) : null,
  };
};

export const kindsInState = ({ kinds }, state) =>
  Object.keys(kinds).filter((kind) => kinds[kind].state === state);

export const isGreyIn = (greyFeeds, { frozen, feedKey }) =>
  frozen === true || greyFeeds.includes(feedKey);
