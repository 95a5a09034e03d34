import { analytics } from '../../device/analytics';
import { readStored, writeStored } from '../../device/storage';
import { DEFAULT_PREFS, PREFS_FORMAT, readPrefs } from '../../domain/userPrefs';
import { log } from '../../utils/log';
import { createQueue } from '../../utils/timing';
import { defineStore } from './defineStore';

const KEY = 'prefs';

/**
 * `prefs` is the spec's UserPrefs. Until they are `loaded` nothing is written, and `changes` made
 * meanwhile are laid over the stored copy, so that slow storage loses neither.
 */
export const createPreferences = () =>
  defineStore({ prefs: DEFAULT_PREFS, changes: {}, loaded: false }, (set, get) => {
    const enqueue = createQueue();
    const read = async () => {
      if (get().loaded) return;
      const stored = readPrefs(await readStored(KEY));
      set({ prefs: { ...stored, ...get().changes }, loaded: true });
    };
    const write = () =>
      read().then(() => writeStored(KEY, { format: PREFS_FORMAT, ...get().prefs }));
    return {
      load: () => enqueue(read).catch(() => log.warn('Preferences could not be read.')),
      change: (changed) => {
        set({ prefs: { ...get().prefs, ...changed }, changes: { ...get().changes, ...changed } });
        enqueue(write).catch(() => log.warn('Preferences could not be saved.'));
      },
      // Until the preferences are read the rider may have opted out, so nothing is sent.
      trackUsage: (name, details) => {
        if (get().loaded && !get().prefs.analyticsOptOut) analytics.track(name, details);
      },
    };
  });
