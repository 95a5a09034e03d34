import { SOURCES } from './sources';

/**
 * A Service is a data host and its protocol, shared by every source on that host:
 * - `name` is its entry in the settings and in `services`; `keySetting` names its key's setting.
 * - `request({ origin, key }, endpoint, pageNo)` gives `{ url, params }`.
 * - `readPage(document)` gives `{ rows, total, pageTotal }`: the rows, how many the whole list has
 *   (null if not told), and optionally how many this page should have. It throws a SourceFault for
 *   an error code, and gives null for a document that is not the service's.
 * - `rowRange(endpoint, first, last)` narrows an endpoint to those rows, where the host can.
 */
export const SERVICES = Array.from(new Set(SOURCES.map(({ service }) => service)));

/**
 * Where the data comes from. The stand-in serves only when no key is set, so that sample and
 * real points never mix, and only where `sampleAllowed`.
 */
export const chooseServices = (settings, sampleAllowed) => {
  const { standIn, regionConfigUrl } = settings;
  const accessBy = (accessTo) =>
    Object.fromEntries(SERVICES.map(({ name }) => [name, accessTo(name)]));
  const missingSettings = SERVICES.filter(({ name }) => !settings[name].key).map(
    ({ keySetting }) => keySetting,
  );
  if (standIn && sampleAllowed && missingSettings.length === SERVICES.length) {
    return {
      sample: true,
      ...accessBy((name) => ({ origin: standIn.url, key: standIn.keys[name] })),
      regionConfigUrl: regionConfigUrl || `${standIn.url}/regions.json`,
      missingSettings: [],
    };
  }
  return { sample: false, ...accessBy((name) => settings[name]), regionConfigUrl, missingSettings };
};
