// The exported browser build beside a stand-in, for the browser tests, benchmark and pictures.
const path = require('node:path');
const sirv = require('sirv');
const { listen, mount } = require('../../stand-in/server');
const { ROOT } = require('./expoCli');
const { exportWeb } = require('./webBuild');

const PREFIX = '/stand-in';
const SAMPLE_SITE = path.join(ROOT, '.expo', 'sample-site');

const OWNERS_SETTING =
  /^(SEOUL_API|DATA_GO_KR|REGION_CONFIG|MAPBOX|ANDROID_MAP|PRIVACY_POLICY)_|^APP_ID$/;

const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true, locale: 'en-US' };

/** The environment without the owner's own settings, so that nothing real is ever reached. */
const sampleEnv = (settings) => ({
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !OWNERS_SETTING.test(name))),
  STAND_IN_URL: PREFIX,
  ...settings,
});

const buildSampleSite = () => exportWeb(SAMPLE_SITE, { env: sampleEnv(), quiet: true });

const serveSampleSite = (standIn, folder = SAMPLE_SITE) =>
  listen(mount(PREFIX, standIn.handle, sirv(folder)));

const locatedAt = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

module.exports = { PHONE, SAMPLE_SITE, buildSampleSite, locatedAt, sampleEnv, serveSampleSite };
