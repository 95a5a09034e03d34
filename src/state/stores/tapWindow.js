import { defineStore } from './defineStore';

const CLOSED = {
  openedAt: null,
  // A tap that waits for the window's end: its `meaning`, and the map's `touchesBefore` it.
  queued: null,
};

/** The two seconds after a tapped search, in which the next tap must wait. */
export const createTapWindow = () =>
  defineStore(CLOSED, (set) => ({
    open: () => set({ openedAt: performance.now() }),
    queue: (meaning, touchesBefore) => set({ queued: { meaning, touchesBefore } }),
    close: () => set(CLOSED),
  }));
