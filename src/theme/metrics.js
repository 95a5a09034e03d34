export const SPACE = { hair: 2, tight: 4, snug: 8, cosy: 12, roomy: 16, wide: 24, vast: 32 };
export const TYPE = {
  mark: 10,
  small: 12,
  chip: 13,
  body: 14,
  lead: 16,
  heading: 18,
  title: 20,
  figure: 24,
};
export const CORNER = { tag: 12, card: 16, panel: 20, sheet: 24, pill: 999 };

export const EDGE = SPACE.roomy;
export const TOUCH = 44;
export const ROUND = 48;
export const CONTENT_WIDTH = 560;
export const NARROW_UNDER = 360;

// A shadow cannot be seen on a dark map, nor the pale rim on a light one.
export const FLOATING = {
  boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16), 0 0 0 1px rgba(255, 255, 255, 0.14)',
};

/** An overlay that lets touches between its children through to the map. */
export const SEE_THROUGH = { pointerEvents: 'box-none' };
