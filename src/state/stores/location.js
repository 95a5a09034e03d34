import { readLocationAccess } from '../../device/locationAccess';
import { currentForMs, toFix } from '../../domain/fix';
import { defineStore } from './defineStore';

export const isLocationOff = ({ access }) => access !== 'granted' && access !== 'unknown';

const INITIAL = {
  // As `readLocationAccess` gives them, or 'unknown' before it has answered.
  access: 'unknown',
  coarse: false,
  grantedSinceSearch: false,
  inForeground: true,
  // The rider's current position, or null.
  fix: null,
  fixOverdue: false,
  onNextFix: null,
};

/** The permission, the rider's position, and what waits for the next one. */
export const createLocation = () =>
  defineStore(INITIAL, (set, get) => ({
    recheck: async () => {
      const { access, coarse = false } = await readLocationAccess();
      if (access !== 'granted') set({ access, fix: null, grantedSinceSearch: false });
      else set({ access, coarse, ...(isLocationOff(get()) && { grantedSinceSearch: true }) });
    },
    takeCoords: (coords) => {
      if (!coords) return set({ fix: null });
      const { coarse, onNextFix } = get();
      set({ fix: toFix(coords, coarse), fixOverdue: false, onNextFix: null });
      onNextFix?.(get().fix);
    },
    awaitFix: (onNextFix) => set({ onNextFix }),
    noteOverdue: () => set({ fixOverdue: true }),
    noteSearch: () => set({ grantedSinceSearch: false }),
    leave: () => set({ inForeground: false }),
    comeBack: (absentMs) => {
      const { fix } = get();
      set({ inForeground: true, fix: fix && absentMs <= currentForMs(fix) ? fix : null });
    },
  }));
