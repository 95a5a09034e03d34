// Every figure on screen is held to one plain oracle, which uses none of the app's rules.
import fc from 'fast-check';
import { kmBetween } from '../../stand-in/geometry';
import { bikeRow, emptyDataset } from '../../stand-in/rows';
import { createSeededPlaces } from '../../stand-in/seededPlaces';
import { SEJONG, garage, scooter } from '../support/places';
import { allInSight, getInSight } from '../support/sight';
import {
  isShown,
  launchAt,
  markerIds,
  openList,
  rowIds,
  tap,
  tapLabel,
  textIn,
  withServices,
  zoomOut,
} from '../support/wholeApp';

const rig = withServices();

const OPERATORS = { bike: ['eoulling'], scooter: ['gcoo', 'alpaca'], car: ['socar', 'gcar'] };
const KINDS = Object.keys(OPERATORS);

/** Rides of every operator: some in a pile, some scattered, and some beyond the radius. */
const ridesFrom = (seed) => {
  const places = createSeededPlaces(seed);
  const pile = places.within(SEJONG, 0.6);
  return KINDS.flatMap((kind) =>
    OPERATORS[kind].flatMap((operator) =>
      Array.from({ length: kind === 'car' ? 1 : 4 }, (_, index) => {
        const { lat, lng } = index === 1 ? pile : places.within(SEJONG, 1.3);
        const place = { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
        const name = `${operator}-${index}`;
        const level = kind === 'bike' ? places.between(0, 4) : places.between(0, 100);
        const metres = Math.round(100 * kmBetween(SEJONG, place)) * 10;
        return { id: `${operator}:${name}`, name, kind, operator, level, place, metres };
      }),
    ),
  );
};

const datasetOf = (rides) => {
  const rows = (operator, rowOf) => rides.filter((ride) => ride.operator === operator).map(rowOf);
  const code = '3611000000';
  const fleet = (operator, source) =>
    rows(operator, ({ name, place, level }) => scooter(name, place, level, source));
  return {
    ...emptyDataset(),
    bikes: {
      [code]: rows('eoulling', ({ name, place, level }) =>
        bikeRow({ id: name, name, bikes: level, code, ...place }),
      ),
    },
    scooters: { '12-GBIKE': fleet('gcoo', 'GBIKE'), '12-ALPACA': fleet('alpaca', 'ALPACA') },
    garages: [
      ...rows('socar', ({ name, place }) => garage(name, place, '1')),
      ...rows('gcar', ({ name, place }) => garage(name, place, '2')),
    ],
  };
};

const oracle = (rides, { off, ...minimums }) => {
  const shown = rides
    .filter(({ operator }) => !off.includes(operator))
    .map((ride) => ({ ...ride, usable: ride.kind === 'car' || ride.level >= minimums[ride.kind] }))
    .sort((a, b) => b.usable - a.usable || a.metres - b.metres);
  const inRing = shown.filter(({ metres }) => metres <= 1000);
  const usableOf = (kind, among) => among.filter((ride) => ride.usable && ride.kind === kind);
  return { shown, inRing, usableOf, returning: minimums.bike === 0 };
};

const distanceText = (metres) =>
  metres < 1000 ? `${metres} m` : `${(Math.round(metres / 100) / 10).toFixed(1)} km`;

const labelOf = (testID) => getInSight(testID).props.accessibilityLabel;

const figureIn = (text, unit) => Number(new RegExp(`(\\d+) ${unit}`).exec(text)?.[1] ?? 0);

const UNITS = { bike: 'bike', scooter: 'scooter', car: 'garage' };

const checkChipsAndCards = ({ shown, inRing, usableOf }) => {
  for (const kind of KINDS) {
    expect(labelOf(`chip-${kind}`)).toContain(`, ${usableOf(kind, inRing).length} usable`);
    const [nearest] = usableOf(kind, shown);
    if (nearest?.metres > 20)
      expect(textIn(`nearest-${kind}`)).toContain(distanceText(nearest.metres));
    expect(isShown(`nearest-open-${kind}`)).toBe(Boolean(nearest));
  }
};

/** Between them, the markers and what their sheets say lies under them count each ride once. */
const checkMarkers = async ({ inRing, usableOf, returning }, seen) => {
  const counted = { bike: 0, scooter: 0, car: 0 };
  const count = (text) => {
    counted.bike += figureIn(text, returning ? 'station' : 'bike');
    counted.scooter += figureIn(text, UNITS.scooter);
    counted.car += figureIn(text, UNITS.car);
  };
  const worth = ({ kind, level }) => (kind === 'bike' && !returning ? level : 1);

  for (const { props } of allInSight(/^cluster-/)) count(props.accessibilityLabel);
  for (const id of markerIds()) {
    const ride = inRing.find((one) => one.id === id);
    expect([id, /Not usable|Under your/.test(labelOf(`marker-${id}`))]).toEqual([id, !ride.usable]);
    await tap(`marker-${id}`);
    if (!ride.usable) {
      const offered = usableOf(ride.kind, inRing)[0];
      if (offered?.metres > 20)
        expect(textIn('usable-offer')).toContain(distanceText(offered.metres));
      seen.offers += 1;
    } else if (isShown('more-here')) {
      await tap('more-here');
      count(textIn('sheet-title'));
      seen.choosers += 1;
    } else counted[ride.kind] += worth(ride);
    await tapLabel('Close');
  }
  const total = (kind) => usableOf(kind, inRing).reduce((sum, ride) => sum + worth(ride), 0);
  expect(counted).toEqual(Object.fromEntries(KINDS.map((kind) => [kind, total(kind)])));
};

const checkList = async ({ shown, inRing, usableOf }, seen) => {
  expect(textIn('list-button')).toContain(`List ${inRing.length}`);
  await openList();
  const rankOf = ({ usable, metres }) => [usable, metres];
  const rows = rowIds().map((id) => inRing.find((ride) => ride.id === id));
  expect(rows.map(rankOf)).toEqual(inRing.slice(0, rows.length).map(rankOf));
  expect(rows.length).toBeGreaterThanOrEqual(Math.min(inRing.length, 10));
  for (const kind of KINDS) {
    const [beyond] = usableOf(kind, inRing).length === 0 ? usableOf(kind, shown) : [];
    expect(textIn(`beyond-${kind}`)).toEqual(
      beyond ? expect.stringContaining(distanceText(beyond.metres)) : null,
    );
    if (beyond) seen.beyond += 1;
  }
  await tap('back');
};

const anyFilters = fc.record({
  bike: fc.constantFrom(0, 1, 2, 4),
  scooter: fc.constantFrom(10, 30, 50, 70),
  off: fc.tuple(fc.constantFrom(null, 'gcoo', 'alpaca'), fc.constantFrom(null, 'socar', 'gcar')),
});

test('under random filters, chips, cards, markers, offers, choosers and the list agree', async () => {
  const seen = { offers: 0, choosers: 0, beyond: 0 };
  const run = async (seed, changes) => {
    await rig.startOver();
    const rides = ridesFrom(seed);
    rig.standIn.dataset = datasetOf(rides);
    await launchAt(SEJONG);
    for (const filters of changes) {
      await tap('filters');
      await tap('filter-reset');
      await tap(`filter-bike-${filters.bike}`);
      await tap(`filter-scooter-${filters.scooter}`);
      for (const operator of filters.off.filter(Boolean)) await tap(`filter-operator-${operator}`);
      await tap('filter-done');
      await zoomOut();

      const expected = oracle(rides, filters);
      checkChipsAndCards(expected);
      await checkMarkers(expected, seen);
      await checkList(expected, seen);
    }
  };
  const changes = fc.array(anyFilters, { minLength: 3, maxLength: 3 });
  await fc.assert(fc.asyncProperty(fc.noBias(fc.nat()), fc.noBias(changes), run), {
    seed: 2027,
    numRuns: 4,
    endOnFailure: true,
  });
  expect(Object.values(seen).filter((times) => times === 0)).toEqual([]);
});
