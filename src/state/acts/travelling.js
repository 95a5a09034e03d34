import { cityFeeds, landingPoint } from '../../domain/cities';
import { arriveAt, toggleKind } from './searching';

/** Goes to a usable point of a city, as soon as any of its feeds has one. */
export const goToCity = async (app, city, kinds) => {
  const { map, feedCache, preferences } = app;
  const isOn = ({ kind }) => preferences.getState().prefs.enabledKinds.includes(kind);
  const feeds = cityFeeds(app.regions.getState().config, city, isOn);
  const sheet = { type: 'cities', kinds, trip: { city, status: 'going' } };
  map.openSheet(sheet);
  // Landing, closing the sheet or choosing again all end the trip.
  const isGoing = () => map.getState().sheet === sheet;

  const tryToLand = (feed) => {
    const spot = isGoing() && landingPoint(feed.area, feedCache.stateOf(feed).points ?? []);
    if (!spot) return;
    map.closeSheet();
    arriveAt(app, spot, 'mapCentre');
    if (!isOn(feed)) toggleKind(app, feed.kind);
  };
  const visit = async (feed) => {
    await feedCache.restore(feed);
    tryToLand(feed);
    if (isGoing()) await feedCache.fetch(feed);
    tryToLand(feed);
  };
  await Promise.all(feeds.map(visit));

  const status = feeds.some((feed) => feedCache.stateOf(feed).fault) ? 'failed' : 'empty';
  if (isGoing()) map.openSheet({ ...sheet, trip: { city, status } });
};
