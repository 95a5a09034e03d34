import { MAX_ZOOM, worldSize, worldX, worldY } from './projection';

/** Markers stand at least this far apart on screen, across or down, so their boxes never overlap. */
export const MARKER_SPACING = 52;

// With the rider's dot, 100 markers.
const MOST_CLUSTERS = 99;

const ZOOM_STEP = 0.5;
const TAP_ZOOM_GAIN = 1.5;
const GRID_ROWS = 2 ** 26;
const NEIGHBOUR_CELLS = [-1, 0, 1]
  .flatMap((across) => [-1, 0, 1].map((down) => across * GRID_ROWS + down))
  .filter((offset) => offset !== 0);

// The slack keeps a native map's wobble round a whole zoom from regrouping the markers.
const stepOf = (zoom) => Math.floor((zoom + 0.02) / ZOOM_STEP) * ZOOM_STEP;

/**
 * Each point joins a marker that it would overlap, or else stands as a new one at its own place.
 * Positions are in spacings on a grid fixed to the world, so a cell holds at most one marker.
 */
const groupAtZoom = (points, world, zoom) => {
  const scale = worldSize(zoom) / MARKER_SPACING;
  const cells = new Map();
  const clusters = [];
  for (let index = 0; index < points.length; index += 1) {
    const x = world.x[index] * scale;
    const y = world.y[index] * scale;
    const cell = (x | 0) * GRID_ROWS + (y | 0);
    let home = cells.get(cell);
    for (let side = 0; home === undefined && side < NEIGHBOUR_CELLS.length; side += 1) {
      const other = cells.get(cell + NEIGHBOUR_CELLS[side]);
      if (other && Math.abs(other.x - x) < 1 && Math.abs(other.y - y) < 1) home = other;
    }
    const point = points[index];
    if (home) {
      home.points.push(point);
    } else {
      const cluster = { key: point.id, lat: point.lat, lng: point.lng, x, y, points: [point] };
      cells.set(cell, cluster);
      clusters.push(cluster);
    }
  }
  return { clusters, scale };
};

/** Whether any window of this size, wherever the rider pans it, would hold too many markers. */
const isCrowded = (clusters, width, height) => {
  if (clusters.length <= MOST_CLUSTERS) return false;
  const byX = clusters.slice().sort((a, b) => a.x - b.x);
  let end = 0;
  let checkedTo = -Infinity;
  for (let start = 0; start < byX.length; start += 1) {
    if (byX[start].x < checkedTo) continue;
    checkedTo = byX[start].x + 1;
    while (end < byX.length && byX[end].x <= checkedTo + width) end += 1;
    if (end - start <= MOST_CLUSTERS) continue;
    const ys = new Float64Array(byX.slice(start, end).map(({ y }) => y)).sort();
    for (let last = MOST_CLUSTERS; last < ys.length; last += 1) {
      if (ys[last] - ys[last - MOST_CLUSTERS] <= height) return true;
    }
  }
  return false;
};

// One spacing wider on each side, since a point in view can belong to a marker just outside.
const windowOf = ({ width, height }, zoom, scale) => ({
  width: (width / worldSize(zoom)) * scale + 2,
  height: (height / worldSize(zoom)) * scale + 2,
});

const middleOf = (values) =>
  (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;

/**
 * Groups ranked points into markers. A cluster is { key, lat, lng, points } and stands on its
 * best-ranked point. The grouping depends on zoom and screen size, never on where the view is.
 */
export const createClusterer = (points) => {
  const world = {
    x: points.map(({ lng }) => worldX(lng)),
    y: points.map(({ lat }) => worldY(lat)),
  };
  const layouts = new Map();

  const layoutFor = (size, zoom) => {
    const step = stepOf(zoom);
    const key = `${step}/${size.width}/${size.height}`;
    for (let level = step; !layouts.has(key); level -= ZOOM_STEP) {
      const layout = groupAtZoom(points, world, level);
      const { width, height } = windowOf(size, step - 0.02, layout.scale);
      if (!isCrowded(layout.clusters, width, height)) layouts.set(key, layout);
    }
    return layouts.get(key);
  };

  const clustersIn = (view) => {
    const { clusters, scale } = layoutFor(view, view.zoom);
    const { width, height } = windowOf(view, view.zoom, scale);
    const left = worldX(view.centre.lng) * scale - width / 2;
    const top = worldY(view.centre.lat) * scale - height / 2;
    return clusters.filter(
      ({ x, y }) => x >= left && x <= left + width && y >= top && y <= top + height,
    );
  };

  /** The centre and zoom at which a cluster comes apart, or null if it never does. */
  const cameraToSplit = (cluster, view) => {
    const members = new Set(cluster.points);
    const first = Math.min(stepOf(view.zoom) + TAP_ZOOM_GAIN, MAX_ZOOM);
    for (let zoom = first; zoom > view.zoom && zoom <= MAX_ZOOM; zoom += ZOOM_STEP) {
      const holders = layoutFor(view, zoom).clusters.filter((other) =>
        other.points.some((point) => members.has(point)),
      );
      if (holders.length > 1) {
        const lat = middleOf(cluster.points.map((point) => point.lat));
        const lng = middleOf(cluster.points.map((point) => point.lng));
        return { centre: { lat, lng }, zoom };
      }
    }
    return null;
  };

  /** The first zoom, from the view's on, at which a point has its own marker; else the view's. */
  const zoomToSingleOut = (point, view) => {
    for (let zoom = view.zoom; zoom <= MAX_ZOOM; zoom = stepOf(zoom) + ZOOM_STEP) {
      const own = layoutFor(view, zoom).clusters.find(({ key }) => key === point.id);
      if (own?.points.length === 1) return zoom;
    }
    return view.zoom;
  };

  return { clustersIn, cameraToSplit, zoomToSingleOut };
};
