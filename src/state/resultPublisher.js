import { createClusterer } from '../domain/clustering';
import { looksStale } from '../domain/freshness';
import { rankPoints } from '../domain/ranking';
import { describeSearch, lingeringPoints } from '../domain/searchResult';

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** Derives the one SearchResult, ranking and clustering again only when their inputs change. */
export const createResultPublisher = (store) => {
  let rankedFrom = [];

  return (query, feeds, offline) => {
    const before = store.getState();
    const batches = feeds
      .filter(({ points }) => points)
      .map((feed) => ({ points: feed.points, stale: looksStale(feed, offline) }));
    const inputs = [query.centre, query.radiusM, ...batches.flatMap(Object.values)];
    const points = sameItems(inputs, rankedFrom)
      ? before.result.points
      : rankPoints(batches, query);
    rankedFrom = inputs;

    const result = describeSearch({ query, feeds, points, offline });
    const lingering = lingeringPoints(before.shownPoints, result).filter(({ providerId }) =>
      before.config.providers.some(({ id }) => id === providerId),
    );
    const shownPoints = lingering.length > 0 ? points.concat(lingering) : points;
    const clusterer =
      shownPoints === before.shownPoints ? before.clusterer : createClusterer(shownPoints);
    store.setState({ result, shownPoints, clusterer });
  };
};
