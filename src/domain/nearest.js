import { RADIANS, metresBetween } from './distance';
import { isUsable } from './mobilityPoint';
import { measurePoint } from './ranking';

// More than a fix's jitter, so that a card does not flicker between two points.
const CLEARLY_NEARER_M = 15;
const JITTER_PER_ACCURACY = 1.5;

// A rider this close to a sheet's point may well be walking to it, in the ring or not.
const WALKING_TO_M = 2000;

// Each function takes the result's `batches` and `query`, and gives points in the ranked shape.

/** The usable point of a kind nearest to `place`, in or out of the radius, or null. */
export const nearestUsable = ({ batches, query }, kind, place) => {
  const squeeze = Math.cos(place.lat * RADIANS);
  let nearest = { squared: Infinity };
  for (const batch of batches.filter((one) => one.kind === kind)) {
    for (const point of batch.points) {
      const north = point.lat - place.lat;
      const east = (point.lng - place.lng) * squeeze;
      const squared = north * north + east * east;
      if (squared < nearest.squared && isUsable(point, batch.minimum)) {
        nearest = { point, batch, squared };
      }
    }
  }
  return nearest.point ? measurePoint(nearest.point, query.centre, nearest.batch) : null;
};

/** A picked point as the latest data has it, or null if it is no longer listed. */
export const latestOf = ({ batches, query }, { id, kind }) => {
  for (const batch of batches) {
    const point = batch.kind === kind && batch.points.find((listed) => listed.id === id);
    if (point) return measurePoint(point, query.centre, batch);
  }
  return null;
};

/** The usable point `shown`, until another of its kind is clearly nearer to the rider. */
export const steadyNearest = (found, shown, fix) => {
  const rival = nearestUsable(found, shown.kind, fix);
  const gainM = metresBetween(fix, shown) - metresBetween(fix, rival);
  return gainM > Math.max(CLEARLY_NEARER_M, JITTER_PER_ACCURACY * fix.accuracyM) ? rival : shown;
};

/** The fix that the cards measure from, which must lie inside the ring, or null. */
export const fixInRing = (fix, { centre, radiusM }) =>
  fix && metresBetween(fix, centre) <= radiusM ? fix : null;

/** The fix that the sheet of a point measures from, or null. */
export const fixForSheet = (fix, query, point) =>
  fix && point && metresBetween(fix, point) <= WALKING_TO_M ? fix : fixInRing(fix, query);
