const { shifted } = require('../stand-in/geometry');
const { garageRow } = require('../stand-in/rows');
const { PLACES, expect, middleOf, test } = require('./rider');
const { only } = require('./stubs');

for (const locale of ['en-US', 'ko-KR']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('chips that show what is set fit a 320-wide screen', async ({ rider }) => {
      await rider.open(PLACES.sejong);
      await rider.byId('filters').tap();
      const cutTexts = () =>
        rider
          .starting('chip-')
          .locator('[dir=auto]')
          .evaluateAll((texts) =>
            texts.filter((text) => text.scrollWidth > text.clientWidth).map((t) => t.innerText),
          );
      for (const choice of [
        'bike-0',
        'bike-2',
        'scooter-70',
        'operator-tashu',
        'operator-alpaca',
        'operator-gcar',
      ]) {
        await rider.byId(`filter-${choice}`).tap();
        expect(await cutTexts()).toEqual([]);
      }
      await expect(rider.byId('chip-scooter')).toContainText('70%+');
      await expect(rider.byId('filter-done')).toBeInViewport({ ratio: 1 });
    });
  });
}

test("a card's button opens the operator that it showed when it was pressed", async ({
  rider,
  page,
  standIn,
}) => {
  const eastBy = (km) => shifted(PLACES.cityHall, 0, km);
  const garage = (type, km) =>
    garageRow({ id: type, name: `차고지 ${type}`, address: '서울', type, ...eastBy(km) });
  standIn.dataset = only({ garages: [garage('1', 0.06), garage('2', -0.07)] });
  await rider.open(PLACES.cityHall);
  await page.mouse.move(...(await middleOf(rider.byId('nearest-open-car'))));
  await page.mouse.down();
  await rider.walkTo(eastBy(-0.015));
  await expect(rider.byId('nearest-car')).toContainText('G car');
  await page.mouse.up();
  await expect.poll(() => rider.storeVisits).toEqual([expect.stringContaining('socar.Socar')]);
});

test('a keyboard toggles a chip with Space, and is held by a sheet until Escape', async ({
  rider,
  page,
}) => {
  await rider.open(PLACES.cityHall);
  await rider.byId('chip-car').press('Space');
  await expect(rider.byId('chip-car')).not.toBeChecked();

  for (const opener of ['filters', 'nearest-bike']) {
    await rider.byId(opener).press('Enter');
    const dialog = page.getByRole('dialog', { name: /./ });
    const hasFocus = () => dialog.evaluate((node) => node.contains(document.activeElement));
    await expect.poll(hasFocus).toBe(true);
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    for (let tabs = 0; tabs < 12; tabs += 1) {
      await page.keyboard.press('Tab');
      expect(await hasFocus()).toBe(true);
    }
    await page.keyboard.press('Escape');
    await expect(dialog).toHaveCount(0);
    await expect(rider.byId(opener)).toBeFocused();
  }
});
