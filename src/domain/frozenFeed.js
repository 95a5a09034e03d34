// A row may drop out of a snapshot without bringing it to life.
const ROW_COUNT_SLACK = 0.02;

/**
 * Some operators keep serving one old snapshot. While a reply has about that snapshot's row count
 * and its known vehicle has not moved, the points are dated from when it froze.
 */
export const markIfFrozen = (points, rowCount, provider) => {
  const snapshot = provider.frozenFeed;
  if (!snapshot || Math.abs(rowCount - snapshot.rows) > snapshot.rows * ROW_COUNT_SLACK)
    return points;

  const knownId = `${provider.id}:${snapshot.sourceId}`;
  const unmoved = points.some(
    ({ id, lat, lng }) => id === knownId && lat === snapshot.lat && lng === snapshot.lng,
  );
  return unmoved
    ? points.map((point) => ({ ...point, frozen: true, updatedAt: snapshot.since }))
    : points;
};
