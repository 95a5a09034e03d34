const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { PLACES } = require('./rider');

const TAG = {
  shape: 'tag',
  kind: 'scooter',
  mark: 'GCOO',
  markSize: 10,
  colour: '#008000',
  ink: '#FFFFFF',
  figure: '80%',
  usable: true,
  more: 2,
};

const PROPS = {
  scheme: 'light',
  camera: { id: 1, centre: PLACES.cityHall, zoom: 16 },
  ring: { centre: PLACES.cityHall, radiusM: 1000 },
  markers: [{ id: 'A', ...PLACES.cityHall, label: 'A', testID: 'marker-A', face: TAG }],
};

const CALLBACKS = ['onTouch', 'onPressMap', 'onPressMarker', 'onViewSettled'];

/** Runs in the page, in place of the bridge that Expo's web view gives it. */
const installBridge = (initialProps) => {
  window.sent = [];
  window.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
    postMessage: (message) => window.sent.push(JSON.parse(message).data),
  };
};

/**
 * Opens the page that an export in `folder` holds for Android's web view, from its file as the phone
 * does, with one marker at City Hall. Returns a function that lists the callbacks called so far.
 */
const openWebViewMap = async (page, folder, props) => {
  const pages = path.join(folder, 'www.bundle');
  const html = fs.readdirSync(pages).find((name) => name.endsWith('.html'));
  // An export files each asset under its hash, and a phone's build puts it beside the page.
  await page.route(/\.(ttf|woff2)$/, (route) =>
    route.fulfill({ path: path.join(folder, 'assets', path.parse(route.request().url()).name) }),
  );
  await page.addInitScript(installBridge, { names: CALLBACKS, props: { ...PROPS, ...props } });
  await page.goto(pathToFileURL(path.join(pages, html)).href);
  await page.getByTestId('marker-A').waitFor();
  return () =>
    page.evaluate(() =>
      window.sent.filter(Boolean).map(({ actionId, args }) => ({ name: actionId, args })),
    );
};

module.exports = { openWebViewMap };
