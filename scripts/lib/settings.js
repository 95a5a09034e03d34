const path = require('node:path');
const dotenv = require('dotenv');
const standInKeys = require('../../stand-in/keys');

// A key pasted on a line of its own can end in "=" and so pass for a name. No key looks like this.
const SETTING_NAME = /^([A-Z]{2,10}|[A-Za-z]+([_-][A-Za-z]+)+)$/;

const describeNames = (parsed) => {
  const names = Object.entries(parsed).map(([name, value]) => {
    if (!SETTING_NAME.test(name)) return 'a line that is not NAME=value';
    if (value.trim() === '') return `${name} (blank on its last line)`;
    return process.env[name] === value ? name : `${name} (overridden by the environment)`;
  });
  return names.join(', ') || 'no settings. Lines that start with "#" are not read';
};

/**
 * Adds `.env` from the current folder to the environment, which wins where both set a name.
 * Returns a sentence on what was read, with no values, for when a key is missing.
 */
const loadEnvFile = () => {
  const file = path.resolve('.env');
  if (process.env.EXPO_NO_DOTENV) return `${file} was not read, because EXPO_NO_DOTENV is set.`;
  const { parsed, error } = dotenv.config({ path: file, quiet: true });
  if (!error) return `Read ${file}, which holds ${describeNames(parsed)}.`;
  return error.code === 'ENOENT'
    ? `There is no ${file}.`
    : `${file} could not be read (${error.code}).`;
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
