export const TILE_SIZE = 256;

/** Null without a token: the map then shows its own base, or a plain grid. */
export const tileUrlFor = (mapbox, scheme) =>
  mapbox.token
    ? `https://api.mapbox.com/styles/v1/${encodeURI(mapbox[scheme])}/tiles/${TILE_SIZE}/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(mapbox.token)}`
    : null;
