import { metresOutside } from './coverage';
import { METRES_PER_DEGREE, RADIANS, nearestTo } from './distance';
import { SEOUL_CITY_HALL } from './korea';

// A cell and its eight neighbours are about what the map shows at walking scale.
const CELL_M = 250;
const STEPS = [-1, 0, 1];

const cellKey = (row, column) => `${row}/${column}`;

/** The points of the fullest block of three cells by three. */
const densestBlock = (points, centre) => {
  const rowsPerDegree = METRES_PER_DEGREE / CELL_M;
  const columnsPerDegree = rowsPerDegree * Math.cos(centre.lat * RADIANS);
  const cells = new Map();
  for (const point of points) {
    const row = Math.floor(point.lat * rowsPerDegree);
    const column = Math.floor(point.lng * columnsPerDegree);
    const key = cellKey(row, column);
    if (!cells.has(key)) cells.set(key, { row, column, members: [] });
    cells.get(key).members.push(point);
  }
  const blockRound = ({ row, column }) =>
    STEPS.flatMap((north) =>
      STEPS.flatMap((east) => cells.get(cellKey(row + north, column + east))?.members ?? []),
    );
  return Array.from(cells.values(), blockRound).reduce((fullest, block) =>
    block.length > fullest.length ? block : fullest,
  );
};

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

/**
 * Where to take a rider who picks a city, given its usable points, or null if none is inside it.
 * The region's own centre can be kilometres from any vehicle.
 */
export const landingSpot = (region, points) => {
  const inside = points.filter((point) => metresOutside(region, point) <= 0);
  if (inside.length === 0) return null;
  if (metresOutside(region, SEOUL_CITY_HALL) <= 0) return SEOUL_CITY_HALL;
  const block = densestBlock(inside, region.centre);
  const middle = {
    lat: mean(block.map(({ lat }) => lat)),
    lng: mean(block.map(({ lng }) => lng)),
  };
  const { lat, lng } = nearestTo(middle, block);
  return { lat, lng };
};
