import { isGreyIn } from '../../domain/searchResult';
import { useSelectParts } from '../../state/hooks';
import { selectProviders } from '../../state/selectors/basics';
import { selectFilters } from '../../state/selectors/query';
import { selectGreyFeeds } from '../../state/selectors/result';

/** A point's look, as pointText.js describes it. */
export const usePointLook = (point) =>
  useSelectParts((state) => ({
    provider: selectProviders(state).find(({ id }) => id === point.providerId),
    grey: isGreyIn(selectGreyFeeds(state), point),
    minimum: selectFilters(state).minimums[point.kind],
  }));
