import { isInBackground } from '../device/foreground';
import { metresBetween } from '../domain/distance';
import { planFeeds } from '../domain/feeds';
import { isDue } from '../domain/freshness';
import { isFixAway } from '../domain/reSearch';
import { createFeedCache } from './feedCache';
import { createReachability, wentUnanswered } from './reachability';
import { createResultPublisher } from './resultPublisher';
import { createFailureToast } from './toasts';
import { trackUsage } from './usage';

const FAILURE_REST_MS = 60 * 1000;

// Which feeds each kind of act may spend a call on.
const isNew = (feed) => !feed.requested && (!feed.points || feed.restoredStale);
// Opening the sheet should not hammer a service that has just refused.
const isDueAndRested = (feed) =>
  isDue(feed) &&
  (!feed.fault ||
    wentUnanswered(feed.fault) ||
    Math.abs(Date.now() - feed.faultAt) > FAILURE_REST_MS);

/**
 * Runs searches. Replies only fill the cache, and the result is always derived from the latest
 * query, so a late reply cannot overwrite a newer search.
 */
export const createSearch = (store, { services, savedPoints, preferences, signal }) => {
  const reachability = createReachability();
  const publishResult = createResultPublisher(store);
  const reportFailures = createFailureToast(store, () => retry());
  let place = null;
  let query = null;
  let feeds = [];
  // While the first fix is awaited, saved points show but no call is spent.
  let previewing = false;
  let onSearch;
  const firstSearch = new Promise((resolve) => (onSearch = resolve));

  const publish = () => {
    if (!query || signal.aborted) return;
    const states = feeds
      .map(cache.stateOf)
      .map((feed) => (previewing ? { ...feed, loading: true } : feed));
    publishResult(query, states, reachability.isOffline());
    reportFailures(states, reachability.isOffline());
  };
  const cache = createFeedCache({ services, savedPoints, reachability, onChange: publish });
  signal.addEventListener('abort', cache.stop);

  const testConnection = () => {
    if (!reachability.isInDoubt() || feeds.some((feed) => cache.stateOf(feed).fetching)) return;
    const cheapest = feeds.find(({ kind }) => kind === 'car') ?? feeds[0];
    if (cheapest) cache.request(cheapest);
  };

  const run = (isWanted, { testsConnection = true } = {}) => {
    if (!place || signal.aborted) return;
    const { config, prefs } = store.getState();
    query = { ...place, radiusM: prefs.radiusM, kinds: prefs.enabledKinds };
    feeds = planFeeds(config, query, cache.holding);
    feeds.forEach(cache.restore);
    if (!previewing) {
      for (const feed of feeds) {
        const state = cache.stateOf(feed);
        if (!state.loading && isWanted(state)) cache.freshen(feed);
      }
      if (testsConnection) testConnection();
    }
    publish();
  };
  const retry = () => run(isDue);
  const refresh = () => run(isDueAndRested);

  const placeAt = ({ lat, lng, approximate = false }, origin) => ({
    centre: { lat, lng },
    origin,
    approximate,
    requestedAt: new Date().toISOString(),
  });

  const preview = (centre) => {
    previewing = true;
    place = placeAt(centre, 'mapCentre');
    run(isDue);
  };

  const searchAt = (spot, origin) => {
    const moved = !place || metresBetween(place.centre, spot) > 1;
    previewing = false;
    place = placeAt(spot, origin);
    store.setState(({ fix, sheet, searchCount }) => ({
      searchCount: searchCount + 1,
      grantedSinceSearch: false,
      fixAway: isFixAway(fix, spot, false),
      sheet: moved ? null : sheet,
    }));
    retry();
    onSearch();
    preferences.change({ lastCentre: place.centre });
    trackUsage(store, 'search', { origin, radiusM: query.radiusM, kinds: query.kinds });
  };

  const onOfflineHint = (offline) => {
    if (!reachability.hint(offline) || !query) return;
    const anyFailed = feeds.some((feed) => cache.stateOf(feed).fault);
    if (!offline && anyFailed && !isInBackground()) retry();
    if (offline && !previewing && !isInBackground()) testConnection();
    publish();
  };

  return {
    cache,
    firstSearch,
    preview,
    searchAt,
    retry,
    refresh,
    replan: () => run(isNew, { testsConnection: false }),
    onOfflineHint,
    isPreviewing: () => previewing,
  };
};
