import { useCallback } from 'react';
import { isGreyIn } from '../../domain/searchResult';
import { useFrom, useProviders } from '../../state/AppStateProvider';

/** Returns a function that gives a point's `{ provider, grey }`. */
export const usePointLook = () => {
  const providers = useProviders();
  const greyFeeds = useFrom('result', (result) => result.greyFeeds);
  return useCallback(
    (point) => ({
      provider: providers.find(({ id }) => id === point.providerId),
      grey: isGreyIn(greyFeeds, point),
    }),
    [providers, greyFeeds],
  );
};
