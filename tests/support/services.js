import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { fetchFeed } from '../../src/api/fetchFeed';
import { planFeeds, regionFeeds } from '../../src/domain/feeds';
import { SEOUL_CITY_HALL } from '../../src/domain/korea';
import { log } from '../../src/utils/log';
import { listen } from '../../stand-in/server';
import { createStandIn } from '../../stand-in/standIn';

export const regionById = (id) => BUILT_IN_CONFIG.regions.find((region) => region.id === id);

const firstFeedOf = (id) => regionFeeds(BUILT_IN_CONFIG, regionById(id))[0];

/** One feed of each source. */
export const FEEDS = {
  'seoul-bike': firstFeedOf('seoul'),
  'portal-bike': firstFeedOf('daejeon'),
  'portal-scooter': firstFeedOf('sejong-scooter'),
  'portal-car': planFeeds(BUILT_IN_CONFIG, {
    centre: SEOUL_CITY_HALL,
    radiusM: 1000,
    kinds: ['car'],
  })[0],
};

/**
 * Gives each test of the enclosing block a new stand-in on loopback, and the lines logged.
 * A test may set `intercept(request, response)`, and return a true value for a call it has answered.
 */
export const withStandIn = (makeDataset) => {
  const rig = {
    fetch: (source, { services = rig.services, ...options } = {}) =>
      fetchFeed(FEEDS[source], services, options),
    faultOf: (source, options) =>
      rig.fetch(source, options).then(
        () => Promise.reject(new Error(`${source} did not fail`)),
        (fault) => fault,
      ),
    callsForPage: (page) => rig.standIn.calls.filter((call) => call.page === page).length,
  };
  let server;

  beforeEach(async () => {
    const standIn = createStandIn({ dataset: makeDataset(), config: BUILT_IN_CONFIG });
    server = await listen(
      (...exchange) => rig.intercept?.(...exchange) || standIn.handle(...exchange),
    );
    const access = (name) => ({ origin: server.url, key: standIn.keys[name] });
    const services = { seoul: access('seoul'), portal: access('portal') };
    Object.assign(rig, { standIn, services, url: server.url, logged: [], intercept: null });
    for (const level of ['info', 'warn']) {
      jest.spyOn(log, level).mockImplementation((line) => rig.logged.push(line));
    }
  });

  afterEach(() => {
    jest.restoreAllMocks();
    return server.close();
  });

  return rig;
};
