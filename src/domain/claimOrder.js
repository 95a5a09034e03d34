const LOTS = 251;

/**
 * The indexes of points in the order in which they claim markers: fixed places first, and otherwise
 * shuffled by position. It depends on no search, so most markers outlive a re-search or a chip.
 */
export const claimOrder = (points) => {
  // Each lot is a chain of indexes, plus one so that 0 ends it. A sort would cost several times more.
  const firstOfLot = new Int32Array(2 * LOTS);
  const following = new Int32Array(points.length);
  for (let index = points.length - 1; index >= 0; index -= 1) {
    const { lat, lng, kind } = points[index];
    const lot = (((lat * 3e6 + lng * 1e6) | 0) % LOTS) + (kind === 'scooter' ? LOTS : 0);
    following[index] = firstOfLot[lot];
    firstOfLot[lot] = index + 1;
  }
  const order = new Int32Array(points.length);
  let turn = 0;
  for (let lot = 0; lot < firstOfLot.length; lot += 1) {
    for (let link = firstOfLot[lot]; link > 0; link = following[link - 1]) order[turn++] = link - 1;
  }
  return order;
};
