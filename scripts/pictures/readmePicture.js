const path = require('node:path');
const { chromium } = require('@playwright/test');
const config = require('../../config/regions.json');
const { seedDataset } = require('../../stand-in/seededData');
const { createStandIn } = require('../../stand-in/standIn');
const { chromiumLaunchOptions } = require('../lib/chromium');
const { ROOT } = require('../lib/expoCli');
const { buildSampleSite, serveSampleSite } = require('../lib/sampleSite');
const { photograph } = require('./photograph');

const FILE = path.join(ROOT, 'docs', 'screens.png');
const FRAME = 'width:260px;margin:8px;border:1px solid #9CA3AF;border-radius:20px';

/** The scenes side by side. It is committed, so it is always drawn on sample data. */
const drawReadmePicture = async (scenes) => {
  await buildSampleSite();
  const site = await serveSampleSite(createStandIn({ dataset: seedDataset(config), config }));
  const browser = await chromium.launch(chromiumLaunchOptions());
  const images = [];
  for (const scene of scenes) {
    const png = await photograph(browser, site.url, scene, { deviceScaleFactor: 2 });
    images.push(`<img src="data:image/png;base64,${png.toString('base64')}" style="${FRAME}">`);
  }
  const sheet = await browser.newPage({ deviceScaleFactor: 1.5 });
  await sheet.setContent(`<main style="display:inline-flex">${images.join('')}</main>`);
  await sheet.locator('main').screenshot({ path: FILE, omitBackground: true });
  await browser.close();
  await site.close();
  console.log(`Drew ${FILE}.`);
};

module.exports = { drawReadmePicture };
