import { placeInWorld, worldSize, worldX, worldY } from './projection';

// A spot is { x, y } in whole units of about 3 cm, the same at every zoom. Whole numbers, because
// without a JIT their arithmetic is much the quickest.
const WORLD_UNITS = 2 ** 30;

/** Markers stand at least this far apart on screen, across or down, so their boxes never overlap. */
export const MARKER_SPACING = 44;

/** Markers are laid out afresh only at multiples of this zoom. */
export const ZOOM_STEP = 0.25;

const NEAR_DEGREES = 0.05;

// Where a nudged marker may stand beside another, in spacings.
const BESIDE = [-1, -0.5, 0, 0.5, 1];

export const unitsPerPoint = (zoom) => WORLD_UNITS / worldSize(zoom);

/** The marker spacing in units, with one to spare for the rounding of spots. */
export const spacingAt = (zoom) => Math.ceil(MARKER_SPACING * unitsPerPoint(zoom)) + 1;

export const spotOf = ({ lat, lng }) => ({
  x: (worldX(lng) * WORLD_UNITS) | 0,
  y: (worldY(lat) * WORLD_UNITS) | 0,
});

/**
 * `spotOf` for many places, as `{ xs, ys }`. Near the first place, a parabola through three
 * latitudes follows the projection to well under a unit, and costs far less.
 */
export const spotsOf = (places) => {
  const xs = new Int32Array(places.length);
  const ys = new Int32Array(places.length);
  const middleLat = places[0]?.lat ?? 0;
  const [south, middle, north] = [-NEAR_DEGREES, 0, NEAR_DEGREES].map(
    (offset) => worldY(middleLat + offset) * WORLD_UNITS,
  );
  const slope = (north - south) / (2 * NEAR_DEGREES);
  const bend = (north + south - 2 * middle) / (2 * NEAR_DEGREES ** 2);
  const meridian = worldX(0) * WORLD_UNITS;
  const perDegree = worldX(1) * WORLD_UNITS - meridian;
  for (let index = 0; index < places.length; index += 1) {
    const place = places[index];
    const offset = place.lat - middleLat;
    const isNear = offset < NEAR_DEGREES && offset > -NEAR_DEGREES;
    xs[index] = meridian + place.lng * perDegree;
    ys[index] = isNear ? middle + offset * (slope + offset * bend) : spotOf(place).y;
  }
  return { xs, ys };
};

const { abs } = Math;

export const isWithin = (reach, a, b) => abs(a.x - b.x) < reach && abs(a.y - b.y) < reach;

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * The free spot closest to `own` that is no further from the rider, so that a nudge never makes
 * another marker look nearer. Failing that, the free spot closest to the rider.
 */
const freeSpot = (own, rider, spacing, taken) => {
  const along = (axis) => [
    own[axis],
    rider[axis],
    ...taken.flatMap((other) => BESIDE.map((step) => (other[axis] + step * spacing) | 0)),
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
      if (!taken.some((other) => isWithin(spacing, spot, other))) best = { spot, excess, moved };
    }
  }
  return best.spot;
};

/** Where a ranked point is drawn, as `{ x, y, lat, lng }`: at its place, or beside what is there. */
export const seatOf = (point, spacing, taken) => {
  const own = spotOf(point);
  if (!taken.some((other) => isWithin(spacing, own, other))) {
    return { ...own, lat: point.lat, lng: point.lng };
  }
  const spot = freeSpot(own, spotOf(point.measuredFrom), spacing, taken);
  return { ...spot, ...placeInWorld(spot.x / WORLD_UNITS, spot.y / WORLD_UNITS) };
};

/** A cluster for each lead. The nearest keeps its place, and any that overlap it are nudged. */
export const seatLeads = (leads, spacing) => {
  const seated = [];
  for (const lead of [...leads].sort((a, b) => a.distanceM - b.distanceM)) {
    seated.push({ key: lead.id, ...seatOf(lead, spacing, seated), points: [lead], isLead: true });
  }
  return seated;
};
