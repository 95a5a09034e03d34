import { useMemo } from 'react';
import { toMarkers } from '../../components/map/markers';
import { isGreyIn } from '../../domain/searchResult';

/** The markers of a scene. They do not depend on its fix, so a step of the rider's redraws none. */
export const useMarkers = ({ clusterer, view, selected, providers, greyFeeds, query }) => {
  const { minimums } = query.filters;
  return useMemo(
    () =>
      toMarkers(clusterer.clustersIn(view, selected), {
        providers,
        minimums,
        selectedId: selected?.id,
        isGrey: (point) => isGreyIn(greyFeeds, point),
      }),
    [clusterer, view, selected, providers, greyFeeds, minimums],
  );
};
