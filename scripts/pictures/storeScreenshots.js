const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const sirv = require('sirv');
const { listen, mount } = require('../../stand-in/server');
const { chromiumLaunchOptions } = require('../lib/chromium');
const { ROOT } = require('../lib/expoCli');
const { chooseSampleData } = require('../lib/sampleData');
const { readSettings } = require('../lib/settings');
const { exportWeb } = require('../lib/webBuild');
const { photograph } = require('./photograph');

const FOLDER = path.join(ROOT, 'store-screenshots');
const SITE = path.join(ROOT, '.expo', 'store-site');

// In points, at three pixels each: 1320 x 2868 and 1080 x 1920.
const VIEWPORTS = {
  'app-store': { width: 440, height: 956 },
  'google-play': { width: 360, height: 640 },
};
const LOCALES = ['ko-KR', 'en-US'];

/** The browser leaves loopback only for the owner's settings, and then as a phone does: without CORS. */
const launchBrowser = (sample) => {
  const { mapbox, regionConfigUrl } = readSettings();
  const reachesOut = !sample || mapbox.token || regionConfigUrl;
  return chromium.launch({
    ...chromiumLaunchOptions(),
    ...(reachesOut && { args: ['--disable-web-security'] }),
  });
};

/** Each scene for each store and language, with the settings in force. */
const drawStoreScreenshots = async (scenes) => {
  const sample = chooseSampleData([]);
  await exportWeb(SITE, { env: sample?.envFor(''), quiet: true });
  const app = sirv(SITE);
  const site = await listen(sample ? mount(sample.prefix, sample.standIn.handle, app) : app);
  const browser = await launchBrowser(sample);
  for (const [store, viewport] of Object.entries(VIEWPORTS)) {
    for (const locale of LOCALES) {
      const folder = path.join(FOLDER, store, locale);
      fs.mkdirSync(folder, { recursive: true });
      for (const [index, scene] of scenes.entries()) {
        const device = { viewport, locale, deviceScaleFactor: 3 };
        const png = await photograph(browser, site.url, scene, device);
        fs.writeFileSync(path.join(folder, `${index + 1}-${scene.name}.png`), png);
      }
    }
  }
  await browser.close();
  await site.close();
  console.log(`Drew ${FOLDER}, on ${sample?.description ?? 'your keys'}.`);
};

module.exports = { drawStoreScreenshots };
