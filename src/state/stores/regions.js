import { BUILT_IN_CONFIG, chooseConfig } from '../../api/config/builtInConfig';
import { cacheConfig, readCachedConfig } from '../../api/config/cachedConfig';
import { fetchRegionConfig } from '../../api/config/regionConfig';
import { defineStore } from './defineStore';

/** `config` is the RegionConfig in force. `fetched` says that the host has answered this launch. */
export const createRegions = (url) =>
  defineStore({ config: BUILT_IN_CONFIG, fetched: false }, (set, get) => ({
    readCached: async () => {
      const cached = url && (await readCachedConfig(url));
      if (cached && !get().fetched) set({ config: chooseConfig(cached) });
    },
    fetchHosted: async (signal) => {
      const hosted = url && (await fetchRegionConfig(url, signal));
      if (!hosted) return;
      const fetchedAt = new Date().toISOString();
      set({ config: chooseConfig({ ...hosted.config, fetchedAt }), fetched: true });
      await cacheConfig(url, hosted.text, fetchedAt);
    },
  }));
