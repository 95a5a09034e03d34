import { cityFeeds } from '../../domain/cities';
import { DEFAULT_FILTERS, toBatches } from '../../domain/filters';
import { landingSpot } from '../../domain/landing';
import { isUsable } from '../../domain/mobilityPoint';
import { localName, t } from '../../i18n';
import { selectConfig } from '../selectors/basics';
import { selectQuery } from '../selectors/query';
import { admit } from './filtering';
import { OCCASIONS, refreshFeed } from './refreshing';
import { moveAndSearch } from './searching';
import { touchMap } from './steering';

const landingIn = (feed, filters) => {
  const [{ points, minimum }] = toBatches([feed], filters);
  return landingSpot(
    feed.area,
    points.filter((point) => isUsable(point, minimum)),
  );
};

/**
 * Goes to a city's rides as soon as any of its feeds has some, and then calls `onLanding`.
 * Choosing another city, touching the map or `callOffTrip` ends the trip.
 */
export const goToCity = async (app, city, onLanding) => {
  const query = app.read(selectQuery);
  const feeds = cityFeeds(app.read(selectConfig), city, query);
  const isGoing = () => app.read(({ trips }) => trips.goingTo === city.id);
  touchMap(app);
  app.trips.begin(city.id);

  const tryToLand = (feed) => {
    const state = app.feedCache.stateOf(feed);
    if (!isGoing() || !state.points) return;
    // Where filters hide all of a city, its map says so, which "no rides" would not.
    const spot = landingIn(state, query.filters) ?? landingIn(state, DEFAULT_FILTERS);
    if (!spot) return;
    app.trips.end();
    app.sheet.close();
    moveAndSearch(app, spot, 'mapCentre');
    admit(app, { kind: feed.kind, providerId: feed.providers[0].id });
    onLanding?.();
  };
  const visit = async (feed) => {
    await app.feedCache.restore(feed);
    tryToLand(feed);
    await refreshFeed(app, feed, OCCASIONS.tap, isGoing);
    tryToLand(feed);
  };
  await Promise.all(feeds.map(visit));

  if (!isGoing()) return;
  const deadEnd = feeds.some((feed) => app.feedCache.stateOf(feed).fault) ? 'failed' : 'empty';
  app.trips.end(deadEnd);
  app.toasts.show({ type: 'message', text: t(`trip_${deadEnd}`, { region: localName(city) }) });
};

export const callOffTrip = (app) => app.trips.callOff();
