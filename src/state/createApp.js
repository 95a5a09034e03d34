import { chooseServices } from '../api/services';
import { allowsSampleData, buildSettings } from '../device/settings';
import { DEFAULT_FILTERS, FILTER_FIELDS } from '../domain/filters';
import { NO_RECENT_PLACES, RECENT_FIELDS } from '../domain/recentPlaces';
import { DEFAULT_PREFS, PREFS_FIELDS } from '../domain/userPrefs';
import { combineStores } from './combineStores';
import { createFeedCache } from './feedCache';
import { createCamera } from './stores/camera';
import { createConnection } from './stores/connection';
import { createFixWait } from './stores/fixWait';
import { createHandOff } from './stores/handOff';
import { createLocation } from './stores/location';
import { createRegions } from './stores/regions';
import { createReturning } from './stores/returning';
import { createSearch } from './stores/search';
import { createSheet } from './stores/sheet';
import { createStoredChoices } from './stores/storedChoices';
import { createTapWindow } from './stores/tapWindow';
import { createToasts } from './stores/toasts';
import { createTrips } from './stores/trips';

/**
 * The `app` that every act takes first: each store by name, and all that `combineStores` gives.
 * Making an app starts nothing; `useRunning` does that.
 */
export const createApp = () => {
  const settings = buildSettings();
  const services = chooseServices(settings, allowsSampleData());
  const connection = createConnection();
  const stores = {
    prefs: createStoredChoices('prefs', DEFAULT_PREFS, PREFS_FIELDS),
    filters: createStoredChoices('filters', DEFAULT_FILTERS, FILTER_FIELDS),
    recent: createStoredChoices('recent', NO_RECENT_PLACES, RECENT_FIELDS),
    returning: createReturning(),
    regions: createRegions(services.regionConfigUrl),
    connection,
    feedCache: createFeedCache({ services, connection }),
    location: createLocation(),
    fixWait: createFixWait(),
    search: createSearch(),
    tapWindow: createTapWindow(),
    trips: createTrips(),
    camera: createCamera(),
    sheet: createSheet(),
    toasts: createToasts(),
    handOff: createHandOff(),
  };

  return { ...stores, ...combineStores(stores, { settings, services }) };
};
