import { BUILT_IN_CONFIG } from '../../api/builtInConfig';
import { fetchRegionConfig } from '../../api/regionConfig';
import { readRegionConfigText } from '../../api/regionConfigReader';
import { CONFIG_PREFIX, readStored, writeStored } from '../../device/storage';
import { log } from '../../utils/log';
import { defineStore } from './defineStore';

const CONFIG_FORMAT = 1;

/** `config` is the RegionConfig in force. `fetched` says that the host has answered this launch. */
export const createRegions = (url) =>
  defineStore({ config: BUILT_IN_CONFIG, fetched: false }, (set, get) => {
    const key = `${CONFIG_PREFIX}${url}`;
    const adopt = (hosted, fetchedAt) => {
      const outdated = hosted.version < BUILT_IN_CONFIG.version;
      set({ config: outdated ? BUILT_IN_CONFIG : { ...hosted, fetchedAt } });
    };
    const readCached = async () => {
      const stored = await readStored(key);
      const cached = stored?.format === CONFIG_FORMAT && readRegionConfigText(stored.text).config;
      if (cached && !get().fetched) adopt(cached, stored.fetchedAt);
    };
    const fetchHosted = async (signal) => {
      const hosted = await fetchRegionConfig(url, signal);
      if (!hosted) return;
      const fetchedAt = new Date().toISOString();
      set({ fetched: true });
      adopt(hosted.config, fetchedAt);
      await writeStored(key, { format: CONFIG_FORMAT, text: hosted.text, fetchedAt });
    };
    return {
      /** Resolves once the cached copy has been read. The hosted one replaces it when it comes. */
      load: async (signal) => {
        if (!url) return;
        fetchHosted(signal).catch(() => log.warn('The region config could not be saved.'));
        await readCached().catch(() => log.warn('The cached region config could not be read.'));
      },
    };
  });
