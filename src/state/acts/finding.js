import { metresOutside } from '../../domain/coverage';
import { namedFeeds } from '../../domain/feeds';
import { isWanted } from '../../domain/filters';
import { recentPoint, withPlace } from '../../domain/recentPlaces';
import { measurePoint } from '../../domain/ranking';
import { whenIdle } from '../../utils/timing';
import { selectConfig } from '../selectors/basics';
import { selectFilters } from '../selectors/query';
import { admit } from './filtering';
import { openSheet } from './picking';
import { OCCASIONS, glance, refreshFeed } from './refreshing';
import { moveAndSearch } from './searching';
import { goToCity } from './travelling';

const hasRecentStation = ({ kind, area, providers }, places) =>
  kind === 'bike' &&
  places.some(
    ({ point }) => point?.providerId === providers[0].id && metresOutside(area, point) <= 0,
  );

/** Brings the counts that Find shows up to date, and reads the saved names, a feed at a time. */
export const enterFind = async (app) => {
  const places = app.read(({ recent }) => recent.places);
  const filters = app.read(selectFilters);
  const saved = app.feedCache.savedKeys();
  const feeds = namedFeeds(app.read(selectConfig), saved);
  app.sheet.close();
  glance(app);
  for (const feed of feeds) {
    if (isWanted(feed, filters) && hasRecentStation(feed, places))
      refreshFeed(app, feed, OCCASIONS.glance);
  }
  for (const feed of feeds.filter(({ key }) => saved.includes(key))) {
    await whenIdle();
    await app.feedCache.restore(feed);
  }
};

const remember = (app, place) =>
  app.recent.change(({ places }) => ({ places: withPlace(places, place) }));

export const pickPoint = (app, point) => {
  remember(app, recentPoint(point));
  moveAndSearch(app, point, 'mapCentre');
  admit(app, point);
  openSheet(app, { type: 'point', point: measurePoint(point, point, {}) });
};

export const pickCity = (app, city, onLanding) =>
  goToCity(app, city, () => {
    remember(app, { cityId: city.id });
    onLanding();
  });

export const clearRecent = (app) => app.recent.change(() => ({ places: [] }));
