import { wentUnanswered } from '../../api/sourceFault';
import { DAY_MS, hasNoGarages, isFresh } from '../../domain/freshness';
import { isQuotaSpent } from '../../domain/rests';
import { selectFirstSearchHeld, selectOfflineInDoubt } from '../selectors/basics';
import { selectPlan } from '../selectors/query';
import { selectResult } from '../selectors/result';

const isDue = (feed) => Boolean(feed.fault) || !isFresh(feed);

/**
 * Why a refresh is made. It fetches the feeds that it `wants`. For one that is resting it `waits`,
 * or passes it over, or `wakes` it. Nothing else spends a call.
 */
export const OCCASIONS = {
  // A search, a chip or an operator turned on, a new radius, Retry, or a tap on the age.
  tap: { wants: isDue, waits: true },
  pull: { wants: (feed) => isDue(feed) || hasNoGarages(feed), waits: true },
  // A sheet, the list or Find opened, or a return to the app.
  glance: { wants: isDue },
  backOnline: { wants: isDue, wakes: ({ fault }) => wentUnanswered(fault) },
  // The plan gained a feed by itself, as when the config or the preferences come late.
  newPlan: { wants: (feed) => isDue(feed) && !feed.asked },
};

/** Brings one feed up to date, if it `isNeeded` still. Resolves when its call has ended. */
export const refreshFeed = async ({ feedCache }, feed, occasion, isNeeded = () => true) => {
  const state = () => feedCache.stateOf(feed);
  // A saved copy can spare the call, and is what a reply is checked against.
  await feedCache.restore(feed);
  if (feedCache.restLeftMs(feed) > 0 && !occasion.wakes?.(state())) {
    if (!occasion.waits || state().queued || isQuotaSpent(state().fault)) return;
    await feedCache.waitOutRest(feed);
  }
  if (occasion.wants(state()) && isNeeded(state())) await feedCache.fetch(feed);
};

const couldChangeScreen = (app, { key, kind, points, ageMs, fault }) => {
  if (!app.read(selectPlan).some((planned) => planned.key === key)) return false;
  // Stations do not move, so a recent copy with none on screen says that a new one has none.
  const knowsItsStations = kind === 'bike' && !fault && points?.length > 0 && ageMs < DAY_MS;
  return !knowsItsStations || app.read(selectResult).shownFeeds.includes(key);
};

/** With all data fresh, no request would show whether NetInfo is right, so the cheapest is made. */
export const testOfflineHint = async (app) => {
  const { feedCache } = app;
  if (app.read(selectFirstSearchHeld)) return;
  const feeds = app.read(selectPlan);
  await Promise.all(feeds.map(feedCache.restore));
  const states = feeds.map(feedCache.stateOf);
  if (!app.read(selectOfflineInDoubt) || states.some(({ fetching }) => fetching)) return;
  const awake = states.filter((feed) => feedCache.restLeftMs(feed) === 0);
  const cheapest = awake.find(({ kind }) => kind === 'car') ?? awake[0];
  if (cheapest) await feedCache.fetch(cheapest);
};

/** Brings the search's feeds up to date, or `only` some of them. */
export const refresh = async (app, occasion, only = () => true) => {
  if (app.read(selectFirstSearchHeld)) return;
  const feeds = app.read(selectPlan).filter(only);
  const isNeeded = (state) => couldChangeScreen(app, state);
  await Promise.all([
    ...feeds.map((feed) => refreshFeed(app, feed, occasion, isNeeded)),
    occasion !== OCCASIONS.newPlan && testOfflineHint(app),
  ]);
};

export const glance = (app) => refresh(app, OCCASIONS.glance);

/** For Retry and the age. A spent quota allows no call, so the rider is told of it instead. */
export const retry = (app, kind) => {
  const isMeant = (feed) => !kind || feed.kind === kind;
  const { feeds, failures } = app.read(selectResult);
  const isOutOfQuota = (feed) =>
    isMeant(feed) && isQuotaSpent(feed.fault) && app.feedCache.restLeftMs(feed) > 0;
  if (failures.length > 0 && feeds.some(isOutOfQuota)) app.toasts.show({ type: 'failures' });
  return refresh(app, OCCASIONS.tap, isMeant);
};
