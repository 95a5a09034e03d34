import { placeInWorld, worldSize, worldX, worldY } from './projection';

// A spot is { x, y } on the world, counted in marker spacings at some zoom.

/** Markers stand at least this far apart on screen, across or down, so their boxes never overlap. */
export const MARKER_SPACING = 44;

/** Markers are laid out afresh only at multiples of this zoom. */
export const ZOOM_STEP = 0.25;

// Where a nudged marker may stand beside another. The ends are a hair over 1, against rounding.
const BESIDE = [-1.001, -0.5, 0, 0.5, 1.001];

/** The world's width in spacings. */
export const scaleAt = (zoom) => worldSize(zoom) / MARKER_SPACING;

export const spotOf = ({ lat, lng }, scale) => ({ x: worldX(lng) * scale, y: worldY(lat) * scale });

export const isWithin = (reach, a, b) => Math.abs(a.x - b.x) < reach && Math.abs(a.y - b.y) < reach;

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * The free spot closest to `own` that is no further from the rider, so that a nudge never makes
 * another marker look nearer. Failing that, the free spot closest to the rider.
 */
const freeSpot = (own, rider, taken) => {
  const along = (axis) => [
    own[axis],
    rider[axis],
    ...taken.flatMap((other) => BESIDE.map((step) => other[axis] + step)),
  ];
  const [xs, ys] = [along('x'), along('y')];
  const reach = gap(own, rider);
  let best = { excess: Infinity };
  for (const x of xs) {
    for (const y of ys) {
      const spot = { x, y };
      const excess = Math.max(gap(spot, rider) - reach, 0);
      if (excess > best.excess) continue;
      const moved = gap(spot, own);
      if (excess === best.excess && moved >= best.moved) continue;
      if (!taken.some((other) => isWithin(1, spot, other))) best = { spot, excess, moved };
    }
  }
  return best.spot;
};

/** Where a ranked point is drawn, as `{ x, y, lat, lng }`: at its place, or beside what is there. */
export const seatOf = (point, scale, taken) => {
  const own = spotOf(point, scale);
  if (!taken.some((other) => isWithin(1, own, other))) {
    return { ...own, lat: point.lat, lng: point.lng };
  }
  const spot = freeSpot(own, spotOf(point.measuredFrom, scale), taken);
  return { ...spot, ...placeInWorld(spot.x / scale, spot.y / scale) };
};

/** A cluster for each lead. The nearest keeps its place, and any that overlap it are nudged. */
export const seatLeads = (leads, scale) => {
  const seated = [];
  for (const lead of [...leads].sort((a, b) => a.distanceM - b.distanceM)) {
    seated.push({ key: lead.id, ...seatOf(lead, scale, seated), points: [lead], isLead: true });
  }
  return seated;
};
