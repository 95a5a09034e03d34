import { claimOrder } from './claimOrder';
import { MAX_ZOOM, worldSize, worldX, worldY } from './projection';

/** Markers stand at least this far apart on screen, across or down, so their boxes never overlap. */
export const MARKER_SPACING = 44;

// With the rider's dot, 100 markers.
const MOST_CLUSTERS = 99;

const ZOOM_STEP = 0.25;
const SEARCH_STEP = 0.5;
const TAP_ZOOM_GAIN = 1.5;

// The slack keeps a native map's wobble round a whole zoom from regrouping the markers.
const stepOf = (zoom) => Math.floor((zoom + 0.02) / ZOOM_STEP) * ZOOM_STEP;

const nextZoom = (zoom) => (Math.floor(zoom / SEARCH_STEP) + 1) * SEARCH_STEP;

/**
 * Each point joins a marker that it would overlap, or else stands as a new one at its own place.
 * Positions are in spacings on a grid fixed to the world, so a cell holds at most one marker.
 */
const groupAtZoom = (points, { xs, ys, origin, height, order }, zoom) => {
  const scale = worldSize(zoom) / MARKER_SPACING;
  // Cells are numbered from the points' own corner, since small integers are quick to look up.
  const rows = Math.ceil(height * scale) + 3;
  const [firstColumn, firstRow] = [(origin.x * scale) | 0, (origin.y * scale) | 0];
  const neighbours = [-1, 1, -rows, rows, -rows - 1, -rows + 1, rows - 1, rows + 1];
  const cells = new Map();
  const clusters = [];
  for (let turn = 0; turn < order.length; turn += 1) {
    const index = order[turn];
    const x = xs[index] * scale;
    const y = ys[index] * scale;
    const cell = ((x | 0) - firstColumn) * rows + (y | 0) - firstRow;
    let home = cells.get(cell);
    for (let side = 0; home === undefined && side < 8; side += 1) {
      const other = cells.get(cell + neighbours[side]);
      if (other === undefined) continue;
      const across = other.x - x;
      const down = other.y - y;
      if (across < 1 && across > -1 && down < 1 && down > -1) home = other;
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

const projectAll = (points) => {
  const xs = new Float64Array(points.length);
  const ys = new Float64Array(points.length);
  let [top, bottom] = [1, 0];
  for (let index = 0; index < points.length; index += 1) {
    xs[index] = worldX(points[index].lng);
    const y = worldY(points[index].lat);
    ys[index] = y;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { xs, ys, origin: { x: xs[0], y: top }, height: bottom - top };
};

/** Whether any window of this size, wherever the rider pans it, would hold too many markers. */
const isCrowded = (clusters, width, height) => {
  if (clusters.length <= MOST_CLUSTERS) return false;
  const columns = new Map();
  for (let index = 0; index < clusters.length; index += 1) {
    const { x, y } = clusters[index];
    if (columns.get(x | 0)?.push(y) === undefined) columns.set(x | 0, [y]);
  }
  const lefts = Array.from(columns.keys()).sort((a, b) => a - b);
  const inOrder = lefts.map((left) => columns.get(left));
  let end = 0;
  return lefts.some((left, start) => {
    while (lefts[end] <= left + 1 + width) end += 1;
    const strip = [].concat(...inOrder.slice(start, end));
    if (strip.length <= MOST_CLUSTERS) return false;
    const ys = new Float64Array(strip).sort();
    for (let last = MOST_CLUSTERS; last < ys.length; last += 1) {
      if (ys[last] - ys[last - MOST_CLUSTERS] <= height) return true;
    }
    return false;
  });
};

// One spacing wider on each side, since a point in view can belong to a marker just outside.
const windowOf = ({ width, height }, zoom, scale) => ({
  width: (width / worldSize(zoom)) * scale + 2,
  height: (height / worldSize(zoom)) * scale + 2,
});

const middleOf = (values) =>
  (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;

/**
 * Groups points into markers. A cluster is { key, lat, lng, points } and stands on its first
 * point. The grouping depends on zoom and screen size, never on where the view is.
 */
export const createClusterer = (points) => {
  const world = { ...projectAll(points), order: claimOrder(points) };
  const layouts = new Map();

  const layoutFor = (size, zoom) => {
    const step = stepOf(zoom);
    const key = `${step}/${size.width}/${size.height}`;
    for (let level = step; !layouts.has(key); level -= SEARCH_STEP) {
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
    for (let zoom = first; zoom > view.zoom && zoom <= MAX_ZOOM; zoom = nextZoom(zoom)) {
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
    for (let zoom = view.zoom; zoom <= MAX_ZOOM; zoom = nextZoom(zoom)) {
      const own = layoutFor(view, zoom).clusters.find(({ key }) => key === point.id);
      if (own?.points.length === 1) return zoom;
    }
    return view.zoom;
  };

  return { isEmpty: points.length === 0, clustersIn, cameraToSplit, zoomToSingleOut };
};
