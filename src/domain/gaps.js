// Why a kind has nothing to offer, where "no rides" would be untrue or would not help.
import { isWanted } from './filters';
import { isUsable } from './mobilityPoint';

/** The operators that a garage reply was asked for, and holds nothing of. */
export const leftOutOperators = (feeds) =>
  feeds
    .filter(({ kind, points }) => kind === 'car' && points)
    .flatMap(({ providers, points }) =>
      providers.filter(({ id }) => !points.some(({ providerId }) => providerId === id)),
    );

/**
 * The kinds with nothing usable in the ring, where clearing the filters could change that.
 * `offPoints` are the points there of operators that are off, as far as they are loaded.
 */
export const kindsHiddenByFilters = ({ query, kinds, points }, offPoints, feedsInReach) => {
  const isUnknown = (feed) => !feed.points && !isWanted(feed, query.filters);
  return query.kinds.filter((kind) => {
    const wouldDo = (point) => point.kind === kind && isUsable(point);
    return (
      kinds[kind].state !== 'loading' &&
      kinds[kind].usableCount === 0 &&
      (points.some(wouldDo) ||
        offPoints.some(wouldDo) ||
        feedsInReach.some((feed) => feed.kind === kind && isUnknown(feed)))
    );
  });
};

const emptyStationCount = ({ kinds, points }) => {
  if (kinds.bike?.usableCount !== 0) return 0;
  const stations = points.filter(({ kind }) => kind === 'bike');
  return stations.every(({ availableCount }) => availableCount === 0) ? stations.length : 0;
};

/**
 * The one thing to say about an empty search, or null. It has a `reason`: 'uncovered', 'filtered',
 * 'noRides', 'allEmpty' with the stations' `count`, or 'leftOut' where only operators that the data
 * leaves out could have had a ride. If filters hide anything, it has those `kinds` too.
 */
export const emptinessOf = (result, hiddenKinds, leftOut) => {
  const { kinds, points, status } = result;
  const covered = Object.keys(kinds).filter((kind) => kinds[kind].state !== 'uncovered');
  if (covered.length === 0) return { reason: 'uncovered' };
  const carsUnknown = leftOut.length > 0 && !kinds.car.nearest;
  if (hiddenKinds.length > 0) {
    const onlyCars = hiddenKinds.every((kind) => kind === 'car');
    return { reason: onlyCars && carsUnknown ? 'leftOut' : 'filtered', kinds: hiddenKinds };
  }
  if (status === 'ok' && points.length === 0) {
    return { reason: covered.length === 1 && carsUnknown ? 'leftOut' : 'noRides' };
  }
  const count = emptyStationCount(result);
  return count > 0 ? { reason: 'allEmpty', count } : null;
};
