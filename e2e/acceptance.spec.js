const { PLACES, expect, test } = require('./rider');
const { garage, only, scooter, station } = require('./stubs');

const STATION_AND_GARAGE = only({
  seoul: [station('A', 0.4, 0, 3)],
  garages: [garage('7', -0.4, 0)],
});

test('1. Location on, Seoul', async ({ rider, page }) => {
  await rider.open(PLACES.cityHall);
  await expect(
    rider
      .byId('map')
      .getByRole('button', { name: /Seoul Bike|Public bike/ })
      .first(),
  ).toBeVisible();
  await expect(
    rider
      .byId('map')
      .getByRole('button', { name: /Socar|G car|Car-share/ })
      .first(),
  ).toBeVisible();
  await expect(rider.byId('rider')).toBeVisible();
  await expect(page.getByText('Sample data')).toBeVisible();
});

test('2. Location denied', async ({ rider, page }) => {
  await rider.open();
  await expect(page.getByText('Location off: showing the map centre.')).toBeVisible();
  await expect(rider.starting('marker-seoulbike').first()).toBeVisible();
  await rider.drag([250, 400], [100, 400]);
  await expect(rider.byId('re-search')).toBeEnabled();
});

test('3. Filter chips', async ({ rider, page, standIn }) => {
  standIn.dataset = STATION_AND_GARAGE;
  await rider.open(PLACES.cityHall);
  await expect(rider.byId('marker-socar:7')).toBeVisible();
  await rider.byId('chip-car').click();
  await expect(rider.byId('marker-socar:7')).toHaveCount(0);
  await rider.byId('chip-scooter').click();
  await rider.byId('chip-bike').click();
  await expect(page.getByText('Keep at least one type on.')).toBeVisible();
  await page.reload();
  await expect(rider.byId('chip-bike')).toBeChecked();
  await expect(rider.byId('chip-car')).not.toBeChecked();
  await rider.byId('list-button').click();
  await expect(rider.starting('row-')).toHaveText([/대여소 A/]);
});

test('4. List sort', async ({ rider, standIn }) => {
  standIn.dataset = only({ seoul: [station('E', 0.1, 0, 0), station('F', 0.4, 0, 3)] });
  await rider.open(PLACES.cityHall);
  await rider.byId('list-button').click();
  await expect(rider.starting('row-')).toHaveText([/3 bikes.*400 m/, /0 bikes.*100 m/]);
});

test('5. Scooter battery', async ({ rider, standIn }) => {
  standIn.dataset = only({ scooters: { '12-GBIKE': [scooter('1', 0.35, 0, 45)] } });
  await rider.open(PLACES.sejong);
  await rider.byId('list-button').click();
  await expect(rider.byId('row-gcoo:1')).toHaveText(/45%.*350 m/);
});

test('6. Scooter coverage', async ({ rider, standIn }) => {
  await rider.open(PLACES.busan);
  await expect(rider.byId('notice-scooter')).toHaveText('Not available in this area');
  await expect(rider.starting('marker-gcoo')).toHaveCount(0);
  expect(standIn.calls.map(({ source }) => source)).not.toContain('portal-scooter');
});

test('7. Remote region flag', async ({ rider, page, standIn }) => {
  standIn.dataset = only({ scooters: { '21-GBIKE': [scooter('9', 0.3, 0, 80, PLACES.busan)] } });
  await rider.open(PLACES.busan);
  await expect(rider.byId('notice-scooter')).toBeVisible();

  const config = structuredClone(standIn.config);
  const sejong = config.regions.find(({ kind }) => kind === 'scooter');
  config.regions.push({ ...sejong, id: 'busan', centre: PLACES.busan, sourceCode: '21' });
  config.providers.find(({ id }) => id === 'gcoo').regions.push('busan');
  standIn.config = config;
  await page.reload();
  await expect(rider.byId('marker-gcoo:9')).toBeVisible();
});

test('9. Operator app missing', async ({ rider, standIn }) => {
  standIn.dataset = STATION_AND_GARAGE;
  await rider.open(PLACES.cityHall);
  await rider.byId('marker-socar:7').click();
  await expect(rider.byId('point-sheet')).toContainText('Opens the store page for Socar.');
  await rider.byId('open-app').click();
  await expect
    .poll(() => rider.storeVisits[0])
    .toBe('https://play.google.com/store/apps/details?id=socar.Socar');
});

test('10. Re-search button', async ({ rider, standIn }) => {
  standIn.dataset = only({ seoul: [station('HOME', 0, -0.1, 3), station('FAR', 0, 1.2, 5)] });
  await rider.open(PLACES.cityHall);
  await expect(rider.byId('re-search')).toHaveAttribute('aria-disabled', 'true');
  for (let half = 0; half < 2; half += 1) await rider.drag([310, 300], [46, 300]);
  await expect(rider.byId('marker-seoulbike:FAR')).toHaveCount(0);
  await rider.byId('re-search').click();
  await expect(rider.byId('marker-seoulbike:FAR')).toBeVisible();
  await expect(rider.byId('re-search')).toContainText('My location');
});

test('10. Re-search button, after a walk', async ({ rider, standIn }) => {
  standIn.dataset = only({ seoul: [station('FAR', 1.5, 0, 5)] });
  await rider.open(PLACES.cityHall);
  await rider.walkTo({ ...PLACES.cityHall, lat: PLACES.cityHall.lat + 0.01 });
  await expect(rider.byId('re-search')).toContainText('My location');
  await rider.byId('re-search').click();
  await expect(rider.byId('marker-seoulbike:FAR')).toBeInViewport();
  await expect(rider.byId('re-search')).toBeDisabled();
});

test('11. Offline', async ({ rider, page, context, standIn }) => {
  standIn.dataset = STATION_AND_GARAGE;
  await rider.open(PLACES.cityHall);
  const savedEntries = () => Object.keys(localStorage).filter((key) => key.startsWith('points/'));
  await expect.poll(() => page.evaluate(savedEntries)).toHaveLength(2);

  // A phone has the app installed, so only the page's own files still load.
  await context.route(/^(?!.*\/stand-in\/)/, async (route) => {
    const reply = await fetch(route.request().url());
    const body = Buffer.from(await reply.arrayBuffer());
    await route.fulfill({ body, contentType: reply.headers.get('content-type') });
  });
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Offline — data from .*\d\d:\d\d$/)).toBeVisible();
  await expect(rider.byId('marker-seoulbike:A')).toHaveAccessibleName(/Old data/);

  await context.setOffline(false);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await expect(rider.byId('marker-seoulbike:A')).not.toHaveAccessibleName(/Old data/);
});

test('12. Partial failure', async ({ rider, page, standIn }) => {
  standIn.dataset.garages = [{ ...garage('7', 0, 0), latitude: '36.481', longitude: '127.289' }];
  standIn.tell('portal-scooter', { form: 'http-500' });
  await rider.open(PLACES.sejong);
  await expect(page.getByText('Scooter data unavailable')).toBeVisible();
  await expect(rider.byId('chip-bike')).toHaveAccessibleName(/[1-9]\d* usable/);
  await expect(rider.byId('chip-car')).toHaveAccessibleName(/1 usable/);

  standIn.tell('portal-scooter');
  await rider.byId('toast').getByRole('button', { name: 'Retry' }).click();
  await expect(rider.byId('chip-scooter')).toHaveAccessibleName(/[1-9]\d* usable/);
});
