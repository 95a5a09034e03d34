// What is being searched for, and the feeds that this needs.
import { wentUnanswered } from '../../api/sourceFault';
import { planFeeds } from '../../domain/feeds';
import { RETURNING, isOperatorOn, isWanted } from '../../domain/filters';
import { UNKNOWN_FEED } from '../feedCache';
import { selectConfig, selectFirstSearchHeld } from './basics';
import { derive, deriveFlat, deriveItems } from './derive';

/** The stored filters, with Returning laid over the bike minimum. */
export const selectFilters = derive(
  [({ filters }) => filters, ({ returning }) => returning.since !== null],
  ({ loaded, ...filters }, returning) =>
    returning ? { ...filters, minimums: { ...filters.minimums, bike: RETURNING } } : filters,
);

/** The spec's SearchQuery: `{ centre, origin, requestedAt, radiusM, kinds }`. */
const selectSearchQuery = derive(
  [({ search }) => search.place, ({ prefs }) => prefs.radiusM, ({ prefs }) => prefs.enabledKinds],
  (place, radiusM, kinds) => ({ ...place, radiusM, kinds }),
);

/** That query, with the rider's `filters`. */
export const selectQuery = derive([selectSearchQuery, selectFilters], (query, filters) => ({
  ...query,
  filters,
}));

const selectInReach = derive(
  [selectConfig, selectSearchQuery, ({ search }) => search.keptGarages],
  (config, query, keptGarages) => planFeeds(config, query, ({ key }) => keptGarages[key]),
);

/** The feeds to fetch: those in reach that some operator that is on needs. */
export const selectPlan = deriveFlat([selectInReach, selectFilters], (feeds, filters) =>
  feeds.filter((feed) => isWanted(feed, filters)),
);

export const selectOperatorsInReach = deriveFlat([selectInReach], (feeds) =>
  Array.from(new Set(feeds.flatMap(({ providers }) => providers))),
);

export const selectOperatorsOn = deriveFlat(
  [selectOperatorsInReach, selectFilters],
  (operators, filters) => operators.filter(({ id }) => isOperatorOn(filters, id)),
);

/**
 * Each feed in reach, wanted or not, with its state. It is `loading` while the search waits for it:
 * during its call, and also before the first one or between tries after a lost signal.
 */
export const selectFeedsInReach = deriveItems(
  [
    selectInReach,
    ({ feedCache }) => feedCache,
    selectFirstSearchHeld,
    ({ connection }) => connection.recoveryTries !== null,
  ],
  (feeds, states, held, recovering) =>
    feeds.map((feed) => {
      const state = states[feed.key] ?? UNKNOWN_FEED;
      const awaited = state.fault ? recovering && wentUnanswered(state.fault) : !state.points;
      return { ...feed, ...state, loading: held || state.fetching || awaited };
    }),
);

/** The planned feeds, with their states. */
export const selectFeeds = deriveItems([selectFeedsInReach, selectFilters], (feeds, filters) =>
  feeds.filter((feed) => isWanted(feed, filters)),
);
