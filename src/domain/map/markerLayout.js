import { KINDS } from '../kinds';
import { byRank } from '../ranking';
import { createMarkerGrid } from './markerGrid';
import {
  dotOf,
  isBlockedBy,
  isWithin,
  seatLeads,
  seatOf,
  spacingAt,
  spotOf,
  unitsPerPoint,
} from './markerSpacing';

// A layout is { leads, others, spacing, reach }: the clusters of the whole result at one zoom, each
// with its spot, and how far a point may lie from the marker that holds it.

// With the leads, the selected point, the rider's dot and the searched spot, 100 markers.
const MOST_OTHERS = 100 - KINDS.length - 3;

const WIDER_REACH = 1.4;
const COLUMNS_IN_WINDOW = 8;
const COLUMN_STEPS = Array.from({ length: COLUMNS_IN_WINDOW + 1 }, (_, step) => step);

/** The points other than the leads, with their spots, worked out once for all zooms. */
export const plot = (points, leads) => {
  const leadIds = leads.map(({ id }) => id);
  const rest = points.filter(({ id }) => !leadIds.includes(id));
  return { leads, points: rest, spots: rest.map(spotOf) };
};

/**
 * In rank order, each point joins the first marker within reach, or else stands as a new one. One
 * that would stand under the dot steps out, and does the same there.
 */
const group = ({ points, spots }, seats, spacing, reach) => {
  const { add, firstInReach } = createMarkerGrid(reach);
  const leads = seats.map((seat) => add({ ...seat, points: [...seat.points] }));
  // Under one lead, a point goes with its own kind's instead if that is, or was nudged from, here.
  const ownKinds = new Map(
    leads.map((lead) => [lead.points[0].kind, { lead, place: spotOf(lead.points[0]) }]),
  );
  const ownLeadBy = (kind, spot) => {
    const own = ownKinds.get(kind);
    const isBy = own && (isWithin(reach, own.lead, spot) || isWithin(reach, own.place, spot));
    return isBy ? own.lead : null;
  };

  const others = [];
  const dot = points.length > 0 && dotOf(points[0], spacing);
  const settle = (point, spot, { lat, lng }) => {
    const home = firstInReach(spot);
    if (home) {
      const ownLead = home.isLead && ownLeadBy(point.kind, spot);
      (ownLead || home).points.push(point);
    } else if (isBlockedBy(dot, spot)) {
      const seat = seatOf(point, spacing, []);
      settle(point, seat, seat);
    } else {
      const { x, y } = spot;
      others.push(add({ key: point.id, x, y, lat, lng, points: [point], isLead: false }));
    }
  };
  points.forEach((point, index) => settle(point, spots[index], point));
  return { leads, others };
};

/** Whether any window of this size, wherever the rider pans it, would hold too many markers. */
const isCrowded = (clusters, { width, height }) => {
  if (clusters.length <= MOST_OTHERS) return false;
  // A window lies across at most this many columns and one more.
  const columnWidth = Math.ceil(width / COLUMNS_IN_WINDOW);
  const columns = new Map();
  for (const { x, y } of clusters) {
    const column = Math.floor(x / columnWidth);
    if (columns.has(column)) columns.get(column).push(y);
    else columns.set(column, [y]);
  }
  return Array.from(columns.keys()).some((left) => {
    const ys = [].concat(...COLUMN_STEPS.map((step) => columns.get(left + step) ?? []));
    if (ys.length <= MOST_OTHERS) return false;
    ys.sort((a, b) => a - b);
    return ys.slice(MOST_OTHERS).some((last, first) => last - ys[first] <= height);
  });
};

// One reach wider on each side, since a point in view can belong to a marker just outside.
const windowOf = ({ width, height, zoom }, reach) => ({
  width: Math.ceil(width * unitsPerPoint(zoom)) + 2 * reach,
  height: Math.ceil(height * unitsPerPoint(zoom)) + 2 * reach,
});

/** The layout at a zoom, with the least reach at which no pan of `widestView` shows too many. */
export const layOut = (plotted, zoom, widestView) => {
  const spacing = spacingAt(zoom);
  const seats = seatLeads(plotted.leads, spacing);
  for (let reach = spacing; ; reach = Math.ceil(reach * WIDER_REACH)) {
    const { leads, others } = group(plotted, seats, spacing, reach);
    if (!isCrowded(others, windowOf(widestView, reach))) return { leads, others, spacing, reach };
  }
};

/** The leads wherever they are, and the other clusters that can hold a point in view. */
export const clustersInView = (layout, view) => {
  const { width, height } = windowOf(view, layout.reach);
  const middle = spotOf(view.centre);
  const left = middle.x - width / 2;
  const top = middle.y - height / 2;
  return layout.leads.concat(
    layout.others.filter(
      ({ x, y }) => x >= left && x <= left + width && y >= top && y <= top + height,
    ),
  );
};

export const holderOf = ({ leads, others }, { id }) =>
  leads.concat(others).find(({ points }) => points.some((point) => point.id === id));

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

  const own = {
    key: point.id,
    ...seatOf(point, layout.spacing, []),
    points: [point],
    isLead: false,
  };
  const isInTheWay = (lead) => isWithin(layout.spacing, lead, own);
  const staying = layout.leads.filter((lead) => !isInTheWay(lead)).map(released);
  const moved = [own];
  for (const lead of layout.leads.filter(isInTheWay).map(released)) {
    moved.push({ ...lead, ...seatOf(lead.points[0], layout.spacing, [...moved, ...staying]) });
  }

  const others = layout.others.map(released).filter((cluster) => {
    const over = moved.find((seat) => isWithin(layout.spacing, seat, cluster));
    if (!over) return true;
    const [first, ...under] = over.points;
    over.points = [first, ...under.concat(cluster.points).sort(byRank)];
    return false;
  });
  return { ...layout, leads: [...moved, ...staying], others };
};
