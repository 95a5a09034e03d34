const { PLACES, expect, middleOf, test } = require('./rider');
const { only, scooter, station } = require('./stubs');

/** Taps twice, 150 ms apart by the events' own times, however long `appears` takes to be drawn. */
const doubleTap = async (page, target, appears) => {
  const [x, y] = await middleOf(target);
  const devtools = await page.context().newCDPSession(page);
  const tapAt = async (timestamp) => {
    const send = (type, touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    await send('touchStart', [{ x, y }]);
    await send('touchEnd', []);
  };
  const isUnderFinger = ([selector, ...spot]) =>
    document.elementFromPoint(...spot).closest(selector) !== null;
  const start = Date.now() / 1000;
  await tapAt(start);
  await page.waitForTimeout(200);
  await page.waitForFunction(isUnderFinger, [`[data-testid^=${appears}]`, x, y]);
  await tapAt(start + 0.15);
  await page.waitForTimeout(500);
};

test.describe('a double tap', () => {
  test('on List opens no store, and on its back arrow opens no menu', async ({ rider, page }) => {
    await rider.open(PLACES.cityHall);
    await doubleTap(page, rider.byId('list-button'), 'row-');
    await doubleTap(page, rider.byId('back'), 'menu');
    await expect(rider.byId('menu-settings')).toHaveCount(0);
    expect(rider.storeVisits).toEqual([]);
  });

  test('on a low marker opens its sheet and no more', async ({ rider, page, standIn }) => {
    standIn.dataset = only({
      seoul: [station('NEAR', 0.1, 0, 3), station('LOW', -0.56, -0.04, 3)],
    });
    await rider.open(PLACES.cityHall);
    await doubleTap(page, rider.byId('marker-seoulbike:LOW'), 'open-app');
    expect(rider.storeVisits).toEqual([]);
    await rider.byId('open-app').tap();
    await expect.poll(() => rider.storeVisits).toHaveLength(1);
  });
});

test.describe('a finger scrolls the body of a long sheet both ways, and drags its header shut', () => {
  const expectToScrollAndClose = async (rider, sheet) => {
    const body = rider.byId('sheet-body');
    const scrolled = () => body.evaluate((node) => node.scrollTop);
    await body.hover();
    await rider.swipe(await middleOf(body), -100);
    await expect.poll(scrolled).toBeGreaterThan(10);
    await expect(async () => {
      await rider.swipe(await middleOf(body), 120);
      expect(await scrolled()).toBe(0);
    }).toPass();
    await expect(sheet).toBeInViewport({ ratio: 0.99 });

    await rider.swipe(await middleOf(rider.byId('sheet-header')), 150);
    await expect(sheet).toHaveCount(0);
  };

  test('the chooser', async ({ rider, standIn }) => {
    const pile = Array.from({ length: 12 }, (_, index) => scooter(`P${index}`, 0.1, 0, 50));
    standIn.dataset = only({ scooters: { '12-GBIKE': pile } });
    await rider.open(PLACES.sejong);
    await rider.byId('nearest-scooter').tap();
    await rider.byId('more-here').tap();
    await expectToScrollAndClose(rider, rider.byId('choices-sheet'));
  });

  test('a point, with text at twice the size', async ({ rider, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await rider.open(PLACES.sejong);
    await rider.byId('nearest-scooter').tap();
    // A browser has no system text size, so each line is enlarged as a phone would do it.
    await rider
      .byId('point-sheet')
      .locator('[dir=auto]')
      .evaluateAll((lines) => {
        for (const { style } of lines) style.zoom = 2;
      });
    await expect(rider.byId('open-app')).toBeInViewport({ ratio: 1 });
    await expectToScrollAndClose(rider, rider.byId('point-sheet'));
  });
});
