// Walks a rider over the recordings, and checks each distance without the app's own geometry.
const fs = require('node:fs');
const { kmBetween, shifted } = require('../stand-in/geometry');
const { loadRecordings } = require('../stand-in/recordings');
const { PLACES, expect, test } = require('./rider');

const RECORDINGS_DIR = process.env.RECORDINGS_DIR ?? '';

test.skip(!fs.existsSync(RECORDINGS_DIR), 'Set RECORDINGS_DIR to a folder of recordings.');

const CATHEDRAL = { lat: 37.56448, lng: 126.98697 };
const CLEARLY_NEARER_M = 15;

const metres = (from, to) => 1000 * kmBetween(from, to);

const pathOf = (from, to, steps) =>
  Array.from({ length: steps }, (_, index) => {
    const along = (axis) => from[axis] + ((to[axis] - from[axis]) * (index + 1)) / steps;
    return { lat: along('lat'), lng: along('lng') };
  });

const ridesIn = ({ seoul, garages }) => ({
  bike: seoul
    .filter((row) => row.parkingBikeTotCnt > 0)
    .map((row) => ({
      name: row.stationName.replace(/^\d+\s*\./, ''),
      lat: +row.stationLatitude,
      lng: +row.stationLongitude,
    })),
  car: garages
    .filter((row) => !/운영종료|폐쇄/.test(row.zoneName))
    .map((row) => ({ name: row.zoneName, lat: +row.latitude, lng: +row.longitude })),
});

const squeezed = (text) => text.replace(/[\s_]/g, '');

const expectDistance = (text, trueM) => {
  if (text.includes('Right here')) return expect(trueM).toBeLessThan(15.5);
  const [, figure, unit] = text.match(/([\d.]+) (m|km)\b/);
  const [shownM, slackM] = unit === 'km' ? [1000 * figure, 55] : [Number(figure), 5.5];
  expect(Math.abs(shownM - trueM), text).toBeLessThan(slackM);
  // At 4 km/h.
  expect(Math.abs(text.match(/(\d+) min on foot/)[1] - trueM / 66.7), text).toBeLessThan(0.8);
};

/** An element names the nearest ride, or one not clearly further, at its true distance. */
const expectNearest = (element, rides, fix) =>
  expect(async () => {
    const text = await element.innerText();
    const least = Math.min(...rides.map((ride) => metres(fix, ride)));
    const named = rides.find(
      (ride) =>
        metres(fix, ride) <= least + CLEARLY_NEARER_M &&
        squeezed(text).includes(squeezed(ride.name)),
    );
    expect(named, text).toBeDefined();
    expectDistance(text, metres(fix, named));
  }).toPass({ timeout: 10000 });

test('every distance on the cards and the sheet is true along a walk, at no call', async ({
  rider,
  page,
  standIn,
}) => {
  standIn.dataset = loadRecordings(RECORDINGS_DIR);
  const rides = ridesIn(standIn.dataset);
  await rider.open(PLACES.cityHall);

  for (const fix of pathOf(PLACES.cityHall, CATHEDRAL, 20)) {
    await rider.walkTo(fix);
    for (const kind in rides) await expectNearest(rider.byId(`nearest-${kind}`), rides[kind], fix);
  }

  for (let half = 0; half < 2; half += 1) await rider.drag([290, 300], [80, 240]);
  await page.getByRole('button', { name: /명동성당 앞/ }).click();
  await expect(rider.byId('point-distance')).toHaveText('Right here');
  await expect(rider.byId('usable-offer')).toContainText('270 m');
  const { stationLatitude, stationLongitude } = standIn.dataset.seoul.find((row) =>
    row.stationName.includes('명동성당 앞'),
  );
  const station = { lat: +stationLatitude, lng: +stationLongitude };
  for (const fix of pathOf(CATHEDRAL, shifted(PLACES.cityHall, 0.5, -0.4), 20)) {
    await rider.walkTo(fix);
    await expectNearest(rider.byId('usable-offer'), rides.bike, fix);
    await expect(async () =>
      expectDistance(await rider.byId('point-distance').innerText(), metres(fix, station)),
    ).toPass({ timeout: 10000 });
  }

  await rider.walkTo({ lat: 37.4979, lng: 127.0276 });
  await expect(rider.byId('point-distance')).toHaveText('820 m from the searched spot');
  expect(standIn.dataCalls()).toHaveLength(4);
});
