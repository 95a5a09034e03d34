/** Null without a token: the map then shows its own base, or a plain grid. */
export const tileUrlFor = (mapbox, scheme) =>
  mapbox.token
    ? `https://api.mapbox.com/styles/v1/${encodeURI(mapbox[scheme])}/tiles/{tileSize}/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(mapbox.token)}`
    : null;

const ofSize = (url, tileSize) => url.replace('{tileSize}', tileSize);

/** A tile of 512 covers four of 256, one zoom further out. */
export const leafletTiles = (url) => ({ url: ofSize(url, 512), tileSize: 512, zoomOffset: -1 });

/** Google's map lays tiles on a grid of 256 whatever their size, so larger ones would save nothing. */
export const nativeTiles = (url) => ({ urlTemplate: ofSize(url, 256), tileSize: 256 });
