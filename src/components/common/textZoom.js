import { createContext } from 'react';

/**
 * How many times larger than asked the surface draws text and glyphs. Android's web view applies the
 * system's font size whatever the page says, so the faces ask for that much less.
 */
export const TextZoom = createContext(1);
