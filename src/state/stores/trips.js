import { defineStore } from './defineStore';

const INITIAL = {
  // The id of the city whose points are being looked for, or null.
  goingTo: null,
  // By city id, why the last trip there found nothing: 'empty' or 'failed'.
  deadEnds: {},
};

export const createTrips = () =>
  defineStore(INITIAL, (set, get) => ({
    begin: (goingTo) => set({ goingTo }),
    end: (deadEnd = null) =>
      set({ goingTo: null, deadEnds: { ...get().deadEnds, [get().goingTo]: deadEnd } }),
    forgetDeadEnds: () => set({ deadEnds: {} }),
    callOff: () => set({ goingTo: null }),
  }));
