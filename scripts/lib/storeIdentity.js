// How the two stores know the app, and each of its builds.

const DEFAULT_APP_ID = 'app.sharedvehiclemap';

// Apple allows no "_", and Android no "-" and no part that starts with a digit.
const FITS_BOTH_STORES = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;

// The id is also the name of the Android project's Java package.
const JAVA_WORDS = `abstract assert boolean break byte case catch char class const continue default
  do double else enum extends false final finally float for goto if implements import instanceof int
  interface long native new null package private protected public return short static strictfp super
  switch synchronized this throw throws transient true try void volatile while`.split(/\s+/);

const PART_LIMIT = 1000;
// Google Play's highest versionCode is 2,100,000,000.
const MAJOR_LIMIT = 2100;

const faultIn = (id) => {
  if (!FITS_BOTH_STORES.test(id)) {
    return (
      'it needs two or more parts joined by dots, each of letters and digits alone and ' +
      'starting with a letter, such as kr.mycompany.vehiclemap'
    );
  }
  const word = id.split('.').find((part) => JAVA_WORDS.includes(part));
  if (word) return `Android allows no part that Java reserves, as it does "${word}"`;
  return /^com\.example(\.|$)/.test(id) ? 'Google Play refuses ids under com.example' : null;
};

/** The iOS bundle identifier, which is also the Android package. */
const readAppId = (env = process.env) => {
  const id = env.APP_ID?.trim() || DEFAULT_APP_ID;
  const fault = faultIn(id);
  // The value is left out, in case a key was pasted on the wrong line.
  if (fault) throw new Error(`APP_ID cannot be used: ${fault}.`);
  return id;
};

/** Rises whenever the version does, as both stores demand: 1.2.3 is 1002003. */
const buildNumberOf = (version) => {
  const [major, minor, patch] = /^\d+\.\d+\.\d+$/.test(version)
    ? version.split('.').map(Number)
    : [];
  const number = (major * PART_LIMIT + minor) * PART_LIMIT + patch;
  if (number > 0 && major < MAJOR_LIMIT && minor < PART_LIMIT && patch < PART_LIMIT) return number;
  throw new Error(
    `The version in package.json, "${version}", gives no build number. It must be three whole ` +
      `numbers with no suffix, from 0.0.1 to ${MAJOR_LIMIT - 1}.999.999, the last two under ${PART_LIMIT}.`,
  );
};

module.exports = { buildNumberOf, readAppId };
