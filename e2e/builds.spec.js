const fs = require('node:fs');
const path = require('node:path');
const { exportApp } = require('../scripts/lib/expoCli');
const { sampleEnv, serveSampleSite } = require('../scripts/lib/sampleSite');
const { exportWeb } = require('../scripts/lib/webBuild');
const { PLACES, expect, test } = require('./rider');

test.describe.configure({ mode: 'default', timeout: 15 * 60 * 1000 });

test('both phone bundles export, with only the fonts in use', async () => {
  const folder = test.info().outputPath('phones');
  await exportApp(['ios', 'android'], folder, { env: sampleEnv(), quiet: true });
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, 'metadata.json')));
  for (const { bundle } of [fileMetadata.ios, fileMetadata.android]) {
    expect(bundle).toMatch(/\.hbc$/);
  }
  const fonts = fileMetadata.ios.assets.map(({ ext }) => ext).filter((ext) => /[ot]tf/.test(ext));
  expect(fonts.sort()).toEqual(['otf', 'otf', 'ttf', 'ttf']);
});

test('a second build takes new settings, and works with tiles unreachable', async ({
  rider,
  page,
  standIn,
}) => {
  const folder = test.info().outputPath('web');
  const env = sampleEnv({
    SEOUL_API_KEY: standIn.keys.seoul,
    SEOUL_API_URL: '/stand-in',
    MAPBOX_TOKEN: 'placeholder',
  });
  await exportWeb(folder, { env, quiet: true });
  const site = await serveSampleSite(standIn, folder);
  const tiles = [];
  await page.route(
    'https://api.mapbox.com/**',
    (route) => tiles.push(route.request().url()) && route.abort(),
  );

  await rider.open(PLACES.cityHall, site.url);
  await expect(rider.starting('marker-seoulbike').first()).toBeVisible();
  await expect(page.getByText('This build is missing settings: DATA_GO_KR_KEY')).toBeVisible();
  await expect(page.getByText('Sample data')).toHaveCount(0);
  await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
  expect(tiles[0]).toContain('/styles/v1/mapbox/light-v11/tiles/512/');
  await site.close();
});
