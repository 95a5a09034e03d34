import { landingPoint, regionsByNearness } from '../domain/coverage';
import { regionFeeds } from '../domain/feeds';
import { SEOUL_CITY_HALL, isInKorea } from '../domain/korea';
import { localName, t } from '../i18n';
import { failureText, showToast } from './toasts';

/** The regions to offer for a kind, best first. With none, the offer is Seoul. */
export const offeredRegions = (config, kind, centre) =>
  regionsByNearness(config, kind, isInKorea(centre) ? centre : SEOUL_CITY_HALL);

/** Takes a rider with no coverage to somewhere that has it. */
export const createTrips = (store, { search, viewport }) => {
  const arriveAt = (spot) => {
    viewport.touch();
    viewport.frame(spot);
    search.searchAt(spot, 'mapCentre');
  };

  const goToCoverage = async (kind) => {
    const { config, result } = store.getState();
    const sheet = { type: 'coverage', kind, travelling: true };
    store.setState({ sheet });

    const regions = offeredRegions(config, kind, result.query.centre);
    for (const region of regions) {
      const feeds = regionFeeds(config, region);
      await Promise.all(feeds.map(search.cache.freshen));
      // Closing the sheet, or a newer search, calls the trip off.
      if (store.getState().sheet !== sheet) return;

      const states = feeds.map(search.cache.stateOf);
      const landing = landingPoint(
        region,
        states.flatMap(({ points }) => points ?? []),
      );
      if (landing) {
        arriveAt(landing);
        const names = { empty: localName(regions[0]), shown: localName(region) };
        if (region !== regions[0]) showToast(store, t('trip_diverted', names));
        return;
      }
      if (states.some(({ fault }) => fault)) break;
    }
    store.setState({ sheet: null });
    showToast(store, failureText([kind]));
  };

  return {
    goToCoverage,
    goToSeoul: () => arriveAt(SEOUL_CITY_HALL),
    offerCoverage: (kind) => store.setState({ sheet: { type: 'coverage', kind } }),
  };
};
