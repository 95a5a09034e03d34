import { placeInWorld, worldSize, worldX, worldY } from './projection';

// A spot is { x, y } in whole units of about 3 cm, the same at every zoom. Whole numbers, so that
// a marker nudged to one spacing from another is exactly clear of it.
const WORLD_UNITS = 2 ** 30;

/** Markers stand at least this far apart on screen, across or down, so their boxes never overlap. */
export const MARKER_SPACING = 44;

/** The rider's dot, or the mark on a searched spot, which no marker's box may touch. */
export const DOT_SIZE = 18;

/** Markers are laid out afresh only at multiples of this zoom. */
export const ZOOM_STEP = 0.25;

// Where a nudged marker may stand beside an obstacle, in its reaches.
const BESIDE = [-1, -0.5, 0, 0.5, 1];

export const unitsPerPoint = (zoom) => WORLD_UNITS / worldSize(zoom);

/** The marker spacing in units, with one to spare for the rounding of spots. */
export const spacingAt = (zoom) => Math.ceil(MARKER_SPACING * unitsPerPoint(zoom)) + 1;

export const spotOf = ({ lat, lng }) => ({
  x: Math.floor(worldX(lng) * WORLD_UNITS),
  y: Math.floor(worldY(lat) * WORLD_UNITS),
});

const { abs } = Math;

export const isWithin = (reach, a, b) => abs(a.x - b.x) < reach && abs(a.y - b.y) < reach;

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

// An obstacle is a spot with a `reach`, within which no marker may stand.
export const isBlockedBy = (obstacle, spot) => isWithin(obstacle.reach, obstacle, spot);

/** The obstacle at the centre of a ranked point's search. */
export const dotOf = ({ measuredFrom }, spacing) => ({
  ...spotOf(measuredFrom),
  reach: Math.ceil((spacing * (MARKER_SPACING + DOT_SIZE)) / (2 * MARKER_SPACING)) + 1,
});

/**
 * The free spot closest to `own` that is no further from the dot, so that a nudge never makes
 * another marker look nearer. Failing that, the free spot closest to the dot. A tie goes north.
 */
const freeSpot = (own, dot, obstacles) => {
  const along = (axis) => [
    own[axis],
    ...obstacles.flatMap((other) =>
      BESIDE.map((step) => Math.floor(other[axis] + step * other.reach)),
    ),
  ];
  const reach = gap(own, dot);
  const ys = along('y');
  let best = { excess: Infinity };
  for (const x of along('x')) {
    for (const y of ys) {
      const spot = { x, y };
      const excess = Math.max(gap(spot, dot) - reach, 0);
      if (excess > best.excess) continue;
      const moved = gap(spot, own);
      if (excess === best.excess && moved >= best.moved) continue;
      if (!obstacles.some((other) => isBlockedBy(other, spot))) best = { spot, excess, moved };
    }
  }
  return best.spot;
};

const nudgedTo = ({ x, y }) => ({ x, y, ...placeInWorld(x / WORLD_UNITS, y / WORLD_UNITS) });

/**
 * Where a ranked point is drawn, as `{ x, y, lat, lng }`: at its place, or beside the dot and the
 * markers `taken` if they are in its way.
 */
export const seatOf = (point, spacing, taken) => {
  const own = spotOf(point);
  const dot = dotOf(point, spacing);
  const obstacles = [dot, ...taken.map(({ x, y }) => ({ x, y, reach: spacing }))];
  return obstacles.some((other) => isBlockedBy(other, own))
    ? nudgedTo(freeSpot(own, dot, obstacles))
    : { ...own, lat: point.lat, lng: point.lng };
};

/** A cluster for each lead. The nearest has first choice, and any that overlap it are nudged. */
export const seatLeads = (leads, spacing) => {
  const seated = [];
  for (const lead of [...leads].sort((a, b) => a.distanceM - b.distanceM)) {
    seated.push({ key: lead.id, ...seatOf(lead, spacing, seated), points: [lead], isLead: true });
  }
  return seated;
};
