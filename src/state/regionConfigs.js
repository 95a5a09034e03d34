import { fetchRegionConfig } from '../api/regionConfig';
import { readRegionConfigText } from '../api/regionConfigReader';
import { readStored, writeStored } from '../device/storage';
import { log } from '../utils/log';

const CONFIG_FORMAT = 1;

/**
 * Offers the cached and the fetched config as each arrives. The highest version wins, and the later
 * on a tie. Resolves once the cached copy has been read.
 */
export const loadRegionConfigs = (store, { url, signal, onChange }) => {
  if (!url) return Promise.resolve();
  const key = `config/${url}`;
  let fetchedWon = false;

  const adopt = (config, fetchedAt) => {
    const { version } = store.getState().config;
    if (config.version < version || (config.version === version && fetchedWon)) return false;
    store.setState({ config: { ...config, fetchedAt } });
    onChange();
    return true;
  };

  const cached = readStored(key)
    .then((stored) => {
      const config = stored?.format === CONFIG_FORMAT && readRegionConfigText(stored.text).config;
      if (config) adopt(config, stored.fetchedAt);
    })
    .catch(() => log.warn('The cached region config could not be read.'));

  fetchRegionConfig(url, signal)
    .then(async (fetched) => {
      const fetchedAt = new Date().toISOString();
      fetchedWon = Boolean(fetched) && adopt(fetched.config, fetchedAt);
      await cached;
      if (!fetchedWon || store.getState().config.fetchedAt !== fetchedAt) return;
      await writeStored(key, { format: CONFIG_FORMAT, text: fetched.text, fetchedAt });
    })
    .catch(() => log.warn('The region config could not be saved.'));

  return cached;
};
