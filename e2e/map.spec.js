const { PLACES, expect, isUncovered, middleOf, test } = require('./rider');
const { only, scooter, station } = require('./stubs');

test('the sheet keeps its marker in view, and closes by drag, map tap or button', async ({
  rider,
  page,
  standIn,
}) => {
  standIn.dataset = only({ seoul: [station('S', -0.9, 0, 3)] });
  await rider.open(PLACES.cityHall);
  const marker = rider.byId('marker-seoulbike:S');
  const sheet = rider.byId('point-sheet');
  const markerIsClear = async () =>
    (await marker.boundingBox()).y + 48 < (await sheet.boundingBox()).y;

  await marker.click();
  await expect(sheet).toContainText('3 bikes · 15 docks');
  await expect(sheet).toContainText('13 min on foot, 900 m');
  await expect.poll(markerIsClear).toBe(true);
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(rider.byId('re-search')).toBeDisabled();

  await marker.click();
  await page.mouse.click(30, 250);
  await expect(sheet).toHaveCount(0);

  await marker.click();
  await sheet.hover();
  const { y } = await sheet.boundingBox();
  await rider.drag([180, y + 30], [180, y + 200]);
  await expect(sheet).toHaveCount(0);
});

test('a cluster zooms apart, and a pile opens a chooser that leaves it in view', async ({
  rider,
  standIn,
}) => {
  const pile = Array.from({ length: 25 }, (_, index) => scooter(`P${index}`, -0.15, 0, 50));
  const others = [
    scooter('NEAREST', 0, 0.02, 90),
    scooter('A', 0.3, 0, 60),
    scooter('B', 0.34, 0, 70),
  ];
  standIn.dataset = only({ scooters: { '12-GBIKE': [...pile, ...others] } });
  await rider.open(PLACES.sejong);
  await rider.byId('cluster-gcoo:P0').click();
  const rows = rider.starting('choice-');
  await expect(rows).toHaveCount(25);
  await expect.poll(() => isUncovered(rider.byId('cluster-gcoo:P0'))).toBe(true);
  await expect(rows.nth(3)).toBeInViewport({ ratio: 0.3 });
  await expect(rows.nth(3)).not.toBeInViewport({ ratio: 0.7 });

  await rider.byId('choices-sheet').getByRole('button', { name: 'Close' }).click();
  await rider.byId('cluster-gcoo:A').click();
  await expect(rider.byId('marker-gcoo:B')).toBeInViewport();
});

test('markers keep their places through a zoom, and answer a keyboard but not a drag', async ({
  rider,
  page,
  standIn,
}) => {
  standIn.dataset = only({ seoul: [station('A', 0, 0.12, 3)] });
  await rider.open(PLACES.cityHall);
  const marker = rider.byId('marker-seoulbike:A');
  const pointsEastOfRider = async () =>
    (await middleOf(marker))[0] - (await middleOf(rider.byId('rider')))[0];
  // A point is 1.9 m at the opening zoom.
  await expect.poll(pointsEastOfRider).toBeCloseTo(63, -0.5);
  await page.mouse.dblclick(180, 370);
  await expect.poll(pointsEastOfRider).toBeCloseTo(127, -0.5);

  await rider.drag(await middleOf(marker), [250, 300]);
  await expect(rider.byId('point-sheet')).toHaveCount(0);
  await marker.press('Enter');
  await expect(rider.byId('point-sheet')).toBeVisible();
});

test('a coverage notice leads to real scooters', async ({ rider, page }) => {
  await rider.open();
  await rider.byId('notice-scooter').click();
  await page.getByRole('button', { name: 'Go to Sejong' }).click();
  await expect(rider.byId('chip-scooter')).toHaveAccessibleName(/[1-9]\d* usable/);
});

test('an edge drag pans the map, and the drawer leads to a radius that applies at once', async ({
  rider,
  page,
  standIn,
}) => {
  standIn.dataset = only({ seoul: [station('FAR', 1.5, 0, 5)] });
  await rider.open(PLACES.cityHall);
  await expect(page.getByText('No rides nearby for the selected types.')).toBeVisible();
  await rider.drag([2, 300], [200, 300]);
  await expect(rider.byId('re-search')).toBeEnabled();
  await expect(rider.byId('menu-settings')).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Settings' })).toHaveCount(0);

  await rider.byId('menu').click();
  await rider.byId('menu-settings').click();
  await page.getByRole('radio', { name: '2 km' }).click();
  await rider.byId('back').click();
  await expect(rider.byId('marker-seoulbike:FAR')).toBeInViewport();
});

test('the list scrolls to its last row, and is still there after a visit to the store', async ({
  rider,
  page,
  context,
  standIn,
}) => {
  const seoul = Array.from({ length: 60 }, (_, index) => station(`S${index}`, index / 100, 0, 3));
  standIn.dataset = only({ seoul });
  await rider.open(PLACES.cityHall);
  await rider.byId('list-button').click();
  const last = rider.byId('row-seoulbike:S59');
  await rider.byId('row-seoulbike:S3').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  const [store] = await Promise.all([context.waitForEvent('page'), last.click()]);
  await store.close();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(last).toBeInViewport();
});

test('a name that holds markup stays text', async ({ rider, page, standIn }) => {
  const name = '<b id="planted">$& %{count}</b>';
  standIn.dataset = only({ seoul: [station('M', 0.4, 0, 3, name)] });
  await rider.open(PLACES.cityHall);
  await rider.byId('marker-seoulbike:M').click();
  await expect(rider.byId('point-sheet')).toContainText(name);
  await expect(page.locator('#planted')).toHaveCount(0);
});

for (const [locale, labels] of [
  ['en-US', ['Public bike', 'Scooter', 'Car-share']],
  ['ko-KR', ['공공자전거', '킥보드', '카셰어링']],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    for (const width of [320, 360]) {
      test(`all three chips fit a ${width}-wide screen`, async ({ rider, page }) => {
        await page.setViewportSize({ width, height: 640 });
        await rider.open(PLACES.sejong);
        for (const label of labels) {
          const text = rider.starting('chip-').getByText(label, { exact: true });
          await expect(text).toBeInViewport({ ratio: 1 });
          expect(await text.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
        }
      });
    }
  });
}
