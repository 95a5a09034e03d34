import { defineStore } from './defineStore';

const INITIAL = {
  // `{ centre, origin, requestedAt }`, or null until the launch has chosen one.
  place: null,
  // The garage replies round that place that were kept by then: 'fresh' or 'stale', by feed key.
  keptGarages: {},
  // Whether the map may show. The first requests leave before it, since it is slow to mount.
  started: false,
};

/** Where the rider is searching. The rest of the query comes from their choices. */
export const createSearch = () =>
  defineStore(INITIAL, (set) => ({
    moveTo: ({ lat, lng }, origin, keptGarages) => {
      const place = { centre: { lat, lng }, origin, requestedAt: new Date().toISOString() };
      set({ place, keptGarages });
    },
    noteStarted: () => set({ started: true }),
  }));
