import { CONFIG_PREFIX, readStored, writeStored } from '../../device/storage';
import { log } from '../../utils/log';
import { readRegionConfigText } from './regionConfigReader';

const CONFIG_FORMAT = 1;

/** The RegionConfig last fetched from `url`, or null. Its text is checked again, as a new one is. */
export const readCachedConfig = async (url) => {
  const stored = await readStored(CONFIG_PREFIX + url).catch(() => {
    log.warn('The cached region config could not be read.');
  });
  const config = stored?.format === CONFIG_FORMAT && readRegionConfigText(`${stored.text}`).config;
  return config ? { ...config, fetchedAt: stored.fetchedAt } : null;
};

export const cacheConfig = (url, text, fetchedAt) =>
  writeStored(CONFIG_PREFIX + url, { format: CONFIG_FORMAT, text, fetchedAt }).catch(() =>
    log.warn('The region config could not be saved.'),
  );
