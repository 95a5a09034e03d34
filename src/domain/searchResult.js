import { looksGrey, minutesToShow } from './freshness';
import { nearestUsable } from './nearest';
import { rankPoints } from './ranking';
import { isQuotaSpent } from './rests';
import { RADIUS_CHOICES_M } from './userPrefs';

const unique = (values) => Array.from(new Set(values));

const kindsAmong = (feeds) => unique(feeds.map(({ kind }) => kind));

const hasFailed = ({ fault, loading }) => Boolean(fault) && !loading;

/**
 * The costly part of a result, which depends only on the query and the batches. Besides those it
 * has the ranked `points`, the keys of the `feedsInRing`, and `byKind`, a `{ usableCount, first }`
 * for each kind, where `first` may lie beyond the radius.
 */
export const findPoints = (batches, query) => {
  const points = rankPoints(batches, query);
  const byKind = Object.fromEntries(query.kinds.map((kind) => [kind, { usableCount: 0 }]));
  const feedsInRing = new Set();
  for (const point of points) {
    feedsInRing.add(point.feedKey);
    if (!point.usable) continue;
    byKind[point.kind].usableCount += 1;
    byKind[point.kind].first ??= point;
  }
  for (const kind of query.kinds) {
    byKind[kind].first ??= nearestUsable({ batches, query }, kind, query.centre);
  }
  return { query, batches, points, byKind, feedsInRing };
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

// A kind whose operators here are all off.
const FILTERED_OUT = { state: 'filteredOut', usableCount: 0, nearest: null, beyond: false };

/**
 * What a kind's chip and card need: its `state`, its `usableCount` (null while unknown), its
 * `nearest` usable point, and whether that lies `beyond` the radius.
 */
const describeKind = (kind, feeds, { byKind, feedsInRing }, offline) => {
  const { usableCount, first } = byKind[kind];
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

/**
 * What failed, as `{ kind, provider, quotaSpent }`. An operator is named only while another of its
 * kind shows.
 */
const failuresOf = (kind, feeds) => {
  const failed = feeds.filter(hasFailed);
  const failure = (provider, ofFeeds) => ({
    kind,
    provider,
    quotaSpent: ofFeeds.every(({ fault }) => isQuotaSpent(fault)),
  });
  if (failed.length === 0) return [];
  if (failed.length === feeds.length) return [failure(null, failed)];
  return unique(failed.map(({ providers }) => providers[0])).map((provider) =>
    failure(
      provider,
      failed.filter(({ providers }) => providers.includes(provider)),
    ),
  );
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
export const describeSearch = ({ query, feeds, feedsInReach = feeds, offline }, ranked) => {
  const feedsOf = (kind) => feeds.filter((feed) => feed.kind === kind);
  const isFilteredOut = (kind) =>
    feedsOf(kind).length === 0 && feedsInReach.some((feed) => feed.kind === kind);
  const kinds = Object.fromEntries(
    query.kinds.map((kind) => [
      kind,
      isFilteredOut(kind) ? FILTERED_OUT : describeKind(kind, feedsOf(kind), ranked, offline),
    ]),
  );
  const beyond = Object.values(kinds).flatMap((kind) => (kind.beyond ? [kind.nearest] : []));
  const shown = feeds.filter(
    ({ key }) => ranked.feedsInRing.has(key) || beyond.some(({ feedKey }) => feedKey === key),
  );
  const oldKinds = kindsAmong(shown.filter((feed) => minutesToShow([feed]) !== null));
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
    // Null while all that shows is old, and the age need name no kind.
    oldKinds: oldKinds.length < kindsAmong(shown).length ? oldKinds : null,
    offlineDataTime: offline ? oldestFetch(shown, feeds) : null,
  };
};

export const kindsInState = ({ kinds }, state) =>
  Object.keys(kinds).filter((kind) => kinds[kind].state === state);

export const isGreyIn = (greyFeeds, { frozen, feedKey }) =>
  frozen === true || greyFeeds.includes(feedKey);
