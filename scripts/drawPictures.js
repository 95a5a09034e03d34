// Takes the README's picture from the browser build, on sample data.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const config = require('../config/regions.json');
const { seedDataset } = require('../stand-in/seededData');
const { createStandIn } = require('../stand-in/standIn');
const { chromiumLaunchOptions } = require('./lib/chromium');
const { runCommand } = require('./lib/command');
const { ROOT } = require('./lib/expoCli');
const { PHONE, buildSampleSite, locatedAt, serveSampleSite } = require('./lib/sampleSite');

const SEOUL = locatedAt({ lat: 37.5665, lng: 126.978 });

const SCENES = [
  { device: SEOUL },
  {
    device: { ...SEOUL, locale: 'ko-KR', colorScheme: 'dark' },
    tap: '[data-testid=nearest-bike]',
  },
  { device: SEOUL, tap: '[data-testid=list-button]' },
];

const photograph = async (browser, url, { device, tap }) => {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2, ...device });
  await page.goto(url);
  await page.waitForSelector('[data-testid=re-search][aria-busy=false]');
  if (tap) await page.locator(tap).first().click();
  await page.waitForTimeout(1000);
  const png = (await page.screenshot()).toString('base64');
  const frame = 'width:300px;margin:8px;border:1px solid #9CA3AF;border-radius:20px';
  return `<img src="data:image/png;base64,${png}" style="${frame}">`;
};

runCommand(async () => {
  await buildSampleSite();
  const site = await serveSampleSite(createStandIn({ dataset: seedDataset(config), config }));
  const browser = await chromium.launch(chromiumLaunchOptions());
  const shots = await Promise.all(SCENES.map((scene) => photograph(browser, site.url, scene)));
  const sheet = await browser.newPage({ deviceScaleFactor: 1.5 });
  await sheet.setContent(`<main style="display:inline-flex">${shots.join('')}</main>`);
  const file = path.join(ROOT, 'docs', 'screens.png');
  await sheet.locator('main').screenshot({ path: file, omitBackground: true });
  await browser.close();
  await site.close();
});
