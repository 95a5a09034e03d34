const dotenv = require('dotenv');
const standInKeys = require('../../stand-in/keys');

/** Adds `.env` from the current folder to the environment, which wins where both set a name. */
const loadEnvFile = () => {
  if (!process.env.EXPO_NO_DOTENV) dotenv.config({ quiet: true });
};

/** The settings that the app itself reads. They are fixed when it is built. */
const readSettings = (env = process.env) => {
  const setting = (name, fallback = '') => env[name]?.trim() || fallback;
  const origin = (name, fallback) => setting(name, fallback).replace(/\/+$/, '');
  const style = (name, fallback) => setting(name, fallback).replace('mapbox://styles/', '');
  return {
    seoul: {
      key: setting('SEOUL_API_KEY'),
      origin: origin('SEOUL_API_URL', 'http://openapi.seoul.go.kr:8088'),
    },
    portal: {
      key: setting('DATA_GO_KR_KEY'),
      origin: origin('DATA_GO_KR_URL', 'https://apis.data.go.kr'),
    },
    regionConfigUrl: setting('REGION_CONFIG_URL'),
    privacyPolicyUrl: setting('PRIVACY_POLICY_URL'),
    mapbox: {
      token: setting('MAPBOX_TOKEN'),
      light: style('MAPBOX_STYLE', 'mapbox/light-v11'),
      dark: style('MAPBOX_STYLE_DARK', 'mapbox/dark-v11'),
    },
    hasAndroidMapKey: setting('ANDROID_MAP_KEY') !== '',
    // Set by the start scripts, for a run with no keys.
    ...(env.STAND_IN_URL && { standIn: { url: env.STAND_IN_URL, keys: standInKeys } }),
  };
};

module.exports = { loadEnvFile, readSettings };
