const { PHONE, locatedAt } = require('../lib/sampleSite');

const CITY_HALL = { lat: 37.5665, lng: 126.978 };

// Long enough for a slide to end and for tiles to come.
const SETTLE_MS = 2000;

/** Plays a scene on a fresh install of the app at `url`, and returns it as a PNG. */
const photograph = async (browser, url, scene, device) => {
  const page = await browser.newPage({
    ...PHONE,
    ...locatedAt(CITY_HALL),
    ...scene.device,
    ...device,
  });
  await page.goto(url);
  await page.getByTestId('rider').waitFor();
  await page.waitForSelector('[data-testid=re-search][aria-busy=false]');
  await scene.play?.(page);
  await page.waitForTimeout(SETTLE_MS);
  const png = await page.screenshot();
  await page.close();
  return png;
};

module.exports = { photograph };
