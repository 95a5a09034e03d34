import { planFeeds } from '../../domain/feeds';
import { defineStore } from './defineStore';

const INITIAL = {
  // The spec's SearchQuery, and the feeds that it needs.
  query: null,
  feeds: [],
  // While the first fix is awaited, saved points show but no call is spent.
  previewing: true,
  // Whether the map may show. The first requests leave before it, since it is slow to mount.
  started: false,
  // The two seconds after a tapped search, by when they began, and a tap that waits for their end.
  restingSince: null,
  queuedTap: null,
};

/** What is being searched for, and when the next tap may search again. */
export const createSearch = ({ preferences, regions, feedCache }) =>
  defineStore(INITIAL, (set, get) => {
    const plan = (place, previewing) => {
      const { radiusM, enabledKinds } = preferences.getState().prefs;
      const query = { ...place, radiusM, kinds: enabledKinds };
      const feeds = planFeeds(regions.getState().config, query, feedCache.keptCopyOf);
      set({ query, feeds, previewing });
      feeds.forEach(feedCache.restore);
    };
    return {
      moveTo: ({ lat, lng }, origin, previewing = false) =>
        plan({ centre: { lat, lng }, origin, requestedAt: new Date().toISOString() }, previewing),
      /** Takes up the present radius, kinds and config, at the same place. */
      replan: () => get().query && plan(get().query, get().previewing),
      noteStarted: () => set({ started: true }),
      setResting: (resting) =>
        set({ restingSince: resting ? performance.now() : null, queuedTap: null }),
      queueTap: (queuedTap) => set({ queuedTap }),
    };
  });
