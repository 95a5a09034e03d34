export const EDGE = 16;
export const TOUCH = 44;
export const CONTENT_WIDTH = 560;

export const FLOATING = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)' };

/** An overlay that lets touches between its children through to the map. */
export const SEE_THROUGH = { pointerEvents: 'box-none' };
