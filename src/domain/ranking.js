import { METRES_PER_DEGREE, RADIANS, roundedMetresBetween } from './distance';
import { isUsable } from './mobilityPoint';

export const LIST_ROW_LIMIT = 200;

// Covers the rounding to 10 m and the curve of the Earth across the box.
const BOX_SLACK_M = 20;

// Hangul's code points are in dictionary order, and a collator is slow on phones.
const byName = (a, b) => (a.name === b.name ? (a.id < b.id ? -1 : 1) : a.name < b.name ? -1 : 1);

/** Points of one rank. Those with no name, as scooters are, come first and need no sorting. */
const appendTied = (ranked, tied) => {
  const named = [];
  for (let index = 0; index < tied.length; index += 1) {
    (tied[index].name === null ? ranked : named).push(tied[index]);
  }
  ranked.push(...named.sort(byName));
};

/**
 * A ranked point: a MobilityPoint with `distanceM` from the place `measuredFrom`, `usable`, and the
 * `feedKey` of the feed that it came in. The fields are written out, because without a JIT a spread
 * costs more than all the rest of the search; a test holds them to the schema.
 */
const measured = (point, distanceM, measuredFrom, feedKey) => ({
  id: point.id,
  providerId: point.providerId,
  kind: point.kind,
  lat: point.lat,
  lng: point.lng,
  name: point.name,
  availableCount: point.availableCount,
  dockCount: point.dockCount,
  batteryPct: point.batteryPct,
  address: point.address,
  updatedAt: point.updatedAt,
  frozen: point.frozen,
  distanceM,
  measuredFrom,
  usable: isUsable(point),
  feedKey,
});

/** One point in the ranked shape, at any distance. */
export const measurePoint = (point, centre, feedKey) =>
  measured(point, roundedMetresBetween(centre, point), centre, feedKey);

/** One operator can report a vehicle in two neighbouring regions. Its best rank stays. */
const withoutRepeats = (ranked, batches) => {
  const operators = batches
    .flatMap(({ points }) => points.slice(0, 1))
    .map(({ providerId }) => providerId);
  if (new Set(operators).size === operators.length) return ranked;
  const seen = new Set();
  return ranked.filter(({ id }) => !seen.has(id) && seen.add(id));
};

/**
 * The points within the radius: usable first, then nearest first, then by name.
 * `batches` are `{ key, points }`, one for each feed.
 */
export const rankPoints = (batches, { centre, radiusM }) => {
  const latReach = (radiusM + BOX_SLACK_M) / METRES_PER_DEGREE;
  const lngReach = latReach / Math.cos(centre.lat * RADIANS);
  const [south, north] = [centre.lat - latReach, centre.lat + latReach];
  const [west, east] = [centre.lng - lngReach, centre.lng + lngReach];

  // Distances come in steps of 10 m, so each point can go straight to its rank.
  const steps = Math.floor(radiusM / 10) + 1;
  const ranks = new Array(2 * steps);
  for (const { key, points } of batches) {
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index];
      const { lat, lng } = point;
      if (lat < south || lat > north || lng < west || lng > east) continue;
      const distanceM = roundedMetresBetween(centre, point);
      if (distanceM > radiusM) continue;
      const found = measured(point, distanceM, centre, key);
      (ranks[distanceM / 10 + (found.usable ? 0 : steps)] ??= []).push(found);
    }
  }
  const ranked = [];
  ranks.forEach((tied) => appendTied(ranked, tied));
  return withoutRepeats(ranked, batches);
};
