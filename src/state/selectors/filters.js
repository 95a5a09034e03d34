import isEqual from 'fast-deep-equal';
import { DEFAULT_FILTERS, isOperatorOn } from '../../domain/filters';
import { isFrozen, looksGrey } from '../../domain/freshness';
import { selectProviders } from './basics';
import { derive, deriveItems } from './derive';
import { selectAllLeftOut, selectOffPoints } from './gaps';
import { selectFeedsInReach, selectFilters, selectOperatorsInReach } from './query';
import { selectPoints } from './result';

/** An operator that the config no longer has does not count. */
export const selectAnyFilterSet = derive([selectFilters, selectProviders], (filters, providers) => {
  const offOperators = filters.offOperators.filter((id) => providers.some((one) => one.id === id));
  return !isEqual({ ...filters, offOperators }, DEFAULT_FILTERS);
});

const standingOf = (feeds, on) => {
  if (feeds.some(isFrozen)) return 'frozen';
  if (!on) return feeds.every(({ points }) => points) ? 'counted' : 'off';
  if (feeds.some(({ points }) => points)) return 'counted';
  return feeds.some(({ loading }) => loading) ? 'loading' : 'failed';
};

/**
 * Each operator in reach, as `{ provider, on, standing, usableCount, old }`. Its standing is
 * 'counted', 'frozen', 'leftOut', 'loading', 'failed', or 'off' while its points are not loaded.
 */
export const selectOperatorChoices = deriveItems(
  [
    selectOperatorsInReach,
    selectFeedsInReach,
    selectFilters,
    selectAllLeftOut,
    selectPoints,
    selectOffPoints,
  ],
  (operators, feedsInReach, filters, leftOut, onPoints, offPoints) =>
    operators.map((provider) => {
      const on = isOperatorOn(filters, provider.id);
      const feeds = feedsInReach.filter(({ providers }) => providers.includes(provider));
      const usable = (on ? onPoints : offPoints).filter(
        (point) => point.usable && point.providerId === provider.id,
      );
      const standing = leftOut.includes(provider) ? 'leftOut' : standingOf(feeds, on);
      return { provider, on, standing, usableCount: usable.length, old: feeds.some(looksGrey) };
    }),
);
