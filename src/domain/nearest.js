import { RADIANS, metresBetween } from './distance';
import { isUsable } from './mobilityPoint';
import { measurePoint } from './ranking';

// More than a fix's usual jitter, so that a card does not flicker between two points.
const CLEARLY_NEARER_M = 15;

// A batch is one feed's loaded points, `{ key, kind, points }`, whatever their distance.

/** The usable point of a kind nearest to `place`, in or out of the radius, or null. */
export const nearestUsable = ({ batches, query }, kind, place) => {
  const squeeze = Math.cos(place.lat * RADIANS);
  let [nearest, feedKey, least] = [null, null, Infinity];
  for (const batch of batches) {
    const points = batch.kind === kind ? batch.points : [];
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index];
      const north = point.lat - place.lat;
      const east = (point.lng - place.lng) * squeeze;
      const squared = north * north + east * east;
      if (squared < least && isUsable(point)) {
        [nearest, feedKey, least] = [point, batch, squared];
      }
    }
  }
  return nearest && measurePoint(nearest, query.centre, feedKey);
};

const nearestToRider = (result, shown, fix) => {
  const rival = nearestUsable(result, shown.kind, fix);
  const gainM = metresBetween(fix, shown) - metresBetween(fix, rival);
  return gainM > CLEARLY_NEARER_M ? rival : shown;
};

/** The point, or null, on each kind's Nearest card, given the points that the cards show now. */
export const cardPoints = (result, fix, shown) =>
  Object.fromEntries(
    Object.entries(result.kinds).map(([kind, { nearest }]) => [
      kind,
      nearest && fix ? nearestToRider(result, shown[kind] ?? nearest, fix) : nearest,
    ]),
  );

/** The cards' points that get a marker of their own. One beyond the radius is only named. */
export const leadsAmong = (cards, { kinds }) =>
  Object.values(cards).filter((point) => point && !kinds[point.kind].beyond);

/** A picked point as the latest data has it, or null if it is no longer listed. */
export const latestOf = ({ batches, query }, { id, kind }) => {
  for (const batch of batches) {
    const point = batch.kind === kind && batch.points.find((listed) => listed.id === id);
    if (point) return measurePoint(point, query.centre, batch);
  }
  return null;
};

/** The fix that distances are measured from, which must lie inside the ring, or null. */
export const fixInRing = (fix, { centre, radiusM }) =>
  fix && metresBetween(fix, centre) <= radiusM ? fix : null;
