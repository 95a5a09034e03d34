import { metresBetween } from './distance';

// Garages are asked for round the centre of a cell of about 5 km, never round the rider.
const CELL_DEGREES = { lat: 0.045, lng: 0.055 };
const NEIGHBOURS = [-2, -1, 0, 1, 2];

// The service may measure distance a little differently.
const EDGE_MARGIN_M = 100;

export const CELL_REACH_KM = 10;

const cellAt = (row, column) => ({
  id: `cell-${row}-${column}`,
  centre: {
    lat: Number((row * CELL_DEGREES.lat).toFixed(3)),
    lng: Number((column * CELL_DEGREES.lng).toFixed(3)),
  },
});

/** The cell whose id stands in a feed's key, as a list of one or none. */
export const cellsNamedIn = (key) => {
  const [, row, column] = /\/cell-(\d+)-(\d+)\//.exec(key) ?? [];
  return row ? [cellAt(Number(row), Number(column))] : [];
};

/** Every cell whose reply holds the whole search, nearest first. */
export const cellsCovering = ({ centre, radiusM }) => {
  const row = Math.round(centre.lat / CELL_DEGREES.lat);
  const column = Math.round(centre.lng / CELL_DEGREES.lng);
  return NEIGHBOURS.flatMap((north) => NEIGHBOURS.map((east) => cellAt(row + north, column + east)))
    .map((cell) => ({ cell, metres: metresBetween(centre, cell.centre) }))
    .filter(({ metres }) => metres + radiusM + EDGE_MARGIN_M <= CELL_REACH_KM * 1000)
    .sort((a, b) => a.metres - b.metres)
    .map(({ cell }) => cell);
};
