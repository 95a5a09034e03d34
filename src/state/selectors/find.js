import { namedFeeds } from '../../domain/feeds';
import { createNameIndex } from '../../domain/find/nameIndex';
import { selectConfig, selectFix } from './basics';
import { selectCities } from './cities';
import { derive, deriveFlat, deriveItems } from './derive';
import { selectQuery } from './query';

const selectKnownKeys = deriveFlat([({ feedCache }) => feedCache], Object.keys);

const selectNamedFeeds = derive([selectConfig, selectKnownKeys], namedFeeds);

/** Each loaded feed of stations or garages, in reach or not, with its state. The newest is first. */
export const selectFindableFeeds = deriveItems(
  [selectNamedFeeds, ({ feedCache }) => feedCache],
  (feeds, states) =>
    feeds
      .map((feed) => ({ ...feed, ...states[feed.key] }))
      .filter(({ points }) => points)
      .sort((a, b) => b.savedAt - a.savedAt),
);

const selectFindablePoints = deriveItems([selectFindableFeeds], (feeds) =>
  feeds.map(({ key, points }) => ({ key, points })),
);

/** A name index for each of those feeds, with its `feedKey`. Garage replies overlap. */
export const selectNameIndexes = derive([selectFindablePoints], (feeds) => {
  const seen = new Set();
  const isNew = ({ id }) => !seen.has(id) && seen.add(id);
  return feeds.map(({ key, points }) => ({
    ...createNameIndex(points.filter(isNew)),
    feedKey: key,
  }));
});

/** The recent places that the config still has: `{ city }`, or `{ point }` with a `feedKey` if loaded. */
export const selectRecentPlaces = derive(
  [({ recent }) => recent.places, selectConfig, selectCities, selectFindablePoints],
  (places, { providers }, cities, feeds) =>
    places.flatMap((place) => {
      if (place.cityId) {
        const city = cities.find(({ id }) => id === place.cityId);
        return city ? [{ city }] : [];
      }
      if (!providers.some(({ id }) => id === place.point.providerId)) return [];
      for (const { key, points } of feeds) {
        const point = points.find(({ id }) => id === place.point.id);
        if (point) return [{ point, feedKey: key }];
      }
      return [place];
    }),
);

/** Where Find measures from. */
export const selectFindOrigin = (state) => selectFix(state) ?? selectQuery(state).centre;
