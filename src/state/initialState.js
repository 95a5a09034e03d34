import { Dimensions } from 'react-native';
import { BUILT_IN_CONFIG } from '../api/builtInConfig';
import { createClusterer } from '../domain/clustering';
import { SEOUL_CITY_HALL } from '../domain/korea';
import { MIN_ZOOM } from '../domain/projection';
import { IDLE_RESULT } from '../domain/searchResult';
import { DEFAULT_PREFS } from '../domain/userPrefs';

export const initialState = (settings, services) => {
  const { width, height } = Dimensions.get('window');
  const start = { centre: SEOUL_CITY_HALL, zoom: MIN_ZOOM };
  return {
    mapbox: settings.mapbox,
    hasAndroidMapKey: settings.hasAndroidMapKey,
    sample: services.sample,
    missingSettings: services.missingSettings,

    started: false,
    config: BUILT_IN_CONFIG,
    prefs: DEFAULT_PREFS,
    prefsLoaded: false,

    access: 'unknown',
    fix: null,
    fixAway: false,
    fixOverdue: false,
    grantedSinceSearch: false,

    searchCount: 0,
    result: IDLE_RESULT,
    shownPoints: [],
    clusterer: createClusterer([]),

    view: { ...start, width, height },
    camera: { ...start, id: 0, animate: false },
    // The view's centre, less any shift made for the sheet.
    mapCentre: start.centre,

    sheet: null,
    toast: null,
    toastCount: 0,
  };
};
