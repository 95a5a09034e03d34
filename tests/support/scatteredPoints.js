import { KINDS } from '../../src/domain/kinds';
import { rankPoints } from '../../src/domain/ranking';
import { createSeededPlaces } from '../../stand-in/seededPlaces';
import { northOf } from './places';

export const CENTRE = { lat: 36.5, lng: 127.25 };
export const PHONE = { width: 390, height: 844 };

const OPERATORS = { bike: 'eoulling', scooter: 'gcoo', car: 'socar' };

/** A usable point so many metres north of the centre. */
export const at = (kind, id, metres, fields) => ({
  id,
  providerId: OPERATORS[kind],
  kind,
  ...northOf(CENTRE, metres),
  name: null,
  availableCount: kind === 'bike' ? 3 : null,
  dockCount: null,
  batteryPct: kind === 'scooter' ? 80 : null,
  address: null,
  ...fields,
});

export const rank = (points) =>
  rankPoints([{ key: 'feed', points }], { centre: CENTRE, radiusM: 2000 });

export const leadsOf = (points) =>
  KINDS.flatMap((kind) => points.find((point) => point.usable && point.kind === kind) ?? []);

/** Ranked points of every kind, a third of the bikes and scooters unusable. */
export const scatter = (seed, length, km) => {
  const places = createSeededPlaces(seed);
  return rank(
    Array.from({ length }, (_, index) =>
      at(places.pick(KINDS), `p${index}`, 0, {
        ...places.within(CENTRE, km),
        availableCount: places.between(0, 2),
        batteryPct: places.between(0, 29),
      }),
    ),
  );
};
