import { wentUnanswered } from '../api/sourceFault';
import { DAY_MS, hasNoGarages } from '../domain/freshness';
import { isInDoubt } from './stores/connection';

const REFUSAL_REST_MS = 60 * 1000;

// Stations do not move, so a recent copy with none on screen says that a call would change nothing.
const couldShow = ({ kind, points, ageMs, shown, fault }) =>
  kind !== 'bike' || shown || Boolean(fault) || !points?.length || ageMs >= DAY_MS;

const hasRested = ({ fault, faultAt }) =>
  !fault || wentUnanswered(fault) || Math.abs(Date.now() - faultAt) > REFUSAL_REST_MS;

const ALL = { asks: couldShow };
const UNLESS_REFUSED = { asks: (feed) => couldShow(feed) && hasRested(feed) };
const NEW_ONLY = { asks: (feed) => couldShow(feed) && !feed.asked, testsHint: false };

/**
 * Which feeds each act refreshes. A feed that it `asks` for is fetched if it is stale or failed,
 * and one that it `forces` is fetched even if fresh. Nothing else spends a call on a search.
 */
const POLICY = {
  search: ALL,
  chipOn: ALL,
  radius: ALL,
  retry: ALL,
  ageTap: ALL,
  pull: { ...ALL, forces: hasNoGarages },
  sheet: UNLESS_REFUSED,
  list: UNLESS_REFUSED,
  return: UNLESS_REFUSED,
  chipOff: NEW_ONLY,
  lateSettings: NEW_ONLY,
  backOnline: { asks: ({ fault, fetching }) => Boolean(fault) || fetching },
  offlineHint: { asks: () => false },
};

/** Brings the search's feeds up to date for an act. Resolves when its calls have ended. */
export const refreshFor = async ({ search, result, feedCache, connection }, act) => {
  const { asks, forces, testsHint = true } = POLICY[act];
  const { feeds, previewing } = search.getState();
  if (previewing) return;
  const isPlanned = ({ key }) => search.getState().feeds.some((feed) => feed.key === key);

  // A saved copy can spare the call, and is what a reply is checked against.
  const restored = feeds.map(feedCache.restore);
  const calls = feeds.map(async (feed, index) => {
    await restored[index];
    const shown = result.getState().shownFeeds.includes(feed.key);
    const state = { ...feedCache.stateOf(feed), shown };
    if (isPlanned(feed) && asks(state)) await feedCache.fetch(feed, forces?.(state));
  });

  await Promise.all(restored);
  const idle = feeds.every((feed) => !feedCache.stateOf(feed).fetching);
  const cheapest = feeds.find(({ kind }) => kind === 'car') ?? feeds[0];
  if (testsHint && idle && cheapest && isInDoubt(connection.getState())) {
    calls.push(feedCache.fetch(cheapest, true));
  }
  await Promise.all(calls);
};
