const { expect, test: base } = require('@playwright/test');
const config = require('../config/regions.json');
const { locatedAt, serveSampleSite } = require('../scripts/lib/sampleSite');
const { seedDataset } = require('../stand-in/seededData');
const { createStandIn } = require('../stand-in/standIn');

const PLACES = {
  cityHall: { lat: 37.5665, lng: 126.978 },
  sejong: { lat: 36.48, lng: 127.289 },
  busan: { lat: 35.1579, lng: 129.0594 },
};

const riderOn = (page, context, url) => {
  const byId = (id) => page.getByTestId(id);
  const starting = (prefix) => page.locator(`[data-testid^="${prefix}"]`);
  const settled = () => expect(byId('re-search')).toHaveAttribute('aria-busy', 'false');
  const walkTo = (place) => context.setGeolocation(locatedAt(place).geolocation);
  return {
    byId,
    starting,
    settled,
    walkTo,
    open: async (place, address = url) => {
      if (place) {
        await context.grantPermissions(['geolocation']);
        await walkTo(place);
      }
      await page.goto(address);
      await settled();
      // The map is mounted after the cards, and has its ring once it takes touches.
      await expect(byId('map').locator('path').first()).toBeAttached();
    },
    /** A finger, which unlike a mouse can scroll. It moves `down` points from `[x, y]`. */
    swipe: async ([x, y], down) => {
      const devtools = await context.newCDPSession(page);
      const send = (type, ...touchPoints) =>
        devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
      await send('touchStart', { x, y });
      for (let step = 1; step <= 10; step += 1)
        await send('touchMove', { x, y: y + (down * step) / 10 });
      await send('touchEnd');
    },
    // It rests before letting go, so that the map does not coast.
    drag: async ([fromX, fromY], [toX, toY]) => {
      await page.mouse.move(fromX, fromY);
      await page.mouse.down();
      await page.mouse.move(toX, toY, { steps: 8 });
      await page.waitForTimeout(200);
      await page.mouse.move(toX + 1, toY);
      await page.mouse.up();
    },
  };
};

const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
};

/** Whether an element is all on screen, with nothing that takes a tap lying over it. */
const isUncovered = (locator) =>
  locator.evaluate((node) => {
    const { left, right, top, bottom } = node.getBoundingClientRect();
    const spots = [left + 4, right - 4].flatMap((x) => [top + 4, bottom - 4].map((y) => [x, y]));
    return spots.every((spot) => node.contains(document.elementFromPoint(...spot)));
  });

const test = base.extend({
  standIn: ({ browserName: _ }, provide) =>
    provide(createStandIn({ dataset: seedDataset(config), config })),
  rider: async ({ page, context, standIn }, provide) => {
    const site = await serveSampleSite(standIn);
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    const storeVisits = [];
    await context.route('https://play.google.com/**', (route) => {
      storeVisits.push(route.request().url());
      return route.abort();
    });
    await provide({ ...riderOn(page, context, site.url), storeVisits });
    await site.close();
    expect(crashes).toEqual([]);
  },
});

module.exports = { PLACES, expect, isUncovered, middleOf, test };
