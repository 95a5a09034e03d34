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

const test = base.extend({
  standIn: ({ browserName: _ }, provide) =>
    provide(createStandIn({ dataset: seedDataset(config), config })),
  rider: async ({ page, context, standIn }, provide) => {
    const site = await serveSampleSite(standIn);
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(riderOn(page, context, site.url));
    await site.close();
    expect(crashes).toEqual([]);
  },
});

module.exports = { PLACES, expect, test };
