const { PLACES, expect, isUncovered, middleOf, test } = require('./rider');
const { garage, only, station } = require('./stubs');

test("one tap from the launch leads to the nearest ride's operator", async ({ rider }) => {
  await rider.open(PLACES.cityHall);
  await rider.byId('nearest-open-bike').tap();
  await expect
    .poll(() => rider.storeVisits)
    .toEqual([expect.stringContaining('com.dki.spb_android')]);
});

test('at 360 wide two cards show whole, and the third is plainly there', async ({ rider }) => {
  await rider.open(PLACES.sejong);
  await expect(rider.byId('nearest-bike')).toBeInViewport({ ratio: 1 });
  await expect(rider.byId('nearest-scooter')).toBeInViewport({ ratio: 1 });
  await expect(rider.byId('nearest-car')).toBeInViewport({ ratio: 0.15 });
});

test.describe('at 320 by 568, in Korean', () => {
  test.use({ locale: 'ko-KR', viewport: { width: 320, height: 568 } });

  const expectClear = async (rider, page, markers) => {
    for (const id of markers) await expect.poll(() => isUncovered(rider.byId(id))).toBe(true);
    const isOnMap = (spot) =>
      document.elementFromPoint(...spot).closest('[data-testid=map]') !== null;
    expect(await page.evaluate(isOnMap, await middleOf(rider.byId('rider')))).toBe(true);
  };

  test.beforeEach(({ standIn }) => {
    standIn.dataset = only({
      seoul: [station('S', -0.3, -0.1, 3)],
      garages: [garage('7', 0.6, 0)],
    });
  });

  test("the nearest markers and the rider's dot are clear of the notices", async ({
    rider,
    page,
  }) => {
    await rider.open(PLACES.cityHall);
    await expect(rider.byId('notice-scooter')).toBeVisible();
    await expectClear(rider, page, ['marker-seoulbike:S', 'marker-socar:7']);
  });

  test('and of a toast', async ({ rider, page, standIn }) => {
    standIn.tell('portal-car', { form: 'http-500' });
    await rider.open(PLACES.cityHall);
    await expectClear(rider, page, ['marker-seoulbike:S']);
    await expect(rider.byId('toast')).toBeVisible();
  });
});

test('at 320 by 568 with system bars, each pin reached from the list is clear of its sheet', async ({
  rider,
  page,
  standIn,
}) => {
  standIn.dataset = only({
    seoul: [station('NEAR', 0.02, 0, 3), station('SOUTH', -0.8, 0, 3), station('EMPTY', 0.5, 0, 0)],
    garages: [garage('7', -0.3, 0.4)],
  });
  await page.setViewportSize({ width: 320, height: 568 });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 48 } });
  await rider.open(PLACES.cityHall);

  for (const id of ['socar:7', 'seoulbike:EMPTY', 'seoulbike:SOUTH', 'seoulbike:NEAR']) {
    await rider.byId('list-button').press('Enter');
    await rider.byId(`show-${id}`).press('Enter');
    await rider.byId('point-sheet').hover();
    await expect.poll(() => isUncovered(rider.byId(`marker-${id}`)), id).toBe(true);
    await expect(rider.byId('open-app')).toBeInViewport({ ratio: 1 });
    await page.keyboard.press('Escape');
  }
});
