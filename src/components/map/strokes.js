// In points, for every map.
export const RING_WIDTH = 2;
export const LINE_WIDTH = 3;
export const LINE_DASHES = [6, 6];
