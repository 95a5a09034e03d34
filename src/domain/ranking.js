import { METRES_PER_DEGREE, RADIANS, nearestTo, roundedMetresBetween } from './distance';
import { isUsable } from './mobilityPoint';

export const LIST_ROW_LIMIT = 200;

// Covers the rounding to 10 m and the curve of the Earth across the box.
const BOX_SLACK_M = 20;

// Hangul's code points are in dictionary order, and a collator is slow on phones.
const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

const compareRank = (a, b) =>
  b.usable - a.usable ||
  a.distanceM - b.distanceM ||
  compareText(a.name ?? '', b.name ?? '') ||
  compareText(a.id, b.id);

/**
 * The points within the radius, usable first and then nearest first.
 * `batches` are `{ points, stale }`, one for each feed.
 */
export const rankPoints = (batches, { centre, radiusM }) => {
  const latReach = (radiusM + BOX_SLACK_M) / METRES_PER_DEGREE;
  const lngReach = latReach / Math.cos(centre.lat * RADIANS);
  const [south, north] = [centre.lat - latReach, centre.lat + latReach];
  const [west, east] = [centre.lng - lngReach, centre.lng + lngReach];

  // By id, because one operator can report a vehicle in two neighbouring regions.
  const found = new Map();
  for (const { points, stale } of batches) {
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index];
      if (point.lat < south || point.lat > north || point.lng < west || point.lng > east) continue;
      const distanceM = roundedMetresBetween(centre, point);
      if (distanceM <= radiusM) {
        found.set(point.id, { ...point, distanceM, usable: isUsable(point), stale });
      }
    }
  }
  return Array.from(found.values()).sort(compareRank);
};

/** What to offer a rider who has picked an empty station or a flat scooter. */
export const nearestUsableAlternative = (picked, points, centre) =>
  nearestTo(
    centre,
    points.filter(({ id, kind, usable }) => usable && kind === picked.kind && id !== picked.id),
  );
