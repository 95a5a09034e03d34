import { lruMemoize } from 'reselect';
import { citiesOf, citiesWith } from '../../domain/cities';
import { selectConfig } from './basics';
import { derive } from './derive';
import { selectQuery } from './query';

export const selectCities = derive([selectConfig], (config) => citiesOf(config));

// The map and Find can each be asking about other kinds.
const nearestCities = lruMemoize(citiesWith, { maxSize: 2 });

/** The nearest city with any of `kinds` that has not been found empty or failing, or null. */
export const selectOfferedCity = (state, kinds) =>
  nearestCities(selectConfig(state), kinds, selectQuery(state).centre).find(
    ({ id }) => !state.trips.deadEnds[id],
  ) ?? null;
