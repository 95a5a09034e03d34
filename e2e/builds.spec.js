const fs = require('node:fs');
const path = require('node:path');
const { ROOT, exportApp } = require('../scripts/lib/expoCli');
const { sampleEnv, serveSampleSite } = require('../scripts/lib/sampleSite');
const { exportWeb } = require('../scripts/lib/webBuild');
const keys = require('../stand-in/keys');
const { listen } = require('../stand-in/server');
const { PLACES, expect, isUncovered, middleOf, test } = require('./rider');
const { only, station } = require('./stubs');
const { openWebViewMap } = require('./webViewMap');

const MAPBOX = 'https://api.mapbox.com';
const BUILD_MS = 15 * 60 * 1000;

test.describe.configure({ mode: 'default', timeout: BUILD_MS });

test.describe('the phone bundles', () => {
  const folder = path.join(ROOT, '.expo', 'phone-bundles');

  test.beforeAll(() => {
    test.setTimeout(BUILD_MS);
    return exportApp(['ios', 'android'], folder, { env: sampleEnv(), quiet: true });
  });

  test('export, with only the fonts in use', () => {
    const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, 'metadata.json')));
    for (const { bundle } of [fileMetadata.ios, fileMetadata.android]) {
      expect(bundle).toMatch(/\.hbc$/);
    }
    const fonts = fileMetadata.ios.assets.map(({ ext }) => ext).filter((ext) => /[ot]tf/.test(ext));
    expect(fonts.sort()).toEqual(['otf', 'otf', 'ttf', 'ttf']);
  });

  test.describe("hold a map for Android's web view", () => {
    const open = (page, props) => openWebViewMap(page, folder, props);

    test('whose dot lies over a marker, and whose dot and spot leave it its tap', async ({
      page,
    }) => {
      const place = { ...PLACES.cityHall, label: 'Here' };
      const calls = await open(page, { rider: place, spot: place });
      const middle = await middleOf(page.getByTestId('marker-A'));
      for (const sign of ['rider', 'searched-spot'])
        expect(await middleOf(page.getByTestId(sign))).toEqual(middle);

      await page.mouse.click(...middle);
      await expect.poll(calls).toContainEqual({ name: 'onPressMarker', args: ['A'] });

      await page.addStyleTag({ content: '.vehicle-pin { pointer-events: auto !important }' });
      const fromTheTop = await page.evaluate(
        (at) => document.elementsFromPoint(...at).flatMap(({ dataset }) => dataset.testid ?? []),
        middle,
      );
      expect(fromTheTop).toEqual(['rider', 'marker-A', 'rider-halo', 'searched-spot']);
    });

    test('that loads its own fonts', async ({ page }) => {
      await open(page);
      const loaded = () =>
        [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family);
      await expect
        .poll(() => page.evaluate(loaded))
        .toEqual(expect.arrayContaining(['Pretendard-Bold', 'material']));
    });

    test('whose faces ask for half the size when the system doubles it', async ({ context }) => {
      const sizesAt = async (textZoom) => {
        const page = await context.newPage();
        await open(page, { textZoom });
        return page.locator('button *').evaluateAll((nodes) =>
          nodes
            .filter(({ firstChild }) => firstChild?.nodeType === Node.TEXT_NODE)
            .flatMap((node) =>
              ['fontSize', 'lineHeight'].map((name) => getComputedStyle(node)[name]),
            )
            .map(parseFloat)
            .filter(Number.isFinite),
        );
      };
      const plain = await sizesAt(1);
      expect(plain.length).toBeGreaterThan(8);
      expect(await sizesAt(2)).toEqual(plain.map((size) => expect.closeTo(size / 2)));
    });
  });
});

test.describe('a second build, with a Mapbox token and one data key', () => {
  const TILE =
    '<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"><rect width="1024" height="1024" fill="#dde"/></svg>';
  const folder = path.join(ROOT, '.expo', 'tiled-site');

  test.beforeAll(() => {
    test.setTimeout(BUILD_MS);
    const settings = {
      SEOUL_API_KEY: keys.seoul,
      SEOUL_API_URL: '/stand-in',
      MAPBOX_TOKEN: 'placeholder',
    };
    return exportWeb(folder, { env: sampleEnv(settings), quiet: true });
  });

  /** Opens that build with Mapbox's requests answered from loopback, and gives `check` their paths. */
  const withTiles =
    (status, check) =>
    async ({ rider, page, standIn }) => {
      standIn.dataset = only({ seoul: [station('S', 0.05, 0, 3)] });
      const asked = [];
      const site = await serveSampleSite(standIn, folder);
      const tiles = await listen((request, response) => {
        asked.push(request.url);
        response
          .writeHead(status, { 'Content-Type': 'image/svg+xml' })
          .end(status === 200 ? TILE : '');
      });
      await page.route(`${MAPBOX}/**`, async (route) => {
        const url = route.request().url().replace(MAPBOX, tiles.url);
        await route.fulfill({ response: await route.fetch({ url }) });
      });
      await rider.open(PLACES.cityHall, site.url);
      await expect.poll(() => asked.length).toBeGreaterThan(0);
      await check({ rider, page, asked });
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await Promise.all([site.close(), tiles.close()]);
    };

  test(
    'draws tiles of 512, with the credits clear of the cards and the sheet',
    withTiles(200, async ({ rider, page, asked }) => {
      await expect(page.locator('.leaflet-tile-loaded').first()).toHaveCSS('width', '512px');
      // City Hall's tile at zoom 15, which at this size is the map's zoom 16.
      await expect
        .poll(() => asked)
        .toContain(
          '/styles/v1/mapbox/light-v11/tiles/512/15/27941/12689@2x?access_token=placeholder',
        );
      expect(asked.length).toBeLessThanOrEqual(6);

      const expectCreditsClear = async () => {
        await expect(page.getByRole('link', { name: /©|Improve/ })).toHaveText([
          '© Mapbox',
          '© OpenStreetMap',
          'Improve this map',
        ]);
        for (const link of await page.getByRole('link').all())
          await expect.poll(() => isUncovered(link)).toBe(true);
      };
      await expectCreditsClear();
      await rider.byId('nearest-bike').click();
      await expect(rider.byId('point-sheet')).toBeVisible();
      await expectCreditsClear();
    }),
  );

  test(
    'takes the new settings, and works when every tile fails',
    withTiles(500, async ({ rider, page }) => {
      await expect(page.getByText('This build is missing settings: DATA_GO_KR_KEY')).toBeVisible();
      await expect(page.getByText('Sample data')).toHaveCount(0);
      await rider.byId('marker-seoulbike:S').click();
      await expect(rider.byId('open-app')).toBeEnabled();
      await expect(page.locator('.leaflet-tile-loaded')).toHaveCount(0);
    }),
  );
});
