import { chooseServices } from '../api/services';
import { allowsSampleData, buildSettings } from '../device/settings';
import { createFeedCache } from './feedCache';
import { createConnection } from './stores/connection';
import { createGuide } from './stores/guide';
import { createHandOff } from './stores/handOff';
import { createLocation } from './stores/location';
import { createMap } from './stores/map';
import { createPreferences } from './stores/preferences';
import { createRegions } from './stores/regions';
import { createResult } from './stores/result';
import { createSearch } from './stores/search';
import { createToasts } from './stores/toasts';

/** The `app` that every act takes first. Making it starts nothing; `useRunning` does that. */
export const createAppState = () => {
  const settings = buildSettings();
  const services = chooseServices(settings, allowsSampleData());
  const app = {
    settings,
    services,
    preferences: createPreferences(),
    regions: createRegions(services.regionConfigUrl),
    location: createLocation(),
    connection: createConnection(),
    map: createMap(),
    toasts: createToasts(),
  };
  app.feedCache = createFeedCache(app);
  app.search = createSearch(app);
  app.result = createResult(app);
  app.guide = createGuide(app);
  app.handOff = createHandOff(app);
  return app;
};
