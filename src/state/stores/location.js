import { readLocationAccess } from '../../device/locationAccess';
import { currentForMs, toFix } from '../../domain/fix';
import { defineStore } from './defineStore';

const INITIAL = {
  // As `readLocationAccess` gives them, or 'unknown' before it has answered.
  access: 'unknown',
  coarse: false,
  grantedSinceSearch: false,
  inForeground: true,
  // The rider's current position, or null.
  fix: null,
  // What the screen showed just before that fix, so that its jitter changes nothing:
  // `{ query, cards, offer, fixAway }`.
  shownBeforeFix: null,
};

/** The permission, and the rider's position. */
export const createLocation = () =>
  defineStore(INITIAL, (set, get) => ({
    recheck: async () => {
      const { access, coarse = false } = await readLocationAccess();
      if (access !== 'granted') set({ access, fix: null, grantedSinceSearch: false });
      else if (['granted', 'unknown'].includes(get().access)) set({ access, coarse });
      else set({ access, coarse, grantedSinceSearch: true });
    },
    takeCoords: (coords, shownBeforeFix) =>
      set({ fix: coords && toFix(coords, get().coarse), shownBeforeFix }),
    noteSearch: () => set({ grantedSinceSearch: false }),
    leave: () => set({ inForeground: false }),
    comeBack: (absentMs) => {
      const { fix } = get();
      set({ inForeground: true, fix: fix && absentMs <= currentForMs(fix) ? fix : null });
    },
  }));
