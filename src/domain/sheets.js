/**
 * A sheet is one of these, and may have the sheet to go `back` to.
 * - `{ type: 'point', point, pile, withRider }`: `pile` has the ids under the same marker, and
 *   `withRider` brings the rider into view too.
 * - `{ type: 'choices', point, pile }`: a pile to choose from, standing at `point`.
 * - `{ type: 'cities', kinds, trip }`: with `kinds`, only cities that have them. A `trip` is
 *   `{ city, status }`, where the status is 'going', 'failed' or 'empty'.
 * - `{ type: 'location' }`: how to turn location on.
 *
 * It is dead once its pile has emptied, or its operator has left the search.
 */
const isDead = ({ type, point, pile }, { feeds, points }) => {
  if (type === 'choices') return !points.some(({ id }) => pile.includes(id));
  const operators = feeds.flatMap(({ providers }) => providers);
  return type === 'point' && !operators.some(({ id }) => id === point.providerId);
};

/** Null for a dead sheet. A live one loses its way back to a dead one. */
export const withoutDeadSheets = (sheet, result) => {
  if (!sheet || isDead(sheet, result)) return null;
  const back = sheet.back && withoutDeadSheets(sheet.back, result);
  return back === sheet.back ? sheet : { ...sheet, back };
};
