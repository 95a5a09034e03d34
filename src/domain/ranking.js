import { METRES_PER_DEGREE, RADIANS, roundedMetresBetween } from './distance';
import { isUsable } from './mobilityPoint';

export const LIST_ROW_LIMIT = 200;

const STEP_M = 10;

// Within any radius on offer, a flat map gives the haversine to a millimetre at a fraction of its
// cost. The haversine itself decides within this share of a step of where the rounding turns.
const DOUBT = 0.002;
const SURE = 1 - DOUBT;

const { sqrt } = Math;

// Hangul's code points are in dictionary order, and a collator is slow on phones.
const byName = (a, b) => (a.name === b.name ? (a.id < b.id ? -1 : 1) : a.name < b.name ? -1 : 1);

/**
 * A ranked point: a MobilityPoint with `distanceM` from the place `measuredFrom`, `usable`, and the
 * `feedKey` of the feed that it came in. The fields are written out, because without a JIT a spread
 * costs more than all the rest of the search; a test holds them to the schema.
 */
const measured = (point, distanceM, measuredFrom, batch) => ({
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
  signNumber: point.signNumber,
  distanceM,
  measuredFrom,
  usable: isUsable(point, batch.minimum),
  feedKey: batch.key,
});

/** One point in the ranked shape, at any distance. */
export const measurePoint = (point, centre, batch) =>
  measured(point, roundedMetresBetween(centre, point), centre, batch);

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
 * The points within the radius: usable first, then nearest first, then by name. Those with no name,
 * as scooters are, come first in their rank. `batches` are `{ key, points, minimum }`, one for each feed.
 */
export const rankPoints = (batches, { centre, radiusM }) => {
  const { lat: centreLat, lng: centreLng } = centre;
  const lastStep = Math.floor(radiusM / STEP_M);
  const stepsPerDegree = METRES_PER_DEGREE / STEP_M;
  const reach = lastStep + 1;
  const southLat = centreLat - reach / stepsPerDegree;
  const northLat = centreLat + reach / stepsPerDegree;
  // A degree of longitude at the centre, and how it shrinks halfway to each step further north.
  const eastScale = stepsPerDegree * Math.cos(centreLat * RADIANS);
  const shrink = (Math.sin(centreLat * RADIANS) * RADIANS) / 2;

  // Distances come in steps, so each point can go straight to its rank.
  const nameless = new Array(2 * reach);
  const named = new Array(2 * reach);
  for (const batch of batches) {
    const { points } = batch;
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index];
      const { lat } = point;
      if (lat < southLat || lat > northLat) continue;
      const north = (lat - centreLat) * stepsPerDegree;
      const east = (point.lng - centreLng) * (eastScale - north * shrink);
      const squared = north * north + east * east;
      if (squared > reach * reach) continue;

      const halfUp = sqrt(squared) + 0.5;
      let step = halfUp | 0;
      const past = halfUp - step;
      if (past < DOUBT || past > SURE) {
        step = roundedMetresBetween(centre, point) / STEP_M;
      }
      if (step > lastStep) continue;
      const found = measured(point, step * STEP_M, centre, batch);
      ((found.name === null ? nameless : named)[found.usable ? step : step + reach] ??= []).push(
        found,
      );
    }
  }

  const ranked = [];
  for (let rank = 0; rank < 2 * reach; rank += 1) {
    if (nameless[rank]) ranked.push(...nameless[rank]);
    if (named[rank]) ranked.push(...named[rank].sort(byName));
  }
  return withoutRepeats(ranked, batches);
};
