// The one SearchResult. It follows the latest query, so a late reply cannot overwrite a newer search.
import { toBatches } from '../../domain/filters';
import { describeSearch, findPoints } from '../../domain/searchResult';
import { selectOffline } from './basics';
import { derive, deriveFlat, deriveItems } from './derive';
import { selectFeeds, selectFeedsInReach, selectFilters, selectQuery } from './query';

// Without their ages and faults, so that points are ranked again only when they have changed.
const selectLoadedFeeds = deriveItems([selectFeeds], (feeds) =>
  feeds.flatMap(({ key, kind, points }) => (points ? [{ key, kind, points }] : [])),
);

const selectBatches = derive([selectLoadedFeeds, selectFilters], toBatches);

/** All that `findPoints` gives: the costly part. */
export const selectFound = derive([selectBatches, selectQuery], findPoints);

export const selectPoints = (state) => selectFound(state).points;

/** That, with the `feeds` and all that `describeSearch` gives. */
export const selectResult = derive(
  [selectFound, selectFeeds, selectFeedsInReach, selectOffline],
  (found, feeds, feedsInReach, offline) => ({
    ...found,
    ...describeSearch({ query: found.query, feeds, feedsInReach, offline }, found),
    feeds,
  }),
);

export const selectGreyFeeds = deriveFlat([selectResult], ({ greyFeeds }) => greyFeeds);
