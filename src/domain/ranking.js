import { METRES_PER_DEGREE, RADIANS, roundedMetresBetween } from './distance';
import { isUsable } from './mobilityPoint';

export const LIST_ROW_LIMIT = 200;

// Hangul's code points are in dictionary order, and a collator is slow on phones.
const byName = (a, b) => {
  if (a.name === b.name) return a.id < b.id ? -1 : 1;
  return (a.name ?? '') < (b.name ?? '') ? -1 : 1;
};

/** Usable first, then nearest first, then by name. Those with no name, as scooters are, lead. */
export const byRank = (a, b) =>
  a.usable === b.usable ? a.distanceM - b.distanceM || byName(a, b) : b.usable - a.usable;

/**
 * A ranked point: a MobilityPoint with `distanceM` from the place `measuredFrom`, `usable`, and the
 * `feedKey` of the feed that it came in. The fields are written out, because without a JIT a spread
 * adds about 17 ms to the densest search, which takes 8; a test holds them to the schema.
 */
export const rankedPoint = (point, distanceM, measuredFrom, batch) => ({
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
  rankedPoint(point, roundedMetresBetween(centre, point), centre, batch);

/** Whether one operator has two of the feeds, as it can in neighbouring regions. */
const shareAnOperator = (batches) => {
  const operators = batches
    .filter(({ points }) => points.length > 0)
    .map(({ points }) => points[0].providerId);
  return new Set(operators).size < operators.length;
};

/**
 * The points `found` in some batches, sorted. A vehicle that two of them report keeps its best rank.
 * Without a JIT, looking for those adds about 1 ms to the densest search's 7.
 */
export const inRankOrder = (found, batches) => {
  found.sort(byRank);
  if (!shareAnOperator(batches)) return found;
  const seen = new Set();
  return found.filter(({ id }) => !seen.has(id) && seen.add(id));
};

/**
 * The box round a ring, with room for distances that round down to its radius. Without a JIT,
 * measuring all of Sejong's points takes 3 ms, however few are near.
 */
const boxRound = ({ lat, lng }, radiusM) => {
  const height = (radiusM + 10) / METRES_PER_DEGREE;
  const width = height / Math.cos(lat * RADIANS);
  return { south: lat - height, north: lat + height, west: lng - width, east: lng + width };
};

/**
 * The points within the radius, in rank order. `batches` are `{ key, points, minimum }`, one for
 * each feed.
 */
export const rankPoints = (batches, { centre, radiusM }) => {
  const { south, north, west, east } = boxRound(centre, radiusM);
  const found = [];
  for (const batch of batches) {
    for (const point of batch.points) {
      const { lat, lng } = point;
      if (lat < south || lat > north || lng < west || lng > east) continue;
      const distanceM = roundedMetresBetween(centre, point);
      if (distanceM <= radiusM) found.push(rankedPoint(point, distanceM, centre, batch));
    }
  }
  return inRankOrder(found, batches);
};
