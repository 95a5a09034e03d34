/**
 * A sheet is one of these, and may have the sheet to go `back` to.
 * - `{ type: 'point', point, withRider }`: `withRider` brings the rider into view too.
 * - `{ type: 'choices', point, pile }`: the ids of a pile to choose from, standing at `point`.
 * - `{ type: 'filters' }`
 * - `{ type: 'location' }`: how to turn location on.
 *
 * It is dead once its pile has emptied, or its operator has left the search.
 */
const isDead = ({ type, point, pile }, points, operators) => {
  if (type === 'choices') return !points.some(({ id }) => pile.includes(id));
  return type === 'point' && !operators.some(({ id }) => id === point.providerId);
};

/** Null for a dead sheet. A live one loses its way back to a dead one. */
export const withoutDeadSheets = (sheet, points, operators) => {
  if (!sheet || isDead(sheet, points, operators)) return null;
  const back = sheet.back && withoutDeadSheets(sheet.back, points, operators);
  return back === sheet.back ? sheet : { ...sheet, back };
};
