import { isWithin, scaleAt, seatLeads, seatOf, spotOf } from './markerSpacing';
import { worldSize, worldX, worldY } from './projection';
import { KINDS } from './kinds';

// A layout is { leads, others, scale, reach }: the clusters of the whole result at one zoom, and
// how many spacings a point may lie from the marker that holds it.

// With the leads, the selected point and the rider's dot, 100 markers.
const MOST_OTHERS = 100 - KINDS.length - 2;

const WIDER_REACH = 1.25;

// Cells are numbered down each column, and Korea is less tall than this at any zoom.
const ROWS = 2 ** 17;
const NEIGHBOURS = [-1, 1, -ROWS, ROWS, -ROWS - 1, -ROWS + 1, ROWS - 1, ROWS + 1];

/** The points other than the leads, with their places in the world, worked out once for all zooms. */
export const plot = (points, leads) => {
  const leadIds = new Set(leads.map(({ id }) => id));
  const rest = [];
  const xs = new Float64Array(points.length);
  const ys = new Float64Array(points.length);
  for (let index = 0, count = 0; index < points.length; index += 1) {
    const point = points[index];
    if (leadIds.has(point.id)) continue;
    xs[count] = worldX(point.lng);
    ys[count] = worldY(point.lat);
    rest[count++] = point;
  }
  return { leads, points: rest, xs, ys };
};

/** The lead that a spot lies under. A point goes with its own kind's, if it stands by that too. */
const leadOver = (spot, kind, leads, scale, reach) => {
  const over = leads.find((lead) => isWithin(reach, lead, spot));
  if (!over || over.points[0].kind === kind) return over;
  const own = leads.find((lead) => lead.points[0].kind === kind);
  const isBy =
    own && (isWithin(reach, own, spot) || isWithin(reach, spotOf(own.points[0], scale), spot));
  return isBy ? own : over;
};

/**
 * In rank order, each point joins a marker within reach, or else stands as a new one at its own
 * place. Cells are one reach wide, so each holds at most one marker.
 */
const group = ({ points, xs, ys }, seats, scale, reach) => {
  const leads = seats.map((seat) => ({ ...seat, points: [...seat.points] }));
  const others = [];
  const perCell = scale / reach;
  // Counted from the points' own corner of the world, since small integers are quick to look up.
  const firstColumn = (xs[0] * perCell) | 0;
  const firstRow = (ys[0] * perCell) | 0;
  const cellAt = (x, y) => (((x / reach) | 0) - firstColumn) * ROWS + ((y / reach) | 0) - firstRow;
  const byLeads = new Set(
    leads.flatMap(({ x, y }) => [0, ...NEIGHBOURS].map((side) => cellAt(x, y) + side)),
  );
  const cells = new Map();
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    const x = xs[index] * scale;
    const y = ys[index] * scale;
    const cell = cellAt(x, y);
    let home = byLeads.has(cell) ? leadOver({ x, y }, point.kind, leads, scale, reach) : undefined;
    home ??= cells.get(cell);
    for (let side = 0; home === undefined && side < 8; side += 1) {
      const other = cells.get(cell + NEIGHBOURS[side]);
      if (other === undefined) continue;
      const across = other.x - x;
      const down = other.y - y;
      if (across < reach && across > -reach && down < reach && down > -reach) home = other;
    }
    if (home) {
      home.points.push(point);
    } else {
      const cluster = { key: point.id, x, y, lat: point.lat, lng: point.lng, points: [point] };
      cells.set(cell, cluster);
      others.push(cluster);
    }
  }
  return { leads, others, scale, reach };
};

/** Whether any window of this size, wherever the rider pans it, would hold too many markers. */
const isCrowded = (clusters, { width, height }) => {
  if (clusters.length <= MOST_OTHERS) return false;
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
    if (strip.length <= MOST_OTHERS) return false;
    const ys = new Float64Array(strip).sort();
    for (let last = MOST_OTHERS; last < ys.length; last += 1) {
      if (ys[last] - ys[last - MOST_OTHERS] <= height) return true;
    }
    return false;
  });
};

// One reach wider on each side, since a point in view can belong to a marker just outside.
const windowOf = ({ width, height, zoom }, { scale, reach }) => ({
  width: (width / worldSize(zoom)) * scale + 2 * reach,
  height: (height / worldSize(zoom)) * scale + 2 * reach,
});

/** The layout at a zoom, with the least reach at which no pan of `widestView` shows too many. */
export const layOut = (plotted, zoom, widestView) => {
  const scale = scaleAt(zoom);
  const seats = seatLeads(plotted.leads, scale);
  for (let reach = 1; ; reach *= WIDER_REACH) {
    const layout = group(plotted, seats, scale, reach);
    if (!isCrowded(layout.others, windowOf(widestView, layout))) return layout;
  }
};

/** The leads wherever they are, and the other clusters that can hold a point in view. */
export const clustersInView = (layout, view) => {
  const { width, height } = windowOf(view, layout);
  const middle = spotOf(view.centre, layout.scale);
  const [left, top] = [middle.x - width / 2, middle.y - height / 2];
  return layout.leads.concat(
    layout.others.filter(
      ({ x, y }) => x >= left && x <= left + width && y >= top && y <= top + height,
    ),
  );
};

export const holderOf = ({ leads, others }, { id }) =>
  leads.concat(others).find(({ points }) => points.some((point) => point.id === id));

const byRank = (a, b) => b.usable - a.usable || a.distanceM - b.distanceM;

/**
 * The layout with a marker for one more point, which is kept among the leads. Leads in its way step
 * aside, other markers in the way go under it or them, and the rest stay as they are.
 */
export const withMarkerFor = (layout, point) => {
  const holder = holderOf(layout, point);
  if (holder?.key === point.id) return layout;
  const released = (cluster) =>
    cluster === holder
      ? { ...cluster, points: cluster.points.filter(({ id }) => id !== point.id) }
      : cluster;

  const own = { key: point.id, ...seatOf(point, layout.scale, []), points: [point] };
  const isInTheWay = (lead) => isWithin(1, lead, own);
  const staying = layout.leads.filter((lead) => !isInTheWay(lead)).map(released);
  const moved = [own];
  for (const lead of layout.leads.filter(isInTheWay).map(released)) {
    moved.push({ ...lead, ...seatOf(lead.points[0], layout.scale, [...moved, ...staying]) });
  }

  const others = layout.others.map(released).filter((cluster) => {
    const over = moved.find((seat) => isWithin(1, seat, cluster));
    if (!over) return true;
    const [first, ...under] = over.points;
    over.points = [first, ...under.concat(cluster.points).sort(byRank)];
    return false;
  });
  return { ...layout, leads: [...moved, ...staying], others };
};
