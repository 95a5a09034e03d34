import { portalService } from './portalService';
import { seoulService } from './seoulService';

/**
 * Where the data comes from. The stand-in serves only when neither key is set, so that sample and
 * real points never mix, and only where `sampleAllowed`.
 */
export const chooseServices = (settings, sampleAllowed) => {
  const { seoul, portal, standIn, regionConfigUrl } = settings;
  if (standIn && sampleAllowed && !seoul.key && !portal.key) {
    return {
      sample: true,
      seoul: { origin: standIn.url, key: standIn.keys.seoul },
      portal: { origin: standIn.url, key: standIn.keys.portal },
      regionConfigUrl: regionConfigUrl || `${standIn.url}/regions.json`,
      missingSettings: [],
    };
  }
  const missingSettings = [seoulService, portalService]
    .filter(({ name }) => !settings[name].key)
    .map(({ keySetting }) => keySetting);
  return { sample: false, seoul, portal, regionConfigUrl, missingSettings };
};
