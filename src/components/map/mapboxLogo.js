const findLogo = () => {
  // Metro lets a `require` inside a `try` name a file that is not there.
  try {
    return require('../../../assets/mapbox-logo.png');
  } catch {
    return null;
  }
};

/** Null until the owner adds the file, which is not ours to ship. */
export const MAPBOX_LOGO = findLogo();
